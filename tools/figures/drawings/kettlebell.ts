import { draw, type Drawings, type Staging } from '../figure/drawing';
import { at, by, flat, hips, shoulders, swing, toes, type Limb, type Limbs, type Pose } from '../figure/pose';
import { kettlebells, sharedKettlebell } from '../props/held';
import {
  LOOSE,
  SQUAT_FEET,
  atChest,
  bellRack,
  hanging,
  hinge,
  stand,
  standAt,
  uprightSquat,
  walk,
} from './stances';

const ONE = kettlebells('right');
const TWO = kettlebells('each');
const FEET = flat(0, 22);
const FREE_ARM = swing(0, 10, 28);
const LOCKED = by(0, 60, 2, [1, 0, 0.4]);
const CARRY: Staging = { loop: 'cycle', seconds: 1.3, view: 30, stills: [1, 2] };
const WINDMILL_FEET = flat(0, 28);

const hike = (arms: Limbs): Pose => hinge(arms, 66, FEET);
const tall = (arms: Limbs): Pose => hips(0, 91.8, 0, arms, FEET);
const together = (angle: number): Limb => swing(angle, angle + 2, -13);
const oneHiked = hike([together(-40), swing(-55, -50, 18)]);
const rowing = (arm: Limb): Pose => hips(-14, 80, 58, [arm, at(26, 62, 14)], [flat(-46), flat(22)]);
const halo = (x: number, y: number, z: number): Pose =>
  stand([at(x, y, z + 7, [0.7, -0.1, 0.7]), at(x, y, 7 - z, [0.7, -0.1, 0.7])]);

const GET_UP = [
  hips(0, 11, -90, [LOCKED, swing(82, 88, 40)], [flat(44, 18), swing(88, 88, 12)]),
  hips(0, 11, -32, [LOCKED, at(-42, 4, 40)], [flat(44, 18), swing(88, 88, 12)], { twist: -25 }),
  hips(2, 47, -66, [LOCKED, at(-42, 4, 40)], [flat(44, 18), at(72, 9, 24)], { twist: -40 }),
  hips(2, 51, 0, [LOCKED, FREE_ARM], [flat(44, 18), toes(-48, 75)]),
  standAt(44, [LOCKED, FREE_ARM]),
];

export const KETTLEBELL: Drawings = {
  'kettlebell-swing': draw([sharedKettlebell()], [hike(together(-40)), tall(together(86))], {
    view: 20,
    seconds: 0.7,
  }),
  'american-kettlebell-swing': draw(
    [sharedKettlebell()],
    [hike(together(-40)), tall(together(70)), tall(together(174))],
    { view: 24, seconds: 1 },
  ),
  'one-arm-kettlebell-swing': draw([ONE], [oneHiked, tall([together(86), swing(-10, 10, 22)])], {
    view: 34,
    seconds: 0.7,
  }),
  'goblet-squat': draw(
    [sharedKettlebell([0.1, -1, 0])],
    [stand(atChest(), SQUAT_FEET), uprightSquat(atChest(8))],
    { view: 40 },
  ),
  'kettlebell-deadlift': draw(
    [sharedKettlebell([0, -1, 0])],
    [shoulders(12, 87, 64, hanging(-4, -14), flat(0, 22, 0, 15), { nod: -20 }), tall(hanging(17, -14))],
    { view: 40, cover: 'start' },
  ),
  'kettlebell-clean': draw(
    [ONE],
    [oneHiked, tall([by(26, -36, -6), FREE_ARM]), tall([bellRack(), FREE_ARM])],
    { view: 42, seconds: 0.9 },
  ),
  'kettlebell-press': draw([ONE], [stand([bellRack(), FREE_ARM]), stand([LOCKED, FREE_ARM])], { view: 58 }),
  'kettlebell-snatch': draw(
    [ONE],
    [oneHiked, tall([swing(62, 92, -5), FREE_ARM]), tall([swing(178, 180, 2), FREE_ARM])],
    { view: 28, seconds: 1 },
  ),
  'kettlebell-row': draw([ONE], [rowing(hanging(0, 2)), rowing(by(-18, -26, 6, 10))], { view: 16 }),
  'turkish-get-up': draw([ONE], GET_UP, { view: 22, seconds: 3, stills: [0, 2] }),
  'kettlebell-windmill': draw(
    [ONE],
    [
      hips(0, 90.6, 0, [LOCKED, LOOSE], WINDMILL_FEET),
      hips(-10, 86, 42, [LOCKED, hanging(0, 0)], WINDMILL_FEET, { sidewaysCm: 10, sideBend: -48, twist: 30 }),
    ],
    { view: 82, seconds: 1.4 },
  ),
  'kettlebell-halo': draw(
    [sharedKettlebell([0, 1, 0])],
    [halo(26, 138, 0), halo(2, 164, -22), halo(-20, 160, 0), halo(2, 164, 22), halo(26, 138, 0)],
    { view: 50, loop: 'cycle', seconds: 2.4, stills: [0, 3] },
  ),
  'double-kettlebell-clean': draw(
    [TWO],
    [hike(swing(-40, -38, -7)), tall(by(26, -36, -4)), tall(bellRack())],
    { view: 50, seconds: 0.9 },
  ),
  'double-kettlebell-press': draw([TWO], [stand(bellRack()), stand(LOCKED)], { view: 62 }),
  'double-kettlebell-front-squat': draw([TWO], [stand(bellRack(), SQUAT_FEET), uprightSquat(bellRack(12))], {
    view: 46,
  }),
  'farmers-carry': draw([TWO], walk(hanging(0, 11)), { ...CARRY, view: 42 }),
  'suitcase-carry': draw([ONE], walk([hanging(0, 11), FREE_ARM]), { ...CARRY, view: 42 }),
  'overhead-carry': draw([ONE], walk([LOCKED, FREE_ARM]), CARRY),
};
