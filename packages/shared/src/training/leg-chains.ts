import type { Athlete, SessionSummary, Sport, Workout } from '../records';
import { isEnduranceSport, workoutTimeline } from '../workout';

const LEG_GAP_SEC = 30 * 60;
const RACE_ORDER: readonly Sport[] = ['swim', 'bike', 'run'];

interface PlannedLeg {
  sport: Sport;
  durationSec: number;
}

/** In the workout's own order, so that a duathlon or a double brick matches too. */
function plannedLegs(workout: Workout, athlete: Athlete): PlannedLeg[] {
  const legs: PlannedLeg[] = [];
  for (const { sport, workSec, waitSec } of workoutTimeline(workout, athlete)) {
    const leg = legs.at(-1);
    if (leg?.sport === sport) leg.durationSec += workSec + waitSec;
    else if (isEnduranceSport(sport)) legs.push({ sport, durationSec: workSec + waitSec });
  }
  return legs.length > 1 ? legs : RACE_ORDER.map((sport) => ({ sport, durationSec: 0 }));
}

/** From the end of one Session to the start of the next, where both have a start time. */
export const gapSecBetween = (before: SessionSummary, after: SessionSummary): number | undefined =>
  before.startTimeUnknown || after.startTimeUnknown
    ? undefined
    : (Date.parse(after.startAt) - Date.parse(before.startAt)) / 1000 -
      (before.elapsedSec ?? before.durationSec);

const startMsOf = ({ startAt }: SessionSummary): number => Date.parse(startAt);

/** Runs of Sessions that follow each other by the clock, in this order. */
function timedChains(sessions: readonly SessionSummary[], order: readonly Sport[]): SessionSummary[][] {
  const legs = sessions
    .filter((session) => !session.startTimeUnknown && order.includes(session.sport))
    .sort((a, b) => startMsOf(a) - startMsOf(b));
  const chains: SessionSummary[][] = [];
  let place = -1;
  for (const leg of legs) {
    const chain = chains.at(-1);
    const last = chain?.at(-1);
    const gapSec = (last && gapSecBetween(last, leg)) ?? Infinity;
    place = gapSec < LEG_GAP_SEC ? order.indexOf(leg.sport, place + 1) : -1;
    if (chain && place >= 0) chain.push(leg);
    else {
      chains.push([leg]);
      place = order.indexOf(leg.sport);
    }
  }
  return chains;
}

/** Without start times, each leg takes the Session of its sport that is nearest in length. */
function untimedChain(sessions: readonly SessionSummary[], legs: readonly PlannedLeg[]): SessionSummary[] {
  const chain: SessionSummary[] = [];
  for (const { sport, durationSec } of legs) {
    const [last, lastTimed] = [chain.at(-1), chain.findLast((leg) => !leg.startTimeUnknown)];
    const canFollow = (next: SessionSummary): boolean =>
      (!lastTimed || next.startTimeUnknown === true || startMsOf(next) > startMsOf(lastTimed)) &&
      ((last && gapSecBetween(last, next)) ?? 0) < LEG_GAP_SEC;
    const offSec = (session: SessionSummary): number => Math.abs(session.durationSec - durationSec);
    const [nearest] = sessions
      .filter((session) => session.sport === sport && !chain.includes(session) && canFollow(session))
      .sort((a, b) => offSec(a) - offSec(b));
    if (nearest) chain.push(nearest);
  }
  return chain.some((leg) => leg.startTimeUnknown) ? chain : [];
}

/** The sets of one day's Sessions that may be this workout's legs, each in the order that they were done. */
export function legChains(
  sessions: readonly SessionSummary[],
  workout: Workout,
  athlete: Athlete,
): SessionSummary[][] {
  if (sessions.length < 2) return [];
  const legs = plannedLegs(workout, athlete);
  const order = legs.map(({ sport }) => sport);
  return [...timedChains(sessions, order), untimedChain(sessions, legs)].filter((chain) => chain.length > 1);
}
