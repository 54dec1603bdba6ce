import type { TokenPair } from '@staff-messaging/contract/auth';
import { endSignIn, rotateTokens } from '../api/auth';
import { ApiFailure, failureCode } from '../api/failure';
import type { AccessTokens, Http } from '../api/http';
import type { Device } from '../lib/device';
import { readStored } from '../lib/stored-json';

const TOKENS = 'tokens';
const RETIRED = 'retiredTokens';
/** Keeps the value under the 2 KB that a keychain is sure to take. */
const MAX_RETIRED = 8;

/** Both tokens are one value, so that a kill cannot leave a mismatched pair. */
interface StoredTokens extends TokenPair {
  signInId: string;
}

export type Rejection = 'expired' | 'revoked';

/** The secure store threw. That passes, so it counts as being offline and never as being signed out. */
export class KeychainLocked extends ApiFailure {
  constructor() {
    super('offline');
  }
}

function locked(): never {
  throw new KeychainLocked();
}

export function storeTokens({ secrets }: Device, signInId: string, pair: TokenPair): Promise<void> {
  const value: StoredTokens = { signInId, accessToken: pair.accessToken, refreshToken: pair.refreshToken };
  return secrets.set(TOKENS, JSON.stringify(value));
}

export function createTokens(
  device: Device,
  http: Http,
  signInId: string,
  signal: AbortSignal,
  onRejected: (rejection: Rejection) => void,
): AccessTokens {
  let accessToken: string | null = null;
  let renewing: Promise<string> | null = null;

  function checkStillSignedIn(): void {
    if (signal.aborted) throw new ApiFailure('cancelled');
  }

  async function read(): Promise<StoredTokens> {
    const stored = await readStored<StoredTokens>(device.secrets, TOKENS).catch(locked);
    checkStillSignedIn();
    if (stored?.signInId === signInId) return stored;
    onRejected('expired');
    throw new ApiFailure('session_expired', 401);
  }

  async function rotate(refused: string): Promise<string> {
    const stored = await read();
    // Another request or tab has been here first.
    if (stored.accessToken !== refused) return (accessToken = stored.accessToken);
    const pair = await rotateTokens(http, stored.refreshToken).catch((error: unknown) => {
      const code = failureCode(error);
      if (code === 'session_expired') onRejected('expired');
      if (code === 'access_revoked') onRejected('revoked');
      throw error;
    });
    await device.tabs.exclusively(TOKENS, async () => {
      await read();
      await storeTokens(device, signInId, pair).catch(locked);
    });
    return (accessToken = pair.accessToken);
  }

  return {
    async current() {
      checkStillSignedIn();
      return (accessToken ??= (await read()).accessToken);
    },
    renew: (refused) =>
      (renewing ??= device.tabs
        .exclusively('refresh', () => rotate(refused))
        .finally(() => (renewing = null))),
  };
}

/** Sets the tokens aside until the server can be told to end their sign-in, which lets signing out work offline. */
export function retireTokens({ secrets, tabs }: Device): Promise<void> {
  return tabs.exclusively(TOKENS, async () => {
    const stored = await readStored<StoredTokens>(secrets, TOKENS);
    if (!stored) return;
    const retired = (await readStored<string[]>(secrets, RETIRED)) ?? [];
    await secrets.set(RETIRED, JSON.stringify([...retired, stored.refreshToken].slice(-MAX_RETIRED)));
    await secrets.remove(TOKENS);
  });
}

export async function reportRetiredTokens({ secrets, tabs }: Device, http: Http): Promise<void> {
  const read = async (): Promise<string[]> => (await readStored<string[]>(secrets, RETIRED)) ?? [];
  for (const token of await read()) {
    await endSignIn(http, token);
    await tabs.exclusively(TOKENS, async () => {
      await secrets.set(RETIRED, JSON.stringify((await read()).filter((other) => other !== token)));
    });
  }
}
