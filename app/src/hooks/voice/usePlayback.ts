import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Playable } from '../../state/voice/player';
import { useVoice } from './useVoice';

export interface Playback {
  playing: boolean;
  loading: boolean;
  failed: boolean;
  unplayed: boolean;
  positionMs: number;
  toggle(): void;
  seek(positionMs: number): void;
}

/** Follows one note only, so that its playing renders no other. */
export function usePlayback(note: Playable): Playback {
  const { player } = useVoice();
  const { id, inbound = false } = note;
  const state = useStore(
    player.store,
    useShallow(({ current, positions, played, failedId }) => ({
      playing: current?.id === id,
      loading: current?.id === id && current.loading,
      failed: failedId === id,
      unplayed: inbound && played !== null && !played.has(id),
      positionMs: positions[id] ?? 0,
    })),
  );
  return {
    ...state,
    toggle: () => (state.playing ? player.pause() : player.play(note)),
    seek: (positionMs) => player.seek(id, positionMs),
  };
}
