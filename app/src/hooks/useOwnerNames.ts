import type { Conversation } from '@staff-messaging/contract/conversations';
import { useWorkspaceList } from './useWorkspaceList';

type OwnerName = (conversation: Pick<Conversation, 'assigneeId' | 'teamId'>) => string | undefined;

/** Names the person, or else the team, that has a conversation. */
export function useOwnerNames(): OwnerName {
  const teammates = useWorkspaceList('teammates');
  const teams = useWorkspaceList('teams');
  return ({ assigneeId, teamId }) =>
    teammates.find(({ id }) => id === assigneeId)?.displayName ?? teams.find(({ id }) => id === teamId)?.name;
}
