import type { CallAudio, CallDevice, MediaHealth, MediaRequest } from '../src/lib/calls/call-device';
import { fakeMedia, type FakeMedia } from '../src/lib/calls/fake-media';

/** A phone's microphone, bell and dialler, which a test can read. */
export class CallHardware implements CallDevice {
  microphoneAllowed = true;
  bell: 'aloud' | 'gently' | null = null;
  audio: { ringback: boolean; speaker: boolean } | null = null;
  mostOpen = 0;
  report: (health: MediaHealth) => void = () => undefined;
  readonly media: FakeMedia[] = [];
  readonly dialled: string[] = [];

  get idle(): boolean {
    return !this.bell && !this.audio && this.media.every(({ closed }) => closed);
  }

  async askMicrophone(): Promise<boolean> {
    return this.microphoneAllowed;
  }

  async openMedia({ onHealth }: MediaRequest): Promise<FakeMedia> {
    const media = fakeMedia('our description');
    this.media.push(media);
    this.report = onHealth;
    this.mostOpen = Math.max(this.mostOpen, this.media.filter(({ closed }) => !closed).length);
    return media;
  }

  ring(style: 'aloud' | 'gently'): () => void {
    this.bell = style;
    return () => void (this.bell = null);
  }

  takeAudio(): CallAudio {
    const audio = { ringback: false, speaker: false };
    this.audio = audio;
    return {
      setRingback: (on) => void (audio.ringback = on),
      setSpeaker: (on) => void (audio.speaker = on),
      release: () => void (this.audio = null),
    };
  }

  async openDialler(e164: string): Promise<void> {
    this.dialled.push(e164);
  }
}
