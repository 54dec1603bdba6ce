import { setTimeout as pause } from 'node:timers/promises';
import type { LinkFault } from '../faulty-link';
import type { Stage } from './stage';
import type { Move } from './work';

const LINK_FAULTS: [LinkFault, counted: string][] = [
  ['lose_reply', 'replies lost'],
  ['late_reply', 'replies held back'],
  [503, 'requests answered with 503'],
];
/** Of this many requests, one meets each of those. */
const LINK_ODDS = 30;
/** The server waits up to a minute for a bridge that hangs, which a short run has no time for. */
const HANGS_FROM_MESSAGES = 1000;

export const mishaps: Move[] = [
  {
    name: 'connections dropped',
    perHundred: 3,
    play: ({ phones }, dice) => dice.pick(phones).phone.link.cut(),
  },
  {
    name: 'spells with no network',
    perHundred: 2,
    play({ phones, errands }, dice) {
      const { phone } = dice.pick(phones);
      phone.setNetwork(false);
      phone.link.cut();
      errands.start(pause(100 + dice.below(2000)).then(() => phone.setNetwork(true)));
    },
  },
  { name: 'apps killed', perHundred: 1, play: ({ phones }, dice) => dice.pick(phones).phone.hardware.kill() },
  {
    name: 'apps set to die between two writes',
    perHundred: 4,
    play({ phones }, dice) {
      const staff = dice.pick(phones);
      return staff.use(() => (staff.phone.hardware.writesUntilKill = dice.below(12)));
    },
  },
  {
    name: 'bridge failures and lost answers',
    perHundred: 3,
    play: ({ offices }, dice) =>
      dice.pick(offices).bridge.failNext(dice.pick([{ status: 503 }, { status: 429 }, 'drop', 'drop'])),
  },
  {
    name: 'changes in how slow, repetitive and hasty a bridge is',
    perHundred: 2,
    play: ({ offices }, dice) =>
      dice.pick(offices).bridge.behave({
        delayMs: dice.pick([0, 0, 30, 300]),
        webhookCopies: dice.pick([1, 1, 2, 3]),
        deliveredBeforeReply: dice.below(3) === 0,
      }),
  },
];

export function bridgeHangs({ options }: Stage): Move[] {
  const play: Move['play'] = ({ offices }, dice) => dice.pick(offices).bridge.failNext('hang');
  return options.messages < HANGS_FROM_MESSAGES ? [] : [{ name: 'bridge hangs', perHundred: 0.1, play }];
}

/** Phones go on writing while it is down. */
export function serverKills({ bed: { server }, errands }: Stage): Move {
  let restarted = Promise.resolve();
  return {
    name: 'servers killed',
    perHundred: 0.3,
    async play() {
      await restarted;
      await server.kill();
      restarted = errands.insist(() => server.start());
      errands.start(restarted);
    },
  };
}

export function breakLinks({ phones, ledger, luck }: Stage): void {
  for (const { phone } of phones)
    phone.link.chooseFault = () => {
      const [fault, counted] = LINK_FAULTS[luck.below(LINK_ODDS)] ?? [];
      if (counted) ledger.count(counted);
      return fault;
    };
}

/** Nothing is reconnected or refreshed: the app has to come right by itself. */
export function stopFaults({ phones, offices }: Stage): void {
  for (const { phone } of phones) {
    phone.link.chooseFault = () => undefined;
    phone.hardware.writesUntilKill = Infinity;
  }
  for (const { bridge } of offices) bridge.behave({ delayMs: 0, webhookCopies: 1 });
}
