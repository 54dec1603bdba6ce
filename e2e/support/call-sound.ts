import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { BrowserContext, Page } from '@playwright/test';
import { repoRoot } from '@staff-messaging/testbed';

const RATE = 48_000;

/** A second of a tone for the microphone to loop. It pulses, since noise suppression removes a steady one. */
export function toneFile(hertz: number): string {
  const samples = Int16Array.from({ length: RATE }, (_, at) => {
    const time = at / RATE;
    return 16_000 * Math.sin(2 * Math.PI * hertz * time) * Math.max(0, Math.sin(4 * Math.PI * time));
  });
  const word = (value: number): Buffer => Buffer.from(Uint32Array.of(value).buffer);
  const chunk = (name: string, ...parts: Buffer[]): Buffer => {
    const body = Buffer.concat(parts);
    return Buffer.concat([Buffer.from(name), word(body.length), body]);
  };
  // Plain samples, one channel; two bytes and sixteen bits each.
  const format = chunk('fmt ', ...[0x1_0001, RATE, RATE * 2, 0x10_0002].map(word));
  const path = join(repoRoot, '.cache', `tone-${hertz}.wav`);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, chunk('RIFF', Buffer.from('WAVE'), format, chunk('data', Buffer.from(samples.buffer))));
  return path;
}

/** Leaves each end of a call only the other's loopback addresses, and notes what the pages play. */
export async function watchCallSound(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    const { setRemoteDescription } = RTCPeerConnection.prototype;
    RTCPeerConnection.prototype.setRemoteDescription = function ({ type, sdp = '' }) {
      const local = sdp.replace(/^a=candidate:(?!.* (127\.0\.0\.1|::1) ).*\r\n/gm, '');
      return Reflect.apply(setRemoteDescription, this, [{ type, sdp: local }]);
    };
    const played = new Set<HTMLMediaElement>();
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      played.add(this);
      return play.call(this);
    };
    Object.assign(globalThis, { played });
  });
}

interface Watched {
  played: Set<HTMLMediaElement>;
}

export function isRinging(page: Page): Promise<boolean> {
  return page.evaluate(() =>
    [...(globalThis as unknown as Watched).played].some(
      ({ src, paused }) => src.includes('ringtone') && !paused,
    ),
  );
}

/** The strongest pitch of the call that the page is playing, to the nearest 20 Hz; 0 for silence. */
export function pitchPlayed(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const stream = [...(globalThis as unknown as Watched).played].find(
      ({ srcObject, paused, muted, volume }) => srcObject && !paused && !muted && volume > 0,
    )?.srcObject;
    if (!(stream instanceof MediaStream)) return 0;
    const audio = new AudioContext();
    const analyser = new AnalyserNode(audio, { fftSize: 8192 });
    const source = audio.createMediaStreamSource(stream);
    source.connect(analyser);
    while (audio.currentTime < 0.4) await new Promise((later) => setTimeout(later, 50));
    const levels = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(levels);
    source.disconnect();
    await audio.close();
    const loudest = Math.max(...levels);
    const hertz = (levels.indexOf(loudest) * audio.sampleRate) / analyser.fftSize;
    return loudest < -70 ? 0 : Math.round(hertz / 20) * 20;
  });
}
