import { errorReply } from '@staff-messaging/contract/errors';
import { sentenceFor } from '../i18n';
import { useAdminSession } from './session';

/** Saving a mailbox waits for two mail servers. */
const TIMEOUT_MS = 60_000;

export class Refusal extends Error {
  constructor(
    readonly code: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(sentenceFor('error', code) ?? sentenceFor('error', 'internal'));
  }
}

/** The console is served one folder below the server's root. */
export function onServer(path: string): string {
  return new URL(`../${path}`, location.href).href;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

async function send<Reply>(
  token: string | null,
  method: Method,
  path: string,
  body?: object,
): Promise<Reply> {
  const reply = await fetch(onServer(`api/admin/${path}`), {
    method,
    headers: { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => {
    throw new Refusal('offline');
  });
  if (reply.ok) return (reply.status === 204 ? undefined : await reply.json()) as Reply;
  // A proxy's error page is not JSON.
  const refusal = errorReply.safeParse(await reply.json().catch(() => null)).data?.error;
  throw new Refusal(refusal?.code ?? 'unavailable', refusal?.fields);
}

const isUnauthenticated = (error: unknown): boolean =>
  error instanceof Refusal && error.code === 'unauthenticated';

export async function adminRequest<Reply = void>(
  method: Method,
  path: string,
  body?: object,
): Promise<Reply> {
  const { token } = useAdminSession.getState();
  try {
    return await send<Reply>(token, method, path, body);
  } catch (error) {
    const isCurrent = useAdminSession.getState().token === token;
    if (isUnauthenticated(error) && isCurrent) useAdminSession.setState({ refused: true });
    throw error;
  }
}

export async function enterToken(token: string): Promise<void> {
  await send(token, 'GET', 'workspaces?limit=1').catch((error: unknown) => {
    throw isUnauthenticated(error) ? new Refusal('unauthenticated', { token: 'wrong_token' }) : error;
  });
  useAdminSession.setState({ token, refused: false });
}

/** Only what differs, so that a save undoes nobody else's change and the audit trail names what changed. */
export function changesFrom<Values extends object>(before: object, values: Values): Partial<Values> {
  const earlier = before as Record<string, unknown>;
  const differing = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(earlier[name]),
  );
  return Object.fromEntries(differing) as Partial<Values>;
}
