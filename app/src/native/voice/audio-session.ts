import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

type Purpose = 'recording' | 'playing';

const holders = new Set<{ purpose: Purpose }>();
let applied: Purpose | null = null;
let changes: Promise<void> = Promise.resolve();

/** Reads what is wanted only when its turn comes, so a stop followed at once by a start changes nothing. */
async function apply(): Promise<void> {
  const purposes = [...holders].map((holder) => holder.purpose);
  const wanted = purposes.includes('recording') ? 'recording' : (purposes[0] ?? null);
  if (wanted === applied) return;
  applied = null;
  if (wanted) {
    await setAudioModeAsync({
      allowsRecording: wanted === 'recording',
      playsInSilentMode: true,
      // Under 'doNotMix', Android would report every notification's chime as an interruption.
      interruptionMode: wanted === 'recording' && Platform.OS === 'android' ? 'duckOthers' : 'doNotMix',
    });
  }
  await setIsAudioActiveAsync(wanted !== null);
  applied = wanted;
}

function change(): Promise<void> {
  const result = changes.then(apply);
  changes = result.catch(() => undefined);
  return result;
}

/** The app has one audio session. Once nobody holds it, other apps' sound may carry on. */
export function holdAudioSession(purpose: Purpose): { ready: Promise<void>; release(): void } {
  const holder = { purpose };
  holders.add(holder);
  return {
    ready: change(),
    release(): void {
      holders.delete(holder);
      void change();
    },
  };
}

export function audioSessionSettled(): Promise<void> {
  return changes;
}
