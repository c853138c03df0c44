import { expect, test } from 'vitest';
import { KNOWN_WORKOUTS } from '../fixtures';
import { searchWorkouts } from '.';

const titles = (query) =>
  searchWorkouts(
    KNOWN_WORKOUTS.map(({ template }) => template),
    query,
  ).map(({ title }) => title);

test('finds workouts by title or exercise, in any case and word order', () => {
  expect(titles('  SIMULATION half ')).toEqual(['Half simulation']);
  expect(titles('thrusters')).toEqual(['Fran']);
  expect(titles('yas')).toEqual(['Yasso 800s']);
  expect(titles('zzz')).toEqual([]);
  expect(titles('')).toHaveLength(KNOWN_WORKOUTS.length);
});
