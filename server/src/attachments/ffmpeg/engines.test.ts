import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { systemEngine } from './engines';

test.skipIf(process.platform === 'win32').each([
  ['Error submitting packet to decoder: Invalid data found when processing input', true],
  ['Error submitting packet to decoder: Cannot allocate memory', false],
  ['Error during demuxing: Out of memory', false],
])('an installed ffmpeg that logs "%s" and exits with 0 is believed: %s', async (line, believed) => {
  const folder = await mkdtemp(join(tmpdir(), 'ffmpeg-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'ffmpeg'), '#!/bin/sh\nprintf "%s" "$1" >&2\n', { mode: 0o755 });
  vi.stubEnv('PATH', folder);
  onTestFinished(() => void vi.unstubAllEnvs());
  const task = { folder, args: [line], inputs: [], outputs: [] };
  expect(await systemEngine.run(task, new AbortController().signal)).toBe(believed);
});
