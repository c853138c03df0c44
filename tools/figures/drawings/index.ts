import type { Drawing } from '../figure/drawing';
import { BAND } from './band';
import { BARBELL } from './barbell';
import { BIKE } from './bike';
import { BODYWEIGHT } from './bodyweight';
import { CABLE } from './cable';
import { CONDITIONING } from './conditioning';
import { DUMBBELL } from './dumbbell';
import { GYMNASTICS } from './gymnastics';
import { KETTLEBELL } from './kettlebell';
import { MACHINE } from './machine';
import { MOBILITY } from './mobility';
import { OLYMPIC } from './olympic';
import { RUN } from './run';
import { SWIM } from './swim';
import { TRUNK } from './trunk';

const DRAWINGS = {
  ...BARBELL,
  ...DUMBBELL,
  ...BODYWEIGHT,
  ...CABLE,
  ...MACHINE,
  ...KETTLEBELL,
  ...OLYMPIC,
  ...GYMNASTICS,
  ...CONDITIONING,
  ...TRUNK,
  ...BAND,
  ...RUN,
  ...BIKE,
  ...SWIM,
  ...MOBILITY,
};

export function drawingOf(exerciseId: string): Drawing {
  const drawing = DRAWINGS[exerciseId];
  if (!drawing) throw new Error(`Add a drawing of "${exerciseId}" to tools/figures/drawings.`);
  return drawing;
}
