import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../ui';
import { useSelectionChange } from './selection-change';

interface DeleteDialogProps {
  open: boolean;
  ids: string[];
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteDialog({ open, ids, onClose, onDeleted }: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync, isPending, variables } = useSelectionChange();

  async function confirm(): Promise<void> {
    const { done } = await mutateAsync({ action: 'delete', ids });
    onClose();
    if (done.length > 0) onDeleted();
  }

  return (
    <Dialog
      danger
      open={open}
      icon={Trash}
      title={t('contacts.delete.title', { count: (isPending ? variables.ids : ids).length })}
      body={t('contacts.delete.body')}
      confirmLabel={t('common.delete')}
      busy={isPending}
      onConfirm={() => void confirm()}
      onClose={onClose}
    />
  );
}
