import type { ImportRow } from '@staff-messaging/contract/contact-import';

export type RowGroup = 'created' | 'duplicate' | 'problems';

/** A row with a problem is listed under its outcome too, since most such rows are still imported. */
export function groupRows(rows: readonly ImportRow[]): Record<RowGroup, ImportRow[]> {
  return {
    created: rows.filter(({ outcome }) => outcome === 'created'),
    duplicate: rows.filter(({ outcome }) => outcome === 'duplicate'),
    problems: rows.filter(({ problems }) => problems.length > 0),
  };
}
