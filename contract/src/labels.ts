import { z } from 'zod';
import { id } from './common';

export const labelFields = z.object({
  name: z.string().trim().min(1).max(30),
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/),
});
export type LabelFields = z.infer<typeof labelFields>;

export const newLabel = labelFields.extend({ workspaceId: id });

export const label = newLabel.extend({ id });
export type Label = z.infer<typeof label>;
