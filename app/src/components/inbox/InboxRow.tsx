import type { InboxItem } from '@staff-messaging/contract/conversations';
import type { Label } from '@staff-messaging/contract/labels';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { i18n } from '../../i18n';
import { hasLargeText, space, themedStyles } from '../../theme';
import { Avatar, CountBadge, Tap, Txt } from '../../ui';
import { ChannelAvatar } from '../ChannelAvatar';
import { LabelChips } from '../LabelChips';
import { RowPreview, useRowPreview } from './RowPreview';

interface InboxRowProps {
  item: InboxItem;
  /** What was searched for, if `item` has a match. */
  query: string;
  age: string;
  /** All of the workspace's. */
  labels: Label[];
  /** The person it is assigned to, or else the team. */
  owner: string | undefined;
  onOpen: (item: InboxItem) => void;
}

export const InboxRow = memo(function InboxRow({
  item,
  query,
  age,
  labels,
  owner,
  onOpen,
}: InboxRowProps): ReactElement {
  const styles = useStyles();
  const preview = useRowPreview(item, query);
  const name = item.contact?.name ?? i18n.t('common.unknownContact');
  const unread = item.unreadCount > 0;
  const own = labels.filter(({ id }) => item.labelIds.includes(id));
  const spoken = [
    name,
    unread && i18n.t('common.unread', { count: item.unreadCount }),
    preview.prefix,
    preview.text,
    age,
    i18n.t(`common.channel.${item.channelType}`),
    item.status !== 'open' && i18n.t(`common.status.${item.status}`),
    ...own.map((label) => label.name),
    owner && i18n.t('inbox.assignedTo', { name: owner }),
  ];
  return (
    <Tap
      testID="conversation"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(item)}
      style={styles.row}
    >
      <ChannelAvatar name={item.contact?.name ?? ''} channel={item.channelType} size={48} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Txt
            variant="name"
            weight={unread ? 800 : 600}
            numberOfLines={hasLargeText() ? 2 : 1}
            style={styles.grow}
          >
            {name}
          </Txt>
          <Txt variant="micro" weight={unread ? 700 : 400} tone={unread ? 'accent' : 'inkFaint'}>
            {item.status === 'open' ? age : `${i18n.t(`common.status.${item.status}`)} · ${age}`}
          </Txt>
        </View>
        <View style={styles.line}>
          <RowPreview {...preview} unread={unread} />
          <CountBadge count={item.unreadCount} />
          {own.length === 0 && owner ? <Avatar name={owner} size={22} /> : null}
        </View>
        {own.length > 0 && (
          <View style={styles.line}>
            <LabelChips labels={own} most={2} />
            {owner ? <Avatar name={owner} size={22} /> : null}
          </View>
        )}
      </View>
    </Tap>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
  lines: { flex: 1, gap: 3 },
  line: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  grow: { flex: 1 },
}));
