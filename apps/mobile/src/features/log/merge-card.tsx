import { keepApart, mergeSessions, type MergeQuestion } from '@multisport/shared/merging';
import type { Session } from '@multisport/shared/records';
import { sessionDate } from '@multisport/shared/training';
import type { ReactNode } from 'react';
import { Button, Card, Column, Row, showUndo, Text } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { logText as t } from '@/i18n/en/log';
import { removeRecords, saveRecord, saveRecords, useSession, useUser } from '@/store';
import { SessionRow } from './session-row';

interface MergeCardProps {
  question: MergeQuestion;
  /** How many other pairs wait. */
  othersCount?: number;
  onMerged?: (merged: Session) => void;
}

export function MergeCard({ question, othersCount = 0, onMerged }: MergeCardProps): ReactNode {
  const user = useUser();
  const device = useSession(question.device.id);
  const own = useSession(question.own.id);
  if (!device || !own) return null;

  const merge = (): void => {
    const merged = mergeSessions(device, own, user);
    saveRecord('session', merged);
    removeRecords('session', [own.id]);
    showUndo(t('merged'), () => saveRecords('session', [device, own]));
    onMerged?.(merged);
  };
  const keepBoth = (): void => {
    saveRecord('session', keepApart(own, device.id));
    showUndo(t('keptBoth'), () => saveRecord('session', own));
  };

  return (
    <Card role="group" aria-label={t('mergeTitle')}>
      <Column gap="xs">
        <Text kind="label">{dateText(sessionDate(device, user.timeZone), 'EEE d MMM yyyy')}</Text>
        <Text kind="lead">{t('mergeTitle')}</Text>
        <Text kind="caption">
          {joinParts(t('mergeDetail'), othersCount && t('mergeMore', { count: othersCount }))}
        </Text>
      </Column>
      <Column gap="none">
        {[device, own].map((session) => (
          <SessionRow key={session.id} bare session={session} athlete={user} lead={t(session.source)} />
        ))}
      </Column>
      <Row>
        <Button grow label={t('keepBoth')} onPress={keepBoth} />
        <Button grow icon="call-merge" label={t('merge')} onPress={merge} />
      </Row>
    </Card>
  );
}
