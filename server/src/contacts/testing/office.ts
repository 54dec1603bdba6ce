import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import { PGLiteSocketServer } from '@electric-sql/pglite-socket';
import multipart from '@fastify/multipart';
import type { Sender } from '@staff-messaging/contract/bridge';
import { errorStatus } from '@staff-messaging/contract/errors';
import { may, role } from '@staff-messaging/contract/roles';
import { startPostgres } from '@staff-messaging/testbed';
import type * as Kit from 'drizzle-kit/api';
import { sql, type SQL } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { build } from 'esbuild';
import Fastify, { type FastifyRequest } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import pg from 'pg';
import * as tables from '../book-tables';
import { addContactBook } from '../contact-routes';
import { contactForSender } from '../sender-contact';
import { Refusal, type Db, type Scope, type Services } from '../surroundings';

// The contact book's real routes, tables and worker, in surroundings of the tests' own: sign-in is a header,
// conversations are a bare table, and no events are sent.

async function startDatabase() {
  if (process.env.CONTACTS_ON_POSTGRES) return { ...(await startPostgres()), max: 10 };
  const db = await PGlite.create({ extensions: { pg_trgm } });
  const server = new PGLiteSocketServer({ db, port: 0, host: '127.0.0.1' });
  await server.start();
  const stop = () => server.stop().then(() => db.close());
  return { url: `postgres://postgres@${server.getServerConn()}/postgres`, max: 1, stop };
}

async function createTables(pool: pg.Pool) {
  const kit: typeof Kit = createRequire(import.meta.url)('drizzle-kit/api');
  const statements = await kit.generateMigration(
    kit.generateDrizzleJson({}),
    kit.generateDrizzleJson(tables),
  );
  await pool.query(`create extension pg_trgm; ${statements.join(';')};
    create table conversations (id uuid default gen_random_uuid(), rev int default 1, workspace_id uuid,
      address text, contact_id uuid, assignee_id uuid, unique (workspace_id, address))`);
}

async function buildWorker() {
  const path = (relative: string) => fileURLToPath(new URL(relative, import.meta.url));
  const outfile = path(`../../../../.cache/contact-file-${process.env.VITEST_POOL_ID}.worker.cjs`);
  const entryPoints = [path('../import/contact-file.worker.ts')];
  await build({ entryPoints, outfile, bundle: true, platform: 'node', external: ['@aws-sdk/*'] });
  return outfile;
}

function scopeOf(
  request: FastifyRequest,
  workspaceId: string | undefined,
  code: 'forbidden' | 'not_found',
): Scope {
  const [own, userId = '', held] = String(request.headers.member).split(' ');
  if (workspaceId === undefined || own !== workspaceId) throw new Refusal(code);
  const seesAllContacts = may(role.parse(held), 'seeAllContacts');
  const has = (test: SQL) =>
    sql`exists (select from conversations where contact_id = contacts.id and ${test})`;
  const theirs = sql`(${seesAllContacts} or contacts.created_by = ${userId} or ${has(sql`assignee_id = ${userId}`)})`;
  const visibleContacts = sql`contacts.workspace_id = ${workspaceId} and ${theirs}`;
  const hasHiddenHistory = has(sql`assignee_id is distinct from ${userId}`);
  return {
    workspaceId,
    userId,
    role: role.parse(held),
    country: 'GB',
    seesAllContacts,
    visibleContacts,
    hasHiddenHistory,
  };
}

async function conversation(db: Db, id: unknown) {
  const { rows } = await db.execute<{ id: string; rev: number; contactId: string }>(sql`
    select id, rev, address, contact_id as "contactId", (select json_build_object('name', name, 'phones', phones)
      from contacts where id = contact_id and deleted_at is null) as contact from conversations where id = ${id}`);
  return rows[0]!;
}

export async function openOffice() {
  const database = await startDatabase();
  const pool = new pg.Pool({ connectionString: database.url, max: database.max });
  await createTables(pool);
  const db = drizzle(pool);
  const services: Services = {
    db,
    fileWorker: await buildWorker(),
    scopeIn: async (request, workspaceId) => scopeOf(request, workspaceId, 'forbidden'),
    scopeOfRow: async (request, workspaceId) => scopeOf(request, workspaceId, 'not_found'),
    write: (_, work) =>
      db.transaction((tx) => {
        const update = async (change: SQL) =>
          void (await tx.execute(sql`update conversations set ${change}`));
        return work({
          tx,
          notifyViewersOf: async () => undefined,
          showInConversations: (ids) => update(sql`rev = rev + 1 where contact_id = any(${sql.param(ids)})`),
          moveHistory: (fromId, toId) => update(sql`contact_id = ${toId} where contact_id = ${fromId}`),
        });
      }),
    announceCreated: async () => undefined,
    announceProgress: () => undefined,
  };

  const app = Fastify().setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler((error: Error, _, reply) => {
    if (!(error instanceof Refusal)) return reply.code(500).send({ error: String(error.cause ?? error) });
    return reply.code(errorStatus[error.code]).send({ error: { code: error.code, ...error.details } });
  });
  await app.register(multipart);
  addContactBook(app, services);
  app.get<{ Params: { id: string } }>('/conversations/:id', ({ params }) => conversation(db, params.id));

  return {
    app,
    services,
    receive: (workspaceId: string, from: Sender) =>
      db.transaction(async (tx) => {
        const contactId = await contactForSender(tx, workspaceId, from, 'external_chat');
        const { rows } = await tx.execute(sql`
          insert into conversations (workspace_id, address, contact_id) values (${workspaceId}, ${from.address}, ${contactId})
          on conflict (workspace_id, address) do update set contact_id = excluded.contact_id returning id`);
        return conversation(tx, rows[0]?.id);
      }),
    assign: (id: string, userId: string) =>
      db.execute(sql`update conversations set assignee_id = ${userId} where id = ${id}`),
    close: () => pool.end().then(database.stop),
  };
}
export type Office = Awaited<ReturnType<typeof openOffice>>;
