/**
 * A fetch's reply overwrites whatever events did to the cache while it was under way. So the events are
 * noted, and applied again to the reply.
 */
export interface Journal<Entry> {
  note(entry: Entry): void;
  during<Reply>(fetch: () => Promise<Reply>): Promise<[reply: Reply, meanwhile: Entry[]]>;
}

export function createJournal<Entry>(): Journal<Entry> {
  const open = new Set<Entry[]>();
  return {
    note: (entry) => open.forEach((entries) => entries.push(entry)),
    async during(fetch) {
      const entries: Entry[] = [];
      open.add(entries);
      try {
        return [await fetch(), entries];
      } finally {
        open.delete(entries);
      }
    },
  };
}
