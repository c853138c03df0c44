import type { ReviewEntry } from '@multisport/shared/coaching';
import type { PlannedWorkout, Session } from '@multisport/shared/records';
import { linkChoices, planCompletedBy, sessionDate, sessionIdsOf } from '@multisport/shared/training';
import { showToast, type MenuEntry } from '@/components/ui';
import { sessionLine, sessionTitle } from '@/features/log';
import { joinParts, SPORT_ICONS, workoutTitle } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import { describeApiError } from '@/store';
import { changeAthlete } from '../data/cache';
import type { AthleteLog } from '../data/queries';
import { amountOf } from '../workout-wording';

/** The ways to put a link right: another plan for the Session or none, or a Session for the plan. */
export function linkEntries(
  { plan, session }: ReviewEntry,
  { athlete, plans, sessions }: AthleteLog,
): MenuEntry[] {
  const link = (sessionIds: string[], plannedWorkoutId: string | null) => (): void =>
    void Promise.all(
      sessionIds.map((id) => changeAthlete('PUT', athlete.id, `/sessions/${id}/link`, { plannedWorkoutId })),
    ).then(
      () => showToast(t('linkFixed')),
      (error: unknown) => showToast(describeApiError(error).message),
    );
  const toPlan = (done: Session, { id, date, templateSnapshot: workout }: PlannedWorkout): MenuEntry => ({
    icon: SPORT_ICONS[workout.sport],
    iconTone: workout.sport,
    title: joinParts(workoutTitle(workout), dateText(date)),
    detail: amountOf(workout, athlete),
    onPress: link([done.id], id),
  });

  if (session) {
    const others = linkChoices(session, plans, athlete).map((choice) => toPlan(session, choice));
    if (!plan) return others;
    const title = t('unlink', { title: workoutTitle(plan.templateSnapshot) });
    return [{ icon: 'link-variant-off', title, onPress: link(sessionIdsOf(plan), null) }, ...others];
  }
  if (!plan) return [];
  return sessions
    .filter((done) => !planCompletedBy(done.id, plans) && linkChoices(done, [plan], athlete).length > 0)
    .map((done) => ({
      icon: SPORT_ICONS[done.sport],
      iconTone: done.sport,
      title: joinParts(sessionTitle(done), dateText(sessionDate(done, athlete.timeZone))),
      detail: sessionLine(done, athlete),
      onPress: link([done.id], plan.id),
    }));
}
