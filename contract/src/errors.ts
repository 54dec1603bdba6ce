import { z } from 'zod';

/** Every code that the API answers with, and its HTTP status. */
export const errorStatus = {
  invalid_request: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_code: 401,
  invalid_signature: 401,
  session_expired: 401,
  access_revoked: 401,
  account_disabled: 403,
  forbidden: 403,
  not_found: 404,
  already_exists: 409,
  duplicate_phone: 409,
  edit_conflict: 409,
  wrong_state: 409,
  too_large: 413,
  range_not_satisfiable: 416,
  invalid_reference: 422,
  reply_window_closed: 422,
  unreadable_media: 422,
  voice_too_short: 422,
  voice_too_long: 422,
  merge_overflow: 422,
  unreadable_file: 422,
  bad_number: 422,
  rate_limited: 429,
  internal: 500,
  call_failed: 502,
  unavailable: 503,
  storage_full: 507,
} as const;
export type ErrorCode = keyof typeof errorStatus;

export const errorDetails = z.object({
  /** Maps a field's path, such as `phones.1`, to a code that the app translates. */
  fields: z.record(z.string(), z.string()).optional(),
  contactId: z.string().optional(),
  retryAfterSec: z.int().optional(),
  limitBytes: z.int().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetails>;

export const errorReply = z.object({
  error: errorDetails.extend({ code: z.string(), message: z.string() }),
});
export type ErrorReply = z.infer<typeof errorReply>;

/**
 * The code for a field that failed its schema, the same in a form and in a reply. A refinement
 * names its own code in its message.
 */
export function fieldCode(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'custom':
      return issue.message;
    case 'too_big':
      return issue.origin === 'string' ? 'too_long' : issue.origin === 'array' ? 'too_many' : 'invalid';
    case 'too_small':
      if (issue.origin !== 'string' && issue.origin !== 'array') return 'invalid';
      return issue.minimum === 1 ? 'required' : 'too_short';
    case 'invalid_type':
      return issue.input === undefined ? 'required' : 'invalid';
    default:
      return 'invalid';
  }
}

/** The first fault of each field. Parse with `reportInput`, which tells a missing value from a wrong one. */
export function fieldCodes(issues: readonly z.core.$ZodIssue[]): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const issue of issues) if (issue.path.length > 0) fields[issue.path.join('.')] ??= fieldCode(issue);
  return fields;
}
