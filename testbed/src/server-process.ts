import { spawn, type ChildProcess, type ChildProcessByStdio } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { endProcess, endWithThisProcess } from './child';
import { repoRoot, reservePort } from './places';
import { createDatabase } from './postgres';

const KEPT_LOG_LINES = 2000;

/** The server's settings, by their environment names. */
export type ServerSettings = Record<string, string>;

/** The built server, in a process of its own. It keeps its port and its data across restarts. */
export class ServerProcess {
  url = '';
  readonly adminToken: string;
  /** The latest lines of its output. */
  readonly log: string[] = [];
  private readonly settings: ServerSettings;
  private readonly scratch = mkdtempSync(join(tmpdir(), 'staff-messaging-'));
  private child: ChildProcess | undefined;

  constructor(
    settings: ServerSettings = {},
    private readonly program = join(repoRoot, 'server/dist/cli.js'),
  ) {
    this.adminToken = settings.ADMIN_TOKEN ?? randomUUID();
    this.settings = { PORT: '0', DATA_DIR: this.scratch, ...settings, ADMIN_TOKEN: this.adminToken };
  }

  get dataDir(): string | undefined {
    return this.settings.DATA_DIR;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  get running(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  private launch(words: string[]): ChildProcessByStdio<null, Readable, Readable> {
    const child = spawn(process.execPath, [this.program, ...words], {
      // Nothing else is inherited: a developer's own DATABASE_URL or SMTP_URL must never reach a test.
      env: { PATH: process.env.PATH, ...this.settings } as unknown as NodeJS.ProcessEnv,
      cwd: this.scratch,
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    endWithThisProcess(child, 'SIGKILL');
    return child;
  }

  /** Runs another of its commands, such as `backup`, on the same settings. */
  async command(...words: string[]): Promise<{ code: number | null; output: string }> {
    const child = this.launch(words);
    const [said, complained] = await Promise.all([
      text(child.stdout),
      text(child.stderr),
      once(child, 'close'),
    ]);
    return { code: child.exitCode, output: said + complained };
  }

  /** Resolves once it is ready, and rejects with its last words if it ends first. */
  async start(): Promise<void> {
    if (this.settings.PORT === '0') this.settings.PORT = String(await reservePort());
    const child = this.launch(['serve']);
    this.child = child;
    this.url = await new Promise((resolve, reject) => {
      const read = (line: string): void => {
        if (this.log.push(line) > KEPT_LOG_LINES) this.log.shift();
        if (line.includes('"msg":"ready"')) resolve((JSON.parse(line) as { url: string }).url);
      };
      createInterface(child.stdout).on('line', read);
      createInterface(child.stderr).on('line', read);
      child.once('close', () =>
        reject(new Error(`The server did not start: ${this.log.slice(-20).join('\n')}`)),
      );
    });
  }

  /** Calls back when the process that is running now ends. */
  onExit(listener: () => void): void {
    this.child?.once('close', listener);
  }

  /** A crash: nothing gets a chance to finish. */
  async kill(): Promise<void> {
    if (this.child) await endProcess(this.child, 'SIGKILL');
  }

  async stop(): Promise<void> {
    if (this.child) await endProcess(this.child, 'SIGTERM');
  }

  async restart(): Promise<void> {
    await this.kill();
    await this.start();
  }

  /** Kills it, and removes its data unless the caller chose `DATA_DIR`. */
  async close(): Promise<void> {
    await this.kill();
    rmSync(this.scratch, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** With `TEST_DATABASE_URL`, it gets a new database there, unless the caller chose where its data goes. */
export async function startServer(settings: ServerSettings = {}): Promise<ServerProcess> {
  const placed = settings.DATABASE_URL || (settings.DATA_DIR && settings.DATA_DIR !== ':memory:');
  const postgres = placed ? undefined : process.env.TEST_DATABASE_URL;
  const database: ServerSettings = postgres ? { DATABASE_URL: await createDatabase(postgres) } : {};
  const server = new ServerProcess({ ...settings, ...database });
  try {
    await server.start();
    return server;
  } catch (error) {
    await server.close();
    throw error;
  }
}
