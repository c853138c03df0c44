import { withRpe } from '@multisport/shared/logbook';
import { mergeQuestions } from '@multisport/shared/merging';
import type { Session } from '@multisport/shared/records';
import {
  LINKABLE_DAYS,
  linkChoices,
  nearMissOf,
  planCompletedBy,
  sessionDate,
  sessionIdsOf,
} from '@multisport/shared/training';
import { shiftDate, wallClockAt } from '@multisport/shared/units';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  Card,
  Column,
  goBack,
  IconButton,
  MenuSheet,
  NotFound,
  Screen,
  showUndo,
  Text,
} from '@/components/ui';
import { WorkoutComments } from '@/features/coaching';
import { dayName, joinParts } from '@/features/workout-view';
import { commonText } from '@/i18n';
import { logText as t } from '@/i18n/en/log';
import {
  removeRecords,
  saveRecord,
  usePlan,
  usePlans,
  useRecords,
  useSession,
  useSessionsBetween,
  useToday,
  useUser,
  useWholeHistory,
} from '@/store';
import { SessionBody } from './detail/session-body';
import { MergeCard } from './merge-card';
import { LinkSheet, NearMissCard, unlink } from './plan-links';
import { RpePicker } from './rpe-picker';
import { sessionTitle } from './wording';

function OwnSession({ session }: { session: Session }): ReactNode {
  const user = useUser();
  const today = useToday();
  const exercises = useRecords('exercise');
  const measurements = useRecords('measurement');
  const history = useWholeHistory();
  const [sheet, setSheet] = useState<'menu' | 'link'>();
  const date = sessionDate(session, user.timeZone);
  const plans = usePlans(shiftDate(date, -LINKABLE_DAYS), shiftDate(date, LINKABLE_DAYS)) ?? [];
  const namedPlan = usePlan(session.plannedWorkoutId);
  const around = useSessionsBetween(shiftDate(date, -1), shiftDate(date, 1)) ?? [];

  const plan = planCompletedBy(session.id, namedPlan ? [namedPlan, ...plans] : plans);
  const linked = plan
    ? sessionIdsOf(plan).flatMap((id) => around.find((other) => other.id === id) ?? [])
    : [];
  const nearMiss = plan ? undefined : nearMissOf(session, plans, user);
  const question = mergeQuestions(around).find(
    ({ device, own }) => device.id === session.id || own.id === session.id,
  );
  const startTime =
    !session.startTimeUnknown && wallClockAt(Date.parse(session.startAt), user.timeZone).slice(11, 16);

  const remove = (): void => {
    goBack();
    removeRecords('session', [session.id]);
    showUndo(t('deleted'), () => saveRecord('session', session));
  };
  const actions = (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('edit')}
        onPress={() => router.push({ pathname: '/log', params: { sessionId: session.id } })}
      />
      <IconButton icon="dots-horizontal" label={t('more')} onPress={() => setSheet('menu')} />
    </>
  );

  return (
    <Screen
      title={sessionTitle(session)}
      subtitle={joinParts(dayName(date, today), startTime, t(session.source))}
      actions={actions}
    >
      <SessionBody
        session={session}
        athlete={user}
        plan={plan}
        legSessions={linked}
        exercises={exercises}
        measurements={measurements}
        history={history}
      >
        {question && <MergeCard question={question} onMerged={({ id }) => router.setParams({ id })} />}
        {nearMiss && !question && <NearMissCard session={session} plan={nearMiss} />}
        {session.loadEstimated && !question && (
          <Card>
            <Column gap="none">
              <Text kind="lead">{t('askRpe')}</Text>
              <Text kind="caption">{t('askRpeDetail')}</Text>
            </Column>
            <RpePicker onChange={(rpe) => saveRecord('session', withRpe(session, rpe, user))} />
          </Card>
        )}
        <WorkoutComments plan={plan} sessionId={session.id} />
      </SessionBody>
      {sheet === 'menu' && (
        <MenuSheet
          title={sessionTitle(session)}
          onClose={() => setSheet(undefined)}
          entries={[
            plan && {
              title: t('openPlan'),
              icon: 'calendar-check-outline',
              onPress: () => router.push(`/plan/${plan.id}`),
            },
            {
              title: t(plan ? 'relinkTitle' : 'linkTitle'),
              icon: 'link-variant',
              onPress: () => setSheet('link'),
            },
            plan && { title: t('unlink'), icon: 'link-variant-off', onPress: () => unlink(linked) },
            { title: t('delete'), icon: 'trash-can-outline', tone: 'bad', onPress: remove },
          ]}
        />
      )}
      {sheet === 'link' && (
        <LinkSheet
          session={session}
          choices={linkChoices(session, plans, user)}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}

export function SessionScreen(): ReactNode {
  const session = useSession(useLocalSearchParams<{ id: string }>().id);
  if (session === null) return <NotFound text={commonText('sessionGone')} />;
  return session && <OwnSession session={session} />;
}
