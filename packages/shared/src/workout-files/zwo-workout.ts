import type { Athlete, Step, Workout } from '../records';
import { roundTo } from '../units';
import { midpointOf, targetOf, typicalOn, ZONE_SCALES, zoneOfStep } from '../workout';
import { fileStepsOf, foldRepeats, type ExportLoss, type FileStep } from './file-steps';

/** Percent of FTP: what to hold, and the range that a warm-up climbs through. */
interface Power {
  hold: number;
  low: number;
  high: number;
}

/** XML has no way to write a control character. */
export const escapeXml = (text: string): string =>
  text
    .replace(/(?![\n\t])[\p{Cc}\ufffe\uffff]/gu, '')
    .replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

function element(name: string, attributes: Record<string, number | undefined>, message?: string): string {
  const stated = Object.entries(attributes).flatMap(([key, value]) =>
    value === undefined ? [] : `${key}="${value}"`,
  );
  const opening = `<${name} ${stated.join(' ')}`;
  if (!message) return `${opening}/>`;
  return `${opening}><textevent timeoffset="0" message="${escapeXml(message)}"/></${name}>`;
}

function powerOf(step: Step, athlete: Athlete, losses: Set<ExportLoss>): Power | undefined {
  const watts = targetOf(step, 'watts');
  if (watts && !athlete.ftpW) losses.add('wattsWithoutFtp');
  const target = targetOf(step, 'pctFtp') ?? (athlete.ftpW ? watts : undefined);
  if (target) {
    const percent = target === watts ? 100 / (athlete.ftpW ?? 0) : 1;
    const { low, high = low } = target;
    if (high !== low && step.role !== 'warmup' && step.role !== 'cooldown') losses.add('ranges');
    return { hold: midpointOf(target) * percent, low: low * percent, high: high * percent };
  }
  if (step.targets?.some(({ metric }) => metric !== 'cadence' && metric !== 'watts')) losses.add('notPower');
  const isEasy = step.kind === 'rest' || step.role === 'recovery';
  const zone = zoneOfStep(step, athlete) ?? (isEasy ? 1 : undefined);
  const { edges } = ZONE_SCALES.pctFtp;
  return zone && { hold: typicalOn('pctFtp', zone), low: edges[zone - 1] ?? edges[0], high: edges[zone] };
}

const share = (percent: number): number => roundTo(percent / 100, 4);

function cadenceOf({ step }: FileStep): number | undefined {
  const cadence = targetOf(step, 'cadence');
  return cadence && Math.round(midpointOf(cadence));
}

const messageOf = ({ name, step }: FileStep): string => [name, step.note].filter(Boolean).join(': ');

function stepElement(fileStep: FileStep, power: Power | undefined): string {
  const write = (name: string, attributes: Record<string, number>): string =>
    element(
      name,
      { Duration: fileStep.durationSec, ...attributes, Cadence: cadenceOf(fileStep) },
      messageOf(fileStep),
    );
  if (!power) return write('FreeRide', {});
  // ZWO ramps from PowerLow to PowerHigh, whichever is the larger.
  if (fileStep.step.role === 'warmup')
    return write('Warmup', { PowerLow: share(power.low), PowerHigh: share(power.high) });
  if (fileStep.step.role === 'cooldown')
    return write('Cooldown', { PowerLow: share(power.high), PowerHigh: share(power.low) });
  return write('SteadyState', { Power: share(power.hold) });
}

export function zwoWorkout(workout: Workout, athlete: Athlete, losses: Set<ExportLoss>): string {
  const steps = fileStepsOf(workout, athlete, losses);
  if (steps.some(({ step }) => step.open || !step.durationSec)) losses.add('estimatedTime');

  const elements = foldRepeats(steps, 2).flatMap(({ count, steps: pattern }) => {
    const powers = pattern.map(({ step }) => powerOf(step, athlete, losses));
    const [[on, off], [onPower, offPower]] = [pattern, powers];
    if (!on || !off || !onPower || !offPower || messageOf(off)) {
      const once = pattern.map((step, index) => stepElement(step, powers[index]));
      return Array.from({ length: count }, () => once).flat();
    }
    const attributes = {
      Repeat: count,
      OnDuration: on.durationSec,
      OffDuration: off.durationSec,
      OnPower: share(onPower.hold),
      OffPower: share(offPower.hold),
      Cadence: cadenceOf(on),
      CadenceResting: cadenceOf(off),
    };
    return element('IntervalsT', attributes, messageOf(on));
  });

  return [
    '<workout_file>',
    `  <name>${escapeXml(workout.title)}</name>`,
    `  <description>${escapeXml(workout.note ?? '')}</description>`,
    '  <sportType>bike</sportType>',
    '  <workout>',
    ...elements.map((line) => `    ${line}`),
    '  </workout>',
    '</workout_file>\n',
  ].join('\n');
}
