import type { Session } from '@multisport/shared/records';
import { durationQuantity, formatDistance, quantityText } from '@multisport/shared/units';
import { recordsSetIn, type WeekBase } from '@multisport/shared/weeks';
import type { ReactNode } from 'react';
import { Card, Item, Section, Tag } from '@/components/ui';
import { joinParts, PlanStatusTag, SportIcon, workoutTitle } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { progressText as t } from '@/i18n/en/progress';
import { useViewer } from './viewer';

export function WeekSessions({ week }: { week: WeekBase }): ReactNode {
  const { log, onOpenSession, onOpenPlan } = useViewer();
  const open = week.planned.filter(({ plan }) => plan.status !== 'completed');
  const totals = (session: Session): string =>
    joinParts(
      session.distanceM && formatDistance(session.distanceM, { ...session, units: log.athlete.units }),
      quantityText(durationQuantity(session.durationSec)),
    );
  return (
    <>
      {week.done.length > 0 && (
        <Section title={t('sessions')}>
          <Card flush>
            {week.done.map(({ session, date }) => (
              <Item
                key={session.id}
                leading={<SportIcon sport={session.sport} />}
                title={workoutTitle(session)}
                detail={joinParts(dateText(date, 'EEE'), totals(session))}
                trailing={
                  recordsSetIn(session, log).length > 0 ? (
                    <Tag label={t('record')} icon="trophy" tone="hyrox" />
                  ) : undefined
                }
                onPress={() => onOpenSession(session)}
              />
            ))}
          </Card>
        </Section>
      )}
      {open.length > 0 && (
        <Section title={t('stillToDo')}>
          <Card flush>
            {open.map(({ plan, session, date }) => (
              <Item
                key={plan.id}
                leading={<SportIcon sport={session.sport} />}
                title={workoutTitle(session)}
                detail={joinParts(dateText(date, 'EEE'), totals(session))}
                trailing={plan.status === 'planned' ? undefined : <PlanStatusTag status={plan.status} />}
                onPress={onOpenPlan && (() => onOpenPlan(plan))}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
