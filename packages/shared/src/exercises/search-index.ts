import type { ExerciseFacts } from './facts';
import { comparedWords, nameWords, plainWords } from './words';

/** Where a word was found. A lower cost ranks first. */
export const COST = { wholeName: 0, name: 1, alias: 3, tag: 5, prefix: 1, typo: 10 };
/** Short names also get typed as one word, such as "wallball". */
const MAX_JOINED_LENGTH = 13;
/** A few milliseconds of a phone's time. */
const SLICE_SIZE = 100;

/** A word, the position of every exercise that has it, and the cost of each. */
export interface IndexedWord {
  word: string;
  positions: number[];
  costs: number[];
}

function entryOf<Value>(map: Map<string, Value>, key: string, create: (key: string) => Value): Value {
  const known = map.get(key);
  if (known) return known;
  const value = create(key);
  map.set(key, value);
  return value;
}

export class SearchIndex {
  /** How many exercises have been added. */
  size = 0;
  readonly byLetter = new Map<string, IndexedWord[]>();
  /** Positions by whole name or alias. */
  readonly wholeNames = new Map<string, number[]>();
  private readonly byWord = new Map<string, IndexedWord>();
  private readonly tagWords = new Map<string, string[]>();

  add({ name, aliases = [], muscleGroups, equipment, sports }: ExerciseFacts): void {
    this.addName(name, COST.name);
    for (const alias of aliases) this.addName(alias, COST.alias);
    for (const tag of [...muscleGroups, ...equipment, ...sports])
      for (const word of entryOf(this.tagWords, tag, nameWords)) this.addWord(word, COST.tag);
    this.size++;
  }

  private addName(name: string, cost: number): void {
    const plain = plainWords(name);
    const words = comparedWords(plain);
    const whole = words.join('');
    for (const word of words) this.addWord(word, cost);
    for (const word of plain) if (!words.includes(word)) this.addWord(word, cost);
    if (whole.length <= MAX_JOINED_LENGTH) this.addWord(whole, cost);
    entryOf(this.wholeNames, whole, () => []).push(this.size);
  }

  private addWord(word: string, cost: number): void {
    const { positions, costs } = entryOf(this.byWord, word, this.newWord);
    if (positions[positions.length - 1] === this.size) return;
    positions.push(this.size);
    costs.push(cost);
  }

  private readonly newWord = (word: string): IndexedWord => {
    const entry = { word, positions: [], costs: [] };
    entryOf(this.byLetter, word.charAt(0), () => []).push(entry);
    return entry;
  };
}

const indexes = new WeakMap<readonly ExerciseFacts[], SearchIndex>();

/** The list's index, which lives as long as the list, after adding at most `count` of the exercises that it lacks. */
export function indexOf(exercises: readonly ExerciseFacts[], count = Infinity): SearchIndex {
  const index = indexes.get(exercises) ?? new SearchIndex();
  indexes.set(exercises, index);
  for (const exercise of exercises.slice(index.size, index.size + count)) index.add(exercise);
  return index;
}

/** Does a slice of the first search's work ahead of it, and tells whether any is left. */
export const prepareSearch = (exercises: readonly ExerciseFacts[]): boolean =>
  indexOf(exercises, SLICE_SIZE).size < exercises.length;
