import { calls } from './calls';
import { contacts, importing, organising } from './contacts';
import { inbox, messages } from './conversations';
import { settings } from './settings';
import { signingIn } from './signing-in';
import type { Leg } from './stage';

/** Every screen, sheet and dialog of the app. A new one gets a stop in one of these. */
export const tour: Record<string, Leg> = {
  'signing in': signingIn,
  inbox,
  contacts,
  calls,
  settings,
  messages,
  organising,
  importing,
};
