import { draw, type Drawings, type Prop } from '../figure/drawing';
import {
  at,
  by,
  flat,
  hips,
  pitched,
  pointed,
  shoulders,
  soles,
  swing,
  toes,
  type Limb,
  type Pose,
} from '../figure/pose';
import { UP, plus, sinDeg } from '../figure/vector';
import { COLOURS } from '../paint/palette';
import { tube } from '../paint/shapes';
import { fixed, sledAt, wallTarget } from '../props/fixed';
import { battleRopes, jumpRope, medicineBall, sandbag, type Place } from '../props/held';
import { airBike, rower, skiErg } from '../props/machines';
import { crankTurn, pedalling } from './pedalling';
import {
  ARMS_AHEAD,
  SQUAT_FEET,
  burpeeRise,
  forwardLunge,
  hanging,
  hinge,
  onTiptoe,
  onTrunk,
  stand,
  stride,
  uprightSquat,
  walk,
} from './stances';

const FOOTPLATE = pitched(at(46, 26, 11), -48);
const SLED_POLES = at(84, 92, 24, 15);
const HOLDING_BAG = by(2, 17, 14, [0.6, -1, 0.4]);
const ROPE_HANDS = swing(-4, 62, 12, 38);
const ballGrip = (lean = 0): Limb => onTrunk(lean, 25, 0, -4, [0, -1, 0.1]);
const BALL_ON_FLOOR = shoulders(22, 72, 60, hanging(4, -3), SQUAT_FEET, { nod: -15 });
const REACHING = by(16, 58, -4);

const rowing = (x: number, lean: number, arms: Limb): Pose => hips(x, 43, lean, arms, FOOTPLATE);
const pulling = (x: number, lean: number, right: Limb, left: Limb): Pose =>
  hips(x, 72, lean, [right, left], [flat(-22, 16), flat(26, 16)]);
const hop = (clearance: number, gear: number): Pose =>
  soles(0, clearance, 0, ROPE_HANDS, pointed(swing(6, -8, -2), 35), { gear });
const waving = (right: number, gear: number): Pose => ({
  ...hips(
    -20,
    72,
    28,
    [swing(25 + right, 80 + right * 1.4), swing(25 - right, 80 - right * 1.4)],
    flat(0, 22, 0, 15),
  ),
  gear,
});
const sledRope: Prop = ({ arms }) =>
  tube([[150, 14, 0], arms[0].end, arms[1].end, [-6, 3, 30], [-40, 3, 36]], 1.8, COLOURS.wood);
const onShoulders: Place = ({ collar, chest }) => plus(plus(collar, chest.front, -13), chest.up, 9);
const hugged: Place = ({ collar }) => plus(collar, [24, -20, 0]);

const airBiking = (gear: number): Pose => {
  const push = 13 * sinDeg(gear);
  return hips(-21, 102, 20, [at(38 - push, 126, 22), at(38 + push, 126, 22)], pedalling(gear), { gear });
};

export const CONDITIONING: Drawings = {
  'ski-erg': draw(
    [skiErg],
    [
      hips(4, 96, 6, by(32, 36, 2), toes(13, 14, 13)),
      hips(-12, 87, 36, by(30, -14, 2), flat(0, 13)),
      hips(-26, 77, 62, by(-26, -52, 6), flat(0, 13)),
    ],
    { view: 14, seconds: 0.9, cover: 'start' },
  ),
  'row-erg': draw(
    [rower],
    [rowing(6, 24, by(55, -24, 2)), rowing(-34, 8, by(55, -26, 2)), rowing(-37, -24, by(22, -20, 4, 30))],
    { view: 12, seconds: 1.1 },
  ),
  'air-bike': draw([airBike], crankTurn(airBiking), { view: 14, loop: 'cycle' }),
  'sled-push': draw(
    [fixed(sledAt(84))],
    stride(
      hips(-12, 74, 62, SLED_POLES, [toes(4, 25), toes(-72, 62)], { nod: -20 }),
      hips(-12, 76, 62, SLED_POLES, [toes(-34, 42), pitched(at(-34, 32, 10), 70)], { nod: -20 }),
    ),
    { view: 16, loop: 'cycle', seconds: 1.4, stills: [1, 2] },
  ),
  'sled-pull': draw(
    [fixed(sledAt(158)), sledRope],
    [
      pulling(-12, 36, by(48, -32, -15), by(34, -24, -15)),
      pulling(-24, -14, by(40, -36, -15), by(20, -30, -15, 20)),
    ],
    { view: 14 },
  ),
  'burpee-broad-jump': draw(
    [],
    [
      ...burpeeRise(),
      hips(136, 96, 34, swing(135, 145), pointed(at(92, 26, 12))),
      hips(178, 100, 22, ARMS_AHEAD, at(192, 50, 12)),
      hips(204, 62, 38, ARMS_AHEAD, flat(226)),
    ],
    { view: 12, loop: 'restart', stills: [0, 3] },
  ),
  'sandbag-lunge': draw([sandbag(onShoulders)], forwardLunge(HOLDING_BAG), { view: 34 }),
  'sandbag-carry': draw([sandbag(hugged, UP, 14)], walk(by(38, -22, -13, 75), -4), {
    view: 30,
    loop: 'cycle',
    seconds: 1.3,
    stills: [1, 2],
  }),
  'wall-ball': draw(
    [medicineBall, wallTarget],
    [uprightSquat(ballGrip(8)), stand(by(24, 30, -4), SQUAT_FEET), { ...onTiptoe(by(24, 55, -4)), gear: 52 }],
    { view: -16, seconds: 1.1, cover: 'start' },
  ),
  'ball-slam': draw(
    [medicineBall],
    [
      onTiptoe(REACHING),
      hips(-10, 86, 26, by(54, -4, -3), SQUAT_FEET),
      { ...hinge(hanging(18, -3), 66, SQUAT_FEET), gear: -30 },
    ],
    { view: 26, seconds: 0.8, cover: 'start' },
  ),
  'medicine-ball-clean': draw(
    [medicineBall],
    [
      BALL_ON_FLOOR,
      onTiptoe(hanging(28, -3), { shrugCm: 5 }),
      uprightSquat(ballGrip(8)),
      stand(ballGrip(), SQUAT_FEET),
    ],
    { view: 36, loop: 'restart', stills: [0, 2] },
  ),
  'single-under': draw([jumpRope], [hop(0, -180), hop(9, 0), hop(0, 180)], {
    view: 56,
    loop: 'cycle',
    seconds: 0.9,
    stills: [0.1, 0.9],
  }),
  'double-under': draw([jumpRope], [hop(0, -180), hop(20, 0), hop(28, 180), hop(20, 360), hop(0, 540)], {
    view: 56,
    loop: 'cycle',
    seconds: 1.4,
    stills: [1, 2.2],
  }),
  'battle-ropes': draw([battleRopes], [waving(22, 0), waving(-22, 180), waving(22, 360)], {
    view: 16,
    loop: 'cycle',
    seconds: 0.8,
  }),
};
