import type { Athlete, Step, Workout } from '../records';
import { workoutTimeline } from '../workout';

/** Something in the workout that a format has no place for. */
export type ExportLoss =
  | 'exercises'
  | 'otherSports'
  | 'scoring'
  | 'sendOffs'
  | 'rpe'
  | 'deviceZones'
  | 'swimPace'
  | 'manySteps'
  | 'estimatedTime'
  | 'notPower'
  | 'ranges'
  | 'wattsWithoutFtp';

/** What a device plays: a step, or the rest that follows one. */
export interface FileStep {
  step: Step;
  /** The exercise or the stroke. */
  name?: string;
  /** Estimated where the step states no time. */
  durationSec: number;
  /** On the rest after a send-off: the time from one start to the next. */
  sendOffSec?: number;
}

export interface Repeat {
  count: number;
  steps: FileStep[];
}

const MAX_PATTERN_STEPS = 60;

/** The workout as it is played, with what neither format can carry added to `losses`. */
export function fileStepsOf(workout: Workout, athlete: Athlete, losses: Set<ExportLoss>): FileStep[] {
  if (workout.blocks.some((block) => block.score || block.capSec || block.open)) losses.add('scoring');
  return workoutTimeline(workout, athlete).flatMap(({ step, sport, exercise, workSec, waitSec }) => {
    if (step.kind === 'exercise') losses.add('exercises');
    if (sport !== workout.sport) losses.add('otherSports');
    const work: FileStep = { step, name: exercise?.name, durationSec: Math.max(1, Math.round(workSec)) };
    const restSec = Math.round(waitSec);
    const sendOffSec = step.everySec && !step.durationSec ? step.everySec + (step.restSec ?? 0) : undefined;
    if (restSec === 0 && !sendOffSec) return [work];
    const durationSec = Math.max(1, restSec);
    return [work, { step: { kind: 'rest', durationSec }, durationSec, sendOffSec }];
  });
}

/** Finds the repeats in a flat list again, so that a device shows "3 of 6" and needs few steps. */
export function foldRepeats(steps: readonly FileStep[], maxPatternSteps = MAX_PATTERN_STEPS): Repeat[] {
  const keys = steps.map((step) => JSON.stringify(step));
  const repeats: Repeat[] = [];
  for (let at = 0; at < steps.length;) {
    let best = { length: 1, count: 1 };
    for (let length = 1; length <= maxPatternSteps; length++) {
      let end = at + length;
      while (end < keys.length && keys[end] === keys[end - length]) end++;
      const count = Math.floor((end - at) / length);
      if (count > 1 && count * length > best.count * best.length) best = { length, count };
    }
    repeats.push({ count: best.count, steps: steps.slice(at, at + best.length) });
    at += best.count * best.length;
  }
  return repeats;
}
