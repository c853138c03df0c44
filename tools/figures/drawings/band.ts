import { draw, type Drawings } from '../figure/drawing';
import { flat, hips, swing, type Pose } from '../figure/pose';
import { between, plus } from '../figure/vector';
import { fixed, post } from '../props/fixed';
import { band, leftHand, rightHand, type Place } from '../props/held';
import { LOOSE, atChest, stand } from './stances';

const anchor: Place = () => [22, 113, -78];
const shinOf =
  (index: 0 | 1): Place =>
  ({ legs }) =>
    plus(between(legs[index].joint, legs[index].end, 0.7), [4, 0, 0]);
const crouching = (z: number): Pose => hips(-16, 76, 28, atChest(28), flat(0, z, 0, 10), { nod: -18 });

export const BAND: Drawings = {
  'band-pull-apart': draw(
    [band(rightHand, leftHand)],
    [stand(swing(86, 88, 4)), stand(swing(82, 86, 76, 72))],
    { view: 64 },
  ),
  'band-external-rotation': draw(
    [band(anchor, rightHand), fixed(post(22, 160, -78))],
    [stand([swing(0, 90, 5, -45), LOOSE]), stand([swing(0, 90, 5, 62), LOOSE])],
    { view: 74, above: 16 },
  ),
  'lateral-band-walk': draw([band(shinOf(0), shinOf(1))], [crouching(13), crouching(34)], {
    view: 72,
    seconds: 0.7,
  }),
};
