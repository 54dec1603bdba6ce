import { WAVEFORM_LEVELS } from '@staff-messaging/contract/attachments';
import { z } from 'zod';
import type { LocalFile } from '../../lib/device';
import type { Microphone } from '../../lib/voice/audio-device';
import { joinedWaveform, resampled, type Stretch } from '../../lib/voice/waveform';
import type { Draft } from '../drafts';
import { contentOf, FIRST_TRY, type Destination, type OutboxItem } from '../outbox-item';
import type { UserSession } from '../user-session';

/** A part this short is a slip of the finger, and may not hold one whole frame. */
const SHORTEST_PART_MS = 250;

/** A draft's length and waveform already count its open take: audio that the microphone has yet to hand over. */
const withOpenTake = z.object({ takeId: z.string(), takeMs: z.number() });

export type VoiceDrafts = {
  get(conversationId: string): Draft | undefined;
  /** Notes how far a take has got, so that it is found after a crash. `before` is the draft that it adds to. */
  checkpoint(recipient: Destination, before: Draft | undefined, takeId: string, take: Stretch): Promise<void>;
  /** Makes the draft's open take, if any, into its last part. Can be repeated. False if the take held no audio. */
  closeTake(conversationId: string): Promise<boolean>;
  discard(conversationId: string): Promise<void>;
  /** Hands a closed draft to the outbox. */
  send(draft: Draft, clientId?: string): Promise<void>;
  /** What the outbox will show for a recording that is still being closed. */
  preview(recipient: Destination, durationMs: number): OutboxItem;
  /** Takes a note out of the outbox and makes it the draft again, unless there is a newer one. */
  takeBack(clientId: string): Promise<void>;
};

export function createVoiceDrafts(
  { drafts, files, device, outbox, live }: UserSession,
  microphone: Microphone,
): VoiceDrafts {
  const get = (conversationId: string): Draft | undefined => drafts.get(conversationId, 'voice');
  const openTakeOf = (draft: Draft | undefined): z.infer<typeof withOpenTake> | undefined =>
    withOpenTake.safeParse(draft?.details).data;

  function withoutTake(draft: Draft, takeMs: number): Promise<void> {
    const { files: parts = [], durationMs = 0, waveform = [] } = draft;
    if (parts.length === 0) return drafts.discard(draft.conversationId, 'voice');
    const kept = waveform.slice(0, Math.ceil(waveform.length * (1 - takeMs / durationMs)));
    return drafts.save({
      ...draft,
      durationMs: durationMs - takeMs,
      waveform: resampled(kept, WAVEFORM_LEVELS),
      details: undefined,
    });
  }

  return {
    get,

    checkpoint(
      recipient: Destination,
      before: Draft | undefined,
      takeId: string,
      take: Stretch,
    ): Promise<void> {
      const earlier = { levels: before?.waveform ?? [], durationMs: before?.durationMs ?? 0 };
      return drafts.save({
        ...recipient,
        kind: 'voice',
        files: before?.files ?? [],
        durationMs: earlier.durationMs + take.durationMs,
        waveform: joinedWaveform(earlier, take),
        details: { takeId, takeMs: take.durationMs },
      });
    },

    async closeTake(conversationId: string): Promise<boolean> {
      const draft = get(conversationId);
      const open = openTakeOf(draft);
      if (!draft || !open) return true;
      if (await microphone.isTakenElsewhere(open.takeId))
        throw new Error('Another tab is recording this note');
      const slip = open.takeMs < SHORTEST_PART_MS;
      const audio = slip ? null : await microphone.collect(open.takeId);
      if (audio) {
        const part: LocalFile = {
          path: `voice/${device.newId()}${audio.extension}`,
          mime: audio.mime,
          fileName: `voice-note${audio.extension}`,
          durationMs: open.takeMs,
        };
        await files.keep(audio.uri, part.path);
        await drafts.save({ ...draft, files: [...(draft.files ?? []), part], details: undefined });
      } else {
        await withoutTake(draft, open.takeMs);
      }
      await microphone.erase(open.takeId);
      return slip || audio !== null;
    },

    send(draft: Draft, clientId?: string): Promise<void> {
      const { files: parts = [], durationMs, waveform } = draft;
      const media = { kind: 'voice', files: parts, durationMs, waveform, fromDraft: 'voice' } as const;
      return outbox.send(draft, { type: 'media', media }, clientId);
    },

    preview(recipient: Destination, durationMs: number): OutboxItem {
      const waveform = get(recipient.conversationId)?.waveform;
      return {
        ...recipient,
        ...FIRST_TRY,
        ...contentOf({ type: 'media', media: { kind: 'voice', files: [], durationMs, waveform } }),
        clientId: device.newId(),
        createdAt: new Date(live.now()).toISOString(),
        position: Infinity,
        draftId: null,
      };
    },

    async takeBack(clientId: string): Promise<void> {
      const find = (): OutboxItem | undefined =>
        outbox.store.getState().find((item) => item.clientId === clientId);
      const queued = find();
      if (!queued?.media) return;
      const { workspaceId, conversationId, media } = queued;
      if (get(conversationId)) return outbox.discard(clientId);
      // The outbox deletes the files that it owns.
      const copies: LocalFile[] = [];
      for (const part of media.files) {
        const path = `voice/${device.newId()}-${part.fileName}`;
        await files.keep(await files.uri(part.path), path);
        copies.push({ ...part, path });
      }
      const { durationMs, waveform } = media;
      // The draft comes first, under the id that the item names, so a kill in between leaves just the item.
      await drafts.save(
        { workspaceId, conversationId, kind: 'voice', files: copies, durationMs, waveform },
        queued.draftId,
      );
      await (find() ? outbox.discard(clientId) : drafts.discard(conversationId, 'voice'));
    },

    async discard(conversationId: string): Promise<void> {
      const open = openTakeOf(get(conversationId));
      if (open) await microphone.erase(open.takeId);
      await drafts.discard(conversationId, 'voice');
    },
  };
}
