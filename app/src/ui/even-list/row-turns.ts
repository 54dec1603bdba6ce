import { startTransition } from 'react';

/** Laying out and painting three rows costs little more than one. More than that costs a frame. */
const ROWS_A_TURN = 3;
/** Time for a frame to show one turn's rows before the next turn starts. */
const PAUSE_MS = 40;

/** Has rows drawn a few at a time, in the order that they will come into sight. */
export class RowTurns {
  private readonly waiting = new Set<{ place: number; draw: () => void }>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** Returns what ends the wait, for when the row is drawn or gone. */
  wait(place: number, draw: () => void): () => void {
    const row = { place, draw };
    this.waiting.add(row);
    this.planTurn();
    return () => {
      this.waiting.delete(row);
      this.planTurn();
    };
  }

  private planTurn(): void {
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      const rows = [...this.waiting].sort((one, other) => one.place - other.place);
      startTransition(() => rows.slice(0, ROWS_A_TURN).forEach(({ draw }) => draw()));
    }, PAUSE_MS);
  }
}
