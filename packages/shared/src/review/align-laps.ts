import type { Lap } from '../records';
import { isEnduranceSport, isWorkStep, type TimedStep } from '../workout';
import type { Actual } from './plan-review';

/** Something that a lap may stand for: a step, or the pause that follows one. */
interface Slot {
  key?: string;
  sport?: string;
  isWork: boolean;
  expectedSec: number;
  /** What the plan states, as against estimates. */
  stated?: { durationSec: number } | { distanceM: number };
}

/** `laps` laps go with `slots` slots. Either may be 0: an extra lap, a skipped step. */
interface Move {
  laps: number;
  slots: number;
  cost: number;
}

const COST = {
  extraLap: 1,
  strayPress: 0.1,
  skipWork: 1,
  skipEasy: 0.4,
  skipPause: 0.05,
  looseEasy: 0.75,
  splitWork: 0.3,
  splitEasy: 0.15,
  joined: 0.6,
};
const STRAY_PRESS_SEC = 10;
/** Automatic kilometre laps can cut a warm-up into this many. */
const MOST_LAPS_IN_A_STEP = 8;
const CLOSE_COST = 0.7;
const CLOSE_SHARE = 0.6;
const CLOSE_WORK_SHARE = 0.75;
const MOST_CELLS = 100_000;

function slotsOf(steps: readonly TimedStep[]): Slot[] {
  return steps.flatMap(({ key, step, sport, workSec, waitSec }) => {
    // A watch cannot measure a sled's or a rower's metres.
    const distanceM = isEnduranceSport(sport) ? step.distanceM : undefined;
    const stated = step.durationSec ? { durationSec: workSec } : distanceM ? { distanceM } : undefined;
    const slot = { key, sport, isWork: isWorkStep(step), expectedSec: workSec, stated };
    return waitSec > 0
      ? [slot, { isWork: false, expectedSec: waitSec, stated: { durationSec: waitSec } }]
      : slot;
  });
}

const logGap = (a: number, b: number): number => Math.abs(Math.log(Math.max(a, 1) / Math.max(b, 1)));

function misfit(slot: Slot, lap: Lap): number {
  if (lap.sport && slot.sport && isEnduranceSport(slot.sport) && slot.isWork && lap.sport !== slot.sport)
    return Infinity;
  const timeGap = logGap(lap.durationSec, slot.expectedSec);
  if (!slot.stated) return Math.min(1.2, 0.1 + 0.6 * timeGap);
  const gap = 'distanceM' in slot.stated ? logGap(lap.distanceM ?? 0, slot.stated.distanceM) : timeGap;
  // People hold the work closely and the recoveries loosely.
  return slot.isWork ? 3 * gap + 0.1 * timeGap : Math.min(COST.looseEasy, 1.5 * gap);
}

function joinLaps(a: Lap, b: Lap): Lap {
  const durationSec = a.durationSec + b.durationSec;
  const mean = (name: 'avgHr' | 'avgWatts' | 'avgCadence'): number | undefined =>
    a[name] && b[name] && durationSec > 0
      ? Math.round((a[name] * a.durationSec + b[name] * b.durationSec) / durationSec)
      : (a[name] ?? b[name]);
  return {
    sport: a.sport,
    durationSec,
    distanceM: (a.distanceM ?? 0) + (b.distanceM ?? 0) || undefined,
    avgHr: mean('avgHr'),
    avgWatts: mean('avgWatts'),
    avgCadence: mean('avgCadence'),
  };
}

/** The lap button was not pressed between two steps. */
function joinedMisfit(first: Slot, second: Slot, lap: Lap): number {
  const metres = [first, second].map(({ stated }) =>
    stated && 'distanceM' in stated ? stated.distanceM : 0,
  );
  const [firstM = 0, secondM = 0] = metres;
  if (firstM && secondM) return 3 * logGap(lap.distanceM ?? 0, firstM + secondM);
  if ((lap.distanceM ?? 0) < 0.9 * (firstM + secondM)) return Infinity;
  return 3 * logGap(lap.durationSec, first.expectedSec + second.expectedSec);
}

