import { draw, type Drawings, type Staging } from '../figure/drawing';
import { by, flat, hips, shoulders, toes } from '../figure/pose';
import type { Vec } from '../figure/vector';
import { barbell } from '../props/held';
import {
  OVERHEAD,
  SQUAT_FEET,
  WIDE_OVERHEAD,
  frontRack,
  hanging,
  onTiptoe,
  quarterSquat,
  stand,
  uprightSquat,
} from './stances';

const LIFT: Staging = { view: 48, loop: 'restart' };
const HIGH_ELBOWS: Vec = [-0.2, 1, 1];
const SUMO_FEET = flat(0, 34, 0, 35);

const SNATCH_FLOOR = shoulders(12, 75, 58, by(-2, -53, 29), flat(0, 14, 0, 15), { nod: -25 });
const SNATCH_HANG = hips(-22, 82, 48, by(-3, -53, 29), flat(0, 14), { nod: -20 });
const SNATCH_PULL = onTiptoe(by(18, -16, 29, HIGH_ELBOWS), { shrugCm: 4 });
const SNATCH_TURN = hips(-6, 86, 5, by(16, 22, 29, [0, -0.3, 1]), SQUAT_FEET);
const SNATCH_LOW = uprightSquat(by(-2, 53, 29, [0.3, -1, 1]));
const SNATCH_HIGH = quarterSquat(WIDE_OVERHEAD);
const SNATCH_DONE = stand(WIDE_OVERHEAD, SQUAT_FEET);

const CLEAN_FLOOR = shoulders(12, 82, 54, hanging(-2, 8), flat(0, 13), { nod: -25 });
const CLEAN_HANG = hips(-22, 82, 46, hanging(-2, 8), flat(0, 13), { nod: -20 });
const CLEAN_PULL = onTiptoe(by(18, -38, 8, [-0.6, 0.3, 1]), { shrugCm: 4 });
const CLEAN_LOW = uprightSquat(frontRack(20));
const CLEAN_HIGH = quarterSquat(frontRack(12));
const RACKED = stand(frontRack(), SQUAT_FEET);

const DIP = hips(-7, 77, 0, frontRack(), SQUAT_FEET);
const DRIVE = onTiptoe(by(16, 26, 10, [1, -1, 0.4]));
const SPLIT = hips(0, 73, 0, OVERHEAD, [flat(40, 14), toes(-52, 55, 14)]);
const LOCKED_OUT = stand(OVERHEAD, SQUAT_FEET);

export const OLYMPIC: Drawings = {
  snatch: draw([barbell], [SNATCH_FLOOR, SNATCH_HANG, SNATCH_PULL, SNATCH_TURN, SNATCH_LOW, SNATCH_DONE], {
    ...LIFT,
    stills: [0, 4],
  }),
  'power-snatch': draw(
    [barbell],
    [SNATCH_FLOOR, SNATCH_HANG, SNATCH_PULL, SNATCH_TURN, SNATCH_HIGH, SNATCH_DONE],
    { ...LIFT, stills: [0, 4] },
  ),
  'hang-snatch': draw([barbell], [SNATCH_HANG, SNATCH_PULL, SNATCH_TURN, SNATCH_LOW, SNATCH_DONE], {
    ...LIFT,
    view: 54,
    stills: [0, 3],
  }),
  'hang-power-snatch': draw([barbell], [SNATCH_HANG, SNATCH_PULL, SNATCH_TURN, SNATCH_HIGH, SNATCH_DONE], {
    ...LIFT,
    view: 54,
    stills: [0, 3],
  }),
  'snatch-pull': draw([barbell], [SNATCH_FLOOR, SNATCH_HANG, SNATCH_PULL], { view: 56 }),
  'snatch-balance': draw(
    [barbell],
    [
      stand(by(-10, 4, 29, [0, -1, 0])),
      hips(-7, 79, 0, by(-10, 4, 29, [0, -1, 0]), flat(0)),
      SNATCH_LOW,
      SNATCH_DONE,
    ],
    { ...LIFT, view: 62, stills: [0, 2] },
  ),
  'overhead-squat': draw([barbell], [SNATCH_DONE, SNATCH_LOW], { view: 42 }),
  clean: draw([barbell], [CLEAN_FLOOR, CLEAN_HANG, CLEAN_PULL, CLEAN_LOW, RACKED], {
    ...LIFT,
    stills: [0, 3],
  }),
  'power-clean': draw([barbell], [CLEAN_FLOOR, CLEAN_HANG, CLEAN_PULL, CLEAN_HIGH, RACKED], {
    ...LIFT,
    stills: [0, 3],
  }),
  'hang-clean': draw([barbell], [CLEAN_HANG, CLEAN_PULL, CLEAN_LOW, RACKED], {
    ...LIFT,
    view: 52,
    stills: [0, 2],
  }),
  'hang-power-clean': draw([barbell], [CLEAN_HANG, CLEAN_PULL, CLEAN_HIGH, RACKED], {
    ...LIFT,
    view: 52,
    stills: [0, 2],
  }),
  'clean-pull': draw([barbell], [CLEAN_FLOOR, CLEAN_HANG, onTiptoe(hanging(19, 8), { shrugCm: 7 })], {
    view: 42,
  }),
  'clean-and-jerk': draw(
    [barbell],
    [CLEAN_FLOOR, CLEAN_HANG, CLEAN_PULL, CLEAN_LOW, RACKED, DIP, DRIVE, SPLIT],
    LIFT,
  ),
  'push-press': draw([barbell], [RACKED, DIP, DRIVE, LOCKED_OUT], { ...LIFT, stills: [1, 3] }),
  'push-jerk': draw([barbell], [RACKED, DIP, DRIVE, quarterSquat(OVERHEAD, 8), LOCKED_OUT], {
    ...LIFT,
    stills: [1, 3],
  }),
  'split-jerk': draw([barbell], [RACKED, DIP, DRIVE, SPLIT], { ...LIFT, view: 38, stills: [1, 3] }),
  thruster: draw([barbell], [CLEAN_LOW, stand(by(15, 18, 10, [1, -1, 0.3]), SQUAT_FEET), LOCKED_OUT], {
    view: 48,
  }),
  'sumo-deadlift-high-pull': draw(
    [barbell],
    [
      shoulders(12, 82, 50, hanging(-2, -7), SUMO_FEET, { nod: -20 }),
      hips(0, 88.8, 0, by(15, -50, -7, 70), SUMO_FEET),
      hips(0, 88.8, -3, by(17, -6, -7, [0, 0.8, 1]), SUMO_FEET),
    ],
    { view: 66 },
  ),
};
