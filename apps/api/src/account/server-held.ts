import { eq, getTableColumns } from 'drizzle-orm';
import { mornings } from '../adaptation/tables';
import { messageDays } from '../assistant/tables';
import { accounts, identities, signIns } from '../auth/tables';
import { subscriptions } from '../billing/tables';
import { coachLinks, coachWeeks } from '../coaching/tables';
import { connections } from '../connections/tables';
import type { Db } from '../db/database';

/** What the server holds about a user outside their records. Where a table has secrets, its columns are named one by one. */
export async function readServerHeld(db: Db, userId: string): Promise<Record<string, unknown>> {
  const [account] = await db.select().from(accounts).where(eq(accounts.id, userId));
  const { createdAt, expiresAt, ipAddress, userAgent } = signIns;
  const { provider, status, problem, lastSyncMs } = connections;
  return {
    account,
    signIns: await db
      .select({ createdAt, expiresAt, ipAddress, userAgent })
      .from(signIns)
      .where(eq(signIns.userId, userId)),
    identities: await db
      .select({ provider: identities.providerId, subject: identities.accountId })
      .from(identities)
      .where(eq(identities.userId, userId)),
    subscriptions: await db.select().from(subscriptions).where(eq(subscriptions.userId, userId)),
    connections: await db
      .select({ provider, status, problem, lastSyncMs })
      .from(connections)
      .where(eq(connections.userId, userId)),
    coachDrafts: await db
      .select({ athleteId: coachLinks.athleteId, ...getTableColumns(coachWeeks) })
      .from(coachWeeks)
      .innerJoin(coachLinks, eq(coachLinks.id, coachWeeks.linkId))
      .where(eq(coachLinks.coachId, userId)),
    assistantDays: await db.select().from(messageDays).where(eq(messageDays.userId, userId)),
    adaptationMornings: await db.select().from(mornings).where(eq(mornings.userId, userId)),
  };
}
