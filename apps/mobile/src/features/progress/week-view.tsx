import type { LocalDate } from '@multisport/shared/units';
import { weekOf, type View, type Week } from '@multisport/shared/weeks';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, Row } from '@/components/ui';
import { SPORT_ICONS } from '@/features/workout-view';
import { progressText as t } from '@/i18n/en/progress';
import { Headlines } from './headlines';
import { useViewer } from './viewer';
import { BikeBody } from './weeks/bike';
import { CrossfitBody } from './weeks/crossfit';
import { FunctionalBody } from './weeks/functional';
import { GymBody } from './weeks/gym';
import { HyroxBody } from './weeks/hyrox';
import { OverviewBody } from './weeks/overview';
import { RunBody } from './weeks/run';
import { SwimBody } from './weeks/swim';
import { TriathlonBody } from './weeks/triathlon';

function Body({ week }: { week: Week }): ReactNode {
  switch (week.view) {
    case 'all':
      return <OverviewBody week={week} />;
    case 'gym':
      return <GymBody week={week} />;
    case 'run':
      return <RunBody week={week} />;
    case 'bike':
      return <BikeBody week={week} />;
    case 'swim':
      return <SwimBody week={week} />;
    case 'crossfit':
      return <CrossfitBody week={week} />;
    case 'hyrox':
      return <HyroxBody week={week} />;
    case 'functional':
      return <FunctionalBody week={week} />;
    case 'triathlon':
      return <TriathlonBody week={week} />;
    default:
      return week satisfies never;
  }
}

function EmptyWeek({ week: { view, dates, today } }: { week: Week }): ReactNode {
  const { isOwn } = useViewer();
  const sport = view === 'all' ? undefined : view;
  const date = dates.includes(today) ? today : (dates[0] ?? today);
  const params = { ...(sport && { sport }), date };
  return (
    <EmptyState
      icon={sport ? SPORT_ICONS[sport] : 'chart-bar'}
      title={t(`empty${view}`)}
      detail={t(`promise${view}`)}
    >
      {isOwn && (
        <Row wrap>
          {date <= today && (
            <Button
              kind="main"
              label={t('logSession')}
              onPress={() => router.push({ pathname: '/log', params })}
            />
          )}
          {date >= today && (
            <Button
              tall
              label={t('planWorkout')}
              onPress={() => router.push({ pathname: '/builder', params })}
            />
          )}
        </Row>
      )}
    </EmptyState>
  );
}

export function WeekView({ view, weekStart }: { view: View; weekStart: LocalDate }): ReactNode {
  const { log, today } = useViewer();
  const week = weekOf(view, log, { weekStart, today });
  const isEmpty = week.done.length + week.planned.length === 0;
  const hasContext = week.headlines.flat().some(({ value, usual }) => value || usual);
  // These two have something to say of a week off: the load before it, and the stations going stale.
  const standsAlone =
    hasContext &&
    (view === 'all' || (week.view === 'hyrox' && week.tiles.some((tile) => tile.daysSinceTrained)));
  return (
    <>
      {(!isEmpty || hasContext) && <Headlines week={week} />}
      {isEmpty && <EmptyWeek week={week} />}
      {(!isEmpty || standsAlone) && <Body week={week} />}
    </>
  );
}
