import type { FastifyRequest } from 'fastify';
import { isStoreFailure } from '../attachments/storage/store-failure';
import { ApiError } from '../errors';

/** No form has fields beside its files, and the parser would hold them all in memory. */
export const STRAY_FIELDS = { fields: 10, fieldSize: 1024 };

export const badForm = (message: string, code: string): ApiError =>
  new ApiError('invalid_request', message, { fields: { file: code } });

/** Runs `read` on a multipart body, and turns whatever the parser throws into a refusal. */
export async function takeForm<Result>(
  request: FastifyRequest,
  read: () => Promise<Result>,
): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    // A client that is still sending reads the refusal only if the rest of its body is taken.
    request.raw.unpipe().resume();
    if (error instanceof ApiError || isStoreFailure(error)) throw error;
    throw badForm('The upload must be a whole multipart form.', 'invalid');
  }
}
