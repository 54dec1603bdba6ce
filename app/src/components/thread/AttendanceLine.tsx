import Eye from 'lucide-react-native/icons/eye';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useAttendance } from '../../hooks/useAttendance';
import { space } from '../../theme';
import { Icon, Txt, useAnnouncement } from '../../ui';

interface AttendanceLineProps {
  conversationId: string;
}

/** Who else is here. Those who are replying come before those who only look, since they are the reason to wait. */
export function AttendanceLine({ conversationId }: AttendanceLineProps): ReactElement {
  const { t } = useTranslation();
  const colleagues = useAttendance(conversationId);
  const repliers = colleagues.filter(({ activity }) => activity === 'replying');
  const replying = repliers.length > 0;
  const shown = replying ? repliers : colleagues;
  const name = shown[0]?.displayName;
  const count = new Set(shown.map(({ userId }) => userId)).size - 1;
  const tone = replying ? 'caution' : 'inkSoft';

  function sentence(): string {
    if (count === 0) return replying ? t('attendance.replying', { name }) : t('attendance.viewing', { name });
    return replying
      ? t('attendance.replyingWithOthers', { name, count })
      : t('attendance.viewingWithOthers', { name, count });
  }

  useAnnouncement(name && sentence());

  return (
    <View aria-live={Platform.OS === 'web' ? 'polite' : undefined}>
      {name !== undefined && (
        <View style={styles.line} testID="attendance">
          <Icon glyph={replying ? PenLine : Eye} size={16} tone={tone} />
          <Txt variant="caption" weight={600} tone={tone} style={styles.text}>
            {sentence()}
          </Txt>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xxl,
    paddingTop: space.xs,
  },
  text: { flexShrink: 1 },
});
