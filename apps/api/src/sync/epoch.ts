import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { syncEpoch } from './tables';

export async function ensureEpoch(db: Db): Promise<void> {
  await db.insert(syncEpoch).values({}).onConflictDoNothing();
}

/** Call after restoring a backup. Every device then pulls from the start and resends what it holds. */
export async function renewEpoch(db: Db): Promise<void> {
  await db.update(syncEpoch).set({ epoch: sql`gen_random_uuid()` });
}
