import type { Lap } from '@multisport/shared/records';
import { roundTo } from '@multisport/shared/units';
import type { Recording } from '../device-activity';
import { ImportProblem } from '../import-problem';
import { namesNoSport, sportNamed } from '../sport-names';
import { joinLegs } from './join-legs';
import {
  cadenceFactor,
  checkPointCount,
  highestOf,
  meanByTime,
  routePoints,
  sumOf,
  type RawPoint,
} from './points';
import { xmlInstantMs, xmlNumber, type XmlReader } from './xml';

type LapAmount = 'durationSec' | 'distanceM' | 'calories' | 'avgHr' | 'maxHr' | 'avgWatts' | 'avgCadence';
type TcxLap = Pick<Lap, LapAmount | 'role'> & { startMs: number };

interface TcxActivity {
  type: string | undefined;
  notes?: string;
  laps: TcxLap[];
  points: RawPoint[];
}

const POINT_FIELDS = new Map<string, keyof RawPoint>([
  ['latitudedegrees', 'lat'],
  ['longitudedegrees', 'lng'],
  ['altitudemeters', 'alt'],
  ['distancemeters', 'distanceM'],
  ['heartratebpm', 'hr'],
  ['cadence', 'cadence'],
  ['runcadence', 'cadence'],
  ['speed', 'speed'],
  ['watts', 'watts'],
]);
const LAP_FIELDS = new Map<string, LapAmount>([
  ['totaltimeseconds', 'durationSec'],
  ['distancemeters', 'distanceM'],
  ['calories', 'calories'],
  ['averageheartratebpm', 'avgHr'],
  ['maximumheartratebpm', 'maxHr'],
  ['cadence', 'avgCadence'],
  ['avgruncadence', 'avgCadence'],
  ['avgwatts', 'avgWatts'],
]);

function recordingOf({ type, notes, laps, points }: TcxActivity): Recording {
  const sport = type === 'transition' ? type : sportNamed(type);
  const factor = cadenceFactor(sport);
  const startMs = laps[0]?.startMs || (points[0]?.atMs ?? NaN);
  for (const point of points) point.cadence &&= point.cadence * factor;
  return {
    sport,
    activityType: namesNoSport(type) ? undefined : type,
    notes,
    startMs,
    durationSec: sumOf(laps, (lap) => lap.durationSec),
    elapsedSec: ((points.at(-1)?.atMs ?? startMs) - startMs) / 1000,
    distanceM: sumOf(laps, (lap) => lap.distanceM),
    avgHr: meanByTime(laps, (lap) => lap.avgHr),
    maxHr: highestOf(laps, (lap) => lap.maxHr),
    metrics: { calories: sumOf(laps, (lap) => lap.calories) || undefined },
    laps: laps.map(({ startMs: lapStartMs, calories: _, ...lap }) => ({
      ...lap,
      startSec: lapStartMs ? Math.max(0, (lapStartMs - startMs) / 1000) : undefined,
      durationSec: roundTo(lap.durationSec, 1),
      avgCadence: lap.avgCadence && lap.avgCadence * factor,
    })),
    points: routePoints(points, startMs),
  };
}

export function tcxReader(): XmlReader {
  const activities: TcxActivity[] = [];
  let activity: TcxActivity | undefined;
  let point: RawPoint | undefined;
  let [pointCount, lapCount] = [0, 0];
  return {
    format: 'TCX',
    open(name, attributes) {
      // A race's transition is written like a lap, outside any activity.
      if (name === 'activity' || name === 'transition')
        activities.push(
          (activity = { type: name === 'activity' ? attributes.sport : name, laps: [], points: [] }),
        );
      if (name === 'lap' || name === 'transition')
        activity?.laps.push({ startMs: xmlInstantMs(attributes.starttime), durationSec: 0 });
      if (name === 'trackpoint') [point, pointCount] = [{ atMs: NaN }, pointCount + 1];
      if (name === 'lap') lapCount++;
      checkPointCount(Math.max(pointCount, lapCount, activities.length));
    },
    close(name, text, parent = '') {
      if (!activity) return;
      // A heart rate is wrapped in a <Value>.
      const holder = name === 'value' ? parent : name;
      const lap = activity.laps.at(-1);
      if (name === 'activity' || name === 'transition') activity = undefined;
      else if (name === 'trackpoint') {
        if (point?.atMs) activity.points.push(point);
        point = undefined;
      } else if (!text) return;
      else if (point) {
        const field = POINT_FIELDS.get(holder);
        if (field) point[field] = xmlNumber(text);
        else if (name === 'time') point.atMs = xmlInstantMs(text);
      } else if (name === 'notes' && parent === 'activity') activity.notes = text;
      else if (lap) {
        const field = LAP_FIELDS.get(holder);
        if (field && xmlNumber(text) > 0) lap[field] = xmlNumber(text);
        else if (name === 'intensity' && /^rest/i.test(text)) lap.role = 'recovery';
      }
    },
    finish() {
      const recordings = activities.map(recordingOf).filter(({ startMs }) => Number.isFinite(startMs));
      if (recordings.length > 0) return joinLegs(recordings);
      throw new ImportProblem(
        'no_activity',
        'This TCX file holds no recorded activity, only a course or a workout.',
      );
    },
  };
}
