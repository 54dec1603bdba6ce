import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, Platform, type GestureResponderEvent, type HostInstance } from 'react-native';

/** Screens that are mounted together may each show the same news, such as being offline. */
const justSaid = new Set<string>();

/** VoiceOver has no live regions, and neither phone speaks an alert's role. A browser does both by itself. */
export function announce(text: string): void {
  if (Platform.OS === 'web' || justSaid.has(text)) return;
  justSaid.add(text);
  setTimeout(() => justSaid.delete(text));
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Speaks a text when it appears and when its words change, but not at each step of a countdown or a count. */
export function useAnnouncement(text: string | undefined): void {
  const speak = useEffectEvent(() => text && announce(text));
  const words = text?.replace(/\p{Nd}/gu, '');
  useEffect(() => void speak(), [words]);
}

export function moveReaderTo(view: HostInstance | null): void {
  if (view?.isConnected) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

let lastPressed: HostInstance | null = null;

export function notePressed({ currentTarget }: GestureResponderEvent): void {
  lastPressed = currentTarget;
}

/** When an overlay goes, VoiceOver starts again from the top of the screen unless it is sent back to the opener. */
export function useReturnToOpener(): void {
  const [opener] = useState(() => lastPressed);
  useEffect(() => () => (Platform.OS === 'ios' ? moveReaderTo(opener) : undefined), [opener]);
}
