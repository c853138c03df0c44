import type {
  Athlete,
  ChatCard,
  ChatMessage,
  PlannedWorkout,
  PlanOutline,
  Program,
  User,
  Workout,
} from '@multisport/shared/records';
import { daysBetween, shiftDate, type LocalDate } from '@multisport/shared/units';
import { router } from 'expo-router';
import { showToast, showUndo } from '@/components/ui';
import { saveAsNewTemplate, scheduleWorkouts } from '@/features/workout-view';
import { assistantText as t } from '@/i18n/en/assistant';
import { newId } from '@/platform/ids';
import { currentUser, removeRecords, saveRecord, saveRecords, usePlans, useToday } from '@/store';

const RECENT_DAYS = 28;
export const AHEAD_DAYS = 400;

export const workoutOf = ({ date: _date, overloadNotes: _notes, ...workout }: ChatCard): Workout => workout;

/** Whose targets a reply's cards show: the user's, or those of the athlete that a coach asked about. */
export const readerOf = ({ athlete }: ChatMessage, user: User): Athlete =>
  athlete ? { ...athlete, units: user.units } : user;

/** The calendar as far as a card can reach. A saved card is known by its id, which its plan keeps. */
export function useCalendar(): readonly PlannedWorkout[] {
  const today = useToday();
  return usePlans(shiftDate(today, -RECENT_DAYS), shiftDate(today, AHEAD_DAYS)) ?? [];
}

export const savedAs = ({ id }: ChatCard, calendar: readonly PlannedWorkout[]): PlannedWorkout | undefined =>
  id === undefined ? undefined : calendar.find(({ templateSnapshot }) => templateSnapshot.id === id);

/** A card whose day has passed is for today. */
export const dayOf = ({ date }: ChatCard, today: LocalDate): LocalDate =>
  date && date > today ? date : today;

interface Saving {
  program?: Pick<PlannedWorkout, 'programId' | 'programTitle'>;
  replaced?: readonly PlannedWorkout[];
}

export function saveToCalendar(
  cards: readonly ChatCard[],
  today: LocalDate,
  { program, replaced = [] }: Saving = {},
): void {
  removeRecords(
    'plannedWorkout',
    replaced.map(({ id }) => id),
  );
  const added = scheduleWorkouts(
    cards.map((card) => ({ workout: workoutOf(card), date: dayOf(card, today), ...program })),
  );
  showUndo(t('saved', { count: added.length }), () => {
    removeRecords(
      'plannedWorkout',
      added.map(({ id }) => id),
    );
    saveRecords('plannedWorkout', replaced);
  });
}

export function keepAsTemplate(workout: Workout): void {
  const { id } = saveAsNewTemplate(workout);
  showToast(t('templateSaved'), { label: t('open'), onPress: () => router.push(`/template/${id}`) });
}

export function programOf(plan: PlanOutline, cards: readonly ChatCard[]): Pick<Program, 'title' | 'days'> {
  const firstDay = plan.weeks[0]?.start ?? '';
  const days = cards.map((card) => ({
    dayOffset: Math.max(0, daysBetween(firstDay, card.date ?? firstDay)),
    workout: { ...workoutOf(card), id: undefined },
  }));
  return { title: plan.title, days };
}

export function saveAsProgram(program: Pick<Program, 'title' | 'days'>): void {
  const id = newId();
  saveRecord('program', { ...program, id, ownerId: currentUser().id });
  showToast(t('programSaved'), { label: t('open'), onPress: () => router.push(`/program/${id}`) });
}
