import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspaceList } from '../../hooks/useWorkspaceList';
import { Button, Dot, Empty, OptionRow, Sheet } from '../../ui';
import type { EditSheetProps } from './conversation-edit';

export function LabelSheet({ conversation, open, onChange, onClose }: EditSheetProps): ReactElement {
  const { t } = useTranslation();
  const labels = useWorkspaceList('labels');
  const { labelIds } = conversation;

  function toggle(toggledId: string): void {
    // Taken from the workspace's list, so that a label deleted meanwhile is not sent back.
    onChange({
      labelIds: labels.map(({ id }) => id).filter((id) => labelIds.includes(id) !== (id === toggledId)),
    });
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('thread.labels')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {labels.length === 0 && (
        <Empty icon={Tag} title={t('thread.noLabels')} hint={t('thread.noLabelsHint')} />
      )}
      {labels.map(({ id, name, color }) => (
        <OptionRow
          key={id}
          multiple
          title={name}
          trailing={<Dot color={color} size={10} />}
          selected={labelIds.includes(id)}
          onPress={() => toggle(id)}
        />
      ))}
    </Sheet>
  );
}
