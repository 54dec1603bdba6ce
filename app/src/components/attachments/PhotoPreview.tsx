import Picture from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { useMediaUri } from '../../hooks/useMediaUri';
import type { ThreadRow } from '../../state/thread-rows';
import { radius, space, themedStyles } from '../../theme';
import { Icon, Tap } from '../../ui';

interface PhotoPreviewProps {
  row: ThreadRow;
  onPress: () => void;
}

/** Takes its shape before the photo arrives, so that the thread doesn't jump. */
export function PhotoPreview({ row, onPress }: PhotoPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uri, loading } = useMediaUri(row);
  const { width, height } = row.attachment ?? row.pending?.media ?? {};
  const aspectRatio = width && height ? Math.min(2, Math.max(0.75, width / height)) : 1;
  return (
    <Tap aria-label={t('files.view')} onPress={onPress} style={[styles.frame, { aspectRatio }]}>
      {loading ? <ActivityIndicator /> : <Icon glyph={Picture} size={28} tone="inkFaint" />}
      {uri ? <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} /> : null}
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
