import { keepLeftToRight } from '../../i18n/direction';
import { lengthText, timerText } from '../../i18n/format';

/** "0:31" before a note has started, then "0:17 / 0:31". */
export function positionText(positionMs: number, durationMs: number): string {
  const length = lengthText(durationMs);
  return positionMs > 0 ? keepLeftToRight(`${timerText(positionMs)} / ${length}`) : length;
}
