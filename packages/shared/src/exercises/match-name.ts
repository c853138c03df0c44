import { BUILT_IN_EXERCISES } from './catalog';
import type { ExerciseFacts } from './facts';
import { nameWords } from './words';

type NameIndex = Map<string, ExerciseFacts>;

/** One key ignores spacing ("dead lift"), the other word order ("Bench Press (Dumbbell)"). */
function keysOf(name: string): string[] {
  const words = nameWords(name);
  return words.length === 0 ? [] : [words.join(''), [...words].sort().join(' ')];
}

const namesOf = (exercise: ExerciseFacts): string[] => [exercise.name, ...(exercise.aliases ?? [])];

/** The first to claim a key keeps it: names, then aliases, then either with its implement ("Deadlift (Barbell)"). */
function indexNames(exercises: readonly ExerciseFacts[]): NameIndex {
  const index: NameIndex = new Map();
  const claim = (spellings: (exercise: ExerciseFacts) => string[]): void => {
    for (const exercise of exercises) {
      for (const key of spellings(exercise).flatMap(keysOf)) if (!index.has(key)) index.set(key, exercise);
    }
  };
  claim(({ name }) => [name]);
  claim(({ aliases }) => aliases ?? []);
  claim((exercise) => namesOf(exercise).map((name) => `${exercise.equipment[0] ?? ''} ${name}`));
  return index;
}

const indexes = new WeakMap<readonly ExerciseFacts[], { size: number; index: NameIndex }>();

function indexOf(exercises: readonly ExerciseFacts[]): NameIndex {
  const known = indexes.get(exercises);
  // An importer appends to its list as it meets new names.
  if (known?.size === exercises.length) return known.index;
  const index = indexNames(exercises);
  indexes.set(exercises, { size: exercises.length, index });
  return index;
}

/**
 * The exercise that has this name or alias, in any case, punctuation, number or word order. It never guesses.
 * The user's own exercise wins over a built-in one of the same name, unless it is archived.
 */
export function matchExerciseName(
  name: string,
  custom: readonly ExerciseFacts[] = [],
): ExerciseFacts | undefined {
  const keys = keysOf(name);
  const findIn = (exercises: readonly ExerciseFacts[]): ExerciseFacts | undefined => {
    const index = indexOf(exercises);
    return keys.map((key) => index.get(key)).find(Boolean);
  };
  const own = findIn(custom);
  return own && !own.archived ? own : (findIn(BUILT_IN_EXERCISES) ?? own);
}

/** The exercise that a new one of this name could not be told from. A built-in one's aliases are free to take. */
export function findNamesake(name: string, custom: readonly ExerciseFacts[]): ExerciseFacts | undefined {
  const match = matchExerciseName(name, custom);
  const keys = keysOf(name);
  return match && keysOf(match.name).some((key) => keys.includes(key)) ? match : undefined;
}
