import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { errorStatus, fieldCodes, type ErrorReply } from '@staff-messaging/contract/errors';
import { databaseError } from '../db/query';
import { ApiError } from '../errors';

const MAX_FAULTS = 20;
/** PostgreSQL's class for a value that it can't hold, such as a NUL character or the year 0. */
const BAD_VALUE = /^22/;
const NO_ROOM = /^(53100|ENOSPC|EDQUOT)$/;
const NO_DATABASE = /^(08...|57P0.|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;
/** The driver gives these no code. */
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

export function asApiError(thrown: unknown, log: FastifyBaseLogger): ApiError {
  if (thrown instanceof ApiError) return thrown;
  if (thrown instanceof ZodError) {
    const issues = thrown.issues.slice(0, MAX_FAULTS);
    const causes = issues.map(({ path, message }) =>
      path.length > 0 ? `${path.join('.')}: ${message}` : message,
    );
    return new ApiError('invalid_request', causes.join('; '), { fields: fieldCodes(issues) });
  }
  const {
    statusCode = 500,
    code = '',
    message = '',
    syscall = '',
  } = (thrown instanceof DrizzleQueryError ? thrown.cause : thrown) as Partial<
    FastifyError & NodeJS.ErrnoException
  >;
  if (statusCode === 413) return new ApiError('too_large', message);
  if (statusCode < 500) return new ApiError(statusCode === 404 ? 'not_found' : 'invalid_request', message);
  if (databaseError(thrown) && BAD_VALUE.test(code)) {
    return new ApiError(
      'invalid_request',
      'A value is out of range or holds a character that cannot be stored, such as NUL.',
    );
  }
  log.error({ err: thrown }, 'a request failed');
  if (NO_ROOM.test(code)) return new ApiError('storage_full', "The server's disk is full.");
  if (NO_DATABASE.test(code) || CONNECTION_LOST.test(message) || ['connect', 'getaddrinfo'].includes(syscall))
    return new ApiError('unavailable', "The server can't reach its database. Try again.");
  return new ApiError('internal', 'Something went wrong on the server.');
}

export function replyWithError(thrown: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = asApiError(thrown, request.log);
  if (details.retryAfterSec !== undefined) reply.header('retry-after', details.retryAfterSec);
  const body: ErrorReply = { error: { code, message, ...details } };
  void reply.status(errorStatus[code]).type('application/json').send(body);
}
