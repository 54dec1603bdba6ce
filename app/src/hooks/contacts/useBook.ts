import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useWorkspaceSession } from '../../auth/contexts';
import type { BookEntry } from '../../lib/contacts/book-entry';
import { contactBookOf, type BookState, type ContactBook } from '../../state/contacts/contact-book';
import { contactWritesOf, type ContactWrites } from '../../state/contacts/contact-writes';

/** Long enough for the Inbox to be drawn and fetched first. */
const WARM_UP_DELAY_MS = 2500;

export function useBook(): ContactBook {
  return contactBookOf(useWorkspaceSession());
}

/**
 * A screen that is out of sight is not drawn again until it comes back. Each new customer changes the book, and
 * would otherwise have the hidden tabs go through all of it while the person types.
 */
export function useBookState(): BookState {
  const { store } = useBook();
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stops = [
        store.subscribe(() => (screen?.isFocused() ?? true) && redraw()),
        screen?.addListener('focus', redraw),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [store, screen],
  );
  return useSyncExternalStore(subscribe, store.getState);
}

export function useBookEntry(id: string | undefined): BookEntry | undefined {
  const book = useBook();
  return useStore(book.store, () => (id ? book.entry(id) : undefined));
}

export function useContactWrites(): ContactWrites {
  return contactWritesOf(useWorkspaceSession());
}

/** Opens the book soon after start-up, so that it is there offline even if Contacts was never visited. */
export function useBookWarmUp(): void {
  const workspace = useWorkspaceSession();
  useEffect(() => {
    const timer = setTimeout(() => contactBookOf(workspace), WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [workspace]);
}
