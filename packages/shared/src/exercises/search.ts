import { distance } from 'fastest-levenshtein';
import type { ExerciseFacts } from './facts';
import { nameWords, plainWords } from './words';

/** Where a word was found. A lower cost ranks first. */
const COST = { name: 0, alias: 2, tag: 4, prefix: 1, typo: 10 };
const MIN_TYPO_LENGTH = 4;
const MAX_QUERY_WORDS = 12;

interface SearchIndex {
  /** For each word, the position of every exercise that has it, and at what cost. */
  places: Map<string, Map<number, number>>;
  /** Positions by whole name or alias. */
  wholeNames: Map<string, number[]>;
}

const indexes = new WeakMap<readonly ExerciseFacts[], SearchIndex>();

function buildIndex(exercises: readonly ExerciseFacts[]): SearchIndex {
  const index: SearchIndex = { places: new Map(), wholeNames: new Map() };
  const tagWords = new Map<string, string[]>();
  exercises.forEach((exercise, position) => {
    const add = (words: string[], cost: number): void => {
      for (const word of words) {
        const places = index.places.get(word) ?? new Map<number, number>();
        if (!places.has(position)) index.places.set(word, places.set(position, cost));
      }
    };
    [exercise.name, ...(exercise.aliases ?? [])].forEach((name, rank) => {
      const words = nameWords(name);
      const whole = words.join('');
      add([...words, ...plainWords(name), whole], rank === 0 ? COST.name : COST.alias);
      index.wholeNames.set(whole, [...(index.wholeNames.get(whole) ?? []), position]);
    });
    for (const tag of [...exercise.muscleGroups, ...exercise.equipment, ...exercise.sports]) {
      const words = tagWords.get(tag) ?? nameWords(tag);
      tagWords.set(tag, words);
      add(words, COST.tag);
    }
  });
  return index;
}

/** Builds the list's index if it has none. Call it ahead of the first keystroke, and keep the list's identity. */
export function prepareSearch(exercises: readonly ExerciseFacts[]): SearchIndex {
  const index = indexes.get(exercises) ?? buildIndex(exercises);
  indexes.set(exercises, index);
  return index;
}

/** Tests for one wrong, missing, extra or swapped letter, also in a word that is still being typed. */
function typoTest(typed: string): (word: string) => boolean {
  const swaps = [...typed]
    .slice(1)
    .map((letter, at) => typed.slice(0, at) + letter + typed[at] + typed.slice(at + 2));
  return (word) =>
    (word[0] === typed[0] || word[1] === typed[1] || word[1] === typed[0] || word[0] === typed[1]) &&
    (swaps.some((swap) => word.startsWith(swap)) ||
      (Math.abs(word.length - typed.length) <= 1 && distance(typed, word) <= 1) ||
      (typed.length > MIN_TYPO_LENGTH && distance(typed, word.slice(0, typed.length)) <= 1));
}

function costsOfWord(index: SearchIndex, typed: string): Map<number, number> {
  const costs = new Map<number, number>();
  const collect = (matches: (word: string) => boolean, extraCost: number): void => {
    index.places.forEach((places, word) => {
      if (!matches(word)) return;
      places.forEach((cost, position) => {
        const total = cost + (word === typed ? 0 : extraCost);
        if (total < (costs.get(position) ?? Infinity)) costs.set(position, total);
      });
    });
  };
  collect((word) => word.startsWith(typed), COST.prefix);
  if (costs.size === 0 && typed.length >= MIN_TYPO_LENGTH) collect(typoTest(typed), COST.typo);
  return costs;
}

function costsOfAll(index: SearchIndex, words: string[]): Map<number, number> {
  return words
    .slice(0, MAX_QUERY_WORDS)
    .map((word) => costsOfWord(index, word))
    .reduce((sums, costs) => {
      const both = new Map<number, number>();
      sums.forEach((sum, position) => {
        const cost = costs.get(position);
        if (cost !== undefined) both.set(position, sum + cost);
      });
      return both;
    });
}

/** The exercises that have every typed word, best first. Equal matches keep the list's order. */
export function searchExercises<Item extends ExerciseFacts>(
  exercises: readonly Item[],
  query: string,
): readonly Item[] {
  const words = nameWords(query);
  if (words.length === 0) return exercises;
  const index = prepareSearch(exercises);
  const whole = words.join('');
  const byWord = costsOfAll(index, words);
  const costs = byWord.size > 0 ? byWord : costsOfWord(index, whole);
  for (const position of index.wholeNames.get(whole) ?? []) costs.set(position, -1);

  const byCost: Item[][] = [];
  exercises.forEach((exercise, position) => {
    const cost = costs.get(position);
    if (cost !== undefined) (byCost[cost + 1] ??= []).push(exercise);
  });
  return byCost.flat();
}
