import { useEffect } from 'react';
import { useWorkspaceSession } from '../auth/contexts';
import { noticesOf } from '../state/notices';
import { navigator } from './navigator';
import type { RootRoutes } from './routes';

function conversationOnScreen(): string | null {
  const route = navigator.getCurrentRoute();
  return route?.name === 'Conversation' ? (route.params as RootRoutes['Conversation']).conversationId : null;
}

/** Joins notifications to the screens. It goes after `Navigation`, which is then ready when its effect runs. */
export function NoticeLink(): null {
  const { session, workspaceId } = useWorkspaceSession();
  useEffect(() => {
    const { viewing, followTaps } = noticesOf(session);
    const look = (): void => viewing.setState(conversationOnScreen());
    look();
    const stopLooking = navigator.addListener('state', look);
    const stopFollowing = followTaps(workspaceId, {
      conversation: (conversationId) => navigator.navigate('Conversation', { conversationId }),
      calls: () => navigator.navigate('Tabs', { screen: 'CallsTab' }, { pop: true }),
    });
    return () => {
      stopLooking();
      stopFollowing();
      viewing.setState(null);
    };
  }, [session, workspaceId]);
  return null;
}
