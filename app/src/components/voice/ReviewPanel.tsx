import Headphones from 'lucide-react-native/icons/headphones';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDraftPlayback } from '../../hooks/voice/useDraftPlayback';
import { useVoice } from '../../hooks/voice/useVoice';
import type { Draft } from '../../state/drafts';
import { radius, space, themedStyles } from '../../theme';
import { Button } from '../../ui';
import { Panel } from './Panel';
import { PlayButton } from './PlayButton';
import { positionText } from './position-text';
import { Scrubber } from './Scrubber';

interface ReviewPanelProps {
  draft: Draft;
  /** The note can then be heard and deleted, but not sent or added to. */
  windowClosed: boolean;
}

export function ReviewPanel({ draft, windowClosed }: ReviewPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { recorder } = useVoice();
  const { workspaceId, conversationId, durationMs = 0, waveform } = draft;
  const playback = useDraftPlayback(draft);

  return (
    <Panel
      conversationId={conversationId}
      canSend={!windowClosed}
      icon={Headphones}
      title={windowClosed ? t('voice.kept') : t('voice.review')}
      detail={playback.failed ? t('voice.unplayable') : positionText(playback.positionMs, durationMs)}
      action={
        <Button
          variant="secondary"
          pill
          small
          icon={Mic}
          label={t('voice.keepRecording')}
          disabled={windowClosed}
          onPress={() => recorder.start({ workspaceId, conversationId }, 'locked')}
          style={styles.more}
        />
      }
    >
      <View style={styles.player}>
        <PlayButton playback={playback} />
        <Scrubber
          waveform={waveform}
          durationMs={durationMs}
          positionMs={playback.positionMs}
          tone="accent"
          onSeek={playback.seek}
        />
      </View>
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    paddingEnd: space.md,
    borderRadius: radius.round,
    backgroundColor: palette.accentWash,
  },
  more: { flexShrink: 1 },
}));
