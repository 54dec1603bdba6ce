import type { ThreadRow } from '../../state/thread-rows';
import type { Tone } from '../../theme';

export interface BubbleLook {
  fill: Tone;
  edge: Tone;
  text: Tone;
  faint: Tone;
  link: Tone;
}

const received: BubbleLook = { fill: 'panel', edge: 'edge', text: 'ink', faint: 'inkFaint', link: 'accent' };
const sent: BubbleLook = {
  fill: 'accentFill',
  edge: 'accentFill',
  text: 'onFill',
  faint: 'onFillSoft',
  link: 'onFill',
};
const failed: BubbleLook = { ...received, fill: 'dangerWash', edge: 'dangerEdge' };

export function bubbleLook({ direction, status }: Pick<ThreadRow, 'direction' | 'status'>): BubbleLook {
  if (direction === 'in') return received;
  return status === 'failed' ? failed : sent;
}
