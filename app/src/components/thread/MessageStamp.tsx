import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { timeText } from '../../i18n/format';
import type { ThreadRow } from '../../state/thread-rows';
import { space } from '../../theme';
import { Icon, Txt } from '../../ui';
import { tickGlyphs } from '../message-marks';
import { bubbleLook } from './bubble-look';

/** The time in a bubble's corner and, on one of ours, how far it has got. */
export function MessageStamp({ row }: { row: ThreadRow }): ReactElement {
  const { t } = useTranslation();
  const { faint } = bubbleLook(row);
  const ticked = row.direction === 'out' && row.status !== 'failed';
  const status = t(`thread.tick.${row.status}`);
  return (
    <View style={styles.stamp}>
      <Txt variant="micro" tone={faint}>
        {ticked && row.status === 'read' ? `${timeText(row.at)} · ${status}` : timeText(row.at)}
      </Txt>
      {ticked && (
        <View accessible role="img" aria-label={status}>
          <Icon glyph={tickGlyphs[row.status]} size={14} tone={faint} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: space.xs },
});
