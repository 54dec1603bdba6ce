import type { Contact } from '@staff-messaging/contract/contacts';
import { conversationStatus } from '@staff-messaging/contract/conversations';
import type { Dice } from '../../../bench/src/data/dice';
import { getContact, postContact, putContact } from '../../src/api/contacts/contacts';
import { patchConversation, postRead } from '../../src/api/conversations';
import { bestEffort } from '../../src/lib/lifetime';
import { TABS, type Screens } from './screens';
import type { Stage } from './stage';

/** Something that happens so many times in a hundred messages, and at least once in each round. */
export interface Move {
  name: string;
  perHundred: number;
  play(stage: Stage, dice: Dice): unknown;
}

const VOICE_ONE_IN = 20;

const onAPhone =
  (work: (screens: Screens, dice: Dice) => unknown): Move['play'] =>
  ({ phones }, dice) =>
    dice.pick(phones).use((screens) => work(screens, dice));

function openOne(screens: Screens, dice: Dice): void {
  const { http, inbox } = screens.workspace;
  const row = dice.pick(screens.list()?.items ?? []);
  if (!row) return;
  screens.open(row.id);
  if (row.unreadCount > 0) bestEffort(inbox.acceptReply(postRead(http, row.id)));
}

/** From a phone, or else from a customer: also when the phone has no conversation to write in. */
export async function writeOne(stage: Stage, dice: Dice): Promise<void> {
  const { ledger, errands, outside } = stage;
  const voiceSeconds = dice.below(VOICE_ONE_IN) === 0 ? 2 + dice.below(3) : null;
  const [staff, customer, late] = [dice.pick(stage.phones), dice.pick(stage.customers), dice.below(10) === 0];
  const before = ledger.entries.size;
  if (dice.below(10) < 6)
    await staff.use((screens) => {
      if (!screens.conversation || dice.below(4) === 0) openOne(screens, dice);
      return screens.conversation && staff.write(screens.conversation, voiceSeconds);
    });
  if (ledger.entries.size === before) errands.start(outside.write(customer, voiceSeconds, late));
}

function changeBook({ workspace: { http, workspaceId }, book }: Screens, dice: Dice): void {
  const name = `Invented ${dice.below(100_000)}`;
  const entry = dice.pick(book.store.getState().entries);
  const rename = (contact: Contact): Promise<Contact> => putContact(http, contact.id, { ...contact, name });
  const choice = dice.below(4);
  if (!entry || choice === 0) bestEffort(postContact(http, { workspaceId, name }));
  else if (choice === 1) bestEffort(http.delete(`/contacts/${entry.id}`));
  else bestEffort(getContact(http, entry.id).then(rename));
}

/** What people do between messages. */
export const work: Move[] = [
  { name: 'conversations opened', perHundred: 8, play: onAPhone(openOne) },
  { name: 'contacts added, renamed or deleted', perHundred: 4, play: onAPhone(changeBook) },
  {
    name: 'scrolls to older rows',
    perHundred: 4,
    play: onAPhone(({ workspace: { inbox, threads }, openId }, dice) => {
      bestEffort(inbox.loadMore(dice.pick(TABS)));
      if (openId) bestEffort(threads.loadOlder(openId));
    }),
  },
  {
    name: 'changes of status',
    perHundred: 3,
    play: onAPhone(({ workspace: { http, inbox }, openId }, dice) => {
      const status = dice.pick(conversationStatus.options);
      if (openId) bestEffort(inbox.acceptReply(patchConversation(http, openId, { status })));
    }),
  },
  {
    name: 'workspace switches',
    perHundred: 3,
    play({ phones }, dice) {
      const staff = dice.pick(phones.filter(({ person }) => person.roles.size > 1));
      return staff.use(({ workspace: { session, workspaceId } }) =>
        session.workspaces.choose([...staff.person.roles.keys()].find((id) => id !== workspaceId)!),
      );
    },
  },
  {
    name: 'reassignments',
    perHundred: 12,
    play({ customers, people, supervisors, errands }, dice) {
      const customer = dice.pick(customers);
      const members = people.filter(({ roles }) => roles.has(customer.office.id));
      errands.start(supervisors.reassign(customer, dice.pick([null, ...members]), dice.below(3) === 0));
    },
  },
  {
    name: 'partners moved in or out of a team',
    perHundred: 1,
    play({ offices, people, supervisors, errands }, dice) {
      const office = dice.pick(offices);
      const partner = dice.pick(people.filter(({ roles }) => roles.get(office.id) === 'partner'));
      errands.start(supervisors.moveInOrOutOfTeam(partner, office));
    },
  },
];
