import type { Prop } from '../figure/drawing';
import type { SolvedLimb } from '../figure/limb';
import type { Skeleton } from '../figure/skeleton';
import {
  FORWARD,
  RIGHT,
  UP,
  between,
  clamp,
  cosDeg,
  cross,
  heading,
  minus,
  plus,
  scaled,
  sinDeg,
  squareTo,
  unit,
  withZ,
  type Vec,
} from '../figure/vector';
import { COLOURS } from '../paint/palette';
import { capsule, curve, disc, hoop, rod, sphere, tube, type Shape } from '../paint/shapes';

export const PLATE_RADIUS_CM = 22.5;

export type Place = (figure: Skeleton) => Vec;
export const bothHands: Place = ({ arms }) => between(arms[0].end, arms[1].end);
export const rightHand: Place = ({ arms }) => arms[0].end;
export const leftHand: Place = ({ arms }) => arms[1].end;

type Hands = 'each' | 'right' | 'left';
const armsOf = ({ arms }: Skeleton, hands: Hands): readonly SolvedLimb[] =>
  hands === 'each' ? arms : [arms[hands === 'right' ? 0 : 1]];
const forearmOf = (arm: SolvedLimb): Vec => heading(arm.joint, arm.end);

function loadedBar(centre: Vec, plateRadius: number, halfSpan: number): Shape[] {
  return [
    rod(withZ(centre, -halfSpan), withZ(centre, halfSpan), 1.6, COLOURS.steel),
    ...[1, -1].flatMap((side) => [
      disc(withZ(centre, side * halfSpan), RIGHT, plateRadius, 6),
      disc(withZ(centre, side * (halfSpan + 5)), RIGHT, 2.8, 22, COLOURS.steel),
    ]),
  ];
}

export const barbellAt =
  (place: Place): Prop =>
  (figure) =>
    loadedBar(place(figure), PLATE_RADIUS_CM, 70);
export const barbell = barbellAt(bothHands);
export const lightBarbell: Prop = (figure) => loadedBar(bothHands(figure), 15, 66);
export const curlBar: Prop = (figure) => loadedBar(bothHands(figure), 12, 46);

export const trapBar: Prop = (figure) => {
  const centre = bothHands(figure);
  const corner = (x: number, z: number): Vec => plus(centre, [x, 0, z]);
  const hexagon = [
    corner(0, 52),
    corner(30, 22),
    corner(30, -22),
    corner(0, -52),
    corner(-30, -22),
    corner(-30, 22),
    corner(0, 52),
  ];
  const sleeves = [1, -1].flatMap((side) => [
    rod(corner(0, side * 52), corner(0, side * 84), 2.6, COLOURS.steel),
    disc(corner(0, side * 68), RIGHT, PLATE_RADIUS_CM, 6),
    rod(corner(-24, side * 28), corner(24, side * 28), 1.6, COLOURS.steel),
  ]);
  return [...tube(hexagon, 1.8, COLOURS.steel), ...sleeves];
};

/** A barbell with one end on the floor at `pivotX`. */
export const landmine =
  (pivotX: number, place: Place, plateOffsetCm: number): Prop =>
  (figure) => {
    const pivot: Vec = [pivotX, 4, place(figure)[2]];
    const axis = heading(pivot, place(figure));
    const plate = plus(place(figure), axis, plateOffsetCm);
    return [
      rod(pivot, plus(place(figure), axis, Math.max(4, plateOffsetCm + 12)), 2, COLOURS.steel),
      disc(plate, axis, 17, 7),
      disc(pivot, UP, 10, 8),
    ];
  };

function dumbbellAlong(centre: Vec, axis: Vec): Shape[] {
  return [
    disc(centre, axis, 1.6, 20, COLOURS.steel),
    ...[1, -1].map((end) => disc(plus(centre, axis, end * 11), axis, 7, 8)),
  ];
}

const GRIPS = {
  across: (arm: SolvedLimb) => squareTo(forearmOf(arm), RIGHT),
  neutral: (arm: SolvedLimb) => unit(cross(RIGHT, forearmOf(arm))),
  lengthwise: () => FORWARD,
};

