import { e164 } from '@staff-messaging/contract/common';
import type { Conversation, ConversationChange } from '@staff-messaging/contract/conversations';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConversationChange } from '../../hooks/useConversationChange';
import { useWorkspaceList } from '../../hooks/useWorkspaceList';
import { space, statusColors } from '../../theme';
import { FilterChip, Header, IconButton, OnceOpened } from '../../ui';
import { CallButton } from '../calls/CallButton';
import { LabelChips } from '../LabelChips';
import { toastSaveFailure } from '../toast-failure';
import { AssignButton } from './AssignButton';
import { AssignSheet } from './AssignSheet';
import { CustomerTitle } from './CustomerTitle';
import { LabelSheet } from './LabelSheet';
import { ReplyTime } from './ReplyTime';
import { StatusSheet } from './StatusSheet';

interface ThreadHeaderProps {
  conversation: Conversation;
  onBack: () => void;
}

/** The contact's numbers, or the one that the customer writes from once the contact is deleted. */
function phonesOf({ contact, address }: Conversation): string[] {
  if (contact?.phones.length) return contact.phones;
  return e164.safeParse(address).success ? [address] : [];
}

export function ThreadHeader({ conversation: saved, onBack }: ThreadHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [conversation, save] = useConversationChange(saved);
  const [sheet, setSheet] = useState<'status' | 'labels' | 'assign' | null>(null);
  const labels = useWorkspaceList('labels').filter(({ id }) => conversation.labelIds.includes(id));
  const status = t(`common.status.${conversation.status}`);
  const editing = {
    conversation,
    onChange: (change: ConversationChange) => void save(change).catch(toastSaveFailure),
    onClose: () => setSheet(null),
  };

  const actions = (
    <View style={styles.actions}>
      <CallButton shape="icon" phones={phonesOf(conversation)} />
      <IconButton icon={Tag} label={t('thread.labels')} onPress={() => setSheet('labels')} />
      <AssignButton conversation={conversation} onPress={() => setSheet('assign')} />
    </View>
  );
  return (
    <Header onBack={onBack} title={<CustomerTitle conversation={conversation} />} actions={actions}>
      <View style={styles.strip}>
        <FilterChip
          label={status}
          aria-label={t('thread.changeStatus', { status })}
          color={statusColors[conversation.status]}
          trailingIcon={ChevronDown}
          onPress={() => setSheet('status')}
        />
        <View style={[styles.labels, labels.length > 0 && styles.someLabels]}>
          <LabelChips labels={labels} most={conversation.channelType === 'external_chat' ? 1 : 2} />
        </View>
        <ReplyTime conversation={conversation} />
      </View>
      <OnceOpened open={sheet !== null}>
        <StatusSheet {...editing} open={sheet === 'status'} />
        <LabelSheet {...editing} open={sheet === 'labels'} />
        <AssignSheet {...editing} open={sheet === 'assign'} />
      </OnceOpened>
    </Header>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginEnd: -10 },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: 5,
    paddingHorizontal: 14,
    paddingBottom: space.xs,
    marginTop: -space.xs,
  },
  labels: { flex: 1, flexDirection: 'row' },
  someLabels: { minWidth: 80 },
});
