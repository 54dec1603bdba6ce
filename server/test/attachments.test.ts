import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { limits } from '@staff-messaging/contract/limits';
import { startTestbed, wavTone } from '@staff-messaging/testbed';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createConverter } from '../src/attachments/ffmpeg/converter';

let bed, workspace, maya, omar, pat;
const patiently = { timeout: 30_000, interval: 100 };

beforeAll(async () => {
  bed = await startTestbed();
  workspace = await bed.createWorkspace({ members: { maya: 'agent', omar: 'support', pat: 'partner' } });
  ({ maya, omar, pat } = workspace.members);
});
afterAll(() => bed.close());

const part = (bytes, fileName = 'file', mime = 'application/octet-stream') => ({
  bytes: Buffer.from(bytes),
  fileName,
  mime,
});

const tone = (seconds) => part(wavTone(seconds));

const photo = () =>
  sharp({ create: { width: 1600, height: 800, channels: 3, background: 'red' } })
    .withExif({ IFD0: { Artist: 'private' } })
    .jpeg()
    .toBuffer();

/** Three plain frames of 128 by 96, made with x265, whose WebAssembly build can't encode. */
const HEVC =
  'AAAAAUABDAH//wFgAAADAJAAAAMAAAMAHpKAkAAAAAFCAQEBYAAAAwCQAAADAAADAB6gECBhZZKkkyuAQAAA' +
  '+gAAAwLuAgAAAAFEAcFytCJAAAAAASgBr+D5GET//DDB/fX7/I+QtzfaQotlxTQAAAABAgHQCX4Qx8D3MaMAAAABAgHQEf/UQwdA9zGj';

/** A second of QuickTime with sound and a location, as a phone films it. */
async function film(codec) {
  const folder = await mkdtemp(join(tmpdir(), 'film-'));
  const converter = createConverter(fileURLToPath(new URL('../dist/ffmpeg.worker.js', import.meta.url)));
  await writeFile(join(folder, 'frames.hevc'), HEVC, 'base64');
  const sources = '-r 3 -i frames.hevc -f lavfi -i sine=d=1';
  const args = `${sources} ${codec} -metadata location=+51.5000-000.1200/ clip.mov`.split(' ');
  await converter.slow
    .run({ folder, args, inputs: ['frames.hevc'], outputs: ['clip.mov'] })
    .finally(converter.close);
  return readFile(join(folder, 'clip.mov')).finally(() => rm(folder, { recursive: true }));
}

const upload = (kind, ...parts) =>
  maya.api.postFiles('/attachments', { workspaceId: workspace.id, kind }, parts);
const bytesOf = async (reply) => Buffer.from(await reply.arrayBuffer());
const scratch = () => readdir(join(bed.server.dataDir, 'files', 'scratch'));

async function download(member, id, headers = {}) {
  const authorization = `Bearer ${await member.api.accessToken()}`;
  return fetch(`${bed.server.url}/api/attachments/${id}`, { headers: { authorization, ...headers } });
}

async function newConversation() {
  const address = randomUUID();
  await workspace.bridge.write(address, 'Hello');
  return maya.api.conversationWith(address);
}

const arrivalAt = ({ address }) => workspace.bridge.arrivals.waitFor(({ to }) => to === address);

function settled({ id }) {
  return vi.waitFor(async () => {
    const [message] = await maya.api.thread(id);
    expect(message.attachment ?? message.errorCode).toBeTruthy();
    return message;
  }, patiently);
}

