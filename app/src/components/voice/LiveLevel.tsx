import { limits } from '@staff-messaging/contract/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useStore } from 'zustand';
import { useVoice } from '../../hooks/voice/useVoice';
import { timerText } from '../../i18n/format';
import { WARNING_MS } from '../../lib/voice/timing';
import { radius, space, themedStyles, usePalette } from '../../theme';
import { Txt } from '../../ui';
import { Bars, BARS_HEIGHT, barsFitting } from './Bars';

/** The timer and the level meter: the only part that renders with each reading. */
export function LiveLevel(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const recording = useStore(useVoice().recorder.store, (state) => state.recording);
  const { live = false, durationMs = 0, levels = [] } = recording ?? {};
  const [width, setWidth] = useState(0);
  const count = barsFitting(width);
  const leftMs = limits.voiceMaxMs - durationMs;
  return (
    <View style={styles.line}>
      <View testID={live ? 'microphone-on' : undefined} style={[styles.dot, !live && styles.waiting]} />
      <Txt variant="heading" weight={700} tabular role="timer">
        {timerText(durationMs)}
      </Txt>
      <View
        aria-hidden
        style={styles.meter}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={BARS_HEIGHT}>
          <Bars
            levels={Array.from({ length: count }, (_, index) => levels[levels.length - count + index] ?? 0)}
            middle={BARS_HEIGHT / 2}
            color={palette.dark ? palette.danger : palette.dangerFill}
          />
        </Svg>
      </View>
      {leftMs <= WARNING_MS && (
        <Txt variant="caption" weight={700} tone="danger" tabular>
          {t('voice.stopsIn', { time: timerText(leftMs) })}
        </Txt>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: palette.dangerFill,
    boxShadow: `0 0 0 4px ${palette.dangerEdge}`,
  },
  waiting: { opacity: 0.3 },
  meter: { flex: 1, height: BARS_HEIGHT, marginStart: space.xs, overflow: 'hidden' },
}));
