import { ApiFailure } from '../api/failure';

/** The server's code for each field that it refused. Absent when the failure is about no field. */
export function refusedFields(failure: unknown): Record<string, string> | undefined {
  return failure instanceof ApiFailure ? failure.details.fields : undefined;
}
