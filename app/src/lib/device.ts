import type { DeviceLabel } from '@staff-messaging/contract/auth';

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  setMany(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

/** Any call may throw, as it does while a phone's keychain is locked. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** The path is relative, because iOS moves an app's folders when it is updated. */
export interface LocalFile {
  path: string;
  mime: string;
  fileName: string;
  /** For one part of a voice note. */
  durationMs?: number;
}

/** A browser's `FormData` takes a `File`; React Native's takes a reference and reads it while sending. */
export type FormPart = Blob | { uri: string; name: string; type: string };

export interface FileStore {
  /** Copies what a `file:`, `content:` or `blob:` URI holds. */
  keep(sourceUri: string, path: string): Promise<void>;
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  uri(path: string): Promise<string>;
  part(file: LocalFile): Promise<FormPart>;
  /** Leaves either the whole file or none. */
  download(url: string, headers: Record<string, string>, path: string): Promise<void>;
  /** A file, or a folder with all that it holds. */
  remove(path: string): Promise<void>;
}

/** A browser's tabs share one sign-in and one outbox. A phone is a single tab. */
export interface Tabs {
  exclusively<Result>(lock: string, work: () => Promise<Result>): Promise<Result>;
  /** Reaches every tab but this one. */
  announce(topic: string): void;
  onAnnounce(topic: string, listener: () => void): () => void;
}

export interface DeviceFlag {
  get(): boolean;
  subscribe(listener: (value: boolean) => void): () => void;
}

/** All that the engines need from the phone, so that tests can run many phones in one process. */
export interface Device {
  serverUrl: string;
  label: DeviceLabel;
  storage: KeyValueStore;
  secrets: SecretStore;
  files: FileStore;
  tabs: Tabs;
  network: DeviceFlag;
  foreground: DeviceFlag;
  newId(): string;
}
