import { randomUUID } from 'expo-crypto';
import { createStore, promisifyRequest, set } from 'idb-keyval';
import {
  type Microphone,
  SPEECH_BITS_PER_SECOND,
  type Take,
  type TakeAudio,
} from '../../lib/voice/audio-device';
import { levelOfDecibels } from '../../lib/voice/waveform';

// expo-audio's web recorder keeps everything in memory until it stops. This one saves as it goes, so a tab that
// crashes or is closed loses only the last chunk.
const CHUNK_MS = 500;
const savedChunks = createStore('staff-messaging-takes', 'chunks');

/** This tab's own takes, which need not wait for the disk. */
const ownTakes = new Map<string, { chunks: Blob[]; unlock(): void }>();
const collectedUris = new Map<string, string>();

const lockName = (takeId: string): string => `voice-take:${takeId}`;
const chunksOf = (takeId: string): IDBKeyRange => IDBKeyRange.bound([takeId, 0], [takeId, Infinity]);
const switchOff = (stream: MediaStream): void => stream.getTracks().forEach((track) => track.stop());

function meterOf(stream: MediaStream): { level(): number; close(): void } {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  return {
    level(): number {
      analyser.getFloatTimeDomainData(samples);
      const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
      return levelOfDecibels(10 * Math.log10(power));
    },
    close: (): void => void context.close(),
  };
}

function record(stream: MediaStream, onLost: () => void): Take {
  const id = randomUUID();
  const chunks: Blob[] = [];
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: SPEECH_BITS_PER_SECOND });
  const stopped = new Promise((resolve) => recorder.addEventListener('stop', resolve));
  recorder.addEventListener('dataavailable', ({ data }) => {
    // A full disk costs only the recovery after a crash; the copy in memory is complete.
    set([id, chunks.push(data)], data, savedChunks).catch(() => undefined);
  });
  recorder.onstop = onLost;
  for (const track of stream.getTracks()) track.onmute = onLost;
  recorder.start(CHUNK_MS);
  const startedAt = performance.now();
  const erased = new Promise<void>((unlock) => ownTakes.set(id, { chunks, unlock }));
  void navigator.locks.request(lockName(id), () => erased);
  let meter: ReturnType<typeof meterOf> | undefined;
  return {
    id,
    read(): ReturnType<Take['read']> {
      // Made at the first reading, since an audio context is slow enough to delay the start.
      meter ??= meterOf(stream);
      return { durationMs: Math.round(performance.now() - startedAt), level: meter.level() };
    },
    async stop(): Promise<void> {
      recorder.onstop = null;
      recorder.stop();
      await stopped;
      switchOff(stream);
      meter?.close();
    },
  };
}

const savedChunksOf = (takeId: string): Promise<Blob[]> =>
  savedChunks('readonly', (store) => promisifyRequest<Blob[]>(store.getAll(chunksOf(takeId))));

export const microphone: Microphone = {
  async askPermission(): Promise<boolean> {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    if (state === 'granted') return true;
    try {
      switchOff(await navigator.mediaDevices.getUserMedia({ audio: true }));
      return true;
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') return false;
      throw error;
    }
  },
  async open(onLost: () => void): Promise<Take> {
    // Nothing plays while recording, so there is no echo to cancel.
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: { channelCount: 1, echoCancellation: false },
    });
    try {
      return record(stream, onLost);
    } catch (error) {
      switchOff(stream);
      throw error;
    }
  },
  async isTakenElsewhere(takeId: string): Promise<boolean> {
    if (ownTakes.has(takeId)) return false;
    return navigator.locks.request(lockName(takeId), { ifAvailable: true }, (lock) => lock === null);
  },
  async collect(takeId: string): Promise<TakeAudio | null> {
    const chunks = ownTakes.get(takeId)?.chunks ?? (await savedChunksOf(takeId));
    const [mime = ''] = chunks[0]?.type.split(';') ?? [];
    const audio = new Blob(chunks, { type: mime });
    if (audio.size === 0) return null;
    const uri = collectedUris.get(takeId) ?? URL.createObjectURL(audio);
    collectedUris.set(takeId, uri);
    return { uri, mime, extension: mime.replace(/^.*\//, '.') };
  },
  async erase(takeId: string): Promise<void> {
    URL.revokeObjectURL(collectedUris.get(takeId) ?? '');
    collectedUris.delete(takeId);
    ownTakes.get(takeId)?.unlock();
    ownTakes.delete(takeId);
    await savedChunks('readwrite', (store) => promisifyRequest(store.delete(chunksOf(takeId))));
  },
};
