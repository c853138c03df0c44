import { addCoachedAthlete, type ServerProcess, type TestClient } from '@multisport/api/testing';
import { reviewWeekStart } from '@multisport/shared/coaching';
import { demoAthlete, demoRoute, demoSquad, type DemoAthlete } from '@multisport/shared/demo';
import { SPORTS, type Route } from '@multisport/shared/records';
import { daysBetween, shiftDate, weekStartOf, type LocalDate } from '@multisport/shared/units';

const COACH_EMAIL = 'demo-coach@example.com';

const isOnTrial = (email: string): boolean => email.includes('-2@');

/** One athlete in three writes notes and one in seven has nothing planned, so that the roster shows each case. */
function varied(athlete: DemoAthlete, index: number, draftWeek: LocalDate): DemoAthlete {
  const isKept = (date = ''): boolean => index % 7 !== 2 || date < draftWeek;
  return {
    ...athlete,
    plans: athlete.plans.filter(({ date }) => isKept(date)),
    sessions: athlete.sessions
      .filter(({ localDate }) => isKept(localDate))
      .map((session) => (index % 3 === 1 ? session : { ...session, notes: undefined })),
  };
}

/** Gives the runs and rides since a date a generated GPS recording. */
function recorded(athlete: DemoAthlete, since: LocalDate): DemoAthlete & { routes: Route[] } {
  const routes: Route[] = [];
  const sessions = athlete.sessions.map((session) => {
    const route = (session.localDate ?? '') >= since && demoRoute(session, crypto.randomUUID());
    if (!route) return session;
    routes.push(route);
    return { ...session, routeId: route.id, metrics: { ...session.metrics, hasPositions: true } };
  });
  return { ...athlete, sessions, routes };
}

/** Something for the coach to assign: an athlete's first four weeks. */
async function saveProgram(coach: TestClient, { plans }: DemoAthlete): Promise<void> {
  const first = weekStartOf(plans[0]?.date ?? '');
  const days = plans
    .map(({ date, templateSnapshot }) => ({ dayOffset: daysBetween(first, date), workout: templateSnapshot }))
    .filter(({ dayOffset }) => dayOffset < 28);
  await coach.save('program', {
    id: crypto.randomUUID(),
    ownerId: coach.user.id,
    title: 'Running base',
    days,
  });
}

/** Signs a coach and the 30 demo athletes up, and stores their records as their phones would. Gives the coach. */
export async function addDemoRoster(
  server: Pick<ServerProcess, 'signIn'>,
  { today, timeZone, weeks }: { today: LocalDate; timeZone: string; weeks?: number },
): Promise<TestClient> {
  const coach = await server.signIn(COACH_EMAIL);
  Object.assign(coach.user, { displayName: 'Demo coach', role: 'coach', sports: [...SPORTS], timeZone });
  await coach.save('user', coach.user);
  const reviewWeek = reviewWeekStart(today, coach.user);

  for (const [index, options] of demoSquad(today, timeZone).entries()) {
    const client = await server.signIn(options.user.email);
    // An interrupted first run has already stored some of them.
    if ((await client.records('coachLink')).length > 0) continue;
    const athlete = demoAthlete({ ...options, weeks, user: { ...options.user, id: client.user.id } });
    const lastWeek = shiftDate(reviewWeek, -7);
    // The first athlete of each sport wears a GPS watch.
    const { routes, ...stored } = recorded(
      varied(athlete, index, shiftDate(reviewWeek, 7)),
      index < SPORTS.length ? lastWeek : today,
    );
    await addCoachedAthlete(coach, client, stored, lastWeek);
    for (const route of routes) await client.request('PUT', `/routes/${route.id}`, route);
    if (options.user.email === 'demo-run-1@example.com') await saveProgram(coach, athlete);
    // These are on Pro's trial, so that readiness and adaptation can be seen.
    if (isOnTrial(options.user.email))
      await client.request('POST', '/billing/purchase', { product: 'athlete_monthly' });
  }
  return coach;
}

/** The coach, and the first athlete of each sport. */
export function demoSignIns(today: LocalDate): string[] {
  const lines = demoSquad(today)
    .slice(0, SPORTS.length)
    .map(({ user }) => `  ${user.email.padEnd(32)}${user.displayName}`);
  return [
    `  ${COACH_EMAIL.padEnd(32)}Demo coach, whose roster is all 30 athletes`,
    ...lines,
    '  With -2 in place of -1 the athlete has a second sport and Pro, and with -3 uses imperial units.',
  ];
}
