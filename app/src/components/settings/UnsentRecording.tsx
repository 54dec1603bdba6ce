import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftPlayback } from '../../hooks/voice/useDraftPlayback';
import type { UnsentItem } from '../../state/unsent';
import { FieldError } from '../../ui';
import { NotePlayer } from '../voice/NotePlayer';

interface UnsentRecordingProps {
  item: UnsentItem;
  durationMs: number;
}

export function UnsentRecording({ item, durationMs }: UnsentRecordingProps): ReactElement {
  const { t } = useTranslation();
  const playback = useDraftPlayback(item);
  return (
    <>
      <NotePlayer playback={playback} durationMs={durationMs} waveform={item.waveform} />
      <FieldError error={playback.failed ? t('voice.unplayable') : undefined} />
    </>
  );
}
