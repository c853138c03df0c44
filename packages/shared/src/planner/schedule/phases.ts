import type { PlanPhase } from '../../records';

export interface PlanWeek {
  phase: PlanPhase;
  /** How many building weeks came before. A lighter week or a taper keeps the last one's. */
  stage: number;
  /** The share of that stage's volume that is done. */
  share: number;
}

const LIGHTER_EVERY = 4;
const LIGHTER_SHARE = 0.7;
const TAPERS = [[], [0.5], [0.7, 0.4], [0.75, 0.55, 0.35], [0.8, 0.65, 0.5, 0.35]];
const BASE_SHARE = 0.35;
const PEAK_WEEKS = 3;

export const isBuilding = ({ share }: PlanWeek): boolean => share === 1;

/** Three weeks up and one lighter, then the taper. `taperWeeks` is 0 without a race. */
export function phasesOf(weeks: number, taperWeeks: number): PlanWeek[] {
  const taper = (TAPERS[taperWeeks] ?? []).slice(-Math.max(1, Math.ceil(weeks / 2)));
  const buildWeeks = weeks - taper.length;
  let stage = -1;
  const build = Array.from({ length: buildWeeks }, (_, index): PlanWeek => {
    const leadsIntoTaper = taper.length > 0 && index === buildWeeks - 1;
    if ((index + 1) % LIGHTER_EVERY === 0 && !leadsIntoTaper)
      return { phase: 'lighter', stage, share: LIGHTER_SHARE };
    const isPeak = taper.length > 0 && index >= Math.max(buildWeeks - PEAK_WEEKS, buildWeeks * 0.6);
    return {
      phase: isPeak ? 'peak' : index < Math.floor(buildWeeks * BASE_SHARE) ? 'base' : 'build',
      stage: ++stage,
      share: 1,
    };
  });
  return [
    ...build,
    ...taper.map((share, index): PlanWeek => ({
      phase: index === taper.length - 1 ? 'race' : 'taper',
      stage: Math.max(0, stage),
      share,
    })),
  ];
}
