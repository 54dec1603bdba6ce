import { Platform } from 'react-native';

// Stands in for expo-audio and the few modules around it, traps included, as read in its Swift and Kotlin source.
// A recording is real ADTS framing, and each frame holds the moment at which it was heard.

export const FRAME_MS = (1024 / 22_050) * 1000;
const FRAME_BYTES = 11;

export function framesOf(moments: number[]) {
  const view = new DataView(new ArrayBuffer(moments.length * FRAME_BYTES));
  moments.forEach((moment, index) => {
    view.setUint16(index * FRAME_BYTES, 0xfff1);
    view.setUint32(index * FRAME_BYTES + 2, FRAME_BYTES << 5);
    view.setUint32(index * FRAME_BYTES + 7, moment % 2 ** 32);
  });
  return new Uint8Array(view.buffer);
}

export function momentsIn(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  return Array.from({ length: bytes.length / FRAME_BYTES }, (_, index) =>
    view.getUint32(index * FRAME_BYTES + 7),
  );
}

export const lengthMs = (bytes: Uint8Array) => (bytes.length / FRAME_BYTES) * FRAME_MS;

const freshState = () => ({
  disk: new Map<string, Uint8Array>(),
  recorders: new Set<FakeRecorder>(),
  players: new Set<FakePlayer>(),
  /** Every file ever recorded, as it was when its recorder closed. */
  takes: [] as Uint8Array[],
  permission: 'granted' as 'granted' | 'denied' | 'undetermined',
  prompts: [] as ((granted: boolean) => void)[],
  mode: {} as Record<string, unknown>,
  sessionActive: false,
  screenKeptOn: false,
  haptics: [] as string[],
  prepareMs: 0,
  fault: null as 'empty' | 'busy' | 'stopThrows' | null,
  serial: 0,
});

export const hardware = {
  ...freshState(),
  reset: () => void Object.assign(hardware, freshState()),
  microphoneOn: () => [...hardware.recorders].some((recorder) => recorder.isRecording),
  audible: () => [...hardware.players].filter((player) => player.playing && !player.loop),
  answerPrompt(granted: boolean) {
    if (hardware.prompts.length > 0) hardware.permission = granted ? 'granted' : 'denied';
    hardware.prompts.splice(0).forEach((answer) => answer(granted));
  },
  /** A call or an alarm. iOS halts the recorder with no event; Android tells only players. */
  interrupt() {
    if (Platform.OS === 'ios') hardware.recorders.forEach((recorder) => recorder.halt());
    hardware.players.forEach((player) => player.halt());
  },
  enterBackground() {
    hardware.recorders.forEach((recorder) => recorder.halt());
    hardware.players.forEach((player) => player.halt());
  },
  /** After either, expo-audio restarts whatever it still knows. */
  resume() {
    hardware.recorders.forEach((recorder) => recorder.halted && recorder.record());
    hardware.players.forEach((player) => player.halted && player.play());
  },
  /** The process dies: frames already written stay on the disk. */
  crash() {
    hardware.recorders.forEach((recorder) => recorder.release());
    hardware.players.forEach((player) => player.release());
    hardware.prompts = [];
    hardware.screenKeptOn = false;
  },
};

class Emitter {
  private listeners = new Set<(status: object) => void>();
  addListener(_event: string, listener: (status: object) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
  protected emit = (status: object) => this.listeners.forEach((listener) => listener(status));
}

class FakeRecorder extends Emitter {
  uri = '';
  halted = false;
  private since: number | null = null;
  private startedAt = 0;
  private moments: number[] = [];
  private closed = false;

  constructor(readonly options: Record<string, unknown>) {
    super();
    hardware.recorders.add(this);
  }
  get isRecording() {
    return this.since !== null;
  }
  async prepareToRecordAsync() {
    if (hardware.prepareMs > 0) await new Promise((resolve) => setTimeout(resolve, hardware.prepareMs));
    if (hardware.fault === 'busy') throw new Error('Failed to prepare recorder');
    const root = this.options.directory === 'document' ? 'documents' : 'cache';
    const folder = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
    this.uri = `file:///${root}/${folder}/recording-${(hardware.serial += 1)}${this.options.extension}`;
    hardware.disk.set(this.uri, new Uint8Array());
  }
  record() {
    if (hardware.permission !== 'granted') throw new Error('Recording permission has not been granted');
    if (Platform.OS === 'ios' && !hardware.mode.allowsRecording)
      throw new Error('Recording not allowed on iOS');
    this.since = this.startedAt = Date.now();
    this.halted = false;
  }
  halt() {
    if (this.since === null) return;
    for (let moment = this.since; moment + FRAME_MS <= Date.now(); moment += FRAME_MS)
      this.moments.push(moment);
    this.since = null;
    this.halted = true;
  }
  getStatus() {
    const runningMs = this.since === null ? 0 : Date.now() - this.since;
    // On iOS it is read off a clock, which runs on when the system halts the recorder.
    const countedMs =
      Platform.OS === 'ios' ? Date.now() - this.startedAt : this.moments.length * FRAME_MS + runningMs;
    return {
      durationMillis: this.closed ? 0 : Math.round(countedMs),
      metering: this.isRecording ? -30 + 20 * Math.sin(Date.now() / 300) : undefined,
    };
  }
  /** As when the system's media services die: the recorder closes, says so, and reports 0 from then on. */
  die() {
    this.close();
    this.emit({ isFinished: true, hasError: true });
  }
  async stop() {
    if (hardware.fault === 'stopThrows') throw new Error('stop failed');
    this.close();
  }
  release() {
    this.close();
    hardware.recorders.delete(this);
  }
  private close() {
    if (this.closed) return;
    this.halt();
    this.closed = true;
    this.halted = false;
    if (!this.uri) return;
    const bytes = framesOf(hardware.fault === 'empty' ? [] : this.moments);
    hardware.disk.set(this.uri, bytes);
    hardware.takes.push(bytes);
  }
}

class FakePlayer extends Emitter {
  loop = false;
  isLoaded = false;
  playing = false;
  halted = false;
  rate = 1;
  private positionMs = 0;
  private readonly bytes: Uint8Array | undefined;
  private readonly ticks: ReturnType<typeof setInterval>;

