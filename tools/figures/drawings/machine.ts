import { draw, type Drawings, type Prop } from '../figure/drawing';
import {
  at,
  by,
  flat,
  hips,
  pitched,
  pointed,
  shoulders,
  swing,
  toes,
  type Limb,
  type Pose,
} from '../figure/pose';
import { RIGHT, plus } from '../figure/vector';
import { COLOURS } from '../paint/palette';
import { disc, rod, slab, tube } from '../paint/shapes';
import { bench, block, fixed, post, seat, smithRails, trunkPad } from '../props/fixed';
import { lightBarbell } from '../props/held';
import {
  ankleLever,
  handLevers,
  kneePads,
  kneelingPad,
  legPressSled,
  roller,
  shoulderPads,
  weightStack,
} from '../props/machines';
import { backRack, onBench, onTrunk, seated } from './stances';

const STACK_BEHIND = fixed(weightStack(-46));
const STACK_BESIDE = fixed(weightStack(14, -54, 130));
const HOLDING_SEAT = swing(2, 25, 12);
const TALL_SEAT = fixed(
  slab([-18, 55, 0], [34, 55, 0], 7, 36),
  trunkPad(0, 68, -14, 64),
  post(-12, 52),
  post(26, 52),
);
const CHEST_PAD = fixed(slab([17, 72, 0], [19, 104, 0], 7, 24), post(24, 90));
const PLATFORM_FEET = pitched(at(36, 18, 14), -20);
const CALF_GRIP = by(16, 6, 2, 10);

const legPress = (x: number, y: number): Pose =>
  hips(0, 38, -58, swing(55, 70, 12), pitched(at(x, y, 14, 10), -128));
const hackSquat = (x: number, y: number): Pose => hips(x, y, -28, by(10, 14, 6, [1, -0.5, 0]), PLATFORM_FEET);
const tallSeat = (shin: number): Pose => hips(0, 68, -14, HOLDING_SEAT, swing(90, shin));
const proneCurl = (shin: number): Pose => hips(0, 72, 96, by(22, -32, 6), swing(-80, shin), { nod: -20 });
const kneesOut = (out: number): Pose =>
  hips(0, 53, -14, HOLDING_SEAT, pitched(swing(92, 12, out, out / 4), 0));
const heelRaise = (pitch: number, hipY: number): Pose => hips(0, hipY, 0, CALF_GRIP, toes(13, pitch, 11, 14));
const seatedHeelRaise = (pitch: number): Pose =>
  hips(0, 56, 0, at(36, pitch > 0 ? 82 : 72, 14), toes(54, pitch, 11, 9));
const assisted = (y: number, lean: number, hands: Limb): Pose =>
  shoulders(lean > 0 ? lean / 2 : -10, y, lean, hands, pointed(swing(4, -88)));
const extending = (lean: number): Pose =>
  hips(0, 88, lean, onTrunk(lean, 15, -8, -24, [0.4, -1, 0.4]), swing(-45));
const onGhd = (lean: number, arms: Limb): Pose => hips(0, 98, lean, arms, pitched(at(80, 96, 10), -80));
const assistTower = (height: number, z: number): Prop =>
  fixed(
    weightStack(60, 0, 215),
    ...[z, -z].map((side) =>
      tube(
        [
          [60, height, side / 2],
          [30, height, side],
          [-8, height, side],
        ],
        2,
      ),
    ),
  );

const thighPad: Prop = ({ legs: [leg] }) => {
  const pad = plus(leg.joint, [-8, 12, -leg.joint[2]]);
  return [roller(pad), rod(pad, [84, 40, 0]), disc([80, 44, 0], RIGHT, 16, 8), ...post(84, 40)];
};
const hackSled: Prop = ({ hip }) => [
  trunkPad(hip[0], hip[1], -28),
  ...[34, -34].map((z) => disc([hip[0] - 34, hip[1] + 12, z], RIGHT, 15, 6)),
];
const calfLever: Prop = ({ collar }) =>
  [16, -16].map((z) => rod([collar[0], collar[1] + 13, z], [-56, 160, z]));

