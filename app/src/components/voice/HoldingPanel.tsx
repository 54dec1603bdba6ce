import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { BAR_GROWTH, radius, shadow, space, themedStyles, TOUCH } from '../../theme';
import { Icon, Txt } from '../../ui';
import { LiveLevel } from './LiveLevel';
import { usePanelStyles } from './Panel';
import { CANCEL_DISTANCE, slide } from './slide';

const MICROPHONE = 72;

const fading = {
  opacity: slide.x.interpolate({
    inputRange: [-CANCEL_DISTANCE, 0, CANCEL_DISTANCE],
    outputRange: [0, 1, 0],
  }),
  transform: [{ translateX: Animated.multiply(slide.x, 0.5) }],
};

/** Drawn over the composer, whose button has to stay in place to go on following the finger. */
export function HoldingPanel(): ReactElement {
  const { t } = useTranslation();
  const panel = usePanelStyles();
  const styles = useStyles();
  return (
    <View style={styles.cover}>
      <View style={[panel.card, panel.recording, styles.card]}>
        <View style={styles.level}>
          <LiveLevel />
        </View>
        <View style={styles.cancel}>
          <Icon glyph={Trash} tone="danger" />
          <Animated.View style={[styles.hint, fading]}>
            <Icon glyph={ChevronsLeft} size={16} mirror />
            <Txt
              variant="control"
              tone="inkSoft"
              numberOfLines={2}
              maxFontSizeMultiplier={BAR_GROWTH}
              style={styles.words}
            >
              {t('voice.slideToCancel')}
            </Txt>
          </Animated.View>
        </View>
      </View>
      <View style={styles.lock}>
        <Icon glyph={LockOpen} size={18} />
        <Txt variant="micro" weight={600} tone="inkSoft" center allowFontScaling={false}>
          {t('voice.slideToLock')}
        </Txt>
        <Icon glyph={ChevronsUp} size={18} tone="accent" />
      </View>
      <Animated.View style={[styles.microphone, { transform: slide.getTranslateTransform() }]}>
        <Icon glyph={Mic} size={28} tone="onFill" />
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  cover: { position: 'absolute', inset: 0, pointerEvents: 'none', userSelect: 'none' },
  card: { flex: 1, gap: 0, justifyContent: 'flex-end', paddingEnd: MICROPHONE },
  level: { flex: 1, justifyContent: 'center' },
  words: { flexShrink: 1 },
  cancel: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', paddingStart: space.md },
  hint: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  lock: {
    position: 'absolute',
    end: 14,
    bottom: 108,
    width: 68,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: palette.edge,
    backgroundColor: palette.panel,
    boxShadow: shadow.soft,
  },
  microphone: {
    position: 'absolute',
    end: space.md,
    bottom: space.md,
    width: MICROPHONE,
    height: MICROPHONE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.dangerFill,
    boxShadow: `0 0 0 6px ${palette.dangerFill}40, 0 0 0 12px ${palette.dangerFill}1a`,
  },
}));
