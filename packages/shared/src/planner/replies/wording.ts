import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Equipment } from '../../exercises';
import type { ChatCard, PlanOutline, Sport } from '../../records';
import { daysBetween, type LocalDate } from '../../units';
import type { Brief } from '../brief';

export interface Reply {
  /** Plain text, in paragraphs. */
  text: string;
  cards: ChatCard[];
  plan?: PlanOutline;
  choices: string[];
  brief?: Brief;
}

export const said = (paragraphs: (string | false | undefined)[], choices: string[] = []): Reply => ({
  text: paragraphs.filter(Boolean).join('\n\n'),
  cards: [],
  choices,
});

export const SPORT_WORDS: Record<Sport, { activity: string; workout: string }> = {
  gym: { activity: 'strength', workout: 'strength workout' },
  run: { activity: 'running', workout: 'run' },
  bike: { activity: 'cycling', workout: 'ride' },
  swim: { activity: 'swimming', workout: 'swim' },
  crossfit: { activity: 'CrossFit', workout: 'CrossFit workout' },
  hyrox: { activity: 'HYROX', workout: 'HYROX workout' },
  functional: { activity: 'functional training', workout: 'functional workout' },
  triathlon: { activity: 'triathlon', workout: 'brick' },
};

export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const listed = (items: readonly string[]): string =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : (items[0] ?? '');

export const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const bullets = (lines: readonly string[]): string => lines.map((line) => `• ${line}`).join('\n');

export function timeWords(minutes: number): string {
  const whole = Math.round(minutes);
  if (whole < 100) return `${whole} min`;
  return whole % 60 === 0 ? `${whole / 60} h` : `${Math.floor(whole / 60)} h ${whole % 60} min`;
}

export function dayWords(date: LocalDate, today: LocalDate): string {
  return { 0: 'today', 1: 'tomorrow' }[daysBetween(today, date)] ?? format(parseISO(date), 'EEEE d MMMM');
}

export const assumed = (assumptions: (string | false | undefined)[]): string | false => {
  const made = assumptions.filter((line) => typeof line === 'string');
  return made.length > 0 && `I assumed:\n${bullets(made.map(capitalized))}`;
};

/** Opens a reply with the words of the request that it does not follow. */
export function admitting(unused: readonly string[], reply: Reply): Reply {
  if (unused.length === 0 || reply.cards.length === 0) return reply;
  const quotes = listed(unused.map((words) => `“${words}”`));
  return {
    ...reply,
    text: `I could not use ${quotes}, so this does not allow for that. Say it another way, or edit the result.\n\n${reply.text}`,
  };
}

const STEM_WORDS: Record<string, string> = {
  under: 'skipping',
  romanian: 'Romanian deadlift',
  overhead: 'overhead work',
};

export const avoidedWords = ({ avoid = [] }: Brief): string | false =>
  avoid.length > 0 &&
  `Left out in every form: ${listed(avoid.map((stem) => STEM_WORDS[stem] ?? stem.replace(/-/g, ' ').trim()))}.`;

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const restDayWords = ({ restDays = [] }: Brief): string | false =>
  restDays.length > 0 && `Kept free: ${listed(restDays.map((day) => WEEKDAYS[day] ?? ''))}.`;

const EQUIPMENT_WORDS: Partial<Record<Equipment, string>> = {
  dumbbell: 'dumbbells',
  kettlebell: 'kettlebells',
  cable: 'cables',
  machine: 'machines',
  band: 'bands',
  rings: 'rings',
  'dip-bars': 'dip bars',
  'pull-up-bar': 'a pull-up bar',
  'ab-wheel': 'an ab wheel',
  erg: 'an erg',
};

export function equipmentWords(equipment: readonly Equipment[]): string {
  const items = equipment.filter((item) => item !== 'bodyweight');
  return items.length > 0
    ? `only ${listed(items.map((item) => EQUIPMENT_WORDS[item] ?? `a ${item.replace('-', ' ')}`))}`
    : 'no equipment';
}
