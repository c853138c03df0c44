import { draw, type Drawings } from '../figure/drawing';
import {
  at,
  flat,
  hips,
  pitched,
  pointed,
  shoulders,
  soles,
  swing,
  toes,
  type Limb,
  type Limbs,
  type Pose,
} from '../figure/pose';
import { cosDeg, sinDeg } from '../figure/vector';
import { rod } from '../paint/shapes';
import { block, crossBench, fixed, highBar, parallelBars, wall } from '../props/fixed';
import { roller } from '../props/machines';
import {
  ARMS_AHEAD,
  ARMS_BACK,
  DANGLING,
  KNEELING,
  LOOSE,
  PLANK_FEET,
  PUSH_UP_HANDS,
  SQUAT_FEET,
  allFours,
  atChest,
  barGrip,
  barHang,
  burpeeRise,
  forwardLunge,
  highPlank,
  inLine,
  lowPlank,
  lungeBottom,
  onHips,
  onTiptoe,
  squat,
  stand,
  standAt,
  stepUp,
  stride,
} from './stances';

const ON_BENCH_HANDS = at(104, 47, 26, 35);
const RAISED_FEET = toes(0, 88, 10, 43);
const DIP_HANDS = at(0, 118, 27);
const TUCKED = pointed(swing(8, -75), 35);
const ROW_GRIP = at(0, 96, 28, 20);
const HEELS = pitched(at(99, 8, 10), -58);
const ARMS_ON_FLOOR = swing(83, 88, 14);
const WIDE_FEET = flat(0, 48, 0, 20);
const ARMS_UP = swing(165, 170, 8);
const RUNNER_ARMS: Limbs = [swing(-40, 45), swing(40, 130)];
const SPRING = hips(-20, 70, 48, ARMS_BACK, flat(0), { nod: -25 });

const fromKnees = (lean: number, arms: Limb, shin: number): Pose =>
  hips(43 * sinDeg(lean), 6 + 43 * cosDeg(lean), lean, arms, pointed(swing(-lean, shin), 70));
const bridge = (legs: Limbs): Pose => shoulders(-50, 12, -121, swing(82, 88, 14), legs, { nod: 31 });
const flatBack = (legs: Limbs): Pose => shoulders(-50, 11, -90, ARMS_ON_FLOOR, legs);
const onStep = (pitch: number, y: number): Pose =>
  hips(0, y, 0, onHips(), [toes(13, pitch, 7, 16), swing(4, -75)]);
const climbing = (right: Limb): Pose => hips(80, 56, 82, at(126, 4), [right, toes(4, 80)]);
const crawling = (reach: number): Pose =>
  hips(0, 58, 88, [at(50 + reach, 4), at(50 - reach, 4)], [toes(-34 - reach, 72), toes(-34 + reach, 72)], {
    nod: -20,
  });

