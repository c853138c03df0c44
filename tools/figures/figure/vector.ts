/** Centimetres. The figure faces +x, +y is up and +z is to its right. */
export type Vec = readonly [x: number, y: number, z: number];

export const FORWARD: Vec = [1, 0, 0];
export const UP: Vec = [0, 1, 0];
export const RIGHT: Vec = [0, 0, 1];

export const sinDeg = (degrees: number): number => Math.sin((degrees * Math.PI) / 180);
export const cosDeg = (degrees: number): number => Math.cos((degrees * Math.PI) / 180);
export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));
export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

export const plus = (a: Vec, b: Vec, times = 1): Vec => [
  a[0] + b[0] * times,
  a[1] + b[1] * times,
  a[2] + b[2] * times,
];
export const minus = (a: Vec, b: Vec): Vec => plus(a, b, -1);
export const scaled = (a: Vec, times: number): Vec => [a[0] * times, a[1] * times, a[2] * times];
export const dot = (a: Vec, b: Vec): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const cross = (a: Vec, b: Vec): Vec => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
export const gap = (a: Vec, b: Vec): number => Math.sqrt(dot(minus(a, b), minus(a, b)));
export const unit = (a: Vec): Vec => scaled(a, 1 / (Math.sqrt(dot(a, a)) || 1));
export const heading = (from: Vec, to: Vec): Vec => unit(minus(to, from));
export const between = (a: Vec, b: Vec, share = 0.5): Vec => plus(a, minus(b, a), share);
export const degreesBetween = (a: Vec, b: Vec): number =>
  (Math.acos(clamp(dot(unit(a), unit(b)), -1, 1)) * 180) / Math.PI;
export const withZ = (a: Vec, z: number): Vec => [a[0], a[1], z];

/** The direction at right angles to `axis` that is nearest to `hint`. */
export function squareTo(axis: Vec, hint: Vec): Vec {
  const rest = plus(hint, axis, -dot(hint, axis));
  return dot(rest, rest) > 1e-8 ? unit(rest) : unit(cross(axis, Math.abs(axis[1]) < 0.9 ? UP : FORWARD));
}

export function rotated(a: Vec, axis: Vec, degrees: number): Vec {
  const turned = plus(scaled(a, cosDeg(degrees)), cross(axis, a), sinDeg(degrees));
  return plus(turned, axis, dot(axis, a) * (1 - cosDeg(degrees)));
}

export interface Axes {
  front: Vec;
  up: Vec;
  right: Vec;
}

export function turnedAbout(axes: Axes, about: keyof Axes, degrees: number): Axes {
  const turn = (a: Vec): Vec => rotated(a, axes[about], degrees);
  return { front: turn(axes.front), up: turn(axes.up), right: turn(axes.right) };
}
