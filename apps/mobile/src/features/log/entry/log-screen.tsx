import { sessionToConfirm, unwrittenSession } from '@multisport/shared/logbook';
import { dateField, sportField, type PlannedWorkout } from '@multisport/shared/records';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { NotFound } from '@/components/ui';
import { commonText } from '@/i18n';
import { logText as t } from '@/i18n/en/log';
import { newId } from '@/platform/ids';
import { usePlan, useSession, useToday, useUser } from '@/store';
import { EntryScreen } from './entry-screen';

type Params = Partial<Record<'planId' | 'sessionId' | 'date' | 'sport', string>>;

function EditSession({ id }: { id: string }): ReactNode {
  const session = useSession(id);
  if (session === null) return <NotFound text={commonText('sessionGone')} />;
  return session && <EntryScreen title={t('edit')} base={session} isStored draftKey={`log.session.${id}`} />;
}

function ConfirmPlan({ plan }: { plan: PlannedWorkout }): ReactNode {
  const user = useUser();
  const today = useToday();
  const [base] = useState(() => sessionToConfirm(newId(), plan, user, today));
  const [completedBy] = useState(plan.sessionId);
  // A second Session would count the workout twice.
  if (completedBy) return <Redirect href={`/session/${completedBy}`} />;
  return <EntryScreen title={t('logAsDone')} base={base} isStored={false} draftKey={`log.plan.${plan.id}`} />;
}

function LogAsDone({ id }: { id: string }): ReactNode {
  const plan = usePlan(id);
  if (plan === null) return <NotFound text={t('planGone')} />;
  return plan && <ConfirmPlan plan={plan} />;
}

function NewSession({ date, sport }: Params): ReactNode {
  const user = useUser();
  const today = useToday();
  const [base] = useState(() => {
    const day = dateField.safeParse(date).data ?? today;
    return unwrittenSession(
      newId(),
      user,
      sportField.safeParse(sport).data ?? user.sports[0] ?? 'run',
      day < today ? day : today,
    );
  });
  return (
    <EntryScreen
      title={t('log')}
      base={base}
      isStored={false}
      draftKey={`log.new.${date ?? ''}.${sport ?? ''}`}
    />
  );
}

export function LogScreen(): ReactNode {
  const { sessionId, planId, date, sport } = useLocalSearchParams<Params>();
  if (sessionId) return <EditSession key={sessionId} id={sessionId} />;
  return planId ? <LogAsDone key={planId} id={planId} /> : <NewSession date={date} sport={sport} />;
}
