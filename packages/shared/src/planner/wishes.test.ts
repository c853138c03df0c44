import { describe, expect, it } from 'vitest';
import { knownWorkout } from '../fixtures';
import { answer, understand, type Brief, type Reply, type Trainee } from '.';

const trainee: Trainee = {
  athlete: { experience: 'intermediate', sports: ['run', 'gym'] },
  today: '2026-03-04',
  sessions: [],
  planned: [],
  goals: [],
};

function chat(conversation: string): Reply {
  const replies: Reply[] = [];
  for (const message of conversation.split(' > '))
    replies.push(answer(understand(message, trainee, replies), trainee));
  return replies.at(-1) as Reply;
}

const exercisesOf = ({ cards }: Reply): string =>
  cards.flatMap(({ blocks }) => blocks.flatMap(({ steps }) => steps.map((step) => step.exerciseId))).join();

describe('no part of a request is dropped in silence', () => {
  it.each([
    ['no burpees, lunges, jumping, 20 min hiit', /burpee|lunge|jump/],
    ['leg day, no leg extensions or leg curls', /leg-extension|leg-curl/],
    ['back day without face pulls', /face-pull/],
    ['squats aren’t an option today, legs', /squat/],
    ['squats and lunges are out, leg day', /squat|lunge/],
    ['pullups are too hard for me, upper body', /pull-up/],
    ['legs, no heavy squats', /squat/],
    ['wod without toes to bar or handstand pushups', /toes-to-bar|handstand/],
    ['shoulder friendly upper body', /overhead|shoulder-press/],
    ['don’t give me any burpees, hiit 20 min', /burpee/],
    ['leg day > get rid of the plank', /plank/],
    ['leg day > I can’t do bulgarian split squats', /bulgarian/],
    ['go easy on the deadlifts, leg day', /deadlift/],
    ['workout with lunges > no lunges', /lunge/],
    [`leg day, no ${'squats, lunges, '.repeat(100)}thanks`, /squat|lunge/],
  ])('leaves out what "%.50s" refuses', (message, refused) => {
    const reply = chat(message);
    expect(reply.cards).toHaveLength(1);
    expect(exercisesOf(reply)).not.toMatch(refused);
    expect(reply.text).toContain('Left out');
  });

  it.each([
    ['workout with power cleans', 'power-clean'],
    ['leg day > swap lunges for step ups', 'step-up'],
    ['leg day > no squats > actually add squats', 'back-squat'],
  ])('includes what "%s" names', (message, exerciseId) => {
    expect(exercisesOf(chat(message))).toContain(exerciseId);
  });

  it.each<[string, Brief]>([
    ['I’m not able to run this week', { avoidSports: ['run'] }],
    ['please don’t make me run this week', { avoidSports: ['run'] }],
    ['plan my week, tuesdays and thursdays I’m busy', { restDays: [2, 4] }],
    ['marathon plan, long run sunday, rest friday', { longDay: 0, restDays: [5] }],
    ['plan my week, monday run, long run sunday, wednesday gym', { weekdays: [1, 3, 0] }],
    ['anything but running, 40 min', { avoidSports: ['run'] }],
    ['5k run, not on the treadmill', { sports: ['run'], distanceM: 5000 }],
    ['plan my week, busy tuesday and thursday', { restDays: [2, 4] }],
    ['plan my week, I play football on Tuesdays', { restDays: [2] }],
    ['plan my week, every day but sunday', { restDays: [0], daysPerWeek: 6 }],
    ['plan my week > no running on mondays', { restDays: [1], sports: ['run', 'gym'] }],
    ['swim bike run week 6 hours', { weeklyMinutes: 360 }],
    ['3 x 1 mile w/ 2 min jog', { repeats: { count: 3, recoverySec: 120 } }],
    ['swim in a 50m pool 45 min', { minutes: 45, pool: { length: 50, unit: 'm' } }],
    ['20 min row', { style: 'row' }],
    ['half marathon in 12 weeks > i run 30k a week', { race: 'run-half', currentWeeklyM: 30_000 }],
    ['half marathon in 12 weeks > my longest run is 10k', { race: 'run-half', currentWeeklyM: 25_000 }],
    ['Hey coach, could you put together a decent 40 minute leg session for me?', { minutes: 40 }],
  ])('follows all of "%s"', (message, brief) => {
    const reply = chat(message);
    expect(reply.brief).toMatchObject(brief);
    expect(reply.text).not.toContain('could not use');
  });

  it.each([
    ['core, nothing on the floor', 'nothing on the floor'],
    ['60 min ride at 200 watts', 'at 200 watts'],
    ['5x5 squat', '5x5'],
    ['swim 10x100 on 1:45', 'on 1:45'],
    ['leg day > skip the warm up', 'skip the warm up'],
    ['marathon in 16 weeks, away the week of 15 april', 'away the week of 15 april'],
  ])('opens by quoting what it cannot follow in "%s"', (message, words) => {
    expect(chat(message).text).toMatch(new RegExp(`^I could not use “${words}”`));
  });

  it.each([
    'upper body, my knee is dodgy',
    'my shoulder is messed up, leg workout',
    'recovering from ACL reconstruction, need a plan',
    'IT band issues, plan my week',
    'my knees can’t take running, cardio plan',
    'slipped disc, gym workout',
  ])('writes no workout for "%s"', (message) => {
    expect(chat(message)).toMatchObject({ cards: [], text: expect.stringContaining('cannot diagnose') });
  });

  it('keeps a refused kind of workout out of a plan', () => {
    const titlesOf = (message: string): string =>
      chat(message)
        .cards.map(({ title }) => title)
        .join();
    expect(titlesOf('hyrox in 8 weeks, 5 days a week')).toContain('Hills');
    expect(titlesOf('hyrox in 8 weeks, 5 days a week, no hills')).not.toContain('Hills');
    expect(titlesOf('wod, no amrap')).not.toContain('AMRAP');
  });

  it('keeps three runs for a race when only the lifting days are counted', () => {
    expect(chat('5k in 6 weeks and keep lifting twice a week').text).toContain('3 runs and 2 strength');
  });

  it('does not answer a change that it cannot make with another workout', () => {
    expect(chat('leg day > remove the last exercise').cards).toEqual([]);
  });
});

it('calls the days that it adds to a partly planned week more days, not all that can be trained', () => {
  const planned = ['2026-03-05', '2026-03-06', '2026-03-08'].map((date) => ({
    id: date,
    athleteId: 'a',
    date,
    status: 'planned' as const,
    templateSnapshot: knownWorkout('R2'),
  }));
  const busy = { ...trainee, planned };
  expect(answer(understand('plan my week', busy, []), busy).text).toContain(
    'You have room for 1 more day of training',
  );
  expect(chat('plan my week').text).toContain('You can train on 4 days a week');
});
