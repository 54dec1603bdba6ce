import { adminChannel, newChannel, type AdminChannel } from '@staff-messaging/contract/admin-channels';
import { channelType } from '@staff-messaging/contract/channels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { adminRequest, changesFrom } from '../api/request';
import { Menu, TextEntry } from '../ui/fields';
import { FormDialog } from '../ui/Form';
import { SecretDialog, WebhookAddress } from './SecretDialog';

export interface ChannelFormProps {
  workspaceId: string;
  channel?: AdminChannel;
}

export function BridgeForm({ workspaceId, channel }: ChannelFormProps): ReactElement {
  const { t } = useTranslation();
  const blank = {
    workspaceId,
    type: 'external_chat',
    displayName: '',
    externalId: '',
    voiceFormat: 'ogg_opus',
  } as const;
  return (
    <FormDialog
      title={channel ? t('channels.edit') : t('bridge.add')}
      schema={newChannel}
      values={{ ...(channel ?? blank), bridgeUrl: channel?.bridgeUrl ?? '' }}
      save={async (fields) => {
        if (channel)
          return void (await adminRequest('PATCH', `channels/${channel.id}`, changesFrom(channel, fields)));
        const { id, secret } = await adminRequest<{ id: string; secret: string }>('POST', 'channels', fields);
        return <SecretDialog path={`channels/${id}`} name={fields.displayName} secret={secret} />;
      }}
    >
      <TextEntry name="displayName" label={t('common.name')} hint={t('channels.nameHint')} />
      {!channel && (
        <>
          <Menu
            name="type"
            label={t('common.kind')}
            choices={channelType.options.map((type) => [type, t(`channels.type.${type}`)])}
          />
          <TextEntry name="externalId" label={t('bridge.externalId')} hint={t('bridge.externalIdHint')} />
        </>
      )}
      <TextEntry
        name="bridgeUrl"
        type="url"
        label={t('bridge.url')}
        hint={t('bridge.urlHint')}
        faults={{ invalid: t('bridge.urlInvalid') }}
      />
      <Menu
        name="voiceFormat"
        label={t('bridge.voiceFormat')}
        choices={adminChannel.shape.voiceFormat.options.map((format) => [
          format,
          t(`bridge.format.${format}`),
        ])}
      />
      {channel && <WebhookAddress path={`channels/${channel.id}`} />}
    </FormDialog>
  );
}
