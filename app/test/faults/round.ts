import { setTimeout as pause } from 'node:timers/promises';
import { Dice } from '../../../bench/src/data/dice';
import { checkHistory } from './check-history';
import { checkOutbox, checkPhone } from './check-phone';
import { breakLinks, bridgeHangs, mishaps, serverKills, stopFaults } from './mishaps';
import { untilRight } from './patience';
import type { Stage } from './stage';
import { work, writeOne, type Move } from './work';

const STEP_MS = 10;
/** Slows the run for each phone that is offline, or most of it would go by while a server starts. */
const OFFLINE_STEP_MS = 15;
/** The run goes no faster than the server answers. */
const MOST_ERRANDS = 24;

/** Writes so many messages, with work and mishaps dealt in between. The dice decide the order. */
export async function playRound(stage: Stage, messages: number, dice: Dice): Promise<void> {
  const { ledger, errands, phones } = stage;
  const moves = [...work, ...mishaps, ...bridgeHangs(stage), serverKills(stage)];
  const deck = [
    ...Array<null>(messages).fill(null),
    ...moves.flatMap((move) => Array<Move>(Math.ceil((move.perHundred * messages) / 100)).fill(move)),
  ];
  breakLinks(stage);
  while (deck.length > 0 && ledger.findings.size === 0) {
    const [move] = deck.splice(dice.below(deck.length), 1);
    // How many throws a move takes depends on what the phone shows, which must not shift the moves after it.
    const own = new Dice(dice.below(2 ** 31));
    if (move) ledger.count(move.name);
    await (move ? move.play(stage, own) : writeOne(stage, own));
    await errands.untilAtMost(MOST_ERRANDS);
    const offline = phones.filter(({ phone }) => !phone.engines.connection.online.getState());
    await pause(STEP_MS + OFFLINE_STEP_MS * offline.length);
  }
  stopFaults(stage);
}

/** Gives what is still wrong after the outboxes, the server and the phones have each had time to catch up. */
export async function checkRound(stage: Stage): Promise<string[]> {
  const { ledger, errands, phones, options } = stage;
  async function outboxes(): Promise<string[]> {
    for (const staff of phones) await staff.use(() => undefined);
    return phones.flatMap((staff) => checkOutbox(staff, ledger));
  }
  const checks = [
    () => untilRight(options.patience, outboxes),
    () => untilRight(options.patience, () => checkHistory(stage)),
    async () => (await Promise.all(phones.map((staff) => checkPhone(staff, stage)))).flat(),
  ];
  for (const check of checks) {
    await errands.untilAtMost(0);
    if (ledger.findings.size === 0) for (const wrong of await check()) ledger.findings.add(wrong);
  }
  return [...ledger.findings];
}
