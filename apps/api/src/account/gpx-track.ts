import type { Route, RoutePoint, Session, Sport } from '@multisport/shared/records';
import { escapeXml } from '@multisport/shared/workout-files';
import { cadenceFactor } from '../imports/formats/points';

export type TrackFacts = Pick<Session, 'title' | 'sport' | 'startAt' | 'localDate'>;

export const trackFactsOf = ({ title, performed, sport, startAt, localDate }: Session): TrackFacts => ({
  title: title ?? performed?.title,
  sport,
  startAt,
  localDate,
});

/** The words that other services read. */
const TRACK_TYPES: Partial<Record<Sport, string>> = { run: 'running', bike: 'cycling', swim: 'swimming' };
/** The last instant with a four-digit year. */
const LATEST_MS = Date.UTC(9999, 11, 31);

/** GPX has no exponents, which JavaScript writes near zero. */
const decimal = (value: number): string => (Math.abs(value) < 1e-6 ? value.toFixed(7) : String(value));
const whole = (name: string, value: number | undefined): string =>
  value === undefined ? '' : `<${name}>${Math.round(value)}</${name}>`;
const around = (name: string, inner: string): string => inner && `<${name}>${inner}</${name}>`;

function trackPoint(
  { t, lat, lng, alt, hr, cadence, watts }: RoutePoint,
  startMs: number,
  sport: Sport,
): string {
  if (lat === undefined || lng === undefined) return '';
  const time = new Date(Math.min(startMs + t * 1000, LATEST_MS)).toISOString();
  // A Route counts a runner's steps, and GPX those of one foot.
  const cycles = cadence && cadence / cadenceFactor(sport);
  const sensors = around('gpxtpx:TrackPointExtension', whole('gpxtpx:hr', hr) + whole('gpxtpx:cad', cycles));
  const extensions = around('extensions', whole('gpxpx:PowerInWatts', watts) + sensors);
  const elevation = alt === undefined ? '' : around('ele', decimal(alt));
  return `<trkpt lat="${decimal(lat)}" lon="${decimal(lng)}">${elevation}<time>${time}</time>${extensions}</trkpt>\n`;
}

/** GPX 1.1 with Garmin's sensor extensions. Nothing for a recording without positions. */
export function gpxTrack({ points }: Route, { title = '', sport, startAt }: TrackFacts): string | undefined {
  const startMs = Date.parse(startAt);
  const trackPoints = points.map((point) => trackPoint(point, startMs, sport)).join('');
  if (!trackPoints) return undefined;
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Multisport" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1" xmlns:gpxpx="http://www.garmin.com/xmlschemas/PowerExtension/v1">
<trk>${around('name', escapeXml(title))}<type>${TRACK_TYPES[sport] ?? sport}</type><trkseg>
${trackPoints}</trkseg></trk>
</gpx>
`;
}
