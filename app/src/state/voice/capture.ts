import { limits } from '@staff-messaging/contract/limits';
import type { AudioDevice, Take } from '../../lib/voice/audio-device';
import type { Destination } from '../outbox-item';
import type { VoiceDrafts } from './voice-drafts';

const READ_EVERY_MS = 100;
const CHECKPOINT_EVERY_MS = 1000;

type CaptureRequest = {
  recipient: Destination;
  /** Resolves when the microphone should go off. */
  until: Promise<unknown>;
  /** `totalMs` counts the draft's earlier parts too. */
  onReading(totalMs: number, levels: readonly number[]): void;
  onCutOff(cause: 'interrupted' | 'full'): void;
};

/** Records one take into a conversation's draft. However this ends, the microphone is off and the screen may sleep. */
export async function capture(
  audio: AudioDevice,
  drafts: VoiceDrafts,
  request: CaptureRequest,
): Promise<void> {
  const { recipient, until, onReading, onCutOff } = request;
  const before = drafts.get(recipient.conversationId);
  const earlierMs = before?.durationMs ?? 0;
  const take: Take = await audio.microphone.open(() => onCutOff('interrupted'));
  const levels: number[] = [];
  let durationMs = 0;
  let checkpointMs = 0;
  let saving: Promise<unknown> = Promise.resolve();

  const save = (): Promise<void> => drafts.checkpoint(recipient, before, take.id, { levels, durationMs });

  function checkpoint(): void {
    checkpointMs = durationMs;
    // Only the last save has to succeed; these are for a crash.
    saving = saving.then(save).catch(() => undefined);
  }

  function read(): void {
    const reading = take.read();
    // A recorder that the system has stopped reports 0.
    durationMs = Math.max(durationMs, reading.durationMs);
    levels.push(reading.level);
  }

  const readings = setInterval(() => {
    read();
    onReading(earlierMs + durationMs, levels);
    if (earlierMs + durationMs > limits.voiceMaxMs - READ_EVERY_MS) onCutOff('full');
    else if (Math.floor(durationMs / CHECKPOINT_EVERY_MS) > Math.floor(checkpointMs / CHECKPOINT_EVERY_MS))
      checkpoint();
  }, READ_EVERY_MS);

  try {
    audio.keepScreenOn(true);
    checkpoint();
    onReading(earlierMs, levels);
    await until;
    read();
  } finally {
    clearInterval(readings);
    await take.stop();
    audio.keepScreenOn(false);
  }
  await saving;
  await save();
}
