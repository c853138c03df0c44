import { isRoxzone, type PlayerState, type Slot } from '@multisport/shared/player';
import type { Step, Workout } from '@multisport/shared/records';
import { formatClock, roundTo, type DistanceContext } from '@multisport/shared/units';
import { describeStep, exerciseName, joinParts, sportName } from '@/features/workout-view';
import { playerText as t } from '@/i18n/en/player';

export type Setting = Pick<PlayerState, 'start'> & {
  progress: Pick<PlayerState['progress'], 'customExercises'>;
};

export const NO_VALUE = '–';

/** A countdown shows 1 until its last second is over, and a running clock shows 0 until its first is. */
export const countdownText = (leftSec: number): string => formatClock(Math.ceil(roundTo(leftSec, 3)));
export const stopwatchText = (sec: number): string => formatClock(Math.floor(sec));

export const signedClock = (sec: number): string => `${sec < 0 ? '−' : '+'}${formatClock(Math.abs(sec))}`;

export const distanceContextOf = (
  { sport }: Slot,
  { start }: Pick<PlayerState, 'start'>,
): DistanceContext => ({
  sport,
  pool: start.workout.pool,
  units: start.athlete.units,
});

/** A leg or a station in a word or two. */
export function legName({ role, sport, exerciseId }: Step, workout: Pick<Workout, 'sport'>): string {
  if (role === 'transition') return t(workout.sport === 'hyrox' ? 'roxzone' : 'transition');
  return exerciseId ? exerciseName(exerciseId, []) : sportName(sport ?? workout.sport);
}

/** One set of a slot, or with `sets` that many of it. */
export function describeSlot(
  slot: Slot,
  { start, progress }: Setting,
  sets?: number,
): { title: string; detail: string } {
  if (slot.face === 'leg' && slot.step.open) return { title: legName(slot.step, start.workout), detail: '' };
  if (isRoxzone(slot)) return { title: t('roxzone'), detail: '' };
  // The slot's load is settled already, and may have been edited since.
  const athlete = { ...start.athlete, liftMaxes: undefined, division: undefined };
  const step: Step = { ...slot.step, sets };
  return describeStep(step, { ...start.workout, exercises: progress.customExercises }, athlete, {
    oneSet: sets === undefined,
  });
}

export function slotLine(slot: Slot, setting: Setting): string {
  const { title, detail } = describeSlot(slot, setting);
  return joinParts(title, detail);
}

/** The name and the first two details, with the pauses that a voice makes at commas. */
export const spokenSlot = (slot: Slot, setting: Setting): string =>
  slotLine(slot, setting).split(' · ').slice(0, 3).join(', ');
