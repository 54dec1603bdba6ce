import { join } from 'node:path';
import type { Attachment, AttachmentKind } from '@staff-messaging/contract/attachments';
import { limits } from '@staff-messaging/contract/limits';
import type { FastifyRequest } from 'fastify';
import type { Scope } from '../access/scope';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { badForm, STRAY_FIELDS, takeForm } from '../http/form';
import { withinAllowance } from './allowance';
import { formFileName } from './file-name';
import { keepAttachment } from './keep';
import { MediaFault } from './media-fault';
import { prepare, type Received } from './prepare';
import { saveStream } from './save-stream';
import { converterOf, inScratch } from './workshop';

const MAX_VOICE_PARTS = 100;
/** Room for the form's boundaries and headers. */
const FORM_BYTES = 64 * 1024;

function tooLarge(kind: AttachmentKind): ApiError {
  const limitBytes = limits.attachmentBytes[kind];
  return new ApiError('too_large', `This kind of file can be at most ${limitBytes / 2 ** 20} MB.`, {
    limitBytes,
  });
}

async function readForm(request: FastifyRequest, kind: AttachmentKind, folder: string): Promise<Received> {
  const maxParts = kind === 'voice' ? MAX_VOICE_PARTS : 1;
  let room: number = limits.attachmentBytes[kind];
  if (Number(request.headers['content-length']) > room + FORM_BYTES) throw tooLarge(kind);
  // The parser's limits lie just past ours, so that the refusals are ours.
  const parserLimits = { fileSize: room + 1, files: maxParts + 1, ...STRAY_FIELDS };
  let received: Received | undefined;
  for await (const { file, fieldname, filename, mimetype } of request.files({ limits: parserLimits })) {
    const count = received?.parts.length ?? 0;
    if (fieldname !== 'file') throw badForm('The form’s files must be named "file".', 'required');
    if (count === maxParts) throw badForm(`This upload takes at most ${maxParts} file(s).`, 'too_many');
    const part = `part-${count}`;
    const bytes = await saveStream(file, join(folder, part), room);
    if (bytes === null) throw tooLarge(kind);
    if (bytes === 0) throw new ApiError('unreadable_media', 'The file is empty.');
    room -= bytes;
    if (received) received.parts.push(part);
    else received = { folder, parts: [part], fileName: filename && formFileName(filename), mime: mimetype };
  }
  if (!received) throw badForm('The form holds no file.', 'required');
  return received;
}

export function acceptUpload(
  ctx: Context,
  { workspaceId, userId }: Scope,
  kind: AttachmentKind,
  request: FastifyRequest,
): Promise<Attachment> {
  if (kind === 'voice') converterOf(ctx).quick.engine.warm();
  const mostBytes = limits.attachmentBytes[kind];
  const declaredBytes = Math.min(Number(request.headers['content-length'] ?? mostBytes), mostBytes);
  return withinAllowance(ctx, userId, declaredBytes, () =>
    inScratch(ctx, async (folder) => {
      const received = await takeForm(request, () => readForm(request, kind, folder));
      const prepared = await prepare(ctx, kind, received, 'staff').catch((error: unknown) => {
        throw error instanceof MediaFault ? new ApiError(error.code, error.message) : error;
      });
      // Re-encoding can grow a photo past what channels take.
      if (prepared.facts.sizeBytes > limits.attachmentBytes[kind]) throw tooLarge(kind);
      return keepAttachment(ctx, { workspaceId, uploadedBy: userId }, prepared);
    }),
  );
}
