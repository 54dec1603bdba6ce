import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useParty, type PartyFacts } from '../../hooks/calls/useParty';
import { useMemberships } from '../../hooks/useMemberships';
import { useShortWindow } from '../../hooks/useShortWindow';
import { hasLargeText, radius, space, themedStyles } from '../../theme';
import { Avatar, Pill, Txt } from '../../ui';
import { partyWords } from './wording';

interface PartyCardProps {
  call: PartyFacts;
  /** Leaves room for the keypad. */
  compact?: boolean;
  children: ReactNode;
}

export function PartyCard({ call, compact, children }: PartyCardProps): ReactElement {
  const styles = useStyles();
  const short = useShortWindow();
  const { title, detail, avatarName } = partyWords(useParty(call));
  const workspace = useMemberships().find(({ workspaceId }) => workspaceId === call.workspaceId)?.workspace;
  return (
    <View style={styles.card}>
      {!compact && !hasLargeText() && (
        <View style={styles.ring}>
          <Avatar name={avatarName} size={short ? 88 : 120} />
        </View>
      )}
      <Txt variant="display" weight={800} role="heading" center numberOfLines={compact ? 1 : 3}>
        {title}
      </Txt>
      {!compact && detail && (
        <Txt variant="input" tone="inkSoft" center>
          {detail}
        </Txt>
      )}
      {!compact && workspace && (
        <View style={styles.workspace}>
          <Pill label={workspace.name} wash="accentWash" />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
  ring: {
    alignSelf: 'center',
    marginBottom: space.md,
    padding: 6,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: palette.accent,
  },
  workspace: { flexDirection: 'row', justifyContent: 'center', marginBottom: space.sm },
}));
