/** One unbroken run of the microphone. It can't be paused: carrying on is a new take. */
export type Take = {
  /** Finds the audio again, also after a restart. */
  id: string;
  /** How much has been recorded, and how loud it is now, from 0 to 100. */
  read(): { durationMs: number; level: number };
  /** Always gives the microphone back, and never rejects. */
  stop(): Promise<void>;
};

export type TakeAudio = { uri: string; mime: string; extension: string };

export type Microphone = {
  /** Shows the system's prompt if it has to. */
  askPermission(): Promise<boolean>;
  /** `onLost` means that the system took the microphone away; the take must still be stopped. */
  open(onLost: () => void): Promise<Take>;
  /** True while another browser tab is still recording this take. */
  isTakenElsewhere(takeId: string): Promise<boolean>;
  /** What a stopped or crashed take left behind, or null if that is nothing. */
  collect(takeId: string): Promise<TakeAudio | null>;
  erase(takeId: string): Promise<void>;
};

export type SoundEnding = 'finished' | 'interrupted' | 'failed';

export type SoundRequest = {
  uri: string;
  fromMs: number;
  speed: number;
  onProgress(positionMs: number): void;
  /** Not called after `stop`. */
  onEnd(ending: SoundEnding): void;
};

/** One run of the speaker. Pausing and seeking stop it, so the system has nothing to resume by itself. */
export type Sound = { setSpeed(speed: number): void; stop(): void };

export type Cue = 'start' | 'lock' | 'send' | 'delete' | 'warning';

export type AudioDevice = {
  microphone: Microphone;
  play(request: SoundRequest): Sound;
  vibrate(cue: Cue): void;
  keepScreenOn(on: boolean): void;
  /** Resolves once the audio hardware has been handed back to the system. */
  released(): Promise<void>;
};

/** Mono speech: about 250 KB a minute. */
export const SPEECH_BITS_PER_SECOND = 32_000;
