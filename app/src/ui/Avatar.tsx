import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tintFor, useAppearance, usePalette } from '../theme';
import { Face } from './Face';
import { Icon, IconDisc } from './Icon';
import { Txt } from './Txt';

interface AvatarProps {
  name: string;
  size?: number;
}

/** Below this a face is a smudge, while initials still tell colleagues apart. */
const SMALLEST_FACE = 28;

/** An empty name stands for somebody unknown. */
export const Avatar = memo(function Avatar({ name, size = 44 }: AvatarProps): ReactElement {
  const faces = useAppearance((appearance) => appearance.avatars === 'faces');
  if (name === '') return <IconDisc glyph={UserRound} size={size} tone="inkFaint" wash="well" />;
  if (!faces || size < SMALLEST_FACE) return <Initials name={name} size={size} corner={radius.round} />;
  return <Face name={name} size={size} />;
});

export function WorkspaceTile({ name, size = 48 }: AvatarProps): ReactElement {
  return <Initials name={name} size={size} corner={radius.option} />;
}

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word) ?? []);
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

function Initials({ name, size, corner }: Required<AvatarProps> & { corner: number }): ReactElement {
  const tint = tintFor(name, usePalette());
  const initials = initialsOf(name);
  const type = { color: tint.text, fontSize: Math.max(9, Math.round(size * 0.35)), lineHeight: size };
  return (
    <View
      aria-hidden
      style={[
        styles.initials,
        { width: size, height: size, borderRadius: corner, backgroundColor: tint.fill },
      ]}
    >
      {initials === '' ? (
        <Icon glyph={UserRound} size={size / 2} color={tint.text} />
      ) : (
        <Txt weight={700} center allowFontScaling={false} style={type}>
          {initials}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  initials: { alignItems: 'center', justifyContent: 'center' },
});
