import { metresBetween, type Position } from '@multisport/shared/streams';
import type { Recording } from '../device-activity';
import { ImportProblem } from '../import-problem';
import { namesNoSport, sportNamed } from '../sport-names';
import { cadenceFactor, checkPointCount, routePoints, sumOf, type RawPoint } from './points';
import { xmlInstantMs, xmlNumber, type XmlReader } from './xml';

type TrackPoint = RawPoint & Position;

/** The elements, in GPX itself and in its common extensions, that hold each value. */
const POINT_FIELDS = new Map<string, keyof RawPoint>([
  ['ele', 'alt'],
  ['hr', 'hr'],
  ['heartrate', 'hr'],
  ['cad', 'cadence'],
  ['cadence', 'cadence'],
  ['power', 'watts'],
  ['powerinwatts', 'watts'],
  ['speed', 'speed'],
]);
/** Older Strava exports give the type as a number. */
const STRAVA_TYPES = new Map([
  ['1', 'ride'],
  ['4', 'hike'],
  ['9', 'run'],
  ['10', 'walk'],
  ['16', 'swim'],
]);

const isTimed = (point: TrackPoint): boolean => Number.isFinite(point.atMs);

/**
 * Measures within each segment, since the jump between two is a pause. A segment without times counts toward the
 * total but not along the points, where it would be distance covered in no time.
 */
function measure(segments: readonly TrackPoint[][], startMs: number): number {
  let [totalM, timedM, lastMs] = [0, 0, startMs];
  for (const segment of segments) {
    let untimedM: number | undefined;
    for (const [index, point] of segment.entries()) {
      const stepM = metresBetween(segment[index - 1] ?? point, point);
      totalM += stepM;
      if (isTimed(point)) {
        if (untimedM !== undefined) timedM += untimedM + stepM;
        [untimedM, lastMs] = [0, point.atMs];
      } else if (untimedM !== undefined) untimedM += stepM;
      Object.assign(point, { atMs: lastMs, distanceM: timedM });
    }
  }
  return totalM;
}

function recordingOf(
  segments: TrackPoint[][],
  facts: Pick<Recording, 'title' | 'notes' | 'activityType'>,
): Recording {
  const points = segments.flat();
  if (points.length === 0)
    throw new ImportProblem(
      'no_activity',
      'This GPX file has no recorded track, only waypoints or a planned route.',
    );
  const timesMs = points.filter(isTimed).map((point) => point.atMs);
  const startMs = timesMs.reduce((first, atMs) => Math.min(first, atMs), Infinity);
  const endMs = timesMs.reduce((last, atMs) => Math.max(last, atMs), -Infinity);
  if (endMs <= startMs)
    throw new ImportProblem(
      'no_activity',
      'This GPX track has no times, so it is a route and not a recorded activity.',
    );
  const sport = sportNamed(facts.activityType);
  for (const point of points) point.cadence &&= point.cadence * cadenceFactor(sport);
  const distanceM = measure(segments, startMs);
  // GPX stores no totals, and other tools show the plain mean of its points.
  const beats = points.filter(({ hr = 0 }) => hr > 0);
  const avgHr = sumOf(beats, ({ hr }) => hr) / beats.length || undefined;
  return {
    ...facts,
    sport,
    startMs,
    elapsedSec: (endMs - startMs) / 1000,
    distanceM,
    avgHr,
    points: routePoints(points, startMs),
  };
}

export function gpxReader(): XmlReader {
  const segments: TrackPoint[][] = [];
  const track = new Map<string, string>();
  let point: TrackPoint | undefined;
  let pointCount = 0;
  return {
    format: 'GPX',
    open(name, { lat, lon }) {
      if (name === 'trkseg') segments.push([]);
      if (name === 'trkpt') point = { atMs: NaN, lat: xmlNumber(lat), lng: xmlNumber(lon) };
      if (name === 'trkseg' || name === 'trkpt')
        checkPointCount(Math.max(segments.length, (pointCount += Number(name === 'trkpt'))));
    },
    close(name, text, parent) {
      const field = POINT_FIELDS.get(name);
      if (!point) {
        if (parent === 'trk' && /^(name|desc|type)$/.test(name) && !track.get(name)) track.set(name, text);
      } else if (field) point[field] = xmlNumber(text);
      else if (name === 'time') point.atMs = xmlInstantMs(text);
      else if (name === 'trkpt') {
        if (Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 && (point.lat || point.lng))
          segments.at(-1)?.push(point);
        point = undefined;
      }
    },
    finish() {
      const type = STRAVA_TYPES.get(track.get('type') ?? '') ?? track.get('type');
      const activityType = namesNoSport(type) ? undefined : type;
      return [recordingOf(segments, { title: track.get('name'), notes: track.get('desc'), activityType })];
    },
  };
}
