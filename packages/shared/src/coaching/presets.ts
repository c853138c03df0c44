import type { Athlete, Workout } from '../records';
import { daysBetween } from '../units';
import { isTestOrRace, easeZones, mapWorkSteps } from '../workout';
import { lastWeekAgain, withOnly, type DraftContext } from './draft';
import type { DraftItem, Preset, WeekDraft } from './requests';
import { scaleEvenly } from './scale-evenly';
import { withLoadStepped } from './steppers';

const DELOAD_VOLUME = 0.7;
const PROGRESS_VOLUME = 1.1;
const ILL = { restDays: 3, volume: 0.5, hardestZone: 2 };

export const isEasing = ({ preset }: WeekDraft): boolean => preset === 'deload' || preset === 'ill';

/**
 * Lifts gain a plate, as does a circuit too short to gain a round, and everything else a tenth. Race weights and
 * scored loads are standards, so they stay.
 */
function progressed(workout: Workout, athlete: Athlete): Workout {
  const longer = workout.sport === 'gym' ? workout : scaleEvenly(workout, PROGRESS_VOLUME, athlete);
  if (longer !== workout || workout.sport === 'hyrox') return longer;
  return mapWorkSteps(workout, (step, block) =>
    block.score || step.loadKgBy ? step : withLoadStepped(step, 1, athlete),
  );
}

/** The draft as it started, which is also what turning a preset off gives. */
export const withoutPreset = ({ weekStart, items, preset }: WeekDraft): WeekDraft => ({
  weekStart,
  items: items.flatMap((item) => {
    const { id, before, isAssigned } = item;
    if (item.isByHand) return item;
    if (!before) return [];
    const keepsItsPlace = preset !== 'repeat' && preset !== 'ill';
    return keepsItsPlace ? { ...item, workout: before.workout } : { id, ...before, before, isAssigned };
  }),
});

/** Always worked out from what the draft started as, so presets never compound. Hand-made changes are never lost to one. */
export function withPreset(
  draft: WeekDraft,
  preset: Preset,
  context: DraftContext & { athlete: Athlete },
): WeekDraft {
  const { athlete, today, weekStart } = context;
  if (preset === 'repeat') {
    const byHand = draft.items.filter((item) => item.isByHand);
    const repeated = withOnly(draft, lastWeekAgain(context), context).items.filter(
      ({ id }) => !byHand.some((item) => item.id === id),
    );
    return { weekStart, preset, items: [...repeated, ...byHand] };
  }

  const restFrom = today > weekStart ? today : weekStart;
  const adjusted = (item: DraftItem): DraftItem => {
    const { date, workout } = item;
    if (date < today || item.isByHand) return item;
    if (preset === 'ill') {
      if (isTestOrRace(workout) || daysBetween(restFrom, date) < ILL.restDays)
        return { ...item, isRemoved: true };
      const easy = easeZones(workout, (zone) => Math.min(zone, ILL.hardestZone), athlete);
      return { ...item, workout: scaleEvenly(easy, ILL.volume, athlete) };
    }
    if (isTestOrRace(workout)) return item;
    return {
      ...item,
      workout:
        preset === 'deload' ? scaleEvenly(workout, DELOAD_VOLUME, athlete) : progressed(workout, athlete),
    };
  };
  const items = withoutPreset(draft).items.map(adjusted);
  return { weekStart, preset, items: items.filter(({ before, isRemoved }) => before ?? !isRemoved) };
}
