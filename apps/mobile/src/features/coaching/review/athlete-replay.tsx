import type { Session, User } from '@multisport/shared/records';
import { sessionDate } from '@multisport/shared/training';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui';
import { SessionReplay } from '@/features/replay';
import { coachingText as t } from '@/i18n/en/coaching';
import { useAthleteDay } from '../data/queries';
import { FetchState } from '../fetch-state';

export const openReplay = (session: Session, athlete: User): void =>
  router.push({
    pathname: '/athlete-replay',
    params: { athleteId: athlete.id, sessionId: session.id, date: sessionDate(session, athlete.timeZone) },
  });

export function AthleteReplayScreen(): ReactNode {
  const { athleteId, sessionId, date } =
    useLocalSearchParams<Record<'athleteId' | 'sessionId' | 'date', string>>();
  const day = useAthleteDay(athleteId, date);
  if (!day.data)
    return (
      <Screen title={t('replay')}>
        <FetchState of={day} />
      </Screen>
    );
  const { athlete, sessions } = day.data;
  return <SessionReplay session={sessions.find(({ id }) => id === sessionId) ?? null} athlete={athlete} />;
}
