import type { DeviceLabel, SignedIn } from '@staff-messaging/contract/auth';
import { ApiClient, type Credentials, type Testbed } from '@staff-messaging/testbed';
import { io } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';

export function eventually<Result>(check: () => Result | Promise<Result>) {
  return vi.waitFor(check, { timeout: 50_000, interval: 20 });
}

/** `outcome` is the error's code, or the status of a success. */
export async function answerTo(request: ReturnType<ApiClient['send']> | Promise<Response>) {
  const reply = await request;
  const text = await reply.text();
  const body = reply.headers.get('content-type')?.includes('json') ? JSON.parse(text) : undefined;
  return {
    status: reply.status,
    outcome: body?.error?.code ?? reply.status,
    headers: reply.headers,
    text,
    body,
  };
}

/** The routes that need no token, asked directly or as a proxy would for someone at `forwardedFor`. */
export function frontDoor(serverUrl: string, forwardedFor?: string) {
  const post = (path: string, body: object) =>
    answerTo(
      fetch(`${serverUrl}/api/auth/${path}`, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(forwardedFor && { 'x-forwarded-for': forwardedFor }),
        },
        body: JSON.stringify(body),
      }),
    );
  return {
    login: ({ email, password }: Credentials, device?: DeviceLabel) =>
      post('login', { email, password, device }),
    otp: (email: string, code?: string) => post('otp', { email, code }),
    refresh: (refreshToken: string) => post('refresh', { refreshToken }),
    logout: (refreshToken: string) => post('logout', { refreshToken }),
  };
}

export function holding(serverUrl: string, token: string) {
  const api = new ApiClient(serverUrl, async () => token);
  return {
    api,
    ask: (method: string, path: string, body?: object) => answerTo(api.send(method, path, body)),
  };
}

export async function signInAt(serverUrl: string, account: Credentials, device?: DeviceLabel) {
  const tokens: SignedIn = (await frontDoor(serverUrl).login(account, device)).body;
  return { ...tokens, ...holding(serverUrl, tokens.accessToken) };
}

/** A socket that keeps every event, and closes with the test. */
export async function listenAt(serverUrl: string, token: string, workspaceId?: string) {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.disconnect());
  const events: { name: string; payload: Record<string, unknown> }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  const join = (id: string) => socket.emitWithAck('workspace:join', { workspaceId: id });
  if (workspaceId) await join(workspaceId);
  const heard = (name: string) => events.filter((event) => event.name === name).map(({ payload }) => payload);
  return { socket, events, join, heard };
}

/** The code in the person's `nth` mail, from 1. */
export async function mailedCode({ standin }: Testbed, email: string, nth = 1) {
  const mail = await standin.mail.waitFor(
    (each) => each === standin.mail.all.filter(({ to }) => to.includes(email))[nth - 1],
  );
  return /\d{6}/.exec(mail.text)![0];
}

export const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');

/** How often each outcome came of `count` requests made together. */
export async function tally(count: number, request: (index: number) => Promise<{ outcome: unknown }>) {
  const outcomes: Record<string, number> = {};
  for (const { outcome } of await Promise.all(Array.from({ length: count }, (_, index) => request(index))))
    outcomes[String(outcome)] = (outcomes[String(outcome)] ?? 0) + 1;
  return outcomes;
}
