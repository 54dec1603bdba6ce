import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useScrubbing } from '../../hooks/voice/useScrubbing';
import { durationText, timerText } from '../../i18n/format';
import { resampled } from '../../lib/voice/waveform';
import { space, themedStyles, TOUCH, usePalette, type Tone } from '../../theme';
import { sliderProps, Txt } from '../../ui';
import { Bars, barsFitting } from './Bars';

const STEP_MS = 5000;
const THUMB_RADIUS = 6;
const FLAG_WIDTH = 48;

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

  return (
    <View
      {...sliderProps({
        label: t('voice.position'),
        value: Math.floor(positionMs / 1000),
        max: Math.round(durationMs / 1000),
        valueText: durationText(positionMs),
        onStep: (by) => seek(positionMs + by * STEP_MS),
      })}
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
