import { createContext } from 'react';

/** How far a minimised call pushes the screens down, for those that measure their distance to the keyboard. */
export const CallBarHeight = createContext(0);
