import { WAVEFORM_LEVELS } from '@staff-messaging/contract/attachments';

const SILENCE_DB = -50;

export function levelOfDecibels(decibels: number): number {
  return Math.round(Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB)) * 100);
}

/** Stretches or squeezes levels to a count, keeping their mean within each step. */
export function resampled(levels: readonly number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const from = Math.floor((index * levels.length) / count);
    const to = Math.max(from + 1, Math.floor(((index + 1) * levels.length) / count));
    return Math.round(levels.slice(from, to).reduce((sum, level) => sum + level, 0) / (to - from));
  });
}

export type Stretch = { levels: readonly number[]; durationMs: number };

/** One waveform for two stretches of audio, each as wide as it is long. */
export function joinedWaveform(first: Stretch, second: Stretch): number[] {
  const share = Math.round(
    (WAVEFORM_LEVELS * first.durationMs) / (first.durationMs + second.durationMs || 1),
  );
  return [...resampled(first.levels, share), ...resampled(second.levels, WAVEFORM_LEVELS - share)];
}
