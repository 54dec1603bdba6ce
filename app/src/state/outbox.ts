import type { Message } from '@staff-messaging/contract/messages';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { postAttachment } from '../api/attachments';
import type { Http } from '../api/http';
import { postMessage } from '../api/messages';
import type { Device } from '../lib/device';
import { atEnd, createAlarm } from '../lib/lifetime';
import type { Connection } from './connection';
import type { Drafts } from './drafts';
import {
  asNewMessage,
  contentOf,
  draftKindOf,
  FIRST_TRY,
  type Destination,
  type OutboxItem,
  type Outgoing,
  type OutgoingMedia,
} from './outbox-item';
import { loadOutboxQueue, OUTBOX_TOPIC } from './outbox-queue';
import { afterFailure, waitLeftMs } from './outbox-retry';
import type { Partition } from './partitions';

const DISK_RETRY_MS = 2000;

export interface Outbox {
  /** Oldest first, across all workspaces. */
  store: StoreApi<OutboxItem[]>;
  /** From 0 to 1, by `clientId`, for the uploads under way. */
  progress: StoreApi<Record<string, number | undefined>>;
  /** Resolves once the message is on disk; it is sent when it can be. */
  send(to: Destination, outgoing: Outgoing, clientId?: string): Promise<void>;
  retry(clientId: string): Promise<void>;
  /** Stops its upload, and deletes it with its files. */
  discard(clientId: string): Promise<void>;
  start(): void;
}

interface OutboxParts {
  device: Device;
  own: Partition;
  http: Http;
  connection: Connection;
  drafts: Drafts;
  signal: AbortSignal;
  now(): number;
  /** Runs before the item and its files are removed. */
  onSent(message: Message, item: OutboxItem): Promise<void>;
}

/** Every step can be repeated after a kill: the server ignores a `clientId` that it has seen. */
export async function loadOutbox(parts: OutboxParts): Promise<Outbox> {
  const { device, own, http, connection, drafts, signal } = parts;
  const queue = await loadOutboxQueue(own.storage, device.tabs, signal);
  const progress = createStore<Record<string, number | undefined>>(() => ({}));
  const busyConversations = new Set<string>();
  const transfers = new Map<string, AbortController>();
  const wakeUp = createAlarm(signal, pump);

  /** The first item of each conversation that has not failed: the only ones that may go. */
  function heads(): Map<string, OutboxItem> {
    const first = new Map<string, OutboxItem>();
    for (const item of queue.store.getState()) {
      if (!item.errorCode && !first.has(item.conversationId)) first.set(item.conversationId, item);
    }
    return first;
  }

  async function removeFiles({ media }: OutboxItem): Promise<void> {
    await Promise.all((media?.files ?? []).map(({ path }) => own.files.remove(path)));
  }

  async function upload(
    item: OutboxItem,
    media: OutgoingMedia,
    transfer: AbortSignal,
  ): Promise<string | null> {
    const { clientId, workspaceId } = item;
    const sizes = await Promise.all(media.files.map(({ path }) => own.files.size(path)));
    if (sizes.includes(null)) return null;
    const onProgress = (fraction: number): void => progress.setState({ [clientId]: fraction });
    onProgress(0);
    const files = await Promise.all(media.files.map(own.files.part));
    const watch = { onProgress, signal: transfer };
    const { id } = await postAttachment(http, { workspaceId, kind: media.kind }, files, watch);
    await queue.change(clientId, { attachmentId: id });
    return id;
  }

  async function deliver(item: OutboxItem): Promise<void> {
    const { clientId, media } = item;
    const transfer = new AbortController();
    transfers.set(clientId, transfer);
    try {
      const attachmentId = item.attachmentId ?? (media && (await upload(item, media, transfer.signal)));
      if (media && !attachmentId) return await queue.change(clientId, { errorCode: 'file_missing' });
      const message = await postMessage(http, asNewMessage(item, attachmentId), transfer.signal);
      if (message) await parts.onSent(message, item);
      await removeFiles(item);
      await queue.remove(clientId);
    } catch (error) {
      await queue.change(clientId, await afterFailure(item, error, connection.check));
    } finally {
      transfers.delete(clientId);
      if (media) progress.setState({ [clientId]: undefined });
    }
  }

  async function advance(conversationId: string): Promise<void> {
    busyConversations.add(conversationId);
    const recorded = await device.tabs
      .exclusively(`send/${conversationId}`, async () => {
        await queue.reload();
        const item = heads().get(conversationId);
        if (item && waitLeftMs(item, Date.now()) === 0) await deliver(item);
        return true;
      })
      .catch(() => false);
    busyConversations.delete(conversationId);
    if (recorded) pump();
    else wakeUp.set(DISK_RETRY_MS);
  }

  function pump(): void {
    if (signal.aborted || !connection.online.getState()) return;
    let soonestMs = Infinity;
    for (const [conversationId, item] of heads()) {
      if (busyConversations.has(conversationId)) continue;
      const waitMs = waitLeftMs(item, Date.now());
      if (waitMs > 0) soonestMs = Math.min(soonestMs, waitMs);
      else void advance(conversationId);
    }
    if (soonestMs < Infinity) wakeUp.set(soonestMs);
  }

  const stopTransfers = (): void => transfers.forEach((transfer) => transfer.abort());

  // The app was killed between storing an item and removing the draft that it came from.
  for (const draft of Object.values(drafts.store.getState())) {
    const queued = queue.store.getState().some(({ draftId }) => draftId === draft.id);
    if (queued) await drafts.handOver(draft, () => Promise.resolve());
  }

  return {
    store: queue.store,
    progress,
    async send({ workspaceId, conversationId }, outgoing, clientId = device.newId()) {
      const kind = draftKindOf(outgoing);
      const draft = kind && drafts.get(conversationId, kind);
      const add = (): Promise<void> =>
        queue.add({
          ...FIRST_TRY,
          ...contentOf(outgoing),
          workspaceId,
          conversationId,
          clientId,
          createdAt: new Date(parts.now()).toISOString(),
          draftId: draft?.id ?? null,
        });
      await (draft ? drafts.handOver(draft, add) : add());
      pump();
    },
    async retry(clientId) {
      await queue.change(clientId, FIRST_TRY);
      pump();
    },
    async discard(clientId) {
      const item = queue.store.getState().find((other) => other.clientId === clientId);
      if (!item) return;
      // The item goes first, so that a stopped transfer finds nothing to start again.
      const removed = queue.remove(clientId);
      transfers.get(clientId)?.abort();
      await removed;
      await removeFiles(item);
      pump();
    },
    start() {
      atEnd(
        signal,
        stopTransfers,
        connection.online.subscribe((online) => (online ? pump() : stopTransfers())),
        device.foreground.subscribe(pump),
        queue.store.subscribe((items) => {
          // It may have been discarded in another tab.
          for (const [id, transfer] of transfers)
            if (!items.some(({ clientId }) => clientId === id)) transfer.abort();
        }),
        // Another tab may have queued something and closed.
        device.tabs.onAnnounce(OUTBOX_TOPIC, () => wakeUp.set(DISK_RETRY_MS)),
      );
      pump();
    },
  };
}
