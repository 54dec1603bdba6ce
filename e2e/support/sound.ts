import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { repoRoot } from '@staff-messaging/testbed';

/** Two sentences of synthesised speech, made with espeak-ng. */
export const speechFile = join(repoRoot, 'e2e/fixtures/speech.wav');

export const LOUDNESS_STEP_MS = 20;

/** Decodes audio in the browser, and gives its loudness over time. */
export function loudnessOf(page: Page, bytes: Uint8Array): Promise<number[]> {
  return page.evaluate(
    async ({ encoded, stepMs }) => {
      const { buffer } = Uint8Array.from(encoded);
      const audio = await new OfflineAudioContext(1, 1, 16_000).decodeAudioData(buffer);
      const samples = audio.getChannelData(0);
      const step = (audio.sampleRate * stepMs) / 1000;
      return Array.from({ length: Math.floor(samples.length / step) }, (_, index) =>
        Math.hypot(...samples.subarray(index * step, (index + 1) * step)),
      );
    },
    { encoded: [...bytes], stepMs: LOUDNESS_STEP_MS },
  );
}

function centred(values: number[]): number[] {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  const deviations = values.map((value) => value - mean);
  const size = Math.hypot(...deviations);
  return deviations.map((value) => value / size);
}

/** How closely the best second of a recording follows some second of a looped original, from -1 to 1. */
export function likeness(recorded: number[], original: number[]): number {
  // A busy machine drops audio now and then, which shifts all that follows.
  const length = 1000 / LOUDNESS_STEP_MS;
  const seconds = (levels: number[]): number[][] =>
    Array.from({ length: levels.length - length }, (_, start) =>
      centred(levels.slice(start, start + length)),
    );
  const originals = seconds([...original, ...original.slice(0, length)]);
  return seconds(recorded)
    .flatMap((one) =>
      originals.map((other) => one.reduce((sum, value, at) => sum + value * (other[at] ?? 0), 0)),
    )
    .reduce((best, score) => (score > best ? score : best), -1);
}
