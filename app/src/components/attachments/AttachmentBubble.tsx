import FileText from 'lucide-react-native/icons/file-text';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useShareAttachment } from '../../hooks/attachments/useShareAttachment';
import { useViewer } from '../../hooks/attachments/useViewer';
import { useSend } from '../../hooks/useSend';
import { useUploadProgress } from '../../hooks/useUploadProgress';
import { percentText, sizeText } from '../../i18n/format';
import { previewText } from '../../i18n/preview';
import type { ThreadRow } from '../../state/thread-rows';
import { space, TOUCH, usePalette } from '../../theme';
import { IconDisc, Tap, Txt } from '../../ui';
import { bubbleLook } from '../thread/bubble-look';
import { toastSendFailure } from '../thread/SendFailure';
import { UploadRing } from '../voice/UploadRing';
import { FullScreenAttachment } from './FullScreenAttachment';
import { Thumbnail } from './Thumbnail';
import { toastLoadFailure } from './toast-load-failure';

/** The photo, video or file in a message. */
export function AttachmentBubble({ row }: { row: ThreadRow }): ReactElement {
  const { viewing, open, close } = useViewer(row.type === 'video');
  // The server measures a video when it makes its preview.
  const pictured = row.type === 'image' || (row.type === 'video' && !!row.attachment?.width);
  return (
    <>
      {pictured ? <Thumbnail row={row} onPress={open} /> : <FileLine row={row} onPlay={open} />}
      {row.pending && !row.pending.errorCode && <UploadLine row={row} />}
      {viewing && <FullScreenAttachment row={row} onClose={close} />}
    </>
  );
}

/** A file, or a video with no preview, which is downloaded only when it is tapped. */
function FileLine({ row, onPlay }: { row: ThreadRow; onPlay: () => void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { share, busy } = useShareAttachment(row, toastLoadFailure);
  const { type, attachment, pending } = row;
  const look = bubbleLook(row);
  const fileName = pending?.media?.files[0]?.fileName ?? null;
  const name = previewText({ type, body: null, durationMs: null, fileName, ...attachment });
  const video = type === 'video';
  return (
    <Tap
      aria-label={video ? t('files.play') : t('files.open', { name })}
      disabled={!video && (busy || !share)}
      onPress={video ? onPlay : share}
      style={styles.line}
    >
      <IconDisc glyph={video ? Play : FileText} square />
      <View style={styles.words}>
        <Txt variant="control" tone={look.text} numberOfLines={2}>
          {name}
        </Txt>
        {attachment && (
          <Txt variant="micro" tone={look.faint}>
            {sizeText(attachment.sizeBytes)}
          </Txt>
        )}
      </View>
      {busy && <ActivityIndicator color={palette[look.text]} />}
    </Tap>
  );
}

function UploadLine({ row }: { row: ThreadRow }): ReactElement {
  const { t } = useTranslation();
  const progress = useUploadProgress(row.clientId);
  const { discard } = useSend(row.conversationId);
  return (
    <View style={styles.line}>
      <UploadRing
        progress={progress ?? 0}
        onCancel={() => void discard(row.clientId).catch(toastSendFailure)}
      />
      <Txt variant="caption" tone="onFill" style={styles.words}>
        {progress === null
          ? t('thread.tick.queued')
          : t('voice.uploading', { percent: percentText(progress) })}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
