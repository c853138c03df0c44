import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sessionOn, setOf } from '../fixtures';
import { MUSCLES, SPORTS } from '../records';
import {
  BUILT_IN_EXERCISES,
  EQUIPMENT,
  canDoWith,
  countSessionsByExercise,
  entriesOfExercise,
  exercisesTagged,
  findNamesake,
  orderLibrary,
  matchExerciseName,
  modalityOf,
  prepareSearch,
  searchExercises,
  type ExerciseFacts,
} from '.';

const own = (name: string, extra: Partial<ExerciseFacts> = {}): ExerciseFacts => ({
  id: `own ${name}`,
  name,
  muscleGroups: [],
  sports: [],
  equipment: [],
  ...extra,
});
const found = (query: string): string[] => searchExercises(BUILT_IN_EXERCISES, query).map(({ id }) => id);

describe('the catalog', () => {
  it('has at least 240 exercises, each with its own id, a muscle, a sport and equipment', () => {
    expect(BUILT_IN_EXERCISES.length).toBeGreaterThanOrEqual(240);
    expect(new Set(BUILT_IN_EXERCISES.map(({ id }) => id)).size).toBe(BUILT_IN_EXERCISES.length);
    expect(
      BUILT_IN_EXERCISES.filter(
        (one) => !one.muscleGroups.length || !one.sports.length || !one.equipment.length,
      ),
    ).toEqual([]);
  });

  it('leaves no filter empty', () => {
    const filters = [
      ...SPORTS.map((sport) => ({ sports: [sport] })),
      ...MUSCLES.map((muscle) => ({ muscles: [muscle] })),
      ...EQUIPMENT.map((item) => ({ equipment: [item] })),
    ];
    expect(filters.filter((filter) => exercisesTagged(BUILT_IN_EXERCISES, filter).length === 0)).toEqual([]);
  });

  it('gives no name or alias to two exercises', () => {
    const taken = BUILT_IN_EXERCISES.flatMap(({ id, name, aliases }) =>
      [name, ...aliases].filter((spelling) => matchExerciseName(spelling)?.id !== id),
    );
    expect(taken).toEqual([]);
  });
});

describe('matchExerciseName', () => {
  it.each([
    ['Squat (Barbell)', 'back-squat'],
    ['Bench Press (Barbell)', 'bench-press'],
    ['Bench Press (Dumbbell)', 'dumbbell-bench-press'],
    ['Bench Press - Close Grip (Barbell)', 'close-grip-bench-press'],
    ['Bent Over Row (Dumbbell)', 'bent-over-dumbbell-row'],
    ['Bicep Curl (Dumbbell)', 'dumbbell-curl'],
    ['Lat Pulldown (Cable)', 'lat-pulldown'],
    ['Skullcrusher (Barbell)', 'skull-crusher'],
    ['Pull Up (Assisted)', 'assisted-pull-up'],
    ['Squat (Smith Machine)', 'smith-machine-squat'],
    ['PULLUPS', 'pull-up'],
    ['push presses', 'push-press'],
    ['dead lifts', 'deadlift'],
    ['dumbbell flyes', 'dumbbell-fly'],
    ['Farmer’s carries', 'farmers-carry'],
    ['clean & jerks', 'clean-and-jerk'],
    ['KB swings', 'kettlebell-swing'],
    ['single-arm KB swing', 'one-arm-kettlebell-swing'],
    ['HSPUs', 'handstand-push-up'],
    ['t2b', 'toes-to-bar'],
    ['DUs', 'double-under'],
    ['row', 'row-erg'],
  ])('reads %s', (name, id) => expect(matchExerciseName(name)?.id).toBe(id));

  it.each(['Garage Rope Row', 'bench pres s x', 'sqaut', '', '--', 'constructor'])(
    'does not guess at "%s"',
    (name) => {
      expect(matchExerciseName(name)).toBeUndefined();
    },
  );

  it('prefers the user’s own exercise unless it is archived', () => {
    expect(matchExerciseName('planks', [own('Plank')])?.id).toBe('own Plank');
    expect(matchExerciseName('planks', [own('Plank', { archived: true })])?.id).toBe('plank');
    expect(matchExerciseName('жим лёжа', [own('Тяга'), own('Жим лёжа')])?.name).toBe('Жим лёжа');
  });
});

