import type { Conversation } from '@staff-messaging/contract/conversations';
import User from 'lucide-react-native/icons/user-round';
import UserPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWorkspaceList } from '../../hooks/useWorkspaceList';
import { Avatar, IconButton } from '../../ui';

interface AssignButtonProps {
  conversation: Conversation;
  onPress: () => void;
}

/** Wears the initials of the person, or else the team, that has the conversation. */
export function AssignButton({ conversation, onPress }: AssignButtonProps): ReactElement {
  const { t } = useTranslation();
  const person = useWorkspaceList('teammates').find(({ id }) => id === conversation.assigneeId);
  const team = useWorkspaceList('teams').find(({ id }) => id === conversation.teamId);
  const name = person?.displayName ?? team?.name;
  return (
    <View>
      <IconButton
        icon={name ? User : UserPlus}
        label={t('thread.assign.title')}
        accessibilityHint={name && t('inbox.assignedTo', { name })}
        onPress={onPress}
      />
      {name ? (
        <View style={styles.owner}>
          <Avatar name={name} size={20} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  owner: { position: 'absolute', bottom: 1, end: 0, pointerEvents: 'none' },
});
