import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useShareAttachment } from '../../hooks/attachments/useShareAttachment';
import { VideoSurface } from '../../hooks/attachments/video-surface';
import { failureText } from '../../hooks/failure-text';
import { useMediaUri } from '../../hooks/useMediaUri';
import type { ThreadRow } from '../../state/thread-rows';
import { Column, Header, IconButton, LoadError, Screen, ToastHost, useReturnToOpener } from '../../ui';
import { toastLoadFailure } from './toast-load-failure';

interface FullScreenAttachmentProps {
  row: ThreadRow;
  onClose: () => void;
}

/** A photo or a video over the whole screen. */
export function FullScreenAttachment({ row, onClose }: FullScreenAttachmentProps): ReactElement {
  const { t } = useTranslation();
  const { uri, error, reload } = useMediaUri(row);
  const { share, busy } = useShareAttachment(row, toastLoadFailure);
  const title = t(row.type === 'video' ? 'inbox.kind.video' : 'inbox.kind.image');
  const actions = share && (
    <IconButton icon={Share} label={t('files.share')} disabled={busy} onPress={share} />
  );

  useReturnToOpener();

  function content(): ReactElement {
    if (!uri)
      return error ? <LoadError reason={failureText(error)} onRetry={reload} /> : <ActivityIndicator />;
    if (row.type === 'video') return <VideoSurface uri={uri} />;
    return (
      <ScrollView maximumZoomScale={4} contentContainerStyle={styles.stage}>
        <Image accessible aria-label={title} source={{ uri }} resizeMode="contain" style={styles.stage} />
      </ScrollView>
    );
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <Column onAccessibilityEscape={onClose}>
        <Screen insetBottom header={<Header title={title} onClose={onClose} actions={actions} />}>
          <View style={styles.stage}>{content()}</View>
        </Screen>
        <ToastHost />
      </Column>
    </Modal>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, justifyContent: 'center' } });
