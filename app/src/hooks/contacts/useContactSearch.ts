import { contactQuery, type ContactQuery } from '@staff-messaging/contract/contact-search';
import type { TagCount } from '@staff-messaging/contract/contacts';
import { limits } from '@staff-messaging/contract/limits';
import { useEffect, useMemo, useState } from 'react';
import { findContacts } from '../../api/contacts/contacts';
import { useWorkspaceSession } from '../../auth/contexts';
import { entryFromContact, type BookEntry } from '../../lib/contacts/book-entry';
import { nearSpellings } from '../../lib/contacts/near-spellings';
import { withAllTags } from '../../lib/contacts/tags';
import { bookViews } from '../../state/contacts/book-views';
import { useSettled } from '../useSettled';
import { useBookState } from './useBook';
import { useKnownTags } from './useKnownTags';
import { usePagedQuery } from './usePagedQuery';

const FIRST_ROWS = 50;
/** Counting every match, guessing at spellings and asking the server wait for a pause in the typing. */
const PAUSE_MS = 200;

export interface ContactSearch {
  query: ContactQuery | null;
  /** Best match first with a query, and otherwise A to Z. */
  rows: readonly BookEntry[];
  /** Every contact that is found, including those not yet scrolled to. */
  everyRow: readonly BookEntry[];
  /** Set when nothing matches. */
  near: readonly BookEntry[];
  tagCounts: TagCount[];
  /** The phone has no book yet, so the rows are the server's pages. */
  fromServer: boolean;
  loading: boolean;
  error: unknown;
  loadMore(): void;
  reload(): void;
}

const NONE: readonly BookEntry[] = [];

export function useContactSearch(typed: string, tags: readonly string[]): ContactSearch {
  const { http, workspaceId } = useWorkspaceSession();
  const { phase, entries } = useBookState();
  const text = typed.slice(0, limits.queryChars);
  const settledText = useSettled(text, PAUSE_MS);
  const query = useMemo(() => contactQuery(text), [text]);
  const tagged = useMemo(() => withAllTags(entries, tags), [entries, tags]);

  // Built once the list is drawn, so that neither the list nor the first keystroke waits for it.
  useEffect(() => {
    const timer = setTimeout(() => bookViews.index(tagged), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [tagged]);

  const [scrolled, setScrolled] = useState({ text, limit: FIRST_ROWS });
  const limit = scrolled.text === text ? scrolled.limit : FIRST_ROWS;
  const rows = useMemo(
    () => (query ? bookViews.index(tagged).best(query, limit) : tagged),
    [tagged, query, limit],
  );

  const settledRows = useMemo(() => {
    const settledQuery = contactQuery(settledText);
    return settledQuery ? bookViews.index(tagged).all(settledQuery.match) : tagged;
  }, [tagged, settledText]);
  const near = useMemo(
    () =>
      settledRows.length > 0
        ? NONE
        : nearSpellings(bookViews.index(tagged), bookViews.vocabulary(tagged), settledText).slice(
            0,
            FIRST_ROWS,
          ),
    [tagged, settledRows, settledText],
  );

  const fromServer = phase === 'fetching';
  const served = usePagedQuery(
    ['contact-search', settledText, tags],
    (cursor, signal) => findContacts(http, { workspaceId, q: settledText, tag: tags, cursor }, signal),
    fromServer,
  );
  const servedRows = useMemo(() => served.items.map(entryFromContact), [served.items]);
  const knownTags = useKnownTags();

  if (fromServer) {
    const { loading, error, loadMore, reload } = served;
    const shown = { rows: servedRows, everyRow: servedRows, near: NONE, tagCounts: knownTags };
    return { ...shown, query, fromServer, loading, error, loadMore, reload };
  }
  const everyRow = !query ? tagged : text === settledText ? settledRows : rows;
  return {
    query,
    rows,
    everyRow,
    near: rows.length === 0 ? near : NONE,
    tagCounts: bookViews.tags(query ? settledRows : tagged),
    fromServer,
    loading: phase === 'opening',
    error: null,
    reload: served.reload,
    loadMore: () => void (query && rows.length === limit && setScrolled({ text, limit: limit * 2 })),
  };
}
