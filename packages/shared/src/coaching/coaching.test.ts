import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { demoAthlete } from '../demo';
import { sessionOn, setOf } from '../fixtures';
import { visitsByExercise } from '../progression';
import {
  describeFault,
  SPORTS,
  type PlannedWorkout,
  type Session,
  type Step,
  type Workout,
} from '../records';
import { sessionAsPlanned } from '../review';
import { settlePlans } from '../training';
import {
  currentDraft,
  draftTotals,
  filterRoster,
  isChanged,
  nextToReview,
  PRESETS,
  reviewDays,
  reviewWeekStart,
  sortedByNeed,
  steppersOf,
  suggestionsFor,
  weekDraftSchema,
  weekSummaryOf,
  withAdded,
  withAllSuggestions,
  withItem,
  withoutPreset,
  withPlaced,
  withPreset,
  type CoachedLog,
  type RosterRow,
  type WeekDraft,
  mostTelling,
  wasStruggle,
} from '.';

const [LAST_WEEK, TODAY] = ['2030-03-04', '2030-03-11'];
const athlete = { thresholdPaceSecPerKm: 250 };
let made = 0;
const newId = (): string => `10000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;

const workoutOf = (sport: Workout['sport'], title: string, ...steps: Step[]): Workout => ({
  sport,
  title,
  blocks: [{ name: 'Main', repeats: 1, steps }],
});
const REPEATS = workoutOf('run', '6 × 800 m', {
  kind: 'interval',
  sets: 6,
  distanceM: 800,
  zone: 4,
  restSec: 90,
});
const EASY = workoutOf('run', 'Easy', { kind: 'interval', durationSec: 3600, zone: 2 });
const LIFTS = workoutOf(
  'gym',
  'Lifts',
  { kind: 'exercise', exerciseId: 'back-squat', sets: 3, reps: 5, loadKg: 100 },
  { kind: 'exercise', exerciseId: 'bench-press', sets: 3, reps: 5, loadKg: 60 },
);
const planOn = (
  date: string,
  templateSnapshot: Workout,
  fields: Partial<PlannedWorkout> = {},
): PlannedWorkout => ({
  id: newId(),
  athleteId: 'athlete',
  assignedBy: 'coach',
  date,
  templateSnapshot,
  status: 'planned',
  ...fields,
});
const logOf = (plans: PlannedWorkout[], sessions: Session[] = [], today = TODAY): CoachedLog => ({
  athlete,
  today,
  syncedOn: today,
  sessions,
  plans: settlePlans(plans, sessions, today, athlete),
  comments: [],
  updates: [],
});
const contextOf = (log: CoachedLog) => ({ ...log, weekStart: TODAY, newId });
const draftOf = (log: CoachedLog, saved?: WeekDraft): WeekDraft => currentDraft(saved, contextOf(log));
const lines = ({ items }: WeekDraft): string[] =>
  items.filter(({ isRemoved }) => !isRemoved).map(({ date, workout }) => `${date.slice(8)} ${workout.title}`);
const firstStep = (draft: WeekDraft, at: number): Step | undefined =>
  draft.items[at]?.workout.blocks[0]?.steps[0];

function ran(plan: PlannedWorkout, repeatsSec: number[], rpe: number): Session {
  const occasion = {
    id: newId(),
    athleteId: 'athlete',
    startAt: `${plan.date}T08:00:00Z`,
    source: 'guided',
    plannedWorkoutId: plan.id,
  } as const;
  const session = sessionAsPlanned(plan.templateSnapshot, athlete, occasion);
  const laps = session.laps
    ?.slice(0, repeatsSec.length)
    .map((lap, at) => ({ ...lap, durationSec: repeatsSec[at] ?? 0, estimated: undefined }));
  return { ...session, laps, distanceM: 800 * repeatsSec.length, rpe };
}
const factsOf = (log: CoachedLog) => ({
  ...log,
  entries: reviewDays(LAST_WEEK, 7, log).flatMap(({ entries }) => entries),
  visits: visitsByExercise(log.sessions),
});

test('early in a week the coach reviews the one before, by the athlete’s own week', () => {
  expect(
    ['2030-03-10', TODAY, '2030-03-12', '2030-03-13'].map((today) => reviewWeekStart(today, {})),
  ).toEqual([LAST_WEEK, LAST_WEEK, LAST_WEEK, TODAY]);
  expect(reviewWeekStart(TODAY, { weekStartsOn: 0 })).toBe('2030-03-03');
});

describe('the roster', () => {
  test('a week gives its marks, and its needs with the most pressing first', () => {
    const repeats = planOn('2030-03-05', REPEATS);
    const skipped = planOn(
      '2030-03-07',
      workoutOf('run', 'Jog', { kind: 'interval', durationSec: 600, zone: 1 }),
      { status: 'skipped', skipReason: 'Knee' },
    );
    const log = logOf(
      [repeats, skipped, planOn('2030-03-09', EASY)],
      [ran(repeats, [202, 204, 206, 211, 216], 9), sessionOn('2030-03-10', 'bike')],
    );
    const week = weekSummaryOf(log, { weekStart: LAST_WEEK, readiness: 39, usualLoad: undefined });
    expect(week.marks).toEqual(['rest', 'partial', 'rest', 'skipped', 'rest', 'missed', 'unplanned']);
    expect(week.needs.map(({ kind }) => kind)).toEqual([
      'note',
      'lowReadiness',
      'missedKey',
      'highRpe',
      'lowCompliance',
      'nothingPlanned',
    ]);
  });

  test('rows sort by need, are found without accents, and lead on to the next one to review', () => {
    const row = (name: string, fields: Partial<RosterRow> = {}) =>
      ({ athleteId: name, name, sports: ['run'], needs: [], isReviewed: false, ...fields }) as RosterRow;
    const rows = sortedByNeed([
      row('Done', { isReviewed: true, needs: [{ kind: 'loadJump', percent: 40 }] }),
      row('Zoë', { sports: ['triathlon'] }),
      row('Idle', { needs: [{ kind: 'nothingPlanned' }] }),
      row('Asks', { isReviewed: true, needs: [{ kind: 'moveRequest', title: '' }] }),
    ]);
    expect(rows.map(({ name }) => name)).toEqual(['Asks', 'Idle', 'Zoë', 'Done']);
    expect(
      [filterRoster(rows, ' zoe'), filterRoster(rows, '', 'swim')].map((found) =>
        found.map(({ name }) => name),
      ),
    ).toEqual([['Zoë'], ['Zoë']]);
    expect(['Idle', 'Zoë'].map((id) => nextToReview(rows, id)?.name)).toEqual(['Zoë', 'Idle']);
  });
});

describe('the draft', () => {
  test('a built workout finds its place after a restart, and is added when that has gone', () => {
    const opened = (): WeekDraft =>
      currentDraft(null, { weekStart: TODAY, today: TODAY, plans: [planOn(LAST_WEEK, REPEATS)], newId });
    const slot = { date: TODAY, replaced: opened().items[0] };
    const built = { date: TODAY, workout: EASY, isByHand: true };
    expect(withPlaced(opened(), slot, EASY, newId).items).toMatchObject([
      { ...built, before: { workout: REPEATS } },
    ]);
    expect(withPlaced({ weekStart: TODAY, items: [] }, slot, EASY, newId).items).toMatchObject([built]);
  });

  const lastWeek = [
    planOn('2030-03-04', LIFTS),
    planOn('2030-03-05', REPEATS),
    planOn('2030-03-09', REPEATS),
  ];

  test('starts from what is assigned, else from last week without the days that are over', () => {
    expect(lines(draftOf(logOf([...lastWeek, planOn('2030-03-14', EASY)])))).toEqual(['14 Easy']);
    expect(lines(draftOf(logOf(lastWeek)))).toEqual(['11 Lifts', '12 6 × 800 m', '16 6 × 800 m']);
    expect(lines(draftOf(logOf(lastWeek, [], '2030-03-12')))).toHaveLength(2);
  });

  test('takes in a later assignment, keeps an edit, and lets go of a workout that is done', () => {
    const [today, moved] = [planOn(TODAY, REPEATS), planOn('2030-03-12', EASY)];
    const saved = withItem(draftOf(logOf([today, moved])), moved.id, { date: '2030-03-13' });
    const log = logOf([today, moved, planOn('2030-03-15', LIFTS)], [ran(today, [200], 7)]);
    expect(lines(draftOf(log, saved))).toEqual(['13 Easy', '15 Lifts']);
  });

  test('each preset does what it says', () => {
    const log = logOf(lastWeek);
    const [deload, progress, ill] = (['deload', 'progress', 'ill'] as const).map((preset) =>
      withPreset(draftOf(log), preset, contextOf(log)),
    ) as [WeekDraft, WeekDraft, WeekDraft];
    expect([firstStep(deload, 0), firstStep(deload, 1)]).toMatchObject([
      { sets: 2, loadKg: 100 },
      { sets: 4 },
    ]);
    expect([firstStep(progress, 0), firstStep(progress, 1)]).toMatchObject([
      { sets: 3, loadKg: 102.5 },
      { sets: 7 },
    ]);
    expect([lines(ill), firstStep(ill, 2)?.zone]).toEqual([['16 3 × 800 m'], 2]);

    const planned = logOf([...lastWeek, planOn('2030-03-12', EASY), planOn('2030-03-14', EASY)]);
    const repeated = withPreset(draftOf(planned), 'repeat', contextOf(planned));
    expect(lines(repeated).sort()).toEqual(['11 Lifts', '12 6 × 800 m', '16 6 × 800 m']);
    expect(draftTotals(repeated, planned).changeCount).toBe(4);
  });

  const presetOf = (workout: Workout, preset: 'deload' | 'progress'): Step[] => {
    const log = logOf([planOn('2030-03-12', workout)]);
    return withPreset(draftOf(log), preset, contextOf(log)).items[0].workout.blocks[0].steps;
  };

  test('a Deload cuts 30% of a gym workout’s sets, to the nearest set', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 2, max: 6 }), { minLength: 1, maxLength: 8 }), (counts) => {
        const lifts = counts.map((sets): Step => ({ kind: 'exercise', exerciseId: 'dip', sets, reps: 5 }));
        const cut = presetOf(workoutOf('gym', 'Lifts', ...lifts), 'deload').map(({ sets = 0 }) => sets);
        const total = (sets: number[]): number => sets.reduce((sum, count) => sum + count);
        expect(Math.abs(total(cut) - 0.7 * total(counts))).toBeLessThan(0.51);
        expect(cut.every((sets, at) => sets >= 1 && sets <= counts[at])).toBe(true);
      }),
      { seed: 8 },
    );
  });

  test('a circuit that is too short to gain a round gains a plate', () => {
    const circuit = {
      ...LIFTS,
      sport: 'functional',
      blocks: [
        {
          name: '',
          repeats: 3,
          steps: [{ kind: 'exercise', exerciseId: 'goblet-squat', reps: 10, loadKg: 20 }],
        },
      ],
    };
    expect(presetOf(circuit, 'progress')).toMatchObject([{ loadKg: 22.5 }]);
  });

  test('a long run in miles is cut and stepped in half miles', () => {
    const long = workoutOf('run', '10 miles easy', { kind: 'interval', distanceM: 16_093.44, zone: 2 });
    const log = { ...logOf([planOn('2030-03-12', long)]), athlete: { units: 'imperial' } };
    const { workout } = withPreset(draftOf(log), 'deload', contextOf(log)).items[0];
    const stepped = steppersOf(workout, log.athlete)[0].stepped(1);
    expect([workout.title, stepped.title]).toEqual(['7 miles easy', '7.5 miles easy']);
  });

  test('repeats that are too few to divide change their length', () => {
    const ride = workoutOf('bike', '2 × 20 min', { kind: 'interval', sets: 2, durationSec: 1200, zone: 4 });
    expect([...presetOf(ride, 'deload'), ...presetOf(ride, 'progress')]).toMatchObject([
      { sets: 2, durationSec: 840 },
      { sets: 2, durationSec: 1320 },
    ]);
  });

  test.each(PRESETS)('%s keeps what the coach added or edited by hand', (preset) => {
    const log = logOf(lastWeek);
    const started = draftOf(log);
    const edited = withItem(started, started.items[0].id, { workout: EASY, isByHand: true });
    const draft = withAdded(edited, [{ date: TODAY, workout: LIFTS }], newId);
    const byHand = ({ items }: WeekDraft) => items.filter((item) => item.isByHand);
    const applied = withPreset(draft, preset, contextOf(log));
    expect(byHand(draft)).toHaveLength(2);
    expect([byHand(applied), byHand(withoutPreset(applied))]).toEqual([byHand(draft), byHand(draft)]);
  });

  test('presets never compound, always give a draft that can be published, and turn off to no change', () => {
    const logs = SPORTS.map((sport, seed) => {
      const { user, plans, sessions } = demoAthlete({ seed, today: TODAY, sports: [sport], weeks: 1 });
      return {
        ...logOf(
          plans.map((plan) => ({ ...plan, assignedBy: 'coach' })),
          sessions,
        ),
        athlete: user,
      };
    });
    const preset = fc.constantFrom(...PRESETS);
    fc.assert(
      fc.property(fc.constantFrom(...logs), preset, preset, (log, first, second) => {
        const [start, context] = [draftOf(log), contextOf(log)];
        const twice = withPreset(withPreset(start, first, context), second, context);
        expect(draftTotals(twice, log).after).toEqual(
          draftTotals(withPreset(start, second, context), log).after,
        );
        expect(describeFault(weekDraftSchema, twice)).toBeUndefined();
        expect(withoutPreset(twice).items.filter(isChanged)).toEqual([]);
      }),
      { seed: 8, numRuns: 80 },
    );
  });

  test('it cautions against a load jump and hard days back to back', () => {
    const past = ['2030-02-26', '2030-03-05'].map((date) => sessionOn(date, 'run', { loadScore: 200 }));
    const log = logOf([planOn('2030-03-12', REPEATS), planOn('2030-03-13', REPEATS)], past);
    const draft = draftOf(log);
    expect(draftTotals(draft, log).cautions).toMatchObject([
      { kind: 'loadJump' },
      { kind: 'hardDays', firsts: ['2030-03-12'] },
    ]);
    expect(draftTotals(withItem(draft, draft.items[1]?.id ?? '', { isRemoved: true }), log).cautions).toEqual(
      [],
    );
  });

  test('steppers go by a repeat, a round time, the athlete’s plate or a percentage', () => {
    const up = (workout: Workout, field: string, units?: 'imperial') =>
      steppersOf(workout, { units })
        .find((one) => one.field === field)
        ?.stepped(1).blocks[0]?.steps[0];
    const squat = (fields: Partial<Step>) =>
      workoutOf('gym', '', { kind: 'exercise', exerciseId: 'back-squat', reps: 5, ...fields });
    expect([
      up(REPEATS, 'sets')?.sets,
      up(REPEATS, 'distanceM')?.distanceM,
      up(EASY, 'durationSec')?.durationSec,
    ]).toEqual([7, 900, 3900]);
    expect(up(squat({ loadKg: 102.058 }), 'load', 'imperial')?.loadKg).toBe(104.326);
    expect(up(squat({ targets: [{ metric: 'pct1rm', low: 75 }] }), 'load')?.targets).toMatchObject([
      { low: 77.5 },
    ]);
  });
});

describe('suggestions', () => {
  test.each([
    [[202, 204, 206, 211, 216], 9, { kind: 'holdFaded', repeats: 5 }],
    [[203, 203, 203, 203], 7, { kind: 'holdShort', repeats: 4 }],
    [[203, 203, 203, 203, 203, 203], 7, { kind: 'addRepeat', repeats: 7 }],
    [[203, 203, 203, 203, 203, 203], 9, { kind: 'ease', actual: 9, planned: 7 }],
  ])('repeats in %j at RPE %i give %j, once', (repeatsSec, rpe, reason) => {
    const plan = planOn('2030-03-05', REPEATS);
    const log = logOf([plan], [ran(plan, repeatsSec, rpe)]);
    const draft = draftOf(log);
    expect(suggestionsFor(draft, factsOf(log)).map((one) => one.reason)).toEqual([reason]);
    expect(suggestionsFor(withAllSuggestions(draft, factsOf(log)), factsOf(log))).toEqual([]);
  });

  test('a workout that was eased for its RPE is not then given more load', () => {
    const plan = planOn('2030-03-05', LIFTS);
    const hard = { ...ran(plan, [], 10), distanceM: undefined };
    const log = logOf([plan], [sessionOn('2030-02-26', 'gym', { setsLogged: hard.setsLogged }), hard]);
    const draft = draftOf(log);
    expect(suggestionsFor(draft, factsOf(log)).map(({ reason }) => reason.kind)).toEqual(['ease']);
    expect(suggestionsFor(withAllSuggestions(draft, factsOf(log)), factsOf(log))).toEqual([]);
  });

  test('all reps hit twice adds a plate to each lift, but not in a deload', () => {
    const setsLogged = [1, 2, 3].flatMap(() => [setOf('back-squat', 5, 100), setOf('bench-press', 5, 60)]);
    const log = logOf(
      [planOn('2030-03-12', LIFTS)],
      ['2030-02-26', '2030-03-05'].map((date) => sessionOn(date, 'gym', { setsLogged })),
    );
    const draft = draftOf(log);
    expect(suggestionsFor(draft, factsOf(log))[0]?.reason).toEqual({
      kind: 'addLoad',
      exerciseId: 'back-squat',
      byKg: 2.5,
      unit: 'kg',
    });
    expect(withAllSuggestions(draft, factsOf(log)).items[0]?.workout.blocks[0]?.steps).toMatchObject([
      { loadKg: 102.5 },
      { loadKg: 62.5 },
    ]);
    expect(suggestionsFor(withPreset(draft, 'deload', contextOf(log)), factsOf(log))).toEqual([]);
  });
});

test('a finished workout that was a struggle opens first in the review', () => {
  const plans = ['2030-03-05', '2030-03-07'].map((date) => planOn(date, REPEATS));
  const even = [203, 203, 203, 203, 203, 203];
  const sessions = plans.map((plan, at) => ran(plan, even, at === 0 ? 7 : 9));
  const { entries } = factsOf(logOf(plans, sessions));
  expect(entries.map(wasStruggle)).toEqual([false, true]);
  expect(mostTelling(entries)?.date).toBe('2030-03-07');
});
