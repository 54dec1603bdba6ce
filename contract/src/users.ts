import { z } from 'zod';
import { id, instant, languageTag, shortName } from './common';

export const availability = z.enum(['online', 'away']);
export type Availability = z.infer<typeof availability>;

export const user = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  locale: z.string(),
  availability,
  notifyMessages: z.boolean(),
  notifyCalls: z.boolean(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

export const profileChange = z
  .object({
    displayName: shortName,
    locale: languageTag,
    availability,
    notifyMessages: z.boolean(),
    notifyCalls: z.boolean(),
  })
  .partial();
export type ProfileChange = z.infer<typeof profileChange>;
