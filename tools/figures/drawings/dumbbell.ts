import { draw, type Drawings } from '../figure/drawing';
import { at, by, flat, hips, pointed, shoulders, swing, toes, type Limb, type Pose } from '../figure/pose';
import { bench, block, crossBench, fixed, post, seat, trunkPad } from '../props/fixed';
import { cuppedDumbbell, dumbbells } from '../props/held';
import {
  LOOSE,
  OVERHEAD,
  PLANK_FEET,
  SQUAT_FEET,
  behindHead,
  burpeeRise,
  forwardLunge,
  hanging,
  hinge,
  inLine,
  lungeBottom,
  onBench,
  onFloor,
  onTiptoe,
  onTrunk,
  seated,
  splitStance,
  squat,
  stand,
  standAt,
  stepUp,
  uprightSquat,
} from './stances';

const ACROSS = dumbbells('across');
const NEUTRAL = dumbbells('neutral');
const LENGTHWISE = dumbbells('lengthwise');
const BENCH = bench(-38, 62);
const LYING = { view: 42, above: 20 };
const PRESSED = by(2, 59, -1, [0.4, -1, 1]);
const LOWERED = by(11, 13, 24, [0.4, -1, 1]);
const BESIDE_EARS = by(5, 16, 25, [0.2, -1, 0.7]);
const PRESSED_UP = by(1, 60, 0, [0.3, 0, 1]);
const AT_SIDES = hanging(0, 9);
const onShoulders = (lean = 0): Limb => onTrunk(lean, 14, 9, 4, [1, -1, 0]);
const ON_HANDLES = at(127, 9, 22, 10);

const kneelingOnBench = (arm: Limb): Pose =>
  hips(0, 90, 76, [arm, at(56, 47, 16)], [flat(-6, 22), pointed(swing(0, -91), 70)], { nod: -10 });
const onIncline = (arms: Limb): Pose => hips(0, 76, 52, arms, toes(-48, 55, 20));
const concentrating = (forearm: number): Pose =>
  hips(0, 53, 42, [swing(0, forearm, -3, -forearm / 5), at(34, 62, 28, 50)], flat(38, 34, 0, 30));
const rearFootUp = (x: number, y: number, lean: number): Pose =>
  hips(x, y, lean, AT_SIDES, [flat(32), pointed(at(-56, 51, 10), 55)]);
const rowingFromPlank = (arm: Limb): Pose => inLine(PLANK_FEET, 69.5, [arm, ON_HANDLES]);

