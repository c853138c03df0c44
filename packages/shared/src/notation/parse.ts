import {
  poolSchema,
  SPORTS,
  workoutSchema,
  type Athlete,
  type Block,
  type Exercise,
  type Pool,
  type Sport,
  type Workout,
} from '../records';
import { parseDecimal } from '../units';
import { passedLimit, withExerciseCopies } from '../workout';
import { SectionReader, type PlacedBlock } from './blocks';
import { tidyLine, unescaped, withQuotes, type Line } from './clauses';
import { DIVISION_LINE, withDivisionLoads } from './division-loads';
import { freeRestsBetweenClocks } from './groups';
import type { ReadingContext } from './lexicon';
import { NotationMemory } from './memory';
import { isSectionName, Outline } from './outline';
import { checked, repaired, Unreadable, type Attempt, type NotationProblem } from './problems';

export const MAX_TEXT_CHARS = 100_000;
const MAX_LINES = 1000;
const MAX_REMARK_CHARS = 400;
const MAX_PROBLEMS = 50;
const FACT = /^(?:(#{1,3})\s+|#(?=[a-z])|(title|sport|pool|benchmark|notes?)\s*:\s*)(.*)$/i;
/** What CrossFit.com adds under a workout. */
const REMARK =
  /^\*? ?(?:post .{1,60} to (?:the )?comments|compare to \d|wear(?:ing)? an? \d|if you.ve got an? )/i;
const IN_YARDS = /\d ?(?:yards?|yds?|y)\b/i;

export interface NotationOptions {
  sport: Sport;
  /** The pool that a number without a unit is counted in, unless the text names one. */
  pool?: Pool;
  /** The writer: their units for a load or pace without one, and their max heart rate for bpm. */
  athlete?: Athlete;
  /** The writer's own exercises. Those that the text names are copied into the template. */
  exercises?: readonly Exercise[];
  memory?: NotationMemory;
}

export interface ParsedWorkout {
  /** Always a valid workout, made of everything that could be read. */
  template: Workout;
  problems: NotationProblem[];
}

function poolNamed(text: string): Pool {
  const known = { scy: '25 yd', scm: '25 m', lcm: '50 m' }[text.toLowerCase()];
  const [, amount = '', unit = ''] = /^([\d.,]{1,20}) ?(m|y)?[a-z]*$/i.exec(known ?? text) ?? [];
  const length = parseDecimal(amount, { commaIsDecimal: true });
  if (length === undefined)
    throw new Unreadable(`“${text}” is not a pool length.`, 'Write it like 25 m or 25 yd.');
  return checked(poolSchema, { length, unit: /y/i.test(unit) ? 'yd' : 'm' });
}

function factOf(name: string, written: string, known: Workout): Partial<Workout> {
  const text = /^".*"$/.test(written) ? unescaped(written.slice(1, -1)) : written;
  const { shape } = workoutSchema;
  if (name === 'title') return { title: checked(shape.title, text) };
  if (name === 'pool') return { pool: poolNamed(text) };
  if (name === 'benchmark') return { benchmarkId: checked(shape.benchmarkId, text) };
  if (name !== 'sport')
    return { note: checked(shape.note, known.note === undefined ? text : `${known.note}\n${text}`) };
  const sport = SPORTS.find((each) => each === text.toLowerCase());
  if (!sport) throw new Unreadable(`“${text}” is not one of the sports.`, `Use one of ${SPORTS.join(', ')}.`);
  return { sport };
}

function withinLimits(placed: readonly PlacedBlock[], attempt: Attempt): Block[] {
  const blocks = placed.map(({ block }) => block);
  if (!passedLimit(blocks)) return blocks;
  const over = blocks.findIndex((_, index) => passedLimit(blocks.slice(0, index + 1)));
  attempt(placed[over]?.line ?? 1, () => checked(workoutSchema.shape.blocks, blocks.slice(0, over + 1)));
  return blocks.slice(0, over);
}

/** Reads a workout as people write one. What it cannot read is reported at its line, never guessed or dropped. */
export function parseWorkout(text: string, options: NotationOptions): ParsedWorkout {
  const { sport, athlete = {}, exercises = [], memory = new NotationMemory() } = options;
  let template: Workout = { sport, title: '', blocks: [] };
  const written = text.length > MAX_TEXT_CHARS ? [] : text.split(/\r\n|[\n\r]/);
  if (written.length === 0 || written.length > MAX_LINES) {
    const message = 'A workout is at most 100,000 characters on 1,000 lines.';
    return { template, problems: [{ line: 1, message, suggestion: 'Paste one workout at a time.' }] };
  }

  const problems: NotationProblem[] = [];
  const { quotes } = memory;
  memory.makeRoom();
  const lines = new Map<number, Line>();
  const attempt: Attempt = (line, read) => {
    if (problems.length >= MAX_PROBLEMS) return undefined;
    try {
      return read();
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      const { indent = 0, text: lineText = '' } = lines.get(line) ?? {};
      const fixed = error.repair && repaired(lineText, error.repair);
      const fixedLine = fixed && fixed !== lineText && ' '.repeat(indent) + withQuotes(fixed, quotes);
      problems.push({
        line,
        message: withQuotes(error.message, quotes),
        suggestion: error.suggestion,
        ...(fixedLine && { fixedLine }),
      });
      return undefined;
    }
  };

  const tidied = (line: string): Line => memory.recall('line', line, () => tidyLine(line, quotes));
  const divisionLines = new Map<number, string>();
  written.forEach((line, index) =>
    attempt(index + 1, () => {
      const trimmed = line.trim();
      if (trimmed.length <= MAX_REMARK_CHARS && DIVISION_LINE.test(trimmed))
        divisionLines.set(index + 1, trimmed);
      const isNote = divisionLines.has(index + 1) || REMARK.test(trimmed);
      const [fact, , name = 'title', value = ''] = FACT.exec(isNote ? `Note: ${trimmed}` : trimmed) ?? [];
      const isHeading = fact?.startsWith('#') && (template.title !== '' || isSectionName(value));
      if (fact && !isHeading) template = { ...template, ...factOf(name.toLowerCase(), value, template) };
      else lines.set(index + 1, tidied(isHeading ? `${value}:` : line));
    }),
  );

  const isSwimInYards =
    template.sport === 'swim' && [...lines.values()].some((line) => IN_YARDS.test(line.text));
  const pool =
    template.pool ??
    (isSwimInYards && options.pool?.unit !== 'yd' ? { length: 25, unit: 'yd' } : options.pool);
  const context: ReadingContext = { sport: template.sport, pool, athlete, exercises, memory };
  memory.useFor(context.sport, pool?.length, pool?.unit, athlete.units, athlete.maxHr, exercises);
  const outline = new Outline(context, attempt);
  lines.forEach((line, number) => attempt(number, () => outline.addLine(number, line)));
  freeRestsBetweenClocks(outline.sections);

  const placed = outline.sections.flatMap((section) => new SectionReader(section, context, attempt).read());
  const blocks = withinLimits(withDivisionLoads(placed, divisionLines, context), attempt);
  const remarks = outline.sections.flatMap(({ children, name, head }) =>
    children.length === 0 && name === undefined && head.note !== undefined ? [head.note] : [],
  );
  for (const remark of remarks)
    attempt(1, () => (template = { ...template, ...factOf('note', remark, template) }));
  return {
    template: withExerciseCopies({ ...template, blocks, ...(pool && { pool }) }, exercises),
    problems: problems.sort((a, b) => a.line - b.line),
  };
}
