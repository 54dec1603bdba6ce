import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Playback } from '../../hooks/voice/usePlayback';
import { radius, TOUCH, usePalette } from '../../theme';
import { Tap } from '../../ui';

interface PlayButtonProps {
  playback: Playback;
  /** On a blue bubble the colours change places. */
  inverted?: boolean;
  /** The audio is still on its way from the channel. */
  waiting?: boolean;
  disabled?: boolean;
}

export function PlayButton({ playback, inverted, waiting, disabled }: PlayButtonProps): ReactElement {
  const { t } = useTranslation();
  const { accentFill, onFill } = usePalette();
  const [backgroundColor, color] = inverted ? [onFill, accentFill] : [accentFill, onFill];
  const Mark = playback.playing ? Pause : Play;
  return (
    <Tap
      aria-label={playback.playing ? t('voice.pause') : t('voice.play')}
      disabled={disabled}
      onPress={playback.toggle}
      style={[styles.button, { backgroundColor }, disabled && styles.disabled]}
    >
      {playback.loading || waiting ? (
        <ActivityIndicator color={color} />
      ) : (
        <Mark size={18} color={color} fill={color} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.5 },
});
