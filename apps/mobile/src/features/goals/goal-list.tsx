import { goalProgress, readGoalMetric, type GoalProgress } from '@multisport/shared/goals';
import type { Goal } from '@multisport/shared/records';
import { daysBetween } from '@multisport/shared/units';
import { indexTraining, raceIdOf } from '@multisport/shared/weeks';
import { useEffect, type ReactNode } from 'react';
import { Meter } from '@/components/charts';
import { Card, EmptyState, Icon, Row, Section, Tag, Tappable, Text } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { goalText as t } from '@/i18n/en/goals';
import { saveRecords, useRecords, useToday, useUser, useWholeHistory } from '@/store';
import { metricAmountText, metricName } from './goal-wording';

const WEEKS_FROM_DAYS = 14;

interface Tracked extends GoalProgress {
  goal: Goal;
}

function GoalCard({ tracked, onPress }: { tracked: Tracked; onPress: () => void }): ReactNode {
  const user = useUser();
  const exercises = useRecords('exercise');
  const { goal, status, current, share, metOn } = tracked;
  const daysLeft = daysBetween(useToday(), goal.dueDate);
  const amount = (value: number): string => metricAmountText(goal.metric, value, user);
  const { kind } = readGoalMetric(goal.metric);
  const target = amount(goal.target);
  const wording =
    current !== undefined ? 'standing' : kind === 'race' || kind === 'own' ? 'targetOnly' : 'nothingYet';
  const standing =
    goal.target > 0
      ? t(wording, { target, current: current === undefined ? '' : amount(current) })
      : current
        ? amount(current)
        : t('anyFinish');
  const timeLeft =
    daysLeft < WEEKS_FROM_DAYS
      ? t('daysLeft', { count: daysLeft })
      : t('weeksLeft', { count: Math.floor(daysLeft / 7) });
  const name = metricName(goal.metric, exercises);
  return (
    <Tappable onPress={onPress}>
      <Card gap="sm">
        <Row>
          <Icon name={raceIdOf(goal) ? 'flag-checkered' : 'target'} tone="accent" />
          <Text kind="lead" grow>
            {goal.title ?? name}
          </Text>
          {status !== 'active' && (
            <Tag
              label={t(status)}
              icon={status === 'met' ? 'check' : 'clock-outline'}
              tone={status === 'met' ? 'good' : 'softInk'}
            />
          )}
        </Row>
        <Text>{joinParts(goal.title && name, standing)}</Text>
        {share !== undefined && (
          <Meter value={share} max={1} tone={status === 'expired' ? 'faintInk' : 'accent'} hasTrack />
        )}
        <Text kind="caption">
          {joinParts(
            t(metOn ? 'metOn' : 'dueOn', { date: dateText(metOn ?? goal.dueDate, 'd MMM yyyy') }),
            status === 'active' && timeLeft,
          )}
        </Text>
      </Card>
    </Tappable>
  );
}

/** Nothing until the whole history is there, since a goal is never judged on part of it. */
function useTrackedGoals(): Tracked[] | undefined {
  const athlete = useUser();
  const today = useToday();
  const goals = useRecords('goal');
  const measurements = useRecords('measurement');
  const sessions = useWholeHistory();
  const log = sessions && indexTraining({ athlete, sessions, measurements });
  const tracked = log && goals.map((goal) => ({ ...goalProgress(goal, log, today), goal }));
  // The stored status is what an export and the assistant read.
  useEffect(() => {
    const changed = tracked?.filter(({ goal, status }) => goal.status !== status) ?? [];
    if (changed.length > 0)
      saveRecords(
        'goal',
        changed.map(({ goal, status }) => ({ ...goal, status })),
      );
  }, [tracked]);
  return goals.length === 0 ? [] : tracked;
}

export function GoalList({ onEdit }: { onEdit: (goal: Goal) => void }): ReactNode {
  const tracked = useTrackedGoals();
  if (tracked?.length === 0)
    return <EmptyState icon="flag-checkered" title={t('noGoals')} detail={t('noGoalsDetail')} />;
  const byDate = [...(tracked ?? [])].sort((a, b) =>
    a.goal.dueDate + a.goal.id < b.goal.dueDate + b.goal.id ? -1 : 1,
  );
  const groups = [
    { title: t('open'), goals: byDate.filter(({ status }) => status === 'active') },
    { title: t('past'), goals: byDate.filter(({ status }) => status !== 'active').reverse() },
  ];
  return groups.map(
    ({ title, goals }) =>
      goals.length > 0 && (
        <Section key={title} title={title}>
          {goals.map((one) => (
            <GoalCard key={one.goal.id} tracked={one} onPress={() => onEdit(one.goal)} />
          ))}
        </Section>
      ),
  );
}
