import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useWorkspaceList } from '../../hooks/useWorkspaceList';
import { replaceShortcut, typedShortcut } from '../../lib/quick-replies';
import { space, themedStyles } from '../../theme';
import { Icon, IconButton, Txt } from '../../ui';
import { QuickReplyRow } from './QuickReplyRow';

interface ShortcutSuggestionsProps {
  text: string;
  onInsert(text: string): void;
}

/** Rises from the composer and is not modal, so the keyboard stays open and typing goes on filtering. */
export function ShortcutSuggestions({ text, onInsert }: ShortcutSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const replies = useWorkspaceList('quickReplies');
  const [closedAt, setClosedAt] = useState<string>();
  if (closedAt !== undefined && closedAt !== text) setClosedAt(undefined);
  const typed = typedShortcut(text);
  if (typed === undefined || closedAt === text) return null;
  const matches = replies.filter(({ shortcut }) => shortcut.startsWith(typed));

  return (
    <View role="group" aria-label={t('quickReplies.title')} style={styles.sheet}>
      <View style={styles.heading}>
        <Icon glyph={Zap} tone="accent" />
        <Txt variant="subheading" role="heading" style={styles.title}>
          {t('quickReplies.title')}
        </Txt>
        <IconButton icon={X} label={t('common.close')} onPress={() => setClosedAt(text)} />
      </View>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
        {matches.map((reply) => (
          <QuickReplyRow
            key={reply.id}
            reply={reply}
            typed={typed}
            onPress={() => onInsert(replaceShortcut(text, reply.text))}
          />
        ))}
        {matches.length === 0 && (
          <Txt variant="preview" tone="inkSoft" style={styles.none}>
            {t('quickReplies.none')}
          </Txt>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: { paddingVertical: space.xs, borderBottomWidth: 1, borderColor: palette.rule },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingStart: space.lg },
  title: { flex: 1 },
  list: { maxHeight: 150 },
  none: { paddingHorizontal: space.lg, paddingBottom: space.sm },
}));
