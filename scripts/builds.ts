import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { shell, withHeartbeat, type Outcome } from './shell';

const STAMPS = '.cache/built';
const NOT_SOURCE = /^(\..*|node_modules|dist|data|ios|android|test)$|\.(test\.tsx?|tsbuildinfo)$/;

interface Build {
  title: string;
  workspace: string;
  script: string;
  /** A file that every run of the script writes anew. */
  product: string;
}

const builds = {
  server: { title: 'the server', workspace: 'server', script: 'build', product: 'server/dist/cli.js' },
  web: { title: 'the web app', workspace: 'app', script: 'build:web', product: 'app/dist/web/index.html' },
  console: { title: 'the console', workspace: 'console', script: 'build', product: 'console/dist/main.js' },
} satisfies Record<string, Build>;
export type BuildName = keyof typeof builds;
export const buildNames = Object.keys(builds) as BuildName[];

function sourcesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourcesIn(join(folder, entry.name)) : join(folder, entry.name),
    );
}

function fingerprint({ workspace }: Build): string {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...sourcesIn('contract'), ...sourcesIn(workspace)].sort()) {
    hash.update(file).update(readFileSync(file));
  }
  // Expo writes these into the bundle.
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(inlined.sort())).digest('hex');
}

/** Builds unless the product on disk is the one that was made from today's sources. */
export async function build(name: BuildName, onStart?: () => void): Promise<Outcome> {
  const { workspace, script, product } = builds[name];
  const sources = fingerprint(builds[name]);
  const stampFile = join(STAMPS, name);
  const stamp = (): string => `${sources} ${statSync(product, { throwIfNoEntry: false })?.mtimeMs}`;
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp()) return { ok: true, output: '' };

  onStart?.();
  const outcome = await shell(`npm run ${script} -w ${workspace}`);
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stampFile, outcome.ok ? stamp() : '');
  return outcome;
}

export async function buildShowingProgress(names: BuildName[]): Promise<void> {
  for (const name of names) {
    const { title } = builds[name];
    const building = build(name, () => console.log(`Building ${title}…`));
    const { ok, output } = await withHeartbeat(() => `still building ${title}`, building);
    if (!ok) throw new Error(`${output}\nCould not build ${title}.`);
  }
}
