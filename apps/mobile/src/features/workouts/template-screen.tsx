import { formatWorkout } from '@multisport/shared/notation';
import { LIMITS, type Workout } from '@multisport/shared/records';
import { startersFor } from '@multisport/shared/starters';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  goBack,
  IconButton,
  MenuSheet,
  NotFound,
  Row,
  Screen,
  showToast,
  showUndo,
} from '@/components/ui';
import { openBuilderOn } from '@/features/builder';
import { addToCalendar } from '@/features/calendar';
import { AssignButton } from '@/features/coaching';
import { beginWorkout } from '@/features/player';
import { ThresholdPrompt } from '@/features/thresholds';
import { exportEntry, WorkoutExportSheet } from '@/features/workout-export';
import {
  DateSheet,
  joinParts,
  saveAsNewTemplate,
  sportName,
  WorkoutOverview,
  workoutTitle,
} from '@/features/workout-view';
import { commonText } from '@/i18n';
import { workoutsText as t } from '@/i18n/en/workouts';
import { shareText } from '@/platform/share-text';
import { removeRecords, saveRecord, useRecord, useUser } from '@/store';

/** With a coach's Assign between them, Start takes a line of its own on a phone. */
const styles = StyleSheet.create({ schedule: { minWidth: 130 }, start: { minWidth: 176 } });

function share(workout: Workout): void {
  shareText(formatWorkout(workout)).then(
    (outcome) => outcome === 'copied' && showToast(t('copied')),
    () => showToast(t('notShared')),
  );
}

function duplicate(workout: Workout): void {
  const copy = saveAsNewTemplate({
    ...workout,
    title: t('copyOf', { title: workoutTitle(workout) }).slice(0, LIMITS.nameChars),
  });
  router.replace(`/template/${copy.id}`);
  showToast(t('duplicated'));
}

export function TemplateScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const own = useRecord('workoutTemplate', id);
  const workout = own ?? startersFor(user.units).find((starter) => starter.id === id);
  const [sheet, setSheet] = useState<'menu' | 'schedule' | 'export'>();
  const close = (): void => setSheet(undefined);

  if (!workout) return <NotFound text={t('gone')} />;

  const remove = (): void => {
    goBack();
    removeRecords('workoutTemplate', [id]);
    showUndo(t('deleted'), () => own && saveRecord('workoutTemplate', own));
  };
  const footer = (
    <Row wrap>
      <Button
        grow
        tall
        icon="calendar-plus"
        label={t('schedule')}
        style={styles.schedule}
        onPress={() => setSheet('schedule')}
      />
      <AssignButton tall subject={() => ({ workout })} />
      <Button
        grow
        style={styles.start}
        kind="main"
        icon="play"
        label={t('start')}
        onPress={() => beginWorkout({ workout })}
      />
    </Row>
  );

  return (
    <Screen
      title={workoutTitle(workout)}
      subtitle={joinParts(sportName(workout.sport), t(own ? 'template' : 'starter'))}
      actions={<IconButton icon="dots-horizontal" label={t('actions')} onPress={() => setSheet('menu')} />}
      footer={footer}
    >
      <WorkoutOverview workout={workout} athlete={user}>
        <ThresholdPrompt workout={workout} />
      </WorkoutOverview>
      {sheet === 'schedule' && (
        <DateSheet
          title={t('schedule')}
          confirmLabel={t('schedule')}
          onClose={close}
          onPick={(date) => addToCalendar([{ workout, date }])}
        />
      )}
      {sheet === 'export' && <WorkoutExportSheet workout={workout} onClose={close} />}
      {sheet === 'menu' && (
        <MenuSheet
          title={workoutTitle(workout)}
          onClose={close}
          entries={[
            own
              ? {
                  icon: 'pencil-outline',
                  title: commonText('edit'),
                  onPress: () => router.push(`/builder?templateId=${id}`),
                }
              : { icon: 'pencil-outline', title: t('editCopy'), onPress: () => openBuilderOn(workout) },
            { icon: 'content-copy', title: t('duplicate'), onPress: () => duplicate(workout) },
            { icon: 'share-variant-outline', title: t('share'), onPress: () => share(workout) },
            exportEntry(workout, () => setSheet('export')),
            own && { icon: 'trash-can-outline', tone: 'bad', title: commonText('delete'), onPress: remove },
          ]}
        />
      )}
    </Screen>
  );
}