export const BODYWEIGHT: Drawings = {
  'push-up': draw([], [highPlank(), lowPlank()], { cover: 'start' }),
  'hand-release-push-up': draw(
    [],
    [
      inLine(PLANK_FEET, 93, at(122, 17, 32, 35), { nod: -20 }),
      inLine(PLANK_FEET, 93, PUSH_UP_HANDS, { nod: -20 }),
      highPlank(),
    ],
    { view: 32, above: 14, cover: 'start' },
  ),
  'knee-push-up': draw(
    [],
    [fromKnees(52.5, at(74, 4, 26, 35), -115), fromKnees(80, at(74, 4, 26, 35), -125)],
    { cover: 'start' },
  ),
  'incline-push-up': draw(
    [crossBench(106)],
    [inLine(toes(0, 55), 50.5, ON_BENCH_HANDS), inLine(toes(0, 55), 69, ON_BENCH_HANDS)],
    { view: 16, cover: 'start' },
  ),
  'decline-push-up': draw(
    [crossBench(-2)],
    [inLine(RAISED_FEET, 90, at(132, 4, 26, 35)), inLine(RAISED_FEET, 105, at(132, 4, 26, 35), { nod: -25 })],
    { view: 16, cover: 'start' },
  ),
  'diamond-push-up': draw(
    [],
    [inLine(PLANK_FEET, 72.4, at(123, 4, 5, 25)), inLine(PLANK_FEET, 87, at(123, 4, 5, 25))],
    { view: 62, above: 14, cover: 'start' },
  ),
  'pike-push-up': draw(
    [],
    [hips(38, 90, 133, at(98, 4, 24, 25), toes(0, 48)), hips(60, 73, 143, at(98, 4, 24, 25), toes(0, 48))],
    { view: 14 },
  ),
  'bench-dip': draw(
    [crossBench(-28)],
    [
      shoulders(-8, 105, -6, at(-17, 47), pitched(at(64, 8, 10), -30)),
      shoulders(-2, 76, -2, at(-17, 47), pitched(at(64, 8, 10), -30)),
    ],
    { view: 16 },
  ),
  dip: draw(
    [parallelBars(115)],
    [shoulders(2, 177, 8, DIP_HANDS, TUCKED), shoulders(16, 146, 28, DIP_HANDS, TUCKED)],
  ),
  'pull-up': draw([highBar()], [barHang(barGrip(32)), shoulders(-13, 212, -8, barGrip(32), DANGLING)], {
    view: -56,
  }),
  'chin-up': draw(
    [highBar()],
    [barHang(barGrip(16, 0)), shoulders(-18, 213, -10, barGrip(16, 0), pointed(swing(18, 0), 35))],
    { view: 44 },
  ),
  'inverted-row': draw([highBar(96)], [inLine(HEELS, -73, ROW_GRIP), inLine(HEELS, -58, ROW_GRIP)], {
    view: 28,
  }),
  'dead-hang': draw(
    [highBar()],
    [
      shoulders(0, 167, 0, barGrip(22), DANGLING, { shrugCm: -4 }),
      shoulders(0, 157, 0, barGrip(22), DANGLING, { shrugCm: 5.5 }),
    ],
    { view: 62 },
  ),
  'air-squat': draw([], [stand(LOOSE, SQUAT_FEET), squat(ARMS_AHEAD)], { view: 30 }),
  'jump-squat': draw(
    [],
    [
      squat(swing(-40, -25, 14)),
      onTiptoe(swing(110, 130)),
      hips(3, 128, 0, ARMS_UP, pitched(at(3, 43.5, 13), 60)),
    ],
    { view: 30, seconds: 0.7 },
  ),
  'wall-sit': draw(
    [wall(-12, 150)],
    [hips(0, 80, 0, LOOSE, flat(43)), hips(0, 50, 0, swing(15, 50), flat(43))],
    { view: 20 },
  ),
  lunge: draw([], forwardLunge(onHips()), { view: 18 }),
  'reverse-lunge': draw(
    [],
    [
      standAt(42, atChest()),
      hips(24, 86, 10, atChest(10), [flat(42), pitched(at(-14, 26, 11), 45)]),
      lungeBottom(atChest()),
    ],
    { view: 18 },
  ),
  'lateral-lunge': draw(
    [],
    [
      hips(0, 83, 4, atChest(), WIDE_FEET),
      hips(-22, 58, 34, atChest(34), WIDE_FEET, { sidewaysCm: 26, nod: -20 }),
    ],
    { view: 76 },
  ),
  'jumping-lunge': draw(
    [],
    stride(
      lungeBottom(RUNNER_ARMS),
      hips(-2, 112, 2, RUNNER_ARMS, [pitched(at(24, 36, 11), 35), pitched(at(-34, 44, 11), 75)]),
    ),
    { view: 16, loop: 'cycle', seconds: 1.8, stills: [0, 1] },
  ),
  'step-up': draw([block(28, 76, 45)], stepUp(swing(-10, 65)), { view: 16, cover: 'start' }),
  'glute-bridge': draw([], [flatBack(flat(40)), bridge(flat(40))], { view: 14 }),
  'single-leg-glute-bridge': draw([], [flatBack([swing(135), flat(40)]), bridge([swing(122), flat(40)])], {
    view: 14,
  }),
  'nordic-curl': draw(
    [fixed(roller([-38, 18, 0]), rod([-38, 0, -26], [-38, 20, -26]))],
    [fromKnees(0, swing(10, 110), -92), fromKnees(58, swing(5, 60, 12), -92)],
    { view: 12, seconds: 1.5 },
  ),
  'calf-raise': draw([], [stand(onHips()), hips(4, 103.6, 0, onHips(), toes(13, 46, 12))], { view: -20 }),
  'single-leg-calf-raise': draw([block(8, 44, 16)], [onStep(-16, 104.5), onStep(44, 119)], { view: -10 }),
  'donkey-kick': draw([], [allFours(), allFours(at(48, 4), [swing(-92, -178), KNEELING])], { view: -14 }),
  burpee: draw(
    [],
    [...burpeeRise(), standAt(98, swing(100, 130)), hips(98, 120, 0, ARMS_UP, pitched(at(98, 35.3, 12), 60))],
    { view: 18, seconds: 1.4 },
  ),
  'box-jump': draw(
    [block(48, 104, 55)],
    [
      SPRING,
      hips(14, 118, 14, swing(130, 145), at(0, 38, 12)),
      hips(42, 130, 28, ARMS_AHEAD, pitched(at(52, 80, 12), 15)),
      hips(50, 116, 34, swing(65, 85), flat(70, 12, 55)),
      standAt(70, LOOSE, 55),
    ],
    { view: 14, loop: 'restart', stills: [0, 3], seconds: 1.6 },
  ),
  'broad-jump': draw(
    [],
    [
      SPRING,
      hips(42, 98, 32, swing(140, 150), pointed(at(-4, 28, 12))),
      hips(88, 102, 20, ARMS_AHEAD, at(104, 52, 12)),
      hips(118, 58, 40, ARMS_AHEAD, flat(142)),
    ],
    { view: 12, loop: 'restart', stills: [0, 2], seconds: 1.3 },
  ),
  'jumping-jack': draw(
    [],
    [
      soles(0, 0, 0, swing(0, 0, 8), pitched(swing(4, -4), 0)),
      soles(0, 8, 0, swing(0, 0, 85, 95), pitched(swing(2, -2, 9), 30)),
      soles(0, 0, 0, swing(0, 0, 150, 172), pitched(swing(4, -4, 19), 0)),
    ],
    { view: 80, seconds: 0.5 },
  ),
  'mountain-climber': draw([], stride(climbing(pitched(at(56, 26, 11), 70))), {
    view: 16,
    loop: 'cycle',
    seconds: 1,
  }),
  'bear-crawl': draw([], [crawling(13), crawling(-13)], { view: 16, seconds: 0.6 }),
};
