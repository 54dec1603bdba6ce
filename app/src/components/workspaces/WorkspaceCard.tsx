import { may } from '@staff-messaging/contract/roles';
import type { Membership } from '@staff-messaging/contract/workspaces';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasLargeText, radius, space, themedStyles } from '../../theme';
import { CountBadge, Icon, Tap, Txt, WorkspaceTile } from '../../ui';
import { RolePill } from './RolePill';

interface WorkspaceCardProps {
  membership: Membership;
  /** Outlines the card, and says why. */
  mark: string | null;
  onPress(): void;
}

export function WorkspaceCard({ membership, mark, onPress }: WorkspaceCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { workspace, role, unreadCount } = membership;
  const note = mark ?? (may(role, 'seeAllConversations') ? t('workspaces.seesAll') : t('workspaces.seesOwn'));
  const unread = unreadCount > 0 ? t('common.unread', { count: unreadCount }) : null;
  return (
    <Tap
      aria-label={[workspace.name, t(`common.role.${role}`), note, unread].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.card, mark ? styles.marked : null]}
    >
      {!hasLargeText() && <WorkspaceTile name={workspace.name} />}
      <View style={styles.words}>
        <Txt variant="subheading" numberOfLines={2}>
          {workspace.name}
        </Txt>
        <View style={styles.facts}>
          <RolePill role={role} />
          <Txt variant="label" weight={mark ? 600 : 400} tone={mark ? 'accent' : 'inkSoft'}>
            {note}
          </Txt>
        </View>
      </View>
      {unreadCount > 0 && <CountBadge count={unreadCount} />}
      <Icon glyph={ChevronRight} tone="inkFaint" mirror />
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    paddingEnd: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.panel,
  },
  marked: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  words: { flex: 1, gap: space.xs, marginStart: space.xs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
}));
