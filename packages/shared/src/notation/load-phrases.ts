import { matchExerciseName } from '../exercises';
import { DIVISIONS, LIMITS, type LoadUnit } from '../records';
import { loadToKg, loadUnitOf } from '../units';
import { isEnduranceSport } from '../workout';
import { CALORIES, NEXT_STEP, stateCount } from './amount-phrases';
import { addTarget, hasAmount, state, type StepReading } from './draft';
import {
  END,
  LENGTH_UNIT,
  LOAD_UNIT,
  loadUnitNamed,
  NUMBER as N,
  phrase,
  TIME_UNIT,
  type Phrase,
} from './lexicon';

const r = String.raw;
const KG_PER_POOD = 16;
const MIN_UNMARKED_LOAD = 20;
const EMPTY_BAR = { kg: '20', lb: '45' };
/** Under these, the number of `Row 225x5` is on a barbell. */
const LEAST_ROWED_M = { gym: 500, elsewhere: 250 };
const REPS = r`amrap|max|\d+(?![\d.:]| ?(?:%|sets|${LOAD_UNIT}|${LENGTH_UNIT}|${TIME_UNIT}))`;
/** `30/15` may be seconds of work and of rest. */
const LIKE_SECONDS = /^[1-9][05]\/[1-9][05]$/;
/** Whiteboards leave the unit off these. */
const RX_POUNDS = /^(?:20\/14|30\/20|45\/35|50\/35|53\/35|70\/5[03]|(?:75|95|1[1-8]5|2\d5|3[0-6]5)\/\d*5)$/;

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
  if (!pairUnit && LIKE_SECONDS.test(`${men}/${women}`)) reading.draft.flags.bareLoad = true;
  reading.draft.step.loadKgBy = {
    ...reading.draft.step.loadKgBy,
    [pro ? 'menPro' : 'men']: kilograms(reading, men, pairUnit),
    [pro ? 'womenPro' : 'women']: kilograms(reading, women, pairUnit),
  };
}

/** Whether the number before an `x` is the distance of each repeat: `400x8` on a run, `Row 500x4`. */
function isRepeatedDistance({ draft, context }: StepReading, amount: number): boolean {
  const sport = draft.sportWord ?? context.sport;
  if (hasAmount(draft) || amount % 25 !== 0) return false;
  if (sport === 'run' || sport === 'swim') return true;
  const name = draft.words.join(' ');
  if (/^rows?$/i.test(name)) return amount >= LEAST_ROWED_M[sport === 'gym' ? 'gym' : 'elsewhere'];
  return amount > LIMITS.repeats && (draft.exercise ?? matchExerciseName(name, []))?.measure === 'distance';
}

export const LOAD_PHRASES: readonly Phrase<StepReading>[] = [
  phrase(
    r`(50|75|[1-9]\d{2,3}) ?x ?(1?\d|2[0-4])(?![\d.:]| ?(?:x|%|reps?|${TIME_UNIT}|${LENGTH_UNIT}))`,
    (reading, distance, sets) => {
      if (!isRepeatedDistance(reading, Number(distance))) return false;
      stateCount(reading.draft, distance, '', '');
      return state(reading.draft, 'sets', Number(sets));
    },
  ),
  // `BWx8` and `bar x 10`, among a diary's loads.
  phrase(r`bw(?=x ?\d)`, () => true),
  phrase(r`(?:empty )?bar(?= ?x ?\d)`, (reading) => {
    if (hasAmount(reading.draft)) throw NEXT_STEP;
    reading.draft.flags.loadByReps = true;
    const bar = EMPTY_BAR[loadUnitOf(reading.context.athlete.units)];
    return state(reading.draft, 'loadKg', kilograms(reading, bar, ''));
  }),
  // `Squat 225 3x5` and `Dips +10 3x8`
  phrase(
    r`(\+ ?)?(${N})(?= \d\d? ?x ?\d\d?(?![\d.:]| ?(?:${TIME_UNIT}|${LENGTH_UNIT})))`,
    (reading, plus, amount) => {
      const { draft, context } = reading;
      const isLift =
        (draft.exercise ?? draft.words[0]) && !isEnduranceSport(draft.sportWord ?? context.sport);
      const isLoad = plus !== '' || Number(amount) >= MIN_UNMARKED_LOAD;
      if (!isLift || !isLoad || hasAmount(draft)) return false;
      if (!plus) draft.flags.bareLoad = true;
      return state(draft, 'loadKg', kilograms(reading, amount, ''));
    },
  ),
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
  // `135x5`, `100kg x 5`, `+25x5`: a load, then its reps. A small whole number is sets.
  phrase(
    r`(?<!\d)(\+ ?)?(${N})(?:[ -]?(${LOAD_UNIT}))?(?:(?= ?x ?\d+ ?x)|(?: ?x ?| for )(?=${REPS}))`,
    (reading, plus, amount, unit) => {
      const { draft, context } = reading;
      const isLoad = plus || unit || amount.includes('.') || Number(amount) > LIMITS.repeats;
      if (!isLoad || isEnduranceSport(draft.sportWord ?? context.sport)) return false;
      if (hasAmount(draft) && unit && !draft.flags.loadByReps) return false;
      if (hasAmount(draft)) throw NEXT_STEP;
      draft.flags.loadByReps = true;
      if (!plus && !unit) draft.flags.bareLoad = true;
      return state(draft, 'loadKg', kilograms(reading, amount, unit));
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
