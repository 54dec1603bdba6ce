import { parse } from 'node:path';
import { voiceFormats } from './audio/voice';
import { h264File } from './video';

/** Other forms of an attachment, each stored beside it. */
export const renditions = {
  ogg_opus: voiceFormats.ogg_opus,
  mp3: voiceFormats.mp3,
  h264: h264File,
  preview: { name: 'preview.webp', mime: 'image/webp' },
} as const;
export type Rendition = keyof typeof renditions;

export interface StoredFile {
  storageKey: string;
  mime: string;
  fileName: string;
}

export function renditionKey(storageKey: string, rendition: Rendition): string {
  return `${storageKey}${parse(renditions[rendition].name).ext}`;
}

export function everyKey(storageKey: string): string[] {
  const names = Object.keys(renditions) as Rendition[];
  return [storageKey, ...names.map((rendition) => renditionKey(storageKey, rendition))];
}

export function renditionOf({ storageKey, fileName }: StoredFile, rendition: Rendition): StoredFile {
  const { name, mime } = renditions[rendition];
  const renamed = `${parse(fileName).name}${parse(name).ext}`;
  return { storageKey: renditionKey(storageKey, rendition), mime, fileName: renamed };
}
