import { mkdirSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { runInOrder } from '../schedule';
import { secondsSince, withHeartbeat, type Outcome } from '../shell';
import { steps, type Step } from '../steps';
import { tally } from '../tally';

const LOGS = '.cache/logs';
const SHOWN_CHARS = 20_000;

/** A word names a step (`server:pglite`), a family of them (`server`), or the `quick` ones. */
function stepsNamed(word: string): Step[] {
  const named = steps.filter(
    ({ name, quick }) => name === word || name.startsWith(`${word}:`) || (quick && word === 'quick'),
  );
  if (named.length > 0) return named;
  throw new Error(`There is no step "${word}". The steps are: ${steps.map(({ name }) => name).join(', ')}.`);
}

export async function main(words: string[]): Promise<void> {
  // Exiting, rather than dying of the signal, is what ends the PostgreSQL that a step started.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(130));
  const asked = words.length > 0 ? words.flatMap(stepsNamed) : steps;
  const chosen = steps.filter((step) => asked.some((one) => one === step || one.needs?.includes(step.name)));
  const live = asked.length === 1;
  const total = { passed: 0, failed: 0 };
  const failures = new Map<string, string>();
  const running = new Set<string>();
  const startMs = Date.now();
  mkdirSync(LOGS, { recursive: true });

  async function attempt({ needs, run }: Step, obstacle: string | undefined): Promise<Outcome> {
    const broken = needs?.find((name) => failures.has(name));
    if (obstacle || broken) return { ok: false, output: `Not run: ${obstacle ?? `${broken} failed`}.` };
    return run({ live }).catch((error: unknown) => ({ ok: false, output: String(error) }));
  }

  async function check(step: Step): Promise<void> {
    const { name } = step;
    const obstacle = step.obstacle?.();
    // CI may skip nothing, so there an obstacle is a failure.
    if (obstacle && !process.env.CI) return console.log(`- ${name} SKIPPED: ${obstacle}`);
    const stepStartMs = Date.now();
    running.add(name);
    const outcome = await attempt(step, obstacle);
    running.delete(name);
    writeFileSync(`${LOGS}/${name.replace(/\W/g, '-')}.log`, outcome.output);

    const { passed, failed, skipped } = tally(outcome);
    total.passed += passed;
    total.failed += failed;
    if (!outcome.ok) failures.set(name, outcome.output);
    const notes = [
      passed + failed > 1 && `${passed + failed} tests`,
      skipped > 0 && `${skipped} more left out`,
    ];
    const details = [...notes, secondsSince(stepStartMs)].filter(Boolean).join(', ');
    console.log(`${outcome.ok ? '✓' : '✗'} ${name} (${details})`);
  }

  const width = availableParallelism();
  console.log(`Running ${chosen.map(({ name }) => name).join(', ')}; up to ${width} at a time.`);
  await withHeartbeat(() => `running ${[...running].join(', ')}`, runInOrder(chosen, width, check));

  for (const [name, output] of failures) console.log(`\n──── ${name} ────\n${output.slice(-SHOWN_CHARS)}`);
  if (failures.size > 0) console.log(`\nTo run these again: npm test -- ${[...failures.keys()].join(' ')}`);
  console.log(`\nFinished in ${secondsSince(startMs)}. Whole logs are in ${LOGS}.`);
  console.log(`${total.passed} passed, ${total.failed} failed`);
  process.exitCode = failures.size > 0 ? 1 : 0;
}
