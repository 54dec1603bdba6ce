import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWorkspaceSession } from '../auth/contexts';

interface LayoutProps {
  children: ReactElement;
}

function WorkspaceQueries({ children }: LayoutProps): ReactElement {
  const { key, queryClient } = useWorkspaceSession();
  return (
    <QueryClientProvider key={key} client={queryClient}>
      {children}
    </QueryClientProvider>
  );
}

/**
 * Gives a screen its workspace's query client, and ends the screen with that workspace. The Inbox and the tab bar
 * outlive a switch and go without it, so a `useQuery` there throws rather than show the last workspace's rows.
 */
export function workspaceLayout({ children }: LayoutProps): ReactElement {
  return <WorkspaceQueries>{children}</WorkspaceQueries>;
}