function movesFrom(laps: readonly Lap[], lapAt: number, slots: readonly Slot[], slotAt: number): Move[] {
  const [lap, slot, nextSlot] = [laps[lapAt], slots[slotAt], slots[slotAt + 1]];
  const moves: Move[] = [];
  if (lap && slot) {
    const splitCost = slot.isWork ? COST.splitWork : COST.splitEasy;
    let joined = lap;
    for (let count = 1; count <= MOST_LAPS_IN_A_STEP; count++) {
      moves.push({ laps: count, slots: 1, cost: misfit(slot, joined) + splitCost * Math.sqrt(count - 1) });
      const next = laps[lapAt + count];
      // Only a stated amount can tell that two laps were one step.
      if (!next || !slot.stated) break;
      joined = joinLaps(joined, next);
    }
    if (nextSlot) moves.push({ laps: 1, slots: 2, cost: COST.joined + joinedMisfit(slot, nextSlot, lap) });
  }
  if (lap) {
    const cost = lap.durationSec < STRAY_PRESS_SEC ? COST.strayPress : COST.extraLap;
    moves.push({ laps: 1, slots: 0, cost });
  }
  if (slot) {
    const cost = slot.isWork ? COST.skipWork : slot.key ? COST.skipEasy : COST.skipPause;
    moves.push({ laps: 0, slots: 1, cost });
  }
  return moves;
}

/** The cheapest way through both lists. Ties go to the earlier step, so what was left out is the end. */
function cheapestPath(laps: readonly Lap[], slots: readonly Slot[]): Move[] {
  const width = slots.length + 1;
  const costToEnd = new Float64Array((laps.length + 1) * width);
  const bestMove: (Move | undefined)[] = new Array<undefined>(costToEnd.length);
  for (let cell = costToEnd.length - 2; cell >= 0; cell--) {
    let lowest = Infinity;
    for (const move of movesFrom(laps, Math.floor(cell / width), slots, cell % width)) {
      const cost = move.cost + (costToEnd[cell + move.laps * width + move.slots] ?? 0);
      if (cost < lowest - 1e-9) [lowest, bestMove[cell]] = [cost, move];
    }
    costToEnd[cell] = lowest;
  }
  const path: Move[] = [];
  for (let cell = 0, move = bestMove[0]; move; move = bestMove[cell]) {
    path.push(move);
    cell += move.laps * width + move.slots;
  }
  return path;
}

/** Laps that the watch cut at every kilometre or mile say nothing of where a step began. */
function areAutomatic(laps: readonly Lap[], slots: readonly Slot[]): boolean {
  const lengthM = laps[0]?.distanceM ?? 0;
  const isThatLong = (metres = 0): boolean => logGap(metres, lengthM) < 0.02;
  const planCutsThere = slots.every(
    ({ stated }) => stated && 'distanceM' in stated && isThatLong(stated.distanceM),
  );
  const isEven = laps.slice(0, -1).every((lap) => isThatLong(lap.distanceM));
  return laps.length > 2 && lengthM >= 990 && isEven && !planCutsThere;
}

export interface LapAlignment {
  byStepKey: Map<string, Actual>;
  extra: Lap[];
  /** Metres that were walked or jogged in the rests. */
  restM: number;
}

/** Lines a device's laps up with a plan's steps, or gives nothing where they do not resemble the plan. */
export function alignLaps(steps: readonly TimedStep[], laps: readonly Lap[]): LapAlignment | undefined {
  const slots = slotsOf(steps);
  if (laps.length < 2 || laps.length * slots.length > MOST_CELLS || areAutomatic(laps, slots))
    return undefined;
  const alignment: LapAlignment = { byStepKey: new Map(), extra: [], restM: 0 };
  let [lapAt, slotAt, closeLaps, closeWorkSteps] = [0, 0, 0, 0];
  for (const move of cheapestPath(laps, slots)) {
    const taken = laps.slice(lapAt, (lapAt += move.laps));
    const filled = slots.slice(slotAt, (slotAt += move.slots));
    if (taken.length === 0) continue;
    if (filled.length === 0)
      alignment.extra.push(...taken.filter((lap) => lap.durationSec >= STRAY_PRESS_SEC));
    if (filled.length === 1 && !filled[0]?.key) alignment.restM += taken.reduce(joinLaps).distanceM ?? 0;
    for (const { key } of filled) {
      if (key) alignment.byStepKey.set(key, filled.length === 1 ? taken.reduce(joinLaps) : {});
    }
    // A stray press is cheap, so it never counts against the fit.
    if (move.cost > CLOSE_COST) continue;
    closeLaps += taken.length;
    closeWorkSteps += filled.filter((slot) => slot.isWork).length;
  }
  const doMostLapsFit = closeWorkSteps > 0 && closeLaps >= CLOSE_SHARE * laps.length;
  // On the road the recoveries go as the traffic allows, and only the work is as planned.
  const doesTheWorkFit =
    closeWorkSteps >= Math.max(2, CLOSE_WORK_SHARE * slots.filter((slot) => slot.isWork).length);
  return doMostLapsFit || doesTheWorkFit ? alignment : undefined;
}
