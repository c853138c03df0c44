import { answerByPublishing, openMoveRequests, type WeekDraft } from '@multisport/shared/coaching';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Notice, Row, Text } from '@/components/ui';
import { workoutTitle } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import { useCall } from '@/store';
import { space } from '@/theme';
import { changeAthlete } from '../data/cache';
import type { AthleteLog } from '../data/queries';
import { differenceOf, differenceText } from '../workout-wording';

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  card: { padding: space.md },
});

interface QuestionProps {
  athleteId: string;
  /** Where the answer is sent. */
  path: string;
  question: string;
  change?: string;
  detail: string;
  yes: string;
  /** What approving the draft will do with it. */
  outlook?: string;
}

function Question({ athleteId, path, question, change, detail, yes, outlook }: QuestionProps): ReactNode {
  const { isBusy, failure, run } = useCall();
  const answer = (isAccepted: boolean) => run(() => changeAthlete('POST', athleteId, path, { isAccepted }));
  return (
    <Card role="group" aria-label={question} style={styles.card}>
      <Row wrap>
        <Column gap="none" style={styles.words}>
          <Text kind="strong">{question}</Text>
          {change ? <Text>{change}</Text> : null}
          <Text kind="caption">{detail}</Text>
          {outlook && (
            <Text kind="caption" tone="accent">
              {outlook}
            </Text>
          )}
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
export function Questions({
  log: { athlete, comments, plans, today },
  draft,
}: {
  log: AthleteLog;
  draft: WeekDraft | undefined;
}): ReactNode {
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
  const proposals = plans.flatMap((plan) => {
    const { id, proposal, assignedBy, date, templateSnapshot: workout } = plan;
    if (!proposal || !assignedBy || date !== today) return [];
    const difference = differenceOf(workout, proposal.workout, athlete);
    const answer = draft && answerByPublishing(draft, plan, today);
    return {
      path: `/plans/${id}/answer`,
      question: t('proposes', { title: workoutTitle(workout) }),
      change: difference && differenceText(difference),
      detail: proposal.reason,
      yes: t('accept'),
      outlook: answer === undefined ? undefined : t(answer ? 'acceptedByApproving' : 'declinedByApproving'),
    };
  });
  return [...moves, ...proposals].map((asked) => (
    <Question key={asked.path} athleteId={athlete.id} {...asked} />
  ));
}