describe('attachments', () => {
  test('a note’s parts reach the customer as one Ogg/Opus, and a customer’s Ogg reaches the app as AAC', async () => {
    const conversation = await newConversation();
    const { attachment } = await maya.api.replyWithMedia(conversation.id, 'voice', tone(1), tone(2));
    expect(attachment).toMatchObject({ mime: 'audio/mp4', durationMs: 3000 });
    expect(attachment.waveform).toHaveLength(64);
    const { bytes, media } = await arrivalAt(conversation);
    expect(media.mime).toBe('audio/ogg; codecs=opus');
    expect(bytes.toString('latin1', 0, 36)).toMatch(/^OggS.*OpusHead$/s);

    await workspace.bridge.write(conversation.address, {
      media: { kind: 'voice', mime: 'audio/ogg', bytes },
    });
    const note = await settled(conversation);
    expect(note).toMatchObject({ type: 'voice', rev: 2 });
    expect(Math.abs(note.attachment.durationMs - 3000)).toBeLessThan(100);
    const aac = await bytesOf(await download(omar, note.attachmentId));
    expect(aac).toHaveLength(note.attachment.sizeBytes);
    expect(aac.toString('latin1')).toMatch(/^.{4}ftyp.*mp4a/s);

    const other = await newConversation();
    const forward = { conversationId: other.id, clientId: randomUUID(), attachmentId: note.attachmentId };
    await maya.api.post('/messages', { ...forward, type: 'voice' });
    expect((await arrivalAt(other)).bytes.includes('OpusHead')).toBe(true);
  });

  test('a channel that takes MP3 gets MP3', async () => {
    const { channel, bridge, members } = await bed.createWorkspace({ members: { ana: 'agent' } });
    await bed.admin.patch(`/admin/channels/${channel.id}`, { voiceFormat: 'mp3' });
    await bridge.write('dana', 'Hello');
    const { api } = members.ana;
    await api.replyWithMedia((await api.conversationWith('dana')).id, 'voice', tone(1));
    const { media, bytes } = await bridge.arrivals.waitFor(({ kind }) => kind === 'voice');
    expect([media.mime, bytes.toString('latin1', 0, 3)]).toEqual(['audio/mpeg', 'ID3']);
  });

  test('a customer’s note that can’t be converted arrives as a file, and lost media says so', async () => {
    const conversation = await newConversation();
    const media = { kind: 'voice', mime: 'audio/ogg', fileName: 'note.ogg' } as const;
    await workspace.bridge.write(conversation.address, { media: { ...media, bytes: Buffer.from('noise') } });
    const file = await settled(conversation);
    expect(file).toMatchObject({ type: 'file', errorCode: null, attachment: { fileName: 'note.ogg' } });
    expect(await (await download(maya, file.attachmentId)).text()).toBe('noise');

    const hook = { type: 'message', id: randomUUID(), sentAt: new Date(), media: { ...media, id: 'gone' } };
    await workspace.bridge.post({ ...hook, from: { address: conversation.address } });
    expect(await settled(conversation)).toMatchObject({ attachment: null, errorCode: 'media_unavailable' });
  });

  test('a photo, then text, reach the channel in that order, and the link opens only as signed', async () => {
    const conversation = await newConversation();
    workspace.bridge.failNext({ status: 503 });
    const sent = await maya.api.replyWithMedia(conversation.id, 'image', part(await photo(), 'shelf.png'));
    await maya.api.reply(conversation.id, 'That is the shelf');
    await workspace.bridge.arrivals.waitFor(({ text }) => text === 'That is the shelf');
    const { kind, media, bytes } = await arrivalAt(conversation);
    expect([kind, media.mime, media.fileName]).toEqual(['image', 'image/jpeg', 'shelf.jpg']);
    expect(bytes.includes('private')).toBe(false);
    const preview = await bytesOf(await download(maya, `${sent.attachmentId}?rendition=preview`));
    expect((await sharp(preview).metadata()).width).toBe(640);

    const [link] = media.url.split('token=');
    for (const url of [`${link}token=made-up`, `${link}token=${await maya.api.accessToken()}`]) {
      expect((await fetch(url)).status).toBe(404);
    }
  });

  test.each([
    ['HEVC', '-c:v copy -tag:v hvc1'],
    ['H.264', '-c:v libx264'],
  ])(
    'a video in %s reaches the customer as H.264 with no location, and has a preview',
    async (name, codec) => {
      const conversation = await newConversation();
      const sent = await maya.api.replyWithMedia(
        conversation.id,
        'video',
        part(await film(codec), 'IMG_1.MOV'),
      );
      expect(sent.attachment).toMatchObject({ width: 128, height: 96 });
      const preview = await bytesOf(await download(maya, `${sent.attachmentId}?rendition=preview`));
      expect(await sharp(preview).metadata()).toMatchObject({ format: 'webp', width: 128 });
      const { kind, media, bytes } = await arrivalAt(conversation);
      expect([kind, media.mime, media.fileName]).toEqual(['video', 'video/mp4', 'IMG_1.mp4']);
      const marks = ['avcC', 'mp4a', 'hvcC', '+51.5000', 'loci'];
      expect(marks.filter((mark) => bytes.includes(mark))).toEqual(['avcC', 'mp4a']);
      const stored = await bytesOf(await download(maya, sent.attachmentId));
      expect(bytes.equals(stored)).toBe(name === 'H.264');
    },
  );

  test('a photo sent as a file loses its metadata and keeps its size; one with none is untouched', async () => {
    const asFile = async (bytes) => bytesOf(await download(maya, (await upload('file', part(bytes))).id));
    const cleaned = await asFile(await photo());
    const { exif, format, width } = await sharp(cleaned).metadata();
    expect([exif, format, width]).toEqual([undefined, 'jpeg', 1600]);
    expect(await asFile(cleaned)).toEqual(cleaned);
    await expect(asFile('\0\0\0\x18ftypheic\0\0\0\0mif1heic')).rejects.toThrow(/422.*unreadable_media/);
  });

  test('an upload is its uploader’s until sent, then goes with the conversation', async () => {
    const { id: conversationId } = await newConversation();
    await omar.api.changeConversation(conversationId, { assigneeId: pat.id });
    const { id } = await pat.api.postFiles('/attachments', { workspaceId: workspace.id, kind: 'file' }, [
      part('quote'),
    ]);
    const { stranger } = (await bed.createWorkspace({ members: { stranger: 'support' } })).members;
    const statuses = () =>
      Promise.all([pat, maya, stranger].map(async (who) => (await download(who, id)).status));
    const send = async ({ api }, type) =>
      (
        await api.send('POST', '/messages', {
          conversationId,
          clientId: randomUUID(),
          type,
          attachmentId: id,
        })
      ).status;

    expect(await statuses()).toEqual([200, 404, 404]);
    expect([await send(maya, 'file'), await send(pat, 'image'), await send(pat, 'file')]).toEqual([
      422, 422, 201,
    ]);
    expect(await statuses()).toEqual([200, 200, 404]);
    await omar.api.changeConversation(conversationId, { assigneeId: maya.id });
    expect(await statuses()).toEqual([404, 200, 404]);
  });

  test('a download takes a Range, and a browser never runs it', async () => {
    const { id } = await upload('file', part('0123456789'));
    const ask = async (range) => {
      const reply = await download(maya, id, { range });
      return [reply.status, reply.headers.get('content-range'), reply.ok && (await reply.text())];
    };
    expect(await ask('bytes=2-4')).toEqual([206, 'bytes 2-4/10', '234']);
    expect(await ask('bytes=-3')).toEqual([206, 'bytes 7-9/10', '789']);
    expect(await ask('bytes=-30')).toEqual([206, 'bytes 0-9/10', '0123456789']);
    expect(await ask('bytes=10-')).toEqual([416, 'bytes */10', false]);
    expect(await ask('lines=1-2')).toEqual([200, null, '0123456789']);

    const page = await upload(
      'file',
      part('<?xml version="1.0"?><svg/>', '../..\\Счёт\u202E.svg', 'image/svg+xml'),
    );
    expect(page.fileName).toBe('Счёт.svg');
    expect(Object.fromEntries((await download(maya, page.id)).headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': `attachment; filename="____.svg"; filename*=UTF-8''${encodeURI('Счёт.svg')}`,
      'content-security-policy': expect.stringContaining('sandbox'),
      'x-content-type-options': 'nosniff',
    });
  });

  test('a name that a phone percent-encodes is read back, and is made safe like any other', async () => {
    const named = async (name: string) => (await upload('file', part('text', name, 'text/plain'))).fileName;
    expect(await named(encodeURIComponent('Счёт 50% (май).txt'))).toBe('Счёт 50% (май).txt');
    expect(await named(encodeURIComponent('../a\u202E\n.txt'))).toBe('a.txt');
    expect(await named('Größe 50%25.txt')).toBe('Größe 50%25.txt');
    expect(await named('%FF.txt')).toBe('\uFFFD.txt');
  });

  test('bad uploads get a clear refusal and leave nothing', async () => {
    const { image } = limits.attachmentBytes;
    const cases = [
      ['voice', [part('')], '422.*unreadable_media'],
      ['voice', [tone(2), part('not a sound')], '422.*unreadable_media'],
      ['voice', [tone(0.5)], '422.*voice_too_short'],
      ['voice', Array(101).fill(part('x')), '400.*too_many'],
      ['image', [part((await photo()).subarray(0, 900), 'cut.jpg', 'image/jpeg')], '422.*unreadable_media'],
      ['image', [part(randomBytes(image + 1))], `413.*"limitBytes":${image}`],
      ['image', [part(randomBytes(image * 2))], `413.*"limitBytes":${image}`],
      ['video', [tone(1)], '422.*unreadable_media'],
      ['file', [part('a'), part('b')], '400.*too_many'],
      ['file', [], '400.*invalid_request'],
    ] as const;
    for (const [kind, parts, refusal] of cases)
      await expect(upload(kind, ...parts)).rejects.toThrow(RegExp(refusal));
    expect(
      (await maya.api.send('POST', `/attachments?workspaceId=${workspace.id}&kind=file`, {})).status,
    ).toBe(400);
    expect(await scratch()).toEqual([]);
  });

  test('an upload that is cut off leaves nothing', async () => {
    await upload('file', part('makes the scratch folder'));
    const sending = request(`${bed.server.url}/api/attachments?workspaceId=${workspace.id}&kind=file`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${await maya.api.accessToken()}`,
        'content-type': 'multipart/form-data; boundary=edge',
      },
    }).on('error', () => undefined);
    sending.write(
      `--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n${'x'.repeat(99_999)}`,
    );
    await expect.poll(scratch, patiently).toHaveLength(1);
    sending.destroy();
    await expect.poll(scratch, patiently).toEqual([]);
  });
});
