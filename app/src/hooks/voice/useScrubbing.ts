import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

const DRAG_SLOP = 6;

export interface Scrubbing {
  /** Where the finger is, from 0 to 1, while it is down. */
  share: number | null;
  handlers: ViewProps;
}

/** A tap or a sideways drag along a track. The list may take the touch over until it has moved sideways. */
export function useScrubbing(width: number, onSeek: (share: number) => void): Scrubbing {
  const [share, setShare] = useState<number | null>(null);
  const touch = useRef({ trackX: 0, downX: 0, dragging: false });
  const shareAt = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.min(1, Math.max(0, (nativeEvent.pageX - touch.current.trackX) / width));

  return {
    share,
    handlers: {
      onStartShouldSetResponder: () => width > 0,
      onResponderGrant({ nativeEvent: { pageX, locationX } }) {
        touch.current = { trackX: pageX - locationX, downX: pageX, dragging: false };
      },
      onResponderMove(event) {
        touch.current.dragging ||= Math.abs(event.nativeEvent.pageX - touch.current.downX) > DRAG_SLOP;
        if (touch.current.dragging) setShare(shareAt(event));
      },
      onResponderTerminationRequest: () => !touch.current.dragging,
      onResponderTerminate: () => setShare(null),
      onResponderRelease(event) {
        onSeek(shareAt(event));
        setShare(null);
      },
    },
  };
}
