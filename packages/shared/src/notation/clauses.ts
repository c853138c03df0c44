import { parseDecimal } from '../units';
import { FIRST_QUOTE, LENGTH_UNIT, LOAD_UNIT, MAX_QUOTES, QUOTE, TIME_UNIT } from './lexicon';
import { Unreadable } from './problems';

const r = String.raw;
const MAX_NESTING = 4;
const MAX_LINE_CHARS = 6000;
const BULLET =
  /^(?:(?:[-*•·●◦▪‣–—>]\s+|[•·●◦▪‣]|[-*](?=[a-z]|\d+\s*[a-z×])|\d{1,2}[.)]\s+|[a-h][.)]\s+)\s*)+/i;
/** Hevy and Strong number each set when they share a workout. */
const SET_LABEL = /^set ?\d+ ?: ?(?=[+-]?[\d.,]+ ?(?:kg|lb|reps?\b))/i;
const ODD_AND_EVEN = /[,:]? odds?(?: min(?:ute)?s?)?: ([^:]{1,200}?)[,;/]? evens?(?: min(?:ute)?s?)?: /i;
/** `1 clean + 2 jerks x 5 sets` repeats the whole complex. */
const COMPLEX = /^((?:\d [a-z -]{1,40} \+ ){1,6}\d [a-z -]{1,40}) x ?(\d+) sets( @[^,]*)?$/i;
/** A `"` straight after a digit is seconds or inches. */
const QUOTED = /(?<![\d\\])"((?:[^"\\]|\\.)*)"|“([^“”]*)”|\{([^{}]*)\}|(?:^|\s)\/\/\s*(.*)$/g;
const AFTER_DECIMAL = new RegExp(r`^ ?(?:${LOAD_UNIT}|${LENGTH_UNIT}|%|pood|h(?:ours?|rs?)?\b|/)`, 'i');

/** In `100x5,110x5` a comma follows a set's reps, and the next set's load follows it. */
const BETWEEN_SETS = new RegExp(
  r`,(?<=\d ?${LOAD_UNIT}? ?x ?\d\d?(?:,\d\d?){0,20},)(?=[1-9]\d\d?(?:[.,]\d\d?)? ?${LOAD_UNIT}? ?x ?\d)`,
  'gi',
);
/** What stands before and after the `,5` of `102,5x5`. */
const WHOLE_LOAD = /(?<![\d,]|x ?)(?:\d?[27]|[2-9]\d|\d{3})$/i;
const TIMES_REPS = new RegExp(r`^ ?x ?(?:1?\d|20)(?![\d:]| ?(?:${TIME_UNIT}|${LENGTH_UNIT}))`, 'i');

export function unescaped(quoted: string): string {
  try {
    return JSON.parse(`"${quoted}"`) as string;
  } catch {
    return quoted;
  }
}

/** Whether the comma in `before,digits after` is part of a number, and not the end of a step. */
function isInsideNumber(before: string, digits: string, after: string): boolean {
  if (/(?:\b(?:z|zone ?|t)|:|[a-z]z)\d+$/i.test(before)) return false;
  if (digits.length === 3)
    return /(?<!\d)\d{1,3}$/.test(before) && !/(?:rpe|rir|x ?\d+ ?-) ?\d+$/i.test(before);
  if (digits.length > 3) return false;
  const isFraction = /^(?:5|25|75)$/.test(digits);
  if (/(?:rpe|rir|@) ?\d+$/i.test(before) && isFraction && /^(?: ?(?:[,;)]|$|rest))/i.test(after))
    return true;
  if (/^ ?min/i.test(after) || (WHOLE_LOAD.test(before) && TIMES_REPS.test(after))) return isFraction;
  return AFTER_DECIMAL.test(after) && (isFraction || !/^ ?m\b/i.test(after));
}

function settleCommas(text: string): string {
  return text.replace(/(?<![\d.])(\d{1,9}),(\d+)/g, (number, whole: string, digits: string, at: number) => {
    const after = text.slice(at + number.length, at + number.length + 14);
    if (!isInsideNumber(text.slice(Math.max(0, at - 8), at) + whole, digits, after)) return number;
    return String(parseDecimal(number, { commaIsDecimal: /^ ?(?:k|mi)/i.test(after) }));
  });
}

export interface Line {
  /** A bullet counts as indentation. */
  indent: number;
  text: string;
  isNumbered: boolean;
}

