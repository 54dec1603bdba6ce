import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShortcut } from '../../hooks/useShortcut';
import { useTextDraft } from '../../hooks/useTextDraft';
import { useWorkspaceList } from '../../hooks/useWorkspaceList';
import { numberText } from '../../i18n/format';
import { replaceShortcut } from '../../lib/quick-replies';
import { space } from '../../theme';
import { DockedSheet, Icon, Pill, Txt } from '../../ui';
import { QuickReplyRow } from './QuickReplyRow';

interface QuickReplySheetProps {
  conversationId: string;
  /** A browser takes the focus from the composer at any click. */
  onDone(): void;
}

/** Rises over the messages while a shortcut is typed in the composer, and is not mounted until then. */
export function QuickReplySheet({ conversationId, onDone }: QuickReplySheetProps): ReactElement | null {
  const { typed, dismiss } = useShortcut(conversationId);
  if (typed === undefined) return null;
  function close(): void {
    dismiss();
    onDone();
  }
  return <Matches conversationId={conversationId} typed={typed} onDone={close} />;
}

function Matches({ conversationId, typed, onDone }: QuickReplySheetProps & { typed: string }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useTextDraft(conversationId);
  const matches = useWorkspaceList('quickReplies').filter(({ shortcut }) => shortcut.startsWith(typed));

  function insert(reply: string): void {
    setText(replaceShortcut(text, reply));
    onDone();
  }

  return (
    <DockedSheet
      title={t('quickReplies.title')}
      leading={<Icon glyph={Zap} tone="accent" />}
      trailing={<Pill label={numberText(matches.length)} tone="accent" wash="accentWash" />}
      onClose={onDone}
    >
      {matches.map((reply) => (
        <QuickReplyRow key={reply.id} reply={reply} typed={typed} onPress={() => insert(reply.text)} />
      ))}
      {matches.length === 0 && (
        <Txt variant="preview" tone="inkSoft" style={styles.none}>
          {t('quickReplies.none')}
        </Txt>
      )}
    </DockedSheet>
  );
}

const styles = StyleSheet.create({ none: { paddingHorizontal: space.xl, paddingBottom: space.sm } });
