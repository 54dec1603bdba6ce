import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

const BAR_WIDTH = 3;
const BAR_STEP = 5.5;
export const BARS_HEIGHT = 30;

export const barsFitting = (width: number): number => Math.max(0, Math.floor(width / BAR_STEP));

interface BarsProps {
  /** From 0 to 100. */
  levels: readonly number[];
  /** The place of the first bar. */
  from?: number;
  middle: number;
  color: string;
  opacity?: number;
}

/** All bars are one path, which is far cheaper to redraw than a view for each. */
export function Bars({ levels, from = 0, middle, color, opacity }: BarsProps): ReactElement {
  const strokes = levels.map((level, index) => {
    const length = Math.max(1, (level / 100) * (BARS_HEIGHT - BAR_WIDTH));
    return `M${(from + index + 0.5) * BAR_STEP} ${middle - length / 2}v${length}`;
  });
  return (
    <Path
      d={strokes.join('')}
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={BAR_WIDTH}
      strokeLinecap="round"
    />
  );
}
