const CLOCK_STEPS_SEC = [1, 2, 5, 10, 15, 30, 60, 120, 180, 300, 600, 900, 1800];
const HOUR_SEC = 3600;
const MOST_SECTIONS = 3;

/** `clock` is for seconds, whose round numbers are 15, 30 and 60. `whole` never steps by less than 1. */
export type Ticks = 'decimal' | 'whole' | 'clock';

function roundStep(least: number, ticks: Ticks): number {
  if (ticks === 'clock')
    return CLOCK_STEPS_SEC.find((step) => step >= least) ?? HOUR_SEC * roundStep(least / HOUR_SEC, 'whole');
  const power = 10 ** Math.floor(Math.log10(least));
  return Math.max(
    ticks === 'whole' ? 1 : 0.1,
    power * ([1, 2, 5].find((factor) => factor * power >= least) ?? 10),
  );
}

/** Round values from at or below `low` to at or above `high`: at least two, so that one reading has an axis too. */
export function ticksBetween(low: number, high: number, ticks: Ticks = 'decimal'): number[] {
  const margin = high > low ? 0 : Math.abs(high) * 0.02 || 1;
  const [from, to] = [low === 0 ? 0 : low - margin, high + margin];
  const step = roundStep((to - from) / MOST_SECTIONS, ticks);
  const first = Math.floor(from / step + 1e-9);
  const count = Math.max(2, Math.ceil(to / step - 1e-9) - first + 1);
  return Array.from({ length: count }, (_, index) => Number(((first + index) * step).toPrecision(12)));
}
