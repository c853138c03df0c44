import {
  type AssignmentReply,
  currentDraft,
  type DraftReply,
  type PublishReply,
  type RosterRow,
  type WeekDraft,
  withItem,
} from '@multisport/shared/coaching';
import type { PlannedWorkout, Workout } from '@multisport/shared/records';
import { sessionAsPlanned } from '@multisport/shared/review';
import { weekStartOf } from '@multisport/shared/units';
import { scaleVolume } from '@multisport/shared/workout';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { RecordStore } from '../sync/record-store';
import { linkCoach, startTestServer, Subscriptions, type TestClient, type TestServer } from '../testing';
import { aSession } from '../testing/sample-records';

const newId = (): string => crypto.randomUUID();
const [TODAY, NEXT_WEEK] = ['2030-03-06', '2030-03-11'];
const REPEATS: Workout = {
  sport: 'run',
  title: '6 × 800 m',
  blocks: [
    {
      name: 'Main',
      repeats: 1,
      steps: [{ kind: 'interval', sets: 6, distanceM: 800, zone: 4, restSec: 90 }],
    },
  ],
};

let server: TestServer;
let coach: TestClient;
let athlete: TestClient;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(`${TODAY}T09:00:00Z`);
  [coach, athlete] = [await server.signIn(), await server.signIn()];
  await linkCoach(coach, athlete);
});

const call = async <Body>(method: string, path: string, body?: unknown) =>
  coach.request<Body>(method, `/athletes/${athlete.user.id}${path}`, body);
const plans = async () =>
  (await athlete.records('plannedWorkout')).sort((a, b) => a.date.localeCompare(b.date));
const calendar = async () =>
  (await plans()).map(({ date, templateSnapshot }) => `${date} ${templateSnapshot.title}`);
const row = async () => (await coach.request<RosterRow[]>('GET', '/roster')).body[0] as RosterRow;
const assign = (fields: object) =>
  coach.request<AssignmentReply>('POST', '/assignments', {
    id: newId(),
    athleteIds: [athlete.user.id],
    date: TODAY,
    template: REPEATS,
    ...fields,
  });
const publish = async (draft: WeekDraft, id = newId()) =>
  (await call<PublishReply>('POST', '/publish', { id, draft })).body;
const draftOf = async (weekStart: string) =>
  currentDraft(null, { weekStart, today: TODAY, plans: await plans(), newId });
const cut = (draft: WeekDraft): WeekDraft => ({
  ...draft,
  items: draft.items.map((item) => ({ ...item, workout: scaleVolume(item.workout, 0.7) })),
});

async function assigned(date = TODAY): Promise<PlannedWorkout> {
  await assign({ date });
  return (await plans()).find((plan) => plan.date === date) as PlannedWorkout;
}
const done = ({ id, templateSnapshot }: PlannedWorkout) =>
  sessionAsPlanned(templateSnapshot, athlete.user, {
    id: newId(),
    athleteId: athlete.user.id,
    startAt: `${TODAY}T08:00:00Z`,
    source: 'guided',
    plannedWorkoutId: id,
  });

test('an assignment goes to all or none, repeats add nothing, and the coach hears who lacks a threshold', async () => {
  const [quick, stranger] = [await server.signIn(), await server.signIn()];
  await quick.save('user', { ...quick.user, thresholdPaceSecPerKm: 200 });
  await linkCoach(coach, quick);
  expect((await assign({ athleteIds: [athlete.user.id, stranger.user.id] })).status).toBe(403);
  expect(await plans()).toEqual([]);

  const request = { id: newId(), athleteIds: [athlete.user.id, quick.user.id] };
  await assign(request);
  const { athletes } = (await assign(request)).body;
  expect(Object.fromEntries(athletes.map(({ athleteId, missing }) => [athleteId, missing]))).toEqual({
    [athlete.user.id]: ['thresholdPaceSecPerKm'],
    [quick.user.id]: [],
  });
  const durations = [...(await quick.records('plannedWorkout')), ...(await plans())].map(
    (plan) => plan.templateSnapshot.estDurationSec ?? 0,
  );
  expect(durations).toHaveLength(2);
  expect(durations[0]).toBeLessThan(durations[1] ?? 0);

  await coach.request('DELETE', `/publications/${request.id}`);
  expect([await plans(), await quick.records('plannedWorkout')]).toEqual([[], []]);
});

test('a Program lands on its days as one update, with the coach’s own exercise', async () => {
  const exercise = {
    id: newId(),
    name: 'Tyre flip',
    muscleGroups: [],
    sports: [],
    equipment: [],
    imageUrls: [],
    instructions: '',
    formCues: [],
  };
  await coach.save('exercise', exercise);
  const flips: Workout = {
    sport: 'gym',
    title: 'Flips',
    blocks: [{ name: '', repeats: 1, steps: [{ kind: 'exercise', exerciseId: exercise.id, reps: 5 }] }],
  };
  await assign({
    template: undefined,
    program: {
      title: 'Base',
      days: [
        { dayOffset: 0, workout: flips },
        { dayOffset: 9, workout: REPEATS },
      ],
    },
  });
  expect(await plans()).toMatchObject([
    { date: TODAY, programTitle: 'Base', templateSnapshot: { exercises: [{ name: 'Tyre flip' }] } },
    { date: '2030-03-15' },
  ]);
  expect(await athlete.records('planUpdate')).toHaveLength(1);
});

