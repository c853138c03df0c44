import type { Athlete, Exercise, LoadUnit, Pool, Sport } from '../records';
import { M_PER_FOOT, METRES_PER, parseDuration, roundTo } from '../units';
import type { NotationMemory } from './memory';
import { Unreadable } from './problems';

export interface ReadingContext {
  sport: Sport;
  pool: Pool | undefined;
  athlete: Athlete;
  exercises: readonly Exercise[];
  memory: NotationMemory;
}

const r = String.raw;
/** The end of a word. An `x` may follow, as in `400mx5`. */
export const END = r`(?![a-wyz]|x[a-z])`;
export const NUMBER = r`(?:\d+(?:\.\d+)?|\.\d+)`;
export const TO = r` ?(?:-|to) ?`;
export const HOURS = r`(?:hours?|hrs?|h)${END}`;
export const MINUTES = r`(?:(?:minutes?|mins?|mn)${END}|'(?!'))`;
export const SECONDS = r`(?:(?:seconds?|secs?|s)${END}|"|'')`;
export const TIME_UNIT = `(?:${HOURS}|${MINUTES}|${SECONDS})`;
export const CLOCK = r`(?:\d+(?::\d\d){1,2}(?:\.\d+)?|:\d\d)(?!\d)`;
const NOT_A_REST = r`(?! ?(?:rest|off|rec|jog|jg|walk|float)\w*(?! ?:?\d))`;
export const TIME =
  r`(?:${CLOCK}(?: ?${TIME_UNIT})?` +
  r`|${NUMBER}[ -]?${HOURS}(?: ?\d\d? ?(?:${MINUTES}|m${END})${NOT_A_REST}|\d\d(?!\d))?` +
  r`|${NUMBER}[ -]?${MINUTES}(?: ?\d\d? ?${SECONDS}${NOT_A_REST}|\d\d(?!\d))?` +
  r`|\d\d?m[0-5]\d(?:s${END}|(?![\da-z]))${NOT_A_REST}` +
  r`|${NUMBER}[ -]?${SECONDS})`;
export const LENGTH_UNIT = r`(?:kilomet(?:er|re)s?|kms?|k|miles?|mi|met(?:er|re)s?|m|yards?|yds?|y|feet|foot|ft)${END}`;
export const LOAD_UNIT = r`(?:(?:kilograms?|kilos?|kgs?|pounds?|lbs?)${END}|#)`;
export const QUOTE = r`[\ue000-\uf8ff]`;
export const FIRST_QUOTE = 0xe000;
export const MAX_QUOTES = 1000;

export const quoteAt = (mark: string, { memory }: ReadingContext): string =>
  memory.quotes[mark.charCodeAt(0) - FIRST_QUOTE] ?? mark;

export function secondsOf(time: string, bareUnit: 'min' | 's' = 's'): number {
  const [, clock, unit = ''] = /^(\d*:[\d:.]+) ?(.*)$/.exec(time) ?? [];
  const plain = clock ? clock + (/^h/i.test(unit) ? ':00' : '') : time;
  const durationSec = parseDuration(plain.replace('-', '').replace(/mn|m(?=\d)/i, 'min'), bareUnit);
  if (durationSec === undefined)
    throw new Unreadable(`“${time}” is not a time.`, 'Write it like 90s, 2min, 1:40 or 1h30.');
  return durationSec;
}

export function metresOf(amount: string, unit: string, isSwim: boolean): number {
  const value = Number(amount);
  if (/^k/i.test(unit)) return roundTo(value * METRES_PER.km, 3);
  if (/^mi/i.test(unit)) return Math.round(value * METRES_PER.mi);
  // A pool snaps whole metres back to its lengths.
  if (/^y/i.test(unit)) return roundTo(value * METRES_PER.yd, isSwim ? 0 : 2);
  if (/^f/i.test(unit)) return roundTo(value * M_PER_FOOT, 2);
  return /^\d+\.\d\d0$/.test(amount) ? Math.round(value * 1000) : value;
}

export const loadUnitNamed = (unit: string): LoadUnit => (/^k/i.test(unit) ? 'kg' : 'lb');

/** A pattern that is tried at one place in a clause, and what it means. Returning `false` declines the match. */
export type Phrase<State> = readonly [RegExp, (state: State, ...groups: string[]) => unknown];

export const phrase = <State>(pattern: string, read: Phrase<State>[1]): Phrase<State> => [
  new RegExp(pattern, 'iy'),
  read,
];

/** Applies the first phrase that fits at `position`, and gives the position after it. */
export function readPhrase<State>(
  phrases: readonly Phrase<State>[],
  text: string,
  position: number,
  state: State,
): number | undefined {
  for (const [pattern, read] of phrases) {
    pattern.lastIndex = position;
    const match = pattern.exec(text);
    if (match && read(state, ...match.slice(1).map((group) => group ?? '')) !== false)
      return position + match[0].length;
  }
  return undefined;
}
