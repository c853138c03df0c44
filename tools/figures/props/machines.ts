import type { Prop } from '../figure/drawing';
import type { Skeleton } from '../figure/skeleton';
import { RIGHT, UP, between, cosDeg, cross, heading, plus, sinDeg, withZ, type Vec } from '../figure/vector';
import { COLOURS } from '../paint/palette';
import { capsule, disc, hoop, rod, slab, sphere, tube, type Shape } from '../paint/shapes';
import { fixed, post } from './fixed';
import { bothHands, type Place } from './held';

export function weightStack(x: number, z = 0, height = 150): Shape[] {
  const plates = [0, 1, 2, 3, 4, 5].map((plate) =>
    slab([x - 9, 10 + plate * 8, z], [x + 9, 10 + plate * 8, z], 6, 24, COLOURS.iron),
  );
  return [
    ...plates,
    ...tube(
      [
        [x, 2, z - 15],
        [x, height, z - 15],
        [x, height, z + 15],
        [x, 2, z + 15],
      ],
      2.2,
    ),
    rod([x, 50, z], [x, height, z], 0.7, COLOURS.steel),
  ];
}

/** A weight stack at x, z, with a pulley whose cable runs to each of `ends`. */
export const cableStation =
  (x: number, z: number, pulley: Vec, ...ends: Place[]): Prop =>
  (figure) => [
    ...weightStack(x, z, Math.max(190, pulley[1])),
    rod([x, pulley[1], z - 15], [x, pulley[1], z + 15], 2.2),
    rod([x, pulley[1], z], pulley, 2.2),
    sphere(pulley, 4.5, COLOURS.steel),
    ...ends.map((end) => rod(pulley, end(figure), 0.9, COLOURS.steel)),
  ];

export const roller = (centre: Vec, radius = 6): Shape =>
  disc(withZ(centre, 0), RIGHT, radius, 44, COLOURS.pad);

/** A padded lever that turns at the knee: on the front of the ankles (1) or behind them (-1). */
export const ankleLever =
  (face: 1 | -1): Prop =>
  ({ legs: [leg] }) => {
    const pad = plus(between(leg.joint, leg.end, 0.86), cross(RIGHT, heading(leg.joint, leg.end)), face * 10);
    return [
      roller(pad),
      rod(withZ(pad, -23), withZ(leg.joint, -23), 2.2),
      disc(withZ(leg.joint, -23), RIGHT, 7, 4),
    ];
  };

/** A grip in each hand on a lever from `pivot`, which is mirrored for the left. */
export const handLevers =
  (pivot: Vec): Prop =>
  ({ arms }) => [
    rod(pivot, withZ(pivot, -pivot[2])),
    ...arms.flatMap(({ end, side }) => [
      disc(end, UP, 1.9, 20, COLOURS.steel),
      rod(plus(end, UP, pivot[1] > end[1] ? 9 : -9), withZ(pivot, side * pivot[2]), 2.2),
    ]),
  ];

/** Pads outside the knees (1) or between them (-1). */
export const kneePads =
  (face: 1 | -1): Prop =>
  ({ legs }) =>
    legs.flatMap(({ joint, end, side }) => {
      const pad = plus(joint, [-3, 0, side * face * 10]);
      return [
        capsule(plus(pad, UP, 5), plus(pad, UP, -13), 5.5, COLOURS.pad),
        ...tube([[10, 30, 0], plus(pad, UP, -16), plus(end, [6, -11, 0])], 2),
      ];
    });

export const shoulderPads: Prop = ({ arms, chest }) =>
  arms.map(({ root, side }) => {
    const top = plus(plus(root, chest.up, 11), RIGHT, -side * 2);
    return capsule(plus(top, chest.front, -12), plus(top, chest.front, 12), 5, COLOURS.pad);
  });

export const shins: Place = ({ legs }) => between(legs[0].joint, legs[0].end, 0.3);

/** The platform of an assisted pull-up and dip machine. */
export const kneelingPad: Prop = (figure) => {
  const pad = withZ(plus(shins(figure), UP, -9), 0);
  return [slab(plus(pad, [-20, 0, 0]), plus(pad, [20, 0, 0]), 7, 40), rod(pad, [58, pad[1], 0])];
};

export const legPressSled: Prop = ({ legs: [leg] }) => {
  const plate = withZ(plus(plus(leg.end, leg.instep, -10), leg.toe, 6), 0);
  const load = plus(plate, leg.instep, -20);
  return [
    slab(plus(plate, leg.toe, -24), plus(plate, leg.toe, 24), 4, 56, COLOURS.frame),
    rod(plate, load),
    disc(load, RIGHT, 2.5, 84, COLOURS.steel),
    ...[34, -34].map((z) => disc(withZ(load, z), RIGHT, 17, 6)),
  ];
};

