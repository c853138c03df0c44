import { draw, type Drawings } from '../figure/drawing';
import {
  at,
  flat,
  hips,
  mirrored,
  pitched,
  pointed,
  shoulders,
  swing,
  toes,
  type Bend,
  type Limb,
  type Limbs,
  type Pose,
} from '../figure/pose';
import { BAR_HEIGHT_CM, block, climbingRope, highBar, parallelBars, rings, wall } from '../props/fixed';
import { PLATE_RADIUS_CM, barbellAt } from '../props/held';
import {
  ARMS_AHEAD,
  DANGLING,
  LOOSE,
  barGrip,
  barHang,
  burpeeRise,
  highPlank,
  inLine,
  lowPlank,
  stand,
} from './stances';

const GRIP = barGrip(28);
const ARCH = shoulders(14, 166, 16, GRIP, pointed(swing(-28, -48)));
const HOLLOW = shoulders(-24, 170, -28, GRIP, pointed(swing(52)));
const ON_HANDS = at(0, 4, 25, 25);
const RING_ROW_GRIP = at(26, 104, 22, 15);
const HEELS = pitched(at(104, 8, 10), -48);
const ON_PARALLETTES = at(0, 33, 27);
const ARMS_UP = swing(120, 150, 10);

const inverted = (y: number, lean: number, arms: Limbs, legs: Limbs = pointed(swing(-lean))): Pose =>
  shoulders(0, y, lean, arms, legs);
const onRings = (
  x: number,
  y: number,
  lean: number,
  handY: number,
  bend: Bend,
  legs: Limb = DANGLING,
): Pose => shoulders(x, y, lean, at(0, handY, 24, bend), legs);
const walkingOnHands = inverted(
  61,
  182,
  [at(13, 4, 22), at(-13, 4, 22)],
  [pointed(swing(-205, -235)), pointed(swing(-172, -185))],
);
const climbing = (y: number, lean: number, footY: number): Pose =>
  shoulders(-8, y, lean, [at(18, 226, 2, 15), at(18, 214, 2, 15)], pitched(at(14, footY, 4, 15), 20));
const overObstacle = (x: number, y: number, footY: number): Pose =>
  hips(x, y, 26, swing(50, 100), pitched(at(x + 8, footY, 12), 20));

export const GYMNASTICS: Drawings = {
  'kipping-pull-up': draw(
    [highBar()],
    [ARCH, HOLLOW, shoulders(-20, 211, -18, GRIP, pointed(swing(22, 14)))],
    { view: 30, seconds: 1, cover: 'start' },
  ),
  'chest-to-bar-pull-up': draw(
    [highBar()],
    [
      barHang(barGrip(32)),
      shoulders(-17, 228, -22, at(0, BAR_HEIGHT_CM, 32, [-0.4, -1, 0.5]), pointed(swing(14, 4))),
    ],
    { view: 40 },
  ),
  'toes-to-bar': draw(
    [highBar()],
    [
      ARCH,
      shoulders(-20, 168, -30, GRIP, pointed(swing(85), 30)),
      shoulders(-32, 173, -74, GRIP, swing(190), { curl: 14 }),
    ],
    { view: 28 },
  ),
  'knees-to-elbows': draw(
    [highBar()],
    [barHang(GRIP), shoulders(-22, 172, -72, GRIP, pointed(swing(208, 85), 35), { curl: 26 })],
    { view: 26 },
  ),
  'bar-muscle-up': draw(
    [highBar()],
    [
      ARCH,
      HOLLOW,
      shoulders(-40, 214, -40, GRIP, pointed(swing(55))),
      shoulders(8, 250, 42, at(0, BAR_HEIGHT_CM, 28, 20), pointed(swing(20))),
      shoulders(2, 281, 18, at(0, BAR_HEIGHT_CM, 28, 20), pointed(swing(8))),
    ],
    { view: 34, loop: 'restart' },
  ),
  'ring-muscle-up': draw(
    [rings(300)],
    [
      onRings(0, 156, 0, 215, 10),
      onRings(-20, 204, -18, 215, 10, pointed(swing(40))),
      onRings(-8, 228, 8, 215, 10, pointed(swing(30))),
      onRings(16, 234, 38, 215, 10, pointed(swing(18))),
      onRings(1, 274.5, 4, 215, 10),
    ],
    { view: 30, loop: 'restart' },
  ),
  'ring-dip': draw(
    [rings(225)],
    [onRings(1, 179.5, 6, 120, 0), onRings(16, 146, 28, 120, 0, pointed(swing(4, -20)))],
    { view: 30 },
  ),
  'ring-row': draw(
    [rings(205, 20)],
    [inLine(HEELS, -68.5, at(-2, 112, 22, 15)), inLine(HEELS, -49, RING_ROW_GRIP)],
    { view: 16 },
  ),
  'handstand-push-up': draw(
    [wall(26, 215)],
    [inverted(63.4, 187, ON_HANDS), shoulders(9, 34, 184, ON_HANDS, pointed(swing(-184)))],
    { view: -20 },
  ),
  'handstand-hold': draw(
    [],
    [
      shoulders(2, 63, 140, at(0, 4, 20), [pointed(swing(-130)), toes(-46, 45)]),
      inverted(63.8, 180, at(0, 4, 20)),
    ],
    { view: 20 },
  ),
  'handstand-walk': draw([], [walkingOnHands, mirrored(walkingOnHands)], { view: 18, seconds: 0.6 }),
  'wall-walk': draw(
    [wall(-6, 215)],
    [
      lowPlank(),
      highPlank(),
      inLine(pitched(at(12, 110, 10), 120), 112, at(128, 4, 24)),
      inLine(pitched(at(10, 194, 10), 140), 167, at(46, 4, 24)),
    ],
    { view: 16, seconds: 2.2 },
  ),
  'l-sit': draw(
    [parallelBars(30)],
    [
      shoulders(2, 92, 8, ON_PARALLETTES, pointed(swing(115, 20), 35)),
      shoulders(0, 92, 6, ON_PARALLETTES, pointed(swing(91))),
    ],
    { view: 20 },
  ),
  'pistol-squat': draw(
    [],
    [
      stand(ARMS_AHEAD, [swing(28), flat(0, 6)]),
      hips(-20, 32, 38, ARMS_AHEAD, [swing(86), flat(0, 6)], { nod: -25 }),
    ],
    { view: 20 },
  ),
  'rope-climb': draw([climbingRope], [climbing(176, -22, 98), climbing(222, 2, 102)], {
    view: 14,
    cover: 'start',
  }),
  'burpee-box-jump-over': draw(
    [block(168, 218, 52)],
    [
      ...burpeeRise(),
      hips(112, 104, 16, ARMS_UP, at(100, 24, 12)),
      overObstacle(152, 128, 78),
      hips(172, 108, 38, swing(50, 100), flat(190, 12, 52)),
      overObstacle(232, 122, 64),
      hips(244, 74, 28, LOOSE, flat(260)),
    ],
    { view: 12, loop: 'restart', stills: [0, 5] },
  ),
  'bar-facing-burpee': draw(
    [barbellAt(() => [182, PLATE_RADIUS_CM, 0])],
    [
      ...burpeeRise(),
      hips(126, 96, 16, ARMS_UP, at(112, 18, 12)),
      overObstacle(172, 108, 54),
      hips(214, 76, 26, LOOSE, flat(230)),
    ],
    { view: 30, loop: 'restart', stills: [0, 4] },
  ),
};
