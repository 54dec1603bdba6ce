import { mkdtemp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createConverter } from '../ffmpeg/converter';
import { convertVoice, refuseShortVoice, voiceFormats } from './voice';

const here = (path) => fileURLToPath(new URL(path, import.meta.url));
const worker = here('../../../dist/ffmpeg.worker.js');
const converter = createConverter(worker);
let folder;

beforeAll(async () => {
  await build({ entryPoints: [here('../ffmpeg/ffmpeg.worker.ts')], outfile: worker, format: 'esm' });
  folder = await mkdtemp(join(tmpdir(), 'voice-'));
});
afterAll(async () => {
  converter.close();
  await rm(folder, { recursive: true });
});

async function record(name, source, options = '') {
  const args = `-f lavfi -i ${source} ${options} ${name}`.split(/ +/);
  await converter.quick.run({ folder, args, inputs: [], outputs: [name] });
  return name;
}
const tone = (seconds) => `sine=440:d=${seconds}:r=48000`;
const convert = (parts, formats = ['aac', 'ogg_opus']) => convertVoice(converter, { folder, parts, formats });
const bytesOf = (name) => readFile(join(folder, name));

describe('voice conversion', { timeout: 120_000 }, () => {
  test('joins cut-off ADTS, WebM with no duration and MP3, in order', async () => {
    const adts = await record('a.aac', tone(2), '-ar 44100 -ac 2');
    await truncate(join(folder, adts), (await bytesOf(adts)).length - 100);
    const webm = await record('b.webm', 'anullsrc=r=48000:cl=mono:d=2', '-c:a libopus -live 1');
    const { durationMs, waveform } = await convert([adts, webm, await record('c.mp3', tone(2))]);
    expect(Math.abs(durationMs - 6000)).toBeLessThan(150);
    expect(waveform).toHaveLength(64);
    expect([10, 32, 54].map((level) => waveform[level] > 50)).toEqual([true, false, true]);
    const mp4 = await bytesOf('voice.m4a');
    expect(mp4.indexOf('moov')).toBeLessThan(mp4.indexOf('mdat'));
  });

  test('every format decodes to the same length, within 260 KB a minute', async () => {
    await convert([await record('noise.wav', 'anoisesrc=d=20:r=8000:seed=1')], Object.keys(voiceFormats));
    for (const { name } of Object.values(voiceFormats)) {
      expect((await bytesOf(name)).length * 3).toBeLessThan(260_000);
      expect(Math.abs((await convert([name], [])).durationMs - 20_000)).toBeLessThan(100);
    }
  });

  test('reads AMR', async () => {
    const frame = Buffer.concat([Buffer.from([0x3c]), Buffer.alloc(31, 0x55)]);
    await writeFile(join(folder, 'amr'), Buffer.concat([Buffer.from('#!AMR\n'), ...Array(100).fill(frame)]));
    expect((await convert(['amr'])).durationMs).toBe(2000);
  });

  test('accepts 1.0 s and refuses 0.5 s', async () => {
    refuseShortVoice(await convert([await record('second.m4a', tone(1))]));
    const half = await convert([await record('half.m4a', tone(0.5))]);
    expect(() => refuseShortVoice(half)).toThrow('at least 1 second');
  });

  test('accepts 15:00 and refuses 15:10', async () => {
    const silence = (seconds) => `anullsrc=r=8000:cl=mono:d=${seconds}`;
    const full = await record('full.aac', silence(900));
    const extra = await record('extra.aac', silence(10));
    expect((await convert([full], [])).durationMs).toBeGreaterThanOrEqual(900_000);
    await expect(convert([full, extra], [])).rejects.toMatchObject({ code: 'voice_too_long' });
  });

  test('refuses empty, cut-off and non-audio files and playlists, then carries on', async () => {
    const good = await record('good.m4a', tone(2));
    const playlist = `ffconcat version 1.0\nfile ${good}\n`;
    for (const bytes of ['', (await bytesOf(good)).subarray(0, 4000), 'not a sound', playlist]) {
      await writeFile(join(folder, 'bad'), bytes);
      await expect(convert([good, 'bad'])).rejects.toMatchObject({ code: 'unreadable_media' });
    }
    expect((await convert([good])).durationMs).toBeGreaterThan(1900);
  });
});