test('a draft is kept and hidden, publishes once, and comes back on undo', async () => {
  await assigned();
  const draft = cut(await draftOf(NEXT_WEEK));
  const { cursor } = await athlete.pull();
  await call('PUT', '/draft', draft);
  expect((await athlete.pull(cursor)).changes).toEqual([]);
  expect((await call<DraftReply>('GET', `/draft?weekStart=${NEXT_WEEK}`)).body.draft).toEqual(draft);

  const id = newId();
  expect([await publish(draft, id), await publish(draft, id)]).toEqual([
    { changed: 1, kept: [] },
    { changed: 1, kept: [] },
  ]);
  expect(await calendar()).toEqual([`${TODAY} 6 × 800 m`, '2030-03-13 4 × 800 m']);
  expect((await row()).isReviewed).toBe(true);

  await coach.request('DELETE', `/publications/${id}`);
  expect(await calendar()).toEqual([`${TODAY} 6 × 800 m`]);
  expect((await call('GET', `/draft?weekStart=${NEXT_WEEK}`)).body).toEqual({ draft, publicationId: null });
  expect((await row()).isReviewed).toBe(false);
});

test('undo restores changed and removed workouts, and reports one that has changed since', async () => {
  const [, removed, later] = [
    await assigned('2030-03-11'),
    await assigned('2030-03-12'),
    await assigned('2030-03-13'),
  ];
  const id = newId();
  await publish(withItem(cut(await draftOf(NEXT_WEEK)), removed.id, { isRemoved: true }), id);
  const stale = await draftOf(NEXT_WEEK);
  await publish(withItem(stale, later.id, { date: '2030-03-16' }));
  const changed = { planId: later.id, reason: 'changed' };
  expect(await publish(withItem(stale, later.id, { date: '2030-03-17' }))).toMatchObject({
    changed: 0,
    kept: [changed],
  });

  expect((await coach.request('DELETE', `/publications/${id}`)).body).toMatchObject({
    changed: 2,
    kept: [changed],
  });
  expect(await calendar()).toEqual(['2030-03-11 6 × 800 m', '2030-03-12 6 × 800 m', '2030-03-16 4 × 800 m']);
});

test('a publish never changes a completed workout', async () => {
  const plan = await assigned();
  const draft = await draftOf('2030-03-04');
  await athlete.save('session', done(plan));
  for (const edited of [cut(draft), withItem(draft, plan.id, { isRemoved: true })]) {
    expect(await publish(edited)).toMatchObject({ changed: 0, kept: [{ reason: 'completed' }] });
  }
  expect(await plans()).toMatchObject([{ status: 'completed', templateSnapshot: plan.templateSnapshot }]);
});

test.each([
  ['cuts', (draft: WeekDraft) => cut(draft), ['completed']],
  ['moves', (draft: WeekDraft, id: string) => withItem(draft, id, { date: '2030-03-08' }), ['completed']],
  ['removes', (draft: WeekDraft, id: string) => withItem(draft, id, { isRemoved: true }), []],
])(
  'the coach %s a workout that the athlete completes offline: it survives, and the coach is told',
  async (_, edit, statuses) => {
    const plan = await assigned();
    const session = done(plan);
    const offline = athlete.change('session', session.id, session);
    await publish(edit(await draftOf('2030-03-04'), plan.id));
    await athlete.push([offline]);
    expect((await plans()).map(({ status }) => status)).toEqual(statuses);
    expect(await athlete.records('session')).toMatchObject([
      { performed: { title: '6 × 800 m' }, laps: { length: 6 } },
    ]);
    expect((await row()).needs.map(({ kind }) => kind)).toContain('crossedEdit');
    expect((await row()).marks).not.toContain('over');
  },
);

test('doing the edited workout raises nothing', async () => {
  await assigned();
  await publish(cut(await draftOf('2030-03-04')));
  await athlete.save('session', done((await plans())[0] as PlannedWorkout));
  expect((await row()).needs).toEqual([{ kind: 'nothingPlanned' }]);
});

test('a workout is not called missed until the athlete’s device has synced since', async () => {
  await assigned();
  server.clock.set('2030-03-08T09:00:00Z');
  expect(await row()).toMatchObject({
    marks: { 2: 'unsynced' },
    needs: expect.arrayContaining([{ kind: 'notSynced', since: TODAY }]),
  });
  await athlete.pull();
  expect(await row()).toMatchObject({
    marks: { 2: 'missed' },
    compliance: { percent: 0 },
    needs: { 0: { kind: 'missedKey' } },
  });
});

