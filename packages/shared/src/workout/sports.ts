import type { Sport, Step } from '../records';

export type EnduranceSport = 'run' | 'bike' | 'swim';

interface SportTraits {
  /** What "on plan" is judged by. */
  mainMeasure: 'sets' | 'distance' | 'time';
  /** The RPE of a step that states no intensity. */
  usualRpe: number;
  /** The sports that its filter shows as well. */
  includes: readonly Sport[];
}

/** Typed by sport, so that a new one must be decided on here. */
export const SPORT_TRAITS: Record<Sport, SportTraits> = {
  gym: { mainMeasure: 'sets', usualRpe: 6, includes: [] },
  run: { mainMeasure: 'distance', usualRpe: 3, includes: [] },
  bike: { mainMeasure: 'time', usualRpe: 3, includes: [] },
  swim: { mainMeasure: 'distance', usualRpe: 3, includes: [] },
  crossfit: { mainMeasure: 'sets', usualRpe: 8, includes: [] },
  hyrox: { mainMeasure: 'sets', usualRpe: 7, includes: ['run'] },
  functional: { mainMeasure: 'sets', usualRpe: 6, includes: [] },
  triathlon: { mainMeasure: 'time', usualRpe: 3, includes: ['swim', 'bike', 'run'] },
};

export const isEnduranceSport = (sport: string): sport is EnduranceSport =>
  sport === 'run' || sport === 'bike' || sport === 'swim';

export const passesSportFilter = (sport: Sport, filter: Sport | undefined): boolean =>
  filter === undefined || sport === filter || SPORT_TRAITS[filter].includes.includes(sport);

/** A step counts toward its own sport. In a mixed workout, a distance with no exercise named is a run. */
export function sportOfStep(step: Step, workoutSport: Sport): Sport {
  if (step.sport) return step.sport;
  const isBareDistance =
    step.kind === 'interval' &&
    step.distanceM !== undefined &&
    !step.exerciseId &&
    step.role !== 'transition';
  return isBareDistance && !isEnduranceSport(workoutSport) ? 'run' : workoutSport;
}

/** Work is what a review counts: not rests, warm-ups, recoveries, cool-downs or transitions. */
export const isWorkStep = (step: Pick<Step, 'role'> & Partial<Pick<Step, 'kind'>>): boolean =>
  step.kind !== 'rest' && (step.role === undefined || step.role === 'drop');
