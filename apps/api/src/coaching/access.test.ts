import type { CoachLink } from '@multisport/shared/records';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { linkCoach, startTestServer, Subscriptions, type TestClient, type TestServer } from '../testing';
import { aPlan, aSession } from '../testing/sample-records';

const CALLERS = ['revokedCoach', 'otherCoach', 'stranger', 'athlete', 'coach'] as const;
type Caller = (typeof CALLERS)[number];
type Statuses = Record<Caller, number>;

const newId = (): string => crypto.randomUUID();
const [TODAY, SECRET] = ['2030-03-06', 'Only the athlete and their coach may read this'];
const session = aSession({ notes: SECRET, routeId: newId() });
const route = { id: session.routeId ?? '', sessionId: session.id, points: [] };
const { templateSnapshot: workout } = aPlan();
const [publicationId, commentId] = [newId(), newId()];
const draft = { weekStart: '2030-03-11', items: [] };

let server: TestServer;
let clients: Record<Caller, TestClient>;
let link: CoachLink;
let planId: string;

const only = (allowed: Partial<Statuses>, otherwise = 403): Statuses => ({
  ...(Object.fromEntries(CALLERS.map((caller) => [caller, otherwise])) as Statuses),
  ...allowed,
});

interface Trial {
  /** What stands for the path's parameters, where the first is not the athlete's id. */
  params?: () => string[];
  query?: string;
  body?: (caller: TestClient) => unknown;
  /** Left out for a route that knows only the caller's own account. It must then tell nothing of the athlete's. */
  statuses?: Statuses;
  /** Needs no token. */
  isPublic?: true;
  /** Ends the caller's sign-in or account, so it is tried last. */
  isFinal?: true;
}

const athleteId = (): string => clients.athlete.user.id;
const coachOnly = (status: number, trial: Trial = {}): Trial => ({
  ...trial,
  statuses: only({ coach: status }),
});
const named = (id: () => string) => ({ params: () => [athleteId(), id()] });
const onPhone = (trial: Trial = {}): Trial => ({ ...trial, params: () => ['apple-health'] });
const OWN: Trial = {};
const PUBLIC: Trial = { isPublic: true };

/** Every route of the API, in the order tried. A new route fails the first test until it has a line here. */
const ROUTES: Record<string, Trial> = {
  'GET /health': PUBLIC,
  'GET /map': OWN,
  'GET /openapi.json': PUBLIC,
  'GET /exercises': PUBLIC,
  'GET /exercises/media/{file}': PUBLIC,
  'GET /auth/options': PUBLIC,
  'POST /auth/signin': PUBLIC,
  'GET /sync/pull': OWN,
  'GET /events': OWN,
  'POST /sync/push': {
    body: (caller) => ({
      deviceId: 'table',
      changes:
        caller === clients.athlete
          ? []
          : [caller.change('session', session.id, { ...session, notes: 'Theirs' })],
    }),
  },
  'GET /routes/{id}': { params: () => [route.id], statuses: only({ athlete: 200 }, 404) },
  'PUT /routes/{id}': { params: () => [route.id], body: () => route },
  'POST /imports': OWN,
  'GET /billing/products': OWN,
  'GET /billing/status': OWN,
  'POST /billing/purchase': { body: () => ({ product: 'athlete_monthly' }) },
  'GET /ai/status': OWN,
  'POST /ai/chat': coachOnly(200, {
    body: () => ({ id: newId(), content: 'How was the week?', athleteId: athleteId() }),
  }),
  'GET /connections': OWN,
  'GET /connections/callback': PUBLIC,
  'GET /connections/offered': OWN,
  'POST /connections/grants': { body: () => ({ code: 'none', state: 'none' }) },
  'POST /connections/{provider}': onPhone({ body: () => ({}) }),
  'POST /connections/{provider}/authorize': onPhone({ body: () => ({ returnTo: 'web' }) }),
  'POST /connections/{provider}/sync': onPhone(),
  'POST /connections/{provider}/upload': onPhone({ body: () => ({}) }),
  'DELETE /connections/{provider}': onPhone({ query: '?eraseData=true' }),
  'GET /athletes/{id}/insights': coachOnly(200),
  'POST /invites': { body: () => ({}) },
  'POST /invites/redeem': {
    body: () => ({ inviteCode: link.inviteCode }),
    statuses: only({ athlete: 200 }, 409),
  },
  'GET /roster': OWN,
  'GET /athletes/{id}/records': coachOnly(200),
  'GET /athletes/{id}/routes/{recordId}': coachOnly(
    200,
    named(() => route.id),
  ),
  'POST /athletes/{id}/comments': coachOnly(200, {
    body: () => ({ id: newId(), sessionId: session.id, text: 'Good' }),
  }),
  'POST /athletes/{id}/plans/{recordId}/answer': coachOnly(204, {
    ...named(() => planId),
    body: () => ({ isAccepted: false }),
  }),
  'POST /athletes/{id}/comments/{recordId}/answer': coachOnly(200, {
    ...named(() => commentId),
    body: () => ({ isAccepted: false }),
  }),
  'PUT /athletes/{id}/sessions/{recordId}/link': coachOnly(204, {
    ...named(() => session.id),
    body: () => ({ plannedWorkoutId: null }),
  }),
  'GET /athletes/{id}/draft': coachOnly(200, { query: '?weekStart=2030-03-11' }),
  'PUT /athletes/{id}/draft': coachOnly(204, { body: () => draft }),
  'POST /athletes/{id}/draft/workouts': coachOnly(200, {
    body: () => ({ workouts: [{ date: '2030-03-12', workout }] }),
  }),
  'POST /athletes/{id}/publish': coachOnly(200, { body: () => ({ id: newId(), draft }) }),
  'POST /assignments': coachOnly(200, {
    body: () => ({ id: newId(), athleteIds: [athleteId()], date: TODAY, template: workout }),
  }),
  'DELETE /publications/{id}': { params: () => [publicationId], statuses: only({ coach: 200 }, 404) },
  'DELETE /links/{id}': { params: () => [link.id], statuses: only({ athlete: 200, coach: 200 }) },
  'GET /account/export': OWN,
  'POST /auth/signout': { isFinal: true },
  'DELETE /account': { isFinal: true, statuses: only({}, 204) },
};

