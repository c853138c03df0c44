import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BUILT_IN_EXERCISES } from '../exercises';
import { KNOWN_ATHLETE, KNOWN_WORKOUTS } from '../fixtures';
import {
  DIVISIONS,
  SCORE_KINDS,
  SPORTS,
  STEP_ROLES,
  workoutSchema,
  type Exercise,
  type Workout,
} from '../records';
import { loadToKg } from '../units';
import { workoutTotals } from '../workout';
import { formatBlocks, formatWorkout, parseWorkout } from '.';

const SEED = 20_270_106;
const whole = (min: number, max: number) => fc.integer({ min, max });
const decimal = (min: number, max: number) =>
  whole(min * 100, max * 100).map((hundredths) => hundredths / 100);
const sometimes = <Value>(value: fc.Arbitrary<Value>, oneIn = 4) =>
  fc.oneof({ arbitrary: value, weight: 1 }, { arbitrary: fc.constant(undefined), weight: oneIn - 1 });
const flag = sometimes(fc.constant(true), 8);
const text = fc.oneof(
  fc.constantFrom('Main', 'Warm-up', 'Cool-down', 'Run', 'EMOM', 'Rest', '400', 'T1', 'a: "b", (c) // d', ''),
  fc.string({ unit: 'grapheme', maxLength: 12 }),
  fc.string({ maxLength: 12 }),
);
const seconds = fc.oneof(fc.constantFrom(20, 60, 90, 600), whole(1, 43_200));
const load = fc.oneof(
  decimal(-50, 300),
  whole(1, 500).map((lb) => loadToKg(lb, 'lb')),
);

const target = fc
  .constantFrom(
    ...([
      ['paceSecPerKm', 30, 3600],
      ['cssOffsetSec', -60, 120],
      ['pctFtp', 1, 500],
      ['watts', 1, 3000],
      ['pctMaxHr', 30, 100],
      ['cadence', 1, 300],
      ['pct1rm', 1, 150],
      ['pctTm', 1, 150],
      ['rpe', 1, 10],
      ['rir', 0, 10],
    ] as const),
  )
  .chain(([metric, min, max]) => {
    const value = fc.oneof(whole(min, max), decimal(min, max));
    return fc.record({ metric: fc.constant(metric), low: value, high: sometimes(value, 2) });
  });

const step = fc.record({
  kind: fc.constantFrom('exercise', 'interval', 'rest'),
  exerciseId: sometimes(fc.constantFrom('gone', ...BUILT_IN_EXERCISES.map(({ id }) => id)), 2),
  sets: sometimes(whole(1, 5)),
  reps: sometimes(whole(0, 200)),
  repsMax: sometimes(whole(0, 200), 8),
  loadKg: sometimes(load),
  loadKgBy: sometimes(fc.dictionary(fc.constantFrom(...DIVISIONS), load, { minKeys: 1 }), 8),
  loadUnit: sometimes(fc.constantFrom('kg', 'lb'), 6),
  durationSec: sometimes(seconds),
  distanceM: sometimes(fc.oneof(whole(0, 50_000), decimal(0, 2000))),
  calories: sometimes(whole(1, 100), 8),
  zone: sometimes(whole(1, 5), 2),
  targets: sometimes(fc.array(target, { minLength: 1, maxLength: 3 })),
  restSec: sometimes(fc.oneof(fc.constant(0), seconds)),
  everySec: sometimes(seconds, 8),
  role: sometimes(fc.constantFrom(...STEP_ROLES)),
  sport: sometimes(fc.constantFrom(...SPORTS), 6),
  open: flag,
  note: sometimes(text, 6),
});

const block = fc.record({
  name: text,
  repeats: fc.oneof(fc.constant(1), whole(1, 50)),
  steps: fc.array(step, { maxLength: 3 }),
  score: sometimes(fc.constantFrom(...SCORE_KINDS)),
  capSec: sometimes(seconds, 6),
  everySec: sometimes(seconds, 6),
  sets: sometimes(whole(1, 3)),
  setRest: sometimes(step, 6),
  repScheme: sometimes(fc.array(whole(0, 50), { minLength: 1, maxLength: 5 }), 6),
  open: flag,
  joined: flag,
  alternate: flag,
  note: sometimes(text, 6),
});

