import type { Joint } from './clauses';
import { hasAmount, isRecovery, onlyDescribes, type StepDraft } from './draft';
import type { ReadingContext } from './lexicon';
import { Unreadable } from './problems';
import { givesAmounts, isRepeating, mergeHeads, type Head } from './read-head';
import { readSteps } from './read-step';
import { relativeRest } from './relative-rest';
import { isWayToMove } from './settle-step';
import { BETWEEN } from './word-phrases';

export interface WrittenStep {
  line: number;
  draft: StepDraft;
  joint: Joint;
  /** Nothing but a space sets it apart from the step before. */
  runsOn?: boolean;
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

const rungsOf = ({ draft, ...written }: WrittenStep): WrittenStep[] =>
  (draft.ladder ?? []).map((_, at) => ({
    ...written,
    draft: { ...draft, ladder: draft.ladder?.slice(at, at + 1) },
  }));

/** `rest 1:1` follows each repeat of the step before it, or else each round. */
export function addRelativeRest(group: Group, text: string, line: number): void {
  const last = group.children.at(-1);
  if (!last || (!isGroup(last) && last.draft.ladder))
    throw new Unreadable(`“${text}” follows no work of one length.`, 'Write the rest as a time.');
  const rounds = isGroup(last) ? last : hasSets(last) ? asRounds(group, last) : group;
  const work = isRepeating(rounds.head) ? rounds.children : [last];
  const timesSec = work.map((node) =>
    isGroup(node) ? NaN : (node.draft.step.durationSec ?? node.draft.finishSec ?? NaN),
  );
  const workSec = timesSec.reduce((sum, each) => sum + each, 0) || undefined;
  rounds.children.push({ line, joint: 'comma', draft: relativeRest(text, workSec) });
}

/** The count that closes `run 5min, walk 1min x 6` is of both. */
function repeatWithRecovery(group: Group, work: WrittenStep, recovery: WrittenStep): void {
  group.children.splice(-1, 1, recovery);
  asRounds(group, recovery).children.unshift(work);
}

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
      group.children.splice(
        -1,
        1,
        ...rungsOf(step)
          .flatMap((rung) => [added, rung])
          .slice(1),
      );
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

const LONG = { sec: 1800, metres: 6000 };
const MAX_RECOVERY = { sec: 300, metres: 400, pctFtp: 65 };

const isShort = ({ step, count }: StepDraft): boolean =>
  (step.durationSec ?? Infinity) <= MAX_RECOVERY.sec ||
  (step.distanceM ?? count?.low ?? Infinity) <= MAX_RECOVERY.metres;

const mayBeCoolDown = ({ step }: StepDraft): boolean => !step.role && step.durationSec === MAX_RECOVERY.sec;

/** The `2min easy` of `6x3min hard, 2min easy`. A longer one is a cool-down, and a swimmer's follows the whole set. */
function isShortAndEasy({ draft }: WrittenStep, { sport }: ReadingContext): boolean {
  const { step, flags, percent } = draft;
  const pctFtp = (percent ?? step.targets?.find(({ metric }) => metric === 'pctFtp'))?.low ?? Infinity;
  // So is the `(400)` of `5x1000 (400)`.
  const isBare = /^\d+ ?m?\)$/.test(draft.text.trim());
  const isEasy = isBare || flags.easy === true || (step.zone ?? 5) <= 2 || pctFtp <= MAX_RECOVERY.pctFtp;
  return isShort(draft) && isEasy && !step.sets && !step.role && !step.exerciseId && sport !== 'swim';
}

const isPause = (step: WrittenStep): boolean => isOnlyRest(step) || isRecovery(step.draft);

/** A rest that ends the line of `6x(800m, 25 wall balls), 90s rest` comes between its rounds. */
export function joinClosingPause({ children }: Group, line: number): void {
  const [rounds, pause] = children.slice(-2);
  if (!rounds || !pause || !isGroup(rounds) || isGroup(pause) || rounds.line !== line) return;
  const last = rounds.children.at(-1);
  const hasOwnPause =
    rounds.between !== undefined || !last || (!isGroup(last) && (isPause(last) || last.draft.flags.easy));
  if (hasOwnPause || rounds.head.counts.length !== 1 || pause.joint === 'then' || !isPause(pause)) return;
  children.pop();
  rounds.between = pause;
}