export const rower: Prop = (figure) => [
  slab([-62, 24, 0], [78, 24, 0], 6, 9, COLOURS.steel),
  ...post(-58, 22),
  ...post(92, 30),
  disc([98, 44, 0], RIGHT, 24, 18),
  slab([46, 10, 0], [66, 36, 0], 3, 34, COLOURS.frame),
  slab([figure.hip[0] - 14, 30, 0], [figure.hip[0] + 14, 30, 0], 5, 28),
  rod([82, 58, 0], bothHands(figure), 0.9, COLOURS.steel),
  disc(bothHands(figure), RIGHT, 1.8, 50, COLOURS.steel),
  rod([92, 60, 0], [76, 92, 0], 1.6),
  slab([75, 88, 0], [77, 104, 0], 3, 16),
];

export const skiErg: Prop = ({ arms }) => [
  slab([72, 0, 0], [72, 212, 0], 7, 12, COLOURS.frame),
  rod([66, 212, -24], [66, 212, 24], 4),
  disc([72, 32, 0], [1, 0, 0], 25, 18),
  slab([64, 128, 0], [64, 146, 0], 4, 17),
  ...arms.map(({ end, side }) => rod([66, 212, side * 22], end, 0.9, COLOURS.steel)),
];

export const CRANK = { x: 0, y: 30, armCm: 17 };
export const pedalAt = (degrees: number): Vec => [
  CRANK.x + CRANK.armCm * sinDeg(degrees),
  CRANK.y + CRANK.armCm * cosDeg(degrees),
  0,
];

/** `gear` is the right crank's angle from the top. */
function cranks({ gear }: Skeleton): Shape[] {
  const axle: Vec = [CRANK.x, CRANK.y, 0];
  return [
    disc(withZ(axle, 4), RIGHT, 9, 1.5, COLOURS.steel),
    ...[1, -1].flatMap((side) => {
      const pedal = pedalAt(gear + 90 - side * 90);
      return tube(
        [withZ(axle, side * 6), withZ(pedal, side * 6), withZ(pedal, side * 15)],
        1.4,
        COLOURS.steel,
      );
    }),
  ];
}

const saddle = (x: number, y: number): Shape => capsule([x - 9, y, 0], [x + 12, y, 0], 4.5, COLOURS.pad, 2.5);

export const bicycle: Prop = (figure) => {
  const [axle, rear, front, cluster, head]: [Vec, Vec, Vec, Vec, Vec] = [
    [0, 30, 0],
    [-41, 35, 0],
    [60, 35, 0],
    [-15, 78, 0],
    [42, 84, 0],
  ];
  return [
    ...[rear, front].flatMap((hub) => [
      hoop(hub, RIGHT, 32.5, 2.4, COLOURS.iron),
      disc(hub, RIGHT, 3, 10, COLOURS.steel),
    ]),
    ...tube([[-19, 90, 0], axle, rear, cluster, head, axle], 2.1, COLOURS.steel),
    ...tube([front, [40, 91, 0], [50, 93, 0]], 2, COLOURS.steel),
    ...[19, -19].flatMap((z) =>
      tube(
        [
          [50, 93, 0],
          [50, 93, z],
          [60, 92, z],
          [63, 84, z],
          [54, 78, z],
        ],
        1.6,
        COLOURS.pad,
      ),
    ),
    saddle(-20, 91),
    ...cranks(figure),
  ];
};

export const aeroBars = fixed(
  [7, -7].flatMap((z) =>
    tube(
      [
        [42, 96, z],
        [70, 97, z],
        [76, 105, z],
      ],
      1.6,
      COLOURS.pad,
    ),
  ),
);

export const airBike: Prop = (figure) => [
  hoop([52, 38, 0], RIGHT, 32, 2.4, COLOURS.frame),
  ...[0, 45, 90, 135].map((turn) => {
    const blade: Vec = [sinDeg(turn + figure.gear), cosDeg(turn + figure.gear), 0];
    return slab(plus([52, 38, 0], blade, -29), plus([52, 38, 0], blade, 29), 7, 4, COLOURS.iron);
  }),
  ...tube(
    [
      [-20, 88, 0],
      [0, 30, 0],
      [52, 38, 0],
      [70, 3, 0],
      [-36, 3, 0],
      [0, 30, 0],
    ],
    3,
  ),
  saddle(-21, 91),
  ...cranks(figure),
  ...figure.arms.map(({ end, side }) => rod([36, 44, side * 22], plus(end, UP, 6), 1.9, COLOURS.steel)),
];

export const rightAnkle: Place = ({ legs }) => legs[0].end;
