import type { IceServer } from '@staff-messaging/contract/calls';

/** `unsteady` may mend by itself; `lost` never does. */
export type MediaHealth = 'flowing' | 'unsteady' | 'lost';

export interface MediaRequest {
  iceServers: IceServer[];
  onHealth(health: MediaHealth): void;
}

/** The sound of one call, both ways. Descriptions are whole, since a bridge takes no candidates later. */
export interface CallMedia {
  /** This end's description: an offer, or the answer to the far end's. Null when no sound is carried. */
  describe(offer: string | null): Promise<string | null>;
  takeAnswer(answer: string): Promise<void>;
  setMuted(muted: boolean): void;
  /** Switches the microphone off. */
  close(): void;
}

/** What a system shows for a call that goes on while the app is out of sight. */
export interface OngoingNotice {
  id: string;
  title: string;
}

/** The phone's audio, set up for talking. */
export interface CallAudio {
  setRingback(on: boolean): void;
  setSpeaker(on: boolean): void;
  release(): void;
}

export interface CallDevice {
  askMicrophone(): Promise<boolean>;
  openMedia(request: MediaRequest): Promise<CallMedia>;
  /** Returns the function that stops it. `gently` is for a second call, and leaves the first one's sound alone. */
  ring(style: 'aloud' | 'gently'): () => void;
  takeAudio(notice: OngoingNotice): CallAudio;
  /** Rejects where the device cannot make calls of its own. */
  openDialler(e164: string): Promise<void>;
}