export const dumbbells =
  (grip: keyof typeof GRIPS, hands: Hands = 'each'): Prop =>
  (figure) =>
    armsOf(figure, hands).flatMap((arm) => dumbbellAlong(arm.end, GRIPS[grip](arm)));

/** One dumbbell that hangs by its end from both hands. */
export const cuppedDumbbell: Prop = (figure) => dumbbellAlong(plus(bothHands(figure), UP, -5), UP);

function kettlebellFrom(grip: Vec, hang: Vec, across: Vec): Shape[] {
  return [
    hoop(plus(grip, hang, 6.5), unit(cross(hang, across)), 7.5, 1.7, COLOURS.frame),
    sphere(plus(grip, hang, 18), 10.5, COLOURS.iron),
  ];
}

/** A bell continues a forearm that points down or ahead, and rests on the back of one that points up. */
export const kettlebells =
  (hands: Hands): Prop =>
  (figure) =>
    armsOf(figure, hands).flatMap((arm) => {
      const forearm = forearmOf(arm);
      const racked = clamp((forearm[1] - 0.25) * 2, 0, 1);
      const resting = plus(scaled(forearm, -0.7), [-0.25, 0, arm.side * 0.75]);
      return kettlebellFrom(arm.end, unit(between(forearm, resting, racked)), racked > 0.5 ? FORWARD : RIGHT);
    });

/** One bell in both hands, hanging the given way or else in line with the arms. */
export const sharedKettlebell =
  (hang?: Vec): Prop =>
  (figure) =>
    kettlebellFrom(bothHands(figure), unit(hang ?? withZ(forearmOf(figure.arms[0]), 0)), RIGHT);

/** A medicine ball between the hands, or `gear` centimetres above them. */
export const medicineBall: Prop = (figure) => {
  const centre = plus(bothHands(figure), [Math.max(0, figure.gear) * 0.6 + 3, figure.gear + 2, 0]);
  return [sphere(centre, 16, COLOURS.iron), hoop(centre, RIGHT, 15.6, 0.9, COLOURS.steel)];
};

export const sandbag =
  (place: Place, axis: Vec = RIGHT, halfLength = 24): Prop =>
  (figure) => [
    capsule(
      plus(place(figure), axis, -halfLength),
      plus(place(figure), axis, halfLength),
      12.5,
      COLOURS.wood,
    ),
  ];

export const handle =
  (halfWidth: number): Prop =>
  (figure) => [disc(bothHands(figure), RIGHT, 1.7, halfWidth * 2, COLOURS.steel)];

export const band =
  (from: Place, to: Place): Prop =>
  (figure) => [capsule(from(figure), to(figure), 1.6, COLOURS.band)];

/** `gear` is the rope's angle: 0 under the feet, 180 overhead. */
export const jumpRope: Prop = (figure) => {
  const [right, left] = [rightHand(figure), leftHand(figure)];
  const reach = scaled([-sinDeg(figure.gear), -cosDeg(figure.gear), 0], 102);
  const path = (share: number): Vec =>
    plus(plus(bothHands(figure), minus(right, left), cosDeg(share * 180) / 2), reach, sinDeg(share * 180));
  return [curve(path, 1.1, COLOURS.band)];
};

export const battleRopes: Prop = ({ arms, gear }) =>
  arms.map(({ end, side }) => {
    const wave = (share: number): number => side * 20 * sinDeg(share * 180) * cosDeg(share * 620 - gear);
    return curve((share) => plus(between(end, [175, 6, 0], share), UP, wave(share)), 2.4, COLOURS.wood);
  });

export const abWheel: Prop = (figure) => [disc(bothHands(figure), RIGHT, 11, 6), ...handle(17)(figure)];

/** A short bar that the wrists roll from `gear` degrees below level to above it. */
export const fingertipBar: Prop = (figure) => {
  const reach: Vec = [8 * cosDeg(figure.gear), 8 * sinDeg(figure.gear), 0];
  const fingers = figure.arms.map(({ end }) => capsule(end, plus(end, reach), 3.6, COLOURS.skin));
  return [...fingers, ...loadedBar(plus(bothHands(figure), reach), 10, 46)];
};
