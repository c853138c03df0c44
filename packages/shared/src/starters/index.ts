import type { Units } from '../records';
import type { StarterWorkout } from './read-starters';
import generated from './starters.generated.json';

export type { StarterWorkout };

// Read from their texts ahead of time, since reading them all would hold up the first visit to Workouts.
const starters = generated as readonly StarterWorkout[];
const swimsIn = (unit: 'm' | 'yd'): readonly StarterWorkout[] =>
  starters.filter(({ sport, pool }) => sport !== 'swim' || pool?.unit === unit);

export const STARTER_WORKOUTS = swimsIn('m');
const WITH_YARD_POOL = swimsIn('yd');

/** Someone who counts in miles swims the same sets in a yard pool. */
export const startersFor = (units: Units | undefined): readonly StarterWorkout[] =>
  units === 'imperial' ? WITH_YARD_POOL : STARTER_WORKOUTS;
