import { agendaDays } from '@multisport/shared/calendar';
import type { PlannedWorkout, SessionSummary } from '@multisport/shared/records';
import {
  durationQuantity,
  formatDistance,
  quantityText,
  shiftDate,
  weekStartOf,
} from '@multisport/shared/units';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  Column,
  EmptyState,
  IconButton,
  Item,
  ListSection,
  Panes,
  Row,
  Screen,
} from '@/components/ui';
import { CoachNews } from '@/features/coaching';
import { ReconnectBanners } from '@/features/connections';
import { RecoveryCard } from '@/features/recovery';
import {
  dayName,
  joinParts,
  SportIcon,
  sportName,
  workoutSizeText,
  workoutTitle,
} from '@/features/workout-view';
import { dateText } from '@/i18n';
import { todayText as t } from '@/i18n/en/today';
import { usePlans, useSessionsBetween, useToday, useUser } from '@/store';
import { useSurroundings } from '@/theme';
import { isToDo, PlanCard } from './plan-card';
import { WeekStrip } from './week-strip';

const AHEAD_DAYS = 7;
const COMING_SHOWN = 3;

function DoneItem({ session }: { session: SessionSummary }): ReactNode {
  const { units } = useUser();
  const { sport, distanceM, pool } = session;
  const detail = joinParts(
    quantityText(durationQuantity(session.durationSec)),
    distanceM && formatDistance(distanceM, { sport, units, pool }),
  );
  return (
    <Item
      leading={<SportIcon sport={sport} size={22} />}
      title={session.title || sportName(sport)}
      detail={detail}
      onPress={() => router.push(`/session/${session.id}`)}
    />
  );
}

function ComingItem({ plan: { id, date, templateSnapshot: workout } }: { plan: PlannedWorkout }): ReactNode {
  const detail = joinParts(dayName(date, useToday()), workoutSizeText(workout, useUser()));
  return (
    <Item
      leading={<SportIcon sport={workout.sport} size={22} />}
      title={workoutTitle(workout)}
      detail={detail}
      onPress={() => router.push(`/plan/${id}`)}
    />
  );
}

export function TodayScreen(): ReactNode {
  const user = useUser();
  const today = useToday();
  const { hasTwoPanes } = useSurroundings();
  const weekStart = weekStartOf(today, user.weekStartsOn);
  const plans = usePlans(weekStart, shiftDate(today, AHEAD_DAYS)) ?? [];
  const sessions = useSessionsBetween(weekStart, shiftDate(weekStart, 6)) ?? [];
  const days = agendaDays(weekStart, 7, { plans, sessions, athlete: user });
  const todaysPlans = plans
    .filter((plan) => plan.date === today)
    .sort((a, b) => Number(isToDo(b)) - Number(isToDo(a)));
  const unplanned =
    days.find((day) => day.date === today)?.entries.flatMap((entry) => (entry.plan ? [] : entry.sessions)) ??
    [];
  const coming = plans.filter((plan) => plan.date > today && isToDo(plan)).slice(0, COMING_SHOWN);
  const settings = (
    <IconButton
      icon="account-circle"
      size={32}
      tone="softInk"
      label={t('settings')}
      onPress={() => router.push('/settings')}
    />
  );

  return (
    <Screen
      place="tab"
      width={hasTwoPanes ? 'full' : 'list'}
      title={t('title')}
      subtitle={dateText(today, 'EEEE d MMMM')}
      actions={settings}
    >
      <ReconnectBanners />
      <WeekStrip days={days} today={today} />
      <Panes>
        <>
          {todaysPlans.map((plan, index) => (
            <PlanCard key={plan.id} plan={plan} isNext={index === 0} />
          ))}
          <CoachNews />
          {todaysPlans.length === 0 && (
            <Card flush>
              <EmptyState icon="calendar-blank-outline" title={t('empty')}>
                <Column gap="sm">
                  {coming.length === 0 && (
                    <Button
                      kind="main"
                      icon="calendar-star"
                      label={t('planWeek')}
                      onPress={() => router.push('/plan-week')}
                    />
                  )}
                  <Button
                    kind={coming.length === 0 ? 'plain' : 'main'}
                    icon="plus"
                    label={t('build')}
                    onPress={() => router.push(`/builder?date=${today}`)}
                  />
                </Column>
              </EmptyState>
            </Card>
          )}
        </>
        <>
          <RecoveryCard />
          <Column gap="sm">
            <Button icon="creation" label={t('askAi')} onPress={() => router.push('/assistant')} />
            <Row>
              <Button grow icon="pencil-outline" label={t('log')} onPress={() => router.push('/log')} />
              <Button grow icon="history" label={t('history')} onPress={() => router.push('/history')} />
            </Row>
            <Button icon="play-outline" label={t('startEmpty')} onPress={() => router.push('/player')} />
          </Column>
          <ListSection title={t('alsoDone')}>
            {unplanned.map((session) => (
              <DoneItem key={session.id} session={session} />
            ))}
          </ListSection>
          <ListSection title={t('next')}>
            {coming.map((plan) => (
              <ComingItem key={plan.id} plan={plan} />
            ))}
          </ListSection>
        </>
      </Panes>
    </Screen>
  );
}
