import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { InboundMedia } from '@staff-messaging/contract/bridge';
import { limits } from '@staff-messaging/contract/limits';
import type { ImapFlow, MessageStructureObject as Part } from 'imapflow';
import { keepCustomerFile, type KeptFile } from '../attachments/inbound';
import { saveStream } from '../attachments/save-stream';
import { inScratch } from '../attachments/workshop';
import { storable } from '../bridge/json';
import type { Context } from '../context';
import { htmlAsText } from './html-text';
import { fileNameOf, fileParts, kindOf, textParts } from './parts';

const TEXT_BYTES = 512 * 1024;
const MOST_PARTS = 20;
/** Larger pieces bring a big file sooner, but raise the peak of memory. */
const CHUNK_BYTES = 256 * 1024;
const UNREADABLE = '\ufffd';
const ORIGINAL = { kind: 'file', mime: 'message/rfc822', fileName: 'original.eml' } as const;

/** One mail in an open inbox. Its parts are streamed one by one, so its size never reaches memory. */
export interface StoredMail {
  client: ImapFlow;
  uid: string;
  workspaceId: string;
}

export interface Content {
  text: string;
  files: KeptFile[];
  /** False when there is more in the mail than this. */
  whole: boolean;
}

/** A mail that is a single part has no number for it. */
const numberOf = (part: Part): string => part.part ?? '1';

async function keepPart(
  ctx: Context,
  { client, uid, workspaceId }: StoredMail,
  partNumber: string | undefined,
  media: Omit<InboundMedia, 'id'>,
): Promise<KeptFile> {
  return inScratch(ctx, async (folder) => {
    const path = join(folder, 'part');
    const options = { uid: true, chunkSize: CHUNK_BYTES, decodeText: false };
    const { content } = await client.download(uid, partNumber, options);
    // A closed connection is answered just like a part that is gone.
    if (!content && !client.usable) throw new Error('The connection ended');
    if (!content) return { kind: 'file', errorCode: 'media_unavailable' };
    const size = await saveStream(content, path, limits.attachmentBytes.file);
    if (size === null) return { kind: 'file', errorCode: 'too_large' };
    // No second attempt: what can't be converted now is kept as a plain file.
    return keepCustomerFile(ctx, workspaceId, { ...media, path, size }, Infinity);
  });
}

/** The mail exactly as it came, as a file. */
export function keepOriginal(ctx: Context, mail: StoredMail): Promise<KeptFile> {
  return keepPart(ctx, mail, undefined, ORIGINAL);
}

async function readText({ client, uid }: StoredMail, parts: Part[]): Promise<Omit<Content, 'files'>> {
  const texts: string[] = [];
  let room = TEXT_BYTES;
  for (const part of parts.slice(0, MOST_PARTS)) {
    const { content } = await client.download(uid, numberOf(part), { uid: true, maxBytes: room });
    if (!content) throw new Error('A part of the mail is missing');
    const bytes = await buffer(content);
    // The library has turned the character set that the part names into UTF-8.
    const written = bytes.toString();
    texts.push(part.type === 'text/html' ? await htmlAsText(written) : written);
    if ((room -= bytes.length) <= 0) break;
  }
  const text = storable(texts.join('\n\n')).replaceAll('\r\n', '\n').trim();
  return {
    text,
    whole: room > 0 && parts.length <= MOST_PARTS && !texts.some((part) => part.includes(UNREADABLE)),
  };
}

export async function readContent(ctx: Context, mail: StoredMail): Promise<Content> {
  const found = await mail.client.fetchOne(mail.uid, { bodyStructure: true }, { uid: true });
  if (!found || !found.bodyStructure) throw new Error('The mail has no structure');
  const structure = found.bodyStructure;
  const plain = await readText(mail, textParts(structure, 'plainest'));
  const { text, whole } = plain.text ? plain : await readText(mail, textParts(structure, 'richest'));
  const attached = fileParts(structure);
  const files: KeptFile[] = [];
  for (const part of attached.slice(0, MOST_PARTS)) {
    const fileName = fileNameOf(part) ?? (part.type === ORIGINAL.mime ? 'forwarded.eml' : null);
    files.push(await keepPart(ctx, mail, numberOf(part), { kind: kindOf(part), mime: part.type, fileName }));
  }
  // A mail server reports a broken structure as an empty one.
  const mayHideMore = !text && files.length === 0 && structure.type !== 'text/plain';
  return { text, files, whole: whole && attached.length <= MOST_PARTS && !mayHideMore };
}
