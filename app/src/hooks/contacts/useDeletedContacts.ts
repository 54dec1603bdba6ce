import type { DeletedContact } from '@staff-messaging/contract/contacts';
import { listDeletedContacts } from '../../api/contacts/contacts';
import { useWorkspaceSession } from '../../auth/contexts';
import { deletedContactsKey } from '../../state/contacts/contact-queries';
import { usePagedQuery, type PagedList } from './usePagedQuery';

export function useDeletedContacts(): PagedList<DeletedContact> {
  const { http, workspaceId } = useWorkspaceSession();
  return usePagedQuery(deletedContactsKey, (cursor, signal) =>
    listDeletedContacts(http, { workspaceId, cursor }, signal),
  );
}
