import { compareScores } from '../bests';
import type { BlockResult, Session, Sport, Thresholds, Workout } from '../records';
import {
  isWorkStep,
  midpointOf,
  stepEffort,
  tonnageOfSetKg,
  zoneEffort,
  ZONES,
  type Effort,
} from '../workout';
import { currentSlot } from './flow';
import { isDone, lapDistanceM, roundSplitsSec, slotsOnClock, spanSec } from './results';
import type { BlockClock, Face, PlayerState, Progress, Slot } from './state';

export function setCounts({ slots }: Progress): { done: number; total: number; tonnageKg: number } {
  const sets = slots.filter(({ face }) => face === 'sets');
  const done = sets.filter(isDone);
  const tonnageKg = slots
    .filter(isDone)
    .reduce((sum, { step, exercise }) => sum + tonnageOfSetKg(step, exercise), 0);
  return { done: done.length, total: sets.length, tonnageKg };
}

/** Which repeat of its line a slot is, from 1. */
export function repeatOf({ slots }: Progress, slot: Slot): { number: number; count: number } {
  const line = slots.filter(({ lineId }) => lineId === slot.lineId);
  return { number: line.findIndex(({ id }) => id === slot.id) + 1, count: line.length };
}

const SETTLE_SEC = 0.8;

/** A tap this soon was meant for the step before: a finger bounced, or the clock or the GPS came first. */
export const hasJustBegun = ({ phaseStartSec }: Progress, clockSec: number): boolean =>
  clockSec - phaseStartSec < SETTLE_SEC;

/** What to hold in a slot, with the rider's change of intensity applied to power. */
export function slotEffort(slot: Slot, thresholds: Thresholds, intensityPercent = 100): Effort | undefined {
  const effort = stepEffort(slot.step, slot.sport, thresholds);
  if (effort?.kind !== 'watts') return effort;
  const scaled = (watts: number): number => Math.round((watts * intensityPercent) / 100);
  return { ...effort, low: scaled(effort.low), high: scaled(effort.high) };
}

export interface LastRepeat {
  slot: Slot;
  durationSec: number;
  secPerM?: number;
  /** Against a pace target: seconds slower than it over the repeat, negative when faster, 0 inside it. */
  offSec?: number;
}

export function lastRepeat(progress: Progress, thresholds: Thresholds): LastRepeat | undefined {
  const slot = progress.slots
    .slice(0, progress.cursor)
    .filter(
      (slot) =>
        isDone(slot) && slot.step.kind === 'interval' && isWorkStep(slot.step) && !slot.outcome?.untimed,
    )
    .at(-1);
  if (!slot) return undefined;
  const durationSec = spanSec(slot);
  const distanceM = lapDistanceM(slot);
  const effort = slotEffort(slot, thresholds);
  if (!distanceM) return { slot, durationSec };
  const secPerM = durationSec / distanceM;
  if (effort?.kind !== 'secPerM') return { slot, durationSec, secPerM };
  const nearestSec = Math.min(effort.high, Math.max(effort.low, secPerM)) * distanceM;
  return { slot, durationSec, secPerM, offSec: Math.round(durationSec - nearestSec) + 0 };
}

/** How wide a zone is taken to be, as a share of the target, where no threshold says. */
const ASSUMED_ZONE_WIDTH = 0.08;

/** Where a live value stands on a dial of five zones, from 0 to 5. */
export function dialPosition(
  live: { kind: Effort['kind']; value: number },
  sport: Sport,
  thresholds: Thresholds,
  target?: { effort: Effort; zone: number },
): number | undefined {
  const direction = live.kind === 'secPerM' ? -1 : 1;
  const scale = live.kind === 'bpm' ? { maxHr: thresholds.maxHr } : thresholds;
  const zones = ZONES.map((zone) => zoneEffort(zone, sport, scale));
  if (zones[0]?.kind === live.kind) {
    return zones.reduce((position, { low, high }) => {
      const share = (direction > 0 ? live.value - low : high - live.value) / (high - low);
      return position + Math.min(1, Math.max(0, share));
    }, 0);
  }
  if (target?.effort.kind !== live.kind) return undefined;
  const zonesOff = (direction * (live.value / midpointOf(target.effort) - 1)) / ASSUMED_ZONE_WIDTH;
  return Math.min(5, Math.max(0, target.zone - 0.5 + zonesOff));
}

