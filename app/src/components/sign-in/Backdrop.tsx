import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles, usePalette } from '../../theme';

/** Keeps the button under a focused field above the keyboard too. */
const KEYBOARD_CLEARANCE = 96;

interface BackdropProps {
  /** Shown in the space above the content, which is kept free so that a banner moves nothing. */
  top?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The ground of every screen that comes before a workspace. */
export function Backdrop({ top, footer, children }: BackdropProps): ReactElement {
  const { canvas, backdropMiddle } = usePalette();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const padding = { paddingTop: insets.top + space.md, paddingBottom: insets.bottom + space.md };
  return (
    <View style={styles.ground}>
      <LinearGradient
        colors={[canvas, backdropMiddle, canvas]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.circle, styles.upper]} />
      <View style={[styles.circle, styles.lower]} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <View style={[styles.grow, padding]}>
          <View style={styles.top}>{top}</View>
          <View style={styles.content}>{children}</View>
          <View style={styles.footer}>{footer}</View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: palette.canvas },
  circle: { position: 'absolute', borderRadius: 160, backgroundColor: palette.accentFill, opacity: 0.12 },
  upper: { width: 280, height: 280, top: -110, end: -90 },
  lower: { width: 320, height: 320, bottom: -140, start: -120 },
  grow: { flexGrow: 1 },
  top: { minHeight: 88, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.xxxl },
  footer: { paddingHorizontal: space.xl, paddingTop: space.xl },
}));
