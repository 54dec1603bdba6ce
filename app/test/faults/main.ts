import { startPostgres, startTestbed } from '@staff-messaging/testbed';
import { Dice } from '../../../bench/src/data/dice';
import { TOKEN_SECONDS } from './company';
import { readOptions } from './options';
import { checkRound, playRound } from './round';
import { setStage, type Stage } from './stage';

const FINDINGS_SHOWN = 20;

/** A sync repairs most of what was stale, so a phone is checked after many rounds rather than once at the end. */
async function playRounds(stage: Stage): Promise<string[]> {
  const { options, ledger } = stage;
  const dice = new Dice(options.seed);
  const roundSize = Math.min(1000, Math.max(100, Math.ceil(options.messages / 10)));
  const startedAt = Date.now();
  const seconds = (): number => Math.round((Date.now() - startedAt) / 1000);
  for (let goal = roundSize; ledger.entries.size < options.messages; goal += roundSize) {
    await playRound(stage, Math.min(goal, options.messages) - ledger.entries.size, dice);
    const writtenAt = seconds();
    const findings = await checkRound(stage);
    console.log(`${ledger.entries.size} messages written by ${writtenAt} s, and checked by ${seconds()} s`);
    if (findings.length > 0) return findings;
  }
  return [];
}

function report({ ledger, phones }: Stage, findings: string[]): void {
  for (const { phone } of phones) ledger.count('token refreshes', phone.link.count('POST /api/auth/refresh'));
  console.log('\nWhat happened:');
  for (const what of [...ledger.counts.keys()].sort())
    console.log(`${String(ledger.counts.get(what)).padStart(8)}  ${what}`);
  console.log(
    findings.length === 0
      ? '\nNothing was lost, doubled, out of order or leaked, and every phone equals a fresh fetch.'
      : [`\nFindings (${findings.length}):`, ...findings.slice(0, FINDINGS_SHOWN)].join('\n  '),
  );
}

async function main(): Promise<boolean> {
  const options = readOptions(process.argv.slice(2));
  console.log(`Seed ${options.seed}, ${options.messages} messages, ${options.db} database`);
  const postgres = options.db === 'postgres' ? await startPostgres() : undefined;
  delete process.env.TEST_DATABASE_URL;
  const bed = await startTestbed({
    DATABASE_URL: postgres?.url ?? '',
    ACCESS_TOKEN_SECONDS: String(TOKEN_SECONDS),
  });
  try {
    const stage = await setStage(bed, options);
    const findings = await playRounds(stage);
    report(stage, findings);
    return findings.length === 0;
  } finally {
    await bed.close();
    await postgres?.stop();
  }
}

// Exiting, rather than dying of the signal, is what ends the server and the PostgreSQL.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(130));
main().then(
  (passed) => process.exit(passed ? 0 : 1),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
