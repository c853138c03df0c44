import { legsOf } from '../bests';
import type { Leg, Session } from '../records';
import { sessionDate } from '../training';
import type { LocalDate } from '../units';
import { isEnduranceSport, passesSportFilter, type EnduranceSport } from '../workout';
import { metresOf, secondsOf, stintsOf } from './disciplines';
import { baseOf, type Gauge, type WeekBase } from './figure';
import { nextRace, type NextRace } from './races';
import { daysOf, spanOf, type Day, type Entry, type WeekDates, type WeekSpan } from './span';
import { knownSumOf, largestOf, sumOf } from './sums';
import type { TrainingLog } from './training-log';

export const DISCIPLINES: readonly EnduranceSport[] = ['swim', 'bike', 'run'];

export interface Lane {
  sport: EnduranceSport;
  durationSec: number;
  plannedSec: number;
  distanceM?: number;
  /** The longest in one go. */
  longestM?: number;
  plannedLongestM?: number;
}

/** One sport straight into the next, in one Session or in two. */
export interface Brick extends Entry {
  legs: Leg[];
  t1Sec?: number;
  t2Sec?: number;
  /** The pace of the run's first lap, if that was about a kilometre or a mile. */
  offBikeSecPerKm?: number;
}

export interface TriathlonWeek extends WeekBase {
  view: 'triathlon';
  /** Seconds. */
  days: Day<EnduranceSport>[];
  lanes: Lane[];
  bricks: Brick[];
  race?: NextRace;
  sessionsWithoutLegs: number;
}

const LONGEST_TRANSITION_SEC = 30 * 60;
const FIRST_LAP_M = { shortest: 800, longest: 1700 };

export const isTriathlonTraining = ({ sport }: Session): boolean => passesSportFilter(sport, 'triathlon');

function gapSec(before: Session, after: Session): number {
  if (before.startTimeUnknown || after.startTimeUnknown) return Infinity;
  return (
    (Date.parse(after.startAt) - Date.parse(before.startAt)) / 1000 -
    (before.elapsedSec ?? before.durationSec)
  );
}

/** A day's Sessions, with those that follow on in race order put together. */
function chainsOf(sessions: readonly Session[]): Session[][] {
  const chains: Session[][] = [];
  for (const session of sessions.filter(isTriathlonTraining)) {
    const last = chains.at(-1)?.at(-1);
    const follows =
      last &&
      isEnduranceSport(last.sport) &&
      isEnduranceSport(session.sport) &&
      DISCIPLINES.indexOf(session.sport) > DISCIPLINES.indexOf(last.sport) &&
      Math.abs(gapSec(last, session)) < LONGEST_TRANSITION_SEC;
    if (follows) chains.at(-1)?.push(session);
    else chains.push([session]);
  }
  return chains;
}

function brickOf(chain: readonly Session[], date: LocalDate): Brick[] {
  const parts = chain.flatMap((session, index): readonly Leg[] => {
    const before = chain[index - 1];
    const transitionSec = before ? gapSec(before, session) : 0;
    return transitionSec > 0
      ? [{ sport: 'transition', durationSec: transitionSec }, ...legsOf(session)]
      : legsOf(session);
  });
  const legs = parts.filter(({ sport }) => isEnduranceSport(sport));
  const [session] = chain;
  if (!session || new Set(legs.map(({ sport }) => sport)).size < 2) return [];
  const transitionAfter = (sport: EnduranceSport): number | undefined =>
    parts.find((part, index) => part.sport === 'transition' && parts[index - 1]?.sport === sport)
      ?.durationSec;
  const { distanceM = 0, durationSec = 0 } = chain.flatMap((link) => stintsOf(link, 'run'))[0]?.laps[0] ?? {};
  const isOffBike =
    legs.at(-2)?.sport === 'bike' && distanceM >= FIRST_LAP_M.shortest && distanceM <= FIRST_LAP_M.longest;
  const offBikeSecPerKm = isOffBike ? (1000 * durationSec) / distanceM : undefined;
  return [
    { date, session, legs, t1Sec: transitionAfter('swim'), t2Sec: transitionAfter('bike'), offBikeSecPerKm },
  ];
}

function bricksStartedBy(session: Session, log: TrainingLog): number {
  const date = sessionDate(session, log.athlete.timeZone);
  const logged = log.sessionsOn(date);
  // A plan's Session is not in the log, and stands alone.
  const chain = logged.includes(session) ? chainsOf(logged).find(([first]) => first === session) : [session];
  return brickOf(chain ?? [], date).length;
}

const disciplineSec = (session: Session): number => sumOf(DISCIPLINES, (sport) => secondsOf(sport)(session));
const shareOf = (sport: EnduranceSport): Gauge => ({
  id: `${sport}Share`,
  of: secondsOf(sport),
  per: disciplineSec,
});

export const TRIATHLON_TIME: Gauge = { id: 'triathlonTime', of: (session) => session.durationSec };
export const BRICKS: Gauge = { id: 'bricks', of: bricksStartedBy };

function laneOf(sport: EnduranceSport, { done, planned }: WeekSpan): Lane {
  const longestM = (entries: readonly Entry[]): number | undefined =>
    largestOf(
      entries.flatMap(({ session }) => stintsOf(session, sport)),
      (stint) => stint.distanceM || undefined,
    )?.distanceM;
  return {
    sport,
    durationSec: sumOf(done, ({ session }) => secondsOf(sport)(session)),
    plannedSec: sumOf(planned, ({ session }) => secondsOf(sport)(session)),
    distanceM: knownSumOf(done, ({ session }) => metresOf(sport)(session)),
    longestM: longestM(done),
    plannedLongestM: longestM(planned),
  };
}

export function triathlonWeek(log: TrainingLog, week: WeekDates): TriathlonWeek {
  const span = spanOf(log, week, isTriathlonTraining);
  return {
    ...baseOf(span, [TRIATHLON_TIME, DISCIPLINES.map(shareOf), BRICKS]),
    view: 'triathlon',
    days: daysOf<EnduranceSport>(span, (session) =>
      disciplineSec(session) > 0
        ? Object.fromEntries(DISCIPLINES.map((sport) => [sport, secondsOf(sport)(session)]))
        : undefined,
    ),
    lanes: DISCIPLINES.map((sport) => laneOf(sport, span)),
    bricks: span.dates.flatMap((date) =>
      chainsOf(log.sessionsOn(date)).flatMap((chain) => brickOf(chain, date)),
    ),
    race: nextRace(log.goals, span.dates.includes(week.today) ? week.today : week.weekStart, 'triathlon'),
    sessionsWithoutLegs: span.done.filter(({ session }) => disciplineSec(session) === 0).length,
  };
}