  constructor(
    readonly uri: string,
    everyMs = 500,
  ) {
    super();
    this.bytes = hardware.disk.get(uri);
    hardware.players.add(this);
    this.ticks = setInterval(() => this.tick(everyMs), everyMs);
    void Promise.resolve().then(() => {
      this.isLoaded = this.bytes !== undefined || uri.startsWith('data:');
      this.report(this.isLoaded ? {} : { error: 'Source error' });
    });
  }
  /** When the frame now coming out of the speaker was recorded. */
  get moment() {
    return momentsIn(this.bytes ?? new Uint8Array())[Math.floor(this.positionMs / FRAME_MS)];
  }
  play() {
    this.playing = true;
    this.halted = false;
    void Promise.resolve().then(() => this.report());
  }
  pause = () => void (this.playing = false);
  halt() {
    if (!this.playing) return;
    this.playing = false;
    this.halted = true;
    this.report();
  }
  async seekTo(seconds: number) {
    this.positionMs = Platform.OS === 'android' && this.uri.endsWith('.aac') ? 0 : seconds * 1000;
  }
  setPlaybackRate = (rate: number) => void (this.rate = rate);
  remove = () => undefined;
  release() {
    clearInterval(this.ticks);
    hardware.players.delete(this);
  }
  private tick(everyMs: number) {
    if (!this.playing || !this.bytes) return;
    this.positionMs = Math.min(this.positionMs + everyMs * this.rate, lengthMs(this.bytes));
    this.playing = this.positionMs < lengthMs(this.bytes);
    if (!this.playing && Platform.OS === 'ios') this.report();
    this.report({ didJustFinish: !this.playing });
  }
  private report(extra = {}) {
    const duration = this.bytes ? lengthMs(this.bytes) / 1000 : 1;
    const { isLoaded, playing } = this;
    this.emit({ isLoaded, playing, duration, currentTime: this.positionMs / 1000, error: null, ...extra });
  }
}

export const expoAudio = {
  AudioModule: { AudioRecorder: FakeRecorder },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  createAudioPlayer: ({ uri }: { uri: string }, options: { updateInterval?: number }) =>
    new FakePlayer(uri, options.updateInterval),
  setAudioModeAsync: async (mode: Record<string, unknown>) => void (hardware.mode = mode),
  setIsAudioActiveAsync: async (active: boolean) => void (hardware.sessionActive = active),
  getRecordingPermissionsAsync: async () => ({ granted: hardware.permission === 'granted' }),
  requestRecordingPermissionsAsync: async () => ({
    granted:
      hardware.permission !== 'denied' && (await new Promise((answer) => hardware.prompts.push(answer))),
  }),
};

export const expoFileSystem = {
  Paths: { document: 'file:///documents', cache: 'file:///cache' },
  File: class {
    readonly uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get exists() {
      return hardware.disk.has(this.uri);
    }
    get size() {
      return hardware.disk.get(this.uri)?.length ?? 0;
    }
    bytesSync = () => hardware.disk.get(this.uri);
    create = () => this.write(new Uint8Array());
    write = (bytes: Uint8Array) => void hardware.disk.set(this.uri, bytes);
    delete = () => void hardware.disk.delete(this.uri);
  },
};

export const expoKeepAwake = {
  activateKeepAwakeAsync: async () => void (hardware.screenKeptOn = true),
  deactivateKeepAwake: async () => void (hardware.screenKeptOn = false),
};

export const expoHaptics = {
  ImpactFeedbackStyle: { Light: 'light', Medium: 'medium', Heavy: 'heavy', Rigid: 'rigid' },
  NotificationFeedbackType: { Warning: 'warning' },
  impactAsync: async (style: string) => void hardware.haptics.push(style),
  notificationAsync: async (type: string) => void hardware.haptics.push(type),
};
