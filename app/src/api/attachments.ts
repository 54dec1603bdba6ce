import type { Attachment, AttachmentKind } from '@staff-messaging/contract/attachments';
import type { FormPart } from '../lib/device';
import type { Http } from './http';
import { postFiles, type UploadWatch } from './upload';

export function postAttachment(
  http: Http,
  query: { workspaceId: string; kind: AttachmentKind },
  parts: FormPart[],
  watch: UploadWatch,
): Promise<Attachment> {
  return postFiles(http, '/attachments', query, parts, watch);
}

export function attachmentAddress(serverUrl: string, id: string, rendition?: 'preview'): string {
  return `${serverUrl}/api/attachments/${id}${rendition ? `?rendition=${rendition}` : ''}`;
}

/** Asks for one byte, which renews an expired token or brings the server's reason for refusing. */
export function checkAttachment(http: Http, id: string): Promise<void> {
  return http.request({ url: `/attachments/${id}`, headers: { Range: 'bytes=0-0' } });
}
