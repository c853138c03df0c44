import { isChangeable, writtenWorkoutOf } from '@multisport/shared/calendar';
import { LIMITS, type PlannedWorkout } from '@multisport/shared/records';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, goBack, IconButton, MenuSheet, Sheet, showToast, TextField } from '@/components/ui';
import { exportEntry, WorkoutExportSheet } from '@/features/workout-export';
import { DateSheet, saveAsNewTemplate, workoutTitle } from '@/features/workout-view';
import { commonText } from '@/i18n';
import { calendarText as t } from '@/i18n/en/calendar';
import {
  addToCalendar,
  movePlan,
  removePlans,
  removeScheduledProgram,
  skipPlan,
  unskipPlan,
} from './plan-actions';
import { RepeatSheet } from './repeat-sheet';

const USUAL_REPEAT_WEEKS = 4;

function SkipSheet({ plan, onClose }: { plan: PlannedWorkout; onClose: () => void }): ReactNode {
  const [reason, setReason] = useState('');
  const skip = (): void => {
    onClose();
    skipPlan(plan, reason);
  };
  return (
    <Sheet
      title={t('skipTitle')}
      onClose={onClose}
      footer={<Button kind="main" label={t('skip')} onPress={skip} />}
    >
      <TextField
        label={t('skipReason')}
        hint={t('skipReasonHint')}
        multiline
        maxLength={LIMITS.noteChars}
        value={reason}
        onChange={setReason}
      />
    </Sheet>
  );
}

/** The header's button, and everything that can be done to a planned workout. */
export function PlanMenu({ plan }: { plan: PlannedWorkout }): ReactNode {
  const [sheet, setSheet] = useState<'menu' | 'move' | 'copy' | 'repeat' | 'skip' | 'export'>();
  const close = (): void => setSheet(undefined);
  const workout = writtenWorkoutOf(plan);
  const canChange = isChangeable(plan);
  const isOwn = plan.assignedBy === undefined;
  const { programId, status } = plan;

  const leaveAnd = (act: () => unknown) => (): void => {
    goBack();
    act();
  };
  const keepAsTemplate = (): void => {
    saveAsNewTemplate(workout);
    showToast(t('savedAsTemplate'));
  };

  return (
    <>
      <IconButton icon="dots-horizontal" label={t('actions')} onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <MenuSheet
          title={workoutTitle(workout)}
          onClose={close}
          entries={[
            canChange && {
              icon: 'pencil-outline',
              title: commonText('edit'),
              onPress: () => router.push(`/builder?planId=${plan.id}`),
            },
            canChange && {
              icon: 'calendar-arrow-right',
              title: t('moveTo'),
              onPress: () => setSheet('move'),
            },
            { icon: 'content-copy', title: t('copyTo'), onPress: () => setSheet('copy') },
            { icon: 'repeat', title: t('repeatWeekly'), onPress: () => setSheet('repeat') },
            { icon: 'bookmark-outline', title: t('saveAsTemplate'), onPress: keepAsTemplate },
            exportEntry(workout, () => setSheet('export')),
            status === 'skipped' && { icon: 'undo', title: t('unskip'), onPress: () => unskipPlan(plan) },
            status !== 'skipped' &&
              status !== 'completed' && {
                icon: 'debug-step-over',
                title: t('skip'),
                onPress: () => (isOwn ? skipPlan(plan) : setSheet('skip')),
              },
            isOwn && {
              icon: 'trash-can-outline',
              tone: 'bad',
              title: commonText('delete'),
              onPress: leaveAnd(() => removePlans([plan])),
            },
            canChange &&
              programId !== undefined && {
                icon: 'calendar-remove-outline',
                tone: 'bad',
                title: t('removeProgram'),
                detail: t('removeProgramDetail'),
                onPress: leaveAnd(() => removeScheduledProgram(programId)),
              },
          ]}
        />
      )}
      {sheet === 'move' && (
        <DateSheet
          title={t('moveTo')}
          confirmLabel={t('move')}
          initial={plan.date}
          onClose={close}
          onPick={(date) => movePlan(plan, date)}
        />
      )}
      {sheet === 'copy' && (
        <DateSheet
          title={t('copyTo')}
          confirmLabel={t('copy')}
          initial={plan.date}
          onClose={close}
          onPick={(date) => addToCalendar([{ workout, date }])}
        />
      )}
      {sheet === 'repeat' && (
        <RepeatSheet
          title={t('repeatWeekly')}
          plans={[plan]}
          initialWeeks={USUAL_REPEAT_WEEKS}
          onClose={close}
        />
      )}
      {sheet === 'export' && <WorkoutExportSheet workout={plan.templateSnapshot} onClose={close} />}
      {sheet === 'skip' && <SkipSheet plan={plan} onClose={close} />}
    </>
  );
}
