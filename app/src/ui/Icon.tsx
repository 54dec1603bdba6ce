import type { LucideIcon } from 'lucide-react-native';
import LogOut from 'lucide-react-native/icons/log-out';
import Send from 'lucide-react-native/icons/send';
import { memo, type ReactElement } from 'react';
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

interface DrawnProps {
  glyph: Glyph;
  size: number;
  color: string;
}

/** An icon is half a dozen components, which its owner's renders need not reach. */
const Drawn = memo(function Drawn({ glyph: Drawing, size, color }: DrawnProps): ReactElement {
  return <Drawing aria-hidden size={size} color={color} strokeWidth={2} style={styles.drawing} />;
});

export function Icon({
  glyph,
  size = 20,
  tone = 'inkSoft',
  color,
  mirror = POINTING.includes(glyph),
}: IconProps): ReactElement {
  const palette = usePalette();
  const drawn = <Drawn glyph={glyph} size={size} color={color ?? palette[tone]} />;
  return mirror && isRightToLeft() ? <View style={styles.mirrored}>{drawn}</View> : drawn;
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
  // What a view is by default, and a browser's drawing is not.
  drawing: { flexShrink: 0, position: 'relative' },
  mirrored: { transform: [{ scaleX: -1 }] },
  disc: { alignItems: 'center', justifyContent: 'center' },
});
