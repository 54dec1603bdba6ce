import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import {
  chownSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  renameSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { endProcess, endWithThisProcess } from './child';
import { findProgram, reservePort } from './places';
import { unprivileged } from './postgres';

/** Version 2.4 has another language for its settings. */
export function findDovecot(): string | undefined {
  const program = findProgram(['dovecot'], ['/usr/sbin']);
  return program && String(spawnSync(program, ['--version']).stdout).startsWith('2.3') ? program : undefined;
}

function greets(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, '127.0.0.1').on('error', () => undefined);
    socket.once('close', () => resolve(socket.bytesRead > 0)).once('data', () => socket.destroy());
  });
}

/** A throwaway IMAP server on loopback, on which every user name has an inbox and the same password. */
export class Dovecot {
  readonly password = randomUUID();
  private readonly owner = unprivileged();
  private readonly folder = this.own(mkdtempSync(join(tmpdir(), 'staff-imap-')));
  private port = 0;
  private child: ChildProcess | undefined;

  get url(): string {
    return `imap://127.0.0.1:${this.port}`;
  }

  async start(): Promise<void> {
    const program = findDovecot();
    if (!program) throw new Error('Dovecot 2.3 is not installed');
    this.port ||= await reservePort();
    const file = join(this.folder, 'dovecot.conf');
    writeFileSync(file, this.settings());
    const child = spawn(program, ['-F', '-c', file], { ...this.owner, stdio: ['ignore', 'ignore', 'pipe'] });
    this.child = child;
    endWithThisProcess(child, 'SIGTERM');
    let complaint = '';
    child.stderr.on('data', (chunk: Buffer) => (complaint += String(chunk)));
    while (!(await greets(this.port))) {
      if (child.exitCode !== null) throw new Error(`Dovecot did not start: ${complaint}`);
      await sleep(50);
    }
  }

  /** Puts a mail into an inbox, as a delivery agent does. */
  deliver(user: string, source: string | Buffer, arrivedAt = new Date()): void {
    const maildir = join(this.folder, user);
    for (const part of ['', 'tmp', 'new', 'cur']) {
      mkdirSync(join(maildir, part), { recursive: true });
      this.own(join(maildir, part));
    }
    const name = `${Math.floor(Date.now() / 1000)}.${process.hrtime.bigint()}.test`;
    const draft = join(maildir, 'tmp', name);
    writeFileSync(draft, source);
    utimesSync(this.own(draft), arrivedAt, arrivedAt);
    renameSync(draft, join(maildir, 'new', name));
  }

  /** While it is stopped: the inbox gets new UIDs under a new UIDVALIDITY, as after a move to another server. */
  renumber(user: string): void {
    const maildir = join(this.folder, user);
    for (const name of readdirSync(maildir)) if (name.startsWith('dovecot')) rmSync(join(maildir, name));
    writeFileSync(join(maildir, 'dovecot-uidlist'), '3 V7 N1000\n');
    this.own(join(maildir, 'dovecot-uidlist'));
  }

  async stop(): Promise<void> {
    if (this.child) await endProcess(this.child, 'SIGTERM');
  }

  async close(): Promise<void> {
    await this.stop();
    rmSync(this.folder, { recursive: true, force: true, maxRetries: 3 });
  }

  private own(path: string): string {
    if (this.owner) chownSync(path, this.owner.uid, this.owner.gid);
    return path;
  }

  /** All of it runs as one user who is not root, and so without its usual jails. */
  private settings(): string {
    const nameOf = (flag: string): string => String(spawnSync('id', [flag], { ...this.owner }).stdout).trim();
    const [user, group] = [nameOf('-un'), nameOf('-gn')];
    return `
      base_dir = ${this.folder}/run
      state_dir = ${this.folder}/state
      log_path = ${this.folder}/log
      protocols = imap
      listen = 127.0.0.1
      ssl = no
      auth_failure_delay = 0
      first_valid_uid = 1
      default_internal_user = ${user}
      default_internal_group = ${group}
      default_login_user = ${user}
      mail_location = maildir:${this.folder}/%n
      mailbox_idle_check_interval = 1 secs
      passdb {
        driver = static
        args = password=${this.password}
      }
      userdb {
        driver = static
        args = uid=${user} gid=${group}
      }
      service anvil {
        chroot =
        unix_listener anvil-auth-penalty {
          mode = 0
        }
      }
      service imap-login {
        chroot =
        inet_listener imap {
          port = ${this.port}
        }
      }
    `;
  }
}
