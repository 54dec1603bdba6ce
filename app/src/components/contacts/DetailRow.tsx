import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasLargeText, space, type Tone } from '../../theme';
import { IconDisc, Tap, Txt, type Glyph, type TapProps } from '../../ui';

interface DetailRowProps extends Omit<TapProps, 'children' | 'style'> {
  icon: Glyph;
  title: string;
  subtitle?: string;
  trailing?: string;
  tone?: Tone;
  wash?: Tone;
}

export function DetailRow({
  icon,
  title,
  subtitle,
  trailing,
  tone,
  wash,
  ...tap
}: DetailRowProps): ReactElement {
  const body = (
    <>
      {!hasLargeText() && <IconDisc square glyph={icon} size={36} tone={tone} wash={wash} />}
      <View style={styles.words}>
        <Txt variant="control" tone={tone === 'danger' ? 'danger' : 'ink'}>
          {title}
        </Txt>
        {subtitle ? (
          <Txt variant="caption" tone="inkSoft" numberOfLines={1}>
            {subtitle}
          </Txt>
        ) : null}
      </View>
      {trailing ? (
        <Txt variant="micro" tone="inkFaint">
          {trailing}
        </Txt>
      ) : null}
    </>
  );
  if (!tap.onPress && !tap.onLongPress)
    return (
      <View accessible style={styles.row}>
        {body}
      </View>
    );
  return (
    <Tap {...tap} style={styles.row}>
      {body}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
