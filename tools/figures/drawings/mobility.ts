import { draw, type Drawings, type Staging } from '../figure/drawing';
import {
  at,
  by,
  flat,
  hips,
  pitched,
  pointed,
  swing,
  toes,
  type Limb,
  type Limbs,
  type Pose,
} from '../figure/pose';
import { cosDeg, sinDeg } from '../figure/vector';
import { crossBench, wall } from '../props/fixed';
import { KNEELING, LOOSE, PLANK_FEET, allFours, inLine, onHips, stand } from './stances';

const HOLD: Staging = { view: 14, seconds: 1.6 };
const SHIN_DOWN = pointed(at(-58, 8, 10), 70);
const LEGS_OUT = pointed(at(0, 9, 10), 72);
const FOLDED = hips(2, 92, 128, at(48, 4, 20), flat(0), { curl: 22 });

const halfKneeling = (x: number, y: number, arms: Limbs): Pose => hips(x, y, 0, arms, [SHIN_DOWN, flat(40)]);
const couch = (lean: number, arms: Limb): Pose =>
  hips(0, 47, lean, arms, [pointed(swing(-22, -172), 72), flat(42)]);
const heelUp = (lean: number, arms: Limb): Pose =>
  hips(0, 92, lean, arms, [pitched(at(74, 51, 10), -62), flat(0)]);
const wallLean = (x: number, y: number, lean: number): Pose =>
  hips(x, y, lean, at(74, 132), [flat(-40), flat(24)]);
const pigeon = (lean: number, arms: Limb): Pose =>
  hips(0, 19, lean, arms, [pointed(at(26, 7, -18, [1, -0.25, 0.8]), 20), pointed(swing(-73, -90), 72)]);
const deepLunge = (arm: Limb, twist: number): Pose =>
  hips(0, 42, 78, [arm, at(50, 4, 8)], [flat(48, 34, 0, 15), toes(-80, 70)], { twist });
const legSwing = (degrees: number): Pose =>
  hips(
    0,
    92.9,
    -degrees / 14,
    [swing(-degrees / 2, 15 - degrees / 2), swing(0, 0, 70)],
    [swing(degrees, degrees - 8), flat(0, 8)],
  );
const circling = (step: number): Pose => stand(by(22 * sinDeg(step * 45), 22 * cosDeg(step * 45), 57));

export const MOBILITY: Drawings = {
  'hip-flexor-stretch': draw(
    [],
    [halfKneeling(-14, 49, onHips()), halfKneeling(6, 43, [swing(176), onHips()])],
    HOLD,
  ),
  'couch-stretch': draw([wall(-30, 120)], [couch(52, at(46, 62, 14)), couch(4, at(34, 60, 12))], HOLD),
  'hamstring-stretch': draw([crossBench(76)], [heelUp(0, LOOSE), heelUp(48, by(28, -52, -6))], HOLD),
  'quad-stretch': draw(
    [],
    [
      stand([LOOSE, swing(60, 70)], [swing(8, -85), flat(0, 7)]),
      stand([at(-24, 88, 12), swing(85, 90)], [pointed(swing(-8, -160)), flat(0, 7)]),
    ],
    HOLD,
  ),
  'calf-stretch': draw([wall(78)], [wallLean(-3, 84, 22), wallLean(6, 79, 28)], { ...HOLD, view: -10 }),
  'pigeon-stretch': draw([], [pigeon(28, at(38, 4, 26)), pigeon(76, at(98, 4, 16))], {
    ...HOLD,
    view: 34,
    above: 24,
    cover: 'start',
  }),
  'worlds-greatest-stretch': draw(
    [],
    [deepLunge(at(52, 4, 10), 0), deepLunge(by(6, -10, 56), 30), deepLunge(by(0, 60, 4), 68)],
    HOLD,
  ),
  'cat-cow': draw(
    [],
    [
      hips(0, 49, 96, at(46, 4), KNEELING, { curl: -36, nod: -25 }),
      hips(0, 49, 46, at(46, 4), KNEELING, { curl: 50, nod: 35 }),
    ],
    HOLD,
  ),
  'childs-pose': draw(
    [],
    [allFours(at(60, 4)), hips(-34, 31, 94, at(72, 4), pointed(swing(54, -92, 12, -6), 72), { curl: 16 })],
    HOLD,
  ),
  'downward-dog': draw(
    [],
    [inLine(PLANK_FEET, 71.4, at(125, 4)), hips(44, 84, 137, at(116, 4), toes(8, 14))],
    HOLD,
  ),
  'cobra-stretch': draw(
    [],
    [hips(84, 12, 88, at(124, 4, 24), LEGS_OUT), hips(84, 13, 58, at(124, 4, 24), LEGS_OUT, { curl: -32 })],
    HOLD,
  ),
  inchworm: draw(
    [],
    [FOLDED, hips(36, 86, 122, at(92, 4), toes(10, 30)), inLine(toes(10, 80), 71.4, at(138, 4))],
    { ...HOLD, cover: 'start' },
  ),
  'leg-swing': draw([], [legSwing(-34), legSwing(76)], { view: 14, seconds: 0.6 }),
  'arm-circles': draw(
    [],
    Array.from({ length: 9 }, (_, step) => circling(step)),
    { view: 70, loop: 'cycle' },
  ),
};
