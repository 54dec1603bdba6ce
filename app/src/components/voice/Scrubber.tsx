import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useScrubbing } from '../../hooks/voice/useScrubbing';
import { durationText, timerText } from '../../i18n/format';
import { resampled } from '../../lib/voice/waveform';
import { space, themedStyles, TOUCH, usePalette, type Tone } from '../../theme';
import { Txt } from '../../ui';
import { Bars, barsFitting } from './Bars';

const STEP_MS = 5000;
const THUMB_RADIUS = 6;
const FLAG_WIDTH = 48;
const steps: Record<string, number | undefined> = {
  increment: 1,
  ArrowRight: 1,
  decrement: -1,
  ArrowLeft: -1,
};

interface ScrubberProps {
  waveform: readonly number[] | null | undefined;
  durationMs: number;
  positionMs: number;
  tone: Tone;
  /** Draws the part not yet heard at full strength, for a note that is new. */
  bright?: boolean;
  onSeek(positionMs: number): void;
}

/** A note's waveform, which is also its seek bar. Like every media timeline, it runs left to right in any language. */
export function Scrubber({
  waveform,
  durationMs,
  positionMs,
  tone,
  bright,
  onSeek,
}: ScrubberProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = usePalette()[tone];
  const [width, setWidth] = useState(0);
  const seek = (ms: number): void => onSeek(Math.min(durationMs, Math.max(0, ms)));
  const scrubbing = useScrubbing(width, (to) => seek(to * durationMs));
  const levels = useMemo(() => {
    const bars = resampled(waveform ?? [], barsFitting(width));
    const peak = Math.max(1, ...bars);
    return bars.map((level) => (level / peak) * 100);
  }, [waveform, width]);
  const share = scrubbing.share ?? positionMs / (durationMs || 1);
  const heard = Math.round(share * levels.length);
  const thumbX = THUMB_RADIUS + share * (width - 2 * THUMB_RADIUS);
  const step = (name: string): void => {
    if (steps[name]) seek(positionMs + steps[name] * STEP_MS);
  };

  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label={t('voice.position')}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationMs / 1000)}
      aria-valuenow={Math.floor(positionMs / 1000)}
      aria-valuetext={durationText(positionMs)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      {...(Platform.OS === 'web' && { onKeyDown: ({ key }: KeyboardEvent) => step(key) })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      {...scrubbing.handlers}
      style={styles.track}
    >
      <View style={styles.drawing}>
        <Svg width={width} height={TOUCH}>
          <Bars levels={levels.slice(0, heard)} middle={TOUCH / 2} color={color} />
          <Bars
            levels={levels.slice(heard)}
            from={heard}
            middle={TOUCH / 2}
            color={color}
            opacity={bright ? 1 : 0.55}
          />
          {share > 0 && <Circle cx={thumbX} cy={TOUCH / 2} r={THUMB_RADIUS} fill={color} />}
        </Svg>
        {scrubbing.share !== null && (
          <View style={[styles.flag, { transform: [{ translateX: thumbX - width / 2 }] }]}>
            <Txt variant="caption" weight={700} tone="panel" tabular center>
              {timerText(share * durationMs)}
            </Txt>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flex: 1, height: TOUCH, cursor: 'pointer', userSelect: 'none' },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  flag: {
    position: 'absolute',
    bottom: TOUCH - space.xs,
    alignSelf: 'center',
    minWidth: FLAG_WIDTH,
    padding: space.xs,
    borderRadius: space.sm,
    backgroundColor: palette.ink,
  },
}));
