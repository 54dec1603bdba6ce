import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_GROWTH, blend, hasLargeText, radius, space, usePalette } from '../theme';
import { Icon, type Glyph } from './Icon';
import { useAnnouncement } from './screen-reader';
import { Txt } from './Txt';

const kinds = {
  caution: { tone: 'caution', wash: 'cautionWash' },
  danger: { tone: 'danger', wash: 'dangerWash' },
  info: { tone: 'accent', wash: 'accentWash' },
} as const;

interface BannerProps {
  icon: Glyph;
  title: string;
  body?: string;
  kind?: keyof typeof kinds;
  /** A rounded card, where it would otherwise run from edge to edge. */
  inset?: boolean;
  trailing?: ReactNode;
}

export function Banner({ icon, title, body, kind = 'caution', inset, trailing }: BannerProps): ReactElement {
  const palette = usePalette();
  const { tone, wash } = kinds[kind];
  const colors = { backgroundColor: palette[wash], borderColor: blend(palette[tone], palette[wash], 0.2) };
  useAnnouncement([title, body].join('\n'));
  return (
    <View role="status" style={[styles.banner, inset && styles.inset, colors]}>
      {!hasLargeText() && <Icon glyph={icon} tone={tone} />}
      <View accessible style={styles.words}>
        <Txt variant="preview" weight={700} tone={tone}>
          {title}
        </Txt>
        {body ? (
          <Txt variant="preview" tone={tone} maxFontSizeMultiplier={inset ? undefined : BAR_GROWTH}>
            {body}
          </Txt>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  inset: { paddingHorizontal: 14, paddingVertical: 10, borderWidth: 1, borderRadius: radius.option },
  words: { flex: 1 },
});
