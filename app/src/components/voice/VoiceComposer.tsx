import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useDraft } from '../../hooks/useDraft';
import { useVoice } from '../../hooks/voice/useVoice';
import { HoldingPanel } from './HoldingPanel';
import { LockedPanel } from './LockedPanel';
import { RecorderNotices } from './RecorderNotices';
import { ReviewPanel } from './ReviewPanel';

interface VoiceComposerProps {
  conversationId: string;
  windowClosed: boolean;
  /** The composer, or what replaces it once the reply window has closed. */
  children: ReactNode;
}

/** Puts the recorder in the composer's place while there is a recording or a draft of one. */
export function VoiceComposer({ conversationId, windowClosed, children }: VoiceComposerProps): ReactElement {
  const { recorder, player } = useVoice();
  const grip = useStore(recorder.store, ({ recording }) =>
    recording?.conversationId === conversationId ? recording.grip : null,
  );
  const leaving = useStore(recorder.store, (state) => state.leaving[conversationId]);
  const draft = useDraft(conversationId, 'voice');
  const reviewed = grip || leaving ? undefined : draft;

  useFocusEffect(
    useCallback(
      () => (): void => {
        recorder.leave(conversationId);
        player.pause();
      },
      [recorder, player, conversationId],
    ),
  );
  useEffect(() => {
    if (windowClosed && grip) recorder.pause();
  }, [recorder, windowClosed, grip]);

  return (
    <>
      {!grip && <RecorderNotices conversationId={conversationId} />}
      {grip === 'locked' && <LockedPanel conversationId={conversationId} />}
      {reviewed && <ReviewPanel draft={reviewed} windowClosed={windowClosed} />}
      <View style={(grip === 'locked' || (reviewed && !windowClosed)) && styles.hidden}>
        {children}
        {grip === 'held' && <HoldingPanel />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
