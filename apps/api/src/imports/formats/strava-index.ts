import { parseDecimal } from '@multisport/shared/units';
import type { DeviceActivity, Recording } from '../device-activity';
import { sportNamed } from '../sport-names';
import { readTimes } from './csv-dates';
import type { DelimitedSheet } from './csv-table';
import { writtenInstantMs } from './lifting-log';

/** What the athlete called an activity on Strava, which its file does not say. */
export type ActivityLabel = Pick<Recording, 'title' | 'notes' | 'activityType'>;

export interface StravaIndex {
  /** By the file's name without its folder. */
  labels: Map<string, ActivityLabel>;
  /** Those that were typed into Strava, and so have no file. */
  typed: DeviceActivity[];
}

export const isStravaHeader = (columns: readonly string[]): boolean =>
  ['activityid', 'activitydate', 'activitytype', 'filename'].every((column) => columns.includes(column));

/** `activities.csv` of a Strava export. */
export function readStravaIndex({ columns, rows }: DelimitedSheet): StravaIndex {
  const index: StravaIndex = { labels: new Map(), typed: [] };
  // A heading that comes twice is in the athlete's units first, and in metres and seconds last.
  const cellsOf = rows.map(
    ({ cells }) =>
      (column: string) =>
        cells[columns.lastIndexOf(column)] ?? '',
  );
  const hasMetres = columns.indexOf('distance') !== columns.lastIndexOf('distance');
  const times = readTimes(
    cellsOf.map((cell) => cell('activitydate')),
    'monthFirst',
  );
  for (const cell of cellsOf) {
    const label = {
      title: cell('activityname'),
      notes: cell('activitydescription'),
      activityType: cell('activitytype'),
    };
    const start = times.get(cell('activitydate'));
    if (cell('filename')) index.labels.set(cell('filename').split('/').at(-1) ?? '', label);
    else if (start)
      index.typed.push({
        ...label,
        provider: 'strava',
        externalId: cell('activityid'),
        sport: sportNamed(label.activityType) ?? 'functional',
        startMs: writtenInstantMs(start, 'UTC'),
        durationSec: parseDecimal(cell('movingtime')),
        elapsedSec: parseDecimal(cell('elapsedtime')),
        distanceM: hasMetres ? parseDecimal(cell('distance')) : undefined,
      });
  }
  return index;
}
