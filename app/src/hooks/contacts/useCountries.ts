import { dialledCountries } from '@staff-messaging/contract/countries';
import { foldText } from '@staff-messaging/contract/fold';
import { useQuery } from '@tanstack/react-query';
import { getCountryCallingCode } from 'libphonenumber-js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getCountryNames } from '../../api/contacts/countries';
import { useWorkspaceSession } from '../../auth/contexts';
import { useMembership } from '../useMembership';

export interface Country {
  code: string;
  name: string;
  flag: string;
  callingCode: string;
}

/** A flag is its country's two letters, written as regional indicators. */
const LETTER_TO_INDICATOR = 0x1f1a5;

/** The workspace's own country first, then A to Z. Until the server has named them, their codes stand in. */
export function useCountries(typed: string): Country[] {
  const { http } = useWorkspaceSession();
  const home = useMembership().workspace.country;
  const { language } = useTranslation().i18n;
  const { data: names } = useQuery({
    queryKey: ['kept', 'countries', language],
    queryFn: ({ signal }) => getCountryNames(http, language, signal),
  });
  const countries = useMemo(
    () =>
      dialledCountries
        .map((code) => {
          const name = names?.[code] ?? code;
          const flag = code.replace(/./g, (letter) =>
            String.fromCodePoint(letter.charCodeAt(0) + LETTER_TO_INDICATOR),
          );
          return { code, name, flag, callingCode: getCountryCallingCode(code), folded: foldText(name) };
        })
        .sort((a, b) => Number(b.code === home) - Number(a.code === home) || (a.folded < b.folded ? -1 : 1)),
    [names, home],
  );
  const wanted = foldText(typed.trim()).replace(/^\+/, '');
  return countries.filter(
    ({ code, folded, callingCode }) =>
      folded.includes(wanted) || callingCode.startsWith(wanted) || code.toLowerCase() === wanted,
  );
}
