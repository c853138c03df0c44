import { BAND } from './families/band';
import { BARBELL } from './families/barbell';
import { BIKE } from './families/bike';
import { BODYWEIGHT } from './families/bodyweight';
import { CABLE } from './families/cable';
import { CONDITIONING } from './families/conditioning';
import { DUMBBELL } from './families/dumbbell';
import { GYMNASTICS } from './families/gymnastics';
import { KETTLEBELL } from './families/kettlebell';
import { MACHINE } from './families/machine';
import { MOBILITY } from './families/mobility';
import { OLYMPIC } from './families/olympic';
import { RUN } from './families/run';
import { SWIM } from './families/swim';
import { TRUNK } from './families/trunk';
import type { ExerciseGuide } from './guide';

const TEXTS = new Map(
  [
    BARBELL,
    OLYMPIC,
    DUMBBELL,
    CABLE,
    MACHINE,
    BODYWEIGHT,
    TRUNK,
    GYMNASTICS,
    KETTLEBELL,
    CONDITIONING,
    RUN,
    BIKE,
    SWIM,
    MOBILITY,
    BAND,
  ].flatMap((family) => Object.entries(family)),
);

/** The text of a built-in exercise. A custom exercise carries its own. */
export function guideOf(exerciseId: string): ExerciseGuide | undefined {
  const text = TEXTS.get(exerciseId);
  if (!text) return undefined;
  const [instructions, ...formCues] = text;
  return { instructions, formCues };
}
