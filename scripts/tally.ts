import type { Outcome } from './shell';

export interface Tally {
  passed: number;
  failed: number;
  skipped: number;
}

/** The closing lines of Vitest and Jest, which start with "Tests", and Playwright's, which are a count alone. */
const SUMMARY_LINE = /^ *Tests:? .*$|^ {2}\d+ (passed|failed|skipped)( \(.*\))?$/gm;

/** A step's tests, as its runner counted them. A step that runs none, or fails outside any, counts as one. */
export function tally({ ok, output }: Outcome): Tally {
  const counts: Tally = { passed: 0, failed: 0, skipped: 0 };
  const summary = output.match(SUMMARY_LINE)?.join('\n') ?? '';
  for (const [, count, kind] of summary.matchAll(/(\d+) (passed|failed|skipped)/g)) {
    counts[kind as keyof Tally] += Number(count);
  }
  if (ok) counts.passed ||= 1;
  else counts.failed ||= 1;
  return counts;
}
