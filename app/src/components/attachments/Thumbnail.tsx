import Picture from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { useMediaUri } from '../../hooks/useMediaUri';
import type { ThreadRow } from '../../state/thread-rows';
import { radius, space, themedStyles } from '../../theme';
import { Icon, IconDisc, Tap } from '../../ui';

interface ThumbnailProps {
  row: ThreadRow;
  onPress: () => void;
}

/** A photo, or a video's first frame. It takes its shape before the picture arrives, so that the thread doesn't jump. */
export function Thumbnail({ row, onPress }: ThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uri, loading } = useMediaUri(row, 'preview');
  const video = row.type === 'video';
  const { width, height } = row.attachment ?? row.pending?.media ?? {};
  const aspectRatio = width && height ? Math.min(2, Math.max(0.75, width / height)) : 1;
  return (
    <Tap
      aria-label={video ? t('files.play') : t('files.view')}
      onPress={onPress}
      style={[styles.frame, { aspectRatio }]}
    >
      {!video && (loading ? <ActivityIndicator /> : <Icon glyph={Picture} size={28} tone="inkFaint" />)}
      {uri ? <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} /> : null}
      {video && <IconDisc glyph={Play} size={48} />}
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    width: 220,
    maxWidth: '100%',
    marginVertical: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: palette.well,
  },
}));
