import type { Sport } from '../records';
import { isEnduranceSport } from '../workout';
import { END, LOAD_UNIT, NUMBER as N } from './lexicon';
import { RELATIVE_REST } from './relative-rest';

const r = String.raw;
const everywhere = (pattern: string): RegExp => new RegExp(pattern, 'gi');

/** The paces of Daniels' Running Formula. */
const PACES: Record<string, string> = {
  e: 'easy',
  l: 'easy long',
  m: 'marathon pace',
  t: 'threshold',
  i: 'interval pace',
  h: 'interval pace',
  r: 'repetition pace',
};
const MAX_MILES = 30;
const MIN_METRES = 100;
const PACED = everywhere(
  r`(?<![\d.:]|z|zone )(${N})(?: ?(min(?:ute)?s?|km?|mi(?:les?)?|m)(?=[ @]))? ?(@ ?|at )?([elmtihr])(?![\w'/-]| ?:?\d)(?: pace)?`,
);
const WORK_AND_REST = r`([1-9][05]|[1-9]\d?00)s? ?/ ?([1-9][05]|[1-9]\d?00)(?:'?s${END})?(?![\d.]|:\d| ?(?:[/%]|w${END}|m${END}|min|[rb]pm|watt))`;
const REPEATED_PAIR = everywhere(r`(?<![\d.])(\d+) ?x ?${WORK_AND_REST}(?<!s ?/ ?\d+'?s?)([^,;()+]*)`);
const PAIR_TIMES = everywhere(r`(?<![\d./x])(\d\d ?/ ?\d\d(?:'?s)?) ?x ?(\d+)`);
const TIMED_PAIR = everywhere(r`(?<![\d.]|x ?)(\d+) ?min(?:ute)?s? (?:of )?(\d\d) ?/ ?(\d\d)(?![\d.%w])`);
const CIRCUIT_PAIR = everywhere(
  r`(?:(?<![\d.])(\d+) ?x ?|^|(?<=rounds?,? (?:of )?))${WORK_AND_REST}(?: ?x ?(\d+))?(?= ?:|(?<=rounds?,? [\w/ ]{5,12})$)`,
);
const REPS_AT_LOADS = everywhere(
  r`(?<![\d.x/-])(\d+(?:[-/]\d+){1,9}\+?) ?(?:@|at) ?(${N}(?: ?[-/] ?${N}){1,9}) ?(%(?: ?(?:tm|1rm))?|${LOAD_UNIT})`,
);
const FAST_FINISH = everywhere(
  r`(?<![\d.:]|x ?)(${N}) ?(k|mi|min)(?:m|les?|utes?|s)?\b([^,;()]{0,60}?)(?:,| with| w/) ?(?:the )?(?:last|final) (${N}) ?\2(?:m|les?|utes?|s)?\b`,
);
/** The AMRAP of `185xAMRAP` is one set, and no block. */
const LOAD_TO_FAILURE = everywhere(r`amrap(?<=\d\d ?${LOAD_UNIT}? ?x ?amrap)(?! ?[\d:])`);
const SWIM_MAKE_UP = /\bas (\d+ ?[a-z ]+(?:\/ ?\d+ ?[a-z ]*[a-z])+)/gi;
const UNPUNCTUATED_REST = everywhere(r`(?:, ?|\bwith |\bw/ ?)?(?:\((${RELATIVE_REST})\)|(${RELATIVE_REST}))`);

