import type { Sport } from '@multisport/shared/records';

/** The first that matches wins, so "hiit cycling" is a ride and "motorcycling" is not. */
const SPORT_WORDS: [RegExp, Sport][] = [
  [/motor|horse/, 'functional'],
  [/triathlon|duathlon|multi ?sport/, 'triathlon'],
  [/hyrox/, 'hyrox'],
  [/cross ?fit/, 'crossfit'],
  [/swim/, 'swim'],
  [/run|jog/, 'run'],
  [/cycl|bik(e|ing)|ride|\bspin|mtb/, 'bike'],
  [/strength|weight|lifting|\bgym\b/, 'gym'],
  [
    /walk|hik|trek|row|ski|snow|skat|yoga|pilates|cardio|hiit|ellip|stair|climb|paddl|kayak|canoe|surf|golf|workout|training|functional|fitness/,
    'functional',
  ],
];

/** The sport that a device's or a platform's word for an activity stands for, if the word is known. */
export function sportNamed(activityType: string | undefined): Sport | undefined {
  const words = activityType?.toLowerCase().replaceAll('_', ' ') ?? '';
  return SPORT_WORDS.find(([pattern]) => pattern.test(words))?.[1];
}

/** What formats write when they know no sport. */
export const namesNoSport = (activityType: string | undefined): boolean =>
  /^\s*(other|generic|unknown|uncategori[sz]ed|all|\d*)\s*$/i.test(activityType ?? '');
