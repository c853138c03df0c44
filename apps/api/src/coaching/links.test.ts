import type { RosterRow } from '@multisport/shared/coaching';
import { type CoachLink, LIMITS } from '@multisport/shared/records';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { accounts } from '../auth/tables';
import { Database } from '../db/database';
import { linkCoach, startTestServer, type TestClient, type TestServer } from '../testing';
import { aMeasurement, aPlan, aSession } from '../testing/sample-records';
import { watchEvents } from '../testing/watch-events';
import { CoachLinks } from './links';
import { coachLinks } from './tables';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ settings: { PUBLIC_URL: 'https://train.example.com' } });
  server.clock.set('2030-03-06T09:00:00Z');
});
afterAll(() => server.close());

const SOON = { timeout: 20_000 };
const invite = async (coach: TestClient, body = {}): Promise<CoachLink> =>
  (await coach.request<CoachLink>('POST', '/invites', body)).body;
const redeem = (athlete: TestClient, inviteCode: string, more = {}) =>
  athlete.request<CoachLink & { error?: { code: string } }>('POST', '/invites/redeem', {
    inviteCode,
    ...more,
  });
const refusalOf = async (...call: Parameters<typeof redeem>) => (await redeem(...call)).body.error?.code;
const roster = async (coach: TestClient) => (await coach.request<RosterRow[]>('GET', '/roster')).body;
const assign = (coach: TestClient, athlete: TestClient) =>
  coach.request('POST', '/assignments', {
    id: crypto.randomUUID(),
    athleteIds: [athlete.user.id],
    date: '2030-03-20',
    template: aPlan().templateSnapshot,
  });
const pair = async () => [await server.signIn(), await server.signIn()] as const;

test('acceptance 6: a redeemed code puts the athlete on the roster, and an assignment on their calendar', async () => {
  const [coach, athlete] = await pair();
  await coach.save('user', { ...coach.user, role: 'coach', displayName: 'Head coach' });
  const { inviteCode, status } = await invite(coach);
  expect([status, inviteCode]).toEqual(['pending', expect.stringMatching(/^[A-HJKMNP-Z2-9]{8}$/)]);

  const typed = ` ${inviteCode.slice(0, 4)}-${inviteCode.slice(4)} `.toLowerCase();
  expect((await redeem(athlete, typed)).body).toMatchObject({ status: 'active', athleteId: athlete.user.id });
  expect(await roster(coach)).toMatchObject([
    { athleteId: athlete.user.id, status: 'active', readiness: null },
  ]);
  await assign(coach, athlete);
  expect(await athlete.records('plannedWorkout')).toMatchObject([
    { date: '2030-03-20', assignedBy: coach.user.id },
  ]);
  expect(await athlete.records('coachLink')).toMatchObject([{ coachName: 'Head coach' }]);

  await coach.save('user', { ...coach.user, displayName: 'Renamed' });
  await expect.poll(() => athlete.records('coachLink'), SOON).toMatchObject([{ coachName: 'Renamed' }]);
});

test('an invite by email holds a link that can be pasted as the code', async () => {
  const [coach, athlete] = await pair();
  const { inviteCode } = await invite(coach, { email: ' New@Example.com ' });
  const link = `https://train.example.com/join?code=${inviteCode}`;
  expect(server.mails.at(-1)).toMatchObject({ to: 'new@example.com', text: expect.stringContaining(link) });
  expect((await redeem(athlete, link)).body.status).toBe('active');
});

test('each refusal says why', async () => {
  const [[coach, athlete], [otherCoach, other]] = [await pair(), await pair()];
  const [used, cancelled, old, second] = [
    await invite(coach),
    await invite(coach),
    await invite(coach),
    await invite(coach),
  ];
  await coach.request('DELETE', `/links/${cancelled.id}`);
  await redeem(athlete, used.inviteCode);

  expect((await redeem(athlete, used.inviteCode)).status).toBe(200);
  expect(await refusalOf(other, used.inviteCode)).toBe('code_used');
  expect(await refusalOf(other, cancelled.inviteCode)).toBe('code_cancelled');
  expect(await refusalOf(other, 'AAAAAAAA')).toBe('unknown_code');
  expect(await refusalOf(other, 'short')).toBe('invalid');
  expect(await refusalOf(coach, old.inviteCode)).toBe('own_code');
  expect(await refusalOf(athlete, second.inviteCode)).toBe('same_coach');
  expect(await refusalOf(athlete, (await invite(otherCoach)).inviteCode)).toBe('has_coach');

  server.clock.advance(14 * 86_400_000 - 60_000);
  expect((await redeem(otherCoach, second.inviteCode)).status).toBe(200);
  server.clock.advance(60_000);
  expect(await refusalOf(other, old.inviteCode)).toBe('invite_expired');
  server.clock.set('2030-03-06T09:00:00Z');
});

