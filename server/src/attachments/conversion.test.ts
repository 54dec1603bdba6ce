import { EventEmitter, once } from 'node:events';
import { mkdtemp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createConverter, Lane } from './ffmpeg/converter';
import { convertVoice, refuseShortVoice, voiceFormats } from './audio/voice';
import { cleanPhoto } from './photo';
import { createDiskStore } from './storage/disk-store';
import { cleanVideo } from './video';

const here = (path) => fileURLToPath(new URL(path, import.meta.url));
const worker = here('../../dist/ffmpeg.worker.js');
const converter = createConverter(worker);
let folder;

beforeAll(async () => {
  await build({ entryPoints: [here('./ffmpeg/ffmpeg.worker.ts')], outfile: worker, format: 'esm' });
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

describe('voice conversion', () => {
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

  test('an endless conversion is stopped at its time limit, and a short note passes a long one', async () => {
    const short = await record('short.aac', tone(1));
    const endless = { folder, args: '-f lavfi -i anullsrc -f null -'.split(' '), inputs: [], outputs: [] };
    const { engine } = converter.slow;
    await expect(new Lane(engine, 300).run(endless)).rejects.toMatchObject({ code: 'unavailable' });

    const gate = new EventEmitter();
    const [reached, opened] = [once(gate, 'reached'), once(gate, 'open')];
    async function run(task, signal) {
      gate.emit('reached');
      await opened;
      return engine.run(task, signal);
    }
    const lanes = { ...converter, slow: new Lane({ run }, 120_000) };
    const long = await record('long.aac', 'anullsrc=r=8000:cl=mono:d=60');
    const waiting = convertVoice(lanes, { folder, parts: [long], formats: [] });
    await reached;
    expect((await convertVoice(lanes, { folder, parts: [short], formats: [] })).durationMs).toBeLessThan(
      1200,
    );
    gate.emit('open');
    expect((await waiting).durationMs).toBeGreaterThanOrEqual(60_000);
  });
});

test('a photo is turned upright and loses its location; SVG is refused', async () => {
  await sharp({ create: { width: 1600, height: 800, channels: 3, background: 'red' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .toFile(join(folder, 'taken.jpg'));
  const photo = await cleanPhoto(folder, 'taken.jpg');
  expect(photo).toMatchObject({ mime: 'image/jpeg', width: 800, height: 1600 });
  expect((await sharp(join(folder, photo.name)).metadata()).exif).toBeUndefined();
  expect(await sharp(join(folder, photo.previewName)).metadata()).toMatchObject({ width: 320, height: 640 });
  await writeFile(join(folder, 'drawing'), '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  await expect(cleanPhoto(folder, 'drawing')).rejects.toMatchObject({ code: 'unreadable_media' });
});

test('a QuickTime video becomes an MP4 with no location', async () => {
  const clip = await record('clip.mov', 'testsrc=d=1:s=64x48', '-metadata location=+51.5000-000.1200/');
  expect((await bytesOf(clip)).includes('+51.5000')).toBe(true);
  await cleanVideo(converter, folder, clip);
  const mp4 = await bytesOf('video.mp4');
  expect(['ftypisom', '+51.5000', 'loci'].map((mark) => mp4.includes(mark))).toEqual([true, false, false]);
});

test('the disk store gives back a range of a file until it is removed', async () => {
  const store = createDiskStore(join(folder, 'store'));
  await writeFile(join(folder, 'digits'), '0123456789');
  await store.put('key', join(folder, 'digits'));
  expect(await text(await store.read('key', { start: 2, end: 4 }))).toBe('234');
  await store.remove('key');
  expect(await store.read('key')).toBeNull();
});
