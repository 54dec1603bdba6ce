import { WAVEFORM_LEVELS } from '@staff-messaging/contract/attachments';

/** About -40 dB: a quiet room's hiss is not stretched to look like speech. */
const QUIETEST_PEAK = 330;

/** The loudness (RMS) of evenly spaced stretches of 16-bit samples, with the loudest at 100. */
export function waveformOf(pcm: Buffer): number[] {
  const samples = new DataView(pcm.buffer, pcm.byteOffset, pcm.length);
  const stretch = pcm.length / 2 / WAVEFORM_LEVELS;
  const levels = Array.from({ length: WAVEFORM_LEVELS }, (_, level) => {
    const end = Math.floor((level + 1) * stretch);
    let energy = 0;
    for (let at = Math.floor(level * stretch); at < end; at++) energy += samples.getInt16(at * 2, true) ** 2;
    return Math.sqrt(energy / Math.max(stretch, 1));
  });
  const peak = Math.max(QUIETEST_PEAK, ...levels);
  return levels.map((level) => Math.round((level / peak) * 100));
}
