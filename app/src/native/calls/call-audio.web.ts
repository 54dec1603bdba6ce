import { Asset } from 'expo-asset';
import type { CallAudio, CallDevice } from '../../lib/calls/call-device';
import { bestEffort } from '../../lib/lifetime';
import { farEnd } from './far-end.web';

const ringtone: number = require('../../../assets/sounds/incallmanager_ringtone.mp3');
const ringback: number = require('../../../assets/sounds/incallmanager_ringback.mp3');

/** A browser has no earpiece, so Speaker only makes the call louder. */
const QUIETER = 0.6;
const GENTLE = 0.1;

function loop(tone: number, volume = 1): () => void {
  const audio = Object.assign(new Audio(Asset.fromModule(tone).uri), { loop: true, volume });
  // A browser keeps a page silent until it has been clicked.
  bestEffort(audio.play());
  return () => audio.pause();
}

export const ring: CallDevice['ring'] = (style) => loop(ringtone, style === 'gently' ? GENTLE : 1);

export function takeAudio(): CallAudio {
  let stopRingback: (() => void) | undefined;
  farEnd.volume = QUIETER;
  return {
    setRingback(on): void {
      stopRingback?.();
      stopRingback = on ? loop(ringback) : undefined;
    },
    setSpeaker(on): void {
      farEnd.volume = on ? 1 : QUIETER;
    },
    release(): void {
      stopRingback?.();
      farEnd.srcObject = null;
    },
  };
}