const workout = fc
  .record({
    sport: fc.constantFrom(...SPORTS),
    title: text,
    blocks: fc.array(block, { maxLength: 3 }),
    pool: sometimes(fc.record({ length: decimal(5, 200), unit: fc.constantFrom('m', 'yd') })),
    benchmarkId: sometimes(text),
    note: sometimes(fc.array(text, { maxLength: 2 }).map((lines) => lines.join('\n'))),
  })
  .map((value) => JSON.parse(JSON.stringify(value)) as Workout)
  .filter((value) => workoutSchema.safeParse(value).success);

describe('text and back', () => {
  it.each(KNOWN_WORKOUTS)('keeps $id, $template.title, and its totals', ({ template, totals }) => {
    const written = formatWorkout(template);
    const read = parseWorkout(written, { sport: template.sport });
    expect(read).toEqual({ template, problems: [] });
    expect(workoutTotals(read.template, KNOWN_ATHLETE)).toMatchObject(totals);
    expect(written).not.toContain('exactly');
  });

  it('keeps every field of any workout', () => {
    fc.assert(
      fc.property(workout, (template) => {
        expect(parseWorkout(formatWorkout(template), { sport: 'run' })).toEqual({ template, problems: [] });
      }),
      { seed: SEED, numRuns: 400 },
    );
  }, 60_000);

  it('keeps the blocks of someone who lifts in pounds', () => {
    const athlete = { units: 'imperial' } as const;
    fc.assert(
      fc.property(workout, (template) => {
        const { sport, pool, blocks } = template;
        expect(
          parseWorkout(formatBlocks(template, athlete), { sport, pool, athlete }).template.blocks,
        ).toEqual(blocks);
      }),
      { seed: SEED, numRuns: 150 },
    );
  }, 60_000);

  it.each(['Zottman hold', '90/90 rest, 2x', 'Back squat'])('keeps a custom exercise called %s', (name) => {
    const own: Exercise = {
      id: '0190a000-0000-7000-8000-000000000001',
      name,
      muscleGroups: [],
      sports: ['gym'],
      equipment: [],
      imageUrls: [],
      instructions: '',
      formCues: [],
    };
    const steps = [own.id, 'back-squat'].map((exerciseId) => ({
      kind: 'exercise' as const,
      exerciseId,
      reps: 8,
    }));
    const template: Workout = {
      sport: 'gym',
      title: 'Own',
      blocks: [{ name: 'Main', repeats: 1, steps }],
      exercises: [own],
    };
    expect(parseWorkout(formatWorkout(template), { sport: 'gym', exercises: [own] })).toEqual({
      template,
      problems: [],
    });
  });
});

describe('any text', () => {
  const pieces =
    `( ) x , : / - " { } . \n \n 3 50 1:40 0 99999999999999999999 1,5 min m kg % z4 rest between amrap emom tabata
    rounds for time cap every squat run A1 # then @ css 21-15-9 exactly max jog Warm-up death by Odd: \u0000 \ud800 \ue000`.split(
      / +/,
    );
  const jumble = fc.array(fc.tuple(fc.constantFrom(...pieces), fc.constantFrom('', ' ')), { maxLength: 25 });

  it('gives a valid workout or problems, and never throws', () => {
    fc.assert(
      fc.property(
        fc.oneof(
          jumble.map((parts) => parts.flat().join('')),
          fc.string({ unit: 'binary' }),
        ),
        fc.constantFrom(...SPORTS),
        (written, sport) => {
          const { template, problems } = parseWorkout(written, { sport });
          expect(workoutSchema.safeParse(template).error).toBeUndefined();
          expect(workoutTotals(template).durationSec).toBeGreaterThanOrEqual(0);
          for (const { line } of problems) expect(line).toBeLessThanOrEqual(written.split(/[\n\r]/).length);
        },
      ),
      { seed: SEED, numRuns: 2000 },
    );
  }, 60_000);
});
