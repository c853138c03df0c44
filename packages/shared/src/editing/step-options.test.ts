import { expect, it } from 'vitest';
import { KNOWN_WORKOUTS } from '../fixtures';
import type { Block, Step, Workout } from '../records';
import { blockOptions, stepOptions } from '.';

const lacking = (fields: object, isOffered: Record<string, boolean>): string[] =>
  Object.keys(fields).filter((field) => !isOffered[field]);

/** The form offers whatever a step already has, so its options are taken from a new step of the same kind. */
function lackingInStep(step: Step, workout: Workout): string[] {
  const { kind, sport, role, targets = [] } = step;
  const fresh = { kind, role: role === 'transition' ? role : undefined };
  const options = stepOptions({ ...fresh, sport, distanceM: step.distanceM }, workout);
  const { amounts, legs } = stepOptions(fresh, workout);
  const measures = amounts.filter((field) => field in step);
  return lacking(step, {
    kind: true,
    note: true,
    open: true,
    ...(measures.length === 1 && { [measures[0] ?? '']: true }),
    repsMax: amounts.includes('reps'),
    exerciseId: kind === 'exercise' || options.sport === 'swim',
    sport: sport !== undefined && legs.includes(sport),
    role: role !== undefined && options.roles.includes(role),
    targets: targets.every(({ metric }) => options.targets.includes(metric)),
    zone: options.hasZone,
    sets: options.hasRest,
    restSec: options.hasRest,
    everySec: options.hasSendOff,
    loadKg: options.hasLoad,
    loadUnit: options.hasLoad,
    loadKgBy: options.hasDivisionLoads,
  });
}

function lackingInBlock(block: Block, workout: Workout): string[] {
  const options = blockOptions({ name: '', repeats: 1, steps: [] }, workout);
  const always = ['name', 'repeats', 'steps', 'sets', 'setRest', 'note', 'open'];
  return lacking(block, {
    ...Object.fromEntries(always.map((field) => [field, true])),
    score: block.score !== undefined && options.scores.includes(block.score),
    capSec: options.hasClock,
    everySec: options.hasClock,
    joined: options.hasClock,
    repScheme: options.hasRepScheme,
    alternate: options.hasSuperset,
  });
}

it.each(KNOWN_WORKOUTS)('the form has a control for every field of $id', ({ template }) => {
  const steps = template.blocks.flatMap((block) => [
    ...block.steps,
    ...(block.setRest ? [block.setRest] : []),
  ]);
  expect([
    ...template.blocks.flatMap((block) => lackingInBlock(block, template)),
    ...steps.flatMap((step) => lackingInStep(step, template)),
  ]).toEqual([]);
});
