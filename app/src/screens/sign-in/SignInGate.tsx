import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  EnginesContext,
  useEngines,
  UserSessionContext,
  useUserSession,
  WorkspaceSessionContext,
} from '../../auth/contexts';
import { useLanguageOnAccount } from '../../hooks/useLanguage';
import { useVoice } from '../../hooks/voice/useVoice';
import { serverAddressProblem } from '../../lib/server-address';
import { thisDevice } from '../../native/this-device';
import { startEngines, type Engines } from '../../state/engines';
import { CallHost } from '../calls/CallHost';
import { SignInScreens } from './SignInScreens';
import { StartProblemScreen } from './StartProblemScreen';
import { WorkspacePickerScreen } from './WorkspacePickerScreen';

interface GateProps {
  children: ReactNode;
}

function WorkspaceGate({ children }: GateProps): ReactElement {
  // Starting it here recovers a recording that a crash cut off, before anything can list or wipe the drafts.
  useVoice();
  useLanguageOnAccount();
  const workspace = useStore(useUserSession().workspaces.store, ({ current }) => current);
  if (!workspace) return <WorkspacePickerScreen />;
  return <WorkspaceSessionContext value={workspace}>{children}</WorkspaceSessionContext>;
}

function UserGate({ children }: GateProps): ReactElement | null {
  const { signIn } = useEngines();
  const state = useStore(signIn.store);
  switch (state.phase) {
    case 'starting':
      return null;
    case 'unreadable':
      return <StartProblemScreen problem="unreadable" onRetry={() => void signIn.restore()} />;
    case 'signedOut':
      return <SignInScreens ending={state.ending} lastEmail={state.email} />;
    case 'signedIn':
      return (
        <UserSessionContext key={state.signInId} value={state.session}>
          <CallHost>
            <WorkspaceGate>{children}</WorkspaceGate>
          </CallHost>
        </UserSessionContext>
      );
  }
}

const device = thisDevice();
const addressProblem = serverAddressProblem(device.serverUrl, __DEV__);
// Started with the module, so that storage is read while the fonts load.
const engines: Engines | null = addressProblem ? null : startEngines(device);

/** Shows its children only to a signed-in member of a workspace. */
export function SignInGate({ children }: GateProps): ReactElement {
  if (addressProblem) return <StartProblemScreen problem={addressProblem} />;
  return (
    <EnginesContext value={engines}>
      <UserGate>{children}</UserGate>
    </EnginesContext>
  );
}
