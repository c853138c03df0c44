import { draw, type Drawings, type Prop, type Staging } from '../figure/drawing';
import { by, hips, mirrored, pointed, swing, type Limb, type Limbs, type Pose } from '../figure/pose';
import { between, cosDeg, plus, sinDeg, type Vec } from '../figure/vector';
import { COLOURS } from '../paint/palette';
import { capsule, slab } from '../paint/shapes';
import { fixed } from '../props/fixed';
import { bothHands } from '../props/held';

const POOL: Staging = { water: true, loop: 'cycle', view: 14, above: 8, seconds: 2 };
const HIGH_ELBOW: Vec = [0, 1, 1.3];
const EXTENDED = by(60, -3, -4, HIGH_ELBOW);
const STREAMLINE = by(59, -1, -15, HIGH_ELBOW);
const TRAILING = pointed(swing(-88), 65);

type Path = readonly (readonly [x: number, y: number, out: number])[];
const CRAWL: Path = [
  [60, -4, 0],
  [46, -28, 6],
  [8, -44, 2],
  [-35, -32, 0],
  [-58, -2, 6],
  [-26, 16, 14],
  [14, 18, 15],
  [44, 8, 12],
];
const DRAG: Path = [...CRAWL.slice(0, 5), [-22, -4, 8], [14, -4, 12], [40, -2, 8]];
const FLY: Path = [
  [60, -2, 4],
  [44, -24, 18],
  [6, -42, 2],
  [-36, -30, -4],
  [-58, 0, 12],
  [-34, 12, 48],
  [6, 12, 59],
  [46, 6, 38],
];

function handOn(path: Path, step: number): Limb {
  const [x, y, out] = path[step % path.length] ?? [0, 0, 0];
  return by(x, y, out, step % path.length > 4 && step % path.length < 7 ? [0, 1, 0.95] : HIGH_ELBOW);
}

/** One cycle of a stroke from its pose at each eighth. */
const stroke = (poseAt: (step: number) => Pose, steps = 8): Pose[] =>
  Array.from({ length: steps + 1 }, (_, step) => poseAt(step));

const beat = (down: number): Limb => pointed(swing(-88 + 9 * down, -94 + 9 * down - 6 * (1 + down)), 65);
const flutter = (step: number): Limbs => [beat(step % 2 ? 1 : -1), beat(step % 2 ? -1 : 1)];
const backBeat = (up: number): Limb => pointed(swing(86 + 7 * up, 78 + 3 * up), 65);
const rollAt = (step: number): number => -32 * cosDeg(45 * (step - 1));
const dolphin = (degrees: number): Limb =>
  pointed(swing(-82 + 18 * sinDeg(degrees), -108 + 18 * sinDeg(degrees) - 25 * sinDeg(degrees + 30)), 65);

const crawl = (path: Path, step: number, legs: Limbs = flutter(step)): Pose =>
  hips(0, -9, 86, [handOn(path, step), handOn(path, step + 4)], legs, { roll: rollAt(step) });
const catchUp = (step: number): Pose => {
  const pose = hips(0, -9, 86, [handOn(CRAWL, step), EXTENDED], flutter(step), {
    roll: 25 * sinDeg(22.5 * (step % 8)),
  });
  return step >= 8 && step < 16 ? mirrored(pose) : pose;
};
const backstroke = (step: number): Pose => {
  const arm = (degrees: number): Limb => swing(degrees, degrees, 6 + 50 * Math.max(0, cosDeg(degrees)));
  return hips(
    0,
    -10,
    -84,
    [arm(180 + 45 * step), arm(45 * step)],
    [backBeat(step % 2 ? 1 : -1), backBeat(step % 2 ? -1 : 1)],
    { roll: -22 * cosDeg(45 * step) },
  );
};
const glide = hips(0, -10, 88, by(59, -1, -15, [0, 0, 1]), TRAILING);
const sculling = (out: number, step: number): Pose =>
  hips(0, -16, 78, swing(72, 35, 22, out), flutter(step), { nod: -25 });

