import { newMailbox } from '@staff-messaging/contract/admin-channels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { adminRequest, changesFrom } from '../api/request';
import { blankIsAbsent, TextEntry } from '../ui/fields';
import { FormDialog } from '../ui/Form';
import type { ChannelFormProps } from './BridgeForm';

const keptPassword = newMailbox.partial({ password: true });

export function MailboxForm({ workspaceId, channel }: ChannelFormProps): ReactElement {
  const { t } = useTranslation();
  const { imapUrl = '', smtpUrl = '', username = '' } = channel?.mailbox ?? {};
  const names = { displayName: channel?.displayName ?? '', address: channel?.externalId ?? '' };
  const values = { workspaceId, ...names, imapUrl, smtpUrl, username, password: undefined };
  return (
    <FormDialog
      title={channel ? t('channels.edit') : t('mailbox.add')}
      schema={channel ? keptPassword : newMailbox}
      values={values}
      save={async (fields) => {
        await (channel
          ? adminRequest('PATCH', `mailboxes/${channel.id}`, changesFrom(values, fields))
          : adminRequest('POST', 'mailboxes', fields));
      }}
    >
      <p>{t('mailbox.intro')}</p>
      <TextEntry name="displayName" label={t('common.name')} hint={t('channels.nameHint')} />
      <TextEntry
        name="address"
        type="email"
        label={t('common.email')}
        faults={{ taken: t('mailbox.taken'), invalid: t('common.emailInvalid') }}
      />
      <TextEntry name="imapUrl" type="url" label={t('mailbox.imap')} hint={t('mailbox.imapHint')} />
      <TextEntry name="smtpUrl" type="url" label={t('mailbox.smtp')} hint={t('mailbox.smtpHint')} />
      <TextEntry name="username" label={t('mailbox.username')} />
      <TextEntry
        name="password"
        type="password"
        autoComplete="new-password"
        label={t('common.password')}
        hint={channel && t('mailbox.passwordHint')}
        read={blankIsAbsent}
      />
    </FormDialog>
  );
}
