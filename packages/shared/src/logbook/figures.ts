import { stationEfforts } from '../bests';
import type { ExerciseFacts } from '../exercises';
import type { Session, Sport, Units } from '../records';
import { driftPercent, sessionTotals } from '../review';
import { isTimedLap, lapsSecPerM, powerStressOf, sessionSecPerM } from '../training';
import {
  distanceQuantity,
  formatClock,
  formatDecimal,
  loadFromKg,
  loadUnitOf,
  M_PER_FOOT,
  M_PER_YARD,
  paceQuantity,
  poolLengthM,
  type Quantity,
} from '../units';
import { isWorkStep } from '../workout';

type Maybe = number | undefined;

const amount = (value: Maybe, unit = '', decimals = 0): Quantity | undefined =>
  value ? { value: formatDecimal(value, decimals), unit } : undefined;
const signed = (value: Maybe, unit: string): Quantity | undefined =>
  value === undefined
    ? undefined
    : { value: `${Math.round(value) < 0 ? '−' : '+'}${formatDecimal(Math.abs(value))}`, unit };
const clock = (seconds: Maybe): Quantity | undefined =>
  seconds ? { value: formatClock(seconds), unit: '' } : undefined;
const sumOf = <T>(items: readonly T[], valueOf: (item: T) => Maybe): number =>
  items.reduce((sum, item) => sum + (valueOf(item) ?? 0), 0);

export const climbQuantity = (metres: number, units: Units | undefined): Quantity =>
  units === 'imperial'
    ? { value: formatDecimal(metres / M_PER_FOOT), unit: 'ft' }
    : { value: formatDecimal(metres), unit: 'm' };

function readings(session: Session, units: Units | undefined, custom: readonly ExerciseFacts[]) {
  const { sport, pool, durationSec, distanceM, laps = [], metrics = {}, thresholds = {} } = session;
  const context = { units, sport, pool };
  const totals = sessionTotals(session, custom);
  const secPerM = sessionSecPerM(session);
  const power = powerStressOf(session);
  const rated = session.setsLogged.filter((set) => set.rir !== undefined);
  const stroked = laps.filter((lap) => lap.strokes && lap.distanceM);
  const runs = laps.filter(
    (lap) => isTimedLap(lap) && isWorkStep(lap) && (lap.sport ?? 'run') === 'run' && !lap.exerciseId,
  );
  const runSecPerM = lapsSecPerM(runs);
  const runSec = sumOf(runs, (lap) => lap.durationSec);
  const stations = stationEfforts(session);
  const stationSec = sumOf(stations, (station) => station.durationSec);
  const isFullyTimed =
    runs.length > 1 && runs.length === stations.length && stations.every((station) => station.durationSec);
  const cssPerM = thresholds.cssSecPer100m && thresholds.cssSecPer100m / 100;
  // With untimed repeats the pace is that of the whole visit, rests at the wall and all.
  const includesRests = laps.length > 1 && laps.some((lap) => lap.estimated);
  const pace = secPerM ? paceQuantity(secPerM, context) : undefined;
  const per100M = pace?.unit.endsWith('yd') ? 100 * M_PER_YARD : 100;

  return {
    time: clock(durationSec),
    elapsed:
      Math.round(session.elapsedSec ?? 0) > Math.round(durationSec) ? clock(session.elapsedSec) : undefined,
    distance: distanceM ? distanceQuantity(distanceM, context) : undefined,
    pace,
    speed: pace,
    load: amount(session.loadScore),
    rpe: amount(session.rpe, '/ 10'),
    avgHr: amount(session.avgHr, 'bpm'),
    maxHr: amount(session.maxHr, 'bpm'),
    calories: amount(metrics.calories, 'kcal'),
    climb: metrics.elevationGainM ? climbQuantity(metrics.elevationGainM, units) : undefined,
    cadence: amount(metrics.avgCadence, sport === 'bike' ? 'rpm' : 'spm'),
    hardSets: amount(totals.hardSets),
    reps: amount(totals.reps),
    tonnage: amount(loadFromKg(totals.tonnageKg, loadUnitOf(units)), loadUnitOf(units)),
    rir:
      rated.length > 0
        ? { value: formatDecimal(sumOf(rated, (set) => set.rir) / rated.length, 1), unit: '' }
        : undefined,
    rounds: amount(sumOf(session.results ?? [], (result) => result.rounds)),
    avgWatts: amount(metrics.avgWatts, 'W'),
    ftpShare: amount(metrics.avgWatts && thresholds.ftpW && (100 * metrics.avgWatts) / thresholds.ftpW, '%'),
    weightedWatts: amount(metrics.weightedWatts, 'W'),
    intensity: power && { value: power.intensity.toFixed(2), unit: '' },
    stress: amount(power?.stress),
    work: amount(metrics.workKj, 'kJ'),
    lengths: amount(metrics.lengths),
    againstCss: signed(secPerM && cssPerM && !includesRests ? (secPerM - cssPerM) * per100M : undefined, 's'),
    strokesPerLength: amount(
      pool && stroked.length > 0
        ? (sumOf(stroked, (lap) => lap.strokes) * poolLengthM(pool)) / sumOf(stroked, (lap) => lap.distanceM)
        : undefined,
      '',
      1,
    ),
    runDistance: totals.distanceM.run ? distanceQuantity(totals.distanceM.run, { units }) : undefined,
    runPace: runSecPerM ? paceQuantity(runSecPerM, { units }) : undefined,
    runTime: clock(runSec),
    stationTime: clock(stationSec),
    roxzone: clock(
      metrics.roxzoneSec ?? (isFullyTimed ? Math.max(0, Math.floor(durationSec - runSec - stationSec)) : 0),
    ),
    runFade: signed(driftPercent(runs.map((lap) => lapsSecPerM([lap]) ?? 0)), '%'),
  };
}

export type FigureName = keyof ReturnType<typeof readings>;
export interface SessionFigure extends Quantity {
  name: FigureName;
}

const EFFORT: readonly FigureName[] = ['load', 'rpe', 'avgHr', 'maxHr', 'elapsed', 'calories'];

/** What each sport looks at after a workout, the headline three first. */
const FIGURES: Record<Sport, readonly FigureName[]> = {
  gym: ['time', 'hardSets', 'tonnage', 'reps', 'rir', ...EFFORT],
  run: ['distance', 'time', 'pace', 'climb', 'cadence', 'avgWatts', ...EFFORT],
  bike: [
    'distance',
    'time',
    'speed',
    'avgWatts',
    'ftpShare',
    'weightedWatts',
    'intensity',
    'stress',
    'work',
    'climb',
    'cadence',
    ...EFFORT,
  ],
  swim: ['distance', 'time', 'pace', 'lengths', 'againstCss', 'strokesPerLength', ...EFFORT],
  crossfit: ['time', 'reps', 'tonnage', 'runDistance', ...EFFORT],
  hyrox: ['time', 'runDistance', 'runPace', 'runTime', 'stationTime', 'roxzone', 'runFade', ...EFFORT],
  functional: ['time', 'distance', 'rounds', 'reps', 'tonnage', 'climb', ...EFFORT],
  triathlon: ['time', 'distance', 'climb', ...EFFORT],
};

/** The Session's numbers in its sport's own terms. Whatever is unknown is left out. */
export function sessionFigures(
  session: Session,
  units: Units | undefined,
  custom: readonly ExerciseFacts[] = [],
): SessionFigure[] {
  const known = readings(session, units, custom);
  return FIGURES[session.sport].flatMap((name) => {
    const quantity = known[name];
    return quantity ? { name, ...quantity } : [];
  });
}
