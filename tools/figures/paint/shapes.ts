import {
  RIGHT,
  UP,
  cosDeg,
  cross,
  gap,
  heading,
  mix,
  plus,
  sinDeg,
  squareTo,
  type Vec,
} from '../figure/vector';
import { COLOURS, type Colour } from './palette';

/** A skin stretched over closed rings of points. A repeated ring or point makes a sharp edge. */
export interface Shape {
  rings: Vec[][];
  /** The colour of the facet after ring `ring` and point `point`. */
  colourAt: (ring: number, point: number) => Colour;
}

export const POINTS_PER_RING = 24;

export function ringAround(centre: Vec, front: Vec, side: Vec, frontCm: number, sideCm = frontCm): Vec[] {
  return Array.from({ length: POINTS_PER_RING }, (_, point) => {
    const degrees = (360 * point) / POINTS_PER_RING;
    return plus(plus(centre, front, frontCm * cosDeg(degrees)), side, sideCm * sinDeg(degrees));
  });
}

/** Distances along an axis, each with its radius. */
export type Profile = readonly (readonly [alongCm: number, radiusCm: number])[];

export function turnedRings(from: Vec, axis: Vec, profile: Profile, frontHint: Vec = UP): Vec[][] {
  const front = squareTo(axis, frontHint);
  return profile.map(([along, radius]) =>
    ringAround(plus(from, axis, along), front, cross(axis, front), radius),
  );
}

/** A profile with a half sphere added at each end. */
export function rounded(profile: Profile): Profile {
  const dome = (end: Profile[number] | undefined, angles: number[]): Profile =>
    end ? angles.map((degrees) => [end[0] + end[1] * sinDeg(degrees), end[1] * cosDeg(degrees)]) : [];
  return [
    ...dome(profile[0], [-90, -72, -54, -36, -18]),
    ...profile,
    ...dome(profile.at(-1), [18, 36, 54, 72, 90]),
  ];
}

const solid = (rings: Vec[][], colour: Colour): Shape => ({ rings, colourAt: () => colour });

export function capsule(from: Vec, to: Vec, radius: number, colour: Colour, endRadius = radius): Shape {
  return solid(
    turnedRings(
      from,
      heading(from, to),
      rounded([
        [0, radius],
        [gap(from, to), endRadius],
      ]),
    ),
    colour,
  );
}

export const sphere = (centre: Vec, radius: number, colour: Colour): Shape =>
  solid(turnedRings(centre, UP, rounded([[0, radius]])), colour);

export function rod(from: Vec, to: Vec, radius = 2.5, colour: Colour = COLOURS.frame): Shape {
  const length = gap(from, to);
  const profile: Profile = [
    [0, 0],
    [0, radius],
    [0, radius],
    [length, radius],
    [length, radius],
    [length, 0],
  ];
  return solid(turnedRings(from, heading(from, to), profile), colour);
}

export const disc = (
  centre: Vec,
  axis: Vec,
  radius: number,
  thickness: number,
  colour: Colour = COLOURS.iron,
): Shape => rod(plus(centre, axis, -thickness / 2), plus(centre, axis, thickness / 2), radius, colour);

/** A box whose long axis runs from one point to the other and whose width lies across the scene. */
export function slab(
  from: Vec,
  to: Vec,
  thickness: number,
  width: number,
  colour: Colour = COLOURS.pad,
): Shape {
  const axis = heading(from, to);
  const side = squareTo(axis, RIGHT);
  const corners = [
    [1, 1],
    [-1, 1],
    [-1, -1],
    [1, -1],
  ] as const;
  const ring = (centre: Vec, size: number): Vec[] =>
    corners.flatMap(([a, b]) => {
      const corner = plus(
        plus(centre, cross(side, axis), (a * size * thickness) / 2),
        side,
        (b * size * width) / 2,
      );
      return [corner, corner];
    });
  return solid([ring(from, 0), ring(from, 1), ring(from, 1), ring(to, 1), ring(to, 1), ring(to, 0)], colour);
}

/** A bent tube, cable or rope through the points. */
export function tube(points: readonly Vec[], radius = 2.5, colour: Colour = COLOURS.frame): Shape[] {
  return points.slice(1).map((point, index) => capsule(points[index] ?? point, point, radius, colour));
}

/** A smooth rope along `path`, which runs from 0 to 1. */
export function curve(path: (share: number) => Vec, radius: number, colour: Colour): Shape {
  const steps = 40;
  let front = RIGHT;
  const rings = Array.from({ length: steps + 1 }, (_, step) => {
    const share = step / steps;
    const axis = heading(path(share - 0.005), path(share + 0.005));
    front = squareTo(axis, front);
    return ringAround(path(share), front, cross(axis, front), radius);
  });
  return solid(rings, colour);
}

export function hoop(centre: Vec, axis: Vec, radius: number, thickness: number, colour: Colour): Shape {
  const first = squareTo(axis, UP);
  const second = cross(axis, first);
  return curve(
    (share) => plus(plus(centre, first, radius * cosDeg(share * 360)), second, radius * sinDeg(share * 360)),
    thickness,
    colour,
  );
}

/** Rows of numbers with their corners cut, so that a few measurements give a smooth outline. */
export function smoothed(rows: number[][], passes = 2): number[][] {
  if (passes === 0) return rows;
  const cut = rows
    .slice(1)
    .flatMap((row, index) =>
      [0.25, 0.75].map((share) =>
        row.map((value, column) => mix(rows[index]?.[column] ?? value, value, share)),
      ),
    );
  return smoothed([...rows.slice(0, 1), ...cut, ...rows.slice(-1)], passes - 1);
}
