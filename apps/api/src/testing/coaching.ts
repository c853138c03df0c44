import { type DemoAthlete, demoChanges } from '@multisport/shared/demo';
import { type CoachLink, LIMITS } from '@multisport/shared/records';
import { groupByDate } from '@multisport/shared/training';
import { weekStartOf } from '@multisport/shared/units';
import { bodyOf, type TestClient } from './test-client';

/** Invites the athlete and redeems the code, as the two of them would. */
export async function linkCoach(coach: TestClient, athlete: TestClient): Promise<CoachLink> {
  const { inviteCode } = bodyOf(await coach.request<CoachLink>('POST', '/invites', {}));
  return bodyOf(await athlete.request<CoachLink>('POST', '/invites/redeem', { inviteCode }));
}

/** Gives a generated athlete a coach, who assigns their plans from `assignedFrom` on. The rest is pushed as their own. */
export async function addCoachedAthlete(
  coach: TestClient,
  client: TestClient,
  athlete: DemoAthlete,
  assignedFrom: string,
): Promise<void> {
  const assigned = athlete.plans.filter(({ date }) => date >= assignedFrom);
  const own = { ...athlete, plans: athlete.plans.filter(({ date }) => date < assignedFrom) };
  const changes = demoChanges(own, client.change('user', athlete.user.id).updatedAt);
  for (let at = 0; at < changes.length; at += LIMITS.pushChanges) {
    const [refusal] = (await client.push(changes.slice(at, at + LIMITS.pushChanges))).rejected;
    if (refusal) throw new Error(`The server refused a generated record: ${refusal.message}`);
  }
  await linkCoach(coach, client);
  for (const [weekStart, plans] of groupByDate(assigned, ({ date }) => weekStartOf(date))) {
    const items = plans.map(({ id, date, templateSnapshot: workout }) => ({ id, date, workout }));
    const request = { id: crypto.randomUUID(), draft: { weekStart, items } };
    bodyOf(await coach.request('POST', `/athletes/${client.user.id}/publish`, request));
  }
}
