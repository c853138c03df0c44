import type { Lap, Pool, Session } from '../records';
import { isWorkStep } from '../workout';
import { hasDiscipline, metresOf, stintsOf, thresholdsFor } from './disciplines';
import { baseOf, type Gauge, type WeekBase } from './figure';
import { daysOf, isUsed, spanOf, talliesOf, type Day, type Entry, type Tally, type WeekDates } from './span';
import { addTo, knownSumOf, largestOf, sumOf, type Amounts } from './sums';
import type { TrainingLog } from './training-log';

export const STROKES = [
  'freestyle',
  'backstroke',
  'breaststroke',
  'butterfly',
  'kick',
  'pull',
  'drill',
  'unstated',
] as const;
export type Stroke = (typeof STROKES)[number];

export interface SwimPace extends Entry {
  secPer100m: number;
  /** That day's CSS. */
  cssSecPer100m?: number;
  /** Only the totals are known, so the pace includes any rests. */
  isWholeSwim: boolean;
}

export interface SwimWeek extends WeekBase {
  view: 'swim';
  /** That of the pool in which most of the week was swum. */
  unit: Pool['unit'];
  days: Day<Stroke>[];
  strokes: Tally<Stroke>[];
  paces: SwimPace[];
  /** Freestyle at CSS or faster. Nothing without a CSS or without splits. */
  atCssM?: number;
}

const STROKE_OF_EXERCISE: Record<string, Stroke> = {
  freestyle: 'freestyle',
  backstroke: 'backstroke',
  breaststroke: 'breaststroke',
  butterfly: 'butterfly',
  'swim-kick': 'kick',
  'dolphin-kick': 'kick',
  'swim-pull': 'pull',
};
/** A pace clock reads whole seconds. */
const CSS_TOLERANCE_SEC = 0.5;

/** A written set that names no stroke is freestyle. A watch's lap that names none may be anything. */
function strokeOf({ exerciseId, stepKey }: Pick<Lap, 'exerciseId' | 'stepKey'>): Stroke {
  if (exerciseId) return STROKE_OF_EXERCISE[exerciseId] ?? 'drill';
  return stepKey ? 'freestyle' : 'unstated';
}

function metresByStroke(session: Session): Amounts<Stroke> | undefined {
  const stints = stintsOf(session, 'swim').filter((stint) => stint.distanceM);
  if (stints.length === 0) return undefined;
  const metres: Amounts<Stroke> = {};
  for (const { laps, distanceM = 0 } of stints) {
    const lapsM = sumOf(laps, (lap) => lap.distanceM);
    for (const lap of laps) {
      const lapM = (lap.distanceM ?? 0) * Math.min(1, distanceM / lapsM);
      const mix = Object.entries(lap.strokeLengths ?? {});
      const lengths = sumOf(mix, ([, count]) => count);
      if (lengths === 0) addTo(metres, strokeOf(lap), lapM);
      else
        for (const [exerciseId, count] of mix)
          addTo(metres, strokeOf({ exerciseId }), (lapM * count) / lengths);
    }
    if (distanceM - lapsM >= 1) addTo(metres, 'unstated', distanceM - lapsM);
  }
  return metres;
}

const swimLaps = (session: Session): Lap[] =>
  stintsOf(session, 'swim').flatMap(({ laps }) => laps.filter((lap) => lap.distanceM && lap.durationSec > 0));

/** Only timed freestyle can be held against CSS. */
const freestyleLaps = (session: Session): Lap[] =>
  swimLaps(session).filter((lap) => !lap.estimated && ['freestyle', 'unstated'].includes(strokeOf(lap)));

function mainSetOf(session: Session): readonly Pick<Lap, 'durationSec' | 'distanceM'>[] {
  if (swimLaps(session).length > 0) return freestyleLaps(session).filter(isWorkStep);
  return stintsOf(session, 'swim').filter((stint) => stint.distanceM);
}

export const hasSwimming = hasDiscipline('swim');
export const SWIM_DISTANCE: Gauge = { id: 'swimDistance', of: metresOf('swim') };
const SWIMS: Gauge = { id: 'swims', of: () => 1 };
/** In seconds per metre. */
export const MAIN_SET_PACE: Gauge = {
  id: 'mainSetPace',
  of: (session) => knownSumOf(mainSetOf(session), (part) => part.durationSec),
  per: (session) => knownSumOf(mainSetOf(session), (part) => part.distanceM),
};

function metresAtCss(session: Session, log: TrainingLog): number | undefined {
  const { cssSecPer100m } = thresholdsFor(session, log);
  if (!cssSecPer100m) return undefined;
  return knownSumOf(freestyleLaps(session), ({ durationSec, distanceM = 0 }) =>
    (100 * durationSec) / distanceM <= cssSecPer100m + CSS_TOLERANCE_SEC ? distanceM : 0,
  );
}

/** The unit of the pools in which most of these swims were done, else the athlete's own. */
export function poolUnitOf(entries: readonly Entry[], log: TrainingLog): Pool['unit'] {
  const swumIn = (unit: Pool['unit']): number | undefined =>
    knownSumOf(entries, ({ session }) =>
      session.pool?.unit === unit ? metresOf('swim')(session) : undefined,
    );
  return largestOf(['m', 'yd'] as const, swumIn) ?? (log.athlete.units === 'imperial' ? 'yd' : 'm');
}

export function swimWeek(log: TrainingLog, week: WeekDates): SwimWeek {
  const span = spanOf(log, week, hasSwimming);
  return {
    ...baseOf(span, [SWIM_DISTANCE, SWIMS, MAIN_SET_PACE]),
    view: 'swim',
    unit: poolUnitOf(
      [span.done, span.planned, span.earlier.flat()].find((swims) => swims.length > 0) ?? [],
      log,
    ),
    days: daysOf(span, metresByStroke),
    strokes: talliesOf(span, STROKES, metresByStroke).filter(isUsed),
    paces: span.done.flatMap((entry) => {
      const [seconds, metres] = [
        MAIN_SET_PACE.of(entry.session, log),
        MAIN_SET_PACE.per?.(entry.session, log),
      ];
      if (!seconds || !metres) return [];
      const { cssSecPer100m } = thresholdsFor(entry.session, log);
      const isWholeSwim = swimLaps(entry.session).length === 0;
      return [{ ...entry, secPer100m: (100 * seconds) / metres, cssSecPer100m, isWholeSwim }];
    }),
    atCssM: knownSumOf(span.done, ({ session }) => metresAtCss(session, log)),
  };
}
