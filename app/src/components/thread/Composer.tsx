import type { Conversation } from '@staff-messaging/contract/conversations';
import { limits } from '@staff-messaging/contract/limits';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Send from 'lucide-react-native/icons/send';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type TextInput, type TextStyle } from 'react-native';
import { useSend } from '../../hooks/useSend';
import { useShortcut } from '../../hooks/useShortcut';
import { useTextDraft } from '../../hooks/useTextDraft';
import { numberText } from '../../i18n/format';
import { startShortcut } from '../../lib/quick-replies';
import { hasLargeText, radius, shadow, space, themedStyles } from '../../theme';
import { IconButton, Input, LiveTxt } from '../../ui';
import { AttachButton } from '../attachments/AttachButton';
import { RecordButton } from '../voice/RecordButton';
import { toastSendFailure } from './SendFailure';

interface ComposerProps {
  conversation: Conversation;
  input: RefObject<TextInput | null>;
  /** Absent where the channel has no templates. */
  onChooseTemplate: (() => void) | undefined;
}

/** The draft is read here and nowhere above, so that typing renders no message. */
export function Composer({ conversation, input, onChooseTemplate }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useTextDraft(conversation.id);
  const { sendText } = useSend(conversation.id);
  const body = text.trim();
  // A long paste is kept whole and refused, since cutting it would lose words unnoticed.
  const tooLong = body.length > limits.textChars;
  // Under the quick replies it is their search field, and gives them its room.
  const searching = useShortcut(conversation.id).typed !== undefined;

  function offerQuickReplies(): void {
    setText(startShortcut(text));
    input.current?.focus();
  }

  return (
    <View style={searching && styles.dock}>
      <View style={[styles.card, searching && styles.field]}>
        <Input
          ref={input}
          multiline
          {...growsInBrowser}
          aria-label={t('thread.message')}
          placeholder={hasLargeText() ? t('thread.message') : t('quickReplies.placeholder')}
          value={text}
          onChangeText={setText}
          style={[styles.input, searching && styles.query, growsInBrowser?.style]}
        />
        <View style={[styles.tools, searching && styles.beside]}>
          <View style={[styles.adders, searching && styles.hidden]}>
            <AttachButton conversationId={conversation.id} />
            <IconButton icon={Zap} label={t('quickReplies.title')} onPress={offerQuickReplies} />
            {onChooseTemplate && (
              <IconButton
                icon={LayoutTemplate}
                label={t('thread.template.choose')}
                onPress={onChooseTemplate}
              />
            )}
          </View>
          <View style={!searching && styles.spacer}>
            {tooLong && !searching && (
              <LiveTxt variant="caption" tone="danger" role="alert">
                {`${t('common.field.too_long')}\n${numberText(body.length)} / ${numberText(limits.textChars)}`}
              </LiveTxt>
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
  adders: { flexDirection: 'row' },
  dock: { backgroundColor: palette.panel },
  field: { flexDirection: 'row', alignItems: 'flex-end', borderColor: palette.accent },
  query: { flex: 1, maxHeight: 72, paddingBottom: 14 },
  beside: { paddingHorizontal: 2, paddingBottom: 2 },
  hidden: { display: 'none' },
  spacer: { flex: 1, alignItems: 'flex-end', paddingHorizontal: space.sm },
}));