const kickboard: Prop = (figure) => [
  slab(plus(bothHands(figure), [-22, -4, 0]), plus(bothHands(figure), [22, -3, 0]), 4, 32, COLOURS.band),
];
const pullBuoy: Prop = ({ legs, pelvis }) => {
  const centre = between(between(legs[0].root, legs[1].root), between(legs[0].joint, legs[1].joint), 0.55);
  return [capsule(plus(centre, pelvis.front, -10), plus(centre, pelvis.front, 10), 7.5, COLOURS.band)];
};
const markerBuoy = fixed(capsule([140, 4, -20], [140, 26, -20], 13, COLOURS.band, 5));

export const SWIM: Drawings = {
  freestyle: draw(
    [],
    stroke((step) => crawl(CRAWL, step)),
    { ...POOL, stills: [5.3, 1] },
  ),
  backstroke: draw([], stroke(backstroke), { ...POOL, stills: [3.2, 0.5] }),
  breaststroke: draw(
    [],
    [
      glide,
      hips(0, -14, 78, by(38, -16, 26, HIGH_ELBOW), TRAILING, { nod: -15 }),
      hips(0, -20, 56, by(24, -14, -13, [0, -1, 0.5]), swing(-52, -165, 14, 8), { nod: -20 }),
      hips(0, -12, 84, by(59, -1, -15, [0, -1, 0.5]), swing(-70, -112, 18, 36)),
      glide,
    ],
    { ...POOL, view: 26, above: 28 },
  ),
  butterfly: draw(
    [],
    stroke((step) =>
      hips(
        0,
        -10 + 5 * cosDeg(45 * step),
        80 + 12 * cosDeg(45 * step - 30),
        handOn(FLY, step),
        dolphin(90 * step),
        { nod: -15 },
      ),
    ),
    { ...POOL, view: 40, above: 28, stills: [2, 6] },
  ),
  'swim-kick': draw(
    [kickboard],
    stroke((step) => hips(0, -12, 78, by(58, 6, -4, 10), flutter(step), { nod: -50 }), 2),
    { ...POOL, seconds: 0.7 },
  ),
  'swim-pull': draw(
    [pullBuoy],
    stroke((step) => crawl(CRAWL, step, TRAILING)),
    { ...POOL, stills: [5.3, 1] },
  ),
  'catch-up-drill': draw([], stroke(catchUp, 16), {
    ...POOL,
    seconds: 3.2,
    above: 16,
    stills: [0, 5.3],
    cover: 'start',
  }),
  'fingertip-drag-drill': draw(
    [],
    stroke((step) => crawl(DRAG, step)),
    { ...POOL, seconds: 2.6, stills: [5, 6.3], cover: 'start' },
  ),
  'side-kick-drill': draw(
    [],
    stroke(
      (step) =>
        hips(
          0,
          -12,
          88,
          [swing(-88), swing(92)],
          [
            pointed(swing(-90, -90, step % 2 ? 12 : -8, step % 2 ? 2 : -12), 65),
            pointed(swing(-88, -88, step % 2 ? 8 : -12, step % 2 ? 12 : -2), 65),
          ],
          { roll: 85 },
        ),
      2,
    ),
    { ...POOL, seconds: 0.7, view: 30, above: 24 },
  ),
  sculling: draw([], [sculling(-25, 0), sculling(48, 1)], { water: true, view: 52, above: 26, seconds: 0.5 }),
  'dolphin-kick': draw(
    [],
    stroke((step) =>
      hips(
        0,
        -42 + 5 * cosDeg(45 * step + 60),
        90 + 7 * cosDeg(45 * step + 60),
        STREAMLINE,
        dolphin(45 * step + 90),
      ),
    ),
    { ...POOL, seconds: 1.1 },
  ),
  'sighting-drill': draw(
    [markerBuoy],
    stroke((step) => ({ ...crawl(CRAWL, step), ...(step >= 4 && step <= 6 && { curl: -14, nod: -48 }) })),
    { ...POOL, stills: [1, 5] },
  ),
};
