import { draw, type Drawings, type Staging } from '../figure/drawing';
import { flat, hips, pitched, pointed, soles, swing, type Limb, type Limbs, type Pose } from '../figure/pose';
import { cosDeg, sinDeg } from '../figure/vector';
import { COLOURS } from '../paint/palette';
import { slab } from '../paint/shapes';
import { fixed } from '../props/fixed';
import { stride } from './stances';

const DRILL: Staging = { view: 14, loop: 'cycle' };
const SUPPORT = pitched(swing(0, -4), 25);

/** The right arm is forward by `degrees` and the left back. */
const pumping = (degrees: number): Limbs => [
  swing(degrees - 10, degrees + 82),
  swing(-degrees - 10, 82 - degrees),
];

/** A running stride from the right foot's push. `effort` widens it. */
const running = (effort: number, lean: number): Pose[] =>
  stride(
    soles(0, 0, lean, pumping(38 * effort), [
      pointed(swing(-20 * effort, -32 * effort), 28),
      swing(48 * effort, -22),
    ]),
    soles(0, 7 * effort, lean, pumping(30 * effort), [
      pointed(swing(-22 * effort, -70 * effort), 28),
      swing(38 * effort, 10),
    ]),
    soles(0, 0, lean, pumping(0), [pointed(swing(6, -88 * effort), 25), pitched(swing(22, -16), 0)]),
  );

const marching = (clearance: number, lifted: Limb): Pose =>
  soles(0, clearance, 2, pumping(-38), [lifted, SUPPORT]);
const level = soles(0, 0, 2, pumping(0), pitched(swing(10, -10), 12));
const sideways = (right: Limb, left: Limb, roll: number): Pose =>
  hips(0, 89, 4, swing(20, 50, 62), [right, left], { roll, twist: -roll });
const HILL_DEGREES = 14;
const hill = fixed(
  slab([-95, 4, 0], [75, 4 + 170 * (sinDeg(HILL_DEGREES) / cosDeg(HILL_DEGREES)), 0], 5, 60, COLOURS.frame),
);
const uphill = (pose: Pose, index: number): Pose => ({ ...pose, y: pose.y + (index % 3 === 2 ? 32 : 20) });

export const RUN: Drawings = {
  running: draw([], running(1, 6), { ...DRILL, seconds: 0.9, stills: [0, 4] }),
  strides: draw([], running(1.45, 9), { ...DRILL, seconds: 0.8, stills: [0, 4] }),
  'hill-sprint': draw([hill], running(1.4, 22).map(uphill), {
    ...DRILL,
    view: 6,
    seconds: 0.8,
    stills: [0, 3],
  }),
  'a-skip': draw([], stride(level, marching(7, pointed(swing(90, -4), -10))), { ...DRILL, stills: [0, 1] }),
  'b-skip': draw([], stride(marching(6, swing(92, 0)), marching(3, swing(72, 66)), level), {
    ...DRILL,
    seconds: 1.5,
    stills: [0, 1],
  }),
  'high-knees': draw([], stride(marching(3, pointed(swing(108, -8), 30))), {
    ...DRILL,
    view: 30,
    seconds: 0.7,
  }),
  'butt-kicks': draw([], stride(marching(2, pointed(swing(-4, -148), 35))), { ...DRILL, seconds: 0.7 }),
  bounding: draw(
    [],
    stride(
      soles(0, 0, 12, pumping(0), [pitched(swing(22, -20), 0), swing(0, -85)]),
      soles(0, 28, 8, pumping(62), [pointed(swing(-40, -52), 40), swing(86, 4)]),
    ),
    { ...DRILL, seconds: 1.5, stills: [0, 1] },
  ),
  'pogo-hops': draw(
    [],
    [
      soles(0, 0, 0, swing(-14, 70), pitched(swing(8, -8), 14)),
      soles(0, 16, 0, swing(8, 100), pitched(swing(0, -1), 30)),
    ],
    { view: 20, seconds: 0.3 },
  ),
  carioca: draw(
    [],
    [
      sideways(flat(0, 30), flat(0, 30), 0),
      sideways(flat(-10, -4), flat(16, -12), 28),
      sideways(flat(0, 30), flat(0, 30), 0),
      sideways(flat(12, -4), flat(-14, -12), -28),
      sideways(flat(0, 30), flat(0, 30), 0),
    ],
    { view: 80, loop: 'cycle', seconds: 1.5, stills: [0, 1] },
  ),
};
