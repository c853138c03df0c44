import type { Block, ScoreKind } from '../records';
import { isEnduranceSport } from '../workout';
import {
  END,
  LENGTH_UNIT,
  MINUTES,
  NUMBER,
  phrase,
  QUOTE,
  quoteAt,
  readPhrase,
  secondsOf,
  TIME,
  TIME_UNIT,
} from './lexicon';
import type { Phrase, ReadingContext } from './lexicon';

/** How a group of steps is repeated, timed and scored. */
export interface Head extends Omit<Block, 'name' | 'repeats' | 'steps' | 'sets' | 'setRest'> {
  /** Outermost first: `3 sets of 4 rounds`. */
  counts: number[];
  /** The 20 minutes of `EMOM 20`. */
  totalSec?: number;
  /** Each step's time and rest: `40s on 20s off`. */
  timed?: { durationSec: number; restSec: number };
  isTabata?: boolean;
  isDeathBy?: boolean;
  /** Taken as written: nothing is inferred for the block or its steps. */
  isExact?: boolean;
}

interface FoundHead {
  head: Head;
  rest: string;
}

interface HeadReading {
  head: Head;
  context: ReadingContext;
}

const r = String.raw;
const LENGTH = r`(${TIME}|${NUMBER}(?: ?m${END})?)`;
const EMOM = r`(?:emom|otm|every min(?:ute)?(?: on the min(?:ute)?)?|on the minute)`;
const AMRAP = r`(?:amrap|as many (?:rounds|reps)(?: (?:and|\+|&) reps)? as possible)`;
const LASTING = r`(?:[ -]*(?:in |for |of |x ?)?${LENGTH}(?![\d.]| ?(?:rounds?|sets?)${END}))?`;
const minutesOf = (time: string): number => secondsOf(time, 'min');

/** In these sports `400-800-400` and `1min on 1min off` are steps, and not a way to do exercises. */
const isRaced = ({ sport }: ReadingContext): boolean => isEnduranceSport(sport) || sport === 'triathlon';

const says = (pattern: string, fields: (...groups: string[]) => Partial<Head>): Phrase<HeadReading> =>
  phrase(pattern, ({ head }, ...groups) => Object.assign(head, fields(...groups)));
const count = (pattern: string, fields: Partial<Head> = {}): Phrase<HeadReading> =>
  phrase(pattern, ({ head }, times) => Object.assign(head, fields).counts.push(Number(times)));
const score = (words: string, kind: ScoreKind): Phrase<HeadReading> =>
  says(`(?:${words})${END}`, () => ({ score: kind }));
const amrap = (time: string): Partial<Head> => ({
  score: 'roundsReps',
  ...(time && { capSec: minutesOf(time) }),
});
const emom = (everySec: number, time: string): Partial<Head> => ({
  everySec,
  ...(time && { totalSec: minutesOf(time) }),
});
const scheme = (list: string): Partial<Head> => ({ repScheme: list.split(/ ?[-/] ?/).map(Number) });