beforeAll(async () => {
  server = await startTestServer();
  server.clock.set(`${TODAY}T09:00:00Z`);
  clients = {} as typeof clients;
  for (const caller of CALLERS) {
    clients[caller] = await server.signIn();
    await server.get(Subscriptions).set(clients[caller].user.id, { state: 'active' });
  }
  const { athlete, coach, revokedCoach, otherCoach } = clients;
  await athlete.request('DELETE', `/links/${(await linkCoach(revokedCoach, athlete)).id}`);
  await linkCoach(otherCoach, await server.signIn());
  link = await linkCoach(coach, athlete);
  await athlete.save('user', { ...athlete.user, displayName: SECRET });
  await athlete.save('session', session);
  await athlete.request('PUT', `/routes/${route.id}`, route);
  await coach.request('POST', '/assignments', {
    id: publicationId,
    athleteIds: [athleteId()],
    date: TODAY,
    template: workout,
  });
  const plan = aPlan((await athlete.records('plannedWorkout'))[0]);
  planId = plan.id;
  // A night this short makes the server propose a change to the workout.
  await athlete.save('dailyMetric', {
    id: newId(),
    userId: athleteId(),
    date: TODAY,
    source: 'polar',
    sleepMin: 60,
  });
  await athlete.save('comment', {
    id: commentId,
    athleteId: athleteId(),
    authorId: athleteId(),
    plannedWorkoutId: planId,
    text: SECRET,
    moveTo: '2030-03-08',
    createdAt: `${TODAY}T08:00:00Z`,
  });
});
afterAll(() => server.close());

async function call(
  name: string,
  { params, query = '', body }: Trial,
  caller?: TestClient,
): Promise<{ status: number; text: string }> {
  const [method, template = ''] = name.split(' ');
  const values = params?.() ?? [athleteId()];
  const sent = body && JSON.stringify(body(caller ?? clients.stranger));
  const response = await fetch(
    `${server.url}/api${template.replace(/\{\w+\}/g, () => values.shift() ?? '')}${query}`,
    {
      method,
      headers: {
        ...(caller && { authorization: `Bearer ${caller.token}` }),
        ...(sent && { 'content-type': 'application/json' }),
      },
      body: sent,
    },
  );
  // The event stream never ends, and whom it tells is tested with revoking.
  const text = template === '/events' ? String(await response.body?.cancel()) : await response.text();
  return { status: response.status, text };
}

test('the table lists every route', async () => {
  const { paths } = (await server.request<{ paths: Record<string, object> }>('GET', '/openapi.json')).body;
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(ROUTES).sort()).toEqual(served.sort());
});

const inOrder = Object.entries(ROUTES).sort(
  ([, a], [, b]) => Number(a.isFinal ?? 0) - Number(b.isFinal ?? 0),
);

test.each(inOrder)('%s, as each of the five and with no token', async (name, trial) => {
  expect((await call(name, trial)).status === 401).toBe(!trial.isPublic);
  for (const caller of trial.isFinal ? CALLERS : [])
    clients[caller] = await server.signIn(clients[caller].user.email);
  const { athlete } = clients;
  for (const caller of CALLERS) {
    const isOutsider = caller !== 'athlete' && caller !== 'coach';
    const { cursor } = isOutsider ? await athlete.pull() : { cursor: 0 };
    const { status, text } = await call(name, trial, clients[caller]);
    if (trial.statuses) expect({ caller, status }).toEqual({ caller, status: trial.statuses[caller] });
    else expect(status).toBeLessThan(500);
    if (!isOutsider) continue;
    expect(text).not.toContain(SECRET);
    // A former coach's deletion takes their name off the athlete's old link.
    if (name === 'DELETE /account' && caller === 'revokedCoach') continue;
    expect((await athlete.pull(cursor)).changes).toEqual([]);
  }
});
