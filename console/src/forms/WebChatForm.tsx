import { newWebChat, type AdminChannel } from '@staff-messaging/contract/admin-channels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { adminRequest, changesFrom } from '../api/request';
import { Copyable } from '../ui/Copyable';
import { closeDialog, Modal } from '../ui/dialogs';
import { TextEntry } from '../ui/fields';
import { FormDialog } from '../ui/Form';
import type { ChannelFormProps } from './BridgeForm';

const schema = newWebChat.extend({
  origins: z
    .string()
    .transform((typed): string[] | undefined => typed.split(/[\s,]+/).filter(Boolean))
    .pipe(newWebChat.shape.origins),
});

export function SnippetDialog({
  channel: { displayName, webChat },
}: {
  channel: AdminChannel;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal title={t('webChat.embedTitle', { name: displayName })} onDismiss={closeDialog}>
      <p>{t('webChat.embedBody')}</p>
      {webChat?.origins.length === 0 && <p className="callout caution">{t('webChat.noOrigins')}</p>}
      <Copyable label={t('webChat.snippet')} value={webChat?.snippet ?? ''} />
      <Copyable label={t('webChat.page')} value={webChat?.pageUrl ?? ''} />
      <button className="main" onClick={closeDialog}>
        {t('common.done')}
      </button>
    </Modal>
  );
}

export function WebChatForm({ workspaceId, channel }: ChannelFormProps): ReactElement {
  const { t } = useTranslation();
  const { origins = [], greeting = '' } = channel?.webChat ?? {};
  const before = { workspaceId, displayName: channel?.displayName ?? '', origins, greeting };
  return (
    <FormDialog
      title={channel ? t('channels.edit') : t('webChat.add')}
      schema={schema}
      values={{ ...before, origins: origins.join('\n') }}
      save={async (fields) => {
        if (channel)
          return void (await adminRequest('PATCH', `web-chats/${channel.id}`, changesFrom(before, fields)));
        return <SnippetDialog channel={await adminRequest<AdminChannel>('POST', 'web-chats', fields)} />;
      }}
    >
      <TextEntry name="displayName" label={t('common.name')} hint={t('webChat.nameHint')} />
      <TextEntry
        name="origins"
        rows={3}
        label={t('webChat.origins')}
        hint={t('webChat.originsHint')}
        faults={{ invalid: t('webChat.originsInvalid') }}
      />
      <TextEntry name="greeting" rows={2} label={t('webChat.greeting')} hint={t('webChat.greetingHint')} />
    </FormDialog>
  );
}
