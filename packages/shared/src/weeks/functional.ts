import type { Pattern, Session } from '../records';
import { isWorkStep, sidesOf, STRENGTH_REP_SEC } from '../workout';
import { baseOf, LOAD, WORKOUTS, type Gauge, type WeekBase } from './figure';
import { daysOf, spanOf, talliesOf, type Day, type Tally, type WeekDates } from './span';
import { addTo, knownSumOf, type Amounts } from './sums';
import type { TrainingLog } from './training-log';

const BASIC_PATTERNS: readonly Pattern[] = ['squat', 'hinge', 'push', 'pull', 'lunge', 'carry', 'trunk'];
const OTHER_PATTERNS: readonly Pattern[] = ['jump', 'engine', 'isolation', 'mobility'];

export interface FunctionalWeek extends WeekBase {
  view: 'functional';
  /** Work sets by pattern. */
  days: Day<Pattern>[];
  /** The seven basic patterns always, since an empty row is the finding; the others when used. */
  patterns: Tally<Pattern>[];
  /** Basic patterns that are neither done nor still planned. */
  neglected: Pattern[];
  sessionsWithoutSets: number;
}

export const isFunctional = (session: Session): boolean => session.sport === 'functional';

function setsByPattern(session: Session, log: TrainingLog): Amounts<Pattern> | undefined {
  const sets: Amounts<Pattern> = {};
  const bouts = [...session.setsLogged, ...(session.laps ?? [])].filter((bout) => bout.exerciseId);
  for (const bout of bouts.filter(isWorkStep)) {
    const pattern = log.exerciseOf(bout.exerciseId, session)?.pattern;
    if (pattern) addTo(sets, pattern, 1);
  }
  return bouts.length > 0 ? sets : undefined;
}

export const WORK_TIME: Gauge = {
  id: 'workTime',
  of: (session, log) => {
    const setsSec = session.setsLogged.filter(isWorkStep).map((set) => {
      return (
        (set.durationSec ?? set.reps * STRENGTH_REP_SEC) * sidesOf(log.exerciseOf(set.exerciseId, session))
      );
    });
    const lapsSec = (session.laps ?? []).filter(isWorkStep).map((lap) => lap.durationSec);
    const workSec = knownSumOf([...setsSec, ...lapsSec], (seconds) => seconds);
    return workSec && Math.min(workSec, session.durationSec);
  },
};

export function functionalWeek(log: TrainingLog, week: WeekDates): FunctionalWeek {
  const span = spanOf(log, week, isFunctional);
  const days = daysOf(span, setsByPattern);
  const tallies = talliesOf(span, [...BASIC_PATTERNS, ...OTHER_PATTERNS], setsByPattern);
  const basics = tallies.slice(0, BASIC_PATTERNS.length);
  return {
    ...baseOf(span, [WORKOUTS, WORK_TIME, LOAD]),
    view: 'functional',
    days,
    patterns: tallies.filter((tally) => basics.includes(tally) || tally.done + tally.planned > 0),
    neglected: basics.filter(({ done, stillPlanned }) => done + stillPlanned === 0).map(({ kind }) => kind),
    sessionsWithoutSets: span.done.filter(({ session }) => !setsByPattern(session, log)).length,
  };
}