const PHRASES: readonly Phrase<HeadReading>[] = [
  says(`exactly${END}`, () => ({ isExact: true })),
  count(r`(\d+) ?rft${END}`, { score: 'time' }),
  count(r`(?:x ?|for |repeat )?(\d+) ?(?:rounds?|rds?|rnds?|times(?: through)?|x through)${END}`),
  count(
    r`(?:x ?|for )?(\d+) ?(?:sets?|repeats?|reps)${END}(?=(?: of)?(?: ?\(|$| \d+ rounds?| \d+ ?x ?(?:\(|$|${TIME}|\d+ ?${LENGTH_UNIT})))(?<!reps)`,
  ),
  count(r`(?:repeat )?(\d+) ?x(?= ?(?:\(|$|amrap|emom|\d+ ?x ?(?:\(|${TIME}|\d+ ?${LENGTH_UNIT})))`),
  count(r`(?:repeat ?x?|x) ?(\d+)(?= ?(?:\(|$))`),
  says(r`${LENGTH} ?${AMRAP}${END}(?! ?(?:in |of )?${TIME})`, amrap),
  says(r`${AMRAP}${END}${LASTING}`, amrap),
  says(r`${LENGTH} ?${EMOM}${END}`, (time) => emom(60, time)),
  says(r`${EMOM}${END}${LASTING}`, (time) => emom(60, time)),
  phrase(r`e([2-9]) ?mom ?x ?(\d+)$`, ({ head }, minutes, rounds) =>
    Object.assign(head, emom(Number(minutes) * 60, '')).counts.push(Number(rounds)),
  ),
  says(r`e(\d+) ?mom${END}${LASTING}`, (minutes, time) => emom(Number(minutes) * 60, time)),
  says(r`every (${TIME})(?: on the (?:\d+ )?${MINUTES})?(?: for (${TIME}))?`, (every, time) =>
    emom(secondsOf(every), time),
  ),
  phrase(
    r`for (${TIME})`,
    ({ head }, time) => head.everySec !== undefined && (head.totalSec = secondsOf(time)),
  ),
  says(r`(?:time ?cap|cap(?:ped)?|tc)${END}[ =]*(?:at |of )?${LENGTH}`, (time) => ({
    capSec: minutesOf(time),
  })),
  says(r`${LENGTH} ?(?:time ?)?cap${END}`, (time) => ({ capSec: minutesOf(time) })),
  says(r`scheme (\d+(?:-\d+)*)`, scheme),
  phrase(
    r`(\d+(?: ?[-/] ?\d+){2,}|\d+-\d+(?=(?: reps)?$))(?![\d.]| ?(?:[-/]|${TIME_UNIT}|${LENGTH_UNIT}))(?: reps${END})?`,
    ({ head, context }, list) => !isRaced(context) && Object.assign(head, scheme(list)),
  ),
  phrase(r`(\d\d?) (?:down )?to (\d\d?)(?: reps| ladder)?$`, ({ head }, first, last) => {
    const step = Math.sign(Number(last) - Number(first));
    head.repScheme = Array.from(
      { length: Math.abs(Number(last) - Number(first)) + 1 },
      (_, round) => Number(first) + step * round,
    );
  }),
  phrase(
    r`(${TIME}) ?(?:on|work) (${TIME}) ?(?:off|rest)${END}`,
    ({ head, context }, work, rest) =>
      !isRaced(context) && (head.timed = { durationSec: secondsOf(work), restSec: secondsOf(rest) }),
  ),
  score('for time|afap|chipper', 'time'),
  score('for rounds(?: and reps)?', 'roundsReps'),
  score('for (?:max |total )?(?:reps|cal(?:orie)?s)', 'reps'),
  score('(?:for |score is )?(?:the )?lowest round', 'lowestReps'),
  score('for (?:max )?(?:load|weight)', 'load'),
  says(`tabata${END}`, () => ({ isTabata: true })),
  says(`death by${END}`, () => ({ isDeathBy: true })),
  says(`until failure${END}`, () => ({ open: true })),
  says(`(?:same|one) clock${END}`, () => ({ joined: true })),
  says(r`(?:(?:super|tri|giant)[ -]?set|ss)${END}|(?:alternat(?:e|ing)|alt)(?= ?(?:$|emom|\())`, () => ({
    alternate: true,
  })),
  says(`(?:circuit|for quality|not for time)${END}`, () => ({})),
];

const FILLER = /(?:[ -]|(?:of|complete|do|perform|each|the following)\b)*/iy;
const HELD = new RegExp(QUOTE, 'y');

/** Reads how a group is done from the start of a clause, and gives what is left. */
export function readHead(text: string, context: ReadingContext): FoundHead | undefined {
  return context.memory.recall('head', text, () => scanHead(text, context));
}

function scanHead(text: string, context: ReadingContext): FoundHead | undefined {
  const reading: HeadReading = { head: { counts: [] }, context };
  const skipFiller = (position: number): number => {
    FILLER.lastIndex = position;
    return position + (FILLER.exec(text)?.[0].length ?? 0);
  };
  let end = 0;
  for (let next; (next = readPhrase(PHRASES, text, skipFiller(end), reading)) !== undefined;) end = next;
  if (end === 0) return undefined;
  end = HELD.lastIndex = skipFiller(end);
  if (HELD.test(text)) reading.head.note = quoteAt(text.charAt(end++), context);
  return { head: reading.head, rest: text.slice(end).trim() };
}

export const mergeHeads = (first: Head, second: Head): Head => ({
  ...first,
  ...second,
  counts: [...first.counts, ...second.counts],
});

/** Its steps need no amounts of their own. */
export const givesAmounts = (head: Head): boolean =>
  (head.repScheme ?? head.isTabata ?? head.isDeathBy ?? head.timed) !== undefined || head.score === 'load';

export const isRepeating = (head: Head): boolean =>
  head.counts.length > 0 ||
  head.score === 'roundsReps' ||
  (head.repScheme ?? head.everySec ?? head.timed ?? head.isTabata ?? head.isDeathBy ?? head.alternate) !==
    undefined;
