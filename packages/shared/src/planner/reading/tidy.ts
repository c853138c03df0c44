import { distance } from 'fastest-levenshtein';

const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const NUMBER_WORD = new RegExp(
  `\\b(?:(${TENS.join('|')})(?: (${NUMBER_WORDS.slice(1, 10).join('|')}))?|(${NUMBER_WORDS.slice(1).join('|')}))\\b`,
  'g',
);

/** Long enough, and far enough from other English, that a near miss can only be a slip. */
const SPELLINGS =
  `marathon triathlon dumbbell dumbbells kettlebell kettlebells barbell bodyweight workout workouts
  running swimming slimming cycling crossfit functional strength interval intervals threshold beginner intermediate
  advanced minutes minute shorter shorten easier tomorrow equipment recovery mobility shoulder shoulders program
  programme schedule training trailing ironman olympic tuesday wednesday thursday saturday hypertrophy endurance
  technique hyrox injured injury`.split(/\s+/);

function respell(word: string): string {
  if (SPELLINGS.includes(word)) return word;
  const letters = (text: string): string => [...text].sort().join('');
  const isSlipFor = (known: string): boolean =>
    known[0] === word[0] &&
    Math.abs(known.length - word.length) <= 1 &&
    distance(known, word) <= (letters(known) === letters(word) ? 2 : 1);
  return SPELLINGS.find(isSlipFor) ?? word;
}

const PHRASES: readonly [RegExp, string][] = [
  [/\b(?:an?|1) hour and a half\b/g, '90 min'],
  [/\b(\d+) and a half\b/g, '$1.5'],
  [/\b(?:half (?:an )?hour|1\/2 (?:an )?(?:hour|hr))\b/g, '30 min'],
  [/\b(?:3 quarters of an hour)\b/g, '45 min'],
  [/\b(?:a )?quarter of an hour\b/g, '15 min'],
  [/\b(?:an|a) (?:hour|hr)\b/g, '1 hour'],
  [/\ba couple(?: of)?\b/g, '2'],
  [/\ba few\b/g, '3'],
  [/\b(?:a )?fortnight\b/g, '2 weeks'],
  [/\b(in|for|over) a (month|year)\b/g, '$1 1 $2'],
  [/\btwice\b/g, '2 times'],
  [/\bonce(?= (?:a|per) week)/g, '1 times'],
  [/\bevery ?day (?:but|except)\b/g, '6 days a week, except'],
  [/\b(?:not on (?:the|a)|no) (?:treadmill|turbo)\b/g, 'outdoors'],
  [/\b(?:every ?day|daily)\b/g, '7 days a week'],
  [/\bevery other day\b/g, '4 days a week'],
  [/\bw\/o\b/g, 'without'],
  [/\bw\//g, 'with '],
  [/\bwork out\b/g, 'workout'],
  [/\brun ?(?:\/|and)? ?walk\b/g, 'runwalk'],
  [/\bzone ?([1-5])\b/g, 'z$1'],
  [/\bdo not\b/g, 'dont'],
  [/\bcan ?not\b/g, 'cant'],
  [/\b(?:tmrw?|tmw)\b/g, 'tomorrow'],
  [/\bwk(s?)\b/g, 'week$1'],
];

/** One spelling for the many ways of typing the same thing. */
export function tidy(message: string): string {
  const plain = message
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b-\u200d]/g, '')
    .replace(/(\d) ?['’′](?!\w)/g, '$1 min')
    .replace(/['’`"“”]/g, '')
    .replace(/[×*]/g, 'x')
    .replace(/\u2044/g, '/')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/(?<!\d)-|-(?!\d)|_/g, ' ')
    .replace(/[&+]/g, ' and ')
    .replace(/(\d),(?=\d{3}(?!\d))/g, '$1')
    .replace(/(\d),(?=\d)/g, '$1.')
    .replace(/\n/g, ' . ')
    .replace(/\s+/g, ' ')
    .replace(/[a-z]{5,}/g, respell)
    .replace(NUMBER_WORD, (_, tens?: string, ones?: string, small?: string) =>
      String((tens ? 20 + 10 * TENS.indexOf(tens) : 0) + NUMBER_WORDS.indexOf(ones ?? small ?? 'zero')),
    );
  return PHRASES.reduce((text, [pattern, clean]) => text.replace(pattern, clean), plain).trim();
}

/** Text that is used up as it is read, so that "12 weeks" cannot be read a second time as something else. */
export class Unread {
  constructor(public text: string) {}

  /** The pattern's groups, where it matches. */
  take(pattern: RegExp): (string | undefined)[] | undefined {
    const match = pattern.exec(this.text);
    if (!match) return undefined;
    this.text = `${this.text.slice(0, match.index)} ; ${this.text.slice(match.index + match[0].length)}`;
    return match.slice(1);
  }
}
