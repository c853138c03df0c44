import type { Athlete, Sport } from '../../records';
import { isEnduranceSport } from '../../workout';
import { RACES, type Race, type RaceId } from '../races';
import type { Unread } from './tidy';

const TRIATHLON = '(?:distance )?(?:tri|triathlon)';

/** Names that can only mean a race. The longer name of any pair comes first. */
const NAMED_RACES: readonly [RaceId, RegExp][] = [
  [
    'tri-half',
    new RegExp(`\\b(?:(?:ironman )?70\\.3|half (?:iron ?man|iron|im)|(?:half|middle) ${TRIATHLON})\\b`),
  ],
  ['tri-full', new RegExp(`\\b(?:140\\.6|iron ?man|(?:full|long|iron) ${TRIATHLON})\\b`)],
  ['tri-super-sprint', /\bsuper ?sprint\b/],
  ['tri-sprint', new RegExp(`\\bsprint (?:${TRIATHLON}|distance)\\b`)],
  ['tri-olympic', new RegExp(`\\b(?:olympic|oly|standard) (?:${TRIATHLON}|distance)\\b`)],
  ['run-50k', /\bultra(?: ?marathon)?\b/],
  [
    'run-half',
    /\b(?:(?:half|1\/2) ?marathon|13\.1(?: miles?)?|hm|(?<=(?:first|a|my|next|\d) )half(?! (?:an|as|the|of|sim\w*|hyrox)\b))\b/,
  ],
  ['run-marathon', /\b(?:marathon|26\.2(?: miles?)?)\b/],
  ['bike-100k', /\b(?:metric century|gran ?fondo|sportive)\b/],
  ['bike-100mi', /\bcentury\b/],
  ['run-5k', /\b(?:c25k|couch (?:to|2) 5 ?km?|park ?run)\b/],
];

export const takeNamedRace = (unread: Unread): RaceId | undefined =>
  NAMED_RACES.find(([, pattern]) => unread.take(pattern))?.[0];

/** The race of a sport whose distance is nearest, as a ratio. */
function nearestRace(sport: 'run' | 'bike' | 'swim', distanceM: number): RaceId {
  const gap = (race: Race): number =>
    race.sport === sport ? Math.abs(Math.log((race.legsM[sport] ?? 1) / distanceM)) : Infinity;
  return (Object.keys(RACES) as RaceId[]).reduce((best, id) =>
    gap(RACES[id]) < gap(RACES[best]) ? id : best,
  );
}

/** The race meant by a sport or a distance alone. */
export function impliedRace(
  sports: Sport[] | undefined,
  distanceM: number | undefined,
  athlete: Athlete,
): RaceId | undefined {
  if (sports?.includes('hyrox')) return 'hyrox-full';
  if (sports?.includes('triathlon')) return athlete.experience === 'beginner' ? 'tri-sprint' : 'tri-olympic';
  if (!distanceM) return undefined;
  return nearestRace(sports?.find(isEnduranceSport) ?? (distanceM > 60_000 ? 'bike' : 'run'), distanceM);
}

const USUAL_SEC_PER_M = { run: 0.33, bike: 0.13, swim: 1.2 };
const USUAL_HYROX_SEC = 5400;

export function usualFinishSec({ legsM }: Race): number {
  const legSec = (['swim', 'bike', 'run'] as const).map((leg) => (legsM[leg] ?? 0) * USUAL_SEC_PER_M[leg]);
  return legSec.reduce((sum, sec) => sum + sec) || USUAL_HYROX_SEC;
}

/** Said where an implied race is not exactly what was typed. */
export function raceNote(race: RaceId, distanceM: number | undefined): string[] {
  const { legsM, sport, name }: Race = RACES[race];
  const raceM = isEnduranceSport(sport) ? legsM[sport] : undefined;
  const isExact = sport === 'hyrox' || (raceM && distanceM && Math.abs(raceM / distanceM - 1) <= 0.02);
  return isExact ? [] : [`the race is planned as a ${name}`];
}
