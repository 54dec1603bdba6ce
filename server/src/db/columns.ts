import { sql } from 'drizzle-orm';
import { customType, uuid } from 'drizzle-orm/pg-core';

/** A time, read and written in the API's own form. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (stored) => new Date(stored).toISOString(),
});

/* eslint-disable @typescript-eslint/explicit-function-return-type, @typescript-eslint/explicit-module-boundary-types -- Drizzle infers each row's type from these builders */
export const createdAt = () =>
  instant('created_at')
    .notNull()
    .default(sql`now()`);
export const primaryId = () => uuid('id').primaryKey().defaultRandom();
