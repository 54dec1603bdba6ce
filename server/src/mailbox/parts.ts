import type { AttachmentKind } from '@staff-messaging/contract/attachments';
import type { MessageStructureObject as Part } from 'imapflow';

/** A picture this small within the text is a signature's logo, which would make a message of every icon. */
const DECORATION_BYTES = 8192;
const SIGNATURE = /^application\/(x-)?(pkcs7|pgp)-signature$/;
const MEDIA_KINDS: Record<string, AttachmentKind> = { image: 'image', video: 'video', audio: 'voice' };

const childrenOf = (part: Part): Part[] | undefined =>
  part.type.startsWith('multipart/') ? (part.childNodes ?? []) : undefined;

export const fileNameOf = (part: Part): string | undefined =>
  part.dispositionParameters?.filename ?? part.parameters?.name;

export const kindOf = (part: Part): AttachmentKind => MEDIA_KINDS[part.type.split('/')[0] ?? ''] ?? 'file';

function isText(part: Part): boolean {
  return /^text\/(plain|html)$/.test(part.type) && part.disposition !== 'attachment' && !fileNameOf(part);
}

/** The parts that make up the text. Alternatives run from the plainest to the richest. */
export function textParts(part: Part, version: 'plainest' | 'richest'): Part[] {
  const children = childrenOf(part)?.map((child) => textParts(child, version));
  if (!children) return isText(part) && (part.size ?? Infinity) > 0 ? [part] : [];
  if (part.type !== 'multipart/alternative') return children.flat();
  return children.filter((parts) => parts.length > 0).at(version === 'plainest' ? 0 : -1) ?? [];
}

export function fileParts(part: Part, parent?: Part): Part[] {
  const children = childrenOf(part);
  if (children) return children.flatMap((child) => fileParts(child, part));
  const isDecoration =
    parent?.type === 'multipart/related' && kindOf(part) === 'image' && (part.size ?? 0) < DECORATION_BYTES;
  return isText(part) || isDecoration || SIGNATURE.test(part.type) ? [] : [part];
}
