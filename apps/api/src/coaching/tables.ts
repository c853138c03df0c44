import type { WeekDraft } from '@multisport/shared/coaching';
import type { CoachLink } from '@multisport/shared/records';
import { sql } from 'drizzle-orm';
import {
  date,
  index,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts } from '../auth/tables';

/** The truth of who may see whom. Each side's `coachLink` record is a copy for their devices. */
export const coachLinks = pgTable(
  'coach_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    coachId: uuid('coach_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    athleteId: uuid('athlete_id').references(() => accounts.id, { onDelete: 'cascade' }),
    inviteCode: text('invite_code').notNull().unique(),
    inviteEmail: text('invite_email'),
    status: text().$type<CoachLink['status']>().notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
    athleteSyncedAt: timestamp('athlete_synced_at', { withTimezone: true }),
  },
  (table) => [
    index().on(table.coachId, table.status),
    uniqueIndex('one_coach_each')
      .on(table.athleteId)
      .where(sql`status = 'active'`),
  ],
);
export type LinkRow = typeof coachLinks.$inferSelect;

/** A coach's work on one week of one athlete, which the athlete never sees. */
export const coachWeeks = pgTable(
  'coach_weeks',
  {
    linkId: uuid('link_id')
      .notNull()
      .references(() => coachLinks.id, { onDelete: 'cascade' }),
    weekStart: date('week_start').notNull(),
    draft: json().$type<WeekDraft>(),
    publicationId: text('publication_id'),
    /** The draft as it was published, which an undo brings back. */
    publishedDraft: json('published_draft').$type<WeekDraft>(),
  },
  (table) => [primaryKey({ columns: [table.linkId, table.weekStart] })],
);
