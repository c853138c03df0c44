import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { trainingReply, type Brief, type Reply, type Trainee } from '.';
import { canDoWith, findExercise, type Equipment } from '../exercises';
import { knownWorkout, sessionOn, setOf } from '../fixtures';
import {
  chatCardSchema,
  describeFault,
  EXPERIENCE_LEVELS,
  SPORTS,
  type Athlete,
  type ChatCard,
  type Session,
} from '../records';
import { datesFrom, daysBetween, shiftDate, weekdayOf } from '../units';
import { isEnduranceSport, isWorkStep, workoutTimeline, workoutTotals, zoneOfStep } from '../workout';
import { FOCUSES } from './brief';
import { sumOf } from './numbers';
import { RACE_IDS } from './races';

const MONDAY = '2026-03-02';
const traineeOf = (athlete: Athlete, fields: Partial<Trainee> = {}): Trainee => ({
  athlete,
  today: MONDAY,
  sessions: [],
  planned: [],
  goals: [],
  ...fields,
});
const minutesOf = (cards: ChatCard[]): number => sumOf(cards.map((card) => card.estDurationSec ?? 0)) / 60;
const isRace = ({ title }: ChatCard): boolean => title.startsWith('Race day');
const stepsOf = ({ blocks }: ChatCard) => blocks.flatMap(({ steps }) => steps);

const weeksOf = ({ plan, cards }: Reply) =>
  (plan?.weeks ?? []).map(({ start, phase }) => ({
    phase,
    cards: cards.filter(
      (card) => !isRace(card) && (card.date ?? '') >= start && daysBetween(start, card.date ?? '') < 7,
    ),
  }));

it('plans from the next free day when the week is full', () => {
  const templateSnapshot = knownWorkout('R1');
  const planned = datesFrom(MONDAY, 16).map((date) => ({
    id: date,
    athleteId: 'a',
    date,
    status: 'planned' as const,
    templateSnapshot,
  }));
  const trainee = traineeOf({ sports: ['run'] }, { planned });
  const { cards, plan, text } = trainingReply({ scope: 'week', daysPerWeek: 3 }, trainee);
  expect(plan?.weeks[0]?.start).toBe('2026-03-18');
  expect(cards).toHaveLength(3);
  expect(text).toMatch(/already planned.*next free day/);
  expect(trainingReply({ scope: 'week', restDays: [0, 1, 2, 3, 4, 5, 6] }, trainee).cards).toEqual([]);
});

function isHard(card: ChatCard): boolean {
  const work = stepsOf(card).filter(isWorkStep);
  if (card.title.startsWith('Long run')) return true;
  if (card.sport === 'triathlon' || card.title.includes('strides')) return false;
  return work.some(
    ({ zone = 0, targets = [] }) =>
      zone >= 3 || targets.some(({ metric, low }) => metric === 'rpe' && low >= 7),
  );
}

function expectSound(cards: ChatCard[], athlete: Athlete, equipment: Equipment[] | undefined): void {
  expect(cards.length).toBeGreaterThan(0);
  for (const card of cards) {
    expect(describeFault(chatCardSchema, card)).toBeUndefined();
    expect(card.estDurationSec).toBe(workoutTotals(card, athlete).durationSec);
    expect(stepsOf(card).some(isWorkStep)).toBe(true);
    for (const { exerciseId } of stepsOf(card).filter((step) => step.exerciseId)) {
      const exercise = findExercise(exerciseId);
      const isAtHand =
        exercise && (!equipment || isRace(card) || canDoWith(exercise, [...equipment, 'pool']));
      expect(isAtHand, `${exerciseId} in ${card.title}`).toBe(true);
    }
  }
}

const optional = <T>(arbitrary: fc.Arbitrary<T>) => fc.option(arbitrary, { nil: undefined, freq: 3 });
const athletes = fc.record({
  experience: fc.constantFrom(...EXPERIENCE_LEVELS),
  units: fc.constantFrom('metric' as const, 'imperial' as const),
});
const equipments = optional(
  fc.subarray<Equipment>(
    ['bodyweight', 'dumbbell', 'barbell', 'kettlebell', 'bench', 'band', 'pull-up-bar', 'erg', 'machine'],
    { minLength: 1, maxLength: 3 },
  ),
);
const sportLists = fc.shuffledSubarray([...SPORTS], { minLength: 1, maxLength: 3 });
const runs = (numRuns: number) => ({ seed: 9, numRuns });

