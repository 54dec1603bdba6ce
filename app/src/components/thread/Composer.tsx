import type { Conversation } from '@staff-messaging/contract/conversations';
import { limits } from '@staff-messaging/contract/limits';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Send from 'lucide-react-native/icons/send';
import Zap from 'lucide-react-native/icons/zap';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type TextInput, type TextStyle } from 'react-native';
import { useSend } from '../../hooks/useSend';
import { useTextDraft } from '../../hooks/useTextDraft';
import { numberText } from '../../i18n/format';
import { startShortcut } from '../../lib/quick-replies';
import { radius, shadow, space, themedStyles } from '../../theme';
import { IconButton, Input, Txt } from '../../ui';
import { AttachButton } from '../attachments/AttachButton';
import { ShortcutSuggestions } from '../quick-replies/ShortcutSuggestions';
import { RecordButton } from '../voice/RecordButton';
import { toastSendFailure } from './SendFailure';

interface ComposerProps {
  conversation: Conversation;
  /** Absent where the channel has no templates. */
  onChooseTemplate: (() => void) | undefined;
}

/** The draft is read here and nowhere above, so that typing renders no message. */
export function Composer({ conversation, onChooseTemplate }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useTextDraft(conversation.id);
  const { sendText } = useSend(conversation.id);
  const body = text.trim();
  // A long paste is kept whole and refused, since cutting it would lose words unnoticed.
  const tooLong = body.length > limits.textChars;
  const input = useRef<TextInput>(null);

  function continueFrom(written: string): void {
    setText(written);
    input.current?.focus();
  }

  return (
    <View style={styles.card}>
      <ShortcutSuggestions text={text} onInsert={continueFrom} />
      <Input
        ref={input}
        multiline
        {...growsInBrowser}
        aria-label={t('thread.message')}
        placeholder={t('quickReplies.placeholder')}
        value={text}
        onChangeText={setText}
        style={[styles.input, growsInBrowser?.style]}
      />
      <View style={styles.tools}>
        <AttachButton conversationId={conversation.id} />
        <IconButton
          icon={Zap}
          label={t('quickReplies.title')}
          onPress={() => continueFrom(startShortcut(text))}
        />
        {onChooseTemplate && (
          <IconButton icon={LayoutTemplate} label={t('thread.template.choose')} onPress={onChooseTemplate} />
        )}
        <View style={styles.spacer}>
          {tooLong && (
            <Txt variant="caption" tone="danger" role="alert">
              {`${t('common.field.too_long')} ${numberText(body.length)} / ${numberText(limits.textChars)}`}
            </Txt>
          )}
        </View>
        {body === '' ? (
          <RecordButton conversationId={conversation.id} />
        ) : (
          <IconButton
            icon={Send}
            label={t('common.send')}
            variant="filled"
            mirror
            disabled={tooLong}
            onPress={() => sendText(body).catch(toastSendFailure)}
          />
        )}
      </View>
    </View>
  );
}

/** A phone's input grows with its text by itself; a textarea has to be told. */
const growsInBrowser =
  Platform.OS === 'web' ? { rows: 1, style: { fieldSizing: 'content' } as TextStyle } : undefined;

const useStyles = themedStyles((palette) => ({
  card: {
    margin: space.md,
    marginTop: 6,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: palette.edge,
    backgroundColor: palette.panel,
    boxShadow: shadow.soft,
  },
  input: {
    minHeight: 44,
    maxHeight: 140,
    paddingHorizontal: 18,
    paddingTop: 14,
    paddingBottom: 6,
    textAlignVertical: 'top',
  },
  tools: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm, paddingBottom: space.sm },
  spacer: { flex: 1, alignItems: 'flex-end', paddingHorizontal: space.sm },
}));
