import type { Prop } from '../figure/drawing';
import { FORWARD, RIGHT, UP, cosDeg, plus, sinDeg, type Vec } from '../figure/vector';
import { COLOURS, type Colour } from '../paint/palette';
import { disc, hoop, rod, slab, tube, type Shape } from '../paint/shapes';

export const BENCH_HEIGHT_CM = 43;
export const BAR_HEIGHT_CM = 222;

export const fixed =
  (...shapes: (Shape | Shape[])[]): Prop =>
  () =>
    shapes.flat();

/** An upright with a foot across the floor. */
export const post = (x: number, height: number, z = 0): Shape[] => [
  rod([x, 0, z], [x, height, z]),
  rod([x, 2, z - 18], [x, 2, z + 18], 2.2),
];

export const bench = (fromX: number, toX: number, z = 0, height = BENCH_HEIGHT_CM): Prop =>
  fixed(
    slab([fromX, height - 3.5, z], [toX, height - 3.5, z], 7, 28),
    post(fromX + 10, height - 6, z),
    post(toX - 10, height - 6, z),
  );

/** A bench that stands across the scene. */
export const crossBench = (x: number, height = BENCH_HEIGHT_CM): Prop =>
  fixed(
    slab([x - 15, height - 3.5, 0], [x + 15, height - 3.5, 0], 7, 96),
    [38, -38].map((z) => slab([x, 0, z], [x, height - 6, z], 22, 4, COLOURS.frame)),
  );

/** A pad along the trunk of a figure with its hips at x, y: behind it, or at its chest if `offset` is negative. */
export function trunkPad(x: number, y: number, lean: number, length = 78, offset = 15): Shape {
  const up: Vec = [sinDeg(lean), cosDeg(lean), 0];
  const start = plus([x, y, 0], [-cosDeg(lean), sinDeg(lean), 0], offset);
  return slab(plus(start, up, offset > 0 ? -6 : 8), plus(start, up, length), 7, 28);
}

/** A seat for hips at x = 0, with a backrest at `lean`. */
export const seat = (lean: number, backLength = 78): Prop =>
  fixed(
    slab([-14, BENCH_HEIGHT_CM - 3.5, 0], [26, BENCH_HEIGHT_CM - 3.5, 0], 7, 30),
    trunkPad(0, 54, lean, backLength),
    post(10, 37),
    post(40 * sinDeg(lean) - 19 * cosDeg(lean), 54 + 40 * cosDeg(lean) + 19 * sinDeg(lean)),
  );

export const block = (fromX: number, toX: number, height: number, colour: Colour = COLOURS.wood): Prop =>
  fixed(slab([fromX, height / 2, 0], [toX, height / 2, 0], height, 60, colour));

/** A wall whose face is at `x`, on the far side of it from the origin. */
export const wall = (x: number, height = 190): Prop =>
  fixed(slab([x + Math.sign(x) * 3, 0, 0], [x + Math.sign(x) * 3, height, 0], 6, 90, COLOURS.pad));

export const highBar = (height = BAR_HEIGHT_CM): Prop =>
  fixed(
    rod([0, height, -66], [0, height, 66], 1.8, COLOURS.steel),
    [66, -66].map((z) => rod([0, 0, z], [0, height + 6, z], 2.6)),
  );

export const parallelBars = (height: number): Prop =>
  fixed(
    ...[27, -27].map((z) =>
      tube(
        [
          [-32, 0, z],
          [-32, height, z],
          [32, height, z],
          [32, 0, z],
        ],
        2.2,
      ),
    ),
  );

export const rings =
  (strapTop: number, anchorX = 0): Prop =>
  ({ arms }) =>
    arms.flatMap(({ end, side }) => [
      hoop(plus(end, UP, 8), RIGHT, 9, 1.8, COLOURS.wood),
      rod(plus(end, UP, 17), [anchorX, strapTop, side * 25], 1.1),
    ]);

export const climbingRope = fixed(rod([18, 4, 0], [18, 290, 0], 2.2, COLOURS.wood));

export const rackPins = (height: number): Prop =>
  fixed(
    ...[52, -52].map((z) => [
      rod([-30, 0, z], [-30, 150, z]),
      rod([-30, height, z], [40, height, z], 2),
      rod([40, 0, z], [40, height + 2, z]),
    ]),
  );

export const smithRails = (x: number, height: number): Prop =>
  fixed(
    tube([
      [x, 2, 54],
      [x, height, 54],
      [x, height, -54],
      [x, 2, -54],
    ]),
    [54, -54].map((z) => rod([x - 30, 2, z], [x + 30, 2, z])),
  );

export const wallTarget = fixed(
  rod([84, 0, 0], [84, 285, 0], 3),
  disc([79, 272, 0], FORWARD, 17, 3, COLOURS.steel),
);

export function sledAt(x: number): Shape[] {
  const runner = (z: number): Shape[] => [
    ...tube([
      [x - 8, 3, z],
      [x + 58, 3, z],
      [x + 66, 9, z],
    ]),
    rod([x, 3, z], [x, 100, z], 2.2, COLOURS.steel),
  ];
  const centre: Vec = [x + 32, 8, 0];
  return [
    ...runner(24),
    ...runner(-24),
    slab([x, 6, 0], [x + 56, 6, 0], 3, 48, COLOURS.frame),
    rod(centre, plus(centre, UP, 44), 2.4, COLOURS.steel),
    ...[5, 13, 21].map((height) => disc(plus(centre, UP, height), UP, 22 - height / 8, 6.5)),
  ];
}
