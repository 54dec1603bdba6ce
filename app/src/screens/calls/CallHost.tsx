import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { CallBarHeight } from '../../components/calls/bar-height';
import { CallBar } from '../../components/calls/CallBar';
import { CallNotices } from '../../components/calls/CallNotices';
import { CallStage } from '../../components/calls/CallStage';
import { useCallsState } from '../../hooks/calls/useCalls';
import { HeldCallScreen } from './HeldCallScreen';
import { RingingScreen } from './RingingScreen';

/** Shows calls over its children, which are all of a signed-in person's screens. */
export function CallHost({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const held = useCallsState((state) => state.held);
  const ringing = useCallsState((state) => state.ringing.find(({ id }) => id !== state.held?.id));
  const [minimisedId, setMinimisedId] = useState<string>();
  const [barHeight, setBarHeight] = useState(0);
  const minimise = (): void => setMinimisedId(held?.id);
  const inBar = held !== null && held.id === minimisedId;
  const onStage = ringing !== undefined || (held !== null && !inBar);
  const insets = useSafeAreaInsets();
  const belowBar = useMemo(() => (inBar ? { ...insets, top: 0 } : insets), [inBar, insets]);

  return (
    <>
      {inBar && <CallBar call={held} onHeight={setBarHeight} onOpen={() => setMinimisedId(undefined)} />}
      <SafeAreaInsetsContext value={belowBar}>
        <CallBarHeight value={inBar ? barHeight : 0}>{children}</CallBarHeight>
      </SafeAreaInsetsContext>
      {onStage ? (
        <CallStage label={held ? t('calls.company') : t('notifications.incoming')} onBack={minimise}>
          {held ? (
            <HeldCallScreen key={held.id} call={held} second={ringing} onMinimise={minimise} />
          ) : (
            ringing && <RingingScreen call={ringing} />
          )}
          {/* Inside, so that a dialog opens above the call. */}
          <CallNotices />
        </CallStage>
      ) : (
        <CallNotices />
      )}
    </>
  );
}
