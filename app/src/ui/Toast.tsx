import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toaster, { type ToastConfig } from 'react-native-toast-message';
import { radius, shadow, space, themedStyles } from '../theme';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { announce } from './screen-reader';
import { Txt } from './Txt';

const kinds = {
  success: { glyph: Check, tone: 'good', wash: 'goodWash' },
  error: { glyph: CircleAlert, tone: 'danger', wash: 'dangerWash' },
  info: { glyph: Info, tone: 'accent', wash: 'accentWash' },
} as const;

interface ToastContent {
  title: string;
  body?: string;
  kind?: keyof typeof kinds;
  action?: { label: string; onPress: () => void };
}

export function toast(content: ToastContent): void {
  const visibilityTime = content.action ? 8000 : content.kind === 'error' ? 5000 : 2600;
  announce([content.title, content.body].join('\n'));
  // A sheet has its own host. Waiting lets one that is closing hand over to the screen's.
  setTimeout(() => Toaster.show({ type: 'card', props: content, visibilityTime }), 50);
}

const config: ToastConfig = { card: ({ props, isVisible }) => isVisible && <ToastCard {...props} /> };

const AT_ONCE = { type: 'timing', duration: 0 } as const;

export function ToastHost(): ReactElement {
  const animationConfig = useReducedMotion() ? AT_ONCE : undefined;
  return (
    <Toaster
      config={config}
      animationConfig={animationConfig}
      type="card"
      topOffset={useSafeAreaInsets().top + space.sm}
    />
  );
}

function ToastCard({ title, body, kind = 'success', action }: ToastContent): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.card}>
      <View style={styles.passive}>
        <IconDisc {...kinds[kind]} size={28} />
      </View>
      <View style={[styles.words, styles.passive]}>
        <Txt variant="control" weight={700}>
          {title}
        </Txt>
        {body ? (
          <Txt variant="caption" tone="inkSoft">
            {body}
          </Txt>
        ) : null}
      </View>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            Toaster.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    width: '92%',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.toast,
    borderColor: palette.edge,
    backgroundColor: palette.panel,
    boxShadow: shadow.raised,
    // It slides in over the header, where a finger may already be on Back. Only its action takes taps.
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
  words: { flex: 1, paddingVertical: 10 },
}));
