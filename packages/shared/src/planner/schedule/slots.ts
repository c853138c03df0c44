import type { Sport } from '../../records';
import { isEnduranceSport } from '../../workout';
import type { Focus, Style } from '../brief';
import { inTurn, sumOf } from '../numbers';
import type { Habits } from '../trainee';
import { byLevel, type Setting } from '../workouts';

/** One recurring workout of the week. */
export interface Slot {
  sport: Sport;
  kind: 'easy' | 'hard' | 'long' | 'strength' | 'mobility';
  focus?: Focus;
  style?: Style;
  /** The long ride of a triathlete, which gains a run once the base is laid. */
  isBrick?: boolean;
  /** Its place among the week's slots of the same sport, kind and focus. */
  turn: number;
}
type Sketch = Omit<Slot, 'turn'>;

/** A long run costs as much recovery as a hard workout does. */
export const isDemanding = ({ sport, kind }: Sketch): boolean =>
  kind === 'hard' || (kind === 'long' && sport === 'run');

export const eased = <T extends Sketch>(slot: T): T => ({
  ...slot,
  kind: 'easy',
  style: slot.kind === 'hard' && isEnduranceSport(slot.sport) ? 'technique' : undefined,
});

const of = (sport: Sport, kind: Slot['kind'], fields: Partial<Sketch> = {}): Sketch => ({
  sport,
  kind,
  ...fields,
});
const lift = (focus: Focus): Sketch => of('gym', 'strength', { focus });
const MOBILITY = of('functional', 'mobility', { focus: 'mobility' });

const SPLITS: Focus[][] = [
  ['full'],
  ['full', 'full'],
  ['full', 'full', 'full'],
  ['upper', 'lower', 'upper', 'lower'],
  ['upper', 'lower', 'push', 'pull', 'lower'],
  ['push', 'pull', 'lower', 'push', 'pull', 'lower'],
];

function gymSlots(count: number, { level, brief }: Setting): Sketch[] {
  const days = Math.min(count, byLevel(level, [4, 6, 6]));
  const named = brief.focus?.filter((focus) => focus !== 'mobility') ?? [];
  if (named.length === 0) {
    const allowed = (focus: Focus): Focus =>
      brief.avoidFocus?.includes(focus) ? (focus === 'lower' ? 'core' : 'lower') : focus;
    return inTurn(SPLITS, days - 1).map((focus) => lift(allowed(focus)));
  }
  // One body part cannot be trained every day, so past three days the rest of the body gets its turn.
  const rotation: Focus[] =
    named.length === 1 && named[0] !== 'full' && days > 2
      ? [...named, named[0] === 'lower' || named[0] === 'glutes' ? 'upper' : 'lower']
      : named;
  return Array.from({ length: days }, (_, index) => lift(inTurn(rotation, index)));
}

function enduranceSlots(sport: Sport, count: number, { brief, level }: Setting): Sketch[] {
  if (count === 1) return [of(sport, brief.race ? 'long' : 'easy')];
  const technique = sport === 'swim' ? { style: 'technique' as const } : {};
  const slots = [
    of(sport, 'long'),
    of(sport, 'hard'),
    of(sport, 'easy', technique),
    of(sport, 'easy'),
    of(sport, level === 'advanced' || sport !== 'run' ? 'hard' : 'easy'),
    of(sport, 'easy', { style: 'recovery' }),
  ];
  // New legs need days without running.
  const isNewRunner = sport === 'run' && (level === 'beginner' || brief.fromScratch);
  return isNewRunner ? [...slots.slice(0, brief.fromScratch ? 3 : 4), of('functional', 'easy')] : slots;
}

