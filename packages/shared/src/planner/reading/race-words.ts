import { RACES, type Race, type RaceId } from '../races';
import type { Unread } from './tidy';

const TRIATHLON = '(?:distance )?(?:tri|triathlon)';

/** Names that can only mean a race. The longer name of any pair comes first. */
const NAMED_RACES: readonly [RaceId, RegExp][] = [
  ['tri-half', new RegExp(`\\b(?:(?:ironman )?70\\.3|half (?:iron ?man|iron|im)|(?:half|middle) ${TRIATHLON})\\b`)],
  ['tri-full', new RegExp(`\\b(?:140\\.6|iron ?man|(?:full|long|iron) ${TRIATHLON})\\b`)],
  ['tri-super-sprint', /\bsuper ?sprint\b/],
  ['tri-sprint', new RegExp(`\\bsprint (?:${TRIATHLON}|distance)\\b`)],
  ['tri-olympic', new RegExp(`\\b(?:olympic|oly|standard) (?:${TRIATHLON}|distance)\\b`)],
  ['run-50k', /\bultra(?: ?marathon)?\b/],
  ['run-half', /\b(?:(?:half|1\/2) ?marathon|13\.1(?: miles?)?|hm|(?<=(?:first|a|my|next|\d) )half(?! (?:an|as|the|of|sim\w*|hyrox)\b))\b/],
  ['run-marathon', /\b(?:marathon|26\.2(?: miles?)?)\b/],
  ['bike-100k', /\b(?:metric century|gran ?fondo|sportive)\b/],
  ['bike-100mi', /\bcentury\b/],
  ['run-5k', /\b(?:c25k|couch (?:to|2) 5 ?km?|park ?run)\b/],
];

export const takeNamedRace = (unread: Unread): RaceId | undefined =>
  NAMED_RACES.find(([, pattern]) => unread.take(pattern))?.[0];

/** The race of a sport whose distance is nearest, as a ratio. */
export function nearestRace(sport: 'run' | 'bike' | 'swim', distanceM: number): RaceId {
  const gap = (race: Race): number =>
    race.sport === sport ? Math.abs(Math.log((race.legsM[sport] ?? 1) / distanceM)) : Infinity;
  return (Object.keys(RACES) as RaceId[]).reduce((best, id) => (gap(RACES[id]) < gap(RACES[best]) ? id : best));
}
