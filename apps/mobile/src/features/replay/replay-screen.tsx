import type { Session, User } from '@multisport/shared/records';
import { sessionDate } from '@multisport/shared/training';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, NotFound, Notice, Screen } from '@/components/ui';
import { sessionTitle } from '@/features/log';
import { joinParts } from '@/features/workout-view';
import { commonText, dateText } from '@/i18n';
import { replayText as t } from '@/i18n/en/replay';
import { useSession, useUser } from '@/store';
import { Replay } from './replay';
import { useScenery } from './use-scenery';

export function ReplayScreen(): ReactNode {
  const session = useSession(useLocalSearchParams<{ sessionId: string }>().sessionId);
  return <SessionReplay session={session} athlete={useUser()} />;
}

interface SessionReplayProps {
  /** `undefined` while it loads, and `null` where there is none. */
  session: Session | null | undefined;
  /** Whose Session it is: the user, or one of their athletes. */
  athlete: User;
}

export function SessionReplay({ session, athlete }: SessionReplayProps): ReactNode {
  const { scenery, retry } = useScenery(session?.routeId, athlete.id);
  if (session === null) return <NotFound text={commonText('sessionGone')} />;
  const subtitle = session
    ? joinParts(sessionTitle(session), dateText(sessionDate(session), 'EEE d MMM yyyy'))
    : undefined;

  let content: ReactNode = (
    <EmptyState icon="map-marker-off-outline" title={t('noRoute')} detail={t('noRouteDetail')} />
  );
  if (session === undefined || (session.routeId && !scenery)) content = <Notice text={t('loading')} />;
  else if (scenery?.failure)
    content = (
      <Notice tone="bad" text={scenery.failure} action={{ label: commonText('retry'), onPress: retry }} />
    );
  else if (scenery?.track)
    content = (
      <Replay session={session} athlete={athlete} track={scenery.track} styleUrl={scenery.styleUrl} />
    );

  return (
    <Screen title={t('title')} subtitle={subtitle} width="full" scroll={false}>
      {content}
    </Screen>
  );
}
