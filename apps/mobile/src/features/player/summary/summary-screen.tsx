import { isStorableText, LIMITS, type Session } from '@multisport/shared/records';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, NotFound, openTab, Screen, Tag, TextField } from '@/components/ui';
import { SessionBody } from '@/features/log';
import { workoutTitle } from '@/features/workout-view';
import { commonText } from '@/i18n';
import { playerText as t } from '@/i18n/en/player';
import { saveRecord, usePlan, useRecords, useSession, useUser, useWholeHistory } from '@/store';
import { DistancePrompt } from './distance-prompt';
import { ThresholdOffer } from './threshold-offer';

const leave = (): void => openTab('/');

/** Saved as it is typed, so that no way of leaving loses it. */
function Note({ session }: { session: Session }): ReactNode {
  const save = (notes: string): void => {
    if (isStorableText(notes)) saveRecord('session', { ...session, notes: notes || undefined });
  };
  return (
    <TextField
      multiline
      label={t('note')}
      placeholder={t('notePlaceholder')}
      maxLength={LIMITS.noteChars}
      value={session.notes}
      onChange={save}
    />
  );
}

function Review({ finished, children }: { finished: Session; children: ReactNode }): ReactNode {
  const user = useUser();
  const plan = usePlan(finished.plannedWorkoutId) ?? undefined;
  const exercises = useRecords('exercise');
  const measurements = useRecords('measurement');
  const history = useWholeHistory();
  return (
    <SessionBody
      session={{ ...finished, notes: undefined }}
      athlete={user}
      plan={plan}
      exercises={exercises}
      measurements={measurements}
      history={history}
    >
      {children}
    </SessionBody>
  );
}

function Summary({ session }: { session: Session }): ReactNode {
  return (
    <Screen
      title={workoutTitle(session)}
      back={{ icon: 'close', onPress: leave }}
      actions={<Tag tone="good" icon="check" label={t('saved')} />}
      footer={<Button kind="main" label={t('done')} onPress={leave} />}
    >
      <Review finished={session}>
        <ThresholdOffer session={session} />
        <DistancePrompt key={session.id} session={session} />
        <Note session={session} />
      </Review>
    </Screen>
  );
}

export function SummaryScreen(): ReactNode {
  const session = useSession(useLocalSearchParams<{ id: string }>().id);
  if (session === null) return <NotFound text={commonText('sessionGone')} />;
  return session && <Summary session={session} />;
}
