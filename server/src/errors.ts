import type { ErrorCode, ErrorDetails } from '@staff-messaging/contract/errors';

/** A refusal whose message is meant for the caller. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/** Also the answer for what exists but is hidden from the caller. */
export function notFound(thing: string): ApiError {
  return new ApiError('not_found', `There is no such ${thing}.`);
}
