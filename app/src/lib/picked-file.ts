export const pickSources = ['photo', 'video', 'gallery', 'file'] as const;
export type PickSource = (typeof pickSources)[number];

/** Something chosen to be sent, still in the picker's temporary place. */
export interface PickedFile {
  kind: 'image' | 'video' | 'file';
  uri: string;
  fileName: string;
  mime: string;
  sizeBytes: number;
  width?: number;
  height?: number;
}