/** One spelling for what keyboards, mail programs and languages write in many ways. */
export function tidyLine(line: string, quotes: string[]): Line {
  const trimmed = line.trim();
  const bullet = BULLET.exec(trimmed)?.[0] ?? '';
  const hold = (text: string): string => {
    if (quotes.includes(text)) return String.fromCharCode(FIRST_QUOTE + quotes.indexOf(text));
    if (quotes.length >= MAX_QUOTES)
      throw new Unreadable(`A workout holds at most ${MAX_QUOTES} notes.`, 'Remove some of them.');
    return String.fromCharCode(FIRST_QUOTE + quotes.push(text) - 1);
  };
  const text = trimmed
    .slice(bullet.length)
    .replace(SET_LABEL, '')
    .replace(/,? of ?:$/i, ':')
    .replace(/(?<=\d ?[x×] ?)\{( ?\d[^{},]*,[^{}]*)\}/gi, '($1)')
    .replace(QUOTED, (_, straight?: string, curly?: string, braced?: string, comment?: string) =>
      braced === undefined
        ? ` ${hold(straight === undefined ? (curly ?? comment ?? '') : unescaped(straight))} `
        : ` {${hold(braced.trim())}} `,
    )
    .replace(
      /(\d?) ?([¼½¾])/g,
      (_, whole: string, part: string) => ` ${+whole + ('¼½¾'.indexOf(part) + 1) / 4}`,
    )
    .normalize('NFKC')
    .replace(/\*\*|__|[\u200b\u200c]|\u200d|\ufe0f/g, '')
    .replace(/[×✕✖]|(?<=[\d)] ?)\*/g, 'x')
    .replace(/[‐-―−]/g, '-')
    .replace(/[’‘′]/g, "'")
    .replace(/”/g, '"')
    .replace(/[-=]>|→| > /g, ' then ')
    .replace(/\[/g, '(')
    .replace(/\]/g, ')')
    .replace(/\s+/g, ' ')
    .replace(ODD_AND_EVEN, ': $1 / ')
    .replace(COMPLEX, '$2x($1$3)')
    .replace(/(?<=\b(?:on|work)) ?[,/] ?(?=[\d:]+ ?[a-z"']* (?:off|rest)\b)/gi, ' ')
    .replace(/(?<=\d ?(?:m|km|k|mi|min|s|yd|h))(?=z\d)/gi, ' ')
    .replace(/(?<![\d:.])(\d{1,2}) (000|500)(?= ?(?:m|yd)\b)/gi, '$1$2')
    .replace(
      /\b(rest|cap|tc|rpe|rir|zone|weight|tempo|pace|cadence) ?: (?=\S)/gi,
      (whole, word: string, at: number) =>
        at === 0 && /^(?:tempo|pace|cadence)$/i.test(word) ? whole : `${word} `,
    );
  if (text.length > MAX_LINE_CHARS)
    throw new Unreadable('A line is at most 6,000 characters.', 'Give each block a line of its own.');
  return {
    indent: line.length - line.trimStart().length + (bullet ? 2 : 0),
    text: settleCommas(text.replace(BETWEEN_SETS, ', ')).trim(),
    isNumbered: /\d/.test(bullet),
  };
}

/** A tidied line, or a part of one, with its quoted text back in place. */
export const withQuotes = (text: string, quotes: readonly string[]): string =>
  text.replace(new RegExp(`(\\{?)(${QUOTE})`, 'g'), (mark, brace: string, held: string) => {
    const quote = quotes[held.charCodeAt(0) - FIRST_QUOTE];
    return quote === undefined ? mark : brace ? `{${quote}` : JSON.stringify(quote);
  });

/** What stands before a clause. `then` keeps it apart from the step before; `with` ties it to that step. */
export type Joint = 'start' | 'comma' | 'then' | 'with' | 'slash' | 'colon';

export interface Clause {
  text: string;
  joint: Joint;
  isLabel: boolean;
}

/** `4:30 /km` and `10/side` are one thing each, and so are `95/65` and `z1/z2`. */
const NOT_PER = r`(?!(?<=(?:\d|min|s) ?/) ?(?:km?|mi(?:le)?|[15]00 ?(?:m|yd?s?)?)\b(?! ?(?:run|row|ski))| ?(?:side|leg|arm|hand)\b(?! [a-z]{5})|(?<=\b[be]/))`;
const NOT_A_PAIR = r`(?!(?<=\d/)z?\d|(?<=(?:\d|kg|lbs?|#|") ?/) ?[\d.]+ ?(?:${LOAD_UNIT}|[/"),]|in\b|cm|pood|$))`;

const SEPARATOR = new RegExp(
  [
    r`[()]`,
    r`(?<comma>[,;|]|\.(?= |$)|(?<!css) \+ |(?<=[a-z])(?<!css)\+(?= ?\d+ ?[a-z]{3}))`,
    r`(?<then>\b(?:and then|then|followed by|straight into|into)\b)`,
    r`(?<with>\bwith\b|\bw/)`,
    r`(?<slash>/${NOT_PER}${NOT_A_PAIR})`,
    r`(?<colon>:(?!\d\d(?!\d))|(?<=(?:amrap|mom) ?\d\d?):(?=\d+ ?[a-z]{3})|(?<=[a-z]{2}|\dx):(?<!\b(?:on|rest):))`,
    r`(?<tail>(?<!\beach) (?=for (?:time|load)\b|emom ?x? ?\d+ ?(?:min\w*)?$))`,
  ].join('|'),
  'gi',
);

/** Splits at the separators that are outside brackets. */
export function splitClauses(text: string): Clause[] {
  const clauses: Clause[] = [];
  let depth = 0;
  let start = 0;
  let joint: Joint = 'start';
  const close = (end: number, next: Joint): void => {
    const clause = text.slice(start, end).trim();
    if (clause) clauses.push({ text: clause, joint, isLabel: next === 'colon' });
    if (clause || next !== 'comma') joint = next;
  };

  for (const { 0: found, index, groups = {} } of text.matchAll(SEPARATOR)) {
    if (found === '(' || found === ')') depth += found === '(' ? 1 : -1;
    if (depth > MAX_NESTING)
      throw new Unreadable(
        `Brackets go at most ${MAX_NESTING} deep.`,
        'Write the inner repeats as their own lines.',
      );
    if (depth < 0) throw new Unreadable('This “)” closes nothing.', 'Remove it, or open it with “(”.');
    if (depth > 0 || found === ')') continue;
    close(index, (['then', 'with', 'slash', 'colon'] as const).find((name) => groups[name]) ?? 'comma');
    start = index + found.length;
  }
  if (depth > 0)
    throw new Unreadable('A “(” is never closed.', 'Add “)” after the last repeated step.', {
      wrong: text,
      right: text + ')'.repeat(depth),
    });
  close(text.length, 'comma');
  return clauses;
}
