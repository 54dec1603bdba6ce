import { randomUUID } from 'node:crypto';
import type { Testbed } from '@staff-messaging/testbed';
import type { Known } from './schemas';
import { signInAt } from '../support/people';

let stages = 0;

/** A workspace with one of everything, and the real values that requests are mixed from. */
export async function setStage(bed: Testbed) {
  const {
    id: workspaceId,
    channel,
    bridge,
    members,
  } = await bed.createWorkspace({ members: { omar: 'support' } });
  const { api, id: userId, email, password } = members.omar;
  const address = '+447700900123';
  const idOf = async (made: Promise<unknown>) => ((await made) as { id: string }).id;
  await bridge.write(address, 'Hello');
  const conversation = await api.conversationWith(address);
  const file = { bytes: Buffer.from('Minutes'), mime: 'text/plain', fileName: 'minutes.txt' };
  const message = await api.replyWithMedia(conversation.id, 'file', file);
  const number = await bed.addVirtualNumber(workspaceId, userId);
  const template = { channelId: channel.id, name: 'Hello', language: 'en', body: 'Hello {{1}}' };
  const phone = await signInAt(bed.server.url, members.omar);
  const { items: devices } = await phone.api.get<{ items: { id: string; current: boolean }[] }>('/devices');
  const contacts = [
    conversation.contactId,
    await idOf(api.post('/contacts', { workspaceId, name: 'Ben', tags: ['VIP'] })),
  ];

  const ids = Object.entries({
    workspace: [workspaceId],
    'user|assignee': [userId],
    channel: [channel.id],
    conversation: [conversation.id],
    'contact|source|^ids$': contacts,
    message: [message.id],
    attachment: [message.attachmentId],
    number: [number.id],
    device: devices.filter(({ current }) => !current).map(({ id }) => id),
    client: [randomUUID(), randomUUID(), randomUUID()],
    call: [await idOf(api.post('/calls', { workspaceId, numberId: number.id, toE164: address }))],
    label: [await idOf(api.createLabel({ name: 'Urgent', color: '#aa3311' }))],
    'quick-repl': [await idOf(api.post('/quick-replies', { workspaceId, shortcut: 'hi', text: 'Hello' }))],
    team: [await idOf(bed.admin.createTeam({ workspaceId, name: 'Sales' }))],
    'template|^id$': [await idOf(bed.admin.createTemplate(template))],
    'web-chat': [await idOf(bed.admin.post('/admin/web-chats', { workspaceId, displayName: 'Site' }))],
  });
  const others: Record<string, unknown[]> = {
    email: [email, `new-${++stages}@example.com`, 'a\0@example.com', '\ud800@example.com'],
    password: [password, 'pass\0word\ud800'],
    refreshToken: [phone.refreshToken],
    address: [address, 'dana@example.com', '\ud800\0'],
    phones: [address, '07700 900124', '+15550100'],
    timezone: ['Europe/London'],
    country: ['GB'],
    from: ['VIP', address],
    imapUrl: ['pinned'],
    smtpUrl: ['pinned'],
    dryRun: ['true', 'false'],
    // Holding a request is this parameter's purpose.
    wait: ['false'],
  };
  const known: Known = (name, { format }) => {
    if (format !== 'uuid') return others[name] ?? [];
    const named = ids.filter(([kind]) => new RegExp(kind, 'i').test(name));
    return (named.length > 0 ? named : ids).flatMap(([, values]) => values);
  };
  const secrets = { [channel.id]: channel.secret, [number.id]: number.secret };
  return { known, secrets, workspaceId, bridgeUrl: bridge.url, token: phone.accessToken };
}
export type Stage = Awaited<ReturnType<typeof setStage>>;
