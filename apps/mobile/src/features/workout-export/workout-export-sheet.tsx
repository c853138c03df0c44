import type { Workout } from '@multisport/shared/records';
import { exportWorkout, WORKOUT_FORMATS, type WorkoutFormat } from '@multisport/shared/workout-files';
import { useState, type ReactNode } from 'react';
import { Button, Column, Notice, Sheet, Text } from '@/components/ui';
import { workoutTitle } from '@/features/workout-view';
import { exportText as t } from '@/i18n/en/workout-export';
import { shareFile } from '@/platform/file-sharing';
import { useUser } from '@/store';

function FormatOffer({ workout, format }: { workout: Workout; format: WorkoutFormat }): ReactNode {
  const user = useUser();
  const [file] = useState(() =>
    exportWorkout({ ...workout, title: workoutTitle(workout) }, format, user, Date.now()),
  );
  const [hasFailed, setHasFailed] = useState(false);
  const save = (): void =>
    void shareFile(file).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  return (
    <Column gap="sm" role="group" aria-label={t(format)}>
      <Column gap="none">
        <Text kind="lead">{t(format)}</Text>
        <Text kind="caption">{t(`${format}Hint`)}</Text>
      </Column>
      {file.losses.map((loss) => (
        <Notice key={loss} tone="caution" text={t(loss)} />
      ))}
      {file.losses.length === 0 && <Notice tone="good" icon="check" text={t('whole')} />}
      {hasFailed && <Notice tone="bad" text={t('failed')} />}
      <Button icon="tray-arrow-down" label={t(`${format}Save`)} onPress={save} />
    </Column>
  );
}

/** For a run, a ride or a swim. The files are made on the device, so it works offline. */
export function WorkoutExportSheet({
  workout,
  onClose,
}: {
  workout: Workout;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <Column gap="xl">
        {WORKOUT_FORMATS[workout.sport].map((format) => (
          <FormatOffer key={format} workout={workout} format={format} />
        ))}
      </Column>
    </Sheet>
  );
}
