import { findExercise, matchExerciseName } from '../exercises';
import { DIVISIONS, type LoadUnit, type Step, type StepRole, type Target } from '../records';
import { formatClock, KG_PER_LB, loadToKg, loadUnitOf, METRES_PER, roundTo } from '../units';
import { isEnduranceSport, sportOfStep, zoneOfStep } from '../workout';
import { LIFTED } from './ambiguities';
import { metresOf, type ReadingContext } from './lexicon';
import { isWayToMove } from './settle-step';

export type WritingContext = Omit<ReadingContext, 'memory'>;

const ROLE_WORDS: Record<StepRole, string> = {
  warmup: 'warm-up',
  recovery: 'recovery',
  cooldown: 'cool-down',
  transition: 'transition',
  drop: 'drop set',
};

export const quoted = (text: string): string => JSON.stringify(text);

export function timeText(durationSec: number): string {
  if (durationSec >= 7200 && durationSec % 60 === 0)
    return `${Math.floor(durationSec / 3600)}h${durationSec % 3600 ? `${(durationSec % 3600) / 60}min` : ''}`;
  if (durationSec > 0 && durationSec % 60 === 0) return `${durationSec / 60}min`;
  return durationSec <= 90 ? `${durationSec}s` : formatClock(durationSec);
}

function distanceText(distanceM: number, step: Step, { sport, pool }: WritingContext): string {
  const isSwim = sportOfStep(step, sport) === 'swim';
  const inUnit = (unit: 'km' | 'mi' | 'yd', decimals: number, multiple = 0): string | undefined => {
    const exact = distanceM / METRES_PER[unit];
    const amount = multiple ? Math.round(exact / multiple) * multiple : roundTo(exact, decimals);
    return amount > 0 && metresOf(String(amount), unit, isSwim) === distanceM
      ? `${amount}${unit}`
      : undefined;
  };
  if (isSwim)
    return (
      (pool?.unit === 'yd' && sport === 'swim' && (inUnit('yd', 0, 25) ?? inUnit('yd', 0))) || `${distanceM}m`
    );
  const isRound = distanceM % 50 === 0;
  if (isRound && (step.kind === 'exercise' || (distanceM < 2000 && distanceM !== 1000)))
    return `${distanceM}m`;
  return (
    (!isRound && distanceM > 400 && inUnit('mi', 2, 0.25)) ||
    (distanceM >= 1000 && inUnit('km', 3)) ||
    `${distanceM}m`
  );
}

function paceText({ low, high }: Target, step: Step, { sport, pool }: WritingContext): string {
  const paces = high === undefined ? [low] : [low, high];
  const inWater: [string, number] = pool?.unit === 'yd' ? ['100yd', 100 * METRES_PER.yd] : ['100m', 100];
  const own: [string, number][] =
    sportOfStep(step, sport) === 'swim' ? [inWater] : step.kind === 'exercise' ? [['500m', 500]] : [];
  for (const [unit, metres] of [...own, ['km', METRES_PER.km], ['mi', METRES_PER.mi]] as const) {
    const seconds = paces.map((pace) => Math.round((pace * metres) / 1000));
    if (seconds.every((each, end) => each < 3600 && roundTo((each * 1000) / metres, 2) === paces[end]))
      return `@${seconds.map(formatClock).join('-')}/${unit}`;
  }
  const finishSec = Math.round((low * (step.distanceM ?? 0)) / 1000);
  const isFinish = high === undefined && step.targets?.length === 1 && step.distanceM && !step.durationSec;
  return isFinish && roundTo((finishSec * 1000) / (step.distanceM ?? 1), 2) === low
    ? `in ${formatClock(finishSec)}`
    : `@${paces.join('-')}s/km`;
}

function targetText(target: Target, step: Step, context: WritingContext): string {
  const { metric, low, high } = target;
  const range = high === undefined ? `${low}` : `${low}-${high}`;
  const signed = (offset: number): string => `${offset < 0 ? '' : '+'}${offset}`;
  if (metric === 'paceSecPerKm') return paceText(target, step, context);
  if (metric === 'cssOffsetSec')
    return high === undefined ? `@css${low ? signed(low) : ''}` : `@css${signed(low)} to ${signed(high)}`;
  return {
    pctFtp: `@${range}% ftp`,
    pctMaxHr: `@${range}% hr`,
    pct1rm: `@${range}% 1rm`,
    pctTm: `@${range}% tm`,
    watts: `@${range}W`,
    cadence: `@${range}rpm`,
    rpe: `rpe ${range}`,
    rir: `rir ${range}`,
  }[metric];
}

