import type { CountryNames } from '@staff-messaging/contract/countries';
import type { Http } from '../http';

export function getCountryNames(http: Http, locale: string, signal: AbortSignal): Promise<CountryNames> {
  return http.get('/countries', { locale }, signal);
}
