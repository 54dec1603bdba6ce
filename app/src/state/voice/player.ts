import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../../lib/device';
import type { AudioDevice, Sound, SoundEnding } from '../../lib/voice/audio-device';

const SPEEDS = [1, 1.5, 2];
const STORAGE_KEY = 'voice-player';
/** Older notes than these get their unplayed dot back. */
const PLAYED_REMEMBERED = 5000;

const remembered = z.object({ speed: z.number(), played: z.array(z.string()) });

export type PlayablePart = { uri: string; durationMs: number };

export type Playable = {
  id: string;
  /** May have to download. */
  parts(): Promise<PlayablePart[]>;
  /** A customer's note, which shows a dot until it has been played. */
  inbound?: boolean;
  /** What to play when this one finishes. */
  next?(): Playable | undefined;
};

export type PlayerState = {
  current: { id: string; loading: boolean } | null;
  /** Where each note is, or where it stopped. */
  positions: Readonly<Record<string, number | undefined>>;
  speed: number;
  /** Null until read from storage. */
  played: ReadonlySet<string> | null;
  failedId: string | null;
};

export type Player = {
  store: StoreApi<PlayerState>;
  play(note: Playable): void;
  pause(): void;
  seek(id: string, positionMs: number): void;
  cycleSpeed(): void;
};

export function createPlayer(storage: KeyValueStore, audio: AudioDevice): Player {
  const store = createStore<PlayerState>(() => ({
    current: null,
    positions: {},
    speed: 1,
    played: null,
    failedId: null,
  }));
  let active: { note: Playable; parts?: PlayablePart[]; sound?: Sound } | null = null;

  const restored = storage
    .get(STORAGE_KEY)
    .then((text) => remembered.parse(JSON.parse(text ?? '')))
    .catch(() => ({ speed: 1, played: [] }))
    .then(({ speed, played }) => store.setState({ speed, played: new Set(played) }));

  function remember(): void {
    const { speed, played } = store.getState();
    const value = JSON.stringify({ speed, played: [...(played ?? [])].slice(-PLAYED_REMEMBERED) });
    // Losing this costs a dot or a preference, which is not worth an error.
    storage.set(STORAGE_KEY, value).catch(() => undefined);
  }

  const place = (id: string, positionMs: number | undefined): void =>
    store.setState(({ positions }) => ({ positions: { ...positions, [id]: positionMs } }));

  function pause(): void {
    if (!active) return;
    active.sound?.stop();
    active = null;
    store.setState({ current: null });
  }

  function markPlayed({ id, inbound }: Playable): void {
    const { played } = store.getState();
    if (!inbound || played?.has(id)) return;
    store.setState({ played: new Set(played).add(id) });
    remember();
  }

  function end(note: Playable, ending: SoundEnding): void {
    pause();
    if (ending === 'failed') store.setState({ failedId: note.id });
    if (ending !== 'finished') return;
    markPlayed(note);
    place(note.id, undefined);
    const next = note.next?.();
    if (next) play(next);
  }

  function soundFrom(positionMs: number): void {
    if (!active?.parts) return;
    const { note, parts } = active;
    active.sound?.stop();
    let startMs = 0;
    for (const { uri, durationMs } of parts) {
      const endMs = startMs + durationMs;
      if (positionMs < endMs) {
        active.sound = audio.play({
          uri,
          fromMs: positionMs - startMs,
          speed: store.getState().speed,
          onProgress(withinMs: number): void {
            markPlayed(note);
            place(note.id, Math.min(startMs + withinMs, endMs - 1));
          },
          onEnd: (ending: SoundEnding): void =>
            ending === 'finished' ? soundFrom(endMs) : end(note, ending),
        });
        return;
      }
      startMs = endMs;
    }
    end(note, 'finished');
  }

  function play(note: Playable): void {
    pause();
    const mine: NonNullable<typeof active> = { note };
    active = mine;
    store.setState({ current: { id: note.id, loading: true }, failedId: null });
    Promise.all([note.parts(), restored]).then(
      ([parts]) => {
        if (active !== mine) return;
        mine.parts = parts;
        store.setState({ current: { id: note.id, loading: false } });
        const totalMs = parts.reduce((sum, part) => sum + part.durationMs, 0);
        const positionMs = store.getState().positions[note.id] ?? 0;
        soundFrom(positionMs < totalMs ? positionMs : 0);
      },
      () => active === mine && end(note, 'failed'),
    );
  }

  return {
    store,
    play,
    pause,
    seek(id: string, positionMs: number): void {
      place(id, positionMs);
      if (active?.note.id === id) soundFrom(positionMs);
    },
    cycleSpeed(): void {
      const speed = SPEEDS[(SPEEDS.indexOf(store.getState().speed) + 1) % SPEEDS.length] ?? 1;
      store.setState({ speed });
      active?.sound?.setSpeed(speed);
      remember();
    },
  };
}
