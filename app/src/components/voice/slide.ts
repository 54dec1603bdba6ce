import { Animated } from 'react-native';

export const CANCEL_DISTANCE = 96;
export const LOCK_DISTANCE = 72;

/** How far the finger has moved on the screen since it pressed the microphone. Only one is ever held. */
export const slide = new Animated.ValueXY();
