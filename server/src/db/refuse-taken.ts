import { ApiError } from '../errors';
import { violates } from './query';

/** For `.catch` on a write: turns a clash with a unique constraint into a refusal of that field. */
export function refuseTaken(constraint: string, field: string, message: string): (error: unknown) => never {
  return (error) => {
    if (!violates(error, constraint)) throw error;
    throw new ApiError('already_exists', message, { fields: { [field]: 'already_exists' } });
  };
}
