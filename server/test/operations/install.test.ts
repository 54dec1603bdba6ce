import { execFile } from 'node:child_process';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { repoRoot, wavTone } from '@staff-messaging/testbed';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { download, patiently, scratchFolder, startCompany } from './company';

const SLOW = { timeout: 20 * 60_000 };

/** As from an administrator's shell, which has none of what npm and git tell the programs that they run. */
async function run(cwd, program, ...words) {
  const own = /^(npm_(?!config_(registry|cache|userconfig)$)|INIT_CWD$|NODE_ENV$|GIT_|VITEST)/;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !own.test(name)));
  return (await promisify(execFile)(program, words, { cwd, env })).stdout;
}

const filesIn = (folder) => readdirSync(folder, { recursive: true }).length;

async function installAndUse(source) {
  const home = scratchFolder();
  writeFileSync(join(home, 'package.json'), '{}');
  await run(home, 'npm', 'install', '--prefer-offline', '--no-audit', '--no-fund', source);
  const modules = join(home, 'node_modules');
  const buildTools = ['expo', 'react-native', 'typescript', 'esbuild', '@staff-messaging'];
  expect(buildTools.filter((name) => existsSync(join(modules, name)))).toEqual([]);
  expect(filesIn(join(modules, 'staff-messaging/app/dist/web'))).toBe(
    filesIn(join(repoRoot, 'app/dist/web')),
  );
  const command = join(modules, '.bin/staff-messaging');
  expect(await run(home, command, '--help')).toContain('Usage');

  const { server, api, bridge, conversationId } = await startCompany({}, command);
  for (const path of ['/', '/console/']) {
    const page = new URL(path, server.url);
    const [, script] = /<script[^>]* src="([^"]+)"/.exec(await (await fetch(page)).text());
    expect((await fetch(new URL(script, page))).headers.get('content-type')).toContain('javascript');
  }
  // A photo and a voice note reach the native and the WebAssembly packages.
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  await api.reply(conversationId, 'On its way');
  await api.replyWithMedia(conversationId, 'image', { bytes: photo, mime: 'image/png', fileName: 'a.png' });
  const note = await api.replyWithMedia(conversationId, 'voice', {
    bytes: wavTone(2),
    mime: 'audio/wav',
    fileName: 'a.wav',
  });
  expect(await download(api, note.attachment.id)).toHaveLength(note.attachment.sizeBytes);
  await expect
    .poll(() => bridge.arrivals.all.map(({ kind }) => kind), patiently)
    .toEqual(['text', 'image', 'voice']);
}

test('the file from `npm pack` installs elsewhere and runs the inbox', SLOW, async () => {
  const folder = scratchFolder();
  await run(repoRoot, 'npm', 'pack', '--silent', '--pack-destination', folder);
  await installAndUse(join(folder, readdirSync(folder)[0]));
});

test('a git URL installs elsewhere and runs the inbox', SLOW, async () => {
  // A repository of its own, so that what is tried is the files as they are now, committed or not.
  const repository = scratchFolder();
  await run(repository, 'git', 'init', '--bare', '--quiet');
  const git = (...words) => run(repoRoot, 'git', `--git-dir=${repository}`, '--work-tree=.', ...words);
  await git('add', '--all');
  const author = ['user.name=Test', 'user.email=test@example.com', 'commit.gpgsign=false', 'core.hooksPath='];
  await git(...author.flatMap((setting) => ['-c', setting]), 'commit', '--quiet', '--message=Now');
  await installAndUse(`git+${pathToFileURL(repository)}`);
});