describe('searchExercises', () => {
  it('finds the same however much of its work was done ahead', () => {
    const list = [...BUILT_IN_EXERCISES];
    expect(prepareSearch(list)).toBe(true);
    expect(searchExercises(list, 'press')).toEqual(searchExercises(BUILT_IN_EXERCISES, 'press'));
    expect(prepareSearch(list)).toBe(false);
  });

  it.each([
    ['squats', 'back-squat'],
    ['press bench', 'bench-press'],
    ['db bench', 'dumbbell-bench-press'],
    ['rdl', 'romanian-deadlift'],
    ['dedlift', 'deadlift'],
    ['sqaut', 'back-squat'],
    ['bulgarain split', 'bulgarian-split-squat'],
    ['pull ups', 'pull-up'],
    ['dead lift', 'deadlift'],
    ['wallball', 'wall-ball'],
    ['turk', 'turkish-get-up'],
  ])('puts the meant exercise first for "%s"', (query, id) => expect(found(query)[0]).toBe(id));

  it('finds nothing for nonsense', () => expect(found('zzqx')).toEqual([]));

  it('keeps an exercise listed at every keystroke of its name', () => {
    fc.assert(
      fc.property(fc.constantFrom(...BUILT_IN_EXERCISES), ({ id, name }) => {
        for (let length = 1; length <= name.length; length++)
          expect(found(name.slice(0, length)), name.slice(0, length)).toContain(id);
      }),
      { seed: 4, numRuns: 250 },
    );
  });
});

describe('filters', () => {
  it('acceptance 3: chest and dumbbell leave only exercises tagged with both', () => {
    const ids = exercisesTagged(BUILT_IN_EXERCISES, { muscles: ['chest'], equipment: ['dumbbell'] }).map(
      ({ id }) => id,
    );
    expect(ids).toEqual([
      'dumbbell-bench-press',
      'incline-dumbbell-press',
      'dumbbell-floor-press',
      'dumbbell-fly',
      'incline-dumbbell-fly',
      'dumbbell-pullover',
    ]);
  });

  it('asks for everything that an exercise takes', () => {
    const press = own('Press', { equipment: ['dumbbell', 'bench'] });
    expect(canDoWith(press, ['dumbbell'])).toBe(false);
    expect(canDoWith(press, ['dumbbell', 'bench'])).toBe(true);
    expect(canDoWith(own('Squat', { equipment: ['bodyweight'] }), [])).toBe(true);
  });

  it('works out the modality of a custom exercise', () => {
    expect(modalityOf(own('Yoke', { measure: 'loadDistance' }))).toBe('weightlifting');
    expect(modalityOf(own('Pegboard', { measure: 'reps' }))).toBe('gymnastics');
    expect(modalityOf(own('Stairs', { measure: 'distance' }))).toBe('engine');
  });
});

describe('findNamesake', () => {
  it('finds the same name in any spelling, and leaves an alias free', () => {
    expect(findNamesake('BACK squats', [])?.id).toBe('back-squat');
    expect(findNamesake('yoke-carry', [own('Yoke carry')])?.id).toBe('own Yoke carry');
    expect(findNamesake('Low-bar squat', [])).toBeUndefined();
  });
});

describe('usage', () => {
  const sessions = [
    sessionOn('2026-03-02', 'gym', {
      setsLogged: [setOf('dip', 8, 0), setOf('dip', 8, 0), setOf('dip', 6, 0), setOf('plank', 0, 0)],
    }),
    sessionOn('2026-03-03', 'gym', { setsLogged: [setOf('plank', 0, 0)] }),
    sessionOn('2026-03-04', 'swim', {
      laps: [{ durationSec: 50, exerciseId: 'backstroke' }, { durationSec: 20 }],
    }),
  ];
  const counts = countSessionsByExercise(sessions);

  it('lists what is done in most Sessions first, then the user’s own', () => {
    expect(
      orderLibrary([own('yoke'), own('Atlas')], counts)
        .slice(0, 6)
        .map(({ name }) => name),
    ).toEqual(['Plank', 'Dip', 'Backstroke', 'Atlas', 'yoke', 'Back squat']);
  });

  it('puts a sport’s exercises ahead of the rest', () => {
    expect(
      orderLibrary([], counts, 'swim')
        .slice(0, 2)
        .map(({ id }) => id),
    ).toEqual(['plank', 'backstroke']);
  });

  it('finds an exercise in sets and in laps', () => {
    expect(entriesOfExercise('dip', sessions).map(({ sets }) => sets.length)).toEqual([3]);
    expect(entriesOfExercise('backstroke', sessions).map(({ laps }) => laps.length)).toEqual([1]);
  });
});