function loadWords(
  { loadKg, loadKgBy = {}, loadUnit }: Step,
  { athlete }: WritingContext,
  isExact: boolean,
): string[] {
  const ownUnit = loadUnitOf(athlete.units);
  const inPounds = (kg: number): number | undefined =>
    [0, 1, 2, 3].map((decimals) => roundTo(kg / KG_PER_LB, decimals)).find((lb) => loadToKg(lb, 'lb') === kg);
  const loads = [loadKg, ...Object.values(loadKgBy)].filter((kg) => kg !== undefined);
  const unit: LoadUnit =
    (loadUnit ?? ownUnit) === 'lb' && loads.every((kg) => inPounds(kg) !== undefined) ? 'lb' : 'kg';
  const amount = (kg: number): number | undefined => (unit === 'lb' ? inPounds(kg) : kg);
  const suffix = unit === 'lb' && !loadUnit ? '' : unit;
  const pair = (men?: number, women?: number): string | undefined =>
    !isExact && men !== undefined && women !== undefined && women > 0 && men >= women
      ? `${amount(men)}/${amount(women)}${suffix}`
      : undefined;

  const open = pair(loadKgBy.men, loadKgBy.women);
  const pro = pair(loadKgBy.menPro, loadKgBy.womenPro);
  const words =
    loadKg !== undefined && (!open || loadKg !== loadKgBy.men) ? [`@${amount(loadKg)}${suffix}`] : [];
  if (open) words.push(open);
  if (pro) words.push(`pro ${pro}`);
  for (const division of DIVISIONS) {
    const kg = loadKgBy[division];
    const isPro = division.endsWith('Pro');
    if (kg !== undefined && !(isPro ? pro : open))
      words.push(`${isPro ? 'pro ' : ''}${division.replace('Pro', '')} ${amount(kg)}${suffix}`);
  }
  const readAs = loads.length > 0 && suffix && (unit === 'lb' || ownUnit === 'lb') ? unit : undefined;
  return loadUnit && loadUnit !== readAs ? [...words, `shown in ${loadUnit}`] : words;
}

function nameText(id: string, { exercises }: WritingContext, isExact: boolean): string {
  const name = findExercise(id, exercises)?.name;
  if (name === undefined || /[{}\n\r]|^id:/.test(name) || matchExerciseName(name, exercises)?.id !== id)
    return `{id:${id}}`;
  return isExact || /[^a-z '-]/i.test(name) ? `{${name}}` : name;
}

function amountWords(step: Step, context: WritingContext, isExact: boolean): string[] {
  const { sets, reps, repsMax, distanceM, durationSec, calories, open } = step;
  const words: string[] = [];
  const isPlus = open && reps !== undefined && repsMax === undefined;
  if (reps !== undefined) {
    const count = `${reps}${repsMax === undefined ? '' : `-${repsMax}`}${isPlus ? '+' : ''}`;
    words.push(isExact || step.kind !== 'exercise' ? `${count} reps` : count);
  }
  if (distanceM !== undefined) words.push(distanceText(distanceM, step, context));
  if (durationSec !== undefined)
    words.push(`${distanceM === undefined ? '' : 'for '}${timeText(durationSec)}`);
  if (calories !== undefined) words.push(`${calories} cal`);
  if (open && !isPlus && (isExact || step.role !== 'transition' || words.length > 0))
    words.push(step.kind === 'exercise' ? 'max' : 'open');
  const looksLikeLoad =
    !isExact && context.sport === 'gym' && step.loadKg === undefined && (sets ?? 0) > LIFTED.mostSets;
  const times = looksLikeLoad && reps !== undefined ? ' sets of ' : 'x';
  if (sets !== undefined) words[0] = words[0] ? `${sets}${times}${words[0]}` : `${sets} sets`;
  return reps === undefined && repsMax !== undefined ? [...words, `up to ${repsMax} reps`] : words;
}

export interface StepStyle {
  /** Every field is spelled out, for a block that is read with nothing inferred. */
  isExact: boolean;
  /** The role that the block's name gives its steps. */
  blockRole?: StepRole;
  /** `15 Air squat`, as on a whiteboard. */
  amountFirst?: boolean;
}

export function stepText(
  step: Step,
  context: WritingContext,
  { isExact, blockRole, amountFirst }: StepStyle,
): string {
  const { kind, exerciseId, role, zone, note } = step;
  if (kind === 'rest' && step.durationSec && Object.keys(step).length === 2)
    return `${timeText(step.durationSec)} rest`;
  const isMove = isWayToMove(findExercise(exerciseId, context.exercises));
  const name = exerciseId ? [nameText(exerciseId, context, isExact)] : [];
  const amount = amountWords(step, context, isExact);
  const isPlainSport =
    step.sport && isEnduranceSport(step.sport) && step.sport !== context.sport && step.calories === undefined;
  const words = [
    ...(isPlainSport && step.sport ? [step.sport] : []),
    ...(isMove || (amountFirst && step.sets === undefined) ? [...amount, ...name] : [...name, ...amount]),
    ...loadWords(step, context, isExact),
  ];

  const impliedZone = zoneOfStep({ ...step, zone: undefined }, {});
  if (zone && (isExact || zone !== impliedZone)) words.push(`z${zone}`);
  if (
    !zone &&
    !isExact &&
    kind !== 'rest' &&
    (impliedZone ?? (kind === 'interval' && role && role !== 'transition'))
  )
    words.push('no zone');
  words.push(...(step.targets ?? []).map((target) => targetText(target, step, context)));
  if (step.everySec)
    words.push(
      context.sport === 'swim' ? `on ${formatClock(step.everySec)}` : `every ${timeText(step.everySec)}`,
    );
  if (step.restSec !== undefined) words.push(`rest ${timeText(step.restSec)}`);

  const isNamedTransition = role === 'transition' && /^T[12]$/.test(note ?? '');
  if (isNamedTransition) words.unshift(note ?? '');
  else if (role && (isExact || role !== blockRole)) words.push(ROLE_WORDS[role]);
  else if (!role && blockRole && !isExact && kind !== 'rest') words.push('work');
  if (step.sport && !isPlainSport) words.push(`counts as ${step.sport}`);
  const usualKind = exerciseId && !isMove ? 'exercise' : 'interval';
  if (kind !== usualKind || (isExact && !exerciseId)) words.push(`as ${kind}`);
  if (note !== undefined && !isNamedTransition) words.push(quoted(note));
  return words.join(' ');
}
