import type { Joint } from './clauses';
import { hasAmount, isRecovery, onlyDescribes, type StepDraft } from './draft';
import type { ReadingContext } from './lexicon';
import { Unreadable } from './problems';
import { givesAmounts, isRepeating, mergeHeads, type Head } from './read-head';
import { readSteps } from './read-step';
import { isWayToMove } from './settle-step';
import { BETWEEN } from './word-phrases';

export interface WrittenStep {
  line: number;
  draft: StepDraft;
  joint: Joint;
}

/** Steps that are done together. An outermost one is a section: it may have a name, and has no head. */
export interface Group {
  line: number;
  indent: number;
  head: Head;
  children: (Group | WrittenStep)[];
  name?: string;
  subject?: StepDraft;
  between?: WrittenStep;
  hasSteps?: boolean;
  /** A line that is indented less ends the group. */
  childIndent?: number;
  pairLetter?: string;
}

export const isGroup = (node: Group | WrittenStep): node is Group => 'children' in node;

export const newGroup = (head: Head, line: number, indent = 0): Group => ({
  line,
  indent,
  head,
  children: [],
});

/** Gives a head that was written after its steps to those steps: `30 cleans for time`, `Repeat 4 times`. */
export function takeHead(owner: Group, head: Head, isSection: boolean): void {
  const last = owner.children.at(-1);
  if (!isSection) owner.head = mergeHeads(head, owner.head);
  else if (last && isGroup(last)) last.head = mergeHeads(head, last.head);
  else {
    const first = owner.children.map(isGroup).lastIndexOf(true) + 1;
    const group = newGroup(head, last?.line ?? owner.line);
    group.children = owner.children.splice(first, Infinity, group);
  }
}

/** Turns `6x800m` into six rounds of `800m`, so that a recovery can join each. */
function asRounds(group: Group, step: WrittenStep): Group {
  const { sets = 1, ...once } = step.draft.step;
  const rounds = newGroup({ counts: [sets] }, step.line);
  rounds.children.push({ ...step, draft: { ...step.draft, step: once } });
  group.children.splice(-1, 1, rounds);
  return rounds;
}

const hasSets = ({ draft }: WrittenStep): boolean => (draft.step.sets ?? 1) > 1 || draft.ladder !== undefined;
const isLift = ({ draft }: WrittenStep): boolean =>
  draft.step.exerciseId !== undefined && !isWayToMove(draft.exercise);
const isOnlyRest = ({ draft }: WrittenStep): boolean =>
  draft.step.restSec !== undefined && !draft.step.kind && !draft.step.exerciseId && !hasAmount(draft);

function describe(step: WrittenStep, more: string, context: ReadingContext): void {
  const [draft = step.draft] = readSteps(`${step.draft.text} ${more}`, context);
  step.draft = draft;
}

/** `2min between sets` as more about the step before: `2min rest`. */
const asRest = (text: string): string => text.replace(BETWEEN, /\b(?:rest|off)\b/i.test(text) ? '' : 'rest');

function addBetween(group: Group, added: WrittenStep, context: ReadingContext): void {
  const last = group.children.at(-1);
  const { betweenRounds, betweenSets } = added.draft.flags;
  const step = last && !isGroup(last) ? last : undefined;
  // A lift's sets are its own, while intervals call the outer level sets.
  const isPastStep = step?.draft.step.restSec !== undefined || (betweenSets && step && !isLift(step));
  const isForRounds = isRepeating(group.head) && (betweenRounds || isPastStep || last?.line !== added.line);
  if (step && hasSets(step) && !isForRounds) {
    if (isOnlyRest(added) && (isLift(step) || step.draft.ladder))
      describe(step, asRest(added.draft.text), context);
    else if (step.draft.ladder)
      throw new Unreadable('A ladder takes only a rest between its steps.', 'List its steps with commas.');
    else asRounds(group, step).between = added;
    return;
  }
  const owner = isRepeating(group.head) || !last || !isGroup(last) ? group : last;
  if (!isRepeating(owner.head) || owner.between)
    throw new Unreadable(
      `“${added.draft.text}” follows nothing that repeats.`,
      'Write it like “4x4min z4, 3min easy between”.',
    );
  owner.between = added;
}

function addRemark(group: Group, { draft }: WrittenStep): boolean {
  if (draft.notes.length === 0 || Object.keys(draft.step).length > 0) return false;
  const last = group.children.at(-1);
  const owner = last && isGroup(last) ? last : group;
  const { head } = owner;
  owner.head = { ...head, note: [head.note, ...draft.notes].filter((note) => note !== undefined).join(', ') };
  return true;
}

/** Adds a clause to a group, as a step of its own or as more about the step before. */
export function addStep(
  group: Group,
  added: WrittenStep,
  { isExact, context }: { isExact: boolean; context: ReadingContext },
): void {
  const { draft, joint } = added;
  const last = group.children.at(-1);
  const previous = last && !isGroup(last) ? last : undefined;
  if (draft.flags.between) {
    if (isExact) group.between = added;
    else addBetween(group, added, context);
    return;
  }
  if (isExact || joint === 'then') return void group.children.push(added);

  if (onlyDescribes(draft) && !isOnlyRest(added)) {
    const isAnotherSet = draft.step.loadKg !== undefined && previous?.draft.step.loadKg !== undefined;
    if (previous && !isAnotherSet) return describe(previous, draft.text, context);
    if (addRemark(group, added)) return;
  }
  if (
    previous &&
    hasSets(previous) &&
    (previous.draft.step.restSec ?? previous.draft.step.everySec) === undefined
  ) {
    if (isOnlyRest(added) && !group.head.everySec) return describe(previous, draft.text, context);
    const isEasy = isRecovery(draft) || (draft.flags.easy && joint === 'with');
    const isItsRecovery = joint === 'slash' ? !hasSets(added) && !isLift(added) : joint !== 'start' && isEasy;
    if (isItsRecovery && !previous.draft.ladder && !isLift(previous))
      return void asRounds(group, previous).children.push(added);
  }
  // An exercise on a line of its own names the sets that follow.
  const isHeading = previous && isLift(previous) && !hasAmount(previous.draft) && !previous.draft.step.open;
  if (
    isHeading &&
    !draft.step.exerciseId &&
    !draft.sportWord &&
    !isRecovery(draft) &&
    !givesAmounts(group.head) &&
    !isOnlyRest(added)
  )
    return describe(previous, draft.text, context);
  group.children.push(added);
}