/** Each sport's week, in the order that its workouts are given up last. */
const WEEKS: Record<Sport, (count: number, setting: Setting) => Sketch[]> = {
  gym: gymSlots,
  run: (count, setting) => enduranceSlots('run', count, setting),
  bike: (count, setting) => enduranceSlots('bike', count, setting),
  swim: (count, setting) => enduranceSlots('swim', count, setting),
  crossfit: () => [
    of('crossfit', 'hard'),
    of('crossfit', 'hard'),
    of('crossfit', 'hard'),
    of('crossfit', 'easy'),
    of('crossfit', 'easy'),
    of('crossfit', 'easy'),
  ],
  functional: (_, { brief }) =>
    Array.from({ length: brief.style === 'walk' ? 7 : 5 }, (_, index) =>
      of('functional', 'easy', {
        style:
          brief.style === 'walk' || brief.style === 'row' ? brief.style : index === 3 ? 'easy' : undefined,
      }),
    ),
  hyrox: (count) => [
    of('hyrox', 'hard'),
    of('run', 'long'),
    lift('full'),
    of('run', count > 4 ? 'hard' : 'easy'),
    of('hyrox', 'easy'),
    of('run', 'easy'),
  ],
  triathlon: (count, { level }) => [
    of('bike', 'long', { isBrick: true }),
    of('swim', 'long'),
    of('run', 'long'),
    // A beginner gains more from another run and swim than from intervals.
    ...(level === 'beginner'
      ? [of('run', 'easy'), of('swim', 'easy', { style: 'technique' }), of('bike', 'hard')]
      : [of('bike', 'hard'), of('swim', 'hard'), of('run', 'easy', { style: 'technique' })]),
    ...(count > 6 ? [of('swim', 'easy', { style: 'technique' })] : []),
  ],
};

const DAYS_NEEDED: Partial<Record<Sport, number>> = { triathlon: 3, hyrox: 2 };
export const daysNeededBy = (sports: readonly Sport[]): number =>
  sumOf(sports.map((sport) => DAYS_NEEDED[sport] ?? 1));

/** Every sport gets a day while days last; the rest go where the race and the log put the weight. */
function shareDays(
  sports: readonly Sport[],
  days: number,
  { brief }: Setting,
  habits: Habits,
): Map<Sport, number> {
  const counts = new Map(sports.map((sport) => [sport, Math.min(days, brief.daysBySport?.[sport] ?? 0)]));
  const countOf = (sport: Sport): number => counts.get(sport) ?? 0;
  const open = sports.filter((sport) => !brief.daysBySport?.[sport]);
  const claimOf = (sport: Sport): number => {
    const leads = brief.race !== undefined && sport === sports[0];
    if (countOf(sport) < (DAYS_NEEDED[sport] ?? (leads ? 2 : 1))) return 1000 - sports.indexOf(sport);
    const weight = (habits.bySport[sport]?.timesPerWeek ?? 0) + (DAYS_NEEDED[sport] ?? 1) + (leads ? 1.5 : 0);
    return weight / (countOf(sport) + 0.5);
  };
  while (sumOf([...counts.values()]) < days) {
    const next = (open.length > 0 ? open : sports).reduce((best, sport) =>
      claimOf(sport) > claimOf(best) ? sport : best,
    );
    counts.set(next, countOf(next) + 1);
  }
  return counts;
}

export function slotsFor(
  sports: readonly Sport[],
  days: number,
  setting: Setting,
  habits: Habits,
  allEasy: boolean,
): Slot[] {
  const { brief, level, effort } = setting;
  const isAllowed = ({ sport }: Sketch): boolean => !brief.avoidSports?.includes(sport);
  const wantsOnlyMobility = brief.focus?.length === 1 && brief.focus[0] === 'mobility' && sports.length === 1;
  const sketches = [...shareDays(sports, days, setting, habits)]
    .flatMap(([sport, count]) => {
      if (count === 0) return [];
      const own = wantsOnlyMobility ? [] : WEEKS[sport](count, setting).filter(isAllowed);
      return Array.from({ length: count }, (_, index) => own[index] ?? MOBILITY);
    })
    .slice(0, days);

  const isLongRun = (slot: Sketch): boolean => slot.kind === 'long' && slot.sport === 'run';
  const longRun = sketches.findIndex(isLongRun);
  let hardLeft = byLevel(level, [2, 3, 3]) - Number(longRun >= 0) + Math.min(0, effort);
  const counted = sketches.map((slot, index) => {
    if (isLongRun(slot) && index !== longRun) return eased(slot);
    const isTooHard = slot.kind === 'hard' && ((allEasy && slot.sport === 'run') || hardLeft-- <= 0);
    if (isTooHard) return eased(slot);
    return slot.isBrick && !setting.canRun ? { ...slot, isBrick: false } : slot;
  });
  return counted.map((slot, index) => ({
    ...slot,
    turn: counted
      .slice(0, index)
      .filter(
        ({ sport, kind, focus }) =>
          sport === slot.sport && focus === slot.focus && (kind === slot.kind || !isEnduranceSport(sport)),
      ).length,
  }));
}
