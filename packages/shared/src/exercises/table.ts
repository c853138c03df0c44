import { MEASURES, MUSCLES, PATTERNS, SPORTS, type Measure, type Sport } from '../records';
import { EQUIPMENT, MODALITIES, type BuiltInExercise, type Equipment, type Modality } from './facts';

interface FamilyDefaults {
  implement?: Equipment;
  modality: Modality;
  measure: Measure;
  sports: Sport[];
}

const TAGS = [...SPORTS, ...EQUIPMENT, ...MEASURES, ...MODALITIES, 'pair', 'perSide'];

function oneOf<Word extends string>(known: readonly Word[], word: string): Word {
  if (!known.includes(word as Word)) throw new Error(`Unknown word "${word}" in the exercise catalog.`);
  return word as Word;
}

const wordsOf = <Word extends string>(known: readonly Word[], cell = ''): Word[] =>
  cell === '' ? [] : cell.split(' ').map((word) => oneOf(known, word));

function readRow(family: FamilyDefaults, row: string): BuiltInExercise {
  const [id = '', name = '', pattern = '', muscles = '', tagCell, aliases] = row.split('|');
  const [primary, secondary] = muscles.split('/');
  const tags = wordsOf(TAGS, tagCell);
  const tagged = <Word extends string>(known: readonly Word[]): Word[] =>
    known.filter((word) => tags.includes(word));
  // "bike" is both a sport and equipment. As a tag it is the sport.
  const equipment = tagged(EQUIPMENT).filter((item) => item !== 'bike');
  return {
    id,
    name,
    pattern: oneOf(PATTERNS, pattern),
    muscleGroups: wordsOf(MUSCLES, primary),
    secondaryMuscles: wordsOf(MUSCLES, secondary),
    equipment: family.implement ? [family.implement, ...equipment] : equipment,
    sports: [...family.sports, ...tagged(SPORTS)],
    measure: tagged(MEASURES)[0] ?? family.measure,
    modality: tagged(MODALITIES)[0] ?? family.modality,
    aliases: aliases?.split(';') ?? [],
    ...(tags.includes('pair') && { implements: 2 }),
    ...(tags.includes('perSide') && { perSide: true }),
  };
}

/**
 * The catalog loads at startup, so it is written as text, one exercise a line:
 * `id|Name|pattern|primary muscles/secondary muscles|tags|alias;alias`.
 * A tag adds a sport or equipment, replaces the family's measure or modality, or is `pair` or `perSide`.
 */
export function readFamily(family: FamilyDefaults, table: string): BuiltInExercise[] {
  return table
    .trim()
    .split('\n')
    .map((row) => readRow(family, row));
}
