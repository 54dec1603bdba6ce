// The way in for every npm script. It is plain JavaScript because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const STAMP = 'node_modules/.installed-from';

function fail(reason) {
  console.error(reason);
  process.exit(1);
}

function install() {
  const wanted = createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === wanted) return;
  console.log('Installing packages, which takes a minute or two the first time…');
  const how = existsSync('node_modules') ? 'install --no-save' : 'ci';
  const command = `npm ${how} --include=dev --prefer-offline --no-audit --no-fund --loglevel=error`;
  if (spawnSync(command, { shell: true, stdio: 'inherit' }).status !== 0)
    fail('The packages did not install.');
  rmSync(STAMP, { force: true });
  writeFileSync(STAMP, wanted);
}

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19))
  fail(`Node 20.19 or newer is needed; this is ${process.version}.`);

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
const [name, ...args] = process.argv.slice(2);
// npm also runs `prepare` after installing the checkout's own packages, when there is nothing to pack.
const { npm_command: npmCommand, npm_config_local_prefix: npmProject = '.' } = process.env;
const packing = npmCommand === 'pack' || realpathSync(npmProject) !== process.cwd();
if (name === 'prepare' && !packing) process.exit(0);

Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });
// For a git URL, npm has just installed them itself.
if (name !== 'prepare' || npmCommand === 'pack') install();

(await import('tsx/esm/api')).register();
const { main } = await import(`./commands/${name}.ts`);
await main(args).catch((error) => fail(error.message));
