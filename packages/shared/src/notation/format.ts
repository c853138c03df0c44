import type { Athlete, Block, ScoreKind, Step, Workout } from '../records';
import { BLOCK_NAMES, roleOfBlockName } from './blocks';
import { quoted, stepText, timeText, type StepStyle, type WritingContext } from './format-step';
import { parseWorkout } from './parse';
import { DEATH_BY_MINUTES } from './shape-block';

const MAX_INLINE_CHARS = 56;
const SCORE_WORDS: Record<ScoreKind, string> = {
  time: 'for time',
  roundsReps: 'for rounds',
  reps: 'for reps',
  lowestReps: 'for lowest round',
  load: 'for load',
};

/** An unset field, a false flag and an empty list all say nothing. */
function essentials<Value>(value: Value): Value {
  if (Array.isArray(value)) return value.map(essentials) as Value;
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value)
    .map(([key, field]): [string, unknown] => [key, essentials(field)])
    .filter(
      ([key, field]) =>
        key === 'steps' ||
        (field !== undefined && field !== false && !/^(?:\[\]|\{\})$/.test(JSON.stringify(field))),
    );
  return Object.fromEntries(entries.sort(([a], [b]) => (a < b ? -1 : 1))) as Value;
}

const rounds = (count: number): string => `${count} round${count === 1 ? '' : 's'}`;

function clockWords({ score, capSec, open, joined, alternate }: Block): string[] {
  return [
    ...(score ? [SCORE_WORDS[score]] : []),
    ...(capSec ? [`cap ${timeText(capSec)}`] : []),
    ...(open ? ['until failure'] : []),
    ...(joined ? ['same clock'] : []),
    ...(alternate ? ['superset'] : []),
  ];
}

function exactText(block: Block, context: WritingContext): string {
  const head = [
    `exactly ${block.sets === undefined ? '' : `${block.sets} sets of `}${rounds(block.repeats)}`,
    ...(block.repScheme ? [`scheme ${block.repScheme.join('-')}`] : []),
    ...(block.everySec ? [`every ${timeText(block.everySec)}`] : []),
    ...clockWords(block),
  ].join(', ');
  const line = (step: Step): string => `- ${stepText(step, context, { isExact: true })}`;
  return [
    `${head}${block.note === undefined ? '' : ` ${quoted(block.note)}`}:`,
    ...block.steps.map(line),
    ...(block.setRest ? [`${line(block.setRest)} between`] : []),
  ].join('\n');
}

const isMinuteEach = ({ steps, everySec }: Block): boolean =>
  !everySec &&
  steps.length > 1 &&
  steps.every((step) => (step.kind === 'rest' ? step.durationSec : step.everySec) === 60);

function headWords(block: Block): string[] {
  const { repeats, repScheme, everySec, score, capSec } = block;
  if (repScheme?.length === DEATH_BY_MINUTES && everySec === 60 && block.open) return ['Death by'];
  if (score === 'roundsReps' && capSec && repeats === 1)
    return [
      `AMRAP ${capSec % 60 ? timeText(capSec) : capSec / 60}`,
      ...clockWords({ ...block, score: undefined, capSec: undefined }),
    ];
  const words = repScheme ? [repScheme.join('-')] : [];
  if (isMinuteEach(block)) words.push(`EMOM ${repeats * block.steps.length}`);
  else if (everySec === 60) words.push(`EMOM ${repeats}`);
  else if (everySec) words.push(`${rounds(repeats)} every ${timeText(everySec)}`);
  else if (!repScheme && (repeats > 1 || (block.sets && !block.setRest))) words.push(rounds(repeats));
  return [...words, ...clockWords(block)];
}

const isPause = (step: Step | undefined): boolean => step?.kind === 'rest' || step?.role === 'recovery';

