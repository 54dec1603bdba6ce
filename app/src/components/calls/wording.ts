import { displayPhone } from '@staff-messaging/contract/phones';
import { i18n } from '../../i18n';
import { keepLeftToRight } from '../../i18n/direction';
import type { Party } from '../../lib/calls/party';

export const phoneText = (e164: string): string => keepLeftToRight(displayPhone(e164));

export interface PartyWords {
  title: string;
  /** The number, where the title is not already that. */
  detail: string | undefined;
  /** Empty for somebody unknown. */
  avatarName: string;
}

export function partyWords(party: Party): PartyWords {
  switch (party.kind) {
    case 'contact':
      return { title: party.name, detail: phoneText(party.e164), avatarName: party.name };
    case 'company':
      return { title: i18n.t('calls.company'), detail: phoneText(party.e164), avatarName: '' };
    case 'stranger':
      return { title: phoneText(party.e164), detail: undefined, avatarName: '' };
    case 'withheld':
      return { title: i18n.t('calls.withheld'), detail: undefined, avatarName: '' };
  }
}
