import { z } from 'zod';
import { limits } from './limits';

/** Lower-cased, so that an id compares the same in code as in the database. */
export const id = z.guid().toLowerCase();
export const instant = z.iso.datetime();
export const rev = z.int();
export const shortName = z.string().trim().min(1).max(limits.nameChars);
export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  // The pattern is slow on long text, so it must not get any.
  .max(limits.emailChars, { abort: true })
  .regex(/^[^\s@,;<>]+@[^\s@,;<>]+\.[^\s@,;<>]+$/);
export const e164 = z.string().regex(/^\+[1-9]\d{6,14}$/);
export const httpUrl = z.url({ protocol: /^https?$/ }).max(2000);
export const languageTag = z
  .string()
  .max(35)
  .regex(/^[A-Za-z]{2,3}([-_][A-Za-z0-9]{1,8})*$/);

export const idParams = z.object({ id });
export const workspaceQuery = z.object({ workspaceId: id });
export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(limits.pageItems).default(40),
  cursor: z.string().max(2000).optional(),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