/** The ways to write a block as a person would, shortest first. */
function plainTexts(block: Block, context: WritingContext): string[] {
  const { sets, repeats, setRest } = block;
  const head = headWords(block);
  const isTurns = isMinuteEach(block);
  const style: StepStyle = {
    isExact: false,
    blockRole: roleOfBlockName(block.name),
    amountFirst: context.sport !== 'gym' && head.length > 0,
  };
  const write = (step: Step): string =>
    stepText(isTurns ? { ...step, everySec: undefined } : step, context, style);
  const steps = block.steps.map((step) => (isTurns && step.kind === 'rest' ? 'rest' : write(step)));
  const between = setRest ? [`${write(setRest).replace(/ recovery$/, '')} between`] : [];
  const inline = steps.join(isTurns ? ' / ' : ', ');
  const texts: string[] = [];

  const isOnlyRepeats =
    block.note === undefined &&
    head.length === Number(repeats > 1) &&
    (head[0] ?? rounds(1)) === rounds(repeats);
  if (isOnlyRepeats && block.steps.every(({ kind }) => kind !== 'exercise') && steps.length <= 4) {
    const once = repeats > 1 ? `${repeats}x(${inline})` : inline;
    if (sets && repeats === 1 && steps.length === 1) texts.push([`${sets}x${inline}`, ...between].join(', '));
    if (sets ?? repeats > 1) texts.push(sets ? `${sets}x(${[once, ...between].join(', ')})` : once);
  }
  const counted = sets === undefined ? head : [`${sets} sets`, ...head];
  const label = [
    counted.join(', ').replace(/, for /, ' for '),
    ...(block.note === undefined ? [] : [quoted(block.note)]),
  ]
    .join(' ')
    .trim();
  if (inline.length <= MAX_INLINE_CHARS || steps.length === 1)
    texts.push(`${label && `${label}: `}${[inline, ...between].join(', ')}`);
  for (const restWord of ['', 'then ']) {
    const lines = steps.map(
      (text, index) =>
        `${isTurns ? `Min ${index + 1}: ` : isPause(block.steps[index]) ? restWord : ''}${text}`,
    );
    texts.push([label && `${label}:`, ...[...lines, ...between].map((line) => `- ${line}`)].join('\n'));
  }
  return texts;
}

function blockText(block: Block, context: WritingContext): string {
  const wanted = JSON.stringify(block);
  const readsBack = (text: string): boolean => {
    const { template, problems } = parseWorkout(text, context);
    return (
      problems.length === 0 &&
      template.pool === context.pool &&
      JSON.stringify(template.blocks.map(essentials)) === `[${wanted}]`
    );
  };
  const named = (name: string, text: string): string => `${name}:${text.startsWith('\n') ? '' : ' '}${text}`;
  const exact = exactText(block, context);
  const needsNoName = block.name !== BLOCK_NAMES.main && !roleOfBlockName(block.name);
  const candidates = [...plainTexts(block, context), exact].flatMap((text) => [
    ...(needsNoName && /^(?:EMOM|Tabata)$/.test(block.name) ? [text] : []),
    named(block.name, text),
    named(quoted(block.name), text),
  ]);
  // The reader infers much, so a plain wording is used only once it has been read back.
  return candidates.find(readsBack) ?? named(quoted(block.name), exact);
}

const factText = (text: string): string => (/^[^\s"](?:.*\S)?$/.test(text) ? text : quoted(text));

/** A workout's blocks alone, for an editor that shows its title, sport and pool elsewhere. */
export function formatBlocks(workout: Workout, athlete: Athlete = {}): string {
  const context = { sport: workout.sport, pool: workout.pool, exercises: workout.exercises ?? [], athlete };
  return workout.blocks.map((block) => blockText(essentials(block), context)).join('\n\n');
}

/** The whole workout as text that `parseWorkout` reads back unchanged. */
export function formatWorkout(workout: Workout): string {
  const { title, sport, pool, benchmarkId, note } = workout;
  const facts = [
    ...(title ? [`Title: ${factText(title)}`] : []),
    `Sport: ${sport}`,
    ...(pool ? [`Pool: ${pool.length} ${pool.unit}`] : []),
    ...(benchmarkId === undefined ? [] : [`Benchmark: ${factText(benchmarkId)}`]),
    ...(note?.split('\n').map((line) => `Note: ${factText(line)}`) ?? []),
  ];
  return `${facts.join('\n')}\n\n${formatBlocks(workout)}`.trim();
}