test('wrong codes are rate limited', async () => {
  const athlete = await server.signIn();
  for (let tries = 0; tries < 10; tries++) await redeem(athlete, 'AAAAAAAA');
  expect(await refusalOf(athlete, 'AAAAAAAA')).toBe('rate_limited');
});

test('changing coach ends the first link', async () => {
  const [[coach, athlete], next] = [await pair(), await server.signIn()];
  await linkCoach(coach, athlete);
  await redeem(athlete, (await invite(next)).inviteCode, { replacesCoach: true });
  expect([(await roster(coach)).length, (await roster(next)).length]).toEqual([0, 1]);
});

test('of two people who redeem one code at once, one wins', async () => {
  const [coach, athletes] = [await server.signIn(), await pair()];
  const { inviteCode } = await invite(coach);
  const refusals = await Promise.all(athletes.map((athlete) => refusalOf(athlete, inviteCode)));
  expect(refusals.sort()).toEqual(['code_used', undefined]);
});

test('of two people who race for place 100, one wins', async () => {
  const [coach, athletes] = [await server.signIn(), await pair()];
  const { db } = server.get(Database);
  const now = new Date();
  const ids = Array.from({ length: LIMITS.rosterAthletes - 1 }, () => crypto.randomUUID());
  await db
    .insert(accounts)
    .values(
      ids.map((id) => ({ id, email: id, name: '', emailVerified: true, createdAt: now, updatedAt: now })),
    );
  await db.insert(coachLinks).values(
    ids.map((id) => ({
      coachId: coach.user.id,
      athleteId: id,
      inviteCode: id,
      status: 'active' as const,
      createdAt: now,
    })),
  );
  const codes = [await invite(coach), await invite(coach)];
  const refusals = await Promise.all(
    athletes.map((athlete, at) => refusalOf(athlete, codes[at]?.inviteCode ?? '')),
  );
  expect(refusals.sort()).toEqual(['roster_full', undefined]);
});

test.each(['coach', 'athlete'] as const)(
  'after the %s revokes, calls are refused, events stop and the plans are the athlete’s',
  async (side) => {
    const [coach, athlete] = await pair();
    const link = await linkCoach(coach, athlete);
    const path = `/athletes/${athlete.user.id}`;
    await assign(coach, athlete);
    await coach.request('PUT', `${path}/draft`, { weekStart: '2030-03-11', items: [] });
    const events = await watchEvents(coach);
    await athlete.save('session', aSession());
    await expect.poll(events.owners, SOON).toContain(athlete.user.id);

    await { coach, athlete }[side].request('DELETE', `/links/${link.id}`);
    expect((await coach.request('GET', `${path}/records`)).status).toBe(403);
    expect(await roster(coach)).toEqual([]);
    const [later, own] = [await watchEvents(coach), await watchEvents(athlete)];
    const [plan] = await athlete.records('plannedWorkout');
    await athlete.save('plannedWorkout', aPlan({ ...plan, date: '2030-03-21' }));
    await expect.poll(own.owners, SOON).toContain(athlete.user.id);
    await coach.save('measurement', aMeasurement());
    await expect.poll(later.owners, SOON).toContain(coach.user.id);
    expect(later.owners()).not.toContain(athlete.user.id);
    expect(
      (await athlete.records('plannedWorkout')).map(({ date, assignedBy }) => [date, assignedBy]),
    ).toEqual([['2030-03-21', undefined]]);

    await linkCoach(coach, athlete);
    expect((await coach.request('GET', `${path}/draft?weekStart=2030-03-11`)).body).toMatchObject({
      draft: null,
    });
  },
);

test('a coach sees measurements only when the athlete shares them, and never the chat', async () => {
  const [coach, athlete] = await pair();
  await linkCoach(coach, athlete);
  await athlete.save('measurement', aMeasurement());
  await athlete.save('chatMessage', {
    id: crypto.randomUUID(),
    userId: athlete.user.id,
    role: 'user',
    content: 'Private',
    cards: [],
    createdAt: '2030-03-04T10:00:00Z',
  });
  await athlete.save('session', aSession(), aSession({ startAt: '2029-01-01T10:00:00Z' }));
  const seen = async (): Promise<string[]> => {
    const { body } = await coach.request<{ changes: { collection: string }[] }>(
      'GET',
      `/athletes/${athlete.user.id}/records?from=2030-03-01&to=2030-03-31`,
    );
    return body.changes.map(({ collection }) => collection).sort();
  };
  expect(await seen()).toEqual(['session', 'user']);
  await athlete.save('user', { ...athlete.user, sharesMeasurements: true });
  expect(await seen()).toEqual(['measurement', 'session', 'user']);
});

test('ending all of an account’s links frees its athletes and leaves its coach’s roster', async () => {
  const [[head, coach], athlete] = [await pair(), await server.signIn()];
  await linkCoach(head, coach);
  await linkCoach(coach, athlete);
  await server.get(CoachLinks).revokeAllOf(coach.user.id);
  expect(await roster(head)).toEqual([]);
  expect(await athlete.records('coachLink')).toMatchObject([{ status: 'revoked' }]);
});
