import { failureCode } from '../api/failure';
import { errorText } from '../i18n/errors';

/** Why a request failed, as a sentence. */
export function failureText(error: unknown): string {
  return errorText(failureCode(error));
}
