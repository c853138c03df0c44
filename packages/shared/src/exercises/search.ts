import { distance } from 'fastest-levenshtein';
import { LIMITS } from '../records';
import type { ExerciseFacts } from './facts';
import { COST, indexOf, type IndexedWord, type SearchIndex } from './search-index';
import { nameWords } from './words';

const NO_MATCH = 255;
const MIN_TYPO_LENGTH = 4;
const MAX_QUERY_WORDS = 12;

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
  const startsAlike = index.byLetter.get(typed.charAt(0))?.filter(({ word }) => word.startsWith(typed)) ?? [];
  startsAlike.forEach((entry) => collect(entry, COST.prefix));
  if (startsAlike.length === 0 && typed.length >= MIN_TYPO_LENGTH) {
    const isNear = typoTest(typed);
    index.byLetter.forEach((entries) =>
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
  const index = indexOf(exercises);
  const whole = words.join('');
  const byWord = costsOfAll(index, words);
  const costs = byWord.some((cost) => cost < NO_MATCH) ? byWord : costsOfWord(index, whole);
  for (const position of index.wholeNames.get(whole) ?? []) costs[position] = COST.wholeName;

  const byCost: Item[][] = [];
  for (let position = 0; position < index.size; position++) {
    const cost = costs[position] ?? NO_MATCH;
    if (cost < NO_MATCH) (byCost[cost] ??= []).push(exercises[position] as Item);
  }
  return byCost.reduce((all, equals) => all.concat(equals), []);
}
