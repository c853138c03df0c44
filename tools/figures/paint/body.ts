import type { BuiltInExercise } from '@multisport/shared/exercises';
import type { Muscle } from '@multisport/shared/records';
import type { SolvedLimb } from '../figure/limb';
import { BONES_CM } from '../figure/pose';
import { ballOf, heelOf, type Leg, type Skeleton } from '../figure/skeleton';
import { between, clamp, cosDeg, cross, heading, plus, unit, type Vec } from '../figure/vector';
import { COLOURS, type Colour } from './palette';
import {
  POINTS_PER_RING,
  capsule,
  ringAround,
  rounded,
  smoothed,
  sphere,
  turnedRings,
  type Profile,
  type Shape,
} from './shapes';

type Worked = Pick<BuiltInExercise, 'muscleGroups' | 'secondaryMuscles'>;
type Tint = (...muscles: Muscle[]) => Colour;
/** The muscles under a patch of skin. `facing` is 1 at the front and -1 at the back. */
type MuscleMap = (alongCm: number, facing: number) => Muscle[];

/** Height above the hips, half depth and half width. */
const TRUNK = smoothed([
  [-11, 0, 0],
  [-10, 8, 12],
  [0, 12, 17.5],
  [10, 10, 15],
  [20, 9, 13],
  [30, 11, 15.5],
  [41, 13, 18.5],
  [50, 10.5, 19],
  [55, 6, 10],
  [58, 0, 0],
]);

const outline = (...rows: number[][]): Profile =>
  rounded(smoothed(rows).map(([along = 0, radius = 0]) => [along, radius]));
const THIGH = outline([0, 9], [14, 9.2], [32, 7], [43, 5.6]);
const SHIN = outline([0, 5.5], [12, 6.6], [30, 3.9], [42, 3.4]);
const UPPER_ARM = outline([0, 6.4], [8, 5.4], [16, 5.5], [30, 4]);
const FOREARM = outline([0, 4], [8, 4.7], [24, 2.8], [27, 2.8]);
const HEAD = outline([-2.5, 8.6], [2.5, 9.6]);

const trunkMuscles: MuscleMap = (along, facing) => {
  if (along < 9) return facing < 0.35 ? ['glutes'] : ['hips'];
  if (along < 31) return facing > (along < 22 ? -0.3 : 0.3) ? ['core'] : ['back'];
  if (facing < 0.3) return facing < 0 ? ['back'] : ['back', 'chest'];
  return along < 50 ? ['chest'] : [];
};
// A muscle's patch wraps past the side of its limb, so that it shows from the front and from behind.
const thighMuscles: MuscleMap = (along, facing) => {
  if (along < 9) return facing < 0.45 ? ['glutes'] : ['hips'];
  if (along > 39) return [];
  if (facing < 0.4) return facing < -0.3 ? ['hamstrings'] : ['hamstrings', 'quads'];
  return along < 15 ? ['quads', 'hips'] : ['quads'];
};
const shinMuscles: MuscleMap = (along, facing) =>
  along > 3 && along < 30 && facing < 0.75 ? ['calves'] : [];
const upperArmMuscles: MuscleMap = (along, facing) => {
  if (along < 9) return ['shoulders'];
  if (along > 28) return [];
  return facing > 0 ? ['biceps'] : ['triceps'];
};
const forearmMuscles: MuscleMap = (along) => (along > 2 && along < 22 ? ['forearms'] : []);

const facingOf = (point: number): number => cosDeg((360 * (point + 0.5)) / POINTS_PER_RING);

function trunk({ hip, waist, pelvis, chest }: Skeleton, tint: Tint): Shape {
  const rings = TRUNK.map(([along = 0, depth = 0, width = 0]) => {
    const upper = clamp((along - 6) / 28, 0, 1);
    const centre = between(
      plus(hip, pelvis.up, along),
      plus(waist, chest.up, along - BONES_CM.lowerSpine),
      upper,
    );
    return ringAround(
      centre,
      unit(between(pelvis.front, chest.front, upper)),
      unit(between(pelvis.right, chest.right, upper)),
      depth,
      width,
    );
  });
  return { rings, colourAt: (ring, point) => tint(...trunkMuscles(TRUNK[ring]?.[0] ?? 0, facingOf(point))) };
}

function bone(from: Vec, to: Vec, hinge: Vec, profile: Profile, muscles: MuscleMap, tint: Tint): Shape {
  const axis = heading(from, to);
  return {
    rings: turnedRings(from, axis, profile, cross(hinge, axis)),
    colourAt: (ring, point) => tint(...muscles(profile[ring]?.[0] ?? 0, facingOf(point))),
  };
}

const arm = ({ root, joint, end, hinge }: SolvedLimb, tint: Tint): Shape[] => [
  bone(root, joint, hinge, UPPER_ARM, upperArmMuscles, tint),
  bone(joint, end, hinge, FOREARM, forearmMuscles, tint),
  sphere(end, 4.2, COLOURS.skin),
];

const leg = (limb: Leg, tint: Tint): Shape[] => [
  bone(limb.root, limb.joint, limb.hinge, THIGH, thighMuscles, tint),
  bone(limb.joint, limb.end, limb.hinge, SHIN, shinMuscles, tint),
  capsule(heelOf(limb), plus(ballOf(limb), limb.toe, 2), 4, COLOURS.shoe, 3),
  capsule(plus(limb.end, limb.instep, -1), ballOf(limb), 4, COLOURS.shoe, 3),
];

/** The hair and nose show which way the figure looks. */
function head({ head: centre, collar, chest, face }: Skeleton): Shape[] {
  const crown = unit(plus(face.up, face.front, -0.75));
  return [
    capsule(plus(collar, chest.up, 3), centre, 4.8, COLOURS.skin),
    { rings: turnedRings(centre, face.up, HEAD), colourAt: () => COLOURS.skin },
    sphere(plus(centre, crown, 3.2), 9.5, COLOURS.hair),
    sphere(plus(plus(centre, face.front, 8.7), face.up, -2), 1.9, COLOURS.skin),
  ];
}

export function bodyShapes(figure: Skeleton, worked: Worked): Shape[] {
  const tint: Tint = (...muscles) => {
    if (muscles.some((muscle) => worked.muscleGroups.includes(muscle))) return COLOURS.working;
    return muscles.some((muscle) => worked.secondaryMuscles.includes(muscle))
      ? COLOURS.helping
      : COLOURS.skin;
  };
  return [
    trunk(figure, tint),
    ...head(figure),
    ...figure.arms.flatMap((limb) => arm(limb, tint)),
    ...figure.legs.flatMap((limb) => leg(limb, tint)),
  ];
}
