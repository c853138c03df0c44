import type { ExerciseFacts } from '@multisport/shared/exercises';
import type { Athlete, Leg, SetLog } from '@multisport/shared/records';
import { formatClock, formatDistance } from '@multisport/shared/units';
import { setText } from '@/features/progress';
import { amountText, joinParts, loadText, sportName } from '@/features/workout-view';
import { logText as t } from '@/i18n/en/log';

/** Work sets are numbered; a warm-up is `W` and a drop `D`. */
export function setMarks(sets: readonly SetLog[]): string[] {
  let number = 0;
  return sets.map(({ role }) =>
    role === 'warmup' ? t('warmupMark') : role === 'drop' ? t('dropMark') : String(++number),
  );
}

/** `Swim`, `T1`, `Bike`, `T2`, `Run`. A brick's only transition, off the bike, is `T2` too. */
export function legNames(legs: readonly Leg[]): string[] {
  let number = legs[0]?.sport === 'bike' ? 1 : 0;
  return legs.map(({ sport }) =>
    sport === 'transition' ? t('transition', { number: ++number }) : sportName(sport),
  );
}

/** `80 kg × 5`, `12 reps`, `50 m · 152 kg · 3:08`. */
export function loggedSetText(
  set: Partial<SetLog>,
  athlete: Athlete,
  exercise: ExerciseFacts | undefined,
): string {
  const { exerciseId = '', reps, loadKg, distanceM, calories, durationSec } = set;
  const isLoadedReps = reps && loadKg;
  return joinParts(
    distanceM && formatDistance(distanceM),
    isLoadedReps
      ? setText({ ...set, exerciseId, reps, loadKg }, athlete, exercise)
      : amountText({ kind: 'exercise', reps, calories }, {}),
    !isLoadedReps && loadText(set, athlete, exercise),
    durationSec && formatClock(durationSec),
  );
}
