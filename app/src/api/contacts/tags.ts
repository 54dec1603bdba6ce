import type { Page } from '@staff-messaging/contract/common';
import type { TagCount, TagEditResult } from '@staff-messaging/contract/contacts';
import type { Http } from '../http';

export function listTags(http: Http, workspaceId: string, signal: AbortSignal): Promise<Page<TagCount>> {
  return http.get('/tags', { workspaceId }, signal);
}

export function renameTag(http: Http, workspaceId: string, from: string, to: string): Promise<TagEditResult> {
  return http.post('/tags/rename', { workspaceId, from, to });
}

export function removeTag(http: Http, workspaceId: string, name: string): Promise<TagEditResult> {
  return http.post('/tags/remove', { workspaceId, name });
}
