import { useEffect } from 'react';
import { create } from 'zustand';

export const useTabBar = create(() => ({ hidden: false }));

/** For a tab's screen that puts a bar of its own at the bottom. */
export function useTabBarHidden(hidden: boolean): void {
  useEffect(() => {
    if (!hidden) return;
    useTabBar.setState({ hidden: true });
    return () => useTabBar.setState({ hidden: false });
  }, [hidden]);
}
