import { sessionOn } from '@multisport/shared/fixtures';
import type { AssistantStatus } from '@multisport/shared/records';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  askCoach,
  linkCoach,
  startModelStandIn,
  startTestServer,
  type ModelStandIn,
  type TestClient,
  type TestServer,
} from '../testing';
import type { Completion } from '../testing/model-stand-in';

let model: ModelStandIn;
let server: TestServer;
let athlete: TestClient;

beforeAll(async () => {
  model = await startModelStandIn();
  server = await startTestServer({ settings: { ...model.settings, AI_TIMEOUT_SEC: '3' } });
  server.clock.set('2026-03-04T12:00:00Z');
});
beforeEach(async () => {
  model.script.length = model.requests.length = 0;
  athlete = await server.signIn();
  await athlete.save('user', {
    ...athlete.user,
    displayName: 'Private Name',
    ftpW: 251,
    allowsLanguageModel: true,
  });
});
afterAll(() => Promise.all([server.close(), model.close()]));

const messagesLeft = async () =>
  (await athlete.request<AssistantStatus>('GET', '/ai/status')).body.messagesLeft;
const proposing = (text: string, fields = {}): Completion => ({
  calls: [{ name: 'propose_workout', input: { sport: 'gym', title: 'Squats', text, ...fields } }],
});
const GOOD = proposing(
  'Warm-up: 10min z2\nBack squat 3x5 @100kg rest 3min\nMain: 5x(400m z4, 90s rest)\nAMRAP 12min: 10 burpees, 15 air squats',
);

describe('with a language model', () => {
  it('replays its chunks, and uses the catalog and the planner as tools', async () => {
    model.script.push(
      { chunks: ['Let me ', 'look.'], calls: [{ name: 'search_exercises', input: { query: 'goblet' } }] },
      { calls: [{ name: 'propose_training', input: { scope: 'week', sports: ['run'], daysPerWeek: 3 } }] },
      { chunks: ['Three runs.'] },
    );
    const reply = await askCoach(athlete, 'something for this week');
    expect(reply).toMatchObject({
      text: 'Let me look.\n\nThree runs.',
      events: ['text', 'text', 'text', 'cards'],
      message: { writtenBy: 'model', plan: { title: 'Your week' } },
    });
    expect(reply.cards).toHaveLength(3);
    expect(model.requests[1]).toContain('id goblet-squat');
    expect(await athlete.records('plannedWorkout')).toEqual([]);
  });

  it('sends the athlete’s profile and training, and nothing that names them or anyone else', async () => {
    const other = await server.signIn();
    await other.save('session', sessionOn('2026-03-02', 'run', { distanceM: 77_777 }));
    await athlete.save(
      'session',
      sessionOn('2026-03-02', 'run', { distanceM: 12_345, notes: 'a private note' }),
    );
    model.script.push({ chunks: ['Fine.'] });
    await askCoach(athlete, 'how am I doing?');
    expect(model.requests[0]).toMatch(/251.*12345/);
    for (const secret of ['77777', 'private note', 'Private Name', athlete.user.email, athlete.user.id])
      expect(model.requests[0]).not.toContain(secret);
  });

  it('is never called without consent, for pain, or when the built-in coach is asked for', async () => {
    const replies = [
      await askCoach(await server.signIn(), 'easy run'),
      await askCoach(athlete, 'my knee hurts'),
      await askCoach(athlete, 'easy run', { builtIn: true }),
    ];
    expect(replies.map(({ message }) => message?.writtenBy)).toEqual(['rules', 'rules', 'rules']);
    expect(model.requests).toEqual([]);
  });

  it('never sees an athlete whom a coach asks about, then or later', async () => {
    const coached = await server.signIn();
    await athlete.save('user', { ...athlete.user, role: 'coach', allowsLanguageModel: true });
    await coached.save('user', { ...coached.user, displayName: 'Zoë Berg' });
    await linkCoach(athlete, coached);
    expect((await askCoach(athlete, 'plan next week for Zoë')).message?.writtenBy).toBe('rules');
    model.script.push({ chunks: ['Fine.'] });
    await askCoach(athlete, 'and me?');
    expect(model.requests).toEqual([expect.not.stringContaining('Zoë')]);
  });

  it.each<[string, Completion, string]>([
    ['429', { status: 429 }, ''],
    ['500', { status: 500 }, ''],
    ['an empty answer', {}, ''],
    ['a dropped connection', { chunks: ['Start with'], end: 'cut' }, 'Start with'],
    ['an answer with no ending', { chunks: ['Start with'], end: 'close' }, 'Start with'],
    ['a stall', { chunks: ['Start with'], end: 'stall' }, 'Start with'],
  ])(
    'after %s keeps the partial text, charges nothing and lets the built-in coach take over',
    async (_, completion, text) => {
      const id = crypto.randomUUID();
      model.script.push(completion);
      expect(await askCoach(athlete, 'easy run', { id })).toMatchObject({
        text,
        error: { code: 'model_failed' },
      });
      expect(await messagesLeft()).toBe(10);
      expect((await athlete.records('chatMessage')).slice(1)).toMatchObject(
        text ? [{ content: text, isPartial: true }] : [],
      );

      expect((await askCoach(athlete, 'easy run', { id, builtIn: true })).cards).toHaveLength(1);
      expect((await athlete.records('chatMessage')).map(({ isPartial }) => isPartial)).toEqual([
        undefined,
        undefined,
      ]);
    },
  );

  it.each<[string, Completion]>([
    ['an exercise that is not in the catalog', proposing('Moon lift 3x5')],
    ['too many repeats', proposing('900x(400m z4)')],
    ['no steps', proposing('')],
    ['an unknown sport', proposing('10min z2', { sport: 'chess' })],
    ['a date in the past', proposing('10min z2', { date: '2020-01-01' })],
    ['broken JSON', { calls: [{ name: 'propose_workout', input: '{"sport": ' }] }],
    ['a plan beyond the limits', { calls: [{ name: 'propose_training', input: { weeks: 900 } }] }],
  ])('repairs a card with %s once, and drops it the second time', async (_, bad) => {
    model.script.push(bad, GOOD, { chunks: ['Here it is.'] });
    expect(await askCoach(athlete, 'squats')).toMatchObject({
      text: 'Here it is.',
      cards: [{ title: 'Squats', source: 'ai' }],
    });

    model.script.push(bad, bad, GOOD);
    expect(await askCoach(athlete, 'squats')).toMatchObject({
      text: expect.stringContaining('One workout was left out'),
      cards: [],
    });
  });

  it('stores text that the database cannot hold without the unreadable characters', async () => {
    model.script.push({ chunks: ['<b>Go</b>\u0000 easy'] });
    await askCoach(athlete, 'hello');
    expect((await athlete.records('chatMessage'))[1]?.content).toBe('<b>Go</b> easy');
  });
});