export const DUMBBELL: Drawings = {
  'dumbbell-bench-press': draw([ACROSS, BENCH], [onBench(PRESSED), onBench(LOWERED)], {
    ...LYING,
    cover: 'start',
  }),
  'incline-dumbbell-press': draw([ACROSS, seat(-55)], [seated(PRESSED, -55), seated(LOWERED, -55)], {
    ...LYING,
    cover: 'start',
  }),
  'dumbbell-floor-press': draw([ACROSS], [onFloor(PRESSED), onFloor(by(12, 24, 22, [0.4, -1, 1]))], {
    ...LYING,
    cover: 'start',
  }),
  'dumbbell-fly': draw(
    [LENGTHWISE, BENCH],
    [onBench(swing(180, 180, 2, -18)), onBench(swing(180, 180, 96, 66))],
    { view: 66, above: 28 },
  ),
  'incline-dumbbell-fly': draw(
    [LENGTHWISE, seat(-55)],
    [seated(swing(175, 175, 2, -18), -55), seated(swing(175, 175, 96, 66), -55)],
    { view: 62, above: 16 },
  ),
  'dumbbell-pullover': draw(
    [cuppedDumbbell, BENCH],
    [onBench(swing(178, 186, -8, -20)), onBench(swing(250, 268, -8, -20))],
    { view: 16 },
  ),
  'dumbbell-shoulder-press': draw([ACROSS], [stand(BESIDE_EARS), stand(PRESSED_UP)], {
    view: 66,
    cover: 'start',
  }),
  'seated-dumbbell-press': draw([ACROSS, seat(-5)], [seated(BESIDE_EARS), seated(PRESSED_UP)], {
    view: 58,
    cover: 'start',
  }),
  'arnold-press': draw(
    [ACROSS, seat(-5)],
    [seated(by(25, 6, -2, [0.3, -1, 0])), seated(BESIDE_EARS), seated(PRESSED_UP)],
    { view: 50, cover: 'start' },
  ),
  'lateral-raise': draw([LENGTHWISE], [stand(swing(4, 12, 9)), stand(swing(20, 60, 84, 74))], { view: 72 }),
  'front-raise': draw([ACROSS], [stand(swing(12, 18)), stand(swing(88, 94))], { view: 34 }),
  'rear-delt-fly': draw([LENGTHWISE], [hinge(swing(0, 6, 4, -8), 74), hinge(swing(0, 10, 88, 68), 74)], {
    view: 58,
    above: 24,
  }),
  'dumbbell-shrug': draw(
    [NEUTRAL],
    [stand(AT_SIDES, flat(0), { shrugCm: -2 }), stand(AT_SIDES, flat(0), { shrugCm: 8 })],
    { view: -62 },
  ),
  'dumbbell-row': draw(
    [dumbbells('lengthwise', 'right'), bench(-52, 72, -13)],
    [kneelingOnBench(hanging(3, 2)), kneelingOnBench(by(-20, -20, 6, 8))],
    { view: 14 },
  ),
  'bent-over-dumbbell-row': draw([LENGTHWISE], [hinge(hanging(0), 62), hinge(by(-16, -24, 6, 10), 62)]),
  'chest-supported-row': draw(
    [LENGTHWISE, fixed(trunkPad(0, 76, 52, 54, -15), post(36, 76))],
    [onIncline(hanging(0, 6)), onIncline(by(-14, -22, 9, 15))],
    { view: 14 },
  ),
  'renegade-row': draw([LENGTHWISE], [rowingFromPlank(ON_HANDLES), rowingFromPlank(at(110, 47, 25, 10))], {
    view: 18,
  }),
  'dumbbell-curl': draw([ACROSS], [stand(swing(0, 10, 8)), stand(swing(8, 145, 5))], { view: 42 }),
  'hammer-curl': draw([NEUTRAL], [stand(swing(0, 6, 8)), stand(swing(6, 118, 5))], { view: 30 }),
  'incline-curl': draw([ACROSS, seat(-38)], [seated(swing(0, 6, 10), -38), seated(swing(2, 130, 10), -38)]),
  'concentration-curl': draw(
    [dumbbells('across', 'right'), crossBench(-4)],
    [concentrating(6), concentrating(135)],
    { view: 62 },
  ),
  'overhead-triceps-extension': draw(
    [cuppedDumbbell],
    [stand(swing(172, 292, -2, -28)), stand(swing(176, 184, -6, -24))],
    { view: -28, cover: 'start' },
  ),
  'triceps-kickback': draw(
    [dumbbells('neutral', 'right'), bench(-52, 72, -13)],
    [kneelingOnBench(swing(-85, 0, 6)), kneelingOnBench(swing(-92, -90, 6))],
    { view: 14 },
  ),
  'dumbbell-squat': draw([LENGTHWISE], [stand(AT_SIDES), squat(hanging(0, 12), flat(0))], { view: 32 }),
  'dumbbell-split-squat': draw([LENGTHWISE], [splitStance(AT_SIDES), lungeBottom(AT_SIDES)], { view: 14 }),
  'bulgarian-split-squat': draw(
    [LENGTHWISE, crossBench(-70)],
    [rearFootUp(6, 88, 8), rearFootUp(-6, 54, 16)],
    { view: 14 },
  ),
  'dumbbell-lunge': draw([LENGTHWISE], forwardLunge(AT_SIDES), { view: 30 }),
  'dumbbell-step-up': draw([LENGTHWISE, block(28, 76, 45)], stepUp(AT_SIDES), { view: 16, cover: 'start' }),
  'dumbbell-romanian-deadlift': draw(
    [ACROSS],
    [stand(hanging(18, 0), flat(0, 14)), hinge(hanging(-4, 0), 74)],
  ),
  'single-leg-romanian-deadlift': draw(
    [dumbbells('lengthwise', 'right')],
    [
      stand([AT_SIDES, LOOSE], [swing(-2, -48), flat(0, 6)]),
      hips(-12, 90, 82, [hanging(), swing(0, 10, 35)], [swing(-82, -86), flat(0, 6)]),
    ],
    { view: 14 },
  ),
  'dumbbell-side-bend': draw(
    [dumbbells('lengthwise', 'right')],
    [
      stand([AT_SIDES, behindHead()], flat(0, 16), { sideBend: -6 }),
      stand([hanging(0, 2), by(-3, 14, -17, [0.3, 1, 1])], flat(0, 16), { sideBend: 30 }),
    ],
    { view: 80 },
  ),
  'dumbbell-snatch': draw(
    [dumbbells('across', 'right')],
    [
      shoulders(16, 66, 66, [hanging(0, -12), swing(-50, -40, 25)], flat(0, 22, 0, 25), { nod: -25 }),
      onTiptoe([by(18, -14, -3, [0, 0.8, 1]), LOOSE]),
      stand([PRESSED_UP, swing(0, 5, 25)], SQUAT_FEET),
    ],
    { view: 44, loop: 'restart' },
  ),
  'dumbbell-thruster': draw(
    [LENGTHWISE],
    [
      uprightSquat(onShoulders(20)),
      stand(by(12, 22, 5, [1, -1, 0.2]), SQUAT_FEET),
      stand(OVERHEAD, SQUAT_FEET),
    ],
    { view: 36 },
  ),
  'devil-press': draw(
    [LENGTHWISE],
    [
      ...burpeeRise(at(125, 8, 26, 35)),
      hips(74, 80, 66, by(-22, -54, -9), flat(98, 22)),
      standAt(98, by(56, -8, -4)),
      standAt(98, OVERHEAD),
    ],
    { loop: 'restart' },
  ),
};
