import type { NamedSet } from '../device-activity';
import type { FitMessage } from './fit-messages';

/**
 * FIT names an exercise by a category and a numbered variant. These are the common variants; `any` is for a
 * category whose own word would be taken for something else, as "row" is for the machine.
 */
const VARIANT_NAMES: Record<string, Record<string, string>> = {
  bench_press: {
    1: 'Bench press',
    4: 'Close-grip bench press',
    6: 'Dumbbell bench press',
    8: 'Incline bench press',
    9: 'Incline dumbbell press',
  },
  calf_raise: { 6: 'Seated calf raise', 18: 'Standing calf raise' },
  carry: { 1: 'Farmers carry', 7: 'Farmers carry' },
  crunch: { 33: 'Leg extension', 81: 'Toes to bar', 83: 'Crunch' },
  curl: { 3: 'Barbell curl', 8: 'Cable curl', 16: 'Hammer curl', 46: 'Dumbbell curl' },
  deadlift: {
    0: 'Deadlift',
    15: 'Sumo deadlift',
    17: 'Trap bar deadlift',
    23: 'Romanian deadlift',
    25: 'Stiff-leg deadlift',
  },
  flye: { any: 'Dumbbell fly', 0: 'Cable crossover', 2: 'Dumbbell fly' },
  hip_raise: { 0: 'Hip thrust', 1: 'Hip thrust', 23: 'Kettlebell swing' },
  lateral_raise: { 10: 'Front raise', 34: 'Lateral raise' },
  leg_curl: { 0: 'Lying leg curl', 2: 'Good morning' },
  leg_raise: { 0: 'Hanging knee raise', 1: 'Hanging leg raise' },
  lunge: { 10: 'Barbell lunge', 18: 'Bulgarian split squat', 21: 'Dumbbell lunge', 32: 'Lunge' },
  olympic_lift: {
    2: 'Power clean',
    3: 'Power snatch',
    5: 'Clean and jerk',
    9: 'Snatch',
    11: 'Clean',
    28: 'Snatch',
  },
  plank: { 43: 'Plank', 66: 'Side plank' },
  plyo: { 33: 'Box jump' },
  pull_up: { 13: 'Lat pulldown', 38: 'Pull-up', 39: 'Chin-up' },
  push_up: { 25: 'Handstand push-up', 77: 'Push-up' },
  row: { any: 'Weighted row', 2: 'Dumbbell row', 5: 'Face pull', 18: 'Seated cable row', 45: 'Barbell row' },
  shoulder_press: {
    3: 'Push press',
    4: 'Overhead press',
    14: 'Overhead press',
    15: 'Dumbbell shoulder press',
  },
  shrug: { 1: 'Barbell shrug', 5: 'Dumbbell shrug', 24: 'Upright row' },
  sit_up: { 37: 'Sit-up' },
  squat: {
    0: 'Leg press',
    6: 'Back squat',
    8: 'Front squat',
    37: 'Goblet squat',
    79: 'Thruster',
    83: 'Wall ball',
  },
  total_body: { 0: 'Burpee' },
  triceps_extension: { 0: 'Bench dip', 2: 'Dip', 39: 'Triceps pushdown' },
};

const UNNAMED = 'Unnamed exercise';
const LOAD_UNITS: Record<string, NamedSet['loadUnit']> = { kilogram: 'kg', pound: 'lb' };

/** An unlisted variant keeps its number, since a leg press must never count as a squat record. */
function exerciseNameOf(set: FitMessage<'set'>, titles: readonly FitMessage<'exercise_title'>[]): string {
  // A watch that guesses lists three candidates, its best first.
  const [category] = set.category ?? [];
  const variant = set.category_subtype?.[0] ?? undefined;
  if (typeof category !== 'string' || category === 'unknown') return UNNAMED;
  const title = titles.find((each) => each.exercise_category === category && each.exercise_name === variant);
  const words = category.charAt(0).toUpperCase() + category.slice(1).replaceAll('_', ' ');
  const fallback = variant === undefined ? words : `${words} (variant ${variant})`;
  return VARIANT_NAMES[category]?.[variant ?? 'any'] ?? (title?.wkt_step_name || fallback);
}

export function setsOf(
  sets: readonly FitMessage<'set'>[],
  titles: readonly FitMessage<'exercise_title'>[] = [],
): NamedSet[] {
  return sets.flatMap((set, index): NamedSet[] => {
    if (set.set_type !== 'active') return [];
    const next = sets[index + 1];
    const exerciseName = exerciseNameOf(set, titles);
    return [
      {
        exerciseName,
        unidentified: exerciseName === UNNAMED || undefined,
        reps: set.repetitions ?? 0,
        loadKg: set.weight ?? 0,
        loadUnit: set.weight ? LOAD_UNITS[set.weight_display_unit ?? ''] : undefined,
        durationSec: set.repetitions ? undefined : Math.round(set.duration ?? 0),
        restTakenSec: next?.set_type === 'rest' ? Math.round(next.duration ?? 0) : 0,
      },
    ];
  });
}
