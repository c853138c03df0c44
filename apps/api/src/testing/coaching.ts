import { type DemoAthlete, demoChanges } from '@multisport/shared/demo';
import { type CoachLink, LIMITS } from '@multisport/shared/records';
import { daysBetween, type LocalDate } from '@multisport/shared/units';
import { bodyOf, type TestClient } from './test-client';

/** Invites the athlete and redeems the code, as the two of them would. */
export async function linkCoach(coach: TestClient, athlete: TestClient): Promise<CoachLink> {
  const { inviteCode } = bodyOf(await coach.request<CoachLink>('POST', '/invites', {}));
  return bodyOf(await athlete.request<CoachLink>('POST', '/invites/redeem', { inviteCode }));
}

/** Stores a generated athlete under a coach, who assigns their plans from a date on as one Program. */
export async function addCoachedAthlete(
  coach: TestClient,
  client: TestClient,
  athlete: DemoAthlete,
  assignedFrom: LocalDate,
): Promise<void> {
  await client.save('user', Object.assign(client.user, athlete.user));
  await linkCoach(coach, client);
  const generated = athlete.plans.filter(({ date }) => date >= assignedFrom);
  const days = generated.map(({ date, templateSnapshot }) => ({
    dayOffset: daysBetween(assignedFrom, date),
    workout: templateSnapshot,
  }));
  const assignment = {
    id: crypto.randomUUID(),
    athleteIds: [client.user.id],
    date: assignedFrom,
    program: { title: 'Training block', days },
  };
  bodyOf(await coach.request('POST', '/assignments', assignment));

  const assigned = await client.records('plannedWorkout');
  const assignedIds = new Map(
    generated.map(({ id, date, templateSnapshot: { title } }) => [
      id,
      assigned.find((plan) => plan.date === date && plan.templateSnapshot.title === title)?.id,
    ]),
  );
  const sessions = athlete.sessions.map((session) => ({
    ...session,
    plannedWorkoutId: assignedIds.get(session.plannedWorkoutId ?? '') ?? session.plannedWorkoutId,
  }));
  const plans = athlete.plans.filter(({ date }) => date < assignedFrom);
  const changes = demoChanges(
    { ...athlete, plans, sessions },
    client.change('user', client.user.id).updatedAt,
  );
  for (let from = 0; from < changes.length; from += LIMITS.pushChanges) {
    const [refusal] = (await client.push(changes.slice(from, from + LIMITS.pushChanges))).rejected;
    if (refusal) throw new Error(`A record of ${client.user.email} was refused: ${refusal.message}`);
  }
}
