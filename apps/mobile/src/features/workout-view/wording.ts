import { findExercise, type ExerciseFacts } from '@multisport/shared/exercises';
import type { Athlete, Block, ScoreKind, Step, Target, Workout } from '@multisport/shared/records';
import {
  formatClock,
  formatDecimal,
  formatDistance,
  formatDuration,
  formatLoad,
  loadUnitOf,
  paceQuantity,
  quantityText,
  type DistanceContext,
  type Quantity,
} from '@multisport/shared/units';
import {
  isEnduranceSport,
  resolveStep,
  sportOfStep,
  stepEffort,
  zoneOfStep,
  type Effort,
} from '@multisport/shared/workout';
import { workoutText as t } from '@/i18n/en/workout-view';
import { sportName } from './sport';

type Setting = Pick<Workout, 'sport' | 'pool' | 'exercises'>;

export const joinParts = (...parts: (string | false | 0 | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

const range = (low: string, high: string): string => (low === high ? low : `${low}–${high}`);

export const workoutTitle = (workout: Pick<Workout, 'sport'> & { title?: string }): string =>
  workout.title?.trim() || t('untitled', { sport: sportName(workout.sport) });

export const exerciseName = (id: string | undefined, custom?: readonly ExerciseFacts[]): string =>
  findExercise(id, custom)?.name ?? t('unknownExercise');

export function effortQuantity({ kind, low, high }: Effort, context: DistanceContext): Quantity {
  if (kind === 'rpe') return { value: t('rpe', { range: range(String(low), String(high)) }), unit: '' };
  if (kind !== 'secPerM') return { value: range(String(low), String(high)), unit: t(kind) };
  const [fast, slow] = [paceQuantity(low, context), paceQuantity(high, context)];
  return {
    value: context.sport === 'bike' ? range(slow.value, fast.value) : range(fast.value, slow.value),
    unit: fast.unit,
  };
}

/** Pace and watts are left to the effort, which shows them in the athlete's units. */
function targetText({ metric, low, high = low }: Target): string | undefined {
  if (metric === 'paceSecPerKm' || metric === 'watts') return undefined;
  if (metric !== 'cssOffsetSec')
    return t(metric, { range: range(formatDecimal(low, 1), formatDecimal(high, 1)) });
  const signed = (sec: number): string => (sec < 0 ? `−${-sec}` : `+${sec}`);
  return low === 0 && high === 0 ? t('css') : t(metric, { range: range(signed(low), signed(high)) });
}

export function loadText(
  step: Pick<Step, 'loadKg' | 'loadUnit'>,
  athlete: Athlete,
  exercise?: ExerciseFacts,
): string | undefined {
  if (!step.loadKg) return undefined;
  const load = formatLoad(Math.abs(step.loadKg), step.loadUnit ?? loadUnitOf(athlete.units));
  if (step.loadKg < 0) return t('assisted', { load });
  return exercise?.implements === 2 ? `2 × ${load}` : load;
}

/** One set's amount: `8–12 reps`, `400 m`, `90 s`. `bareReps` leaves the word out, as in `3 × 8`. */
export function amountText(step: Step, context: DistanceContext, bareReps = false): string | undefined {
  const count = step.repsMax ?? step.reps;
  const reps = step.reps ? range(String(step.reps), String(count)) + (step.open ? '+' : '') : undefined;
  return (
    joinParts(
      step.distanceM && formatDistance(step.distanceM, context),
      step.durationSec && formatDuration(step.durationSec),
      step.calories && t('calories', { calories: step.calories }),
      reps
        ? bareReps
          ? reps
          : t('reps', { reps, count })
        : step.open && step.kind === 'exercise' && t('maxReps'),
    ) || undefined
  );
}

/** A step in two lines, with this athlete's loads and targets. `oneSet` leaves out the number of sets and the rest. */
export function describeStep(
  written: Step,
  workout: Setting,
  athlete: Athlete,
  { oneSet = false } = {},
): { title: string; detail: string } {
  const step = resolveStep(written, workout, athlete);
  const sport = sportOfStep(step, workout.sport);
  const context = { sport, pool: workout.pool, units: athlete.units };
  const exercise = findExercise(step.exerciseId, workout.exercises);
  const sets = oneSet ? 1 : (step.sets ?? 1);
  const each = amountText(step, context, sets > 1);
  const amount = sets > 1 ? `${t('repeats', { repeats: sets })} ${each ?? ''}`.trim() : each;
  const zone = zoneOfStep(step, athlete);
  const effort = stepEffort(step, sport, athlete);
  const intensity = joinParts(
    zone && t('zone', { zone }),
    ...(step.targets ?? []).map(targetText),
    effort && effort.kind !== 'rpe' && quantityText(effortQuantity(effort, context)),
  );
  const timing = joinParts(
    step.everySec &&
      (sport === 'swim'
        ? t('sendOff', { time: formatClock(step.everySec) })
        : t('every', { time: formatDuration(step.everySec) })),
    !oneSet && step.restSec && t('restFor', { time: formatDuration(step.restSec) }),
  );
  const role = step.role && t(step.role);
  const load = loadText(step, athlete, exercise);

  if (step.kind === 'rest')
    return {
      title: amount ? t('restFor', { time: amount }) : t('rest'),
      detail: joinParts(!amount && t('open'), step.note),
    };
  if (step.kind === 'exercise') {
    const perSide = amount && exercise?.perSide ? `${amount} ${t('perSide')}` : amount;
    return {
      title: exerciseName(step.exerciseId, workout.exercises),
      detail: joinParts(role, perSide, load, intensity, timing, step.note),
    };
  }
  if (step.role === 'transition')
    return { title: step.note ?? t('transition'), detail: joinParts(step.note && role, amount) };
  const what = exercise?.name ?? (sport !== workout.sport && isEnduranceSport(sport) && sportName(sport));
  return {
    title: joinParts(what, amount ?? t('open')),
    detail: joinParts(role, load, intensity, timing, step.note),
  };
}

const SCORE_KEYS = {
  time: 'time',
  roundsReps: 'roundsReps',
  reps: 'scoreReps',
  lowestReps: 'lowestReps',
  load: 'scoreLoad',
} as const;
export const scoreName = (score: ScoreKind): string => t(SCORE_KEYS[score]);

export const blockName = (block: Block, index: number): string =>
  block.name.trim() || t('block', { number: index + 1 });

/** How a block repeats and is scored: `21-15-9 · For time · cap 10 min`. */
export function describeBlock(block: Block): string {
  const { repScheme: scheme, capSec, score, sets = 1 } = block;
  const schemeText =
    scheme && (scheme.length > 8 ? `${scheme.slice(0, 3).join('-')}…${scheme.at(-1)}` : scheme.join('-'));
  const counted = block.steps.some(({ kind }) => kind === 'exercise') ? 'rounds' : 'repeats';
  const rounds = schemeText || (block.repeats > 1 && t(counted, { repeats: block.repeats }));
  const isAmrap = score === 'roundsReps' && capSec;
  return joinParts(
    sets > 1 ? (rounds ? `${t('blockSets', { sets })} ${rounds}` : t('repeats', { repeats: sets })) : rounds,
    block.everySec && t('every', { time: formatDuration(block.everySec) }),
    isAmrap ? `${scoreName(score)} ${formatDuration(capSec)}` : score && !block.open && scoreName(score),
    capSec && !isAmrap && t('cap', { time: formatDuration(capSec) }),
    block.open && t('untilFailure'),
    block.alternate && t('alternate'),
    block.joined && t('joined'),
  );
}
