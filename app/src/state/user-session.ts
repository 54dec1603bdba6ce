import type { Message } from '@staff-messaging/contract/messages';
import type { User } from '@staff-messaging/contract/users';
import { createStore } from 'zustand/vanilla';
import { authorisedHttp } from '../api/http';
import { getMe, patchMe } from '../api/me';
import type { Device } from '../lib/device';
import { takingTurns } from '../lib/in-turn';
import type { Connection } from './connection';
import { loadDrafts } from './drafts';
import { createLive } from './live';
import { loadOutbox } from './outbox';
import type { OutboxItem } from './outbox-item';
import { openPartition, ownFolder } from './partitions';
import { createLocalPushGateway } from './push-gateway';
import { untilAnswered } from './read-again';
import { loadServerClock } from './server-clock';
import type { UserSession } from './sessions';
import { createTokens, type Rejection } from './tokens';
import { loadWorkspaces } from './workspaces';

export type { UserSession };

interface SessionParts {
  device: Device;
  connection: Connection;
  signInId: string;
  user: User;
  /** Opens the last workspace without asking, as after an expired sign-in. */
  resume: boolean;
  signal: AbortSignal;
  /** Outlasts an expiry or a revocation, so that a recording which that interrupts can still be saved. */
  wiped: AbortSignal;
  onRejected(rejection: Rejection): void;
}

/** Puts a sent message in its thread before the outbox lets go of it, so that its bubble never blinks. */
async function showSent(session: UserSession, message: Message, { media }: OutboxItem): Promise<void> {
  const workspace = session.workspaces.get(message.workspaceId);
  if (!workspace) return;
  await workspace.restored;
  // The server converts a voice note, so the recording here is not what it serves.
  const file = media?.kind === 'voice' ? undefined : media?.files[0];
  const { attachment, conversationId } = message;
  if (file && attachment) {
    const seeded = session.files
      .uri(file.path)
      .then((uri) => workspace.media.seed(conversationId, attachment, uri));
    await seeded.catch(() => undefined);
  }
  workspace.threads.accept(message);
}

/** Reads only from the phone, so the app opens at once and offline. */
export async function openUserSession(parts: SessionParts): Promise<UserSession> {
  const { device, connection, signInId, signal } = parts;
  const userId = parts.user.id;
  const own = openPartition(device, ownFolder(userId), parts.wiped);
  const tokens = createTokens(device, connection.http, signInId, signal, parts.onRejected);
  const http = authorisedHttp(connection.http, tokens);
  const user = createStore<User>(() => parts.user);
  const [clock, drafts] = await Promise.all([loadServerClock(own.storage), loadDrafts(own, device, signal)]);
  const live = createLive(device, connection, tokens, clock, signal);

  const inTurn = takingTurns();
  const takeUser = (ask: () => Promise<User>): Promise<void> =>
    inTurn(async () => user.setState(await ask()));

  const base: Omit<UserSession, 'workspaces' | 'outbox'> = {
    ...own,
    userId,
    device,
    connection,
    http,
    tokens,
    user,
    live,
    drafts,
    signal,
    changeProfile: (change) => takeUser(() => patchMe(http, change)),
    setAvailability: (availability) =>
      takeUser(() => live.setPresence(availability).then(() => ({ ...user.getState(), availability }))),
    push: createLocalPushGateway({
      device,
      http,
      live,
      pushHandle: signInId,
      locale: () => user.getState().locale,
    }),
  };
  const [workspaces, outbox] = await Promise.all([
    loadWorkspaces(base, signInId, () => session),
    loadOutbox({
      ...base,
      own,
      now: clock.now,
      onSent: (message, item) => showSent(session, message, item),
    }),
  ]);
  const session: UserSession = { ...base, workspaces, outbox };

  live.onSync(untilAnswered(base, () => takeUser(() => getMe(http))));
  workspaces.start(parts.resume);
  outbox.start();
  live.start();
  return session;
}
