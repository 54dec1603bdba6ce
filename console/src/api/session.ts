import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Session {
  token: string | null;
  /** The server has stopped taking the token. The page stays as it is while another is asked for. */
  refused: boolean;
}

/** In the tab's own storage, so the token survives a reload and goes when the tab is closed. */
export const useAdminSession = create<Session>()(
  persist((): Session => ({ token: null, refused: false }), {
    name: 'console-session',
    storage: createJSONStorage(() => sessionStorage),
  }),
);
