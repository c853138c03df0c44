import { finishedWorkout, titleFromContent, withoutChangedBenchmark } from '@multisport/shared/editing';
import type { Athlete, PlannedWorkout, Program, Workout } from '@multisport/shared/records';
import type { LocalDate } from '@multisport/shared/units';
import { withExerciseCopies } from '@multisport/shared/workout';
import { router } from 'expo-router';
import { goBack, openTab, showToast } from '@/components/ui';
import { dayName, scheduleWorkouts, workoutTitle } from '@/features/workout-view';
import { builderText as t } from '@/i18n/en/builder';
import { newId } from '@/platform/ids';
import { currentUser, saveRecord } from '@/store';
import { ownExercises, type Editor } from './editor';
import { giveBack, type Loan } from './loans';

/** What Save is for. With none of these it makes a new template. */
export interface Purpose {
  templateId?: string;
  plan?: PlannedWorkout;
  inProgram?: { program: Program; index: number };
  date?: LocalDate;
  loan?: Loan;
}

export const titleFor = (workout: Workout, athlete: Athlete): string =>
  workout.title.trim() || (titleFromContent(workout, athlete) ?? workoutTitle(workout));

/** The workout as it would be saved, or else nothing and a word on what is missing. */
export function readyWorkout(editor: Editor): (Workout & { estDurationSec: number }) | undefined {
  const { athlete } = editor;
  const workout = finishedWorkout(
    withExerciseCopies(
      {
        ...withoutChangedBenchmark(editor.workout, editor.original),
        title: titleFor(editor.workout, athlete),
      },
      ownExercises(),
    ),
    athlete,
  );
  const hasProblems = editor.store.getState().problems.length > 0;
  if (hasProblems) editor.showText(true);
  if (hasProblems || workout.blocks.length === 0)
    return void showToast(t(hasProblems ? 'needsFixing' : 'needsStep'));
  return workout;
}

function saveTemplate(workout: Workout & { estDurationSec: number }, id = newId()): Workout {
  const template = { source: 'manual' as const, ...workout, id, ownerId: currentUser().id };
  saveRecord('workoutTemplate', template);
  return template;
}

/** What a person edits is theirs from then on, so an adaptation that they started from is not applied again. */
function savePlan(plan: PlannedWorkout, templateSnapshot: Workout): void {
  const { originalSnapshot, adaptedReason: _reason, proposal: _proposal, ...rest } = plan;
  const status = plan.status === 'skipped' ? 'skipped' : 'planned';
  saveRecord('plannedWorkout', {
    ...rest,
    status,
    templateSnapshot,
    ...(originalSnapshot && { adaptationDeclined: true }),
  });
}

interface Scheduling {
  date: LocalDate;
  today: LocalDate;
  alsoSave: boolean;
}

export function schedule(editor: Editor, purpose: Purpose, { date, today, alsoSave }: Scheduling): void {
  const workout = readyWorkout(editor);
  if (!workout) return;
  scheduleWorkouts([{ workout: alsoSave ? saveTemplate(workout, purpose.templateId) : workout, date }]);
  editor.forget();
  showToast(t('scheduled', { title: workout.title, day: dayName(date, today) }));
  if (date === purpose.date) goBack();
  else openTab({ pathname: '/calendar', params: { date } });
}

export function save(editor: Editor, purpose: Purpose, today: LocalDate): void {
  if (purpose.date) return schedule(editor, purpose, { date: purpose.date, today, alsoSave: false });
  const workout = readyWorkout(editor);
  if (!workout) return;
  editor.forget();
  if (purpose.loan) return giveBack(purpose.loan, workout);
  showToast(t('saved', { title: workout.title }));
  if (purpose.plan) {
    savePlan(purpose.plan, workout);
    return goBack();
  }
  if (purpose.inProgram) {
    const { program, index } = purpose.inProgram;
    const days = program.days.map((day, at) => (at === index ? { ...day, workout } : day));
    saveRecord('program', { ...program, days });
    // After a reload there is nothing to go back to.
    return router.dismissTo(`/program/${program.id}`);
  }
  const { id } = saveTemplate(workout, purpose.templateId);
  // Behind a copy lies its unchanged original, which would look as if the edits were lost.
  if (editor.key === 'copy') router.replace(`/template/${id}`);
  else goBack();
}
