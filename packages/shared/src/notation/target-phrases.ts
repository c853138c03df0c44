import type { TargetMetric } from '../records';
import { METRES_PER, roadUnitOf, roundTo } from '../units';
import { addTarget, rangeOf, state, type StepReading } from './draft';
import { END, NUMBER as N, phrase, SECONDS, secondsOf, TO, type Phrase } from './lexicon';

const r = String.raw;
const RANGE = r`(${N})(?:%?${TO}(${N}))?`;
const PACE = r`\d+:[0-5]\d(?:\.\d+)?`;
const PER = r` ?(?:min(?:ute)?s?)? ?(?:/|per |a ) ?(km|k|mi(?:le)?|100 ?y(?:ds?|ards)?|100 ?m?|500 ?m?)${END}`;
const SIGNED = r`[-+] ?${N}`;

function metresPer(unit: string, { context }: StepReading): number {
  if (/^k/i.test(unit)) return METRES_PER.km;
  if (/^m/i.test(unit)) return METRES_PER.mi;
  const isYards = /y/i.test(unit) || (unit.trim() === '100' && context.pool?.unit === 'yd');
  return parseInt(unit, 10) * (isYards ? METRES_PER.yd : 1);
}

function addPace(reading: StepReading, low: string, high: string, per: string): void {
  const secPerKm = (clock: string): number => {
    const [minutes = 0, seconds = 0] = clock.split(':').map(Number);
    return roundTo(((minutes * 60 + seconds) * 1000) / metresPer(per, reading), 2);
  };
  addTarget(reading.draft, 'paceSecPerKm', rangeOf(low, high, secPerKm));
}

const target = (pattern: string, metric: TargetMetric): Phrase<StepReading> =>
  phrase(pattern, ({ draft }, low, high) => addTarget(draft, metric, rangeOf(low, high)));

const percentOf = (whole: string, metric: TargetMetric): Phrase<StepReading> =>
  target(r`${RANGE} ?% ?(?:of )?(?:your )?(?:${whole})${END}`, metric);

export const TARGET_PHRASES: readonly Phrase<StepReading>[] = [
  phrase(
    r`(?:hr )?(?:zone|z) ?(\d+)(?: ?[-/] ?z?(\d)(?![\d:]| ?[a-z]))?(?: (?:hr|pace|power)$)?`,
    ({ draft }, zone, upTo) => {
      state(draft, 'zone', Number(zone));
      if (upTo) draft.notes.push(`Up to zone ${upTo}`);
    },
  ),
  phrase(r`no zone${END}`, ({ draft }) => (draft.flags.noZone = true)),
  percentOf('ftp', 'pctFtp'),
  percentOf(r`max(?:imum)? ?(?:hr|heart rate)|hr ?max|mhr|hr|heart rate`, 'pctMaxHr'),
  percentOf('tm|training max', 'pctTm'),
  percentOf('1 ?rm|one rep max|max', 'pct1rm'),
  phrase(r`${RANGE} ?%`, ({ draft }, low, high) => (draft.percent = rangeOf(low, high))),
  target(r`${RANGE} ?(?:watts?|w)${END}`, 'watts'),
  target(r`${RANGE}\+? ?(?:rpm|spm)${END}`, 'cadence'),
  target(r`cad(?:ence)? ?${RANGE}(?: ?[rs]pm)?`, 'cadence'),
  target(r`rpe ?${RANGE}(?:/10)?`, 'rpe'),
  target(r`rir ?${RANGE}`, 'rir'),
  target(r`${RANGE} ?rpe${END}(?! ?\d)`, 'rpe'),
  target(r`${RANGE} ?(?:rir|reps? in reserve)${END}(?! ?\d)`, 'rir'),
  phrase(
    r`(?:(?:hr|heart rate) ?(?=\d{3})|(?=[-\d to]+bpm))${RANGE}(?: ?bpm)?`,
    ({ draft, context: { athlete } }, low, high) => {
      const { maxHr } = athlete;
      if (maxHr)
        addTarget(
          draft,
          'pctMaxHr',
          rangeOf(low, high, (bpm) => roundTo((100 * +bpm) / maxHr, 1)),
        );
      else draft.notes.push(`${low}${high && `-${high}`} bpm`);
    },
  ),
  phrase(r`ftp${END}`, ({ draft }) => addTarget(draft, 'pctFtp', { low: 100 })),
  phrase(r`(?:sweet ?-?spot|sst)${END}`, ({ draft }) =>
    draft.text.includes('%') ? true : addTarget(draft, 'pctFtp', { low: 88, high: 94 }),
  ),
  phrase(
    r`css${END}(?: pace)?(?: ?(${SIGNED})(?: ?${SECONDS})?(?: to (${SIGNED})(?: ?${SECONDS})?)?)?`,
    ({ draft }, low, high) =>
      addTarget(
        draft,
        'cssOffsetSec',
        rangeOf(low, high, (offset) => Number(offset.replace(' ', ''))),
      ),
  ),
  target(r`${RANGE} ?s/km${END}`, 'paceSecPerKm'),
  phrase(r`(${PACE})(?:${TO}(${PACE}))?${PER}`, addPace),
  phrase(
    r`(?:(?:@|at |pace )(?= ?\d) ?|(?=[-\d:]+ ?pace))(${PACE})(?:${TO}(${PACE}))?(?![\d.:]|${TO}\d|${PER})`,
    (reading, low, high) => {
      const { draft, context } = reading;
      const sport = draft.sportWord ?? context.sport;
      const stated = /\d ?(k|mi)(?:m|les?)?\b/i.exec(draft.text)?.[1];
      const roadUnit = stated ?? roadUnitOf(context.athlete.units);
      const isErg = /\b(?:row|ski)/i.test(draft.text);
      if (!isErg && sport !== 'swim' && !/pace/i.test(draft.text))
        draft.bareClock = rangeOf(low, high, (clock) => secondsOf(clock));
      addPace(reading, low, high, isErg ? '500' : sport === 'swim' ? '100' : roadUnit);
    },
  ),
];
