import { useStore } from 'zustand';
import { useUserSession } from '../../auth/contexts';
import type { CallsState } from '../../state/calls/call-state';
import { callsOf, type Calls } from '../../state/calls/calls';

export function useCalls(): Calls {
  return callsOf(useUserSession());
}

export function useCallsState<Part>(select: (state: CallsState) => Part): Part {
  return useStore(useCalls().store, select);
}
