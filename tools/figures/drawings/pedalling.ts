import { toes, type Limb, type Limbs, type Pose } from '../figure/pose';
import { sinDeg } from '../figure/vector';
import { pedalAt } from '../props/machines';

/** The leg on a pedal that is `degrees` past the top. */
export function onPedal(degrees: number): Limb {
  const [x, y] = pedalAt(degrees);
  return toes(x, 22 - 10 * sinDeg(degrees), 12, y);
}

export const pedalling = (degrees: number): Limbs => [onPedal(degrees), onPedal(degrees + 180)];

/** One turn of the cranks, from the right foot forward. */
export const crankTurn = (poseAt: (degrees: number) => Pose): Pose[] =>
  Array.from({ length: 13 }, (_, step) => poseAt(90 + step * 30));
