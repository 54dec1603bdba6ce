import { mayCallFrom } from '@staff-messaging/contract/calls';
import type { PhoneNumber } from '@staff-messaging/contract/workspaces';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useWorkspaceSession } from '../../auth/contexts';
import { chosenNumberOf } from '../../state/calls/chosen-number';
import { workspaceListKey } from '../../state/queries';
import { useMembership } from '../useMembership';
import { useOffline } from '../useOffline';
import { useWorkspaceQuery } from '../useWorkspaceQuery';

export interface OwnNumbers {
  /** Company numbers come first. */
  numbers: PhoneNumber[];
  /** Undefined while calling is off, or the numbers are not yet known. */
  chosen: PhoneNumber | undefined;
  off: 'offline' | 'noNumber' | null;
  choose(id: string): void;
}

/** The numbers that this person may call from in the open workspace. */
export function useOwnNumbers(): OwnNumbers {
  const workspace = useWorkspaceSession();
  const { role } = useMembership();
  const offline = useOffline();
  const options = useMemo(() => ({ queryKey: workspaceListKey('numbers') }), []);
  const { data } = useWorkspaceQuery<PhoneNumber[]>(options);
  const { store, choose } = chosenNumberOf(workspace);
  const chosenId = useStore(store);
  const numbers = (data ?? [])
    .filter((number) => mayCallFrom(number, { userId: workspace.session.userId, role }))
    .sort((one, other) => Number(one.kind === 'personal') - Number(other.kind === 'personal'));
  const off = offline ? 'offline' : data && numbers.length === 0 ? 'noNumber' : null;
  const chosen = off ? undefined : (numbers.find(({ id }) => id === chosenId) ?? numbers[0]);
  return { numbers, chosen, off, choose };
}
