import type { Sport } from '@multisport/shared/records';
import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../auth/tables';

/** Every device activity that ever arrived, and the Session that it became. It outlives that Session. */
export const arrivals = pgTable(
  'activity_arrivals',
  {
    ownerId: uuid('owner_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    provider: text().notNull(),
    externalId: text('external_id').notNull(),
    sessionId: text('session_id').notNull(),
    sport: text().$type<Sport>().notNull(),
    startMs: bigint('start_ms', { mode: 'number' }).notNull(),
    elapsedSec: integer('elapsed_sec').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.provider, table.externalId] }),
    index('activity_arrivals_by_start').on(table.ownerId, table.startMs),
  ],
);

export type Arrival = typeof arrivals.$inferSelect;
