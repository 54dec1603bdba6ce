import type { Conversation } from '@staff-messaging/contract/conversations';
import User from 'lucide-react-native/icons/user-round';
import UserPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOwnerNames } from '../../hooks/useOwnerNames';
import { Avatar, IconButton } from '../../ui';

interface AssignButtonProps {
  conversation: Conversation;
  onPress: () => void;
}

/** Wears the initials of the person, or else the team, that has the conversation. */
export function AssignButton({ conversation, onPress }: AssignButtonProps): ReactElement {
  const { t } = useTranslation();
  const name = useOwnerNames()(conversation);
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
