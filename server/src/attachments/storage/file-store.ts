import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where attachments' bytes live. Keys are the server's own: letters, digits, dots and dashes. */
export interface FileStore {
  /** Copies a local file in. Once this resolves, the copy survives a power cut. */
  put(key: string, sourcePath: string): Promise<void>;
  /** Null when there is no such file. */
  read(key: string, range?: ByteRange): Promise<Readable | null>;
  /** Null when there is no such file. */
  size(key: string): Promise<number | null>;
  /** Succeeds when there is no such file. */
  remove(key: string): Promise<void>;
}
