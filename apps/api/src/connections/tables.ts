import type { Provider, ReturnPlace } from '@multisport/shared/connections';
import type { DeviceConnection } from '@multisport/shared/records';
import { bigint, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../auth/tables';

const owner = () =>
  uuid('user_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });
const instant = (name: string) => bigint(name, { mode: 'number' });

export const connections = pgTable(
  'connections',
  {
    /** New at each connect, so that a sync under way cannot write over a later grant. */
    id: uuid().primaryKey(),
    userId: owner(),
    provider: text().$type<Provider>().notNull(),
    /** Encrypted. Null for a phone's source, and once the provider has refused it. */
    sealedGrant: text('sealed_grant'),
    status: text().$type<DeviceConnection['status']>().notNull(),
    problem: text(),
    failures: integer().notNull().default(0),
    lastSyncMs: instant('last_sync_ms'),
    nextSyncMs: instant('next_sync_ms').notNull().default(0),
    /** The provider has asked not to be called before this. */
    quietUntilMs: instant('quiet_until_ms').notNull().default(0),
    /** Held by the one process that is using the grant. It runs out if that process dies. */
    leasedUntilMs: instant('leased_until_ms').notNull().default(0),
  },
  (table) => [unique().on(table.userId, table.provider), index().on(table.nextSyncMs)],
);
export type ConnectionRow = typeof connections.$inferSelect;

/** An OAuth sign-in that has been started. Only the user who started it can finish it, once. */
export const oauthStates = pgTable(
  'oauth_states',
  {
    state: text().primaryKey(),
    userId: owner(),
    provider: text().$type<Provider>().notNull(),
    redirectUri: text('redirect_uri').notNull(),
    returnTo: text('return_to').$type<ReturnPlace>().notNull(),
    expiresMs: instant('expires_ms').notNull(),
  },
  (table) => [unique().on(table.userId, table.provider)],
);
