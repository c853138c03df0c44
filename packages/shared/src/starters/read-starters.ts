import { parseWorkout, type ParsedWorkout } from '../notation';
import { SPORTS, type Pool, type Sport, type Workout } from '../records';
import { workoutTotals } from '../workout';
import { BIKE, RUN, SWIM, TRIATHLON } from './endurance';
import type { StarterText } from './starter-text';
import { CROSSFIT, FUNCTIONAL, GYM, HYROX } from './strength';

export const STARTER_TEXTS: Record<Sport, readonly StarterText[]> = {
  gym: GYM,
  run: RUN,
  bike: BIKE,
  swim: SWIM,
  crossfit: CROSSFIT,
  hyrox: HYROX,
  functional: FUNCTIONAL,
  triathlon: TRIATHLON,
};

/** `id` is `starter:` and a slug, so it is never taken for a stored template's. */
export type StarterWorkout = Workout & { id: string; estDurationSec: number };

export function readStarter(
  [, , blocks]: StarterText,
  sport: Sport,
  unit: Pool['unit'] = 'm',
): ParsedWorkout {
  const pool = sport === 'swim' ? { length: 25, unit } : undefined;
  return parseWorkout(blocks.replace(/^ +/gm, ''), { sport, pool });
}

function starterOf(text: StarterText, sport: Sport, unit?: Pool['unit']): StarterWorkout {
  const [title, note, , benchmarkId] = text;
  const { template } = readStarter(text, sport, unit);
  const id = `starter:${sport}-${title.toLowerCase().replace(/[^a-z0-9]+/g, '-')}`;
  return {
    ...template,
    id,
    title,
    note,
    estDurationSec: workoutTotals(template).durationSec,
    ...(benchmarkId && { benchmarkId }),
  };
}

/** The swims come twice, for a pool in metres and one in yards. */
export const readStarters = (): StarterWorkout[] => [
  ...SPORTS.flatMap((sport) => STARTER_TEXTS[sport].map((text) => starterOf(text, sport))),
  ...SWIM.map((text) => starterOf(text, 'swim', 'yd')),
];
