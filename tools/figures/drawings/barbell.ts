import { draw, type Drawings, type Staging } from '../figure/drawing';
import { by, flat, hips, shoulders, swing, type Limb, type Pose } from '../figure/pose';
import { plus, type Vec } from '../figure/vector';
import { slab, tube } from '../paint/shapes';
import { bench, block, crossBench, fixed, post, rackPins, seat, trunkPad } from '../props/fixed';
import {
  barbell,
  barbellAt,
  bothHands,
  curlBar,
  fingertipBar,
  landmine,
  lightBarbell,
  rightHand,
  trapBar,
} from '../props/held';
import { roller } from '../props/machines';
import {
  AT_SHOULDERS,
  AT_THIGHS,
  LOOSE,
  OVERHEAD,
  SQUAT_FEET,
  backRack,
  forwardLunge,
  frontRack,
  hanging,
  hinge,
  offTheFloor,
  onBench,
  onFloor,
  seated,
  squat,
  stand,
  standAt,
  uprightSquat,
} from './stances';

const BENCH = bench(-38, 62);
const BAR = { view: 44 };
const LYING = { view: 42, above: 18 };
const PULLED: Staging = { ...BAR, cover: 'start' };
const PRESS_ELBOWS: Vec = [0.5, -1, 0.7];
const SUMO_FEET = flat(0, 42, 0, 40);
const DEFICIT_FEET = flat(0, 12, 9);
const THRUST_FEET = flat(84, 16);
const declined = (arms: Limb): Pose => hips(47, 72, -108, arms, swing(105, 20));
const preacher = (forearm: number): Pose => seated(swing(48, forearm), 12);

