import type { ThreadRow } from '../state/thread-rows';

/** A row with the one above it, which decides whether it shows the day and its sender. */
export interface PlacedRow {
  row: ThreadRow;
  before: ThreadRow | undefined;
}

const placed = new WeakMap<ThreadRow, PlacedRow>();

/** A pair stays the same object until either row changes, so a new message renders no other. */
export function placedRows(rows: ThreadRow[]): PlacedRow[] {
  return rows.map((row, index) => {
    const before = rows[index - 1];
    const known = placed.get(row);
    if (known && known.before === before) return known;
    const pair = { row, before };
    placed.set(row, pair);
    return pair;
  });
}
