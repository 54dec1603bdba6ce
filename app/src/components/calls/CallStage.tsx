import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { callBackdrop, nightPalette, PaletteContext, space } from '../../theme';
import { Layer } from '../../ui/Layer';

interface CallStageProps {
  label: string;
  /** Android's Back button, or a browser's Escape. */
  onBack: () => void;
  children: ReactNode;
}

/** Covers every screen and sheet, and is dark in both themes. */
export function CallStage({ label, onBack, children }: CallStageProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const padding = { paddingTop: top + space.md, paddingBottom: bottom + space.xxxl };
  return (
    <PaletteContext value={nightPalette}>
      <Layer label={label} open onClose={onBack}>
        <StatusBar style="light" />
        <LinearGradient colors={callBackdrop} style={styles.fill}>
          <ScrollView contentContainerStyle={[styles.content, padding]}>{children}</ScrollView>
        </LinearGradient>
      </Layer>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.xl, gap: space.lg },
});
