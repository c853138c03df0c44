import { findExercise } from '../../exercises';
import type { Block, Step } from '../../records';
import type { Focus } from '../brief';
import { clamp } from '../numbers';
import { mainPartSec, withBookends } from './bookends';
import { fromTheLog, progressed, rampSet, type Prescription } from './loads';
import { chooseExercises } from './movements';
import { byLevel, once, secondsOf, type Draft, type Recipe, type Setting } from './recipe';

const TITLES: Record<Exclude<Focus, 'mobility'>, string> = {
  full: 'Full body',
  upper: 'Upper body',
  lower: 'Lower body',
  push: 'Push',
  pull: 'Pull',
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  arms: 'Arms',
  glutes: 'Glutes',
  core: 'Core',
};
const MAIN_LIFTS = 2;

function schemeFor(exerciseId: string, isMain: boolean, minutes: number, { aim, level }: Setting): Step {
  const { measure, equipment = [], pattern, perSide } = findExercise(exerciseId) ?? {};
  const step = (amount: Partial<Step>, restSec: number): Step => ({
    kind: 'exercise',
    exerciseId,
    ...amount,
    restSec: Math.min(restSec, minutes <= 20 ? 45 : minutes <= 35 ? 90 : Infinity),
  });
  const range = (reps: number, restSec: number): Step => step({ reps, repsMax: reps + 2 }, restSec);

  if (measure === 'time') return step({ durationSec: byLevel(level, [20, 35, 45]) - (perSide ? 5 : 0) }, 45);
  if (measure === 'loadDistance') return step({ distanceM: 30 }, 60);
  if (measure === 'reps') {
    const isHeavy = /^(?:pull-up|chin-up|dip|pike-push-up|ab-wheel-rollout)$/.test(exerciseId);
    const reps = isHeavy ? byLevel(level, [3, 5, 8]) : byLevel(level, [8, 10, 14]) - (perSide ? 2 : 0);
    return range(reps + (exerciseId === 'air-squat' ? 4 : 0), isHeavy ? 120 : 60);
  }
  if (pattern === 'isolation' || pattern === 'trunk' || exerciseId.includes('swing'))
    return range(aim === 'strength' ? 10 : 12, 60);
  const isHeavyBar = isMain && equipment[0] === 'barbell' && !/romanian|thrust/.test(exerciseId);
  if (isHeavyBar && (aim === 'strength' || exerciseId.endsWith('deadlift'))) return range(4, 180);
  if (isHeavyBar) return range(6, 150);
  return range(isMain || perSide ? 8 : 10, isMain ? 120 : 90);
}

const isLoaded = (step: Step): boolean => findExercise(step.exerciseId)?.measure === 'loadReps';
const blocksOf = (lifts: Step[], minutes: number): Block[] =>
  lifts.map((lift, index) => {
    const needsRamp =
      index < MAIN_LIFTS &&
      minutes >= 30 &&
      isLoaded(lift) &&
      findExercise(lift.exerciseId)?.pattern !== 'isolation';
    return once(findExercise(lift.exerciseId)?.name ?? '', ...(needsRamp ? [rampSet(lift)] : []), lift);
  });

/** As many exercises as the time allows, in order of importance, and then more sets of them. */
function fillTime(focus: Exclude<Focus, 'mobility'>[], recipe: Recipe, setting: Setting): Prescription[] {
  const { minutes } = recipe;
  const { level, effort } = setting;
  // Sized on the middle week of a wave, so that the same exercises return every week of a plan.
  const fits = (lifts: Prescription[]): boolean => {
    const middle = lifts.map(({ step }) =>
      progressed(step, { ...recipe, stage: 1, isLight: false }, setting),
    );
    return secondsOf(blocksOf(middle, minutes), 'gym', setting) <= mainPartSec(minutes);
  };
  const usualSets = minutes <= 20 || (level === 'beginner' && minutes <= 35) || effort < 0 ? 2 : 3;
  const mostSets = byLevel(level, [20, 26, 30]);
  const withSets = (lift: Prescription, sets: number): Prescription => ({
    ...lift,
    step: { ...lift.step, sets },
  });
  let lifts: Prescription[] = [];
  const take = (next: Prescription[]): boolean => {
    const isTaken = next.reduce((sum, { step }) => sum + (step.sets ?? 1), 0) <= mostSets && fits(next);
    if (isTaken) lifts = next;
    return isTaken;
  };
  for (const id of chooseExercises(focus, recipe.turn, setting)) {
    const lift = fromTheLog(schemeFor(id, lifts.length < MAIN_LIFTS, minutes, setting), setting);
    const sets =
      usualSets + Number(lifts.length < MAIN_LIFTS && minutes >= 55 && level !== 'beginner' && effort >= 0);
    if (!take([...lifts, withSets(lift, sets)])) take([...lifts, withSets(lift, 2)]);
  }
  const setsEach = byLevel(level, [3, 4, 5]) + Math.min(0, effort);
  for (let sets = 3; sets <= setsEach; sets++) {
    lifts.forEach((_, raised) =>
      take(
        lifts.map((lift, index) =>
          index === raised && lift.step.sets === sets - 1 ? withSets(lift, sets) : lift,
        ),
      ),
    );
  }

  return lifts;
}

/** A plan asks for the same lifts every week, and choosing them is the slow part. */
const filled = new WeakMap<Setting, Map<string, Prescription[]>>();

export function writeStrength(recipe: Recipe, setting: Setting): Draft {
  const { minutes, isLight, stage } = recipe;
  const { level, effort } = setting;
  const named = (recipe.focus ?? []).filter((name) => name !== 'mobility');
  const focus = named.length > 0 ? named : ['full' as const];
  const known = filled.get(setting) ?? new Map<string, Prescription[]>();
  const key = `${focus.join()} ${recipe.turn} ${minutes}`;
  const lifts = known.get(key) ?? fillTime(focus, recipe, setting);
  filled.set(setting, known.set(key, lifts));

  const reserve = isLight ? 4 : clamp(byLevel(level, [3, 2, 2]) - effort, 1, 4);
  const steps = lifts.map(({ step }): Step => ({
    ...progressed(step, recipe, setting),
    sets: isLight ? Math.ceil((step.sets ?? 1) * 0.6) : step.sets,
    ...(step.reps && { targets: [{ metric: 'rir', low: reserve }] }),
  }));
  const main = blocksOf(steps, minutes);
  const lightMin = Math.min(minutes, Math.ceil(secondsOf(main, 'gym', setting) / 60) + 8);
  const needsLoads = steps.some((step) => isLoaded(step) && step.loadKg === undefined);
  return {
    title:
      focus.map((name, index) => (index > 0 ? TITLES[name].toLowerCase() : TITLES[name])).join(' and ') +
      (recipe.hasSiblings ? ` ${'ABCDEFG'.charAt(recipe.turn)}` : ''),
    blocks: withBookends(main, isLight ? { ...recipe, minutes: lightMin } : recipe, setting),
    note: needsLoads
      ? `Where no load is given, pick one that leaves ${reserve} reps in reserve. Once logged, it is your starting point.`
      : `End each set with about ${reserve} reps in reserve.`,
    overloadNotes: stage === 0 && !isLight && effort >= 0 ? lifts.flatMap(({ note }) => note ?? []) : [],
  };
}
