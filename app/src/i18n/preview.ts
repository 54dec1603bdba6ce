import type { MessagePreview } from '@staff-messaging/contract/conversations';
import { i18n } from '.';
import { lengthText } from './format';

/** A message in one line: its text, or else what kind of thing it is. */
export function previewText(
  message: Pick<MessagePreview, 'type' | 'body' | 'durationMs' | 'fileName'>,
): string {
  const { type, body, durationMs, fileName } = message;
  if (body || type === 'text' || type === 'template') return (body ?? '').replace(/\s+/g, ' ');
  if (type === 'file' && fileName) return fileName;
  const kind = i18n.t(`inbox.kind.${type}`);
  return durationMs ? `${kind} · ${lengthText(durationMs)}` : kind;
}
