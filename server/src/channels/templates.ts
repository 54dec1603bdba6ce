import type { SetUpQuery, TemplateChange } from '@staff-messaging/contract/admin-channels';
import type { Page } from '@staff-messaging/contract/common';
import type { Template } from '@staff-messaging/contract/templates';
import { eq, sql } from 'drizzle-orm';
import type { Origin } from '../audit/trail';
import type { Tx } from '../context';
import type { Db } from '../db/query';
import { refuseTaken } from '../db/refuse-taken';
import { byName, matching, sortedPage } from '../db/sorted-page';
import { notFound } from '../errors';
import { badReference } from '../workspaces/workspaces';
import { reportSetUp } from './report';
import { channels, templates } from './tables';

const refuseTakenName = refuseTaken(
  'templates_name_unique',
  'name',
  'The channel has a template of this name and language.',
);

export function templatesPage(db: Db, query: SetUpQuery & { channelId?: string }): Promise<Page<Template>> {
  const list = sql`
    select t.id, t.channel_id as "channelId", t.name, t.language, t.body, ${byName(sql`t.name`, sql`t.id`)}
    from templates t join channels ch on ch.id = t.channel_id
    where ${matching(sql`ch.workspace_id`, query.workspaceId)} and ${matching(sql`ch.id`, query.channelId)}`;
  return sortedPage(db, list, query);
}

async function reportTemplate(
  tx: Tx,
  origin: Origin,
  action: 'template_created' | 'template_changed' | 'template_deleted',
  template: Template | undefined,
): Promise<Template> {
  if (!template) throw notFound('template');
  const [channel] = await tx.select().from(channels).where(eq(channels.id, template.channelId));
  const subject = { id: template.id, workspaceId: channel!.workspaceId };
  await reportSetUp(tx, origin, action, subject, { name: template.name });
  return template;
}

export async function addTemplate(tx: Tx, origin: Origin, fields: Omit<Template, 'id'>): Promise<Template> {
  const [channel] = await tx.select().from(channels).where(eq(channels.id, fields.channelId)).for('share');
  if (!channel) throw badReference('channelId');
  const [added] = await tx.insert(templates).values(fields).returning().catch(refuseTakenName);
  return reportTemplate(tx, origin, 'template_created', added);
}

export async function changeTemplate(
  tx: Tx,
  origin: Origin,
  id: string,
  change: TemplateChange,
): Promise<Template> {
  const [changed] = await tx
    .update(templates)
    .set({ ...change, id })
    .where(eq(templates.id, id))
    .returning()
    .catch(refuseTakenName);
  return reportTemplate(tx, origin, 'template_changed', changed);
}

/** Messages keep their own copy of it. */
export async function dropTemplate(tx: Tx, origin: Origin, id: string): Promise<void> {
  const [dropped] = await tx.delete(templates).where(eq(templates.id, id)).returning();
  await reportTemplate(tx, origin, 'template_deleted', dropped);
}