describe('every workout', () => {
  it('is valid, fits the time within 15% and uses only the equipment named', () => {
    const briefs = fc.record({
      sports: fc.constantFrom(...SPORTS).map((sport) => [sport]),
      minutes: fc.integer({ min: 10, max: 150 }),
      equipment: equipments,
      focus: optional(fc.subarray([...FOCUSES], { minLength: 1, maxLength: 2 })),
      style: optional(
        fc.constantFrom(
          ...([
            'recovery',
            'easy',
            'long',
            'tempo',
            'threshold',
            'intervals',
            'hills',
            'technique',
            'amrap',
            'emom',
            'forTime',
            'tabata',
            'stations',
            'simulation',
          ] as const),
        ),
      ),
      effort: fc.integer({ min: -2, max: 2 }),
      variant: fc.nat(5),
    });
    fc.assert(
      fc.property(athletes, briefs, (athlete, brief) => {
        const { cards } = trainingReply(brief, traineeOf(athlete));
        expectSound(cards, athlete, brief.equipment);
        expect(Math.abs(minutesOf(cards) / brief.minutes - 1)).toBeLessThanOrEqual(0.15);
      }),
      runs(700),
    );
  });
});

describe('every week', () => {
  it('has the days asked for, each within 15% of the time, with hard days apart', () => {
    const briefs = fc.record({
      sports: sportLists,
      daysPerWeek: fc.integer({ min: 1, max: 7 }),
      minutes: fc.integer({ min: 15, max: 100 }),
      equipment: equipments,
    });
    fc.assert(
      fc.property(athletes, briefs, fc.nat(6), (athlete, brief, offset) => {
        const { cards } = trainingReply(
          { ...brief, scope: 'week' },
          traineeOf(athlete, { today: shiftDate(MONDAY, offset) }),
        );
        expectSound(cards, athlete, brief.equipment);
        expect(new Set(cards.map(({ date }) => date)).size).toBe(brief.daysPerWeek);
        for (const card of cards)
          expect(Math.abs(minutesOf([card]) / brief.minutes - 1), card.title).toBeLessThanOrEqual(0.15);
        expectHardDaysApart(cards);
      }),
      runs(150),
    );
  });
});

function expectHardDaysApart(cards: ChatCard[]): void {
  const dates = cards.filter((card) => isHard(card) || isRace(card)).map(({ date = '' }) => date);
  for (const date of dates) expect(dates).not.toContain(shiftDate(date, 1));
}

describe('every plan', () => {
  it('builds gradually, rests every fourth week, tapers, stays mostly easy and keeps to the time', () => {
    const briefs = fc.record({
      sports: sportLists,
      race: optional(fc.constantFrom(...RACE_IDS)),
      weeks: fc.integer({ min: 4, max: 18 }),
      daysPerWeek: fc.integer({ min: 2, max: 7 }),
      minutes: fc.option(fc.integer({ min: 30, max: 100 }), { nil: undefined, freq: 2 }),
      equipment: equipments,
    });
    fc.assert(
      fc.property(athletes, briefs, (athlete, brief) => {
        const reply = trainingReply({ ...brief, scope: 'plan' }, traineeOf(athlete));
        const weeks = weeksOf(reply);
        expectSound(reply.cards, athlete, brief.equipment);
        expectHardDaysApart(reply.cards);
        expect(weeks).toHaveLength(brief.weeks);
        expect(reply.cards.filter(isRace)).toEqual(brief.race ? [reply.cards.at(-1)] : []);

        let mostMin = 0;
        let weeksSinceRest = 0;
        for (const { phase, cards } of weeks) {
          const totalMin = minutesOf(cards);
          const isLight = phase === 'lighter' || phase === 'taper' || phase === 'race';
          const sportCount = new Set(cards.map(({ sport }) => sport)).size;
          if (isLight) expect(totalMin).toBeLessThan(mostMin * 0.93);
          else if (mostMin > 0)
            expect(totalMin - mostMin).toBeLessThanOrEqual(
              Math.max(0.1 * mostMin, 10 * sportCount) + 3 * sportCount + 2,
            );
          if (phase !== 'race') expect(cards).toHaveLength(brief.daysPerWeek);
          weeksSinceRest = isLight ? 0 : weeksSinceRest + 1;
          expect(weeksSinceRest).toBeLessThanOrEqual(4);
          mostMin = Math.max(mostMin, totalMin);
          for (const card of cards)
            expect(minutesOf([card])).toBeLessThanOrEqual((brief.minutes ?? Infinity) * 1.15);

          const endurance = cards.filter(({ sport }) => isEnduranceSport(sport) || sport === 'triathlon');
          const hardSec = sumOf(
            endurance
              .flatMap((card) => workoutTimeline(card, athlete))
              .map(({ step, workSec }) => ((zoneOfStep(step, athlete) ?? 1) > 2 ? workSec : 0)),
          );
          if (phase !== 'race') expect(hardSec / 60).toBeLessThanOrEqual(0.3 * minutesOf(endurance));
        }
      }),
      runs(70),
    );
  });
});

