import type { ChatMessage, PlannedWorkout } from '../records';
import { shiftDate, type LocalDate } from '../units';
import { briefSchema } from './brief';

/**
 * The athlete's own open workouts that a new week or plan makes obsolete: a sport that it was asked to leave out,
 * and, under a plan of several weeks, what the AI coach wrote before. Never a coach's.
 */
export function replacedBy(
  { plan, cards, brief }: Pick<ChatMessage, 'plan' | 'cards' | 'brief'>,
  planned: readonly PlannedWorkout[],
  today: LocalDate,
): PlannedWorkout[] {
  const [first, last] = [plan?.weeks[0], plan?.weeks.at(-1)];
  if (!first || !last) return [];
  const avoided = briefSchema.safeParse(brief).data?.avoidSports ?? [];
  const ownIds = new Set(cards.map(({ id }) => id));
  return planned.filter(({ date, status, assignedBy, templateSnapshot: { id, sport, source } }) => {
    const isOpen = !assignedBy && (status === 'planned' || status === 'adapted') && !(id && ownIds.has(id));
    const isWithin = date >= today && date >= first.start && date < shiftDate(last.start, 7);
    return isOpen && isWithin && (avoided.includes(sport) || (first !== last && source === 'ai'));
  });
}
