import type { Sender } from '@staff-messaging/contract/bridge';
import type { SyncPage } from '@staff-messaging/contract/contact-sync';
import type { BulkResult, Contact, ContactFields } from '@staff-messaging/contract/contacts';
import { startTestbed, type Member, type Testbed } from '@staff-messaging/testbed';
import { FormData } from 'undici';
import { afterAll, beforeAll } from 'vitest';

function callerOf({ id: userId, api }: Member) {
  const { workspaceId } = api;
  async function send(method: string, url: string, payload?: object) {
    const reply = await api.send(method, url, payload);
    const text = await reply.text();
    return {
      status: reply.status,
      body: reply.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text,
    };
  }
  async function body(method: string, url: string, payload?: object) {
    const reply = await send(method, url, payload);
    if (reply.status >= 300) throw new Error(`${url}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }
  const inWorkspace = (path: string, query = {}) =>
    `${path}?${new URLSearchParams({ workspaceId, ...query })}`;
  return {
    userId,
    api,
    get: (url: string) => send('GET', url),
    post: (url: string, payload: object) => send('POST', url, payload),
    put: (url: string, payload: object) => send('PUT', url, payload),
    delete: (url: string) => send('DELETE', url),
    add: (fields: ContactFields): Promise<Contact> => body('POST', '/contacts', { workspaceId, ...fields }),
    bulk: (action: string, ids: string[], tags?: string[]): Promise<BulkResult> =>
      body('POST', '/contacts/bulk', { workspaceId, action, ids, tags }),
    tags: async () => (await body('GET', inWorkspace('/tags'))).items,
    deleted: async () => (await body('GET', inWorkspace('/contacts/deleted'))).items,
    sync: (cursor = ''): Promise<SyncPage> => body('GET', inWorkspace('/contacts/sync', { cursor })),
    async list(query = {}): Promise<Contact[]> {
      const { items, nextCursor } = await body('GET', inWorkspace('/contacts', query));
      return nextCursor ? [...items, ...(await this.list({ ...query, cursor: nextCursor }))] : items;
    },
    importFile(content: string | Buffer, query = '') {
      const form = new FormData();
      form.append('file', new Blob([Buffer.from(content)]), 'contacts');
      return send('POST', inWorkspace('/contacts/import') + query, form);
    },
  };
}
export type Caller = ReturnType<typeof callerOf>;

/** Gives each test of a file a workspace of its own, with a member in each role. */
export function useDesks() {
  let bed: Testbed;
  beforeAll(async () => void (bed = await startTestbed({ DATA_DIR: ':memory:' })));
  afterAll(() => bed.close());
  return async () => {
    const {
      id: workspaceId,
      members,
      bridge,
      channel,
    } = await bed.createWorkspace({
      members: { agent: 'agent', support: 'support', partner: 'partner' },
    });
    const { api } = members.support;
    return {
      bed,
      workspaceId,
      channel,
      agent: callerOf(members.agent),
      support: callerOf(members.support),
      partner: callerOf(members.partner),
      async write(from: Sender) {
        await bridge.write(from, 'Hello');
        const conversation = await api.conversationWith(from.address);
        return { ...conversation, contactId: conversation.contactId! };
      },
      assign: (id: string, assigneeId: string) => api.changeConversation(id, { assigneeId }),
    };
  };
}
