import { useCallback, useMemo, useState } from 'react';
import type { BookEntry } from '../../lib/contacts/book-entry';
import { useHardwareBack } from '../useHardwareBack';
import { useTabBarHidden } from '../useTabBarHidden';
import { useBookState } from './useBook';

export interface Selection {
  /** Null when not selecting. */
  ids: ReadonlySet<string> | null;
  /** Those of them that are still in the book. */
  chosen: readonly BookEntry[];
  choose(entries: readonly BookEntry[]): void;
  toggle(id: string): void;
  end(): void;
}

export function useSelection(): Selection {
  const { entries } = useBookState();
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const selecting = ids !== null;
  const end = useCallback(() => setIds(null), []);
  useTabBarHidden(selecting);
  useHardwareBack(selecting ? end : undefined);
  return {
    ids,
    end,
    chosen: useMemo(() => (ids ? entries.filter(({ id }) => ids.has(id)) : []), [entries, ids]),
    choose: (rows) => setIds(new Set(rows.map(({ id }) => id))),
    toggle: useCallback(
      (id) =>
        setIds((held) => {
          const next = new Set(held);
          if (!next.delete(id)) next.add(id);
          return next;
        }),
      [],
    ),
  };
}
