import type { ThreadRow } from '../../state/thread-rows';
import type { Tone } from '../../theme';

/** The colours of what is inside a bubble. */
export interface BubbleLook {
  /** On the accent's fill. */
  inverted: boolean;
  text: Tone;
  faint: Tone;
  link: Tone;
}

const onPanel: BubbleLook = { inverted: false, text: 'ink', faint: 'inkFaint', link: 'accent' };
const onAccent: BubbleLook = { inverted: true, text: 'onFill', faint: 'onFillSoft', link: 'onFill' };

export function bubbleLook({ direction, status }: Pick<ThreadRow, 'direction' | 'status'>): BubbleLook {
  return direction === 'in' || status === 'failed' ? onPanel : onAccent;
}
