import { createStore, useStore } from 'zustand';
import { typedShortcut } from '../lib/quick-replies';
import type { Draft } from '../state/drafts';
import { useDraft } from './useDraft';

/** Each edit makes a new draft, so a dismissal lasts until the next one. */
const dismissed = createStore<{ draft?: Draft }>(() => ({}));

export interface Shortcut {
  /** What follows the slash, while quick replies are to be offered. */
  typed: string | undefined;
  dismiss(): void;
}

export function useShortcut(conversationId: string): Shortcut {
  const draft = useDraft(conversationId, 'text');
  const offered = useStore(dismissed, (state) => state.draft !== draft);
  return {
    typed: offered ? typedShortcut(draft?.body ?? '') : undefined,
    dismiss: () => dismissed.setState({ draft }),
  };
}
