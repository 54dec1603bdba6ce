import type { ErrorCode, ErrorDetails } from '@staff-messaging/contract/errors';

/** `offline`: the server gave no answer. `cancelled`: the app stopped waiting for one. */
export type FailureCode = ErrorCode | 'offline' | 'cancelled';

export class ApiFailure extends Error {
  constructor(
    readonly code: FailureCode,
    /** 0 when there was no answer. */
    readonly status: number = 0,
    readonly details: ErrorDetails = {},
  ) {
    super(code);
    this.name = 'ApiFailure';
  }
}

export function failureCode(error: unknown): FailureCode {
  return error instanceof ApiFailure ? error.code : 'internal';
}
