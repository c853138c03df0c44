import { PRODUCTS, wholeField } from '@multisport/shared/records';
import { daysLaterAt, tierAt } from '@multisport/shared/tiers';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { accounts } from '../auth/tables';
import type { Db } from '../db/database';
import { readSubscription, writeSubscription } from './subscription-rows';

export const orderSchema = z.object({
  action: z.enum(['grant', 'end'], 'Say grant or end.'),
  email: z.string('Give the account’s email address.').trim().toLowerCase(),
  days: wholeField(1, 36_500, '--days takes a whole number from 1 to 36500.').default(365),
  product: z.enum(PRODUCTS, `--product takes one of ${PRODUCTS.join(', ')}.`).optional(),
});
export type Order = z.infer<typeof orderSchema>;

export interface Outcome {
  isDone: boolean;
  message: string;
}

/** The operator's grant or end of Pro. */
export async function carryOut(
  db: Db,
  { action, email, days, product }: Order,
  nowMs: number,
): Promise<Outcome> {
  const [account] = await db.select({ id: accounts.id }).from(accounts).where(eq(accounts.email, email));
  if (!account) return { isDone: false, message: `No account has the address ${email}.` };
  const held = (await readSubscription(db, account.id, nowMs))?.subscription;
  if (action === 'grant') {
    const expiresAt = daysLaterAt(nowMs, days);
    await writeSubscription(db, account.id, {
      product: product ?? held?.product ?? 'athlete_yearly',
      state: 'active',
      expiresAt,
    });
    return { isDone: true, message: `${email} has Pro until ${expiresAt.slice(0, 10)}.` };
  }
  if (held && tierAt(held, nowMs) === 'pro') {
    await writeSubscription(db, account.id, { ...held, state: 'expired', expiresAt: daysLaterAt(nowMs, 0) });
  }
  return { isDone: true, message: `${email} is on the free tier. All their data stays.` };
}
