import { createContext, use, type Context } from 'react';
import type { Engines } from '../state/engines';
import type { UserSession, WorkspaceSession } from '../state/sessions';

export const EnginesContext = createContext<Engines | null>(null);
export const UserSessionContext = createContext<UserSession | null>(null);
export const WorkspaceSessionContext = createContext<WorkspaceSession | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('This part of the app must be below the sign-in gate');
  return value;
}

export function useEngines(): Engines {
  return useProvided(EnginesContext);
}

export function useUserSession(): UserSession {
  return useProvided(UserSessionContext);
}

export function useWorkspaceSession(): WorkspaceSession {
  return useProvided(WorkspaceSessionContext);
}