export const MACHINE: Drawings = {
  'leg-press': draw(
    [
      legPressSled,
      fixed(
        trunkPad(0, 38, -58),
        slab([-4, 22, 0], [18, 32, 0], 7, 34),
        post(-44, 46),
        post(4, 22),
        ...[24, -24].map((z) =>
          tube([
            [26, 20, z],
            [112, 106, z],
            [112, 2, z],
            [-44, 2, z],
          ]),
        ),
      ),
    ],
    [legPress(34, 72), legPress(58, 96)],
    { view: 14, cover: 'start' },
  ),
  'hack-squat': draw(
    [
      hackSled,
      shoulderPads,
      fixed(
        slab([18, 4, 0], [62, 19, 0], 4, 56, COLOURS.frame),
        ...[20, -20].map((z) =>
          tube([
            [4, 2, z],
            [-80, 160, z],
            [-80, 2, z],
            [50, 2, z],
          ]),
        ),
      ),
    ],
    [hackSquat(-14, 86), hackSquat(4, 52)],
    { view: 18 },
  ),
  'smith-machine-squat': draw(
    [lightBarbell, smithRails(-10, 205)],
    [hips(0, 92, 0, backRack(), flat(10, 16)), shoulders(-2, 92, 22, backRack(22), flat(10, 16, 0, 12))],
    { view: 44 },
  ),
  'leg-extension': draw([TALL_SEAT, STACK_BESIDE, ankleLever(1)], [tallSeat(-5), tallSeat(84)], { view: 22 }),
  'lying-leg-curl': draw(
    [
      fixed(
        slab([-40, 52, 0], [0, 59, 0], 7, 34),
        trunkPad(0, 72, 96, 62, -15),
        post(-30, 50),
        post(46, 50),
        weightStack(10, -54, 130),
      ),
      ankleLever(-1),
    ],
    [proneCurl(-84), proneCurl(-190)],
    { view: -12 },
  ),
  'seated-leg-curl': draw(
    [TALL_SEAT, STACK_BESIDE, ankleLever(-1), fixed(roller([33, 82, 0]))],
    [tallSeat(82), tallSeat(-14)],
    { view: 14 },
  ),
  'hip-abduction': draw([seat(-14), STACK_BEHIND, kneePads(1)], [kneesOut(0), kneesOut(38)], {
    view: 72,
    above: 20,
  }),
  'hip-adduction': draw([seat(-14), STACK_BEHIND, kneePads(-1)], [kneesOut(44), kneesOut(8)], {
    view: 72,
    above: 20,
    cover: 'start',
  }),
  'standing-calf-raise': draw(
    [shoulderPads, calfLever, block(8, 30, 14, COLOURS.frame), fixed(weightStack(-56, 0, 162))],
    [heelRaise(-16, 102.5), heelRaise(42, 116.5)],
    { view: -10 },
  ),
  'seated-calf-raise': draw(
    [thighPad, bench(-18, 20, 0, 46), block(49, 66, 9, COLOURS.frame)],
    [seatedHeelRaise(-14), seatedHeelRaise(42)],
    { view: 8 },
  ),
  'machine-chest-press': draw(
    [seat(-8), fixed(weightStack(-46, 0, 172), rod([-46, 172, 0], [22, 172, 0])), handLevers([22, 172, 36])],
    [seated(by(20, -10, 14, 50), -8), seated(by(59, -6, 6, 50), -8)],
    { view: 32 },
  ),
  'smith-machine-bench-press': draw(
    [lightBarbell, smithRails(10, 170), bench(-38, 62)],
    [onBench(by(10, 58, 12, [0.5, -1, 0.7])), onBench(by(10, 15, 16, [0.5, -1, 0.7]))],
    { view: 44, above: 16, cover: 'start' },
  ),
  'pec-deck': draw(
    [seat(-3), fixed(weightStack(-40, 0, 165), rod([-40, 165, 0], [0, 165, 0])), handLevers([0, 165, 20])],
    [seated(swing(80, 88, 84, 60), -3), seated(swing(82, 88, 2, -24), -3)],
    { view: 66, cover: 'start' },
  ),
  'reverse-pec-deck': draw(
    [
      bench(-18, 18),
      CHEST_PAD,
      fixed(weightStack(76, 0, 165), rod([76, 165, 0], [6, 165, 0])),
      handLevers([6, 165, 20]),
    ],
    [seated(swing(86, 90, 4, -8), 4), seated(swing(86, 90, 90, 78), 4)],
    { view: -58 },
  ),
  'machine-shoulder-press': draw(
    [seat(-8), STACK_BEHIND, handLevers([-46, 122, 34])],
    [seated(by(13, 12, 18, [0.3, -1, 0.5]), -8), seated(by(8, 58, 10, [0.6, -1, 1]), -8)],
    { view: 42 },
  ),
  'machine-row': draw(
    [bench(-18, 18), CHEST_PAD, fixed(weightStack(96), rod([96, 6, 0], [66, 6, 0])), handLevers([66, 6, 30])],
    [seated(by(58, -12, 8), 4), seated(by(14, -20, 10, 20), 4)],
    { view: -22 },
  ),
  'assisted-pull-up': draw(
    [assistTower(212, 32), kneelingPad],
    [assisted(155, 0, at(0, 212, 32, [0.4, -1, 0.7])), assisted(198, -4, at(0, 212, 32, [0.4, -1, 0.7]))],
    { view: -28 },
  ),
  'assisted-dip': draw(
    [assistTower(120, 26), kneelingPad],
    [assisted(179, 6, at(2, 120, 26)), assisted(150, 26, at(2, 120, 26))],
    { view: 14 },
  ),
  'back-extension': draw(
    [
      fixed(
        slab([-12, 58, 0], [6, 76, 0], 9, 40),
        tube([
          [-60, 8, 0],
          [0, 60, 0],
          [14, 2, 0],
          [-74, 2, 0],
        ]),
        slab([-76, 30, 0], [-52, 6, 0], 4, 40),
        roller([-62, 40, 0]),
      ),
    ],
    [extending(128), extending(45)],
    { view: 12 },
  ),
  'ghd-sit-up': draw(
    [
      fixed(
        roller([14, 76, 0], 14),
        roller([78, 107, 0]),
        roller([78, 85, 0]),
        post(14, 66),
        post(94, 118),
        rod([14, 30, 0], [94, 30, 0]),
      ),
    ],
    [onGhd(-112, swing(290, 298)), onGhd(28, swing(62, 66))],
    { view: 12, seconds: 1.3, cover: 'start' },
  ),
};
