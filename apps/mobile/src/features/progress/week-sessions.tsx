import { compareToPlan, workoutToCompare } from '@multisport/shared/review';
import { planCompletedBy } from '@multisport/shared/training';
import { durationQuantity, quantityText } from '@multisport/shared/units';
import { recordsSetIn, type Entry, type WeekBase } from '@multisport/shared/weeks';
import type { ReactNode } from 'react';
import { Item, ListSection, Tag } from '@/components/ui';
import { ADHERENCE_MARKS, adherenceName, sessionLine, sessionTitle } from '@/features/log';
import { joinParts, PlanStatusTag, SportIcon, workoutTitle } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { progressText as t } from '@/i18n/en/progress';
import { useViewer } from './viewer';

function DoneRow({ entry: { session, date } }: { entry: Entry }): ReactNode {
  const { log, onOpenSession } = useViewer();
  const plan = planCompletedBy(session.id, log.plans);
  // One leg of a triathlon cannot be judged against the whole plan.
  const workout = plan && !plan.legSessionIds && workoutToCompare(session, plan);
  const adherence = workout && compareToPlan(workout, session, log.athlete).adherence;
  const recordCount = recordsSetIn(session, log).length;
  return (
    <Item
      leading={<SportIcon sport={session.sport} />}
      title={sessionTitle(session)}
      detail={joinParts(
        dateText(date, 'EEE'),
        sessionLine(session, log.athlete) || quantityText(durationQuantity(session.durationSec)),
        recordCount && t('recordCount', { count: recordCount }),
      )}
      trailing={
        adherence ? (
          <Tag label={adherenceName(adherence)} tone={ADHERENCE_MARKS[adherence].tone} />
        ) : undefined
      }
      onPress={() => onOpenSession(session)}
    />
  );
}

export function WeekSessions({ week }: { week: WeekBase }): ReactNode {
  const { onOpenPlan } = useViewer();
  const open = week.planned.filter(({ plan }) => plan.status !== 'completed');
  return (
    <>
      <ListSection title={t('sessions')}>
        {week.done.map((entry) => (
          <DoneRow key={entry.session.id} entry={entry} />
        ))}
      </ListSection>
      <ListSection title={t('stillToDo')}>
        {open.map(({ plan, session, date }) => (
          <Item
            key={plan.id}
            leading={<SportIcon sport={session.sport} />}
            title={workoutTitle(session)}
            detail={joinParts(dateText(date, 'EEE'), quantityText(durationQuantity(session.durationSec)))}
            trailing={plan.status === 'planned' ? undefined : <PlanStatusTag status={plan.status} />}
            onPress={onOpenPlan && (() => onOpenPlan(plan))}
          />
        ))}
      </ListSection>
    </>
  );
}
