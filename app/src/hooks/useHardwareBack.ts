import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { onHardwareBack } from '../native/hardware-back';

/** While its screen is in front and has a step to undo, Android's Back does that instead of leaving. */
export function useHardwareBack(stepBack: (() => void) | undefined): void {
  useFocusEffect(useCallback(() => stepBack && onHardwareBack(stepBack), [stepBack]));
}
