import { PREVIEW_CHARS, type InboxItem } from '@staff-messaging/contract/conversations';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraft } from '../../hooks/useDraft';
import { useUnsentMessage } from '../../hooks/useUnsentMessage';
import { i18n } from '../../i18n';
import { previewText } from '../../i18n/preview';
import { excerpt } from '../../lib/excerpt';
import type { Tone } from '../../theme';
import { hasLargeText } from '../../theme';
import { Icon, Txt, type Glyph } from '../../ui';
import { mediaGlyphs, tickGlyphs } from '../message-marks';

interface Preview {
  text: string;
  /** A word in red that asks for attention. */
  prefix?: string;
  tick?: { glyph: Glyph; tone: Tone };
  media?: Glyph;
}

/** What a row says: the message found, a failed send or a draft, or else the latest message. */
export function useRowPreview({ id, match, lastMessage, unreadCount }: InboxItem, query: string): Preview {
  const written = useDraft(id, 'text')?.body?.trim().slice(0, PREVIEW_CHARS);
  const recorded = useDraft(id, 'voice');
  const unsent = useUnsentMessage(id);

  if (match) return { text: excerpt(match.body, query) };
  // A customer's new words matter more than one's own draft.
  if ((written || recorded) && unreadCount === 0 && unsent?.status !== 'failed') {
    const durationMs = recorded?.durationMs ?? null;
    const text = previewText({ type: 'voice', body: written ?? null, durationMs, fileName: null });
    return { prefix: i18n.t('inbox.draft'), text };
  }
  const message = unsent ?? lastMessage;
  if (!message) return { text: i18n.t('thread.empty') };
  const { direction, status, type } = message;
  const preview = { text: previewText(message), media: mediaGlyphs[type] };
  if (direction === 'in') return preview;
  if (status === 'failed') return { ...preview, prefix: i18n.t('thread.tick.failed') };
  return { ...preview, tick: { glyph: tickGlyphs[status], tone: status === 'read' ? 'accent' : 'inkFaint' } };
}

export function RowPreview({
  text,
  prefix,
  tick,
  media,
  unread,
}: Preview & { unread: boolean }): ReactElement {
  return (
    <View style={styles.preview}>
      {prefix ? (
        <Txt variant="preview" weight={600} tone="danger">
          {prefix}
        </Txt>
      ) : null}
      {tick && <Icon {...tick} size={15} />}
      {media && <Icon glyph={media} size={15} tone={unread ? 'accent' : 'inkFaint'} />}
      <Txt
        variant="preview"
        weight={unread ? 500 : 400}
        tone={unread ? 'ink' : 'inkSoft'}
        numberOfLines={hasLargeText() ? 2 : 1}
        style={styles.text}
      >
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flex: 1 },
});
