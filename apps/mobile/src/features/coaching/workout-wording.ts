import { changedSteps, isSameWorkout, percentTargetOf } from '@multisport/shared/coaching';
import type { Athlete, Step, Workout } from '@multisport/shared/records';
import { durationQuantity, formatDistance, quantityText } from '@multisport/shared/units';
import {
  isEnduranceSport,
  isWorkStep,
  resolveStep,
  volumeDials,
  workoutTotals,
  zoneOfStep,
} from '@multisport/shared/workout';
import { amountText, exerciseName, joinParts, loadText } from '@/features/workout-view';
import { coachingText as t } from '@/i18n/en/coaching';

export const timeText = (durationSec: number): string => quantityText(durationQuantity(durationSec));

/** The one amount that a coach knows a workout by: `13 sets`, `6 × 800 m`, `18 km`, `45 min`. */
export function amountOf(workout: Workout, athlete: Athlete): string {
  const { sport, pool, blocks } = workout;
  const context = { sport, pool, units: athlete.units };
  const totals = workoutTotals(workout, athlete);
  if (totals.hardSets) return t('sets', { count: totals.hardSets });
  if (!isEnduranceSport(sport)) return timeText(totals.durationSec);

  const [dial, ...otherDials] = volumeDials(workout);
  const [work, ...otherWork] = blocks[dial?.blockIndex ?? 0]?.steps.filter(isWorkStep) ?? [];
  const isSeries =
    (dial?.field === 'repeats' || dial?.field === 'sets') && otherDials.length + otherWork.length === 0;
  const amount = work && amountText(work, context);
  if (isSeries && amount) return t('repeatsOf', { count: dial.value, amount });
  const isByDistance = blocks.every(({ steps }) =>
    steps.every((step) => !isWorkStep(step) || step.distanceM),
  );
  const distanceM = totals.distanceM[sport];
  return isByDistance && distanceM ? formatDistance(distanceM, context) : timeText(totals.durationSec);
}

const resolvedLoadText = (step: Step, workout: Workout, athlete: Athlete): string | undefined =>
  loadText(resolveStep(step, workout, athlete), athlete);

/** In this athlete's kilograms where they have a max, else as the percentage. */
export function stepLoadText(step: Step, workout: Workout, athlete: Athlete): string | undefined {
  const percent = percentTargetOf(step);
  const load = resolvedLoadText(step, workout, athlete);
  return joinParts(percent && t('percent', { value: percent.low }), load) || undefined;
}

function stepFacts(step: Step, workout: Workout, athlete: Athlete): (string | undefined)[] {
  const { sport, pool } = workout;
  const zone = zoneOfStep(step, athlete);
  return [
    resolvedLoadText(step, workout, athlete),
    stepLoadText(step, workout, athlete),
    zone && t('zone', { zone }),
    amountText(step, { sport, pool, units: athlete.units }),
  ];
}

export interface Difference {
  /** The exercise that `before` and `after` speak of. */
  subject?: string;
  before: string;
  after: string;
  /** How many other exercises changed too. */
  others?: string;
}

/** The fewest words that tell two versions of a workout apart. Nothing where they are the same. */
export function differenceOf(before: Workout, after: Workout, athlete: Athlete): Difference | undefined {
  if (isSameWorkout(before, after)) return undefined;
  const amounts = { before: amountOf(before, athlete), after: amountOf(after, athlete) };
  const nameOf = ({ title }: Workout): string => title.replace(/[\d.,]+/g, '');
  if (before.sport !== after.sport || nameOf(before) !== nameOf(after))
    return { ...amounts, before: before.title || amounts.before };

  const [first, ...rest] = changedSteps(before, after).flatMap(([was, now]) => {
    const [wasFacts, nowFacts] = [stepFacts(was, before, athlete), stepFacts(now, after, athlete)];
    const at = nowFacts.findIndex((fact, index) => fact !== wasFacts[index]);
    if (at < 0 || was.exerciseId !== now.exerciseId) return [];
    return { step: now, was: wasFacts[at], now: nowFacts[at], isLength: at === nowFacts.length - 1 };
  });
  const isAmount = amounts.before !== amounts.after;
  if (isAmount && (!first || first.isLength)) return amounts;
  if (!first) return { before: amounts.before, after: t('edited') };
  const { kind, exerciseId } = first.step;
  const subject = kind === 'exercise' && exerciseId ? exerciseName(exerciseId, after.exercises) : undefined;
  const others = new Set(rest.map(({ step }) => step.exerciseId).filter((id) => id && id !== exerciseId));
  const withAmount = (amount: string, fact = ''): string =>
    joinParts(isAmount && amount, isAmount && subject ? `${subject} ${fact}` : fact) || amount;
  return {
    subject: isAmount ? undefined : subject,
    before: withAmount(amounts.before, first.was),
    after: withAmount(amounts.after, first.now),
    others: subject && others.size > 0 ? t('otherExercises', { count: others.size }) : undefined,
  };
}

/** `6 × 800 m → 4 × 800 m`, or `Back squat 90 kg → 92.5 kg and 3 more`. */
export const differenceText = ({ subject, before, after, others }: Difference): string =>
  [subject, t('changedTo', { before, after }), others].filter(Boolean).join(' ');
