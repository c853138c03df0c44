import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findExercise, type ExerciseFacts } from '../exercises';
import { knownWorkout } from '../fixtures';
import { formatBlocks, parseWorkout } from '../notation';
import { SPORTS, workoutSchema, type Sport, type Workout } from '../records';
import { passedLimit, workoutTotals } from '../workout';
import {
  addExercises,
  addStartingBlock,
  changeSport,
  duplicateBlock,
  duplicateStep,
  finishedWorkout,
  moveBlock,
  moveStep,
  placeBeside,
  removeStep,
  SET_REST,
  STARTING_BLOCKS,
  titleFromContent,
  withRepeats,
} from '.';

const blank = (sport: Sport): Workout =>
  changeSport({ sport: sport === 'run' ? 'gym' : 'run', title: '', blocks: [] }, sport);
const written = (text: string, sport: Sport = 'run'): Workout => parseWorkout(text, { sport }).template;
const exercises = (...ids: string[]): ExerciseFacts[] => ids.flatMap((id) => findExercise(id) ?? []);

describe('starting blocks', () => {
  it.each(SPORTS)('are all valid and take time in %s', (sport) => {
    for (const name of STARTING_BLOCKS[sport].filter((each) => each !== 'empty')) {
      const workout = addStartingBlock(blank(sport), name, exercises('thruster', 'pull-up'));
      expect(workoutSchema.safeParse(workout).error).toBeUndefined();
      expect(workoutTotals(workout).durationSec, name).toBeGreaterThan(0);
      expect(formatBlocks(workout), name).not.toContain('exactly');
    }
  });

  it.each([
    ['fullSimulation', 'H1'],
    ['halfSimulation', 'H2'],
    ['sprint', 'T3'],
    ['olympic', 'T4'],
    ['fullDistance', 'T5'],
  ] as const)('make %s in one tap', (name, id) => {
    const { sport, blocks, benchmarkId } = knownWorkout(id);
    expect(addStartingBlock(blank(sport), name)).toMatchObject({ blocks, benchmarkId });
  });

  it('put the warm-up first and keep the cool-down last', () => {
    const names = ['coolDown', 'tempo', 'warmUp'] as const;
    const { blocks } = names.reduce((workout, name) => addStartingBlock(workout, name), blank('run'));
    expect(blocks.map(({ name }) => name)).toEqual(['Warm-up', 'Main', 'Cool-down']);
  });

  it('count in yards in a yard pool', () => {
    const workout = addStartingBlock(changeSport(blank('run'), 'swim', 'imperial'), 'cssSet');
    expect(workoutTotals(workout)).toMatchObject({ lengths: 32, distanceM: { swim: 731.52 } });
  });
});

describe('edits', () => {
  it('give an exercise the amounts of its sport and block', () => {
    const added = (workout: Workout, id: string): string =>
      formatBlocks(addExercises(workout, exercises(id)));
    expect(added(blank('gym'), 'back-squat')).toBe('Main: Back squat 3x8 rest 2:30');
    expect(added(blank('hyrox'), 'sled-push')).toBe('Main: Sled push 50m 152/102kg pro 202/152kg');
    expect(added(written('21-15-9: thrusters', 'crossfit'), 'pull-up')).toBe(
      'Main: 21-15-9: Thruster, Pull-up',
    );
    expect(added(written('EMOM 10: 5 dips / 5 lunges', 'crossfit'), 'burpee')).toBe(
      'EMOM 15: 5 Dip / 5 Lunge / 10 Burpee',
    );
  });

  it('move a step across a block’s edge, and back to where it was', () => {
    const workout = knownWorkout('B5');
    fc.assert(
      fc.property(fc.nat(3), fc.nat(3), fc.constantFrom(1, -1), (block, step, direction) => {
        const from = { block, step: step % (workout.blocks[block]?.steps.length ?? 1) };
        const to = placeBeside(workout, from, direction) ?? from;
        expect(moveStep(moveStep(workout, from, to), to, from)).toEqual(workout);
      }),
      { seed: 3 },
    );
    expect(placeBeside(workout, { block: 0, step: 0 }, 1)).toEqual({ block: 1, step: 0 });
    expect(moveBlock(workout, 0, 2).blocks.map(({ name }) => name)).toEqual([
      'Spin-ups',
      'Test',
      'Warm-up',
      'Cool-down',
    ]);
  });

  it('remove the step between sets', () => {
    expect(removeStep(knownWorkout('B2'), { block: 1, step: SET_REST }).blocks[1]).not.toHaveProperty(
      'setRest',
    );
  });

  it('name the limit that they pass', () => {
    expect(passedLimit(duplicateBlock(written('A: 1min z2\n'.repeat(50)), 0).blocks)).toMatch(/50 blocks/);
    expect(
      passedLimit(duplicateStep(written('1min z2\n'.repeat(200)), { block: 0, step: 0 }).blocks),
    ).toMatch(/200 steps/);
    expect(passedLimit(knownWorkout('H1').blocks)).toBeUndefined();
  });

  it('keep a rep scheme as long as the rounds', () => {
    expect(knownWorkout('C1').blocks.map((block) => withRepeats(block, 4).repScheme)).toEqual([
      [21, 15, 9, 9],
    ]);
  });

  it('keep a ride a ride in a triathlon', () => {
    expect(formatBlocks(changeSport(written('60min z2', 'bike'), 'triathlon'))).toBe('Main: bike 60min z2');
  });
});

describe('saving', () => {
  it('sets the estimate and drops empty blocks', () => {
    const workout = addStartingBlock(knownWorkout('R1'), 'empty');
    expect(finishedWorkout(workout, {})).toEqual({ ...knownWorkout('R1'), estDurationSec: 1062 });
  });

  it.each([
    ['R2', '10 × 800 m'],
    ['S2', '10 × 100 yd'],
    ['G2', 'Back squat +2'],
    ['C1', 'Thruster, Pull-up'],
    ['T3', 'Swim, bike, run'],
  ])('titles %s from its content', (id, title) => {
    expect(titleFromContent(knownWorkout(id), {})).toBe(title);
  });
});