test('the roster shows a jump in load, and readiness only on Pro', async () => {
  const loads = { '02-12': 300, '02-19': 300, '03-05': 450 };
  await athlete.save(
    'session',
    ...Object.entries(loads).map(([day, loadScore]) =>
      aSession({ startAt: `2030-${day}T10:00:00Z`, loadScore }),
    ),
  );
  expect(await row()).toMatchObject({
    lastActivityOn: '2030-03-05',
    needs: { 0: { kind: 'loadJump', percent: 50 } },
  });

  const data = {
    id: newId(),
    userId: athlete.user.id,
    date: TODAY,
    source: 'test',
    sleepMin: 96,
    readiness: 38,
  };
  await athlete.save('dailyMetric', data);
  expect((await row()).readiness).toBeNull();
  await server.get(Subscriptions).set(athlete.user.id, { state: 'active' });
  await expect
    .poll(async () => (await row()).needs[0], { timeout: 20_000 })
    .toEqual({ kind: 'lowReadiness', score: 38 });
});

test('a note waits until the coach replies, and the coach can fix a link', async () => {
  const plan = await assigned();
  const session = aSession({ sport: 'bike', startAt: `${TODAY}T08:00:00Z`, notes: 'Knee is sore' });
  await athlete.save('session', session);
  expect((await row()).needs[0]).toEqual({ kind: 'note', text: 'Knee is sore' });
  await call('POST', '/comments', { id: newId(), sessionId: session.id, text: 'Rest it' });
  expect(await athlete.records('comment')).toMatchObject([{ authorId: coach.user.id, text: 'Rest it' }]);
  expect((await row()).needs).toEqual([{ kind: 'nothingPlanned' }]);

  await call('PUT', `/sessions/${session.id}/link`, { plannedWorkoutId: plan.id });
  expect(await plans()).toMatchObject([{ status: 'completed', sessionId: session.id }]);
  await call('PUT', `/sessions/${session.id}/link`, { plannedWorkoutId: null });
  expect(await plans()).toMatchObject([{ status: 'planned' }]);
});

test.each([
  [true, '2030-03-29'],
  [false, '2030-03-28'],
])('a request to move is answered once (%s)', async (isAccepted, date) => {
  const plan = await assigned('2030-03-28');
  const { id: athleteId } = athlete.user;
  const ask = {
    id: newId(),
    athleteId,
    authorId: athleteId,
    plannedWorkoutId: plan.id,
    text: 'Away',
    moveTo: '2030-03-29',
    createdAt: `${TODAY}T09:00:00Z`,
  };
  await athlete.save('comment', ask);
  expect((await row()).needs[0]?.kind).toBe('moveRequest');
  const answer = async () => (await call('POST', `/comments/${ask.id}/answer`, { isAccepted })).status;
  expect([await answer(), await answer()]).toEqual([200, 409]);
  expect(await plans()).toMatchObject([{ date }]);
  expect((await row()).needs[0]?.kind).not.toBe('moveRequest');
});

test.each([
  [true, '4 × 800 m'],
  [false, '6 × 800 m'],
])('the coach answers a proposal once (%s)', async (isAccepted, title) => {
  const plan = await assigned();
  const data = { ...plan, proposal: { workout: scaleVolume(REPEATS, 0.7), reason: 'Low readiness' } };
  await server.get(RecordStore).save(athlete.user.id, [{ collection: 'plannedWorkout', data }]);
  const answer = async () => (await call('POST', `/plans/${plan.id}/answer`, { isAccepted })).status;
  expect([await answer(), await answer()]).toEqual([204, 409]);
  expect(await calendar()).toEqual([`${TODAY} ${title}`]);
});

test.each([
  ['a Deload of next week accepts a cut', NEXT_WEEK, 30, { status: 'adapted' }, '4 × 800 m'],
  ['a Deload of next week declines a raise', NEXT_WEEK, 80, { adaptationDeclined: true }, '6 × 800 m'],
  ['a Deload of the workout itself takes its place', TODAY, 30, { adaptationDeclined: true }, '4 × 800 m'],
])('no proposal waits after publishing: %s', async (_, date, adaptedAtReadiness, fields, title) => {
  const proposal = { workout: scaleVolume(REPEATS, 0.7), reason: 'Readiness' };
  const data = { ...(await assigned()), proposal, adaptedAtReadiness };
  await server.get(RecordStore).save(athlete.user.id, [{ collection: 'plannedWorkout', data }]);
  await publish({ ...cut(await draftOf(weekStartOf(date))), preset: 'deload' });
  const [today] = await plans();
  expect(today).toMatchObject({ ...fields, templateSnapshot: { title } });
  expect(today?.proposal).toBeUndefined();
});

test('workouts from the chat are added to a draft, or replace it', async () => {
  await assigned('2030-03-11');
  const put = async (replacesWeek: boolean) => {
    await call('POST', '/draft/workouts', {
      workouts: [{ date: '2030-03-12', workout: REPEATS }],
      replacesWeek,
    });
    const { draft } = (await call<DraftReply>('GET', `/draft?weekStart=${NEXT_WEEK}`)).body;
    return draft?.items.filter(({ isRemoved }) => !isRemoved).map(({ date }) => date);
  };
  expect([await put(false), await put(true)]).toEqual([['2030-03-11', '2030-03-12'], ['2030-03-12']]);
});
