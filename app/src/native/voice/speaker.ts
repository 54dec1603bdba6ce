import { type AudioPlayer, createAudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { adtsFrom } from '../../lib/voice/adts';
import type { Sound, SoundEnding, SoundRequest } from '../../lib/voice/audio-device';
import { holdAudioSession } from './audio-session';
import { recordingFormat } from './recording-format';

const PROGRESS_EVERY_MS = 100;

/** Android's player can't seek in ADTS, so our own recordings are played from a copy that starts at that place. */
function excerptOf(uri: string, fromMs: number): File {
  const excerpt = new File(Paths.cache, `voice-excerpt${recordingFormat.extension}`);
  excerpt.create({ overwrite: true });
  excerpt.write(adtsFrom(new File(uri).bytesSync(), recordingFormat.sampleRate, fromMs));
  return excerpt;
}

export function play({ uri, fromMs, speed: firstSpeed, onProgress, onEnd }: SoundRequest): Sound {
  const session = holdAudioSession('playing');
  let speed = firstSpeed;
  let player: AudioPlayer | undefined;
  let excerpt: File | undefined;
  let stopped = false;

  function stop(): void {
    if (stopped) return;
    stopped = true;
    player?.pause();
    player?.remove();
    player?.release();
    if (excerpt?.exists) excerpt.delete();
    session.release();
  }

  function end(ending: SoundEnding): void {
    if (stopped) return;
    stop();
    onEnd(ending);
  }

  async function begin(loaded: AudioPlayer): Promise<void> {
    if (fromMs > 0 && !excerpt) await loaded.seekTo(fromMs / 1000, 0, 0);
    if (stopped) return;
    loaded.setPlaybackRate(speed, 'high');
    loaded.play();
  }

  function load(): void {
    if (stopped) return;
    if (fromMs > 0 && uri.endsWith(recordingFormat.extension)) excerpt = excerptOf(uri, fromMs);
    // Left to itself, iOS ends the session 100 ms after a pause, which would cut a recording begun since.
    const created = createAudioPlayer(
      { uri: excerpt?.uri ?? uri },
      { updateInterval: PROGRESS_EVERY_MS, keepAudioSessionActive: true },
    );
    player = created;
    let stage: 'loading' | 'starting' | 'playing' = 'loading';
    const beginOnce = (): void => {
      if (stage !== 'loading') return;
      stage = 'starting';
      begin(created).catch(() => end('failed'));
    };
    created.addListener('playbackStatusUpdate', (status) => {
      if (stopped) return;
      if (status.error) return end('failed');
      if (status.didJustFinish) return end('finished');
      if (status.isLoaded) beginOnce();
      if (status.playing) {
        stage = 'playing';
        onProgress((excerpt ? fromMs : 0) + status.currentTime * 1000);
      } else if (stage === 'playing' && !status.isBuffering) {
        // iOS reports the pause at the end of the file before it reports the end.
        const atEnd =
          status.duration > 0 && (status.duration - status.currentTime) * 1000 < PROGRESS_EVERY_MS;
        end(atEnd ? 'finished' : 'interrupted');
      }
    });
    if (created.isLoaded) beginOnce();
  }

  session.ready.then(load).catch(() => end('failed'));
  return {
    setSpeed(next: number): void {
      speed = next;
      if (!stopped) player?.setPlaybackRate(next, 'high');
    },
    stop,
  };
}
