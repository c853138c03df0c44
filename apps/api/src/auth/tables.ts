import { bigint, boolean, index, integer, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

const instant = (name: string) => timestamp(name, { withTimezone: true });
const betterAuthColumns = () => ({
  id: uuid().primaryKey(),
  createdAt: instant('created_at').notNull(),
  updatedAt: instant('updated_at').notNull(),
});

/** Refer to `accounts.id` with `onDelete: 'cascade'`, so that deleting an account leaves nothing behind. */
export const accounts = pgTable('accounts', {
  ...betterAuthColumns(),
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean('email_verified').notNull(),
  image: text(),
});

const accountId = () =>
  uuid('user_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const signIns = pgTable(
  'sign_ins',
  {
    ...betterAuthColumns(),
    userId: accountId(),
    token: text().notNull().unique(),
    expiresAt: instant('expires_at').notNull(),
    ipAddress: text('ip_address'),
    userAgent: text('user_agent'),
  },
  (table) => [index().on(table.userId)],
);

/** An Apple or Google account that signs in to one of ours. */
export const identities = pgTable(
  'identities',
  {
    ...betterAuthColumns(),
    userId: accountId(),
    providerId: text('provider_id').notNull(),
    accountId: text('subject').notNull(),
    idToken: text('id_token'),
    accessToken: text('access_token'),
    refreshToken: text('refresh_token'),
    accessTokenExpiresAt: instant('access_token_expires_at'),
    refreshTokenExpiresAt: instant('refresh_token_expires_at'),
    scope: text(),
    password: text(),
  },
  (table) => [unique().on(table.providerId, table.accountId), index().on(table.userId)],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    ...betterAuthColumns(),
    identifier: text().notNull(),
    value: text().notNull(),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [index().on(table.identifier)],
);

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  used: integer().notNull(),
  resetsAtMs: bigint('resets_at_ms', { mode: 'number' }).notNull(),
  userId: uuid('user_id').references(() => accounts.id, { onDelete: 'cascade' }),
});

/** Lets a deleted account's devices be told so. A digest of a random token or id says nothing of whose it was. */
export const deletedSignIns = pgTable('deleted_sign_ins', {
  tokenDigest: text('token_digest').primaryKey(),
  expiresAt: instant('expires_at').notNull(),
});
