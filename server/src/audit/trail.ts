import { sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { AuditAction, AuditActor } from '@staff-messaging/contract/admin';
import type { Tx } from '../context';
import { defineJob } from '../jobs/job';
import { auditEntries } from './tables';

const KEPT_DAYS = 365;

/** Who did something, and from where. */
export interface Origin {
  actor: AuditActor;
  networkAddress: string;
}

export function byUser({ ip }: Pick<FastifyRequest, 'ip'>): Origin {
  return { actor: 'user', networkAddress: ip };
}

export function byAdministrator({ ip }: Pick<FastifyRequest, 'ip'>): Origin {
  return { actor: 'administrator', networkAddress: ip };
}

interface Subject {
  userId?: string | null;
  workspaceId?: string;
  /** Never a person's name or e-mail address, since an entry outlives the account. */
  details?: object;
}

export async function audit(tx: Tx, origin: Origin, action: AuditAction, subject: Subject): Promise<void> {
  await tx.insert(auditEntries).values({ ...origin, action, details: {}, ...subject });
}

export const trimAuditTrail = defineJob({
  kind: 'trim-audit-trail',
  concurrency: 1,
  everyMs: 3_600_000,
  async run(ctx): Promise<void> {
    await ctx.db.delete(auditEntries).where(sql`created_at < now() - make_interval(days => ${KEPT_DAYS})`);
  },
});
