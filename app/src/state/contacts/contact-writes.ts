import type { MergeRequest } from '@staff-messaging/contract/contact-merge';
import type { BulkChange, BulkResult, Contact, ContactValues } from '@staff-messaging/contract/contacts';
import { postBulkChange, postContact, postMerge, putContact } from '../../api/contacts/contacts';
import { removeTag, renameTag } from '../../api/contacts/tags';
import { attached } from '../attached';
import type { WorkspaceSession } from '../workspace-session';
import { contactBookOf } from './contact-book';
import { contactKey } from './contact-queries';

type WithoutWorkspace<Change> = Change extends unknown ? Omit<Change, 'workspaceId'> : never;
export type SelectionChange = WithoutWorkspace<BulkChange>;

/** `failure` stopped the change part of the way; what is in `done` was done all the same. */
export type SelectionResult = BulkResult & { failure: unknown };

export interface ContactWrites {
  create(values: ContactValues): Promise<Contact>;
  edit(base: Pick<Contact, 'id' | 'rev'>, values: ContactValues): Promise<Contact>;
  merge(survivorId: string, request: MergeRequest): Promise<Contact>;
  changeMany(change: SelectionChange): Promise<SelectionResult>;
  renameTag(from: string, to: string): Promise<unknown>;
  removeTag(name: string): Promise<unknown>;
}

/** The book changes only by catching up, so it never holds a guess. A write resolves once the list shows it. */
export const contactWritesOf = attached((workspace: WorkspaceSession): ContactWrites => {
  const { http, workspaceId, queryClient } = workspace;
  const book = contactBookOf(workspace);

  async function shown<Result>(result: Result): Promise<Result> {
    const caughtUp = book.catchUp();
    const { phase, progress } = book.store.getState();
    // A long download is not worth holding the person up for.
    if (phase === 'ready' && !progress) await caughtUp;
    return result;
  }

  async function kept(contact: Contact): Promise<Contact> {
    queryClient.setQueryData(contactKey(contact.id), contact);
    return shown(contact);
  }

  return {
    create: (values) => postContact(http, { workspaceId, ...values }).then(kept),
    edit: ({ id, rev }, values) => putContact(http, id, { rev, ...values }).then(kept),
    merge: (survivorId, request) => postMerge(http, survivorId, request).then(kept),
    renameTag: (from, to) => renameTag(http, workspaceId, from, to).then(shown),
    removeTag: (name) => removeTag(http, workspaceId, name).then(shown),
    async changeMany(change) {
      const result: SelectionResult = { done: [], refused: [], takenPhones: [], failure: null };
      await postBulkChange(http, { workspaceId, ...change }, ({ done, refused, takenPhones }) => {
        result.done.push(...done);
        result.refused.push(...refused);
        result.takenPhones.push(...takenPhones);
      }).catch((failure: unknown) => {
        result.failure = failure;
      });
      return result.done.length > 0 ? shown(result) : result;
    },
  };
});
