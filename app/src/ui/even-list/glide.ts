/** FlashList keeps 1.4 times this drawn ahead of a scroll, which leaves 300 points after a stride. */
export const DRAW_DISTANCE = 500;
const STRIDE = 400;
/** Past either of these, the spare rows would run out before the next ones had their turns. */
const LONGEST_STRIDE = 520;
const MOST_POINTS_PER_MS = 1.8;
/** FlashList needs this many events without a pause to learn which side is ahead. */
const SETTLING_EVENTS = 5;
const LONGEST_PAUSE_MS = 100;

/**
 * What a scroll event means for the list. `settling`: it hears of each one. `held`: it need not hear.
 * `stride`: it catches up in its own time. `rush`: it catches up at once.
 */
export type Pace = 'settling' | 'held' | 'stride' | 'rush';

/** Cuts a scroll that keeps its direction into strides of several rows. */
export class Glide {
  /** Whether the rows that the list was last asked for can wait. */
  unhurried = false;
  private last = { offset: 0, at: -Infinity, direction: 0 };
  private told = this.last;
  private events = 0;

  follow(offset: number, at: number): Pace {
    const direction = Math.sign(offset - this.last.offset);
    const paused = this.events <= SETTLING_EVENTS && at - this.last.at > LONGEST_PAUSE_MS;
    if (paused || direction !== this.last.direction) this.events = 0;
    this.last = { offset, at, direction };
    const settled = ++this.events > SETTLING_EVENTS;

    const distance = Math.abs(offset - this.told.offset);
    if (settled && distance < STRIDE) return 'held';
    this.unhurried =
      settled && distance <= Math.min(LONGEST_STRIDE, MOST_POINTS_PER_MS * (at - this.told.at));
    this.told = this.last;
    if (!settled) return 'settling';
    return this.unhurried ? 'stride' : 'rush';
  }

  interrupt(): void {
    this.last.direction = 0;
    this.unhurried = false;
  }
}
