import Mic from 'lucide-react-native/icons/mic';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import { useWorkspaceSession } from '../../auth/contexts';
import { useVoice } from '../../hooks/voice/useVoice';
import { isRightToLeft } from '../../i18n/direction';
import type { Grip } from '../../state/voice/recorder-state';
import { radius, themedStyles, TOUCH } from '../../theme';
import { Icon } from '../../ui';
import { CANCEL_DISTANCE, LOCK_DISTANCE, slide } from './slide';

/** Hold to record, release to send, slide towards the start to cancel, slide up to lock. */
export function RecordButton({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { workspaceId } = useWorkspaceSession();
  const { recorder } = useVoice();
  const pressedAt = useRef({ pageX: 0, pageY: 0 });
  const start = (grip: Grip): void => recorder.start({ workspaceId, conversationId }, grip);
  // After a lock, a cancel or an interruption, the finger that is still down means nothing.
  const held = (): boolean => recorder.store.getState().recording?.grip === 'held';

  function press({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    pressedAt.current = { pageX, pageY };
    slide.setValue({ x: 0, y: 0 });
    start('held');
    // Keeps Android's own views from taking the touch.
    return true;
  }

  function move({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    if (!held()) return;
    const towardsStart = isRightToLeft() ? 1 : -1;
    const sideways = Math.max(0, (pageX - pressedAt.current.pageX) * towardsStart);
    const up = Math.max(0, pressedAt.current.pageY - pageY);
    if (up >= LOCK_DISTANCE) recorder.lock();
    else if (sideways >= CANCEL_DISTANCE) recorder.remove(conversationId);
    else slide.setValue(sideways > up ? { x: sideways * towardsStart, y: 0 } : { x: 0, y: -up });
  }

  /** A click with no pointer behind it comes from a keyboard or a screen reader. */
  function click({ nativeEvent }: { nativeEvent: Partial<PointerEvent> }): void {
    if (!nativeEvent.detail && !nativeEvent.pointerType) start('locked');
  }

  return (
    <View
      accessible
      focusable
      role="button"
      aria-label={t('voice.record')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => start('locked')}
      {...{ onClick: click }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={press}
      onResponderMove={move}
      onResponderRelease={() => held() && recorder.send(conversationId)}
      onResponderTerminate={() => held() && recorder.pause()}
      style={styles.button}
    >
      <Icon glyph={Mic} tone="onFill" />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.accentFill,
    cursor: 'pointer',
    userSelect: 'none',
    ...(Platform.OS === 'web' && { touchAction: 'none' }),
  },
}));
