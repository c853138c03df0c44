import { RACES, type Race, type RaceId } from '../races';
import type { Unread } from './tidy';

const TRIATHLON = '(?:distance )?(?:tri|triathlon)';

/** Names that can only mean a race. The longer name of any pair comes first. */
const NAMED_RACES: readonly [RaceId, RegExp][] = [
  ['halfTriathlon', new RegExp(`\\b(?:(?:ironman )?70\\.3|half (?:iron ?man|iron|im)|(?:half|middle) ${TRIATHLON})\\b`)],
  ['fullTriathlon', new RegExp(`\\b(?:140\\.6|iron ?man|(?:full|long|iron) ${TRIATHLON})\\b`)],
  ['superSprint', /\bsuper ?sprint\b/],
  ['sprint', new RegExp(`\\bsprint (?:${TRIATHLON}|distance)\\b`)],
  ['olympic', new RegExp(`\\b(?:olympic|oly|standard) (?:${TRIATHLON}|distance)\\b`)],
  ['ultra', /\bultra(?: ?marathon)?\b/],
  ['halfMarathon', /\b(?:(?:half|1\/2) ?marathon|13\.1(?: miles?)?|hm|(?<=(?:first|a|my|next|\d) )half(?! (?:an|as|the|of|sim\w*|hyrox)\b))\b/],
  ['marathon', /\b(?:marathon|26\.2(?: miles?)?)\b/],
  ['ride100k', /\b(?:metric century|gran ?fondo|sportive)\b/],
  ['century', /\bcentury\b/],
  ['5k', /\b(?:c25k|couch (?:to|2) 5 ?km?|park ?run)\b/],
];

export const takeNamedRace = (unread: Unread): RaceId | undefined =>
  NAMED_RACES.find(([, pattern]) => unread.take(pattern))?.[0];

/** The race of a sport whose distance is nearest, as a ratio. */
export function nearestRace(sport: 'run' | 'bike' | 'swim', distanceM: number): RaceId {
  const gap = (race: Race): number =>
    race.sport === sport ? Math.abs(Math.log((race.legsM[sport] ?? 1) / distanceM)) : Infinity;
  return (Object.keys(RACES) as RaceId[]).reduce((best, id) => (gap(RACES[id]) < gap(RACES[best]) ? id : best));
}
