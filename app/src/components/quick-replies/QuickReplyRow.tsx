import type { QuickReply } from '@staff-messaging/contract/quick-replies';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { textDirection } from '../../i18n/direction';
import { space } from '../../theme';
import { Icon, Tap, Txt } from '../../ui';

interface QuickReplyRowProps {
  reply: QuickReply;
  /** The start of the shortcut, which is highlighted. */
  typed?: string;
  onPress: (() => void) | undefined;
}

export function QuickReplyRow({ reply, typed = '', onPress }: QuickReplyRowProps): ReactElement {
  const { t } = useTranslation();
  const Row = onPress ? Tap : View;
  return (
    <Row onPress={onPress} style={styles.row}>
      <View style={styles.heading}>
        <Txt variant="name" weight={700} style={styles.shortcut}>
          <Txt variant="name" weight={700} tone="accent">{`/${typed}`}</Txt>
          {reply.shortcut.slice(typed.length)}
        </Txt>
        <View style={styles.owner}>
          <Icon glyph={reply.ownerUserId ? User : Users} size={13} tone="inkSoft" />
          <Txt variant="caption" tone="inkSoft">
            {reply.ownerUserId ? t('quickReplies.own') : t('quickReplies.shared')}
          </Txt>
        </View>
      </View>
      <Txt variant="preview" tone="inkSoft" direction={textDirection(reply.text)} numberOfLines={2}>
        {reply.text}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  owner: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shortcut: { flexGrow: 1, maxWidth: '100%' },
});
