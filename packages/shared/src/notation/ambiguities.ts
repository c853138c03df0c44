import type { ExerciseFacts } from '../exercises';
import { LIMITS, type Sport, type Step } from '../records';
import { loadUnitOf, roundTo } from '../units';
import type { StepDraft } from './draft';
import type { ReadingContext } from './lexicon';
import { Unreadable } from './problems';

/** Seconds per km that a coach might set for a repeat, and the slowest that anyone calls a running pace. */
const PACE = { fastest: 140, slowestRepeat: 480, slowest: 720 };
const MAX_LIKELY_SETS = 20;
/** In a gym, more sets of that many reps are more likely a pair of dumbbells: `Curl 20x12`. */
export const LIFTED = { mostSets: 10, leastReps: 6 };
const SHORTEST_M = { ride: 200, run: 15, steadyRun: 100, bareEasyRun: 200 };

const isBetween = (value: number, low: number, high: number): boolean => value >= low && value <= high;

/** The number of `12x400 @85` or `16x50 @50`, where a lift would have its load. */
export function settleBareNumber(step: Step, { text, bareNumber }: StepDraft, sport: Sport): void {
  if (bareNumber === undefined || step.kind !== 'interval' || !(step.distanceM ?? step.durationSec)) return;
  delete step.loadKg;
  const secPerKm = roundTo((bareNumber * 1000) / (step.distanceM ?? Infinity), 2);
  if (sport === 'swim' && isBetween(bareNumber, 15, 99)) step.everySec = bareNumber;
  else if (sport === 'run' && bareNumber < 120 && isBetween(secPerKm, 100, PACE.slowestRepeat))
    (step.targets ??= []).push({ metric: 'paceSecPerKm', low: secPerKm });
  else
    throw new Unreadable(
      `“${text}” does not say what ${bareNumber} is.`,
      `Add its unit, such as ${bareNumber}W, ${bareNumber}bpm or ${bareNumber}rpm, or write rpe before it.`,
    );
}

/** `400m @1:30` is the time of the repeat, `5km @4:30` a pace, and `800m @3:30` could be either. */
export function settleBareClock(step: Step, { text, bareClock }: StepDraft): void {
  const pace = step.targets?.find(({ metric }) => metric === 'paceSecPerKm');
  const { distanceM, targets = [] } = step;
  if (!bareClock || !pace || !distanceM) return;
  const asSplit = (sec: number): number => roundTo((sec * 1000) / distanceM, 2);
  const split = asSplit(bareClock.low);
  if (Math.abs(split - pace.low) < 3 || !isBetween(split, 100, PACE.slowest)) return;
  if (!isBetween(pace.low, PACE.fastest, PACE.slowest)) {
    const timed = { ...pace, low: split, ...(bareClock.high && { high: asSplit(bareClock.high) }) };
    step.targets = targets.map((target) => (target === pace ? timed : target));
  } else if (!/\d ?(?:k|mi)/i.test(text) && isBetween(split, PACE.fastest, PACE.slowestRepeat))
    throw new Unreadable(
      `“${text}” could state a pace or the time of each repeat.`,
      'Write “in” before a time, or /km or /mi after a pace.',
      { wrong: /(?:@|\bat) ?(?=\d+:)/i.exec(text)?.[0] ?? '@', right: 'in ', within: text },
    );
}

/** Some training sites write minutes as `m`, and nobody rides 8 metres or goes for a run of 60. */
export function refuseMinutesAsMetres(step: Step, draft: StepDraft, sport: Sport, isRepeated: boolean): void {
  const { distanceM, kind, exerciseId, zone = 5, sets } = step;
  if (!distanceM || kind !== 'interval' || exerciseId || sport === 'swim') return;
  const isSteady = zone < 5 && !sets && !isRepeated && step.role !== 'recovery';
  const shortestM = SHORTEST_M[sport === 'bike' ? 'ride' : isSteady ? 'steadyRun' : 'run'];
  const [wrong] = new RegExp(`(?<![\\d.])${distanceM} ?m\\b`, 'i').exec(draft.text) ?? [];
  if (wrong && distanceM < shortestM)
    throw new Unreadable(
      `“m” is metres, and ${distanceM} m is very short.`,
      `Write ${distanceM}min, or ${distanceM} metres if you mean it.`,
      { wrong, right: `${distanceM}min`, within: draft.text },
    );
  const isBareOuting = isSteady && zone <= 3 && draft.count && !/\d[-/]\d/.test(draft.text);
  if (isBareOuting && distanceM < SHORTEST_M.bareEasyRun)
    throw new Unreadable(
      `“${distanceM}” could be minutes or metres.`,
      `Write ${distanceM}min or ${distanceM} metres.`,
      { wrong: String(distanceM), right: `${distanceM}min`, within: draft.text },
    );
}

/** `Curl 45x10` may be a load and its reps, as in a training diary. */
export function refuseLoadAsSets(
  { sets = 1, reps = 0, loadKg }: Step,
  { flags, text }: StepDraft,
  { sport, athlete: { units } }: ReadingContext,
  exercise: ExerciseFacts | undefined,
): void {
  const isLifted = sport === 'gym' && exercise?.measure === 'loadReps' && reps >= LIFTED.leastReps;
  const mostSets = isLifted ? LIFTED.mostSets : reps > 2 ? MAX_LIKELY_SETS : LIMITS.repeats;
  const isLikely = !flags.amongLoads && sets <= mostSets;
  if (loadKg !== undefined || !reps || isLikely) return;
  const load = `${sets}${loadUnitOf(units)} `;
  throw new Unreadable(
    sets > LIMITS.repeats ? `Enter 1 to ${LIMITS.repeats} repeats.` : `“${sets}” could be sets or a load.`,
    `If it is a load, write ${load}x ${reps}${sets > LIMITS.repeats ? '' : `, or else ${sets} sets of ${reps}`}.`,
    { wrong: String(sets), right: load, within: text },
  );
}

/** The time of `Bench 3x8 90s` is most likely its rest. */
export function refuseRestAsLength({ sets, reps, durationSec }: Step, { text }: StepDraft): void {
  if (sets && reps && durationSec && !/\b(?:for|in|under) [\d:]/i.test(text))
    throw new Unreadable(
      `“${text}” has both reps and a time.`,
      'Write “rest” before a rest, or “for” before the length of a set.',
    );
}

/** A clock is minutes and seconds, but no one sets out on an easy run of `1:30`. */
export function refuseHoursAsMinutes(step: Step, { text }: StepDraft, sport: Sport): void {
  const [wrong, hours, minutes] = /(?<![\d:])([0-6]):([0-5]\d)(?![\d:])/.exec(text) ?? [];
  const isOuting =
    (step.zone === 2 || /\blong\b/i.test(text)) &&
    !step.role &&
    !step.sets &&
    (sport === 'run' || sport === 'bike');
  if (wrong && isOuting && step.durationSec === Number(hours) * 60 + Number(minutes))
    throw new Unreadable(
      `“${wrong}” could be hours or minutes.`,
      `Write ${hours}h${minutes} or ${step.durationSec}s.`,
      { wrong, right: `${hours}h${minutes}`, within: text },
    );
}
