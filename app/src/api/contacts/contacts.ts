import type { Page } from '@staff-messaging/contract/common';
import type { MergeRequest } from '@staff-messaging/contract/contact-merge';
import type { SyncPage } from '@staff-messaging/contract/contact-sync';
import {
  contactLimits,
  type BulkChange,
  type BulkResult,
  type Contact,
  type ContactEdit,
  type DeletedContact,
  type NewContact,
} from '@staff-messaging/contract/contacts';
import type { Http } from '../http';

/** A page of the book is about a megabyte, which a weak signal can't bring in the usual time. */
const BOOK_PAGE_TIMEOUT_MS = 60_000;

interface PageRequest {
  workspaceId: string;
  cursor?: string | undefined;
}

export function getBookChanges(http: Http, request: PageRequest, signal: AbortSignal): Promise<SyncPage> {
  return http.request({ url: '/contacts/sync', params: request, timeout: BOOK_PAGE_TIMEOUT_MS, signal });
}

export function findContacts(
  http: Http,
  request: PageRequest & { q: string; tag: readonly string[] },
  signal: AbortSignal,
): Promise<Page<Contact>> {
  // The server reads a repeated `tag`, not axios' `tag[]`.
  return http.request({ url: '/contacts', params: request, paramsSerializer: { indexes: null }, signal });
}

export function getContact(http: Http, id: string, signal?: AbortSignal): Promise<Contact> {
  return http.get(`/contacts/${id}`, undefined, signal);
}

export function postContact(http: Http, contact: NewContact): Promise<Contact> {
  return http.post('/contacts', contact);
}

export function putContact(http: Http, id: string, edit: ContactEdit): Promise<Contact> {
  return http.put(`/contacts/${id}`, edit);
}

export function postMerge(http: Http, survivorId: string, request: MergeRequest): Promise<Contact> {
  return http.post(`/contacts/${survivorId}/merge`, request);
}

/** A selection can be larger than one request may name, so each part reports as it is done. */
export async function postBulkChange(
  http: Http,
  change: BulkChange,
  onResult: (result: BulkResult) => void,
): Promise<void> {
  for (let from = 0; from < change.ids.length; from += contactLimits.bulkIds) {
    const ids = change.ids.slice(from, from + contactLimits.bulkIds);
    onResult(await http.post('/contacts/bulk', { ...change, ids }));
  }
}

export function listDeletedContacts(
  http: Http,
  request: PageRequest,
  signal: AbortSignal,
): Promise<Page<DeletedContact>> {
  return http.get('/contacts/deleted', request, signal);
}
