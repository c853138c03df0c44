import { customType, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../auth/tables';

const bytea = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export const routes = pgTable(
  'routes',
  {
    ownerId: uuid('owner_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    id: text().notNull(),
    /** No foreign key, since a Route may arrive before its Session. */
    sessionId: text('session_id').notNull(),
    format: smallint().notNull(),
    /** The whole Route as gzipped JSON. */
    gzipped: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
