import { getCountries } from 'libphonenumber-js';
import { z } from 'zod';
import { languageTag } from './common';

/** `GET /countries`. Phones have no `Intl.DisplayNames`, so the server names the countries for them. */
export const countriesQuery = z.object({ locale: languageTag });

/** From ISO 3166 code to name. */
export const countryNames = z.record(z.string(), z.string());
export type CountryNames = z.infer<typeof countryNames>;

/** The ISO 3166 code of every country that has a dialling code. */
export const dialledCountries = getCountries();
