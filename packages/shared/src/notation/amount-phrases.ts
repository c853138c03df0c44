import { type Step } from '../records';
import { poolLengthM } from '../units';
import { isEnduranceSport } from '../workout';
import {
  hasLength,
  isSwimming,
  rangeOf,
  state,
  statedTwice,
  type StepDraft,
  type StepReading,
} from './draft';
import {
  CLOCK,
  END,
  LENGTH_UNIT,
  LOAD_UNIT,
  metresOf,
  NUMBER as N,
  phrase,
  secondsOf,
  TIME,
  TIME_UNIT,
  TO,
  type Phrase,
} from './lexicon';
import { Unreadable } from './problems';

const r = String.raw;
const REST = r`(?:rests?|off|rbi|ri|r)${END}`;
export const CALORIES = r`(?:calories?|k?cals?)${END}`;
/** Thrown where a clause runs on into a second step without a comma: `800m z4 2min jog`. */
export const NEXT_STEP = new Error('The next step begins here.');

function stateLength(draft: StepDraft, field: 'durationSec' | 'distanceM', value: number): void {
  if (
    hasLength(draft) ||
    (draft.count && draft.count.low >= 25 && !draft.step.exerciseId && draft.words.length === 0)
  )
    throw NEXT_STEP;
  state(draft, field, value);
}

function stateRest(draft: StepDraft, time: string, upTo = ''): void {
  const unit = /^[\d.]+$/.test(time) ? upTo.replace(/^[\d.]+/, '') : '';
  if (/^[1-9]$/.test(time + unit))
    throw new Unreadable(`A rest of “${time}” has no unit.`, `Write ${time}min or ${time}s.`);
  state(draft, 'restSec', secondsOf(time + unit));
  if (/^\d+$/.test(time + unit)) draft.bareRest = Number(time);
  if (upTo) draft.notes.push(`Rest up to ${upTo}`);
}

function stateLadder(reading: StepReading, list: string, unit: string): void {
  const amounts = list.split(/ ?[-/] ?/);
  const stepOf = (amount: string): Partial<Step> =>
    new RegExp(`^${TIME_UNIT}`, 'i').test(unit)
      ? { durationSec: secondsOf(amount + unit) }
      : { distanceM: metresOf(amount, unit, isSwimming(reading)) };
  reading.draft.ladder = unit ? amounts.map(stepOf) : amounts.map(Number);
}

export function stateCount(draft: StepDraft, low: string, high: string, plus: string): void {
  if ((draft.count ?? hasLength(draft)) && !draft.exercise && draft.words.length === 0) throw NEXT_STEP;
  if (draft.count) throw statedTwice(draft);
  draft.count = rangeOf(low, high);
  if (plus) draft.step.open = true;
}

/** Rests and send-offs, which are tried before a plain time. */
export const PAUSE_PHRASES: readonly Phrase<StepReading>[] = [
  // In `R 200 jog` the rest is a step of its own.
  phrase(r`(?:rest|r) ?(?=(?:${TIME}|\d+ ?m?) ?(?:jog|jg|walk|float|easy))`, () => true),
  phrase(r`(?:rest|r) ?(\d+) ?m${END}|(\d+) ?m ?rest${END}(?! ?:?\d)`, (_, after, before) => {
    const wrong = after || before;
    throw new Unreadable('“m” is metres, and a rest is a time.', `Write ${wrong}min.`, {
      wrong: `${wrong}m`,
      right: `${wrong}min`,
    });
  }),
  phrase(
    r`(?:rest|rbi|ri|r)${END}[ .=]*(?:for |of |precisely |exactly |about )?(${TIME}|${N})(?:${TO}(${TIME}))?`,
    ({ draft }, time, upTo) => stateRest(draft, time, upTo),
  ),
  phrase(
    r`(${TIME}|${N})(?:${TO}(${TIME}))? ?(?:of |standing |passive |full )?${REST}(?! ?:?\d)`,
    ({ draft }, time, upTo) => stateRest(draft, time, upTo),
  ),
  // A swimmer leaves off a time, and a runner rests for it.
  phrase(r`off (${TIME})`, (reading, time) => !isSwimming(reading) && stateRest(reading.draft, time)),
  phrase(r`\+ ?(${TIME})$`, (reading, time) => isSwimming(reading) && stateRest(reading.draft, time)),
  phrase(r`(\d+)sr${END}`, ({ draft }, time) => stateRest(draft, `${time}s`)),
  phrase(r`no rest${END}`, ({ draft }) => state(draft, 'restSec', 0)),
  phrase(r`(?:on the min(?:ute)?|every min(?:ute)?|otm|emom)${END}`, ({ draft }) =>
    state(draft, 'everySec', 60),
  ),
  phrase(
    r`(?:leaving )?(?:every|on(?: the)?|off(?: of)?|send-?off) ?(${TIME}|\d\d(?![\d.]| ?[a-z]))(?! ?(?:off|rest)${END}(?! ?:?\d))`,
    ({ draft }, time) => state(draft, 'everySec', secondsOf(time)),
  ),
  phrase(
    r`@ ?(${CLOCK})(?! ?(?:/|-|per|pace|min))`,
    (reading, time) => isSwimming(reading) && state(reading.draft, 'everySec', secondsOf(time)),
  ),
];

