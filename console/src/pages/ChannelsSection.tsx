import type { AdminChannel } from '@staff-messaging/contract/admin-channels';
import type { Workspace } from '@staff-messaging/contract/workspaces';
import { MessagesSquare } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWholeList } from '../api/lists';
import { ChannelChooser, channelForms } from '../forms/ChannelChooser';
import { deleteAction, editAction, retireAction } from '../forms/row-actions';
import { replaceSecretAction } from '../forms/SecretDialog';
import { SnippetDialog } from '../forms/WebChatForm';
import { dateAndTime } from '../i18n';
import { AddButton, EntryRow, Intro, Listing, Pill } from '../ui/Listing';

const HEALTH_CHECK_MS = 10_000;

function MailboxHealth({ readAt, imapFault, smtpFault }: NonNullable<AdminChannel['mailbox']>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <p className="details">
        {readAt ? t('mailbox.readAt', { time: dateAndTime(readAt) }) : t('mailbox.unread')}
      </p>
      {imapFault && (
        <p className="fault">{t('mailbox.imapFault', { reason: t(`fieldError.${imapFault}`) })}</p>
      )}
      {smtpFault && (
        <p className="fault">{t('mailbox.smtpFault', { reason: t(`fieldError.${smtpFault}`) })}</p>
      )}
    </>
  );
}

function ChannelEntry({ channel }: { channel: AdminChannel }): ReactElement {
  const { t } = useTranslation();
  const { displayName: name, via, retired, mailbox, webChat } = channel;
  const { Form } = channelForms[via];
  const path = `channels/${channel.id}` as const;
  const faulty = mailbox?.imapFault ?? mailbox?.smtpFault;
  return (
    <EntryRow
      name={name}
      badges={
        <>
          <Pill>{t(`channels.type.${channel.type}`)}</Pill>
          {retired && <Pill tone="caution">{t('common.retired')}</Pill>}
          {!retired && faulty && <Pill tone="danger">{t('mailbox.faulty')}</Pill>}
          {!retired && !faulty && mailbox?.readAt && <Pill tone="good">{t('mailbox.healthy')}</Pill>}
        </>
      }
      actions={[
        editAction(<Form workspaceId={channel.workspaceId} channel={channel} />),
        via === 'bridge' && replaceSecretAction({ path, name }),
        via === 'web_chat' && editAction(<SnippetDialog channel={channel} />, t('webChat.embed')),
        retireAction(['PUT', `${path}/retired`], { name, retired }, t('channels.retireBody')),
        deleteAction(path, name, t('channels.deleteBody'), t('channels.inUse')),
      ]}
    >
      <p className="details">
        {webChat ? (
          <a href={webChat.pageUrl} target="_blank" rel="noreferrer">
            {t('webChat.open')}
          </a>
        ) : (
          <bdi>{channel.externalId}</bdi>
        )}
        {channel.bridgeUrl && <bdi>{channel.bridgeUrl}</bdi>}
        {webChat?.origins.map((origin) => (
          <bdi key={origin}>{origin}</bdi>
        ))}
      </p>
      {mailbox && !retired && <MailboxHealth {...mailbox} />}
    </EntryRow>
  );
}

export function ChannelsSection({ id: workspaceId }: Workspace): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Intro text={t('channels.intro')}>
        <AddButton opens={<ChannelChooser workspaceId={workspaceId} />}>{t('channels.add')}</AddButton>
      </Intro>
      <Listing
        list={useWholeList('channels', { workspaceId }, { refetchInterval: HEALTH_CHECK_MS })}
        empty={{ icon: MessagesSquare, title: t('channels.empty'), hint: t('channels.emptyHint') }}
      >
        {(channel) => <ChannelEntry key={channel.id} channel={channel} />}
      </Listing>
    </>
  );
}