/** A line of rest between two AMRAPs or EMOMs is no part of the first one's rounds. */
export function freeRestsBetweenClocks(sections: readonly Group[]): void {
  const parts = sections.flatMap((section) =>
    section.children.filter(isGroup).map((part) => ({ section, part })),
  );
  for (const { section, part } of parts.slice(0, -1)) {
    const { head, children } = part;
    const last = children.at(-1);
    const isOneClock =
      head.score === 'roundsReps' || head.everySec !== undefined || (head.score && head.counts.length === 0);
    if (!isOneClock || part.childIndent !== undefined || children.length < 2) continue;
    if (!last || isGroup(last) || last.joint !== 'start' || !isOnlyRest(last)) continue;
    children.pop();
    section.children.splice(section.children.indexOf(part) + 1, 0, last);
  }
}

/** `3x12/10/8` lists its three sets, while `2x400-800-400m` goes through the ladder twice. */
function addRepeatedLadder(group: Group, added: WrittenStep): void {
  const { sets, ...once } = added.draft.step;
  group.children.push(added);
  if (isLift(added) && sets === added.draft.ladder?.length) added.draft = { ...added.draft, step: once };
  else asRounds(group, added);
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
  if (!isExact && draft.ladder && draft.step.sets) return addRepeatedLadder(group, added);
  if (isExact || joint === 'then') return void group.children.push(added);

  if (onlyDescribes(draft) && !isOnlyRest(added)) {
    const isAnotherSet = draft.step.loadKg !== undefined && previous?.draft.step.loadKg !== undefined;
    if (previous && !isAnotherSet) {
      describe(previous, draft.text, context);
      // Its effort may only now show it to be the recovery of the step before.
      if (previous.joint !== 'comma' || !isShortAndEasy(previous, context)) return;
      group.children.pop();
      return addStep(group, previous, { isExact, context });
    }
    if (addRemark(group, added)) return;
  }
  if (
    previous &&
    hasSets(previous) &&
    (previous.draft.step.restSec ?? previous.draft.step.everySec) === undefined
  ) {
    if (isOnlyRest(added) && !group.head.everySec) return describe(previous, draft.text, context);
    const isEasy =
      isRecovery(draft) || (draft.flags.easy && joint === 'with') || isShortAndEasy(added, context);
    const isItsRecovery =
      joint === 'slash'
        ? !hasSets(added) && !isLift(added)
        : joint === 'start'
          ? isRecovery(draft) && isShort(draft) && !mayBeCoolDown(draft)
          : isEasy;
    if (isItsRecovery && !previous.draft.ladder && !isLift(previous))
      return void asRounds(group, previous).children.push(added);
  }
  const closesRounds =
    isRecovery(draft) && joint !== 'start' && /(?:x ?\d+|\d+ ?(?:x|times))$/i.test(draft.text);
  if (previous && closesRounds && draft.step.sets && !hasSets(previous))
    return repeatWithRecovery(group, previous, added);
  const isLongEffort =
    previous &&
    !hasSets(previous) &&
    ((previous.draft.step.durationSec ?? 0) >= LONG.sec ||
      (previous.draft.step.distanceM ?? 0) >= LONG.metres);
  const isHarderPart =
    !added.runsOn &&
    hasAmount(draft) &&
    !draft.sportWord &&
    !draft.step.role &&
    !isPause(added) &&
    !draft.flags.easy;
  if (joint === 'with' && isLongEffort && (hasSets(added) || isHarderPart) && !draft.step.exerciseId)
    throw new Unreadable(
      `It is not clear where “${draft.text}” falls within “${previous.draft.text}”.`,
      'Write the parts in order, with commas between them.',
    );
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
