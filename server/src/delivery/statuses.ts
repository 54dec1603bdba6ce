import type { StatusReport } from '@staff-messaging/contract/bridge';
import { statusesBefore } from '@staff-messaging/contract/message-status';
import { sql } from 'drizzle-orm';
import type { Tx } from '../context';
import { rows, texts } from '../db/query';
import { defineJob } from '../jobs/job';
import { announceMessage } from '../live/announce';

type Report = Pick<StatusReport, 'status' | 'errorCode'>;

/** One try at sending a message. A Retry after a refusal starts another, with a new `deliveryId`. */
export interface Delivery {
  messageId: string;
  deliveryId: string;
  channelId: string;
}

/** Without this, a report and the bridge's reply could each commit without having seen the other. */
async function lockExternalId(tx: Tx, channelId: string, externalId: string): Promise<void> {
  await rows(tx, sql`select pg_advisory_xact_lock(hashtextextended(${`${channelId} ${externalId}`}, 0))`);
}

async function findSent(tx: Tx, channelId: string, externalId: string): Promise<string | undefined> {
  const [found] = await rows<{ id: string }>(
    tx,
    sql`
      select id from messages
      where channel_id = ${channelId} and direction = 'out' and external_message_id = ${externalId}
      for no key update`,
  );
  return found?.id;
}

/** The inbox shows the last message's tick, so that conversation's row has changed too. */
async function showStatus(tx: Tx, messageId: string): Promise<void> {
  await rows(
    tx,
    sql`
      update conversations c set rev = c.rev + 1 from messages m
      where m.id = ${messageId} and c.id = m.conversation_id and c.last_message_id = m.id`,
  );
  announceMessage(tx, messageId, 'message:status');
}

/** True if the report was a step forward. */
async function advance(tx: Tx, messageId: string, { status, errorCode }: Report): Promise<boolean> {
  const refused = status === 'failed';
  const moved = await rows(
    tx,
    sql`
      update messages set rev = rev + 1, status = ${status}, refused = ${refused},
        error_code = ${refused ? errorCode || 'channel_refused' : null}
      where id = ${messageId} and status = any(${texts(statusesBefore(status))})
      returning id`,
  );
  return moved.length > 0;
}

export async function recordStatus(tx: Tx, channelId: string, report: StatusReport): Promise<void> {
  await lockExternalId(tx, channelId, report.id);
  const messageId = await findSent(tx, channelId, report.id);
  if (messageId === undefined) {
    await rows(
      tx,
      sql`
        insert into early_statuses (channel_id, external_id, status, error_code)
        values (${channelId}, ${report.id}, ${report.status}, ${report.errorCode ?? null})
        on conflict do nothing`,
    );
  } else if (await advance(tx, messageId, report)) {
    await showStatus(tx, messageId);
  }
}

/** The bridge took the message. An `externalId` that another message already has is left off this one. */
export async function recordAcceptance(tx: Tx, delivery: Delivery, externalId: string): Promise<void> {
  const { messageId, deliveryId, channelId } = delivery;
  await lockExternalId(tx, channelId, externalId);
  const holder = (await findSent(tx, channelId, externalId)) ?? messageId;
  const accepted = await rows(
    tx,
    sql`
      update messages set rev = rev + 1, status = 'sent',
        external_message_id = ${holder === messageId ? externalId : null}
      where id = ${messageId} and delivery_id = ${deliveryId} and status = 'queued'
      returning id`,
  );
  if (accepted.length === 0) return;
  const early = await rows<Report>(
    tx,
    sql`
      delete from early_statuses where channel_id = ${channelId} and external_id = ${externalId}
      returning status, error_code as "errorCode"`,
  );
  for (const report of early) await advance(tx, messageId, report);
  await showStatus(tx, messageId);
}

export interface Failure {
  errorCode: string;
  /** The channel said no. Otherwise an earlier attempt may have got through unanswered. */
  refused: boolean;
}

export async function recordFailure(tx: Tx, delivery: Delivery, failure: Failure): Promise<void> {
  const failed = await rows(
    tx,
    sql`
      update messages set rev = rev + 1, status = 'failed', error_code = ${failure.errorCode},
        refused = ${failure.refused}
      where id = ${delivery.messageId} and delivery_id = ${delivery.deliveryId} and status = 'queued'
      returning id`,
  );
  if (failed.length > 0) await showStatus(tx, delivery.messageId);
}

/** A report whose message never turns up is for one sent some other way, or for a try since replaced. */
export const forgetEarlyStatuses = defineJob({
  kind: 'forget-early-statuses',
  concurrency: 1,
  everyMs: 3_600_000,
  async run(ctx) {
    await ctx.write((tx) =>
      rows(tx, sql`delete from early_statuses where created_at < now() - interval '7 days'`),
    );
  },
});
