import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Playback } from '../../hooks/voice/usePlayback';
import { radius, space, themedStyles } from '../../theme';
import { PlayButton } from './PlayButton';
import { Scrubber } from './Scrubber';

interface NotePlayerProps {
  playback: Playback;
  durationMs: number;
  waveform: number[] | undefined;
}

/** The player for a recording that has not been sent. */
export function NotePlayer({ playback, durationMs, waveform }: NotePlayerProps): ReactElement {
  const styles = useStyles();
  return (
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
}));
