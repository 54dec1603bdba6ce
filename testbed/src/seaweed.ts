import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { endProcess, endWithThisProcess } from './child';
import { findProgram, repoRoot, reservePort } from './places';
import type { ServerSettings } from './server-process';

const PORTS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
const BUCKET = 'attachments';

export interface Seaweed {
  /** What a server needs to use its one bucket. */
  settings: ServerSettings;
  stop: () => Promise<void>;
}

/** On `PATH`, or where `.ci/run` puts it. */
export function findSeaweed(): string | undefined {
  return findProgram(['weed'], [join(repoRoot, '.cache/seaweedfs/bin')]);
}

/** A throwaway SeaweedFS, as an S3 store that checks signatures. It listens on loopback and reports to nobody. */
export async function startSeaweed(): Promise<Seaweed> {
  const program = findSeaweed();
  if (!program) throw new Error('SeaweedFS is not installed: no weed on PATH');
  const folder = mkdtempSync(join(tmpdir(), 'staff-messaging-s3-'));
  const key = { accessKey: randomUUID(), secretKey: randomUUID() };
  const identities = [{ name: 'server', credentials: [key], actions: ['Read', 'Write', 'List'] }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const ports: Record<string, number> = {};
  for (const name of PORTS) ports[name] = await reservePort();
  const flags = {
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.raftHashicorp': true,
    'master.volumeSizeLimitMB': 512,
    'volume.max': 20,
    'volume.minFreeSpace': 0,
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const args = ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)];
  const child = spawn(program, ['-logtostderr', ...args], {
    cwd: folder,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  endWithThisProcess(child, 'SIGKILL');
  let lastWords = '';
  child.stderr.on('data', (text) => (lastWords = String(text)));

  const origin = (part: string): string => `http://127.0.0.1:${ports[`${part}.port`]}`;
  async function until(url: string, status: number, init?: RequestInit): Promise<void> {
    while ((await fetch(url, init).catch(() => undefined))?.status !== status) {
      if (child.exitCode !== null) throw new Error(`SeaweedFS did not start: ${lastWords}`);
      await pause(200);
    }
  }
  // A bucket is a folder of the filer's, and a first file in it proves that a volume takes writes.
  await until(`${origin('filer')}/buckets/${BUCKET}/ready`, 201, { method: 'PUT', body: 'ready' });
  await until(`${origin('s3')}/${BUCKET}/ready`, 403);

  return {
    settings: {
      S3_URL: `${origin('s3')}/${BUCKET}`,
      S3_ACCESS_KEY_ID: key.accessKey,
      S3_SECRET_ACCESS_KEY: key.secretKey,
    },
    async stop(): Promise<void> {
      await endProcess(child, 'SIGKILL');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
