import { draw, type Drawings } from '../figure/drawing';
import {
  at,
  flat,
  hips,
  mirrored,
  pointed,
  shoulders,
  swing,
  type Limb,
  type Limbs,
  type Pose,
} from '../figure/pose';
import { cosDeg, sinDeg } from '../figure/vector';
import { crossBench, highBar } from '../props/fixed';
import { abWheel } from '../props/held';
import { KNEELING, PLANK_FEET, allFours, barGrip, barHang, behindHead, onFloor } from './stances';

const SIDE = { view: 14, above: 14 };
const ON_FOREARMS = swing(0, 90, 0, -14);
const BESIDE = swing(84, 88, 14);
const TABLE_TOP = swing(178, 90);
const GRIP = barGrip(24);

const sidePlank = (hipY: number, lean: number, top: Limb, legs: Limbs): Pose =>
  hips(0, hipY, lean, [top, swing(0, 0, 0, -89)], legs, { roll: 90 });
const bicycling = hips(0, 11, -82, behindHead(-52), [pointed(swing(108), 30), swing(205, 90)], {
  curl: 30,
  twist: -32,
});
const twisting = hips(0, 11, -38, [at(4, 34, 30, 30), at(4, 34, -24, 10)], swing(135, 80), {
  twist: 50,
  curl: 10,
});
const rollout = (thigh: number, lean: number, wheelX: number): Pose =>
  hips(43 * sinDeg(thigh), 6 + 43 * cosDeg(thigh), lean, at(wheelX, 11, 12), pointed(swing(-thigh, -98), 70));

export const TRUNK: Drawings = {
  plank: draw(
    [],
    [
      shoulders(135, 34, 94, ON_FOREARMS, pointed(at(14, 16, 10), 30)),
      shoulders(137, 34.5, 83.7, ON_FOREARMS, PLANK_FEET),
    ],
    SIDE,
  ),
  'side-plank': draw(
    [],
    [sidePlank(19, 50, swing(-62), swing(-86)), sidePlank(37, 72, swing(-180), swing(-74))],
    { view: 8 },
  ),
  'copenhagen-plank': draw(
    [crossBench(-82)],
    [
      sidePlank(26, 58, swing(-70), [swing(-100), swing(-84)]),
      sidePlank(47, 84, swing(-180), [swing(-87), swing(-74)]),
    ],
    { view: 8 },
  ),
  'sit-up': draw(
    [],
    [onFloor(swing(262, 268), flat(56)), hips(0, 11, 8, swing(68, 72), flat(56), { curl: 18 })],
    SIDE,
  ),
  crunch: draw(
    [],
    [
      onFloor(behindHead(-90), flat(52), { nod: 15 }),
      hips(0, 11, -86, behindHead(-50), flat(52), { curl: 36 }),
    ],
    SIDE,
  ),
  'bicycle-crunch': draw([], [bicycling, mirrored(bicycling)], { ...SIDE, above: 22, seconds: 0.8 }),
  'reverse-crunch': draw(
    [],
    [
      shoulders(-50, 11, -90, BESIDE, swing(170, 80)),
      shoulders(-50, 11, -140, BESIDE, swing(250, 150), { curl: 38, nod: 12 }),
    ],
    SIDE,
  ),
  'v-up': draw(
    [],
    [
      onFloor(swing(265), pointed(swing(91))),
      hips(0, 12, -36, swing(122), pointed(swing(146)), { curl: 14 }),
    ],
    SIDE,
  ),
  'lying-leg-raise': draw(
    [],
    [onFloor(BESIDE, pointed(swing(94), 30)), onFloor(BESIDE, pointed(swing(176), 30))],
    SIDE,
  ),
  'hanging-leg-raise': draw(
    [highBar()],
    [barHang(GRIP), shoulders(-6, 164, -12, GRIP, pointed(swing(94), 35))],
    { view: 32 },
  ),
  'hanging-knee-raise': draw(
    [highBar()],
    [barHang(GRIP), shoulders(-4, 164, -10, GRIP, pointed(swing(112, 5), 35))],
    { view: 36 },
  ),
  'russian-twist': draw(
    [],
    [twisting, hips(0, 11, -38, at(10, 50, 3, 30), swing(135, 80), { curl: 10 }), mirrored(twisting)],
    { view: 42, above: 22, seconds: 0.9, cover: 'start' },
  ),
  'dead-bug': draw(
    [],
    [onFloor(swing(180), TABLE_TOP), onFloor([swing(260), swing(180)], [TABLE_TOP, swing(98)])],
    SIDE,
  ),
  'bird-dog': draw([], [allFours(swing(0)), allFours([swing(98), swing(0)], [KNEELING, swing(-88)])], SIDE),
  'hollow-hold': draw(
    [],
    [
      onFloor(swing(266), pointed(swing(90))),
      hips(0, 11, -88, swing(250), pointed(swing(106)), { curl: 20 }),
    ],
    { ...SIDE, view: 8 },
  ),
  superman: draw(
    [],
    [
      hips(0, 12, 90, swing(84), pointed(swing(-86), 70), { nod: -8 }),
      hips(0, 12, 86, swing(112), pointed(swing(-103), 70), { curl: -18 }),
    ],
    { ...SIDE, above: 18 },
  ),
  'ab-wheel-rollout': draw([abWheel], [rollout(2, 68, 54), rollout(36, 78, 104), rollout(66, 80, 141)], SIDE),
};
