import { useEffect, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';
import { usePalette } from '../theme';
import { Column } from './Column';
import { useReturnToOpener } from './screen-reader';
import { ToastHost } from './Toast';

export const LAYER_MS = 200;

interface LayerProps {
  label: string;
  /** False while it fades out. */
  open: boolean;
  onClose: () => void;
  children: ReactNode;
}

const useLayers = create<string[]>(() => []);

/** Whether another layer has opened over this one. */
function useCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useLayers.setState((ids) => [...ids, id], true);
    return () => useLayers.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  return useLayers((ids) => ids.slice(0, -1).includes(id));
}

/** What sheets and dialogs stand on: a scrim over the whole app, with room kept for the keyboard. */
export function Layer({ label, open, onClose, children }: LayerProps): ReactElement {
  const { scrim } = usePalette();
  const covered = useCovered();
  useReturnToOpener();
  const shade = useSharedValue(0);
  useEffect(() => shade.set(withTiming(open ? 1 : 0, { duration: LAYER_MS })), [open, shade]);
  const fading = useAnimatedStyle(() => ({ opacity: shade.get() }));

  // A field under the scrim must not keep taking keys. A browser moves the focus by itself.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  const content = (
    <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: scrim }, fading]} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        {/* Takes a browser's focus, which would otherwise scroll to a sheet that is still sliding in. */}
        <Column tabIndex={-1} style={styles.passing}>
          {children}
          {open && <ToastHost />}
        </Column>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );

  // iOS refuses to present anything, a picker included, while a Modal is leaving. An overlay has no such limit.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passing: { flex: 1, pointerEvents: 'box-none', outlineWidth: 0, outlineStyle: 'solid' },
});
