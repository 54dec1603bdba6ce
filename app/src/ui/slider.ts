import { Platform, type ViewProps } from 'react-native';

interface Slider {
  label: string;
  /** From 0 to `max`. */
  value: number;
  max: number;
  valueText: string | undefined;
  onStep(by: 1 | -1): void;
}

const steps: Record<string, 1 | -1 | undefined> = {
  increment: 1,
  ArrowRight: 1,
  ArrowDown: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowUp: -1,
};

/** Lets a screen reader or the arrow keys step through something that a finger drags. */
export function sliderProps({ label, value, max, valueText, onStep }: Slider): ViewProps {
  const step = (name: string): void => steps[name] && onStep(steps[name]);
  return {
    accessible: true,
    tabIndex: 0,
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName),
    ...(Platform.OS === 'web' && { onKeyDown: ({ key }: KeyboardEvent) => step(key) }),
  };
}
