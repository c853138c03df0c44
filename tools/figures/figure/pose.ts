import { cosDeg, sinDeg, type Vec } from './vector';

export const BONES_CM = { thigh: 43, shin: 42, upperArm: 30, forearm: 30, lowerSpine: 20, upperSpine: 30 };
export const HALF_WIDTH_CM = { hips: 9, shoulders: 18 };
export const FOOT_CM = { ankleHeight: 8, toBall: 13 };

/** Degrees that an elbow or knee is turned outward, or the direction in which it points. */
export type Bend = number | Vec;

/** In every kind of limb, z and `out` count away from the body's centre line, so one limb serves both sides. */
export type Limb = (
  | { kind: 'pinned' | 'reaching'; target: Vec; bend: Bend }
  | { kind: 'swung'; angles: readonly [upper: number, lower: number, upperOut: number, lowerOut: number] }
) & {
  /** Degrees that the toes point below level. Without it the foot follows the shin. */
  footPitch?: number;
  /** Degrees that a foot which follows the shin is pointed. */
  point?: number;
};

export type Limbs = Limb | readonly [right: Limb, left: Limb];

/** All in degrees, but for the last three. */
export interface Posture {
  /** The upper back rounds forward; a negative value arches it. */
  curl?: number;
  /** The chest turns to the right. */
  twist?: number;
  /** The chest bends to the right. */
  sideBend?: number;
  /** The whole trunk turns to the right about the spine. */
  roll?: number;
  nod?: number;
  shrugCm?: number;
  sidewaysCm?: number;
  /** Drives a prop that the hands do not: a thrown ball's height, a rope's angle. */
  gear?: number;
}

export interface Pose extends Posture {
  /** What `x` and `y` place. For `soles`, x is the hips' and y is the lower foot's height. */
  anchor: 'hips' | 'shoulders' | 'soles';
  x: number;
  y: number;
  /** The trunk's angle from upright: 90 is face down with the head ahead, -90 is on the back. */
  lean: number;
  arms: Limbs;
  legs: Limbs;
}

const anchoredAt =
  (anchor: Pose['anchor']) =>
  (x: number, y: number, lean: number, arms: Limbs, legs: Limbs, posture?: Posture): Pose => ({
    anchor,
    x,
    y,
    lean,
    arms,
    legs,
    ...posture,
  });

export const hips = anchoredAt('hips');
export const shoulders = anchoredAt('shoulders');
export const soles = anchoredAt('soles');

/** A hand or ankle pinned to a place in the scene. */
export const at = (x: number, y: number, z = 20, bend: Bend = 0): Limb => ({
  kind: 'pinned',
  target: [x, y, z],
  bend,
});

/** A hand or ankle placed from its own shoulder or hip. */
export const by = (x: number, y: number, out = 0, bend: Bend = 0): Limb => ({
  kind: 'reaching',
  target: [x, y, out],
  bend,
});

/** Each bone's angle in the scene: 0 hangs, 90 is ahead, 180 is overhead. */
export const swing = (upper: number, lower = upper, out = 0, lowerOut = out): Limb => ({
  kind: 'swung',
  angles: [upper, lower, out, lowerOut],
});

export const pitched = (leg: Limb, footPitch: number): Limb => ({ ...leg, footPitch });
export const pointed = (leg: Limb, point = 55): Limb => ({ ...leg, point });

/** A foot flat on the floor, or on something `height` above it. */
export const flat = (x: number, z = 12, height = 0, kneeOut = 0): Limb =>
  pitched(at(x, height + FOOT_CM.ankleHeight, z, kneeOut), 0);

/** A foot on its ball, which is at `x`, with the heel raised. */
export function toes(x: number, pitch = 60, z = 10, height = 0): Limb {
  const { toBall, ankleHeight } = FOOT_CM;
  const drop = ankleHeight - 3;
  const ankleX = x - toBall * cosDeg(pitch) + drop * sinDeg(pitch);
  const ankleY = height + 3 + Math.max(0, sinDeg(pitch)) * 3 + toBall * sinDeg(pitch) + drop * cosDeg(pitch);
  return pitched(at(ankleX, ankleY, z), pitch);
}

export const sidesOf = (limbs: Limbs): readonly [Limb, Limb] => ('kind' in limbs ? [limbs, limbs] : limbs);

/** The same pose with left and right exchanged. */
export function mirrored(pose: Pose): Pose {
  const swap = (limbs: Limbs): Limbs => [sidesOf(limbs)[1], sidesOf(limbs)[0]];
  const { twist = 0, sideBend = 0, roll = 0, sidewaysCm = 0 } = pose;
  return {
    ...pose,
    arms: swap(pose.arms),
    legs: swap(pose.legs),
    twist: -twist,
    sideBend: -sideBend,
    roll: -roll,
    sidewaysCm: -sidewaysCm,
  };
}
