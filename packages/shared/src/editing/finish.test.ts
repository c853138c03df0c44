import { expect, it } from 'vitest';
import { knownWorkout } from '../fixtures';
import { parseWorkout } from '../notation';
import { withoutChangedBenchmark } from './finish';

it.each([
  ['21-15-9 for time: thrusters 65/45lb, pull-ups', 'fran'],
  ['Warm-up: 500m row\n\n21-15-9 for time, cap 8min: thrusters 95/65lb, pull-ups', 'fran'],
  ['15-12-9 for time: thrusters 95/65lb, pull-ups', undefined],
  ['21-15-9 for time: thrusters 95/65lb, burpees', undefined],
])('Fran edited to “%s” counts as %s', (text, benchmarkId) => {
  const fran = knownWorkout('C1');
  const { blocks } = parseWorkout(text, { sport: 'crossfit' }).template;
  expect(withoutChangedBenchmark({ ...fran, blocks }, fran).benchmarkId).toBe(benchmarkId);
});
