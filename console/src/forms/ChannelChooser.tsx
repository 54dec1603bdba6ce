import type { ChannelVia } from '@staff-messaging/contract/admin-channels';
import { Cable, Globe, Mail, type LucideIcon } from 'lucide-react';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { closeDialog, Modal, openDialog } from '../ui/dialogs';
import { BridgeForm, type ChannelFormProps } from './BridgeForm';
import { MailboxForm } from './MailboxForm';
import { WebChatForm } from './WebChatForm';

/** The easiest first. */
export const channelForms: Record<ChannelVia, { Glyph: LucideIcon; Form: ComponentType<ChannelFormProps> }> =
  {
    web_chat: { Glyph: Globe, Form: WebChatForm },
    mailbox: { Glyph: Mail, Form: MailboxForm },
    bridge: { Glyph: Cable, Form: BridgeForm },
  };

export function ChannelChooser({ workspaceId }: { workspaceId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal title={t('channels.add')} onDismiss={closeDialog}>
      {(Object.keys(channelForms) as ChannelVia[]).map((via) => {
        const { Glyph, Form } = channelForms[via];
        return (
          <button key={via} className="option" onClick={() => openDialog(<Form workspaceId={workspaceId} />)}>
            <Glyph aria-hidden />
            <span>
              {t(`channels.via.${via}`)}
              <span className="hint">{t(`channels.viaHint.${via}`)}</span>
            </span>
          </button>
        );
      })}
      <button onClick={closeDialog}>{t('common.cancel')}</button>
    </Modal>
  );
}
