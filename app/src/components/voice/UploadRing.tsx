import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { TOUCH, usePalette } from '../../theme';
import { IconButton } from '../../ui';

const RADIUS = 20;
const ROUND = 2 * Math.PI * RADIUS;
const ring = { cx: TOUCH / 2, cy: TOUCH / 2, r: RADIUS, fill: 'none', strokeWidth: 3 };

interface UploadRingProps {
  /** From 0 to 1. */
  progress: number;
  onCancel(): void;
}

export function UploadRing({ progress, onCancel }: UploadRingProps): ReactElement {
  const { t } = useTranslation();
  const { onFill } = usePalette();
  return (
    <View>
      <View style={styles.ring}>
        <Svg width={TOUCH} height={TOUCH}>
          <Circle {...ring} stroke={onFill} strokeOpacity={0.3} />
          <Circle
            {...ring}
            stroke={onFill}
            strokeLinecap="round"
            strokeDasharray={[progress * ROUND, ROUND]}
          />
        </Svg>
      </View>
      <IconButton icon={X} tone="onFill" label={t('voice.cancelSend')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({ ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] } });
