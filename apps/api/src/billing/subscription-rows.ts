import type { Subscription } from '@multisport/shared/records';
import { termAt } from '@multisport/shared/tiers';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { subscriptions } from './tables';

export type Terms = Pick<Subscription, 'product' | 'state' | 'expiresAt'>;

/** As it stands at that instant, whether or not its expiry has been written. */
export async function readSubscription(
  db: Db,
  userId: string,
  nowMs: number,
): Promise<{ subscription: Subscription; trialEndsAt?: string } | undefined> {
  const [row] = await db.select().from(subscriptions).where(eq(subscriptions.userId, userId));
  if (!row) return undefined;
  const term = termAt({ state: row.state, expiresAt: row.expiresAt.toISOString() }, nowMs);
  return {
    subscription: { id: userId, userId, product: row.product, ...term },
    trialEndsAt: row.trialEndsAt?.toISOString(),
  };
}

export async function writeSubscription(
  db: Db,
  userId: string,
  { product, state, expiresAt }: Terms,
  isPublished = false,
): Promise<void> {
  const end = new Date(expiresAt);
  const fields = {
    product,
    state,
    expiresAt: end,
    isPublished,
    ...(state === 'trial' && { trialEndsAt: end }),
  };
  await db
    .insert(subscriptions)
    .values({ userId, ...fields })
    .onConflictDoUpdate({ target: subscriptions.userId, set: fields });
}
