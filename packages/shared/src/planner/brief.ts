import { z } from 'zod';
import { EQUIPMENT } from '../exercises';
import {
  AIMS,
  dateField,
  EXPERIENCE_LEVELS,
  numberField,
  sportField,
  textField,
  wholeField,
} from '../records';
import { RACE_IDS } from './races';

export const FOCUSES = [
  'full',
  'upper',
  'lower',
  'push',
  'pull',
  'chest',
  'back',
  'shoulders',
  'arms',
  'glutes',
  'core',
  'mobility',
] as const;
export type Focus = (typeof FOCUSES)[number];

const STYLES = [
  'recovery',
  'easy',
  'long',
  'tempo',
  'threshold',
  'intervals',
  'hills',
  'technique',
  'test',
  'brick',
  'amrap',
  'emom',
  'forTime',
  'tabata',
  'stations',
  'simulation',
  'walk',
  'row',
] as const;
export type Style = (typeof STYLES)[number];

export const PLAN_WEEKS_MAX = 52;
export const MINUTES_RANGE = { min: 10, max: 360 } as const;

const weekday = wholeField(0, 6);
const minutes = wholeField(MINUTES_RANGE.min, MINUTES_RANGE.max);
const equipment = z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length);

/**
 * What was asked for, and nothing that was not. It is read from a message or filled in by a language model,
 * and kept with the reply so that "make it shorter" has something to change.
 */
export const briefSchema = z
  .object({
    scope: z.enum(['workout', 'week', 'plan']),
    sports: z.array(sportField).max(8),
    avoidSports: z.array(sportField).max(8),
    minutes: minutes.describe('The time available for each workout.'),
    longMinutes: minutes.describe('The time available for a long weekend workout.'),
    weeklyMinutes: wholeField(20, 1800),
    distanceM: numberField(100, 300_000).describe('For a single run, ride or swim.'),
    repeats: z.object({
      count: wholeField(1, 50),
      distanceM: numberField(25, 20_000).optional(),
      durationSec: wholeField(10, 3600).optional(),
      recoverySec: wholeField(5, 900).optional(),
    }),
    daysPerWeek: wholeField(1, 7),
    daysBySport: z.partialRecord(sportField, wholeField(1, 7)),
    weekdays: z.array(weekday).max(7).describe('Days to train on; 0 is Sunday.'),
    restDays: z.array(weekday).max(7),
    sportDays: z.array(z.object({ weekday, sport: sportField })).max(7),
    longDay: weekday,
    weeks: wholeField(1, PLAN_WEEKS_MAX),
    date: dateField.describe('The day of a workout, or the first day of a week or plan.'),
    race: z.enum(RACE_IDS),
    raceDate: dateField,
    goalSec: wholeField(600, 20 * 3600).describe('The finish time aimed for.'),
    firstTime: z.boolean().describe('The athlete has not done this race before.'),
    fromScratch: z.boolean().describe('The athlete cannot yet run without walking.'),
    currentWeeklyM: numberField(1000, 1_000_000).describe('What they say they already do in a week.'),
    equipment: equipment.describe('Everything that is at hand.'),
    missingEquipment: equipment,
    focus: z.array(z.enum(FOCUSES)).max(4),
    avoidFocus: z.array(z.enum(FOCUSES)).max(4),
    style: z.enum(STYLES),
    avoidStyles: z.array(z.enum(STYLES)).max(STYLES.length),
    pool: z.object({ length: wholeField(10, 100), unit: z.enum(['m', 'yd']) }),
    include: z.array(textField(80)).max(8).describe('Exercise ids to use.'),
    avoid: z
      .array(textField(40))
      .max(20)
      .describe('Words such as "burpee"; exercises with one in their id are left out.'),
    effort: wholeField(-2, 2).describe('Easier below 0, harder above.'),
    experience: z.enum(EXPERIENCE_LEVELS),
    aim: z.enum(AIMS),
    variant: wholeField(0, 1000).describe('Another number gives another version.'),
  })
  .partial();
export type Brief = z.infer<typeof briefSchema>;
