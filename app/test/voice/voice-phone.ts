import { createStore } from 'zustand/vanilla';
import type { FileStore, LocalFile } from '../../src/lib/device';
import { loadDrafts } from '../../src/state/drafts';
import { loadOutbox } from '../../src/state/outbox';
import type { UserSession } from '../../src/state/sessions';
import type { Voice } from '../../src/state/voice/voice';
import { Hardware } from '../memory-device';
import { expoAudio, expoFileSystem, expoHaptics, expoKeepAwake, hardware } from './audio-hardware';

export const dana = { workspaceId: 'north', conversationId: 'dana' };
export const mei = { workspaceId: 'south', conversationId: 'mei' };

export const wait = (ms: number) => jest.advanceTimersByTimeAsync(ms);

const uriOf = (path: string) => `file:///documents/own/${path}`;
const files = {
  keep: async (source, path) => void hardware.disk.set(uriOf(path), hardware.disk.get(source)!),
  uri: async (path) => uriOf(path),
  remove: async (path) => void hardware.disk.delete(uriOf(path)),
} as FileStore;

export const bytesOf = (parts: LocalFile[] = []) =>
  new Uint8Array(Buffer.concat(parts.map(({ path }) => hardware.disk.get(uriOf(path))!)));

jest.doMock('expo-audio', () => expoAudio);
jest.doMock('expo-file-system', () => expoFileSystem);
jest.doMock('expo-haptics', () => expoHaptics);
jest.doMock('expo-keep-awake', () => expoKeepAwake);

/** The real recorder, player, phone adapters, drafts and outbox. It is offline, so what is sent stays in view. */
export class VoicePhone {
  readonly device = new Hardware();
  readonly workspaces = createStore(() => ({ current: {} }));
  session!: UserSession;
  voice!: Voice;
  private ending = new AbortController();

  static async open() {
    jest.useFakeTimers({ now: 0 });
    hardware.reset();
    const phone = new VoicePhone();
    await phone.launch();
    return phone;
  }

  get recorder() {
    return this.voice.recorder;
  }
  get player() {
    return this.voice.player;
  }
  get queued() {
    return this.session.outbox.store.getState();
  }
  get notice() {
    return this.recorder.store.getState().notice?.kind;
  }
  draft(to = dana) {
    return this.session.drafts.get(to.conversationId, 'voice');
  }

  async record(ms: number, to = dana, grip: 'held' | 'locked' = 'locked') {
    this.recorder.start(to, grip);
    await wait(ms);
  }
  background() {
    hardware.enterBackground();
    this.device.foreground.setState(false);
  }
  foreground() {
    hardware.resume();
    this.device.foreground.setState(true);
  }
  switchWorkspace() {
    this.workspaces.setState({ current: {} });
  }
  async expireAndSignIn() {
    this.ending.abort();
    await wait(500);
    await this.launch();
  }
  async crash() {
    hardware.crash();
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    this.device.kill();
    await this.launch();
  }

  private async launch() {
    this.ending = new AbortController();
    const { signal } = this.ending;
    // Each launch has listeners of its own, as a new process would.
    let alive = true;
    this.device.onKill = () => void (alive = false);
    const mine = <Store extends { subscribe: (listener: never) => () => void }>(store: Store) => ({
      ...store,
      subscribe: (listener: (...values: unknown[]) => void) =>
        store.subscribe(((...values: unknown[]) => alive && listener(...values)) as never),
    });
    const memory = this.device.device('http://unused.invalid');
    const device = { ...memory, foreground: mine(memory.foreground) };
    const own = { storage: device.storage, files };
    const drafts = await loadDrafts(own, device, signal);
    const connection = { online: createStore(() => false) };
    const outbox = await loadOutbox({ device, own, drafts, connection, signal, now: Date.now } as never);
    const workspaces = { store: mine(this.workspaces) };
    this.session = { ...own, device, drafts, outbox, signal, workspaces, live: { now: Date.now } } as never;
    this.voice = VoicePhone.load().voiceOf(this.session);
    await wait(0);
  }

  /** Fresh modules for each launch; a test that renders replaces this to share React's own. */
  static load = (): typeof import('../../src/state/voice/voice') => {
    const platform = require('react-native');
    let loaded!: typeof import('../../src/state/voice/voice');
    jest.isolateModules(() => {
      jest.doMock('react-native', () => platform);
      loaded = require('../../src/state/voice/voice');
    });
    return loaded;
  };
}
