import type { PlannedWorkout } from '@multisport/shared/records';
import { workoutTimeline } from '@multisport/shared/workout';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Row, Tappable, Text } from '@/components/ui';
import { beginWorkout, usePlaying } from '@/features/player';
import { PlanAdaptation } from '@/features/recovery';
import {
  joinParts,
  PlanStatusTag,
  SportIcon,
  sportName,
  useCoachLabel,
  WorkoutFigures,
  workoutTitle,
  ZoneProfile,
} from '@/features/workout-view';
import { todayText as t } from '@/i18n/en/today';
import { useUser } from '@/store';
import { space } from '@/theme';

const styles = StyleSheet.create({ summary: { gap: space.md } });

export const isToDo = ({ status }: PlannedWorkout): boolean => status === 'planned' || status === 'adapted';

/** `isNext` marks the one workout whose Start is the screen's main action. */
export function PlanCard({ plan, isNext }: { plan: PlannedWorkout; isNext: boolean }): ReactNode {
  const user = useUser();
  const coachLabel = useCoachLabel(plan);
  const { templateSnapshot: workout, sessionId } = plan;
  const isStarted = usePlaying()?.plannedWorkoutId === plan.id;
  const steps = workoutTimeline(workout, user);
  return (
    <Card role="group" aria-label={workoutTitle(workout)}>
      <Tappable style={styles.summary} onPress={() => router.push(`/plan/${plan.id}`)}>
        <Row>
          <SportIcon sport={workout.sport} />
          <Text kind="label" grow>
            {joinParts(sportName(workout.sport), coachLabel)}
          </Text>
          <PlanStatusTag status={plan.status} />
        </Row>
        <Text kind="heading">{workoutTitle(workout)}</Text>
        {isToDo(plan) && <ZoneProfile steps={steps} athlete={user} />}
        {isToDo(plan) && <WorkoutFigures workout={workout} steps={steps} athlete={user} />}
      </Tappable>
      <PlanAdaptation isBrief plan={plan} />
      {isToDo(plan) && (
        <Button
          kind={isNext ? 'main' : 'plain'}
          icon="play"
          label={t(isStarted ? 'resume' : 'start')}
          onPress={() => beginWorkout({ plan })}
        />
      )}
      {sessionId ? (
        <Button label={t('viewSession')} onPress={() => router.push(`/session/${sessionId}`)} />
      ) : null}
    </Card>
  );
}
