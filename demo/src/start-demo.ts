import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { SignedInDevice } from '@staff-messaging/contract/auth';
import type { ChannelRow } from '@staff-messaging/contract/channels';
import type { Page } from '@staff-messaging/contract/common';
import { startStandin } from '@staff-messaging/standin';
import { StandinSite } from '@staff-messaging/standin/site';
import { ServerProcess, Testbed, type Member } from '@staff-messaging/testbed';
import { staff } from './cast';
import type { Company } from './company';
import { populate } from './populate';

/** What the next start needs. It is written last, so a folder without it holds only a half-made demo. */
interface DemoKeys {
  password: string;
  adminToken: string;
  webChatId?: string;
  channels: (ChannelRow & { company: string; secret: string })[];
  numbers: { id: string; e164: string; label: string; secret: string }[];
}

export interface DemoOptions {
  folder: string;
  port: number;
  standinPort: number;
  say: (progress: string) => void;
}

export interface Demo {
  bed: Testbed;
  password: string;
  webChatUrl: string;
  stop: () => Promise<void>;
}

function secret(bytes: number): string {
  return randomBytes(bytes).toString('hex');
}

/** Settings would list the sign-ins that made the data as unknown devices. */
async function signOut({ api }: Member): Promise<void> {
  const { items } = await api.get<Page<SignedInDevice>>('/devices');
  await api.delete(`/devices/${items.find(({ current }) => current)?.id}`);
}

export async function startDemo({ folder, port, standinPort, say }: DemoOptions): Promise<Demo> {
  const keysFile = join(folder, 'keys.json');
  const isNew = !existsSync(keysFile);
  if (isNew)
    for (const part of ['server', 'standin']) rmSync(join(folder, part), { recursive: true, force: true });
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const keys: DemoKeys = isNew
    ? { password: secret(6), adminToken: secret(16), channels: [], numbers: [] }
    : (JSON.parse(readFileSync(keysFile, 'utf8')) as DemoKeys);

  const site = new StandinSite(join(folder, 'standin'));
  const standin = await startStandin({ port: standinPort, extend: site.extend });
  const server = new ServerProcess({
    PORT: String(port),
    DATA_DIR: resolve(folder, 'server'),
    ADMIN_TOKEN: keys.adminToken,
    SMTP_URL: standin.smtpUrl,
    MAIL_FROM: 'Staff Messaging <sign-in@example.com>',
  });

  async function stop(): Promise<void> {
    await server.stop();
    await Promise.all([server.close(), standin.close()]);
  }

  async function fill(bed: Testbed): Promise<void> {
    say('Making the demo’s invented companies and customers…');
    const companies: Company[] = [];
    await populate(bed, keys.password, (founded) => {
      companies.push(founded);
      for (const { bridge, ...row } of founded.channels.values()) {
        const channel = { ...row, company: founded.name };
        keys.channels.push(channel);
        site.show(channel, bridge);
      }
    });
    for (const { name, members, virtualNumbers } of companies) {
      // Only now, or the calls that were just played would ring on the stand-in's page for ever.
      for (const [who, { id, e164, secret, carrier }] of virtualNumbers) {
        const number = { id, e164, secret, label: `${staff[who].displayName}, ${name}` };
        keys.numbers.push(number);
        site.showNumber(number, carrier);
      }
      for (const member of members.values()) await signOut(member);
    }
    const webChat = { workspaceId: companies[0]?.id, displayName: 'Ask Harbour' };
    keys.webChatId = (await bed.admin.post<ChannelRow>('/admin/web-chats', webChat)).id;
    writeFileSync(`${keysFile}.new`, JSON.stringify(keys, null, 2), { mode: 0o600, flush: true });
    renameSync(`${keysFile}.new`, keysFile);
  }

  async function rejoin(bed: Testbed): Promise<void> {
    for (const channel of keys.channels) {
      const bridge = standin.addBridge(channel.externalId);
      bridge.join({ serverUrl: server.url, channelId: channel.id, secret: channel.secret });
      site.show(channel, bridge);
      // The stand-in's port may have changed.
      await bed.admin.send('PATCH', `/admin/channels/${channel.id}`, { bridgeUrl: bridge.url });
    }
    for (const number of keys.numbers) {
      const carrier = standin.addCarrier();
      carrier.join({ serverUrl: server.url, numberId: number.id, secret: number.secret });
      site.showNumber(number, carrier);
      await bed.admin.send('PATCH', `/admin/numbers/${number.id}`, { bridgeUrl: carrier.url });
    }
  }

  try {
    await server.start();
    const bed = new Testbed(server, standin);
    await (isNew ? fill(bed) : rejoin(bed));
    return { bed, password: keys.password, webChatUrl: `${server.url}/chat/${keys.webChatId}`, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
