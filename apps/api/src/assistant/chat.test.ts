import { sessionOn, setOf } from '@multisport/shared/fixtures';
import { describeFault, workoutTemplateSchema, type AssistantStatus } from '@multisport/shared/records';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  askCoach,
  linkCoach,
  startTestServer,
  Subscriptions,
  type TestClient,
  type TestServer,
} from '../testing';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(() => server.clock.set('2026-03-04T12:00:00Z'));
afterAll(() => server.close());

const leftFor = async (client: TestClient) =>
  (await client.request<AssistantStatus>('GET', '/ai/status')).body.messagesLeft;
const moveTo = (client: TestClient, timeZone: string) => client.save('user', { ...client.user, timeZone });

async function admittedOf(client: TestClient, count: number): Promise<number> {
  const results = await Promise.all(Array.from({ length: count }, () => askCoach(client, 'easy run')));
  expect(results.filter(({ status }) => status !== 200 && status !== 402)).toEqual([]);
  return results.filter(({ status }) => status === 200).length;
}

describe('chat', () => {
  it('streams text, ends with valid templates, and syncs both messages without touching the calendar', async () => {
    const athlete = await server.signIn();
    const { events, text, cards = [] } = await askCoach(athlete, '45 min dumbbell upper body');
    expect(events.join(' ')).toMatch(/^(text ){2,}cards$/);
    expect(cards.map((card) => describeFault(workoutTemplateSchema, card))).toEqual([undefined]);
    expect(cards[0]).toMatchObject({ source: 'ai', date: '2026-03-04' });
    expect(await athlete.records('chatMessage')).toMatchObject([
      { role: 'user' },
      { role: 'assistant', content: text, cards, writtenBy: 'rules' },
    ]);
    expect(await athlete.records('plannedWorkout')).toEqual([]);
  });

  it('changes its last workout on a follow-up', async () => {
    const athlete = await server.signIn();
    await askCoach(athlete, '60 min ride');
    expect((await askCoach(athlete, 'make it shorter')).cards).toMatchObject([
      { sport: 'bike', estDurationSec: 2700 },
    ]);
  });

  it('knows a benchmark by name', async () => {
    expect((await askCoach(await server.signIn(), 'Give me Fran!')).cards).toMatchObject([
      { title: 'Fran', benchmarkId: 'fran' },
    ]);
  });

  it('takes loads from the athlete’s own log', async () => {
    const [athlete, stranger] = [await server.signIn(), await server.signIn()];
    const setsLogged = [1, 2, 3].map(() => setOf('back-squat', 5, 100));
    await athlete.save(
      'session',
      sessionOn('2026-02-24', 'gym', { setsLogged }),
      sessionOn('2026-02-28', 'gym', { setsLogged }),
    );
    expect((await askCoach(athlete, 'leg day')).cards?.[0]?.overloadNotes?.[0]).toContain('102.5 kg');
    expect((await askCoach(stranger, 'leg day')).cards?.[0]?.overloadNotes).toBeUndefined();
  });

  it.each([' ', 'a'.repeat(2001), 'nul\u0000'])('refuses an unusable message at no cost', async (content) => {
    const athlete = await server.signIn();
    expect((await askCoach(athlete, content)).status).toBe(400);
    expect(await leftFor(athlete)).toBe(10);
  });
});

describe('a coach', () => {
  async function coachWith(...names: string[]): Promise<[TestClient, ...TestClient[]]> {
    const coach = await server.signIn();
    await coach.save('user', { ...coach.user, role: 'coach', sports: ['gym'] });
    const athletes = await Promise.all(names.map(() => server.signIn()));
    for (const [index, athlete] of athletes.entries()) {
      await athlete.save('user', { ...athlete.user, displayName: names[index] ?? '', sports: ['swim'] });
      await linkCoach(coach, athlete);
    }
    return [coach, ...athletes];
  }

  it('gets an athlete’s next week by name, hidden from the athlete and erased with the link', async () => {
    const [coach, athlete = coach] = await coachWith('Zoë Berg');
    await askCoach(coach, 'leg day');
    const { cards = [], message } = await askCoach(coach, 'Plan zoë’s week, 3 days');
    expect(message).toMatchObject({ athleteId: athlete.user.id, plan: { weeks: [{ start: '2026-03-09' }] } });
    expect(cards.map(({ sport }) => sport)).toEqual(['swim', 'swim', 'swim']);
    expect([await athlete.records('chatMessage'), await athlete.records('plannedWorkout')]).toEqual([[], []]);

    await athlete.request('DELETE', `/links/${(await athlete.records('coachLink'))[0]?.id}`);
    expect((await coach.records('chatMessage')).map(({ athleteId }) => athleteId)).toEqual([
      undefined,
      undefined,
    ]);
    expect((await askCoach(coach, 'plan next week', { athleteId: athlete.user.id })).status).toBe(403);
  });

  it('is asked for the full name where two athletes share one', async () => {
    const [coach, , second] = await coachWith('Kim Berg', 'Kim Dahl');
    expect((await askCoach(coach, 'easy swim for Kim')).error?.message).toContain('in full');
    expect((await askCoach(coach, 'easy swim for Kim Dahl')).message?.athleteId).toBe(second?.user.id);
  });
});

describe('the cap', () => {
  it('acceptance 8: admits exactly ten of thirty messages sent at once', async () => {
    const athlete = await server.signIn();
    expect(await admittedOf(athlete, 30)).toBe(10);
    expect(await askCoach(athlete, 'one more')).toMatchObject({
      status: 402,
      error: { code: 'message_cap' },
    });
    expect(await athlete.records('chatMessage')).toHaveLength(20);
  });

  it('charges nothing for a retry, but does for new words under an old id', async () => {
    const athlete = await server.signIn();
    const id = crypto.randomUUID();
    const first = await askCoach(athlete, 'easy run', { id });
    expect(await askCoach(athlete, 'easy run', { id })).toMatchObject({
      text: first.text,
      cards: first.cards,
    });
    expect(await leftFor(athlete)).toBe(9);
    await askCoach(athlete, 'easy ride', { id });
    expect(await leftFor(athlete)).toBe(8);
  });

  it('starts afresh at the athlete’s midnight', async () => {
    const athlete = await server.signIn();
    await moveTo(athlete, 'America/New_York');
    await admittedOf(athlete, 10);
    server.clock.set('2026-03-05T04:58:00Z');
    expect(await leftFor(athlete)).toBe(0);
    server.clock.set('2026-03-05T05:00:00Z');
    expect(await leftFor(athlete)).toBe(10);
  });

  it('grants no more for a change of time zone', async () => {
    const athlete = await server.signIn();
    await admittedOf(athlete, 10);
    await moveTo(athlete, 'Pacific/Kiritimati');
    expect(await admittedOf(athlete, 1)).toBe(0);

    // A new day, begun in a zone where it is about to be midnight again.
    server.clock.set('2026-03-05T00:30:00Z');
    await moveTo(athlete, 'Atlantic/Cape_Verde');
    expect(await admittedOf(athlete, 11)).toBe(10);
    server.clock.set('2026-03-05T23:00:00Z');
    expect(await admittedOf(athlete, 1)).toBe(0);
  });

  it('does not apply to Pro, and returns on expiry', async () => {
    const athlete = await server.signIn();
    await server.get(Subscriptions).set(athlete.user.id);
    expect(await admittedOf(athlete, 12)).toBe(12);
    expect(await leftFor(athlete)).toBeNull();
    await server.get(Subscriptions).set(athlete.user.id, { state: 'expired' });
    expect(await leftFor(athlete)).toBe(10);
  });
});
