import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUploadProgress } from '../../hooks/useUploadProgress';
import { useRowPlayback } from '../../hooks/voice/useRowPlayback';
import { useVoice } from '../../hooks/voice/useVoice';
import { percentText } from '../../i18n/format';
import type { ThreadRow } from '../../state/thread-rows';
import { radius, space, themedStyles, TOUCH } from '../../theme';
import { Txt } from '../../ui';
import { bubbleLook } from '../thread/bubble-look';
import { MessageStamp } from '../thread/MessageStamp';
import { MessageText } from '../thread/MessageText';
import { PlayButton } from './PlayButton';
import { positionText } from './position-text';
import { Scrubber } from './Scrubber';
import { SpeedPill } from './SpeedPill';
import { UploadRing } from './UploadRing';

export function VoiceBubble({ row }: { row: ThreadRow }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { recorder } = useVoice();
  const playback = useRowPlayback(row);
  const progress = useUploadProgress(row.clientId);
  const { attachment, pending } = row;
  const audio = attachment ?? pending?.media;
  const durationMs = audio?.durationMs ?? 0;
  const look = bubbleLook(row);

  function status(): string {
    if (!audio) return row.errorCode ? t('voice.unavailable') : t('common.loading');
    if (playback.failed) return t('voice.unplayable');
    if (progress !== null && !playback.playing)
      return t('voice.uploading', { percent: percentText(progress) });
    return positionText(playback.positionMs, durationMs);
  }

  return (
    <View style={styles.note}>
      <View style={styles.controls}>
        <PlayButton
          playback={playback}
          inverted={look.inverted}
          waiting={!audio && !row.errorCode}
          disabled={!audio}
        />
        <Scrubber
          waveform={audio?.waveform}
          durationMs={durationMs}
          positionMs={playback.positionMs}
          tone={look.link}
          bright={playback.unplayed}
          onSeek={playback.seek}
        />
        {playback.playing && <SpeedPill tone={look.link} />}
        {pending && !pending.errorCode && !playback.playing && (
          <UploadRing progress={progress ?? 0} onCancel={() => recorder.cancelSend(pending)} />
        )}
      </View>
      {row.body ? <MessageText body={row.body} look={look} /> : null}
      <View style={styles.details}>
        <View style={styles.status}>
          <Txt variant="micro" weight={600} tone={playback.unplayed ? look.link : look.faint} tabular>
            {status()}
          </Txt>
          {audio && playback.unplayed && (
            <View accessible role="img" aria-label={t('voice.unplayed')} style={styles.dot} />
          )}
        </View>
        <MessageStamp row={row} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  note: { width: 252, maxWidth: '100%' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginStart: -space.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingStart: TOUCH + space.xs,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: palette.accent },
}));
