import { blockSchema, LIMITS, stepSchema, type Block, type Step, type StepRole } from '../records';
import { asDiarySets } from './diary-sets';
import { isRecovery } from './draft';
import { isGroup, takeHead, type Group, type WrittenStep } from './groups';
import type { ReadingContext } from './lexicon';
import { checked, Unreadable, type Attempt } from './problems';
import { givesAmounts, isRepeating, type Head } from './read-head';
import { settleSteps, type Surroundings } from './settle-step';
import { isUnmeasured, shapeBlock, TABATA, type BlockParts } from './shape-block';
import { COOL_DOWN, WARM_UP } from './word-phrases';

export interface PlacedBlock {
  line: number;
  block: Block;
}

export const BLOCK_NAMES = { warmup: 'Warm-up', cooldown: 'Cool-down', main: 'Main' } as const;
const ROLE_NAMES: [StepRole, RegExp][] = [
  ['warmup', new RegExp(`^(?:${WARM_UP})\\b`, 'i')],
  ['cooldown', new RegExp(`^(?:${COOL_DOWN})\\b`, 'i')],
];

export const roleOfBlockName = (name: string): StepRole | undefined =>
  ROLE_NAMES.find(([, pattern]) => pattern.test(name))?.[0];

/** Its steps have been checked one by one, and their number is checked with the whole workout's. */
function checkedBlock(block: Block, { memory }: ReadingContext): Block {
  const head = { ...block, steps: [] };
  memory.recall('block', JSON.stringify(head), () => checked(blockSchema, head));
  return block;
}

function nameFor(head: Head, steps: readonly Step[]): string {
  const role = steps[0]?.role;
  if ((role === 'warmup' || role === 'cooldown') && steps.every((step) => step.role === role))
    return BLOCK_NAMES[role];
  if (head.isTabata) return 'Tabata';
  return head.totalSec && head.everySec === 60 ? 'EMOM' : BLOCK_NAMES.main;
}

/** Turns one section's groups into blocks, which have at most two levels of repeats. */
export class SectionReader {
  private readonly around: Surroundings;

  constructor(
    private readonly section: Group,
    private readonly context: ReadingContext,
    private readonly attempt: Attempt,
  ) {
    this.around = { role: roleOfBlockName(section.name ?? ''), subject: section.subject };
  }

  read(): PlacedBlock[] {
    const { section } = this;
    const last = section.children.at(-1);
    if (
      last &&
      isGroup(last) &&
      last.children.length === 0 &&
      !last.head.isExact &&
      section.children.length > 1
    ) {
      section.children.pop();
      takeHead(section, last.head, true);
    }
    return section.name === undefined && section.children.length === 0 ? [] : this.blocksOf(section);
  }

  private place(line: number, parts: () => BlockParts): PlacedBlock[] {
    const block = this.attempt(line, () => {
      const found = parts();
      const shape = shapeBlock(found);
      return checkedBlock(
        { name: this.section.name ?? nameFor(found.head, found.steps), ...shape },
        this.context,
      );
    });
    return block && (block.steps.length > 0 || this.isExact) ? [{ line, block }] : [];
  }

  private get isExact(): boolean {
    return this.section.children.some((child) => isGroup(child) && child.head.isExact);
  }

  private stepsOf({ line, draft }: WrittenStep, head: Head, earlier: readonly Step[]): Step[] {
    const previous = earlier.at(-1);
    const restedFrom = previous?.kind === 'rest' ? earlier.at(-2) : undefined;
    const around: Surroundings = {
      ...this.around,
      previous,
      restedFrom,
      isRepeated: isRepeating(head),
      rounds: head.counts.reduce((product, count) => product * count, 1),
      hasOwnAmounts: givesAmounts(head),
      isExact: head.isExact,
    };
    const settle = (): Step[] =>
      settleSteps(draft, this.context, around).map((step) => checked(stepSchema, step));
    // All that settling looks at. A step that has become rounds has lost its sets.
    const { role, subject, isRepeated, rounds, hasOwnAmounts, isExact } = around;
    const before =
      previous && `${previous.kind} ${previous.exerciseId} ${previous.zone} ${previous.durationSec}`;
    const key = [
      draft.text,
      draft.step.sets,
      draft.ladder && JSON.stringify(draft.ladder),
      draft.step.loadKg,
      draft.step.loadUnit,
      draft.flags.amongLoads,
      draft.flags.between,
      role,
      subject?.text,
      before,
      restedFrom?.kind === 'exercise' && restedFrom.exerciseId,
      isRepeated,
      rounds,
      hasOwnAmounts,
      isExact,
    ].join('|');
    return this.attempt(line, () => this.context.memory.recall('settled', key, settle)) ?? [];
  }

  private childrenOf({ head, children }: Group): Group['children'] {
    const drafts = children.flatMap((child) => (isGroup(child) ? [] : child.draft));
    if (head.isExact || !drafts.some(({ flags }) => flags.loadByReps)) return children;
    const read = asDiarySets(drafts, this.context);
    let at = 0;
    return children.map((child) => (isGroup(child) ? child : { ...child, draft: read[at++] ?? child.draft }));
  }

