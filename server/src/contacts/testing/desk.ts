import { randomUUID } from 'node:crypto';
import type { Sender } from '@staff-messaging/contract/bridge';
import type { SyncPage } from '@staff-messaging/contract/contact-sync';
import type { BulkResult, Contact, ContactFields } from '@staff-messaging/contract/contacts';
import type { Role } from '@staff-messaging/contract/roles';
import { eq, sql } from 'drizzle-orm';
import type { InjectOptions } from 'fastify';
import { afterAll, beforeAll } from 'vitest';
import { contacts } from '../book-tables';
import { eraseExpired } from '../deleted';
import { openOffice, type Office } from './office';

function callerOf({ app }: Office, workspaceId: string, role: Role) {
  const userId = randomUUID();
  async function send(method: InjectOptions['method'], url: string, payload?: object) {
    const reply = await app.inject({
      method,
      url,
      payload,
      headers: { member: `${workspaceId} ${userId} ${role}` },
    });
    return {
      status: reply.statusCode,
      body: /json/.test(String(reply.headers['content-type'])) ? reply.json() : reply.body,
    };
  }
  async function body(method: InjectOptions['method'], url: string, payload?: object) {
    const reply = await send(method, url, payload);
    if (reply.status >= 300) throw new Error(`${url}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }
  const inWorkspace = (path: string, query = {}) =>
    `${path}?${new URLSearchParams({ workspaceId, ...query })}`;
  return {
    userId,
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
  let office: Office;
  beforeAll(async () => void (office = await openOffice()), 120_000);
  afterAll(() => office.close());
  return async () => {
    const workspaceId = randomUUID();
    const { db } = office.services;
    return {
      workspaceId,
      agent: callerOf(office, workspaceId, 'agent'),
      support: callerOf(office, workspaceId, 'support'),
      partner: callerOf(office, workspaceId, 'partner'),
      write: (from: Sender) => office.receive(workspaceId, from),
      assign: office.assign,
      /** Dates a deletion back, runs the erasing, and gives all that is then stored of the contact. */
      async ageAndErase(id: string, days: number) {
        await db
          .update(contacts)
          .set({ deletedAt: sql`now() - make_interval(days => ${days})` })
          .where(eq(contacts.id, id));
        await eraseExpired(office.services);
        return JSON.stringify(await db.select().from(contacts).where(eq(contacts.id, id)));
      },
    };
  };
}
