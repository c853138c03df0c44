import type { Athlete, Step, Thresholds, Workout } from '../records';
import { athleteLoadKg, targetOf } from './resolve-load';
import { isEnduranceSport, sportOfStep, type EnduranceSport } from './sports';
import { stepEffort } from './zones';

export type MissingSetting = keyof Thresholds | 'liftMaxes' | 'division';

const THRESHOLD_OF: Record<EnduranceSport, keyof Thresholds> = {
  run: 'thresholdPaceSecPerKm',
  bike: 'ftpW',
  swim: 'cssSecPer100m',
};

function missingFor(step: Step, workout: Workout, athlete: Athlete): MissingSetting | undefined {
  if (targetOf(step, 'pctFtp') && !athlete.ftpW) return 'ftpW';
  if (targetOf(step, 'cssOffsetSec') && !athlete.cssSecPer100m) return 'cssSecPer100m';
  if (targetOf(step, 'pctMaxHr') && !athlete.maxHr) return 'maxHr';
  if ((targetOf(step, 'pct1rm') ?? targetOf(step, 'pctTm')) && athleteLoadKg(step, athlete) === undefined)
    return 'liftMaxes';
  if (step.loadKgBy && !athlete.division) return 'division';
  const sport = sportOfStep(step, workout.sport);
  const isByFeel = step.zone && !targetOf(step, 'rpe') && stepEffort(step, sport, athlete)?.kind === 'rpe';
  return isByFeel ? (isEnduranceSport(sport) ? THRESHOLD_OF[sport] : 'maxHr') : undefined;
}

/** The settings without which some step of a workout cannot be shown in this athlete's own numbers. */
export function missingSettings(workout: Workout, athlete: Athlete): MissingSetting[] {
  const steps = workout.blocks.flatMap((block) => block.steps);
  return [...new Set(steps.flatMap((step) => missingFor(step, workout, athlete) ?? []))];
}

/** Seconds per 100 of the pool's unit. A test whose 200 was not at a faster pace than its 400 gives none. */
export const cssFromTest = (time400Sec: number, time200Sec: number): number | undefined =>
  time200Sec > 0 && time400Sec > 2 * time200Sec ? (time400Sec - time200Sec) / 2 : undefined;
