import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ThreadRow } from '../../state/thread-rows';
import { blend, shadow, space, themedStyles } from '../../theme';
import { Pill, Txt } from '../../ui';
import { copyMessage } from './copy-message';
import { MessageContent } from './MessageContent';
import { SendFailure } from './SendFailure';

interface MessageRowProps {
  row: ThreadRow;
  /** Set on the first message of a day. */
  day: string | undefined;
  /** Set where a colleague's run of messages starts. */
  sender: string | undefined;
  /** The message that a search found. */
  found: boolean;
  onChooseTemplate: () => void;
}

export const MessageRow = memo(function MessageRow({
  row,
  day,
  sender,
  found,
  onChooseTemplate,
}: MessageRowProps): ReactElement {
  const styles = useStyles();
  const { body } = row;
  const ours = row.direction === 'out';
  const failed = ours && row.status === 'failed';
  return (
    <>
      {day !== undefined && (
        <View role="heading" accessible style={styles.day}>
          <Pill label={day} wash="rule" />
        </View>
      )}
      <View testID="message" style={[styles.row, ours && styles.ours, found && styles.found]}>
        {sender !== undefined && (
          <Txt variant="micro" weight={600} tone="inkFaint" numberOfLines={1} style={styles.sender}>
            {sender}
          </Txt>
        )}
        {/* Not one accessible element, so that a screen reader reaches the links and players inside. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onLongPress={body ? () => copyMessage(body) : undefined}
          style={[styles.bubble, ours ? styles.sent : styles.received, failed && styles.failed]}
        >
          <MessageContent row={row} />
        </Pressable>
        {failed && <SendFailure key={row.clientId} row={row} onChooseTemplate={onChooseTemplate} />}
      </View>
    </>
  );
});

const useStyles = themedStyles((palette) => ({
  day: { alignItems: 'center', paddingTop: 10, paddingBottom: 5 },
  row: { alignItems: 'flex-start', gap: 3, paddingHorizontal: 14, paddingVertical: 5 },
  ours: { alignItems: 'flex-end' },
  found: { backgroundColor: blend(palette.accent, palette.canvas, 0.16) },
  sender: { maxWidth: '82%', paddingHorizontal: space.xs },
  bubble: {
    maxWidth: '82%',
    gap: 2,
    paddingHorizontal: 13,
    paddingTop: 9,
    paddingBottom: 7,
    borderWidth: 1,
    boxShadow: shadow.soft,
    cursor: 'auto',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  received: {
    borderRadius: 18,
    borderBottomStartRadius: 6,
    backgroundColor: palette.panel,
    borderColor: palette.edge,
  },
  sent: {
    borderRadius: 20,
    borderBottomEndRadius: 6,
    backgroundColor: palette.accentFill,
    borderColor: palette.accentFill,
  },
  failed: { backgroundColor: palette.dangerWash, borderColor: palette.dangerEdge },
}));
