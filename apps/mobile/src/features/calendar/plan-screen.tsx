import type { PlannedWorkout } from '@multisport/shared/records';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, NotFound, Notice, Row, Screen, Tag } from '@/components/ui';
import { WorkoutComments } from '@/features/coaching';
import { beginWorkout } from '@/features/player';
import { PlanAdaptation } from '@/features/recovery';
import { ThresholdPrompt } from '@/features/thresholds';
import {
  dayName,
  joinParts,
  PlanStatusTag,
  sportName,
  useCoachLabel,
  WorkoutOverview,
  workoutTitle,
} from '@/features/workout-view';
import { calendarText as t } from '@/i18n/en/calendar';
import { usePlan, useToday, useUser } from '@/store';
import { PlanMenu } from './plan-menu';

function PlanDetail({ plan }: { plan: PlannedWorkout }): ReactNode {
  const user = useUser();
  const today = useToday();
  const coachLabel = useCoachLabel(plan);
  const { templateSnapshot: workout, status, sessionId, programTitle, skipReason } = plan;

  const footer = sessionId ? (
    <Button kind="main" label={t('viewSession')} onPress={() => router.push(`/session/${sessionId}`)} />
  ) : (
    <Row>
      <Button
        grow
        tall
        icon="check"
        label={t('logAsDone')}
        onPress={() => router.push(`/log?planId=${plan.id}`)}
      />
      <Button grow kind="main" icon="play" label={t('start')} onPress={() => beginWorkout({ plan })} />
    </Row>
  );

  return (
    <Screen
      title={workoutTitle(workout)}
      subtitle={joinParts(sportName(workout.sport), dayName(plan.date, today))}
      actions={<PlanMenu plan={plan} />}
      footer={footer}
    >
      {(status !== 'planned' || coachLabel || programTitle) && (
        <Row wrap>
          <PlanStatusTag status={status} />
          {coachLabel ? <Tag icon="whistle-outline" label={coachLabel} /> : null}
          {programTitle ? <Tag icon="calendar-range" label={t('partOf', { program: programTitle })} /> : null}
        </Row>
      )}
      {status === 'skipped' && skipReason ? (
        <Notice text={t('skippedBecause', { reason: skipReason })} />
      ) : null}
      <PlanAdaptation plan={plan} />
      <WorkoutOverview workout={workout} athlete={user}>
        <ThresholdPrompt workout={workout} />
      </WorkoutOverview>
      <WorkoutComments plan={plan} />
    </Screen>
  );
}

export function PlanScreen(): ReactNode {
  const plan = usePlan(useLocalSearchParams<{ id: string }>().id);
  if (plan === null) return <NotFound text={t('gone')} />;
  return plan ? <PlanDetail plan={plan} /> : <Screen title={t('workout')} />;
}
