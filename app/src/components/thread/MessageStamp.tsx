import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../i18n';
import { timeText } from '../../i18n/format';
import type { ThreadRow } from '../../state/thread-rows';
import { space } from '../../theme';
import { Icon, Txt } from '../../ui';
import { tickGlyphs } from '../message-marks';
import { bubbleLook } from './bubble-look';

/** The time in a bubble's corner and, on one of ours, how far it has got. */
export function MessageStamp({ row }: { row: ThreadRow }): ReactElement {
  const { faint } = bubbleLook(row);
  if (row.direction === 'in' || row.status === 'failed') {
    return (
      <Txt variant="micro" tone={faint} style={styles.time}>
        {timeText(row.at)}
      </Txt>
    );
  }
  const status = i18n.t(`thread.tick.${row.status}`);
  return (
    <View style={styles.stamp}>
      <Txt variant="micro" tone={faint}>
        {row.status === 'read' ? `${timeText(row.at)} · ${status}` : timeText(row.at)}
      </Txt>
      <View accessible role="img" aria-label={status}>
        <Icon glyph={tickGlyphs[row.status]} size={14} tone={faint} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  time: { alignSelf: 'flex-end' },
  stamp: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: space.xs },
});
