import { z } from 'zod';
import { emailAddress, id, instant, pageQuery, rev, workspaceQuery } from './common';
import { normalized } from './fold';
import { limits } from './limits';
import { phoneMatchKey, readPhone } from './phones';

export const contactLimits = {
  nameChars: limits.nameChars,
  companyChars: 200,
  notesChars: 2000,
  phones: 20,
  tags: 30,
  tagChars: 50,
  bulkIds: 1000,
  restoreDays: 30,
} as const;

/** Text for a one-line field: line breaks, tabs and control characters become single spaces. */
export function oneLine(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
}

/** Text for the notes: one kind of line break, and no control characters but tabs. */
export function manyLines(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n\t]|\p{Cs}/gu, '')
    .trim();
}

/** Equal for one tag in any letter case. Going through capitals joins ß with ss, ς with σ and ı with i. */
export function tagKey(tag: string): string {
  return normalized(tag, 'NFKC')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/i\u0307/g, 'i');
}

function firstOfEach(values: readonly string[], keyOf: (value: string) => string): string[] {
  const first = new Map<string, string>();
  for (const value of values) {
    const key = keyOf(value);
    if (!first.has(key)) first.set(key, value);
  }
  return [...first.values()];
}

export function distinctTags(tags: readonly string[]): string[] {
  return firstOfEach(tags, tagKey);
}

export function distinctPhones(phones: readonly string[]): string[] {
  return firstOfEach(phones, phoneMatchKey);
}

const line = z.string().overwrite(oneLine);
export const tagName = line.min(1).max(contactLimits.tagChars);

/** A contact's own fields as they are stored: phones in E.164, and null for a blank e-mail or company. */
export const contactValues = z.object({
  name: z.string(),
  phones: z.array(z.string()),
  email: z.string().nullable(),
  company: z.string().nullable(),
  tags: z.array(z.string()),
  notes: z.string(),
});
export type ContactValues = z.infer<typeof contactValues>;

/** The fields as typed. Phones become E.164 in `contactFieldsIn`, which knows the country. */
export const contactFields = z.object({
  name: line.min(1).max(contactLimits.nameChars),
  phones: z.array(z.string()).max(contactLimits.phones).default([]),
  email: line
    .nullish()
    .transform((typed) => typed || null)
    .pipe(emailAddress.nullable()),
  company: line
    .max(contactLimits.companyChars)
    .nullish()
    .transform((typed) => typed || null),
  tags: z.array(tagName).max(contactLimits.tags).overwrite(distinctTags).default([]),
  notes: z
    .string()
    .overwrite(manyLines)
    .max(contactLimits.notesChars)
    .nullish()
    .transform((typed) => typed ?? ''),
});
export type ContactFields = z.input<typeof contactFields>;

/** One typed number, giving E.164. It fails with a `PhoneFault`, or `phone_has_extension`. */
export function phoneIn(country: string): z.ZodType<string, string> {
  return z.string().transform((typed, context) => {
    const reading = readPhone(typed, country);
    if (reading.ok && reading.extension === null) return reading.e164;
    context.addIssue({ code: 'custom', message: reading.ok ? 'phone_has_extension' : reading.reason });
    return z.NEVER;
  });
}

/** Every rule of the form and of the server, with national numbers read as `country`'s. */
export function contactFieldsIn(country: string): z.ZodType<ContactValues, ContactFields> {
  return contactFields.extend({
    phones: z.array(phoneIn(country)).max(contactLimits.phones).transform(distinctPhones).default([]),
  });
}

export const contact = contactValues.extend({
  id,
  workspaceId: id,
  rev,
  /** Null for a contact made by an inbound message, and after a merge. */
  createdBy: id.nullable(),
  updatedAt: instant,
});
export type Contact = z.infer<typeof contact>;

/** An item of `GET /contacts/deleted`, latest first. */
export const deletedContact = contact.extend({ deletedAt: instant });
export type DeletedContact = z.infer<typeof deletedContact>;

export const newContact = contactFields.extend({ workspaceId: id });
export type NewContact = z.input<typeof newContact>;

export const contactEdit = contactFields.extend({ rev });
export type ContactEdit = z.input<typeof contactEdit>;

export const workspacePageQuery = workspaceQuery.extend(pageQuery.shape);

/** `tag` may be repeated, and a contact must have them all. */
export const contactListQuery = workspacePageQuery.extend({
  q: z.string().max(limits.queryChars).optional(),
  tag: z
    .union([
      z.literal('').transform((): string[] => []),
      tagName.transform((tag) => [tag]),
      z.array(tagName).max(contactLimits.tags),
    ])
    .default([]),
});
export type ContactListQuery = z.infer<typeof contactListQuery>;

/** An item of `GET /tags`. */
export const tagCount = z.object({ name: z.string(), count: z.int() });
export type TagCount = z.infer<typeof tagCount>;

/** `POST /tags/rename`. Renaming onto a tag that exists joins the two. */
export const tagRename = z.object({ workspaceId: id, from: tagName, to: tagName });
/** `POST /tags/remove`. */
export const tagRemoval = z.object({ workspaceId: id, name: tagName });
export const tagEditResult = z.object({ changed: z.int() });
export type TagEditResult = z.infer<typeof tagEditResult>;

const selection = z.object({ workspaceId: id, ids: z.array(id).min(1).max(contactLimits.bulkIds) });

/** `POST /contacts/bulk`. */
export const bulkChange = z.discriminatedUnion('action', [
  selection.extend({
    action: z.enum(['tag', 'untag']),
    tags: z.array(tagName).min(1).max(contactLimits.tags),
  }),
  selection.extend({ action: z.enum(['delete', 'restore']) }),
]);
export type BulkChange = z.infer<typeof bulkChange>;

/** Each id is either done or refused; a refusal does not stop the rest. */
export const bulkResult = z.object({
  done: z.array(id),
  refused: z.array(z.object({ id, code: z.enum(['not_found', 'forbidden', 'too_many_tags']) })),
  /** Numbers that another contact took while this one was deleted. They stay there, and are noted here. */
  takenPhones: z.array(z.object({ id, phone: z.string() })),
});
export type BulkResult = z.infer<typeof bulkResult>;
