import type { StoreApi } from 'zustand/vanilla';

export interface ShownNotice {
  /** A later notice with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** Android lets people silence each category in the system settings, under this name. */
  category: { id: string; name: string };
}

/** Where the system shows notifications. */
export interface NoticeTray {
  askPermission(): Promise<void>;
  show(notice: ShownNotice): Promise<void>;
  dismiss(matches: (id: string) => boolean): Promise<void>;
  /** The id of a tapped notice. It waits here until dealt with, since a tap can be what starts the app. */
  tapped: StoreApi<string | null>;
}
