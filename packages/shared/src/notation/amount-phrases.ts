import { DIVISIONS, type LoadUnit, type Step } from '../records';
import { loadToKg, loadUnitOf, poolLengthM } from '../units';
import { isEnduranceSport } from '../workout';
import {
  addTarget,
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
  loadUnitNamed,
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
const KG_PER_POOD = 16;
const MIN_UNMARKED_LOAD = 20;
const REST = r`(?:rests?|off|rbi|ri|r)${END}`;
const CALORIES = r`(?:calories?|k?cals?)${END}`;
/** Whiteboards leave the unit off these. */
const RX_POUNDS = /^(?:20\/14|30\/20|45\/35|50\/35|53\/35|70\/5[03]|(?:75|95|1[1-8]5|2\d5|3[0-6]5)\/\d*5)$/;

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
  if (upTo) draft.notes.push(`Rest up to ${upTo}`);
}

function kilograms({ draft, context }: StepReading, amount: string, unitText: string): number {
  const ownUnit = loadUnitOf(context.athlete.units);
  const unit: LoadUnit = unitText ? loadUnitNamed(unitText) : ownUnit;
  // A load with no unit of its own is shown in each reader's.
  if (unitText && (unit === 'lb' || ownUnit === 'lb')) draft.step.loadUnit ??= unit;
  return unit === 'kg' ? Number(amount) : loadToKg(Number(amount), unit);
}

function statePair(reading: StepReading, pro: string, first: string, second: string, unit: string): void {
  const [men, women] = Number(first) >= Number(second) ? [first, second] : [second, first];
  const pairUnit = unit || (RX_POUNDS.test(`${men}/${women}`) ? 'lb' : '');
  reading.draft.step.loadKgBy = {
    ...reading.draft.step.loadKgBy,
    [pro ? 'menPro' : 'men']: kilograms(reading, men, pairUnit),
    [pro ? 'womenPro' : 'women']: kilograms(reading, women, pairUnit),
  };
}

function stateLadder(reading: StepReading, list: string, unit: string): void {
  const amounts = list.split(/ ?[-/] ?/);
  const stepOf = (amount: string): Partial<Step> =>
    new RegExp(`^${TIME_UNIT}`, 'i').test(unit)
      ? { durationSec: secondsOf(amount + unit) }
      : { distanceM: metresOf(amount, unit, isSwimming(reading)) };
  reading.draft.ladder = unit ? amounts.map(stepOf) : amounts.map(Number);
}

function stateCount(draft: StepDraft, low: string, high: string, plus: string): void {
  if ((draft.count ?? hasLength(draft)) && !draft.exercise && draft.words.length === 0) throw NEXT_STEP;
  if (draft.count) throw statedTwice(draft);
  draft.count = rangeOf(low, high);
  if (plus) draft.step.open = true;
}

