import { openMoveRequests } from '@multisport/shared/coaching';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Notice, Row, Text } from '@/components/ui';
import { workoutTitle } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import { useCall } from '@/store';
import { changeAthlete } from '../data/cache';
import type { AthleteLog } from '../data/queries';
import { differenceOf } from '../workout-wording';

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 240 } });

interface QuestionProps {
  athleteId: string;
  /** Where the answer is sent. */
  path: string;
  question: string;
  detail: string;
  yes: string;
}

function Question({ athleteId, path, question, detail, yes }: QuestionProps): ReactNode {
  const { isBusy, failure, run } = useCall();
  const answer = (isAccepted: boolean) => run(() => changeAthlete('POST', athleteId, path, { isAccepted }));
  return (
    <Card role="group" aria-label={question}>
      <Row wrap>
        <Column gap="none" style={styles.words}>
          <Text kind="strong">{question}</Text>
          <Text tone="softInk">{detail}</Text>
        </Column>
        <Row>
          <Button label={t('keepIt')} disabled={isBusy} onPress={() => answer(false)} />
          <Button icon="check" label={yes} disabled={isBusy} onPress={() => answer(true)} />
        </Row>
      </Row>
      {failure && <Notice tone="bad" text={failure} />}
    </Card>
  );
}

/** What waits for the coach's yes or no. */
export function Questions({ log: { athlete, comments, plans, today } }: { log: AthleteLog }): ReactNode {
  const moves = openMoveRequests(comments, plans, today).map(({ comment, plan, moveTo }) => ({
    path: `/comments/${comment.id}/answer`,
    question: t('asksToMove', {
      title: workoutTitle(plan.templateSnapshot),
      from: dateText(plan.date),
      to: dateText(moveTo),
    }),
    detail: t('need.note', { text: comment.text }),
    yes: t('moveIt'),
  }));
  const proposals = plans.flatMap(({ id, proposal, assignedBy, date, templateSnapshot }) =>
    proposal && assignedBy && date === today
      ? {
          path: `/plans/${id}/answer`,
          question: t('proposes', {
            title: workoutTitle(templateSnapshot),
            ...differenceOf(templateSnapshot, proposal.workout, athlete),
          }),
          detail: proposal.reason,
          yes: t('accept'),
        }
      : [],
  );
  return [...moves, ...proposals].map((asked) => (
    <Question key={asked.path} athleteId={athlete.id} {...asked} />
  ));
}
