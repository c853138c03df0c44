import { date, pgTable, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../auth/tables';

/** The last of each athlete's dates whose 05:00 run is done. */
export const mornings = pgTable('adaptation_mornings', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  date: date().notNull(),
});
