import { deleteListItem, patchListItem, postListItem, type EditableList } from '../api/list-items';
import { useWorkspaceSession } from '../auth/contexts';
import { refetchNow, workspaceListKey } from '../state/queries';

interface ListItemChanges {
  save(fields: object): Promise<void>;
  remove: (() => Promise<void>) | undefined;
}

/** Changes a label or a quick reply. Without an id, saving makes a new one. */
export function useListItem(list: EditableList, id: string | undefined): ListItemChanges {
  const { http, workspaceId, queryClient } = useWorkspaceSession();
  async function showAfter(change: Promise<unknown>): Promise<void> {
    await change;
    await refetchNow(queryClient, { queryKey: workspaceListKey(list) });
  }
  return {
    save: (fields) =>
      showAfter(
        id ? patchListItem(http, list, id, fields) : postListItem(http, list, { ...fields, workspaceId }),
      ),
    remove: id ? () => showAfter(deleteListItem(http, list, id)) : undefined,
  };
}
