import type { Label } from '@staff-messaging/contract/labels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { numberText } from '../i18n/format';
import { Chip, Txt } from '../ui';

/** The first `most` labels, then how many more there are. */
export function LabelChips({ labels, most }: { labels: Label[]; most: number }): ReactElement | null {
  if (labels.length === 0) return null;
  return (
    <View style={styles.chips}>
      {labels.slice(0, most).map(({ id, name, color }) => (
        <Chip key={id} label={name} color={color} />
      ))}
      {labels.length > most && (
        <Txt variant="micro" weight={600} tone="inkSoft">{`+${numberText(labels.length - most)}`}</Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
