import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizeText } from '../../i18n/format';
import { previewText } from '../../i18n/preview';
import type { ThreadRow } from '../../state/thread-rows';
import { space } from '../../theme';
import { IconDisc, Txt, type Glyph } from '../../ui';
import { mediaGlyphs } from '../message-marks';
import { VoiceBubble } from '../voice/VoiceBubble';
import { bubbleLook } from './bubble-look';
import { MessageStamp } from './MessageStamp';
import { MessageText } from './MessageText';

/** What is inside a bubble, by the message's type. */
export function MessageContent({ row }: { row: ThreadRow }): ReactElement {
  // Keyed, since the list reuses a row's components for other messages.
  if (row.type === 'voice') return <VoiceBubble key={row.clientId} row={row} />;
  const glyph = mediaGlyphs[row.type];
  return (
    <>
      {glyph && <AttachmentLine row={row} glyph={glyph} />}
      {row.body ? <MessageText body={row.body} look={bubbleLook(row)} /> : null}
      <MessageStamp row={row} />
    </>
  );
}

function AttachmentLine({ row, glyph }: { row: ThreadRow; glyph: Glyph }): ReactElement {
  const { type, attachment } = row;
  const look = bubbleLook(row);
  return (
    <View style={styles.attachment}>
      <IconDisc glyph={glyph} square />
      <View style={styles.words}>
        <Txt variant="control" tone={look.text} numberOfLines={2}>
          {previewText({ type, body: null, durationMs: null, fileName: null, ...attachment })}
        </Txt>
        {attachment && (
          <Txt variant="micro" tone={look.faint}>
            {sizeText(attachment.sizeBytes)}
          </Txt>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  attachment: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
