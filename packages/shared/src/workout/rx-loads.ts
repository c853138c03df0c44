import type { Step, Units } from '../records';
import { loadToKg, loadUnitOf } from '../units';

type Pair = readonly [men: number, women: number];

/** The same Rx as whiteboards write it in each unit. They are not exact conversions. */
const CUSTOMARY: readonly { lb: Pair; kg: Pair }[] = [
  { lb: [14, 9], kg: [6, 4] },
  { lb: [20, 14], kg: [9, 6] },
  { lb: [35, 26], kg: [16, 12] },
  { lb: [45, 35], kg: [20, 15] },
  { lb: [50, 35], kg: [22.5, 15] },
  { lb: [53, 35], kg: [24, 16] },
  { lb: [70, 53], kg: [32, 24] },
  { lb: [75, 55], kg: [34, 25] },
  { lb: [95, 65], kg: [43, 29] },
  { lb: [115, 75], kg: [52, 34] },
  { lb: [135, 95], kg: [61, 43] },
  { lb: [155, 105], kg: [70, 48] },
  { lb: [185, 125], kg: [84, 57] },
  { lb: [225, 155], kg: [102, 70] },
];

/** A step with a customary Rx, as someone who counts in these units loads it. HYROX's, with Pro loads, stay exact. */
export function withRxIn(step: Step, units: Units | undefined): Step {
  const { loadKgBy, loadUnit: _written, ...rest } = step;
  if (!units || !loadKgBy || loadKgBy.menPro || step.loadKg !== loadKgBy.men) return step;
  const unit = loadUnitOf(units);
  const otherUnit = unit === 'kg' ? 'lb' : 'kg';
  const rx = CUSTOMARY.find(
    ({ [otherUnit]: [men, women] }) =>
      loadToKg(men, otherUnit) === loadKgBy.men && loadToKg(women, otherUnit) === loadKgBy.women,
  );
  if (!rx) return step;
  const [men, women] = rx[unit].map((load) => loadToKg(load, unit));
  return { ...rest, loadKg: men, loadKgBy: { men, women }, ...(unit === 'lb' && { loadUnit: unit }) };
}
