import { scoreRank, type Mark, type MarkedSet } from '@multisport/shared/bests';
import type { ExerciseFacts } from '@multisport/shared/exercises';
import type { Athlete, BlockResult, Sport } from '@multisport/shared/records';
import {
  distanceQuantity,
  formatClock,
  formatDecimal,
  formatDistance,
  formatDuration,
  loadFromKg,
  loadQuantity,
  loadUnitOf,
  type Quantity,
} from '@multisport/shared/units';
import { exerciseName, loadText } from '@/features/workout-view';
import { markText as t } from '@/i18n/en/marks';

const NAMED_DISTANCES = { 1609: 'mile', 21_097: 'halfMarathon', 42_195: 'marathon' } as const;

/** A score as a whiteboard has it: `4:32`, `18+7`, `Cap + 64 reps`, `120 kg`. */
export function scoreQuantity(result: BlockResult, athlete: Athlete): Quantity {
  const { score, timeSec, rounds, loadKg } = result;
  const repsText = (reps: number | undefined, prefix = ''): Quantity =>
    reps === undefined
      ? { value: '–', unit: '' }
      : { value: prefix + formatDecimal(reps), unit: t('repsUnit') };
  if (score === 'load') return loadKg ? loadQuantity(loadKg, loadUnitOf(athlete.units)) : repsText(undefined);
  if (score === 'time' && result.capped) return repsText(result.reps ?? 0, `${t('capped')} `);
  if (score === 'time') return timeSec ? { value: formatClock(timeSec), unit: '' } : repsText(undefined);
  if (score === 'roundsReps' && rounds !== undefined)
    return result.reps
      ? { value: `${rounds}+${result.reps}`, unit: '' }
      : { value: String(rounds), unit: t('roundsUnit', { count: rounds }) };
  return repsText(scoreRank(result));
}

/** `102.5 kg × 5`, in the unit that it was entered in. */
export function setText(set: MarkedSet, athlete: Athlete, exercise?: ExerciseFacts): string {
  const unloaded = t(exercise?.measure === 'loadReps' ? 'noLoad' : 'bodyweight');
  return t('set', { load: loadText(set, athlete, exercise) ?? unloaded, reps: set.reps });
}

/** What a mark is of: `Back squat`, `Fran`, `5 km`, `20 min`. */
export function markName(
  mark: Pick<Mark, 'kind' | 'subject' | 'title'>,
  custom?: readonly ExerciseFacts[],
): string {
  const { kind, subject } = mark;
  if (kind === 'score') return mark.title ?? subject;
  if (kind === 'power') return formatDuration(Number(subject));
  if (kind === 'longest') return t(`longest${subject as 'run' | 'bike' | 'swim'}`);
  if (kind === 'swimEffort') return formatDistance(Number(subject), { sport: 'swim' });
  if (kind !== 'runEffort') return exerciseName(subject, custom);
  const named = NAMED_DISTANCES[Number(subject) as keyof typeof NAMED_DISTANCES];
  return named ? t(named) : formatDistance(Number(subject));
}

/** What kind of best it is: `Estimated max`, `Rx`, `Fastest run`. */
export function markKindName({ kind, scaling, value }: Pick<Mark, 'kind' | 'scaling' | 'value'>): string {
  if (kind === 'score') return t(scaling ?? 'rx');
  return t(kind === 'heaviest' && value < 0 ? 'leastAssistance' : kind);
}

export function markQuantity(mark: Omit<Mark, 'key'>, athlete: Athlete): Quantity {
  const { kind, value, result, set } = mark;
  const loadUnit = loadUnitOf(athlete.units);
  if (result) return scoreQuantity(result, athlete);
  switch (kind) {
    case 'estimatedMax':
      return { value: formatDecimal(loadFromKg(value, loadUnit), loadUnit === 'kg' ? 1 : 0), unit: loadUnit };
    case 'heaviest':
      if (value === 0) return { value: t('bodyweight'), unit: '' };
      return loadQuantity(Math.abs(value), set?.loadUnit ?? loadUnit);
    case 'mostReps':
      return { value: formatDecimal(value), unit: t('repsUnit') };
    case 'power':
      return { value: formatDecimal(value), unit: t('wattsUnit') };
    case 'longest':
      return distanceQuantity(value, { units: athlete.units, sport: mark.subject as Sport });
    default:
      return { value: formatClock(value), unit: '' };
  }
}
