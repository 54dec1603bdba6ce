import { conversationStatus } from '@staff-messaging/contract/conversations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { statusColors } from '../../theme';
import { Dot, OptionRow, Sheet } from '../../ui';
import type { EditSheetProps } from './conversation-edit';

export function StatusSheet({ conversation, open, onChange, onClose }: EditSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} title={t('inbox.status')}>
      {conversationStatus.options.map((status) => (
        <OptionRow
          key={status}
          title={t(`common.status.${status}`)}
          trailing={<Dot color={statusColors[status]} size={10} />}
          selected={status === conversation.status}
          onPress={() => {
            onChange({ status });
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