  private blocksOf(group: Group): PlacedBlock[] {
    const { head, line } = group;
    const children = this.childrenOf(group);
    if (children.length === 0 && !head.isExact) {
      this.attempt(line, () => {
        throw new Unreadable(
          'This block has no steps.',
          'List its steps after it, or start the line with # to make it the title.',
        );
      });
      return [];
    }
    if (isRepeating(head) || (group !== this.section && !children.some(isGroup)))
      return this.place(line, () => this.partsOf(group));

    const placed: PlacedBlock[] = [];
    let run: Step[] = [];
    let runLine = line;
    const closeRun = (): void => {
      const steps = run;
      if (steps.length > 0) placed.push(...this.place(runLine, () => ({ head: { counts: [] }, steps })));
      run = [];
    };
    for (const child of children) {
      if (isGroup(child)) {
        closeRun();
        placed.push(...this.blocksOf(child));
        continue;
      }
      const steps = this.stepsOf(child, head, run);
      const opensAnotherPart = run[0]?.kind === 'interval' && nameFor(head, steps) !== nameFor(head, run);
      if (this.section.name === undefined && steps.length > 0 && opensAnotherPart) closeRun();
      if (run.length === 0) runLine = child.line;
      run.push(...steps);
    }
    closeRun();

    // The parts of a scored group share one clock.
    const { counts: _counts, isExact: _isExact, ...shared } = head;
    return placed.map(({ line: blockLine, block }, index) => ({
      line: blockLine,
      block: index === 0 ? { ...block, ...shared } : head.score ? { ...block, joined: true } : block,
    }));
  }

  private partsOf(group: Group): BlockParts {
    const { head } = group;
    const children = this.childrenOf(group);
    const [inner, second, ...others] = children;
    const closing = second && !isGroup(second) && isPause(second) && !group.between ? second : undefined;
    const isSetsOfRepeats =
      inner && isGroup(inner) && head.counts.length === 1 && inner.head.counts.length < 2;
    if (isSetsOfRepeats && isRepeating(inner.head) && others.length === 0 && second === closing) {
      const parts = this.partsOf(inner);
      const written = closing ?? group.between;
      const [between] = written ? this.stepsOf(written, head, parts.steps.slice(0, 1)) : [];
      const isCounted =
        inner.head.counts.length > 0 || (inner.head.totalSec ?? inner.head.repScheme ?? inner.head.isTabata);
      const counts = [...head.counts, ...(isCounted ? inner.head.counts : [1])];
      if (inner.head.isTabata && counts.length === 1) counts.push(TABATA.rounds);
      const steps = parts.between ? [...parts.steps, parts.between] : parts.steps;
      return { ...parts, head: { ...head, ...parts.head, counts }, steps, between };
    }

    const steps: Step[] = [];
    for (const child of children) {
      steps.push(...(isGroup(child) ? this.writtenOut(child) : this.stepsOf(child, head, steps)));
      if (steps.length > LIMITS.authoredSteps)
        throw new Unreadable(
          `A workout holds at most ${LIMITS.authoredSteps} steps.`,
          'Use fewer levels of repeats.',
        );
    }
    const [between] = group.between ? this.stepsOf(group.between, head, steps.slice(0, 1)) : [];
    const turns = children.filter(
      (child, index) => index === 0 || (!isGroup(child) && child.joint === 'slash'),
    );
    if (head.everySec && turns.length > 1 && turns.length !== steps.length)
      throw new Unreadable(
        'Each turn of an alternating EMOM holds one step.',
        'Give every step its own minute.',
      );
    const lone = head.alternate && group.pairLetter && steps.length === 1 ? { head: { counts: [] } } : {};
    return { head, steps, between, takesTurns: turns.length > 1, ...inCalories(group, steps), ...lone };
  }

  /** A third level of repeats has no field of its own, so its steps are listed. */
  private writtenOut(group: Group): Step[] {
    const { steps, repeats, sets = 1, setRest, ...rest } = shapeBlock(this.partsOf(group));
    if (Object.keys(rest).length > 0)
      throw new Unreadable(
        'A scored or timed part cannot be repeated with other steps.',
        'Give it a block of its own.',
      );
    const [only] = steps;
    if (only && steps.length === 1 && !only.sets && sets === 1)
      return [repeats > 1 ? { ...only, sets: repeats } : only];
    if (steps.length * repeats * sets > LIMITS.authoredSteps)
      throw new Unreadable(
        `A workout holds at most ${LIMITS.authoredSteps} steps.`,
        'Use fewer levels of repeats.',
      );
    const set = Array.from({ length: repeats }, () => steps).flat();
    return Array.from({ length: sets }, (_, index) =>
      index > 0 && setRest ? [setRest, ...set] : set,
    ).flat();
  }
}

const isPause = ({ draft }: WrittenStep): boolean =>
  isRecovery(draft) ||
  draft.flags.easy === true ||
  draft.step.zone === 1 ||
  (draft.step.restSec !== undefined && Object.keys(draft.step).length === 1);

/** A rep scheme counts reps only, so `21-15-9: cal row, burpees` is listed round by round. */
function inCalories({ head, children }: Group, steps: Step[]): Partial<BlockParts> {
  const { repScheme, ...rest } = head;
  const isCalories = children.map((child) => !isGroup(child) && child.draft.flags.calories === true);
  if (!repScheme || !isCalories.includes(true) || isCalories.length !== steps.length) return {};
  const round = (amount: number): Step[] =>
    steps.map((step, index) =>
      isCalories[index]
        ? { ...step, calories: amount }
        : step.kind === 'exercise' && isUnmeasured(step)
          ? { ...step, reps: amount }
          : step,
    );
  return { head: rest, steps: repScheme.flatMap(round) };
}