/** Rests and send-offs, which are tried before a plain time. */
export const PAUSE_PHRASES: readonly Phrase<StepReading>[] = [
  // In `R 200 jog` the rest is a step of its own.
  phrase(r`(?:rest|r) ?(?=(?:${TIME}|\d+ ?m?) ?(?:jog|walk|float|easy))`, () => true),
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

export const LOAD_PHRASES: readonly Phrase<StepReading>[] = [
  phrase(r`((?:\d(?:\.\d+)? ?x|\d\.\d+|\d/\d) ?(?:body ?weight|bw))${END}`, ({ draft }, load) =>
    draft.notes.push(load),
  ),
  // `5x65%` is five reps.
  phrase(
    r`(\d+)(\+)? ?x ?(?=${N} ?%)`,
    ({ draft, context }, reps, plus) => !isEnduranceSport(context.sport) && stateCount(draft, reps, '', plus),
  ),
  // `Squat 3x5 225`
  phrase(r`(${N})(?= ?(?:$|@|rest|rpe|rir))`, (reading, amount) => {
    const { draft } = reading;
    const isCountedLift =
      draft.step.sets &&
      draft.count &&
      (draft.exercise ?? draft.words[0]) &&
      !isEnduranceSport(reading.context.sport);
    return (
      Boolean(isCountedLift) &&
      Number(amount) >= MIN_UNMARKED_LOAD &&
      state(draft, 'loadKg', kilograms(reading, amount, ''))
    );
  }),
  // `3x5x100` and `225x5x3`: the large number is the load.
  phrase(
    r`(${N}) ?x ?(\d+) ?x ?(${N})(?![\d.]| ?(?:${LOAD_UNIT}|${LENGTH_UNIT}|${TIME_UNIT}))`,
    (reading, first, reps, last) => {
      const [sets, load] = Number(first) < Number(last) ? [first, last] : [last, first];
      if (Number(load) < MIN_UNMARKED_LOAD || isEnduranceSport(reading.context.sport)) return false;
      return Object.assign(reading.draft.step, {
        sets: Number(sets),
        reps: Number(reps),
        loadKg: kilograms(reading, load, ''),
      });
    },
  ),
  phrase(r`shown in (${LOAD_UNIT})`, ({ draft }, unit) => (draft.step.loadUnit = loadUnitNamed(unit))),
  phrase(r`(pro )?(men|women)(?:'s)? (-?${N}) ?(${LOAD_UNIT})?`, (reading, pro, who, amount, unit) => {
    const division = DIVISIONS.find((name) => name === who.toLowerCase() + (pro ? 'Pro' : '')) ?? 'men';
    const { step } = reading.draft;
    step.loadKgBy = { ...step.loadKgBy, [division]: kilograms(reading, amount, unit) };
  }),
  phrase(
    r`(\d\d(?:/\d\d)? ?(?:cm|inch(?:es)?|in(?! ?:?\d))${END}|24"? ?/ ?20"?|30"? ?/ ?24"?|10 ?/ ?9[ -]?(?:ft|foot))(?! ?${LOAD_UNIT})(?: box${END}(?! [js]))?`,
    ({ draft }, height) => draft.notes.push(height),
  ),
  phrase(r`(\d+) ?/ ?(\d+)[ -]?${CALORIES}`, ({ draft }, men, women) => {
    state(draft, 'calories', Number(men));
    draft.notes.push(`${men}/${women} cal`);
  }),
  phrase(r`(${N})(?: ?/ ?(${N}))? ?poods?${END}`, (reading, first, second) => {
    const [men, women] = [String(+first * KG_PER_POOD), String(+second * KG_PER_POOD)];
    if (second) statePair(reading, '', men, women, 'kg');
    else state(reading.draft, 'loadKg', Number(men));
  }),
  phrase(
    r`(pro )?(?:2 ?x ?)?(${N}) ?(?:${LOAD_UNIT})? ?/ ?(${N})(?![\d.]| ?(?:/|%|${TIME_UNIT}|${LENGTH_UNIT}))[ -]?(${LOAD_UNIT})?`,
    (reading, pro, first, second, unit) =>
      (unit !== '' || !isEnduranceSport(reading.context.sport)) &&
      statePair(reading, pro, first, second, unit),
  ),
  phrase(r`(\d+) ?x ?(${N})[ -]?(${LOAD_UNIT})`, (reading, times, amount, unit) => {
    reading.draft.timesLoad = Number(times);
    state(reading.draft, 'loadKg', kilograms(reading, amount, unit));
  }),
  phrase(r`(?:x ?|\+ ?)?((?<![\w)])-${N}|${N})[ -]?(${LOAD_UNIT})`, (reading, amount, unit) =>
    state(reading.draft, 'loadKg', kilograms(reading, amount, unit)),
  ),
  phrase(
    r`(?:@|at |weight ) ?(-?${N})(?![\d.:]| ?(?:[-+%/]|to |${TIME_UNIT}|${LENGTH_UNIT}|${LOAD_UNIT}|(?:x|w|watts?|[rbs]pm|poods?)${END}|(?:rpe|rir)(?! ?\d)))`,
    (reading, amount) => {
      const { draft } = reading;
      const mayBeRpe = Number(amount) >= 6 && Number(amount) <= 10;
      if (mayBeRpe && (draft.step.loadKg ?? draft.percent) !== undefined)
        return addTarget(draft, 'rpe', { low: Number(amount) });
      if (mayBeRpe) draft.flags.mayBeRpe = true;
      draft.bareNumber = Number(amount);
      state(draft, 'loadKg', kilograms(reading, amount, ''));
    },
  ),
  phrase(
    r`(?:race|comp|competition|division) (?:weight|load)s?${END}`,
    ({ draft }) => (draft.flags.raceLoad = true),
  ),
  phrase(r`assist(?:ed|ance)?${END}`, ({ draft }) => (draft.flags.assisted = true)),
];

export const AMOUNT_PHRASES: readonly Phrase<StepReading>[] = [
  phrase(r`(\d+) ?(?:x|times)(?: ?sets?${END})?(?= ?[\d:.a-z{]|$)`, ({ draft }, sets) =>
    state(draft, 'sets', Number(sets)),
  ),
  phrase(r`(?:x ?)?(\d+) ?(?:sets?|rounds?|repeats?|times)${END}(?: ?(?:of|x)${END})?`, ({ draft }, sets) =>
    state(draft, 'sets', Number(sets)),
  ),
  phrase(r`(${N}(?: ?[-/] ?${N}){2,})(?: ?(${TIME_UNIT}|${LENGTH_UNIT})| ?reps${END})?`, stateLadder),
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
