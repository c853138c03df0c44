import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';

/** Generated activities for tests and benchmarks: a steady effort around a loop of a few kilometres. */
export interface Outing {
  startMs: number;
  durationSec: number;
  mPerSec: number;
  /** FIT's number: 1 run, 2 ride, 3 transition, 5 swim, 10 training. */
  fitSport?: number;
  watts?: number;
}

const LOOP_M = 5000;

/** Heart rate climbs from 120 to 170. */
function sampleAt(
  { durationSec, mPerSec }: Outing,
  second: number,
): Record<'lat' | 'lng' | 'alt' | 'hr' | 'distanceM', number> {
  const distanceM = second * mPerSec;
  const angle = (2 * Math.PI * distanceM) / LOOP_M;
  const radius = LOOP_M / (2 * Math.PI) / 111_195;
  const hr = Math.round(120 + (50 * second) / durationSec);
  return {
    lat: 60 + radius * Math.sin(angle),
    lng: 10 + 2 * radius * Math.cos(angle),
    alt: 100 + 20 * Math.sin(angle),
    hr,
    distanceM,
  };
}

const secondsOf = ({ durationSec }: Outing): number[] =>
  Array.from({ length: durationSec + 1 }, (_, second) => second);

const SIZES = { Enum: 1, Uint8: 1, Uint16: 2, Uint32: 4, Sint32: 4 };
export type FitField = [number: number, type: keyof typeof SIZES, value: number];
export type FitMessage = [message: number, ...fields: FitField[]];

export const fitTime = (atMs: number): number => FitEncoder.toFitTimestamp(new Date(atMs));

export function fitOf(messages: readonly FitMessage[]): Buffer {
  const encoder = new FitEncoder();
  const encode = ([number, type, value]: FitField): FitEncoderField => ({
    number,
    size: SIZES[type],
    baseType: FitBaseType[type],
    value: Math.round(value),
  });
  for (const [message, ...fields] of [[0, [0, 'Enum', 4]] satisfies FitMessage, ...messages])
    encoder.writeMessage(message, fields.map(encode));
  return Buffer.from(encoder.close());
}

/** The fields that a lap and a session share. */
export const fitTotals = ({ startMs, durationSec, mPerSec }: Outing): FitField[] => [
  [2, 'Uint32', fitTime(startMs)],
  [7, 'Uint32', durationSec * 1000],
  [8, 'Uint32', durationSec * 1000],
  [9, 'Uint32', durationSec * mPerSec * 100],
];

export function fitActivity(...parts: Outing[]): Buffer {
  const semicircles = (degrees: number): number => (degrees * 2 ** 31) / 180;
  return fitOf(
    parts.flatMap((part): FitMessage[] => [
      ...secondsOf(part).map((second): FitMessage => {
        const { lat, lng, alt, hr, distanceM } = sampleAt(part, second);
        return [
          20,
          [253, 'Uint32', fitTime(part.startMs) + second],
          [0, 'Sint32', semicircles(lat)],
          [1, 'Sint32', semicircles(lng)],
          [2, 'Uint16', (alt + 500) * 5],
          [3, 'Uint8', hr],
          [4, 'Uint8', 85],
          [5, 'Uint32', distanceM * 100],
          [6, 'Uint16', part.mPerSec * 1000],
          [7, 'Uint16', part.watts ?? 0xffff],
        ];
      }),
      [19, ...fitTotals(part)],
      [18, ...fitTotals(part), [5, 'Enum', part.fitSport ?? 2]],
    ]),
  );
}

const instant = ({ startMs }: Outing, second = 0): string => new Date(startMs + second * 1000).toISOString();

export function gpxActivity(outing: Outing, type = ''): Buffer {
  const points = secondsOf(outing).map((second) => {
    const { lat, lng, alt, hr } = sampleAt(outing, second);
    const extensions = `<extensions><g:TrackPointExtension><g:hr>${hr}</g:hr></g:TrackPointExtension></extensions>`;
    return `<trkpt lat="${lat}" lon="${lng}"><ele>${alt}</ele><time>${instant(outing, second)}</time>${extensions}</trkpt>`;
  });
  const track = `<trk><name>Lake &amp; back</name><type>${type}</type><trkseg>\n${points.join('\n')}\n</trkseg></trk>`;
  return Buffer.from(`<?xml version="1.0"?>\n<gpx version="1.1" xmlns:g="urn:g">${track}</gpx>\n`);
}

/** Indoors, so without positions. */
export function tcxActivity(outing: Outing, sport: string): Buffer {
  const points = secondsOf(outing).map((second) => {
    const { hr, distanceM } = sampleAt(outing, second);
    return `<Trackpoint><Time>${instant(outing, second)}</Time><DistanceMeters>${distanceM}</DistanceMeters><HeartRateBpm><Value>${hr}</Value></HeartRateBpm></Trackpoint>`;
  });
  const totals = `<TotalTimeSeconds>${outing.durationSec}</TotalTimeSeconds><DistanceMeters>${outing.durationSec * outing.mPerSec}</DistanceMeters>`;
  const lap = `<Lap StartTime="${instant(outing)}">${totals}<Track>${points.join('\n')}</Track></Lap>`;
  // Strava's exports really do begin with spaces.
  return Buffer.from(
    `   <?xml version="1.0"?><TrainingCenterDatabase><Activities><Activity Sport="${sport}">${lap}</Activity></Activities></TrainingCenterDatabase>`,
  );
}

export const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

/** A Strong export of 20 sets a workout, every other day. */
export function strongLog(setCount: number, exerciseNames: readonly string[]): Buffer {
  const rows = Array.from({ length: setCount }, (_, index) => {
    const start = new Date(Date.UTC(2006, 0, 1 + 2 * Math.floor(index / 20), 18)).toISOString();
    const name = exerciseNames[Math.floor(index / 4) % exerciseNames.length];
    return `${start.slice(0, 10)} 18:00:00,"Evening",55m,"${name}",${1 + (index % 4)},${40 + 2.5 * (index % 30)},8,0,0,"","",`;
  });
  return Buffer.from([STRONG_HEADER, ...rows].join('\n'));
}