/** The rounds that an AMRAP will reach at its pace so far. */
export function projectedRounds(progress: Progress, clockId: string): number | undefined {
  const splitsSec = roundSplitsSec(progress, clockId);
  const capSec = progress.clocks[clockId]?.capSec;
  if (!capSec || splitsSec.length === 0) return undefined;
  return Math.floor((capSec * splitsSec.length) / splitsSec.reduce((sum, sec) => sum + sec));
}

export interface RaceStanding {
  /** Negative when ahead of the estimate. */
  behindSec: number;
  projectedSec: number;
}

/** A leg in hand counts only once it has overrun its estimate. The legs to come are taken at theirs. */
export function raceStanding(progress: Progress, clockId: string, clockSec: number): RaceStanding {
  const slots = slotsOnClock(progress, clockId).filter(({ outcome }) => outcome?.status !== 'skipped');
  const inHand = progress.phase === 'work' ? currentSlot(progress) : undefined;
  const behindSec = slots.reduce((sum, slot) => {
    if (slot.outcome) return sum + spanSec(slot) - slot.estimateSec;
    return slot === inHand ? sum + Math.max(0, clockSec - progress.phaseStartSec - slot.estimateSec) : sum;
  }, 0);
  const restsSec = slots
    .slice(0, -1)
    .reduce((sum, { restSec }) => sum + (restSec < Infinity ? restSec : 0), 0);
  return {
    behindSec,
    projectedSec: slots.reduce((sum, slot) => sum + slot.estimateSec, restsSec + behindSec),
  };
}

/** The best earlier score of this block in this scaling. A workout that is no benchmark is known by its title. */
export function previousBest(
  history: readonly Session[],
  workout: Workout,
  { blockIndex, score, rx = true }: Pick<BlockClock, 'blockIndex' | 'score' | 'rx'>,
): BlockResult | undefined {
  const isSame = (session: Session): boolean =>
    workout.benchmarkId
      ? session.benchmarkId === workout.benchmarkId
      : workout.title !== '' && session.title === workout.title && session.sport === workout.sport;
  return history
    .filter(isSame)
    .flatMap(({ results = [] }) => results)
    .filter(
      (result) => result.blockIndex === blockIndex && result.score === score && (result.rx ?? true) === rx,
    )
    .sort(compareScores)[0];
}

/** The slots that one table, or one line of a whiteboard, shows. In the order in which they first come up. */
export function cardsOf({ slots }: Progress): Slot[][] {
  const cards = new Map<string, Slot[]>();
  for (const slot of slots) {
    const card = cards.get(slot.cardId);
    if (card) card.push(slot);
    else cards.set(slot.cardId, [slot]);
  }
  return [...cards.values()];
}

export type ShownFace = Face | 'ready' | 'leadIn' | 'done';

export function shownFace(progress: Progress): ShownFace {
  const slot = currentSlot(progress);
  const { phase, slots } = progress;
  if (phase === 'leadIn') return phase;
  if (slot) {
    const waits = slot.gated && phase !== 'work' && slot.face !== 'sets' && slot.face !== 'swim';
    return waits ? 'ready' : slot.face;
  }
  // A lifter may add a set or an exercise after the last, and a swimmer still has to say what was swum.
  const last = slots.at(-1)?.face ?? 'sets';
  if (slots.some(({ face, outcome }) => face === 'swim' && !outcome)) return 'swim';
  return last === 'sets' || (phase === 'rest' && (last === 'interval' || last === 'paced' || last === 'swim'))
    ? last
    : 'done';
}

/** The metres of the laps so far, with what the route has measured of the one in hand. */
export function coveredM({ progress, track }: PlayerState): number {
  const inHandM = progress.phase === 'work' ? track.distanceM - progress.phaseStartM : 0;
  return progress.slots.reduce(
    (sum, slot) => sum + (slot.step.kind === 'interval' ? (lapDistanceM(slot) ?? 0) : 0),
    inHandM,
  );
}