describe('plans start from the athlete', () => {
  const athlete: Athlete = { experience: 'advanced', sports: ['run'] };
  const weekly = (make: (weeksAgo: number) => Session[]): Session[] => [1, 2, 3, 4].flatMap(make);
  const runLog = (...minutes: number[]): Session[] =>
    weekly((weeksAgo) =>
      minutes.map((length, day) =>
        sessionOn(shiftDate(MONDAY, 2 * day - 7 * weeksAgo), 'run', { durationSec: length * 60 }),
      ),
    );
  const squats = (daysAgo: number, reps: number[], loadKg = 100): Session =>
    sessionOn(shiftDate(MONDAY, -daysAgo), 'gym', {
      setsLogged: reps.map((count) => setOf('back-squat', count, loadKg)),
    });
  const squatIn = (card: ChatCard | undefined) =>
    card && stepsOf(card).find(({ exerciseId, role }) => exerciseId === 'back-squat' && !role);
  const legs: Brief = { focus: ['lower'], minutes: 50 };

  it.each([[[25, 25, 40]], [[50, 60, 50, 110]]])(
    'at the volume in the log, whatever the profile says: %j',
    (minutes) => {
      const [first] = weeksOf(
        trainingReply({ race: 'run-half', weeks: 12 }, traineeOf(athlete, { sessions: runLog(...minutes) })),
      );
      expect(first?.cards).toHaveLength(minutes.length);
      expect(minutesOf(first?.cards ?? []) / sumOf(minutes)).toBeCloseTo(1, 0.7);
      expect(Math.max(...(first?.cards ?? []).map((card) => minutesOf([card])))).toBeLessThanOrEqual(
        Math.max(...minutes) + 5,
      );
    },
  );

  it('takes a first half marathon to a two-hour long run, and ends on a Sunday with the race', () => {
    const reply = trainingReply(
      { race: 'run-half', weeks: 12, daysPerWeek: 4, firstTime: true },
      traineeOf({ experience: 'beginner' }),
    );
    const longest = weeksOf(reply).map(({ cards }) => Math.max(...cards.map((card) => minutesOf([card]))));
    expect(Math.max(...longest)).toBeGreaterThanOrEqual(110);
    expect(longest.indexOf(Math.max(...longest))).toBeLessThan(10);
    expect(weekdayOf(reply.cards.at(-1)?.date ?? '')).toBe(0);
    expect(reply.text).not.toMatch(/This is tight|I advise against/);
  });

  it('warns when there is too little time, instead of building faster', () => {
    const { text, choices } = trainingReply(
      { race: 'run-marathon', weeks: 6 },
      traineeOf(athlete, { sessions: runLog(25, 25, 40) }),
    );
    expect(text).toContain('I advise against this race');
    expect(choices).toContain('Make it 18 weeks');
  });

  it('aims a plan at the race in the goals', () => {
    const goal = {
      id: 'g',
      userId: 'u',
      metric: 'race:run-10k',
      target: 2700,
      dueDate: '2026-05-09',
      status: 'active' as const,
    };
    const race = trainingReply({ scope: 'plan' }, traineeOf(athlete, { goals: [goal] })).cards.at(-1);
    expect(race).toMatchObject({ title: 'Race day: 10K', date: '2026-05-09' });
    expect(race && stepsOf(race)[0]?.targets).toEqual([{ metric: 'paceSecPerKm', low: 270 }]);
  });

  it('does not train at a goal pace that the threshold rules out', () => {
    const reply = trainingReply(
      { race: 'run-5k', goalSec: 1080 },
      traineeOf({ ...athlete, thresholdPaceSecPerKm: 330 }),
    );
    expect(reply.text).toContain('present zones');
    expect(JSON.stringify(reply.cards)).not.toContain('paceSecPerKm');
  });

  it('adds 2.5 kg after every rep was hit twice, and holds the load otherwise', () => {
    const [earned] = trainingReply(
      legs,
      traineeOf(athlete, { sessions: [squats(7, [5, 5, 5]), squats(3, [5, 5, 5])] }),
    ).cards;
    expect(squatIn(earned)).toMatchObject({ loadKg: 102.5, reps: 5 });
    expect(earned?.overloadNotes?.[0]).toContain('up to 102.5 kg');
    const [held] = trainingReply(
      legs,
      traineeOf(athlete, { sessions: [squats(7, [5, 5, 5]), squats(3, [5, 5, 3])] }),
    ).cards;
    expect(squatIn(held)?.loadKg).toBe(100);
  });

  it('takes 10% off a lift that has not been done for a month', () => {
    expect(
      squatIn(trainingReply(legs, traineeOf(athlete, { sessions: [squats(40, [5, 5, 5])] })).cards[0])
        ?.loadKg,
    ).toBe(90);
  });

  it('plans a week around the calendar', () => {
    const [templateSnapshot] = trainingReply({ sports: ['run'], style: 'intervals' }, traineeOf(athlete))
      .cards as [ChatCard];
    const planned = [
      { id: 'p', athleteId: 'u', date: '2026-03-04', status: 'planned' as const, templateSnapshot },
    ];
    const { cards } = trainingReply({ scope: 'week' }, traineeOf(athlete, { planned }));
    expect(cards.map(({ date }) => date)).not.toContain('2026-03-04');
    expectHardDaysApart([...cards, { ...templateSnapshot, date: '2026-03-04' }]);
  });
});
