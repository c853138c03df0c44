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
import type { BuiltInExercise } from './facts';

/** Ids are permanent: stored workouts and Sessions name them. Within a family the staples come first. */
export const BUILT_IN_EXERCISES: readonly BuiltInExercise[] = [
  BARBELL,
  DUMBBELL,
  BODYWEIGHT,
  CABLE,
  MACHINE,
  KETTLEBELL,
  OLYMPIC,
  GYMNASTICS,
  CONDITIONING,
  TRUNK,
  BAND,
  RUN,
  BIKE,
  SWIM,
  MOBILITY,
].flat();
