import type { ErrorCode } from '@staff-messaging/contract/errors';

type FaultCode = Extract<
  ErrorCode,
  'unreadable_media' | 'voice_too_short' | 'voice_too_long' | 'unavailable'
>;

/** Why a file was not converted. Only `unavailable` is worth another try. */
export class MediaFault extends Error {
  constructor(
    readonly code: FaultCode,
    message: string,
  ) {
    super(message);
  }
}
