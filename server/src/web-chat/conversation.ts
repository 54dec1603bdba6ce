import { limits } from '@staff-messaging/contract/limits';
import { statusesBefore } from '@staff-messaging/contract/message-status';
import type { ChatLine, VisitorMessage, VisitorReceipt } from '@staff-messaging/contract/web-chat';
import { sql, type SQL } from 'drizzle-orm';
import { mediaLink, type OutboundFile } from '../attachments/outbound';
import { hasReceived, receiveMessage } from '../bridge/inbound';
import { storable } from '../bridge/json';
import type { Context, Tx } from '../context';
import { iso, rows, texts } from '../db/query';
import { recordStatus } from '../delivery/statuses';
import type { Visitor } from './find';
import { countUse } from './rate-limits';
import { waitingVisitors } from './waiting';

/** The page fetches new links long before this. */
const LINK_SECONDS = 24 * 60 * 60;

/** The one test of what is a visitor's. */
function conversationOf({ chat, address }: Visitor): SQL {
  return sql`(select id from conversations where channel_id = ${chat.id} and address_key = ${address})`;
}

/**
 * Oldest first. A reply shows while it is still queued, or a later message could carry the page past it.
 * Columns are named one by one: who answered, and all else that staff see, stays out.
 */
export async function linesAfter(ctx: Context, visitor: Visitor, after: number): Promise<ChatLine[]> {
  const found = await rows<Omit<ChatLine, 'media'> & { file: Omit<OutboundFile, 'storageKey'> | null }>(
    ctx.db,
    sql`select m.seq, m.direction, m.type, m.body as text, ${iso(sql`m.created_at`)} as "createdAt",
        case when m.direction = 'in' then split_part(m.external_message_id, ' ', 2) end as "clientId",
        (select json_build_object('id', a.id, 'mime', a.mime, 'fileName', a.file_name)
          from attachments a where a.id = m.attachment_id) as file
      from messages m where m.conversation_id = ${conversationOf(visitor)} and m.seq > ${after} and m.status <> 'failed'
      order by m.seq limit ${limits.pageItems}`,
  );
  return found.map(({ file, ...line }) => ({
    ...line,
    media: file && {
      path: mediaLink(ctx, file, LINK_SECONDS).url.slice(ctx.publicUrl().length),
      fileName: file.fileName,
    },
  }));
}

/** A repeat is answered as the first try was, and is not counted. */
export async function takeVisitorMessage(
  tx: Tx,
  visitor: Visitor,
  network: string,
  { clientId, text, name = '' }: VisitorMessage,
): Promise<void> {
  const { chat, address } = visitor;
  const id = `${address} ${clientId}`;
  if (await hasReceived(tx, chat.id, id)) return;
  await countUse(tx, 'visitorMessages', address);
  await countUse(tx, 'networkMessages', `${chat.id} ${network}`);
  if ((await rows(tx, conversationOf(visitor))).length === 0) {
    await countUse(tx, 'networkVisitors', `${chat.id} ${network}`);
    await countUse(tx, 'chatVisitors', chat.id);
  }
  // No phone or e-mail is passed on: kept on a contact, either could draw a real customer's messages to it.
  const from = {
    address,
    name: storable(name).trim() || `${chat.displayName} ${address.slice(-4).toUpperCase()}`,
  };
  await receiveMessage(tx, chat, { id, from, text: storable(text), sentAt: new Date().toISOString() });
  // For the visitor's other tabs.
  tx.afterCommit((ctx) => waitingVisitors(ctx).wake(address));
}

export async function takeReceipt(
  ctx: Context,
  visitor: Visitor,
  { upTo, status }: VisitorReceipt,
): Promise<void> {
  const behind = await rows<{ id: string }>(
    ctx.db,
    sql`select delivery_id as id from messages
      where conversation_id = ${conversationOf(visitor)} and direction = 'out' and seq <= ${upTo}
        and status <> 'failed' and status = any(${texts(statusesBefore(status))})`,
  );
  for (const { id } of behind) {
    await ctx.write((tx) => recordStatus(tx, visitor.chat.id, { type: 'status', id, status }));
  }
}