export const BARBELL: Drawings = {
  'back-squat': draw([barbell], [stand(backRack(), SQUAT_FEET), squat(backRack(35))], BAR),
  'front-squat': draw([barbell], [stand(frontRack(), SQUAT_FEET), uprightSquat(frontRack(20))], BAR),
  'box-squat': draw(
    [barbell, block(-62, -22, 38)],
    [stand(backRack(), SQUAT_FEET), hips(-36, 49, 38, backRack(38), SQUAT_FEET, { nod: -20 })],
    BAR,
  ),
  'zercher-squat': draw(
    [barbellAt(({ arms }) => plus(arms[0].joint, [4, 6, 0]))],
    [stand(swing(20, 150, 0, -20), SQUAT_FEET), uprightSquat(swing(20, 150, 0, -20))],
    BAR,
  ),
  'barbell-lunge': draw([barbell], forwardLunge(backRack(3)), { view: 38 }),
  'front-rack-lunge': draw([barbell], forwardLunge(frontRack(3)), { view: 38 }),
  deadlift: draw([barbell], [offTheFloor(), stand(AT_THIGHS)], PULLED),
  'sumo-deadlift': draw(
    [barbell],
    [
      shoulders(12, 82.5, 48, hanging(-2, -2), SUMO_FEET, { nod: -20 }),
      hips(0, 86, 0, hanging(14, -2), SUMO_FEET),
    ],
    { view: 66, cover: 'start' },
  ),
  'romanian-deadlift': draw([barbell], [stand(AT_THIGHS, flat(0, 14)), hinge(hanging(-8), 70)], { view: 38 }),
  'stiff-leg-deadlift': draw(
    [barbell],
    [stand(AT_THIGHS, flat(0, 11)), hips(-20, 90.3, 94, hanging(-10), flat(0, 11), { nod: -15 })],
    { view: 40 },
  ),
  'deficit-deadlift': draw(
    [barbell, block(-14, 24, 9)],
    [shoulders(15, 82, 68, hanging(-3), DEFICIT_FEET, { nod: -22 }), standAt(0, AT_THIGHS, 9)],
    PULLED,
  ),
  'rack-pull': draw(
    [barbell, rackPins(52)],
    [shoulders(14, 115.5, 50, hanging(-2), flat(0), { nod: -18 }), stand(AT_THIGHS)],
    PULLED,
  ),
  'trap-bar-deadlift': draw(
    [trapBar],
    [shoulders(6, 82, 48, hanging(-2, 10), flat(0), { nod: -20 }), stand(hanging(2, 10))],
    { ...PULLED, above: 22 },
  ),
  'good-morning': draw([barbell], [stand(backRack(), flat(0, 14)), hinge(backRack(78), 78)], { view: 36 }),
  'hip-thrust': draw(
    [barbell, crossBench(-12, 38)],
    [
      shoulders(6, 52, -42, by(40, -22, 12), THRUST_FEET),
      shoulders(0, 50, -90, by(48, 14, 12), THRUST_FEET, { nod: 35 }),
    ],
    { view: 42, above: 14 },
  ),
  'bench-press': draw(
    [barbell, BENCH],
    [onBench(by(2, 59, 12, PRESS_ELBOWS)), onBench(by(12, 15, 16, PRESS_ELBOWS))],
    { ...LYING, cover: 'start' },
  ),
  'incline-bench-press': draw(
    [barbell, seat(-55)],
    [seated(by(3, 59, 12, PRESS_ELBOWS), -55), seated(by(13, 9, 16, PRESS_ELBOWS), -55)],
    { ...LYING, cover: 'start' },
  ),
  'decline-bench-press': draw(
    [
      barbell,
      fixed(
        trunkPad(47, 72, -108, 84),
        post(-10, 36),
        post(48, 54),
        roller([84, 71, 0]),
        roller([110, 52, 0]),
        tube([
          [48, 54, 0],
          [84, 71, 0],
          [110, 52, 0],
        ]),
      ),
    ],
    [declined(by(3, 59, 12, PRESS_ELBOWS)), declined(by(11, 18, 16, PRESS_ELBOWS))],
    { ...LYING, cover: 'start' },
  ),
  'close-grip-bench-press': draw([barbell, BENCH], [onBench(by(3, 60, -4, 5)), onBench(by(19, 15, -4, 12))], {
    view: 52,
    above: 22,
    cover: 'start',
  }),
  'floor-press': draw(
    [lightBarbell],
    [onFloor(by(2, 59, 12, PRESS_ELBOWS)), onFloor(by(14, 24, 14, PRESS_ELBOWS))],
    { ...LYING, cover: 'start' },
  ),
  'overhead-press': draw(
    [lightBarbell],
    [stand(AT_SHOULDERS), stand(by(16, 28, 9, [1, -1, 0.4])), stand(OVERHEAD)],
    { view: 52, seconds: 1.1 },
  ),
  'seated-overhead-press': draw(
    [lightBarbell, seat(-5, 60)],
    [seated(AT_SHOULDERS), seated(by(16, 28, 9, [1, -1, 0.4])), seated(OVERHEAD)],
    { view: 52, seconds: 1.1 },
  ),
  'landmine-press': draw(
    [landmine(175, rightHand, -24)],
    [
      hips(0, 88, 5, [by(16, -4), LOOSE], [flat(-22), flat(20)]),
      hips(3, 88, 10, [by(44, 40), LOOSE], [flat(-22), flat(20)]),
    ],
    { view: 12 },
  ),
  'barbell-row': draw([lightBarbell], [hinge(hanging(-2, 8), 58), hinge(by(-12, -28, 8, 20), 58)], {
    view: 36,
  }),
  'pendlay-row': draw(
    [barbell],
    [
      shoulders(18, 81.5, 86, hanging(-2, 10), flat(0, 14), { nod: -20 }),
      shoulders(18, 85, 82, by(-10, -16, 10, 30), flat(0, 14), { nod: -20 }),
    ],
    { view: 40, cover: 'start' },
  ),
  't-bar-row': draw(
    [landmine(-130, bothHands, 20)],
    [hinge(by(0, -58, -14), 55, flat(0, 22)), hinge(by(-5, -30, -14, 25), 55, flat(0, 22))],
    { view: 22 },
  ),
  'upright-row': draw([curlBar], [stand(hanging(14, -3)), stand(by(17, -9, -3, [0, 0.7, 1]))], { view: 66 }),
  'barbell-shrug': draw(
    [barbell],
    [stand(AT_THIGHS, flat(0), { shrugCm: -2 }), stand(AT_THIGHS, flat(0), { shrugCm: 8 })],
    { view: -62 },
  ),
  'barbell-curl': draw([curlBar], [stand(swing(8, 18, 4)), stand(swing(14, 145, 4))], { view: 50 }),
  'preacher-curl': draw(
    [curlBar, fixed(slab([16, 88, 0], [36, 70, 0], 7, 56), post(28, 74)), bench(-18, 20)],
    [preacher(58), preacher(165)],
    { view: 40 },
  ),
  'skull-crusher': draw([curlBar, BENCH], [onBench(swing(188, 190, -3)), onBench(swing(196, 288, -3))], {
    view: 34,
    above: 14,
  }),
  'wrist-curl': draw(
    [fingertipBar, bench(-30, 20)],
    [seated(swing(-8, 80), 48, { gear: -60 }), seated(swing(-8, 84), 48, { gear: 60 })],
    { view: 46 },
  ),
};
