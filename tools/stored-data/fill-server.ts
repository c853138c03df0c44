import {
  askCoach,
  gpxActivity,
  linkCoach,
  type ProviderStandIn,
  saveProgram,
  saveTemplate,
  type TestClient,
  type TestServer,
} from '@multisport/api/testing';
import { demoAthlete } from '@multisport/shared/demo';
import { knownWorkout } from '@multisport/shared/fixtures';
import { type ImportReply, SPORTS } from '@multisport/shared/records';
import { shiftDate } from '@multisport/shared/units';
import { DRAFT_WEEK, NOW, TODAY } from './data-set';

const newId = (): string => crypto.randomUUID();

/** One Session of each sport with its plan, and one of every other record that an athlete writes. */
async function addOwnRecords(athlete: TestClient): Promise<void> {
  const { id, email } = athlete.user;
  const demo = demoAthlete({ seed: 1, today: TODAY, sports: SPORTS, weeks: 2, user: { id, email } });
  const sessions = SPORTS.flatMap((sport) => demo.sessions.find((session) => session.sport === sport) ?? []);
  const workout = knownWorkout('R1');
  await athlete.save('user', { ...demo.user, displayName: 'Stored athlete' });
  await athlete.save(
    'plannedWorkout',
    ...demo.plans.filter((plan) => sessions.some((one) => one.plannedWorkoutId === plan.id)),
  );
  await athlete.save('session', ...sessions);
  await athlete.save('goal', ...demo.goals.slice(0, 2));
  await athlete.save('measurement', ...demo.measurements.slice(0, 3));
  await athlete.push([athlete.change('measurement', demo.measurements[0]?.id ?? '')]);
  await saveTemplate(athlete, workout);
  await saveProgram(athlete, workout);
  await athlete.save('exercise', {
    id: newId(),
    ownerId: id,
    name: 'Stone "Atlas" lift 💪',
    muscleGroups: ['back'],
    sports: ['gym'],
    equipment: [],
    imageUrls: [],
    instructions: "Lap it.\nDon't round \\ twist.",
    formCues: [],
  });
  await athlete.save('comment', {
    id: newId(),
    athleteId: id,
    authorId: id,
    sessionId: sessions[0]?.id,
    text: 'Felt heavy',
    createdAt: NOW,
  });
  await athlete.save(
    'dailyMetric',
    ...[55, 60, 65, 50].map((hrvMs, day) => ({
      id: newId(),
      userId: id,
      source: 'manual',
      date: shiftDate(TODAY, day - 3),
      hrvMs,
      sleepMin: 300,
    })),
  );
  await athlete.save('plannedWorkout', {
    id: newId(),
    athleteId: id,
    date: TODAY,
    status: 'planned',
    templateSnapshot: knownWorkout('G1'),
  });
}

async function addCoaching(coach: TestClient, athlete: TestClient): Promise<void> {
  await coach.save('user', { ...coach.user, role: 'coach', sports: ['run'], displayName: 'Stored coach' });
  await linkCoach(coach, athlete);
  const weekOf = (weekStart: string): object => ({
    weekStart,
    items: [{ id: newId(), date: weekStart, workout: knownWorkout('R1') }],
  });
  await coach.request('POST', `/athletes/${athlete.user.id}/publish`, {
    id: newId(),
    draft: weekOf(shiftDate(DRAFT_WEEK, -7)),
  });
  await coach.request('PUT', `/athletes/${athlete.user.id}/draft`, weekOf(DRAFT_WEEK));
}

/** Uses the API until every table and collection holds something. */
export async function fillServer(
  server: TestServer,
  providers: ProviderStandIn,
): Promise<{
  athlete: TestClient;
  coach: TestClient;
  deletedToken: string;
  providerKey: string;
  importedRouteId: string;
}> {
  const athlete = await server.signIn('athlete@example.com');
  const coach = await server.signIn('coach@example.com');
  await addOwnRecords(athlete);
  await addCoaching(coach, athlete);
  await askCoach(athlete, '30 min easy run');
  await athlete.request('POST', '/billing/purchase', { product: 'athlete_monthly' });
  await server.runJob('adapt-mornings');

  const file = gpxActivity(
    { startMs: Date.parse(`${shiftDate(TODAY, -20)}T18:00:00Z`), durationSec: 60, mPerSec: 3 },
    'running',
  );
  const imported = await athlete.request<ImportReply>('POST', '/imports', file);
  const providerKey = providers.join().apiKey;
  await athlete.request('POST', '/connections/intervals', { apiKey: providerKey });
  await athlete.request('POST', '/connections/intervals/sync');
  await athlete.request('POST', '/connections/whoop/authorize', { returnTo: 'web' });

  const leaver = await server.signIn('leaver@example.com');
  await leaver.request('DELETE', '/account');
  await server.request('POST', '/auth/signin', { email: 'newcomer@example.com' });
  return {
    athlete,
    coach,
    deletedToken: leaver.token,
    providerKey,
    importedRouteId: imported.body.sessions[0]?.routeId ?? '',
  };
}
