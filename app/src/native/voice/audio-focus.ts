import { createAudioPlayer } from 'expo-audio';

/** A WAV file of one second: its header, then zeros. */
const SILENCE = `data:audio/wav;base64,UklGRqQ+AABXQVZFZm10IBAAAAABAAEAQB8AAIA+AAACABAAZGF0YYA+AAAA${'A'.repeat(21_332)}`;

/**
 * Android tells a recorder nothing when a call rings or an alarm sounds, but it does pause players. So silence is
 * played while recording, and its being paused is the signal. Returns the function that stops watching.
 */
export function watchAudioFocus(onLost: () => void): () => void {
  const player = createAudioPlayer({ uri: SILENCE }, { keepAudioSessionActive: true });
  let heard = false;
  const statuses = player.addListener('playbackStatusUpdate', (status) => {
    if (status.playing) heard = true;
    else if (heard && !status.error) onLost();
  });
  player.loop = true;
  player.play();
  return (): void => {
    statuses.remove();
    player.remove();
    player.release();
  };
}
