import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { ReceivingChannel } from '../bridge/inbound';
import { rows, type Db } from '../db/query';
import { notFound } from '../errors';

export interface WebChat extends ReceivingChannel {
  displayName: string;
  origins: string[];
  greeting: string;
}

export interface Visitor {
  chat: WebChat;
  address: string;
}

export async function findWebChat(db: Db, id: string): Promise<WebChat> {
  const [chat] = await rows<WebChat>(
    db,
    sql`select ch.id, ch.workspace_id as "workspaceId", ch.type, ch.display_name as "displayName", origins, greeting
      from web_chats join channels ch on ch.id = channel_id where ch.id = ${id} and not ch.retired`,
  );
  if (!chat) throw notFound('web chat');
  return chat;
}

/** The address is a digest, so neither staff nor a backup holds what it takes to act as the visitor. */
export async function findVisitor(db: Db, chatId: string, key: string): Promise<Visitor> {
  const digest = hash('sha256', `${chatId} ${key}`).slice(0, 32);
  return { chat: await findWebChat(db, chatId), address: `visitor-${digest}` };
}
