import type { SignedIn } from '@staff-messaging/contract/auth';
import type { User } from '@staff-messaging/contract/users';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { askForCode, postCode, postPassword } from '../api/auth';
import { deleteMe } from '../api/me';
import { i18n } from '../i18n';
import type { Device } from '../lib/device';
import { atEnd, bestEffort } from '../lib/lifetime';
import { readStored } from '../lib/stored-json';
import type { Connection } from './connection';
import { ALL_CACHES, ownFolder, wipeFolder } from './partitions';
import type { UserSession } from './sessions';
import { reportRetiredTokens, retireTokens, storeTokens, type Rejection } from './tokens';
import { openUserSession } from './user-session';

const RECORD = 'signIn';

export type Ending = Rejection | 'signedOut' | 'deleted';

/**
 * Says who is signed in, without the keychain, which may be locked. An ending is written here before
 * anything is wiped, so that a kill midway means wiping again at the next start.
 */
type SignInRecord =
  { ending: null; signInId: string; user: User } | { ending: Ending; userId: string; email: string | null };

export type SignInState =
  | { phase: 'starting' }
  /** The phone's storage cannot be read. Nothing is wiped. */
  | { phase: 'unreadable' }
  | { phase: 'signedOut'; ending: Ending | null; email: string | null }
  | { phase: 'signedIn'; signInId: string; session: UserSession };

export interface SignIn {
  store: StoreApi<SignInState>;
  /** Follows what is stored on the phone. */
  restore(): Promise<void>;
  withPassword(email: string, password: string): Promise<void>;
  requestCode(email: string): Promise<void>;
  withCode(email: string, code: string): Promise<void>;
  /** Wipes all that the phone holds of the person, unsent messages included. Works offline. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createSignIn(device: Device, connection: Connection, signal: AbortSignal): SignIn {
  const { storage, tabs, label } = device;
  const store = createStore<SignInState>(() => ({ phase: 'starting' }));
  let lifetime = new AbortController();
  let untilWiped = new AbortController();
  let deleting: Promise<unknown> = Promise.resolve();

  const readRecord = (): Promise<SignInRecord | null> => readStored(storage, RECORD);
  const writeRecord = (record: SignInRecord): Promise<void> => storage.set(RECORD, JSON.stringify(record));
  const show = (state: SignInState): void => store.setState(state, true);
  const reportSignOuts = (): void => bestEffort(reportRetiredTokens(device, connection.http));

  async function tidyUp(record: SignInRecord | null): Promise<void> {
    if (!record?.ending || record.ending === 'expired') return;
    await wipeFolder(device, ALL_CACHES);
    if (record.ending === 'revoked') return;
    untilWiped.abort();
    untilWiped = new AbortController();
    await wipeFolder(device, ownFolder(record.userId));
  }

  /** Call it holding the lock. */
  async function follow(resume = false): Promise<void> {
    const record = await readRecord();
    const state = store.getState();
    if (record?.ending === null && state.phase === 'signedIn' && state.signInId === record.signInId) return;
    lifetime.abort();
    lifetime = new AbortController();
    if (signal.aborted) return;
    if (record?.ending !== null) {
      await tidyUp(record);
      // This also ends a sign-in that the iOS keychain kept after the app was removed.
      await retireTokens(device).catch(() => undefined);
      show({ phase: 'signedOut', ending: record?.ending ?? null, email: record?.email ?? null });
    } else {
      const { signInId, user } = record;
      // Deleting an account revokes its sign-ins, and that news may come before the reply.
      const onRejected = (rejection: Rejection): void =>
        bestEffort(deleting.then(() => end(signInId, rejection)));
      const parts = { device, connection, signInId, user, resume, onRejected, signal: lifetime.signal };
      const session = await openUserSession({ ...parts, wiped: untilWiped.signal });
      session.user.subscribe((changed) =>
        bestEffort(rewrite(signInId, () => ({ ...record, user: changed }))),
      );
      show({ phase: 'signedIn', signInId, session });
    }
    reportSignOuts();
  }

  /** Changes the record only if it is still this sign-in's: another tab may have moved on. */
  function rewrite(signInId: string, change: (user: User) => SignInRecord): Promise<void> {
    return tabs.exclusively(RECORD, async () => {
      const record = await readRecord();
      if (record?.ending === null && record.signInId === signInId) await writeRecord(change(record.user));
      await follow();
    });
  }

  async function end(signInId: string, ending: Ending): Promise<void> {
    const remembered = ending === 'expired' || ending === 'revoked';
    await rewrite(signInId, ({ id, email }) => ({ ending, userId: id, email: remembered ? email : null }));
    tabs.announce(RECORD);
  }

  async function begin({ user, ...pair }: SignedIn): Promise<void> {
    await tabs.exclusively(RECORD, async () => {
      const before = await readRecord();
      const resume = before?.ending === 'expired' && before.userId === user.id;
      const signInId = device.newId();
      if (!resume) await wipeFolder(device, ALL_CACHES);
      await retireTokens(device);
      await storeTokens(device, signInId, pair);
      await writeRecord({ ending: null, signInId, user });
      await follow(resume);
    });
    tabs.announce(RECORD);
  }

  function restore(): Promise<void> {
    return tabs.exclusively(RECORD, () => follow()).catch(() => show({ phase: 'unreadable' }));
  }

  atEnd(
    signal,
    () => lifetime.abort(),
    connection.onReturn(reportSignOuts),
    tabs.onAnnounce(RECORD, () => void restore()),
  );

  return {
    store,
    restore,
    withPassword: async (email, password) =>
      begin(await postPassword(connection.http, { email, password, device: label })),
    // English may be only the fallback, and then the account knows better.
    requestCode: (email) =>
      askForCode(connection.http, email, i18n.language === 'en' ? undefined : i18n.language),
    withCode: async (email, code) => begin(await postCode(connection.http, { email, code, device: label })),
    async signOut() {
      const state = store.getState();
      if (state.phase === 'signedIn') await end(state.signInId, 'signedOut');
    },
    async deleteAccount() {
      const state = store.getState();
      if (state.phase !== 'signedIn') return;
      const deleted = deleteMe(state.session.http).then(() => end(state.signInId, 'deleted'));
      deleting = deleted.catch(() => undefined);
      await deleted;
    },
  };
}
