import type { ImportProgress } from '@staff-messaging/contract/contact-import';
import type { ErrorCode, ErrorDetails } from '@staff-messaging/contract/errors';
import type { Role } from '@staff-messaging/contract/roles';
import type { SQL } from 'drizzle-orm';
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { FastifyRequest } from 'fastify';

// All that the contact book needs from the rest of the server.

/** The database, or a transaction on it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

/** A member of a workspace, with the access module's conditions on a row of `contacts`. */
export interface Scope {
  workspaceId: string;
  userId: string;
  role: Role;
  country: string;
  seesAllContacts: boolean;
  /** In their workspace and theirs to see, deleted or not. */
  visibleContacts: SQL;
  /** It has a conversation or a call that they may not see. */
  hasHiddenHistory: SQL;
}

/** A transaction, and the events that leave once it has committed. */
export interface Write {
  tx: Db;
  /** Sends `contacts:changed` to those who can see any of these contacts at this point. */
  notifyViewersOf(contactIds: string[]): Promise<void>;
  /** Raises the `rev` of these contacts' conversations and sends their new rows. */
  showInConversations(contactIds: string[]): Promise<void>;
  /** Gives one contact's conversations and calls to another. */
  moveHistory(fromId: string, toId: string): Promise<void>;
}

export interface Services {
  db: Db;
  /** The built `contact-file.worker`. */
  fileWorker: string;
  /** Refuses a caller who is not signed in, or is no member of the workspace. */
  scopeIn(request: FastifyRequest, workspaceId: string): Promise<Scope>;
  /** For a row asked for by id: to a signed-in outsider it is `not_found`, like one with no workspace. */
  scopeOfRow(request: FastifyRequest, workspaceId: string | undefined): Promise<Scope>;
  write<Result>(workspaceId: string, work: (write: Write) => Promise<Result>): Promise<Result>;
  /** Sends `contacts:changed` for a contact just made, which only its creator and those who see all can see. */
  announceCreated(scope: Scope): Promise<void>;
  announceProgress(userId: string, progress: ImportProgress): void;
}

/** Becomes the API's error reply. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
    message: string = code,
  ) {
    super(message);
  }
}
