import { z } from 'zod';
import { id } from './common';

export const WAVEFORM_LEVELS = 64;

export const attachmentKind = z.enum(['voice', 'image', 'video', 'file']);
export type AttachmentKind = z.infer<typeof attachmentKind>;

export const uploadQuery = z.object({ workspaceId: id, kind: attachmentKind });

export const attachment = z.object({
  id,
  mime: z.string(),
  sizeBytes: z.int(),
  fileName: z.string(),
  durationMs: z.int().nullable(),
  /** Evenly spaced loudness levels from 0 to 100, for voice notes. */
  waveform: z.array(z.number()).nullable(),
  width: z.int().nullable(),
  height: z.int().nullable(),
});
export type Attachment = z.infer<typeof attachment>;
