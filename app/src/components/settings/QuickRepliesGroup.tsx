import { newQuickReply, type QuickReply } from '@staff-messaging/contract/quick-replies';
import { may } from '@staff-messaging/contract/roles';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useListItem } from '../../hooks/useListItem';
import { useMembership } from '../../hooks/useMembership';
import { useWorkspaceList } from '../../hooks/useWorkspaceList';
import { Card, FormField, schemaResolver, SwitchRow } from '../../ui';
import { QuickReplyRow } from '../quick-replies/QuickReplyRow';
import { EditableList } from './EditableList';
import { EditorSheet } from './EditorSheet';

const resolver = schemaResolver(newQuickReply.omit({ workspaceId: true }));

interface QuickReplyEditorProps {
  reply: QuickReply | undefined;
  mayShare: boolean;
  onClose(): void;
}

function QuickReplyEditor({ reply, mayShare, onClose }: QuickReplyEditorProps): ReactElement {
  const { t } = useTranslation();
  const { save, remove } = useListItem('quickReplies', reply?.id);
  const form = useForm({
    resolver,
    defaultValues: { shortcut: reply?.shortcut ?? '', text: reply?.text ?? '', shared: false },
  });
  const { value: shared = false, onChange: share } = useController({
    control: form.control,
    name: 'shared',
  }).field;
  return (
    <EditorSheet
      title={reply ? t('quickReplies.edit') : t('quickReplies.new')}
      form={form}
      save={save}
      onClose={onClose}
      removal={
        reply &&
        remove && { name: `/${reply.shortcut}`, warning: t('preferences.deleteBody'), action: remove }
      }
    >
      <FormField
        control={form.control}
        name="shortcut"
        label={t('quickReplies.shortcut')}
        autoCapitalize="none"
        autoCorrect={false}
        errorFor={(code) => (code === 'already_exists' ? undefined : t('quickReplies.shortcutRule'))}
      />
      <FormField control={form.control} name="text" label={t('quickReplies.text')} multiline />
      {mayShare && !reply && (
        <Card flush>
          <SwitchRow title={t('quickReplies.share')} value={shared} onChange={share} />
        </Card>
      )}
    </EditorSheet>
  );
}

export function QuickRepliesGroup(): ReactElement {
  const { t } = useTranslation();
  const replies = useWorkspaceList('quickReplies');
  const mayShare = may(useMembership().role, 'manageSharedQuickReplies');
  return (
    <EditableList
      title={t('quickReplies.title')}
      items={replies}
      adding={{ title: t('quickReplies.new'), subtitle: t('quickReplies.hint') }}
      renderRow={(reply, edit) => (
        <QuickReplyRow reply={reply} onPress={reply.ownerUserId || mayShare ? edit : undefined} />
      )}
      renderEditor={(reply, close) => <QuickReplyEditor reply={reply} mayShare={mayShare} onClose={close} />}
    />
  );
}
