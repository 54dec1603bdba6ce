import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, space, usePalette } from '../theme';

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses the bones inside it, unless the person has asked for less motion. */
export function Skeleton({ style, children }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const still = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (!still) opacity.set(withRepeat(withTiming(0.45, { duration: 700 }), -1, true));
  }, [opacity, still]);
  const pulsing = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[style, pulsing]}>
      {children}
    </Animated.View>
  );
}

interface BoneProps {
  width?: DimensionValue;
  height?: number;
  round?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Bone({ width = '100%', height = 12, round, style }: BoneProps): ReactElement {
  const backgroundColor = usePalette().disabledFill;
  return (
    <View
      style={[{ width, height, backgroundColor, borderRadius: round ? radius.round : radius.card }, style]}
    />
  );
}

export function RowsSkeleton({ rows = 7 }: { rows?: number }): ReactElement {
  return (
    <Skeleton style={styles.rows}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={styles.row}>
          <Bone width={48} height={48} round />
          <View style={styles.lines}>
            <Bone width={row % 2 === 0 ? '45%' : '60%'} height={14} />
            <Bone width="85%" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  rows: { flexShrink: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
  },
  lines: { flex: 1, gap: 10 },
});
