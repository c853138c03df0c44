import type { ChatCard, ChatMessage } from '@multisport/shared/records';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, Card, Column, IconButton, Row, Text } from '@/components/ui';
import { AssignButton, useIsCoach } from '@/features/coaching';
import { beginWorkout } from '@/features/player';
import { DateSheet, dayName, joinParts, SportIcon, sportName, workoutTitle } from '@/features/workout-view';
import { commonText } from '@/i18n';
import { assistantText as t } from '@/i18n/en/assistant';
import { useToday, useUser } from '@/store';
import {
  dayOf,
  keepAsTemplate,
  readerOf,
  savedAs,
  saveToCalendar,
  useCalendar,
  workoutOf,
} from './card-actions';
import { CardDetails } from './card-details';
import { editCard } from './card-editing';
import { DraftButton } from './draft-button';

interface CardProps {
  card: ChatCard;
  message: ChatMessage;
  /** Called before any action, so that a sheet around the card can close. */
  onAct?: () => void;
}

export function CardButtons({ card, message, onAct }: CardProps): ReactNode {
  const today = useToday();
  const plan = savedAs(card, useCalendar());
  const act = (action: () => unknown) => (): void => {
    onAct?.();
    action();
  };
  const edit = (): void => (plan ? router.push(`/builder?planId=${plan.id}`) : editCard(message.id, card));
  return (
    <Column gap="sm">
      {plan ? (
        <Button
          icon="check"
          label={joinParts(t('onCalendar'), dayName(plan.date, today))}
          onPress={act(() => router.push(`/plan/${plan.id}`))}
        />
      ) : (
        <Button
          kind="main"
          tall={false}
          icon="calendar-plus"
          label={t('saveToCalendar')}
          onPress={act(() => saveToCalendar([card], today))}
        />
      )}
      <Row>
        <Button
          grow
          icon="play"
          label={t('startNow')}
          onPress={act(() =>
            beginWorkout(plan && plan.status !== 'completed' ? { plan } : { workout: workoutOf(card) }),
          )}
        />
        <Button grow icon="pencil-outline" label={commonText('edit')} onPress={act(edit)} />
        <IconButton
          icon="bookmark-outline"
          fill="field"
          size={20}
          label={t('saveTemplate')}
          onPress={act(() => keepAsTemplate(workoutOf(card)))}
        />
      </Row>
    </Column>
  );
}

export function ProposalCard({ card, message }: CardProps): ReactNode {
  const user = useUser();
  const today = useToday();
  const plan = savedAs(card, useCalendar());
  const isCoach = useIsCoach();
  const [isMoving, setMoving] = useState(false);
  const day = plan?.date ?? dayOf(card, today);
  return (
    <Card role="article" aria-label={workoutTitle(card)}>
      <Row top>
        <Column gap="xs" grow>
          <Row>
            <SportIcon sport={card.sport} size={18} />
            <Text kind="label" grow>
              {joinParts(sportName(card.sport), dayName(day, today))}
            </Text>
          </Row>
          <Text kind="heading" role="heading" aria-level={2}>
            {workoutTitle(card)}
          </Text>
        </Column>
        {!plan && !message.athleteId && (
          <Button kind="link" label={t('otherDay')} onPress={() => setMoving(true)} />
        )}
      </Row>
      <CardDetails card={card} athlete={readerOf(message, user)} />
      {message.athleteId ? (
        <DraftButton message={message} athleteId={message.athleteId} />
      ) : (
        <CardButtons card={card} message={message} />
      )}
      {isCoach && !message.athleteId && (
        <Row>
          <AssignButton subject={() => ({ workout: workoutOf(card) })} />
        </Row>
      )}
      {isMoving && (
        <DateSheet
          title={t('saveToCalendar')}
          confirmLabel={commonText('save')}
          initial={day}
          onPick={(date) => saveToCalendar([{ ...card, date }], today)}
          onClose={() => setMoving(false)}
        />
      )}
    </Card>
  );
}