/** `2E` and `1T` count miles. `8M`, `2H` and `90s R` are also metres, hours and a rest, so they need an `@` or more to go on. */
function spellOutPaces(text: string): string {
  const isDaniels = [...text.matchAll(PACED)].some(({ 4: letter = '' }) => /[eti]/i.test(letter));
  const spelled = text.replace(
    PACED,
    (whole, amount: string, unit = '', mark = '', letter: string, at: number) => {
      const isMiles = !unit && Number(amount) <= MAX_MILES;
      const isRepeat = /x ?\(?$/i.test(text.slice(0, at));
      const isDistance = unit ? !/^min/i.test(unit) : Number(amount) >= MIN_METRES;
      const isPace = {
        m: unit !== '' || (isDaniels && isMiles),
        h: unit !== '',
        r: isRepeat && (isDistance || isDaniels),
      }[letter.toLowerCase()];
      if ((isPace === false && !mark) || !(unit || isMiles || isDistance)) return whole;
      return `${amount}${unit || (isMiles ? 'mi' : 'm')} ${PACES[letter.toLowerCase()]}`;
    },
  );
  return spelled === text ? text : spelled.replace(/ ?\+ ?/g, ' + ').replace(/(?<=\d ?)st\b/gi, ' strides');
}

/** `13x30/15 @120%` is seconds of work and of recovery, and a runner's `10x400/200` is metres. */
function spellOutRepeatedPair(text: string, sport: Sport): string {
  return text.replace(REPEATED_PAIR, (whole, times: string, work: string, rest: string, effort: string) => {
    const [unit, restUnit] = [work, rest].map((amount) => (Number(amount) < MIN_METRES ? 's' : 'm'));
    if (unit !== restUnit || (unit === 'm' && sport !== 'run') || /\d ?%? ?\/ ?\d+ ?[%w]/i.test(effort))
      return whole;
    return `${times}x(${work}${unit} ${effort.trim()}, ${rest}${unit} recovery) `;
  });
}

/** `10min of 30/30` is ten of each. */
function spellOutTimedPair(whole: string, minutes: string, work: string, rest: string): string {
  const times = (Number(minutes) * 60) / (Number(work) + Number(rest));
  return Number.isInteger(times) ? `${times}x${work}/${rest}` : whole;
}

/** `5/3/1 @75/85/95%` pairs each set with its load. */
function spellOutLoads(whole: string, repList: string, loadList: string, unit: string): string {
  const [reps = [], loads = []] = [repList, loadList].map((list) => list.split(/ ?[-/] ?/));
  if (reps.length !== loads.length || reps.length < 3) return whole;
  return reps.map((count, index) => `${count} reps @${loads[index]}${unit}`).join(', ');
}

function spellOutFastFinish(
  whole: string,
  total: string,
  unit: string,
  effort: string,
  last: string,
): string {
  const before = Number((Number(total) - Number(last)).toFixed(3));
  return before > 0 ? `${before}${unit}${effort} then ${last}${unit}` : whole;
}

/** `4 rounds 40/20:` times each exercise of a circuit. */
const spellOutCircuit = (_: string, before = '', work: string, rest: string, after = ''): string =>
  `${before || after ? `${before || after} rounds ` : ''}${work}s on ${rest}s off`;

/** Its colon becomes the ratio sign, which ends no clause. */
const asOwnClause = (_: string, inBrackets = '', bare = ''): string =>
  `, ${(inBrackets + bare).replace(/[:/]/g, '∶')}`;

function spellOutForSport(text: string, sport: Sport): string {
  if (sport === 'swim') return text.replace(SWIM_MAKE_UP, '($1)');
  if (sport === 'triathlon' && /^run\b(?!.*\b(?:bike|ride|swim))/i.test(text))
    return spellOutForSport(text, 'run');
  if (!isEnduranceSport(sport))
    return text
      .replace(CIRCUIT_PAIR, spellOutCircuit)
      .replace(REPS_AT_LOADS, spellOutLoads)
      .replace(LOAD_TO_FAILURE, 'max');
  const paced = (sport === 'run' ? spellOutPaces(text) : text)
    .replace(PAIR_TIMES, '$2x$1')
    .replace(TIMED_PAIR, spellOutTimedPair);
  return spellOutRepeatedPair(paced, sport).replace(FAST_FINISH, spellOutFastFinish);
}

/** Rewrites a tidied line's shorthand, which differs by sport, into the notation's plain forms. */
export const spellOut = (text: string, sport: Sport): string =>
  spellOutForSport(text, sport).replace(UNPUNCTUATED_REST, asOwnClause).replace(/^, /, '');
