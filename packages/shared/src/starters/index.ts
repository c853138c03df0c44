import type { Pool, Units } from '../records';
import { mapWorkSteps, withRxIn } from '../workout';
import type { StarterWorkout } from './read-starters';
import generated from './starters.generated.json';

export type { StarterWorkout };

// Read from their texts ahead of time, since reading them all would hold up the first visit to Workouts.
const starters = generated as readonly StarterWorkout[];

const startersIn = (units: Units, poolUnit: Pool['unit']): readonly StarterWorkout[] =>
  starters
    .filter(({ sport, pool }) => sport !== 'swim' || pool?.unit === poolUnit)
    .map((starter) => ({ ...starter, ...mapWorkSteps(starter, (step) => withRxIn(step, units)) }));

export const STARTER_WORKOUTS = startersIn('metric', 'm');
const IMPERIAL = startersIn('imperial', 'yd');

/** Someone who counts in miles swims the same sets in a yard pool, and lifts the Rx in pounds. */
export const startersFor = (units: Units | undefined): readonly StarterWorkout[] =>
  units === 'imperial' ? IMPERIAL : STARTER_WORKOUTS;