export const AMOUNT_PHRASES: readonly Phrase<StepReading>[] = [
  phrase(r`(\d+) ?(?:x|times)(?: ?sets?${END})?(?= ?[\d:.a-z{]|$)`, ({ draft }, sets) =>
    state(draft, 'sets', Number(sets)),
  ),
  phrase(r`(?:x ?)?(\d+) ?(?:sets?|rounds?|repeats?|times)${END}(?: ?(?:of|x)${END})?`, ({ draft }, sets) =>
    state(draft, 'sets', Number(sets)),
  ),
  phrase(r`(${N}(?: ?[-/] ?${N}){2,})(?: ?(${TIME_UNIT}|${LENGTH_UNIT})| ?reps${END})?`, stateLadder),
  phrase(r`([1-9][05]) ?/ ?([1-9][05])(?!\d)`, ({ draft, context }, work, rest) => {
    if (!isEnduranceSport(draft.sportWord ?? context.sport)) return false;
    throw new Unreadable(
      `“${work}/${rest}” does not say how many times.`,
      `Write 10x${work}/${rest} for ten of ${work} s work and ${rest} s recovery.`,
    );
  }),
  phrase(r`(?:up to |max )(\d+) ?reps?${END}`, ({ draft }, reps) => state(draft, 'repsMax', Number(reps))),
  phrase(r`(?:x ?)?(\d+)(?:${TO}(\d+))?(\+)? ?rep(?:s|etitions)?${END}`, ({ draft }, low, high, plus) => {
    state(draft, 'reps', Number(low));
    if (high) state(draft, 'repsMax', Number(high));
    if (plus) draft.step.open = true;
  }),
  phrase(r`(\d+)[ -]?${CALORIES}`, ({ draft }, calories) => state(draft, 'calories', Number(calories))),
  phrase(CALORIES, ({ draft }) => (draft.flags.calories = true)),
  phrase(r`(\d+) ?(?:lengths?|laps?)${END}`, (reading, lengths) => {
    const { pool = { length: 25, unit: 'm' } } = reading.context;
    return (
      isSwimming(reading) && stateLength(reading.draft, 'distanceM', Math.round(+lengths * poolLengthM(pool)))
    );
  }),
  phrase(r`(?:in|under) (${TIME})`, ({ draft }, time) => (draft.finishSec = secondsOf(time))),
  phrase(
    r`(25|75|[1-9]?50|[1-9]00)'?s${END}`,
    (reading, distance) => isSwimming(reading) && stateCount(reading.draft, distance, '', ''),
  ),
  phrase(r`(half[ -])?marathon${END}(?! pace| effort)`, ({ draft }, half) =>
    stateLength(draft, 'distanceM', half ? 21_098 : 42_195),
  ),
  phrase(r`for (${TIME})`, ({ draft }, time) => state(draft, 'durationSec', secondsOf(time))),
  phrase(r`for (${N}) ?(${LENGTH_UNIT})`, (reading, amount, unit) =>
    state(reading.draft, 'distanceM', metresOf(amount, unit, isSwimming(reading))),
  ),
  phrase(r`(${N})${TO}(${N}) ?(${TIME_UNIT})`, ({ draft }, low, high, unit) => {
    stateLength(draft, 'durationSec', secondsOf(low + unit));
    draft.notes.push(`Up to ${high}${unit}`);
  }),
  phrase(`(${TIME})`, ({ draft }, time) => stateLength(draft, 'durationSec', secondsOf(time))),
  phrase(r`(${N})(?:${TO}(${N}))?[ -]?(${LENGTH_UNIT})`, (reading, amount, upTo, unit) => {
    stateLength(reading.draft, 'distanceM', metresOf(amount, unit, isSwimming(reading)));
    if (upTo) reading.draft.notes.push(`Up to ${upTo}${unit}`);
  }),
  phrase(r`(?:1 ?|a )?mile${END}(?! pace)`, ({ draft }) =>
    stateLength(draft, 'distanceM', metresOf('1', 'mi', false)),
  ),
  phrase(
    r`x ?(\d+)(?:${TO}(\d+))?(\+)?(?![\d.:]| ?(?:${TIME_UNIT}|${LENGTH_UNIT}))`,
    ({ draft }, low, high, plus) => {
      const isCounted = hasLength(draft) || draft.count !== undefined || draft.step.reps !== undefined;
      if (isCounted && !high) state(draft, 'sets', Number(low));
      else stateCount(draft, low, high, plus);
    },
  ),
  phrase(
    r`(\d+)(?:${TO}(\d+)(?![\d.]| ?(?:%|${LOAD_UNIT})))?(\+(?!\d))?(?![\d.])(?:'?s${END})?`,
    ({ draft }, low, high, plus) => stateCount(draft, low, high, plus),
  ),
];
