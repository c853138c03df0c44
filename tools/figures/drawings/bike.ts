import { draw, type Drawings, type Staging } from '../figure/drawing';
import { at, hips, type Limbs, type Pose } from '../figure/pose';
import { sinDeg } from '../figure/vector';
import { aeroBars, bicycle } from '../props/machines';
import { crankTurn, onPedal, pedalling } from './pedalling';

const RIDING: Staging = { view: 14, loop: 'cycle', seconds: 1 };
const ON_HOODS = at(54, 97, 19, 10);

const seatedRider = (legs: Limbs, gear: number): Pose =>
  hips(-19, 103, 56, ON_HOODS, legs, { gear, nod: -35 });

export const BIKE: Drawings = {
  cycling: draw(
    [bicycle],
    crankTurn((gear) => seatedRider(pedalling(gear), gear)),
    RIDING,
  ),
  'standing-climb': draw(
    [bicycle],
    crankTurn((gear) =>
      hips(6, 110, 48, ON_HOODS, pedalling(gear), { gear, nod: -30, sidewaysCm: 3 * sinDeg(gear) }),
    ),
    { ...RIDING, seconds: 1.3 },
  ),
  'aero-position': draw(
    [bicycle, aeroBars],
    crankTurn((gear) => hips(-13, 104, 72, at(74, 103, 6), pedalling(gear), { gear, curl: 6, nod: -50 })),
    RIDING,
  ),
  'single-leg-pedalling': draw(
    [bicycle],
    crankTurn((gear) => seatedRider([at(-52, 50, 32), onPedal(gear + 180)], gear)),
    { ...RIDING, view: 30, seconds: 1.3 },
  ),
};
