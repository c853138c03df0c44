import {
  at,
  by,
  flat,
  hips,
  mirrored,
  pitched,
  pointed,
  shoulders,
  soles,
  swing,
  toes,
  type Limb,
  type Limbs,
  type Pose,
  type Posture,
} from '../figure/pose';
import { RIGHT, cosDeg, rotated, sinDeg, type Vec } from '../figure/vector';
import { BAR_HEIGHT_CM } from '../props/fixed';

const STANDING_HIP_CM = 92.9;
const STRAIGHT_LEG_CM = 84.9;

/** A hand placed from its shoulder along the axes of a trunk at `lean`. */
export function onTrunk(lean: number, front: number, up: number, out: number, elbow: Vec): Limb {
  const [x, y] = rotated([front, up, 0], RIGHT, -lean);
  return by(x, y, out, rotated(elbow, RIGHT, -lean));
}

export const backRack = (lean = 0): Limb => onTrunk(lean, -10, 4, 19, [-0.5, -1, 0.3]);
export const frontRack = (lean = 0): Limb => onTrunk(lean, 9, 5, 11, [1, -0.4, 0]);
export const bellRack = (lean = 0): Limb => onTrunk(lean, 19, -3, -7, [0, -1, 0.1]);
export const atChest = (lean = 0): Limb => onTrunk(lean, 24, -6, -11, [0, -1, 0.2]);
export const onHips = (lean = 0): Limb => onTrunk(lean, 3, -40, 1, [-0.5, 0, 1]);
export const behindHead = (lean = 0): Limb => onTrunk(lean, -3, 21, -7, [0.7, 0, 1]);
export const hanging = (ahead = 0, out = 5): Limb => by(ahead, -60, out);

export const LOOSE = swing(0, 8, 7);
export const ARMS_AHEAD = swing(88, 90);
export const ARMS_BACK = swing(-65, -55, 8);
export const AT_THIGHS = hanging(14);
export const AT_SHOULDERS = by(14, 2, 9, [0.5, -1, 0.2]);
export const OVERHEAD = by(-1, 60, 9, [1, 0, 0.7]);
export const WIDE_OVERHEAD = by(-4, 53, 29, [0.3, -1, 1]);
export const SQUAT_FEET = flat(0, 17, 0, 15);
export const PLANK_FEET = toes(0, 80);

export const stand = (arms: Limbs, legs: Limbs = flat(0), posture?: Posture): Pose =>
  hips(0, STANDING_HIP_CM, 0, arms, legs, posture);
export const standAt = (x: number, arms: Limbs, height = 0): Pose =>
  hips(x, STANDING_HIP_CM + height, 0, arms, flat(x, 12, height));
export const onTiptoe = (arms: Limbs, posture?: Posture): Pose =>
  hips(3, 102, -5, arms, toes(13, 40, 12), posture);
export const squat = (arms: Limbs, legs: Limbs = SQUAT_FEET): Pose =>
  hips(-24, 44, 35, arms, legs, { nod: -20 });
export const uprightSquat = (arms: Limbs): Pose => hips(-16, 41, 20, arms, SQUAT_FEET, { nod: -12 });
export const quarterSquat = (arms: Limbs, lean = 12): Pose => hips(-12, 76, lean, arms, SQUAT_FEET);
export const hinge = (arms: Limbs, lean = 68, legs: Limbs = flat(0, 14)): Pose =>
  hips(-26, 83, lean, arms, legs, { nod: -18 });
export const offTheFloor = (arms: Limbs = hanging(-3), shoulderY = 82): Pose =>
  shoulders(13, shoulderY, 60, arms, flat(0), { nod: -22 });
export const seated = (arms: Limbs, lean = -5, posture?: Posture): Pose =>
  hips(0, 53, lean, arms, flat(44, 17), posture);
export const onBench = (arms: Limbs): Pose => shoulders(0, 55, -90, arms, flat(86, 23));
export const onFloor = (arms: Limbs, legs: Limbs = flat(52), posture?: Posture): Pose =>
  hips(0, 11, -90, arms, legs, posture);

const SPLIT_FEET: Limbs = [flat(42), toes(-52, 70)];
export const splitStance = (arms: Limbs): Pose => hips(-2, 79, 3, arms, SPLIT_FEET);
export const lungeBottom = (arms: Limbs, posture?: Posture): Pose =>
  hips(-2, 52, 4, arms, SPLIT_FEET, posture);
export const forwardLunge = (arms: Limbs): Pose[] => [
  standAt(-65, arms),
  hips(-42, 88, 3, arms, [pitched(at(-5, 26, 12), 0), toes(-52, 15, 12)]),
  lungeBottom(arms),
];

/** A body in one line from pinned ankles to the head. */
export function inLine(feet: Limb, lean: number, arms: Limbs, posture?: Posture): Pose {
  const [x = 0, y = 0] = feet.kind === 'swung' ? [] : feet.target;
  return hips(
    x + STRAIGHT_LEG_CM * sinDeg(lean),
    y + STRAIGHT_LEG_CM * cosDeg(lean),
    lean,
    arms,
    feet,
    posture,
  );
}

export const PUSH_UP_HANDS = at(125, 4, 26, 35);
export const highPlank = (arms: Limbs = PUSH_UP_HANDS): Pose => inLine(PLANK_FEET, 71.4, arms);
export const lowPlank = (arms: Limbs = PUSH_UP_HANDS): Pose => inLine(PLANK_FEET, 89, arms, { nod: -10 });

export const KNEELING = pointed(swing(0, -92), 72);
export const allFours = (arms: Limbs = at(48, 4), legs: Limbs = KNEELING, posture?: Posture): Pose =>
  hips(0, 49, 74, arms, legs, posture);

export const barGrip = (z: number, elbowOut = 0.7): Limb => at(0, BAR_HEIGHT_CM, z, [0.5, -1, elbowOut]);
export const DANGLING = pointed(swing(3, -8), 35);
export const barHang = (grip: Limb, legs: Limbs = DANGLING): Pose => shoulders(0, 163.5, 0, grip, legs);

/** Two steps from the poses of one. */
export const stride = (...step: Pose[]): Pose[] => [...step, ...step.map(mirrored), ...step.slice(0, 1)];

export const walk = (arms: Limbs, lean = 2): Pose[] =>
  stride(
    soles(0, 0, lean, arms, [swing(24, 20), pointed(swing(-14, -32), 0)]),
    soles(0, 0, lean, arms, [pitched(swing(4, -2), 0), swing(18, -38)]),
  ).map((pose) => ({ ...pose, arms }));

/** From the floor at the push-up's hands to standing over them. */
export const burpeeRise = (hands: Limb = PUSH_UP_HANDS): Pose[] => [
  lowPlank(hands),
  hips(78, 72, 104, hands, pitched(at(36, 28, 14), 55)),
  hips(72, 52, 80, hands, flat(98, 17, 0, 25), { nod: -20 }),
];

/** Onto a box 45 cm high. */
export const stepUp = (arms: Limbs): Pose[] => [
  hips(2, 91, 14, arms, [flat(42, 12, 45), flat(-4)]),
  hips(22, 112, 20, arms, [flat(42, 12, 45), at(-4, 42, 12)]),
  hips(42, 137.9, 0, arms, [flat(42, 12, 45), swing(70, -10)]),
];
