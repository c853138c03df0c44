import { dateField, idField, type Session, type User } from '@multisport/shared/records';
import { sessionDate } from '@multisport/shared/training';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { NotFound, Screen } from '@/components/ui';
import { SessionReplay } from '@/features/replay';
import { commonText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import { useAthleteDay } from '../data/queries';
import { FetchState } from '../fetch-state';

export const openReplay = (session: Session, athlete: User): void =>
  router.push({
    pathname: '/athlete-replay',
    params: { athleteId: athlete.id, sessionId: session.id, date: sessionDate(session, athlete.timeZone) },
  });

const linkSchema = z.object({ athleteId: idField, sessionId: idField, date: dateField });

function AthleteReplay({ athleteId, sessionId, date }: z.infer<typeof linkSchema>): ReactNode {
  const day = useAthleteDay(athleteId, date);
  if (day.isRefused) return <NotFound text={t('gone')} />;
  if (!day.data)
    return (
      <Screen title={t('replay')}>
        <FetchState of={day} />
      </Screen>
    );
  const { athlete, sessions } = day.data;
  return <SessionReplay session={sessions.find(({ id }) => id === sessionId) ?? null} athlete={athlete} />;
}

export function AthleteReplayScreen(): ReactNode {
  const link = linkSchema.safeParse(useLocalSearchParams()).data;
  return link ? <AthleteReplay {...link} /> : <NotFound text={commonText('sessionGone')} />;
}
