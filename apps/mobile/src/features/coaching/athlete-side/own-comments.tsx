import { isCoachEditable, openMoveRequests, threadOf } from '@multisport/shared/coaching';
import { LIMITS, type Comment, type PlannedWorkout } from '@multisport/shared/records';
import { datesFrom, shiftDate, type LocalDate } from '@multisport/shared/units';
import { useState, type ReactNode } from 'react';
import { Button, Card, Notice, Section, showToast, TextField } from '@/components/ui';
import { DateSheet, dayName } from '@/features/workout-view';
import { coachedText as t } from '@/i18n/en/coached';
import { newId } from '@/platform/ids';
import { currentUser, saveRecord, useRecords, useToday, useUser } from '@/store';
import { CommentThread } from '../comment-thread';
import { useOwnCoach } from '../links';
import { changeText } from './change-wording';

const NEAR_DAYS = 3;

function saveComment(fields: Omit<Comment, 'athleteId' | 'authorId' | 'createdAt'>): void {
  const { id } = currentUser();
  saveRecord('comment', { ...fields, athleteId: id, authorId: id, createdAt: new Date().toISOString() });
}

function AskToMove({ plan }: { plan: PlannedWorkout }): ReactNode {
  const today = useToday();
  const [isAsking, setAsking] = useState(false);
  const [reason, setReason] = useState('');
  const [waiting] = openMoveRequests(useRecords('comment'), [plan], today);
  const earliest = shiftDate(plan.date, -NEAR_DAYS);
  const days = datesFrom(earliest > today ? earliest : today, 2 * NEAR_DAYS + 1).filter(
    (day) => day !== plan.date,
  );

  const ask = (moveTo: LocalDate): void => {
    if (moveTo < today || moveTo === plan.date) return showToast(t('chooseAnotherDay'));
    saveComment({ id: newId(), plannedWorkoutId: plan.id, moveTo, text: reason.trim() || t('moveAsk') });
    setReason('');
  };

  return (
    <>
      {waiting && (
        <Notice icon="clock-outline" text={t('moveWaiting', { day: dayName(waiting.moveTo, today) })} />
      )}
      <Button icon="calendar-arrow-right" label={t('askToMove')} onPress={() => setAsking(true)} />
      {isAsking && (
        <DateSheet
          title={t('askToMove')}
          confirmLabel={t('ask')}
          initial={days[0]}
          days={days}
          onPick={ask}
          onClose={() => setAsking(false)}
        >
          <TextField label={t('why')} maxLength={LIMITS.noteChars} value={reason} onChange={setReason} />
        </DateSheet>
      )}
    </>
  );
}

function WhatChanged({ plan }: { plan: PlannedWorkout }): ReactNode {
  const user = useUser();
  const latest = [...useRecords('planUpdate')]
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt))
    .flatMap(({ changes }) => changes)
    .find(({ planId }) => planId === plan.id);
  const change = latest?.kind === 'changed' && changeText(latest, plan, user);
  return change ? <Notice icon="pencil-outline" text={t('whatChanged', { change })} /> : null;
}

export interface OwnCommentsProps {
  plan?: PlannedWorkout;
  sessionId?: string;
}

/** The athlete's side of one workout: what their coach changed, the comments, and asking to move it. */
export function OwnComments({ plan, sessionId }: OwnCommentsProps): ReactNode {
  const link = useOwnCoach();
  const subject = { plannedWorkoutId: plan?.id, sessionId: sessionId ?? plan?.sessionId };
  const thread = threadOf(useRecords('comment'), subject);
  const isOpen = plan && isCoachEditable(plan);
  if (!link && thread.length === 0) return null;

  return (
    <Section title={t(link ? 'yourCoach' : 'comments')}>
      {isOpen && <WhatChanged plan={plan} />}
      <Card>
        <CommentThread
          subjectId={plan?.id ?? sessionId}
          thread={thread}
          nameOf={(authorId) => (authorId === link?.coachId && link.coachName) || t('earlierCoach')}
          onSend={link && (async (comment) => saveComment({ ...comment, ...subject }))}
        />
        {isOpen && <AskToMove plan={plan} />}
      </Card>
    </Section>
  );
}
