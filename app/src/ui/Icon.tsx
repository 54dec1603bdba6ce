import type { LucideIcon } from 'lucide-react-native';
import LogOut from 'lucide-react-native/icons/log-out';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRightToLeft } from '../i18n/direction';
import { radius, usePalette, type Tone } from '../theme';

export type Glyph = LucideIcon;

/** These mirror wherever they are used, in a button or a dialog too. */
const POINTING: Glyph[] = [LogOut, Send];

interface IconProps {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  color?: string;
  /** For arrows and the like, which point the other way in a right-to-left layout. */
  mirror?: boolean;
}

export function Icon({
  glyph: Drawing,
  size = 20,
  tone = 'inkSoft',
  color,
  mirror = POINTING.includes(Drawing),
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={mirror && isRightToLeft() ? styles.mirrored : undefined}>
      <Drawing size={size} color={color ?? palette[tone]} strokeWidth={2} />
    </View>
  );
}

interface IconDiscProps {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  wash?: Tone;
  square?: boolean;
}

export function IconDisc({
  glyph,
  size = 40,
  tone = 'accent',
  wash = 'accentWash',
  square,
}: IconDiscProps): ReactElement {
  const palette = usePalette();
  const borderRadius = square ? radius.field : radius.round;
  return (
    <View style={[styles.disc, { width: size, height: size, borderRadius, backgroundColor: palette[wash] }]}>
      <Icon glyph={glyph} size={Math.max(16, Math.round(size * 0.46))} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  disc: { alignItems: 'center', justifyContent: 'center' },
});
