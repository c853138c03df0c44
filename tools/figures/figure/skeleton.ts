import { footAxes, solveLimb, type SolvedLimb } from './limb';
import { BONES_CM, FOOT_CM, HALF_WIDTH_CM, sidesOf, type Pose, type Posture } from './pose';
import {
  FORWARD,
  RIGHT,
  UP,
  between,
  minus,
  mix,
  plus,
  scaled,
  turnedAbout,
  type Axes,
  type Vec,
} from './vector';

export interface Leg extends SolvedLimb {
  toe: Vec;
  instep: Vec;
}

export interface Skeleton {
  hip: Vec;
  waist: Vec;
  /** Midway between the shoulders. */
  collar: Vec;
  head: Vec;
  pelvis: Axes;
  chest: Axes;
  face: Axes;
  arms: readonly [right: SolvedLimb, left: SolvedLimb];
  legs: readonly [right: Leg, left: Leg];
  gear: number;
}

const ORIGIN: Vec = [0, 0, 0];

export const heelOf = (leg: Leg): Vec => plus(plus(leg.end, leg.toe, -2), leg.instep, -4);
export const ballOf = (leg: Leg): Vec => plus(plus(leg.end, leg.toe, FOOT_CM.toBall), leg.instep, -5);
export const soleHeightCm = (leg: Leg): number => Math.min(heelOf(leg)[1] - 4, ballOf(leg)[1] - 3);

function assemble(hip: Vec, from: Pose, to: Pose, share: number): Skeleton {
  const value = (key: keyof Posture | 'lean'): number => mix(from[key] ?? 0, to[key] ?? 0, share);
  const leaning = turnedAbout({ front: FORWARD, up: UP, right: RIGHT }, 'right', -value('lean'));
  const pelvis = turnedAbout(leaning, 'up', -value('roll'));
  const bent = turnedAbout(turnedAbout(pelvis, 'right', -value('curl')), 'front', value('sideBend'));
  const chest = turnedAbout(bent, 'up', -value('twist'));
  const face = turnedAbout(chest, 'right', -value('nod'));
  const waist = plus(hip, pelvis.up, BONES_CM.lowerSpine);
  const collar = plus(waist, chest.up, BONES_CM.upperSpine);

  const arm = (index: 0 | 1, side: 1 | -1): SolvedLimb => {
    const root = plus(plus(collar, chest.right, side * HALF_WIDTH_CM.shoulders), chest.up, value('shrugCm'));
    return solveLimb(
      { part: 'arm', side, root, right: chest.right },
      sidesOf(from.arms)[index],
      sidesOf(to.arms)[index],
      share,
    );
  };
  const leg = (index: 0 | 1, side: 1 | -1): Leg => {
    const keys = [sidesOf(from.legs)[index], sidesOf(to.legs)[index]] as const;
    const root = plus(hip, pelvis.right, side * HALF_WIDTH_CM.hips);
    const solved = solveLimb({ part: 'leg', side, root, right: pelvis.right }, ...keys, share);
    return { ...solved, ...footAxes(solved, ...keys, share) };
  };
  const head = plus(plus(plus(collar, chest.up, 9), face.up, 13), face.front, 1.5);
  return {
    hip,
    waist,
    collar,
    head,
    pelvis,
    chest,
    face,
    arms: [arm(0, 1), arm(1, -1)],
    legs: [leg(0, 1), leg(1, -1)],
    gear: value('gear'),
  };
}

/** Where the hips go so that the anchor is at its place. `loose` is the same figure with its hips at the origin. */
function hipFor(anchor: Pose['anchor'], place: Vec, loose: Skeleton): Vec {
  if (anchor === 'hips') return place;
  if (anchor === 'shoulders') return minus(place, [loose.collar[0], loose.collar[1], 0]);
  return plus(place, scaled(UP, -Math.min(...loose.legs.map(soleHeightCm))));
}

const placeOf = (pose: Pose): Vec => [pose.x, pose.y, pose.sidewaysCm ?? 0];

/** The figure `share` of the way from one key pose to the next. */
export function solveSkeleton(from: Pose, to: Pose = from, share = 0): Skeleton {
  const hip =
    from.anchor === to.anchor
      ? hipFor(from.anchor, between(placeOf(from), placeOf(to), share), assemble(ORIGIN, from, to, share))
      : between(solveSkeleton(from).hip, solveSkeleton(to).hip, share);
  return assemble(hip, from, to, share);
}
