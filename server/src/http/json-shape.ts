import { limits } from '@staff-messaging/contract/limits';
import { ApiError } from '../errors';

/** A schema reports every bad item of a list before its length, so a huge list is refused ahead of it. */
export function demandModestShape(body: unknown): void {
  let values = 0;
  function visit(value: unknown, depth: number): void {
    if (++values > limits.jsonValues)
      throw new ApiError('too_large', `A JSON body can hold at most ${limits.jsonValues} values.`);
    if (typeof value !== 'object' || value === null) return;
    if (depth > limits.jsonDepth)
      throw new ApiError('too_large', `A JSON body can be nested at most ${limits.jsonDepth} deep.`);
    for (const inner of Object.values(value)) visit(inner, depth + 1);
  }
  visit(body, 1);
}
