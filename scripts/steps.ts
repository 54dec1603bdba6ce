import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { chromium } from '@playwright/test';
import {
  findChromium,
  findDovecot,
  findPostgres,
  findProgram,
  findSeaweed,
  startPostgres,
} from '@staff-messaging/testbed';
import { build } from './builds';
import { shell, type Outcome, type ShellOptions } from './shell';

export interface Step {
  name: string;
  needs?: string[];
  /** Part of `npm run test:quick`. */
  quick?: boolean;
  /** Why it cannot run on this machine, if it cannot. */
  obstacle?: () => string | undefined;
  run: (options: ShellOptions) => Promise<Outcome>;
}

function command(line: string, env?: Record<string, string>): Step['run'] {
  return (options) => shell(line, { ...options, env });
}

async function browserTests(options: ShellOptions): Promise<Outcome> {
  if (!findChromium() && !existsSync(chromium.executablePath())) {
    const download = await shell('npx playwright install chromium', options);
    const advice = 'No browser could be downloaded. Install Chromium, or name one in CHROMIUM_PATH.';
    if (!download.ok) return { ok: false, output: `${download.output}\n${advice}` };
  }
  return shell('npm test -w e2e', options);
}

async function serverTestsOnPostgres(options: ShellOptions): Promise<Outcome> {
  if (process.env.TEST_DATABASE_URL) return shell('npm test -w server', options);
  const postgres = await startPostgres();
  const env = { TEST_DATABASE_URL: postgres.url };
  return shell('npm test -w server', { ...options, env }).finally(postgres.stop);
}

/** On a copy, because prebuild rewrites package.json and would replace a developer's own native folders. */
async function prebuild(options: ShellOptions): Promise<Outcome> {
  const copy = '.cache/prebuild';
  rmSync(copy, { recursive: true, force: true });
  const generated = /^app[/\\](node_modules|dist|ios|android|\.expo)$/;
  cpSync('app', copy, { recursive: true, filter: (path) => !generated.test(path) });
  return shell('npx --no-workspaces expo prebuild --no-install', { ...options, cwd: copy, env: { CI: '1' } });
}

const operations =
  (file: string): Step['run'] =>
  (options) =>
    shell(`npx --no-workspaces vitest run --mode operations ${file}.test.ts`, { ...options, cwd: 'server' });
const unless = (found: unknown, name: string): string | undefined =>
  found ? undefined : `${name} is not installed`;

const { workspaces } = JSON.parse(readFileSync('package.json', 'utf8')) as { workspaces: string[] };
const typedFolders = [
  ...workspaces,
  'standin/src/page',
  'server/src/web-chat/page',
  'app/test/faults',
  'scripts',
].filter((folder) => existsSync(`${folder}/tsconfig.json`));

/** In the order in which they start: the longest chains first. */
export const steps: Step[] = [
  { name: 'build:server', quick: true, run: () => build('server') },
  { name: 'build:web', run: () => build('web') },
  { name: 'build:console', run: () => build('console') },
  { name: 'e2e', needs: ['build:server', 'build:web', 'build:console'], run: browserTests },
  {
    name: 'install',
    needs: ['build:server', 'build:web', 'build:console'],
    obstacle: () => unless(findProgram(['git']), 'Git'),
    run: operations('install'),
  },
  {
    name: 'server:pglite',
    needs: ['build:server'],
    run: command('npm test -w server', { TEST_DATABASE_URL: '' }),
  },
  {
    name: 'server:postgres',
    needs: ['build:server'],
    obstacle: () =>
      process.env.TEST_DATABASE_URL || findPostgres()
        ? undefined
        : 'PostgreSQL is not installed; install it, or set TEST_DATABASE_URL',
    run: serverTestsOnPostgres,
  },
  { name: 'app', needs: ['build:server'], run: command('npm test -w app') },
  { name: 'faults', needs: ['build:server'], run: command('npx tsx app/test/faults/main.ts --messages 200') },
  { name: 'operations:embedded', needs: ['build:server'], run: operations('embedded') },
  {
    name: 'operations:s3',
    needs: ['build:server'],
    obstacle: () => unless(findPostgres(), 'PostgreSQL') ?? unless(findSeaweed(), 'SeaweedFS (weed)'),
    run: operations('s3'),
  },
  {
    name: 'operations:postgres',
    needs: ['build:server'],
    obstacle: () => unless(findPostgres(), 'PostgreSQL'),
    run: operations('postgres'),
  },
  {
    name: 'operations:disk',
    needs: ['build:server'],
    obstacle: () => unless(findProgram(['prlimit']), "Linux's prlimit"),
    run: operations('failing-disk'),
  },
  {
    name: 'operations:mailbox',
    needs: ['build:server'],
    obstacle: () => unless(findDovecot(), 'Dovecot 2.3 (dovecot-imapd)'),
    run: operations('mailbox'),
  },
  { name: 'bundles', run: command('npm run bundle:native -w app') },
  { name: 'unit', needs: ['build:server'], quick: true, run: command('npx vitest run') },
  ...typedFolders.map((folder) => ({
    name: `types:${folder}`,
    quick: true,
    run: command(`npx tsc -p ${folder}`),
  })),
  { name: 'lint', quick: true, run: command('npx eslint --cache --cache-location .cache/eslint/') },
  { name: 'imports', quick: true, run: command(`npx depcruise ${workspaces.join(' ')}`) },
  {
    name: 'format',
    quick: true,
    run: command('npx prettier --check --cache --cache-location .cache/prettier .'),
  },
  { name: 'prebuild', run: prebuild },
];
