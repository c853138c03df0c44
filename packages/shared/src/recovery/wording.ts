import { durationQuantity, quantityText } from '../units';
import type { Readiness } from './readiness';
import { readinessBand } from './score';

/** The inputs of the score as one sentence, for a reason or a chat reply. */
export function readinessSentence({ score, terms, hrv, sleep, load }: Readiness): string {
  const facts = [
    terms.hrv !== null &&
      hrv?.usualMs &&
      `HRV ${Math.round(hrv.value)} ms against a usual ${Math.round(hrv.usualMs)}`,
    sleep && `${quantityText(durationQuantity(sleep.value * 60))} of sleep`,
    load && `the week's load at ${Math.round((100 * load.acute) / load.chronic)}% of the month's`,
  ];
  return `Readiness is ${score}: ${facts.filter(Boolean).join(', ')}.`;
}

export function adaptationReason(readiness: Readiness): string {
  const isLow = readinessBand(readiness.score ?? 0) === 'low';
  return `${readinessSentence(readiness)} ${isLow ? 'An easier day helps recovery.' : 'There is room for a little more load.'}`;
}
