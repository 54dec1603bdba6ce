import type { Sound, SoundEnding, SoundRequest } from '../../lib/voice/audio-device';

/** The element's own `timeupdate` comes four times a second, which makes the waveform stutter. */
const PROGRESS_EVERY_MS = 100;

export function play({ uri, fromMs, speed, onProgress, onEnd }: SoundRequest): Sound {
  const audio = new Audio(uri);
  const progress = setInterval(() => onProgress(audio.currentTime * 1000), PROGRESS_EVERY_MS);
  let stopped = false;

  function stop(): void {
    stopped = true;
    clearInterval(progress);
    audio.removeAttribute('src');
    audio.load();
  }

  function end(ending: SoundEnding): void {
    if (stopped) return;
    stop();
    onEnd(ending);
  }

  audio.onpause = (): void => end(audio.ended ? 'finished' : 'interrupted');
  audio.onerror = (): void => end('failed');
  audio.currentTime = fromMs / 1000;
  audio.playbackRate = speed;
  audio.play().catch(() => end('failed'));
  return {
    setSpeed(next: number): void {
      audio.playbackRate = next;
    },
    stop,
  };
}
