import type { AdminChannel } from '@staff-messaging/contract/admin-channels';
import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { iso, rows } from '../db/query';
import { notFound } from '../errors';

/** The channel `ch` as an `AdminChannel`. Columns are named one by one, which keeps secrets and passwords out. */
export function adminChannelColumns(ctx: Context): SQL {
  const pageUrl = sql`${`${ctx.publicUrl()}/chat/`}::text || ch.id`;
  return sql`ch.id, ch.workspace_id as "workspaceId", ch.type, ch.external_id as "externalId",
    ch.display_name as "displayName", ch.via, ch.retired,
    ch.voice_format as "voiceFormat", ch.bridge_url as "bridgeUrl",
    (select json_build_object('imapUrl', imap_url, 'smtpUrl', smtp_url, 'username', username,
        'readAt', ${iso(sql`read_at`)}, 'imapFault', imap_fault, 'smtpFault', smtp_fault)
      from mailboxes where channel_id = ch.id) as mailbox,
    (select json_build_object('origins', origins, 'greeting', greeting, 'pageUrl', ${pageUrl},
        'snippet', '<script src="' || ${pageUrl} || '/embed.js" async></script>')
      from web_chats where channel_id = ch.id) as "webChat"`;
}

export async function findAdminChannel(ctx: Context, id: string): Promise<AdminChannel> {
  const [found] = await rows<AdminChannel>(
    ctx.db,
    sql`select ${adminChannelColumns(ctx)} from channels ch where ch.id = ${id}`,
  );
  if (!found) throw notFound('channel');
  return found;
}
