import { draw, type Drawings, type Prop } from '../figure/drawing';
import {
  at,
  by,
  flat,
  hips,
  pitched,
  pointed,
  swing,
  type Limb,
  type Limbs,
  type Pose,
} from '../figure/pose';
import { rod, slab } from '../paint/shapes';
import { bench, fixed } from '../props/fixed';
import { bothHands, handle, leftHand, rightHand } from '../props/held';
import { cableStation, rightAnkle, roller } from '../props/machines';
import { hinge, onHips, onTrunk, seated, stand } from './stances';

const PULLDOWN = [
  cableStation(72, 0, [8, 196, 0], bothHands),
  bench(-16, 24),
  fixed(roller([30, 68, 0]), rod([30, 68, 0], [72, 68, 0])),
];
const highCable = cableStation(72, 0, [54, 190, 0], bothHands);
const STAGGERED: Limbs = [flat(-24), flat(20)];
const ROWING_FEET = pitched(at(76, 34, 12), -62);
const WIDE_FEET = flat(0, 28);

const crossover = (pulleyY: number): Prop[] => [
  cableStation(-30, 104, [-24, pulleyY, 90], rightHand),
  cableStation(-30, -104, [-24, pulleyY, -90], leftHand),
];
const staggered = (arms: Limbs, lean: number): Pose => hips(0, 88, lean, arms, STAGGERED);
const leaningIn = (arms: Limb, lean: number): Pose => hips(-lean / 2, 89, lean, arms, flat(0));
const kneelingCrunch = (lean: number, curl: number): Pose =>
  hips(-8, 48, lean, onTrunk(lean + curl, 14, 18, -8, [1, -1, 0]), pointed(swing(11, -92), 72), { curl });
const kickingBack = (leg: Limb): Pose => hips(-6, 91, 36, at(68, 120, 14), [leg, flat(0, 8)]);

export const CABLE: Drawings = {
  'lat-pulldown': draw(
    [...PULLDOWN, handle(56)],
    [seated(by(10, 55, 21, [0.2, -1, 1])), seated(by(15, 2, 21, [-0.2, -1, 0.5]), -15)],
    { view: -38 },
  ),
  'close-grip-pulldown': draw(
    [...PULLDOWN, handle(11)],
    [seated(by(12, 58, -11, 5)), seated(by(22, -3, -11, 12), -15)],
    { view: -14 },
  ),
  'straight-arm-pulldown': draw(
    [cableStation(108, 0, [92, 190, 0], bothHands), handle(28)],
    [leaningIn(swing(125, 130), 30), leaningIn(swing(-4, 2), 30)],
    { view: 16, cover: 'start' },
  ),
  'seated-cable-row': draw(
    [
      cableStation(122, 0, [104, 56, 0], bothHands),
      handle(11),
      bench(-40, 40, 0, 34),
      fixed(slab([81, 22, 0], [94, 50, 0], 4, 46)),
    ],
    [hips(0, 44, 16, by(54, -20, -10), ROWING_FEET), hips(0, 44, -6, by(21, -27, -8, 20), ROWING_FEET)],
    { view: -14 },
  ),
  'face-pull': draw(
    [cableStation(116, 0, [100, 165, 0], rightHand, leftHand)],
    [staggered(by(57, 14, -10, 70), -4), staggered(by(6, 22, 15, [-0.3, -0.2, 1]), -4)],
    { view: -30 },
  ),
  'cable-crossover': draw(
    crossover(186),
    [staggered(swing(70, 85, 86, 62), 16), staggered(swing(48, 58, 4, -30), 16)],
    { view: 76 },
  ),
  'low-cable-fly': draw(
    crossover(16),
    [staggered(swing(-8, 8, 42), 4), staggered(swing(84, 100, 4, -30), 4)],
    { view: 76 },
  ),
  'cable-lateral-raise': draw(
    [cableStation(8, -68, [16, 14, -48], rightHand)],
    [stand([swing(18, 26, -8), onHips()]), stand([swing(30, 70, 84, 76), onHips()])],
    { view: 76 },
  ),
  'cable-curl': draw(
    [cableStation(80, 0, [64, 14, 0], bothHands), handle(26)],
    [stand(swing(8, 22)), stand(swing(12, 142))],
    { view: 20 },
  ),
  'triceps-pushdown': draw(
    [highCable, handle(20)],
    [leaningIn(swing(2, 112, 0, -10), 12), leaningIn(swing(8, 14, 0, -10), 12)],
    { view: -14 },
  ),
  'cable-overhead-extension': draw(
    [cableStation(-92, 0, [-76, 160, 0], rightHand, leftHand)],
    [staggered(swing(132, 252, 0, -20), 32), staggered(swing(126, 130, 0, -10), 32)],
    { view: 12 },
  ),
  'cable-crunch': draw(
    [cableStation(92, 0, [58, 190, 0], rightHand, leftHand)],
    [kneelingCrunch(22, 4), kneelingCrunch(58, 48)],
    { view: 14 },
  ),
  'cable-woodchop': draw(
    [cableStation(14, 112, [20, 186, 94], bothHands)],
    [
      hips(0, 89, 0, [at(26, 166, 42), at(26, 166, -38)], WIDE_FEET, { roll: 18, twist: 40 }),
      hips(-4, 87, 6, [at(52, 122, 2), at(52, 122, 2)], WIDE_FEET),
      hips(-10, 80, 20, [at(35, 91, -18), at(35, 91, 23)], WIDE_FEET, { roll: -18, twist: -38 }),
    ],
    { view: 80 },
  ),
  'pallof-press': draw(
    [cableStation(26, -108, [26, 122, -88], bothHands)],
    [hips(-5, 88, 4, by(19, -17, -15, 20), flat(0, 22)), hips(-5, 88, 4, by(57, -14, -15, 20), flat(0, 22))],
    { view: 52 },
  ),
  'cable-pull-through': draw(
    [cableStation(-104, 0, [-88, 14, 0], bothHands)],
    [hinge(by(-34, -48, -14), 70, flat(0, 22)), hips(0, 91.8, 0, by(15, -58, -14), flat(0, 22))],
    { view: 18, cover: 'start' },
  ),
  'cable-kickback': draw(
    [cableStation(70, 0, [54, 12, 8], rightAnkle)],
    [kickingBack(swing(22, -20)), kickingBack(swing(-58, -64))],
    { view: -10 },
  ),
};
