import { distance } from 'fastest-levenshtein';
import { LIMITS } from '../records';
import type { ExerciseFacts } from './facts';
import { nameWords, plainWords } from './words';

/** Where a word was found. A lower cost ranks first. */
const COST = { wholeName: 0, name: 1, alias: 3, tag: 5, prefix: 1, typo: 10 };
const NO_MATCH = 255;
const MIN_TYPO_LENGTH = 4;
/** Short names also get typed as one word, such as "wallball". */
const MAX_JOINED_LENGTH = 13;
const MAX_QUERY_WORDS = 12;

/** A word, the position of every exercise that has it, and the cost of each. */
interface IndexedWord {
  word: string;
  positions: number[];
  costs: number[];
}

interface SearchIndex {
  size: number;
  /** Grouped by their first letter. */
  words: Map<string, IndexedWord[]>;
  /** Positions by whole name or alias. */
  wholeNames: Map<string, number[]>;
}

const indexes = new WeakMap<readonly ExerciseFacts[], SearchIndex>();

function entryOf<Value>(map: Map<string, Value>, key: string, create: () => Value): Value {
  const value = map.get(key) ?? create();
  map.set(key, value);
  return value;
}

function buildIndex(exercises: readonly ExerciseFacts[]): SearchIndex {
  const index: SearchIndex = { size: exercises.length, words: new Map(), wholeNames: new Map() };
  const byWord = new Map<string, IndexedWord>();
  const tagWords = new Map<string, string[]>();
  exercises.forEach((exercise, position) => {
    const add = (words: string[], cost: number): void =>
      words.forEach((word) => {
        const entry = entryOf(byWord, word, () => ({ word, positions: [], costs: [] }));
        if (entry.positions.at(-1) === position) return;
        entry.positions.push(position);
        entry.costs.push(cost);
      });
    [exercise.name, ...(exercise.aliases ?? [])].forEach((name, rank) => {
      const words = nameWords(name);
      const whole = words.join('');
      const joined = whole.length <= MAX_JOINED_LENGTH ? [whole] : [];
      add([...words, ...plainWords(name), ...joined], rank === 0 ? COST.name : COST.alias);
      entryOf(index.wholeNames, whole, () => []).push(position);
    });
    for (const tag of [...exercise.muscleGroups, ...exercise.equipment, ...exercise.sports]) {
      add(
        entryOf(tagWords, tag, () => nameWords(tag)),
        COST.tag,
      );
    }
  });
  byWord.forEach((entry) => entryOf(index.words, entry.word.charAt(0), () => []).push(entry));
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

/** By position, the cost of the exercise's best match. Flat arrays keep a keystroke quick in a long list. */
function costsOfWord(index: SearchIndex, typed: string): Uint8Array {
  const best = new Uint8Array(index.size).fill(NO_MATCH);
  const collect = ({ word, positions, costs }: IndexedWord, inexactCost: number): void => {
    const extraCost = word === typed ? 0 : inexactCost;
    for (let at = 0; at < positions.length; at++) {
      const position = positions[at] ?? 0;
      const cost = (costs[at] ?? 0) + extraCost;
      if (cost < (best[position] ?? 0)) best[position] = cost;
    }
  };
  const startsAlike = index.words.get(typed.charAt(0))?.filter(({ word }) => word.startsWith(typed)) ?? [];
  startsAlike.forEach((entry) => collect(entry, COST.prefix));
  if (startsAlike.length === 0 && typed.length >= MIN_TYPO_LENGTH) {
    const isNear = typoTest(typed);
    index.words.forEach((entries) =>
      entries.forEach((entry) => isNear(entry.word) && collect(entry, COST.typo)),
    );
  }
  return best;
}

function costsOfAll(index: SearchIndex, words: string[]): Uint16Array {
  const sums = new Uint16Array(index.size);
  for (const word of words.slice(0, MAX_QUERY_WORDS)) {
    const costs = costsOfWord(index, word);
    for (let position = 0; position < index.size; position++)
      sums[position] = (sums[position] ?? 0) + (costs[position] ?? 0);
  }
  return sums;
}

/** The exercises that have every typed word, best first. Equal matches keep the list's order. */
export function searchExercises<Item extends ExerciseFacts>(
  exercises: readonly Item[],
  query: string,
): readonly Item[] {
  const words = nameWords(query.slice(0, LIMITS.nameChars));
  if (words.length === 0) return exercises;
  const index = prepareSearch(exercises);
  const whole = words.join('');
  const byWord = costsOfAll(index, words);
  const costs = byWord.some((cost) => cost < NO_MATCH) ? byWord : costsOfWord(index, whole);
  for (const position of index.wholeNames.get(whole) ?? []) costs[position] = COST.wholeName;

  const byCost: Item[][] = [];
  exercises.forEach((exercise, position) => {
    const cost = costs[position] ?? NO_MATCH;
    if (cost < NO_MATCH) (byCost[cost] ??= []).push(exercise);
  });
  return byCost.reduce((all, equals) => all.concat(equals), []);
}
