import { bigserial, customType, pgTable } from 'drizzle-orm/pg-core';
import { createdAt } from './columns';

/** Socket.IO's PostgreSQL adapter passes events that are too large for NOTIFY through this table. */
export const largeEvents = pgTable('socket_io_attachments', {
  id: bigserial('id', { mode: 'number' }).primaryKey(),
  createdAt: createdAt(),
  payload: customType<{ data: Buffer }>({ dataType: () => 'bytea' })('payload'),
});
