import { findExercise, type Equipment } from '../exercises';
import { stepSchema, type Block, type LoadUnit, type Step } from '../records';
import { loadToKg } from '../units';
import type { PlacedBlock } from './blocks';
import { LOAD_UNIT, loadUnitNamed, NUMBER, type ReadingContext } from './lexicon';

const r = String.raw;
const WHO = r`♀|♂|\b(?:wo)?men:`;
/** CrossFit.com closes a workout with its loads: `♀ 65 lb ♂ 95 lb`, or a line each. */
export const DIVISION_LINE = new RegExp(r`^(?:♀|♂|(?:wo)?men: ?${NUMBER}[ -]?${LOAD_UNIT})`, 'i');
const MARK_OR_LOAD = new RegExp(r`(${WHO})|(${NUMBER})[ -]?(${LOAD_UNIT})\.?( ?[a-z ]*)`, 'gi');
const IMPLEMENTS: [Equipment, RegExp][] = [
  ['barbell', /^(?:barbell|bar)\b/i],
  ['dumbbell', /^(?:dumbbell|db)s?\b/i],
  ['kettlebell', /^(?:kettlebell|kb)s?\b/i],
  ['ball', /^(?:med(?:icine)? |wall )?ball\b/i],
  ['sandbag', /^sandbag\b/i],
  ['sled', /^sled\b/i],
];

interface DivisionLoad {
  division: 'men' | 'women';
  /** The implement, or whatever else the load was said of. Empty for a bare load. */
  of: string;
  loadKg: number;
  loadUnit: LoadUnit;
}

function loadsIn(text: string): DivisionLoad[] {
  let division: DivisionLoad['division'] = 'men';
  return [...text.matchAll(MARK_OR_LOAD)].flatMap(([, who, amount, unit = '', after = '']) => {
    if (who) division = /♀|wo/i.test(who) ? 'women' : 'men';
    if (who) return [];
    const words = after.trim().replace(/^(?:wo)?men$/i, '');
    const loadUnit = loadUnitNamed(unit);
    const of = IMPLEMENTS.find(([, name]) => name.test(words))?.[0] ?? words;
    return [{ division, of, loadUnit, loadKg: loadToKg(Number(amount), loadUnit) }];
  });
}

/** What a step that still lacks its load is done with. */
function implementOf(step: Step, { exercises }: ReadingContext): string | undefined {
  const { measure, equipment = [] } = findExercise(step.exerciseId, exercises) ?? {};
  const isUnloaded = (step.loadKg ?? step.loadKgBy ?? step.targets) === undefined;
  return isUnloaded && measure?.startsWith('load') ? equipment[0] : undefined;
}

function withLoads(blocks: Block[], loads: DivisionLoad[], context: ReadingContext): Block[] {
  const inUse = new Set(
    blocks.flatMap(({ steps }) => steps.flatMap((step) => implementOf(step, context) ?? [])),
  );
  const loaded = (step: Step): Step => {
    const implement = implementOf(step, context);
    const own = loads.filter(({ of }) => implement && (of === implement || (of === '' && inUse.size === 1)));
    const [men, women] = ['men', 'women'].map((name) => own.find(({ division }) => division === name));
    if (!men || !women || own.length > 2) return step;
    const loadKgBy = { men: men.loadKg, women: women.loadKg };
    const changed = { ...step, loadKg: men.loadKg, loadKgBy, loadUnit: men.loadUnit };
    return stepSchema.safeParse(changed).success ? changed : step;
  };
  return blocks.map((block) => ({ ...block, steps: block.steps.map(loaded) }));
}

/**
 * Gives each division line's loads to the part of the workout just above it, by implement.
 * A load that could belong to two different implements is given to neither.
 */
export function withDivisionLoads(
  placed: readonly PlacedBlock[],
  lines: ReadonlyMap<number, string>,
  context: ReadingContext,
): PlacedBlock[] {
  const textByLastBlock = new Map<number, string>();
  lines.forEach((text, number) => {
    const last = placed.filter(({ line }) => line < number).length - 1;
    if (last >= 0) textByLastBlock.set(last, `${textByLastBlock.get(last) ?? ''}, ${text}`);
  });
  const blocks = placed.map(({ block }) => block);
  textByLastBlock.forEach((text, last) => {
    let first = last;
    while (first > 0 && blocks[first]?.joined) first--;
    blocks.splice(
      first,
      last - first + 1,
      ...withLoads(blocks.slice(first, last + 1), loadsIn(text), context),
    );
  });
  return placed.map(({ line, block }, index) => ({ line, block: blocks[index] ?? block }));
}
