import { z } from 'zod';
import { id, rev } from './common';
import { contactLimits, distinctPhones, distinctTags, type ContactValues } from './contacts';
import { foldText } from './fold';

/** What the person picked in the preview. A field left out follows the rule of `mergeContacts`. */
export const mergeChoices = z
  .object({
    name: z.string(),
    phones: z.array(z.string()),
    email: z.string().nullable(),
    company: z.string().nullable(),
    tags: z.array(z.string()),
    notes: z.string(),
  })
  .partial();
export type MergeChoices = z.infer<typeof mergeChoices>;

/** The body of `POST /contacts/:id/merge`, where `:id` survives. */
export const mergeRequest = z.object({
  sourceId: id,
  rev: rev.optional(),
  sourceRev: rev.optional(),
  fields: mergeChoices.default({}),
});
export type MergeRequest = z.input<typeof mergeRequest>;

export type OverflowingField = 'phones' | 'tags' | 'notes';

export interface MergePlan {
  values: ContactValues;
  /** Fields past their limit. Nothing is cut: the merge is refused until the person chooses what stays. */
  overflow: OverflowingField[];
}

function joinedNotes(first: string, second: string): string {
  if (first.includes(second)) return first;
  return second.includes(first) ? second : `${first}\n\n${second}`;
}

/** Keeps everything of both. A name, e-mail or company that has no field left goes to the notes. */
export function mergeContacts(
  survivor: ContactValues,
  source: ContactValues,
  chosen: MergeChoices = {},
): MergePlan {
  const name = chosen.name ?? survivor.name;
  const email = chosen.email === undefined ? (survivor.email ?? source.email) : chosen.email;
  const company = chosen.company === undefined ? (survivor.company ?? source.company) : chosen.company;
  const phones = distinctPhones(chosen.phones ?? [...survivor.phones, ...source.phones]);
  const tags = distinctTags(chosen.tags ?? [...survivor.tags, ...source.tags]);

  const bothNotes = joinedNotes(survivor.notes, source.notes);
  const kept = new Set([name, email ?? '', company ?? '', ...phones, ...bothNotes.split('\n')].map(foldText));
  const spare = [survivor, source]
    .flatMap((side) => [side.name, side.email ?? '', side.company ?? ''])
    .filter((value) => value !== '' && !kept.has(foldText(value)));
  const notes = chosen.notes ?? [bothNotes, ...new Set(spare)].filter(Boolean).join('\n');

  const overflow: OverflowingField[] = [];
  if (phones.length > contactLimits.phones) overflow.push('phones');
  if (tags.length > contactLimits.tags) overflow.push('tags');
  if ([...notes].length > contactLimits.notesChars) overflow.push('notes');
  return { values: { name, phones, email, company, tags, notes }, overflow };
}
