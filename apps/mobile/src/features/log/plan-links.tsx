import type { PlannedWorkout, Session } from '@multisport/shared/records';
import { linkedTo, unlinked } from '@multisport/shared/training';
import type { ReactNode } from 'react';
import { Button, Card, Column, Item, Row, Sheet, showUndo, Text } from '@/components/ui';
import { dayName, SportIcon, workoutSizeText, workoutTitle } from '@/features/workout-view';
import { logText as t } from '@/i18n/en/log';
import { saveRecord, saveRecords, useToday, useUser } from '@/store';

function link(session: Session, plan: PlannedWorkout): void {
  saveRecord('session', linkedTo(session, plan.id));
  showUndo(t('linked', { title: workoutTitle(plan.templateSnapshot) }), () => saveRecord('session', session));
}

/** A triathlon's legs are unlinked together, or the rest of them would complete it still. */
export function unlink(sessions: readonly Session[]): void {
  saveRecords('session', sessions.map(unlinked));
  showUndo(t('unlinked'), () => saveRecords('session', sessions));
}

function usePlanLine(): (plan: PlannedWorkout) => string {
  const user = useUser();
  const today = useToday();
  return (plan) =>
    t('planLine', { day: dayName(plan.date, today), size: workoutSizeText(plan.templateSnapshot, user) });
}

export function NearMissCard({ session, plan }: { session: Session; plan: PlannedWorkout }): ReactNode {
  const planLine = usePlanLine();
  const question = t('nearMiss', { title: workoutTitle(plan.templateSnapshot) });
  return (
    <Card role="group" aria-label={question}>
      <Column gap="none">
        <Text kind="lead">{question}</Text>
        <Text kind="caption">{planLine(plan)}</Text>
      </Column>
      <Row>
        <Button grow label={t('notThis')} onPress={() => saveRecord('session', unlinked(session))} />
        <Button grow icon="link-variant" label={t('link')} onPress={() => link(session, plan)} />
      </Row>
    </Card>
  );
}

interface LinkSheetProps {
  session: Session;
  choices: readonly PlannedWorkout[];
  onClose: () => void;
}

export function LinkSheet({ session, choices, onClose }: LinkSheetProps): ReactNode {
  const planLine = usePlanLine();
  return (
    <Sheet title={t('linkTitle')} onClose={onClose}>
      <Column gap="none">
        {choices.length === 0 && <Text tone="softInk">{t('noPlans')}</Text>}
        {choices.map((plan) => (
          <Item
            key={plan.id}
            bare
            title={workoutTitle(plan.templateSnapshot)}
            detail={planLine(plan)}
            leading={<SportIcon sport={plan.templateSnapshot.sport} />}
            onPress={() => {
              onClose();
              link(session, plan);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
