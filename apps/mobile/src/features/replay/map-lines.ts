import {
  bandedLines,
  RADIANS_PER_DEGREE,
  type Banding,
  type Position,
  type Track,
} from '@multisport/shared/streams';
import type { MapLines } from '@/platform/map-style';
import { zoneTone, type Palette } from '@/theme';

const M_PER_DEGREE = 111_195;
const MAX_GRID_LINES = 2000;
/** Enough cells around the route to reach the top of a tilted view. */
const MARGIN_CELLS = 40;

const linesOf = (
  id: string,
  width: number,
  lines: { color: string; line: readonly Position[] }[],
): MapLines => ({
  id: `replay-${id}`,
  width,
  data: {
    type: 'FeatureCollection',
    features: lines.map(({ color, line }) => ({
      type: 'Feature',
      properties: { color },
      geometry: { type: 'LineString', coordinates: line.map(({ lng, lat }) => [lng, lat]) },
    })),
  },
});

export function routeLines(track: Track, banding: Banding, palette: Palette): MapLines[] {
  const coloured = bandedLines(track, banding).map(({ band, line }) => ({
    line,
    color: palette[band ? zoneTone(band) : 'ink'],
  }));
  return [linesOf('casing', 11, [{ color: palette.canvas, line: track }]), linesOf('route', 7, coloured)];
}

function gridMarks(values: number[], cell: number): number[] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const step = Math.max(cell, (high - low) / MAX_GRID_LINES);
  return Array.from(
    { length: Math.ceil((high - low) / step) + 2 * MARGIN_CELLS },
    (_, index) => low + (index - MARGIN_CELLS) * step,
  );
}

/** Squares of `cellM` on the ground, which show the tilt and the motion where there is no map. */
export function gridLines(track: Track, cellM: number, palette: Palette): MapLines {
  const cell = cellM / M_PER_DEGREE;
  const lats = gridMarks(
    track.map(({ lat }) => lat),
    cell,
  );
  const lngs = gridMarks(
    track.map(({ lng }) => lng),
    cell / Math.cos(track[0].lat * RADIANS_PER_DEGREE),
  );
  const endsOf = (marks: number[]): number[] => [marks[0] ?? 0, marks.at(-1) ?? 0];
  const lines = [
    ...lats.map((lat) => endsOf(lngs).map((lng) => ({ lat, lng }))),
    ...lngs.map((lng) => endsOf(lats).map((lat) => ({ lat, lng }))),
  ];
  return linesOf(
    'grid',
    1.5,
    lines.map((line) => ({ line, color: palette.line })),
  );
}
