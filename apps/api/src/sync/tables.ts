import type { Collection } from '@multisport/shared/records';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts } from '../auth/tables';
import type { Fields, Stamps } from './version';

/** One row, which a restore renews. */
export const syncEpoch = pgTable('sync_epoch', {
  isOnly: boolean('is_only').primaryKey().default(true),
  epoch: uuid().notNull().defaultRandom(),
});

/** An owner's row is locked by every write, so the order of `seq` is the order of commits. */
export const syncOwners = pgTable('sync_owners', {
  id: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  lastSeq: bigint('last_seq', { mode: 'number' }).notNull().default(0),
});

export const IS_OPEN_PLAN = sql`collection = 'plannedWorkout' and data ->> 'status' in ('planned', 'adapted')`;

export const records = pgTable(
  'records',
  {
    ownerId: uuid('owner_id')
      .notNull()
      .references(() => syncOwners.id, { onDelete: 'cascade' }),
    collection: text().$type<Collection>().notNull(),
    /** Text, so that an id comes back in the letter case that it was sent in. */
    id: text().notNull(),
    seq: bigint({ mode: 'number' }).notNull(),
    updatedAt: bigint('updated_at', { mode: 'number' }).notNull(),
    stamps: json().$type<Stamps>().notNull(),
    format: smallint().notNull(),
    date: date(),
    sport: text(),
    /** The plan that a Session or a Comment names. */
    planId: text('plan_id'),
    bytes: integer().notNull(),
    /** Null on a tombstone. `json` keeps the text, which a pull passes on unparsed. */
    data: json().$type<Fields>(),
  },
  // All but the key are partial, so that no statistics can lure a lookup by key into reading an owner's history.
  (table) => [
    primaryKey({ columns: [table.ownerId, table.collection, table.id] }),
    index('records_by_seq')
      .on(table.ownerId, table.seq)
      .where(sql`seq > 0`),
    index('records_by_date')
      .on(table.ownerId, table.collection, table.date)
      .where(sql`date is not null`),
    index('records_by_plan')
      .on(table.ownerId, table.planId)
      .where(sql`plan_id is not null`),
    index('records_open_plans').on(table.date).where(IS_OPEN_PLAN),
  ],
);
