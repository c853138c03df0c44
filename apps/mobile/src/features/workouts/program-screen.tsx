import { programFrom, programWeekCount, withWeekCopies } from '@multisport/shared/calendar';
import { idField, LIMITS, type Program } from '@multisport/shared/records';
import { shiftDate, weekStartOf, type LocalDate } from '@multisport/shared/units';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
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
  Text,
  TextField,
} from '@/components/ui';
import { addToCalendar } from '@/features/calendar';
import { AssignButton } from '@/features/coaching';
import { DateSheet, workoutTitle } from '@/features/workout-view';
import { workoutsText as t } from '@/i18n/en/workouts';
import { newId } from '@/platform/ids';
import { removeRecords, saveRecord, useRecord, useToday, useUser } from '@/store';
import { programSizeText } from './program-list';
import { ProgramWeek, type ProgramDay } from './program-week';
import { TemplatePicker } from './template-picker';

type OpenSheet =
  { addTo: number } | { day: ProgramDay; index: number } | { week: number } | { isScheduling: true };

/** Every edit is saved as it is made. */
function ProgramEditor({ program }: { program: Program }): ReactNode {
  const today = useToday();
  const { weekStartsOn } = useUser();
  const [typedTitle, setTypedTitle] = useState<string>();
  const [leastWeeks, setLeastWeeks] = useState(1);
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = (): void => setSheet(undefined);
  const { days } = program;
  const weekCount = Math.max(leastWeeks, programWeekCount(program));
  const nextWeekStart = shiftDate(weekStartOf(today, weekStartsOn), 7);

  const setDays = (next: Program['days'], undoText?: string): void => {
    if (next.length > LIMITS.programWorkouts || programWeekCount({ days: next }) > LIMITS.programWeeks) {
      return showToast(t('tooMany', { weeks: LIMITS.programWeeks, workouts: LIMITS.programWorkouts }));
    }
    saveRecord('program', { ...program, days: next });
    if (undoText) showUndo(undoText, () => saveRecord('program', program));
  };
  const rename = (title: string): void => {
    setTypedTitle(title);
    saveRecord('program', { ...program, title: title.trim() || t('untitledProgram') });
  };
  const removeWeek = (week: number): void => {
    setLeastWeeks(Math.max(1, weekCount - 1));
    setDays(withWeekCopies(days, week, 0), t('weekRemoved'));
  };
  const editDay = (index: number): void =>
    router.push({ pathname: '/builder', params: { programId: program.id, day: index } });
  const schedule = (start: LocalDate): void => {
    const programId = newId();
    addToCalendar(
      programFrom(program, start).map((draft) => ({ ...draft, programId, programTitle: program.title })),
    );
  };
  const remove = (): void => {
    goBack();
    removeRecords('program', [program.id]);
    showUndo(t('programDeleted'), () => saveRecord('program', program));
  };

  return (
    <Screen
      title={program.title}
      subtitle={programSizeText(program)}
      actions={
        <IconButton icon="trash-can-outline" tone="softInk" label={t('deleteProgram')} onPress={remove} />
      }
      footer={
        <Row>
          <AssignButton tall disabled={days.length === 0} subject={() => ({ program })} />
          <Button
            grow
            kind="main"
            label={t('putOnCalendar')}
            disabled={days.length === 0}
            onPress={() => setSheet({ isScheduling: true })}
          />
        </Row>
      }
    >
      <TextField
        label={t('programName')}
        maxLength={LIMITS.nameChars}
        selectTextOnFocus
        value={typedTitle ?? program.title}
        onChange={rename}
      />
      {Array.from({ length: weekCount }, (_, week) => (
        <ProgramWeek
          key={week}
          week={week}
          days={days}
          onAdd={(addTo) => setSheet({ addTo })}
          onOpenDay={(day) => setSheet({ day, index: days.indexOf(day) })}
          onOpenWeek={() => setSheet({ week })}
        />
      ))}
      {weekCount < LIMITS.programWeeks && (
        <Button icon="plus" label={t('addWeek')} onPress={() => setLeastWeeks(weekCount + 1)} />
      )}

      {sheet && 'addTo' in sheet && (
        <TemplatePicker
          onClose={close}
          onPick={(workout) => setDays([...days, { dayOffset: sheet.addTo, workout }])}
        />
      )}
      {sheet && 'day' in sheet && (
        <MenuSheet
          title={workoutTitle(sheet.day.workout)}
          onClose={close}
          entries={[
            { icon: 'pencil-outline', title: t('editWorkout'), onPress: () => editDay(sheet.index) },
            {
              icon: 'trash-can-outline',
              tone: 'bad',
              title: t('removeWorkout'),
              onPress: () =>
                setDays(
                  days.filter((_, index) => index !== sheet.index),
                  t('workoutRemoved'),
                ),
            },
          ]}
        />
      )}
      {sheet && 'week' in sheet && (
        <MenuSheet
          title={t('week', { number: sheet.week + 1 })}
          onClose={close}
          entries={[
            {
              icon: 'content-copy',
              title: t('duplicateWeek'),
              onPress: () => setDays(withWeekCopies(days, sheet.week, 2)),
            },
            {
              icon: 'trash-can-outline',
              tone: 'bad',
              title: t('removeWeek'),
              onPress: () => removeWeek(sheet.week),
            },
          ]}
        />
      )}
      {sheet && 'isScheduling' in sheet && (
        <DateSheet
          title={t('firstDay')}
          confirmLabel={t('putOnCalendar')}
          initial={nextWeekStart}
          days={[today, nextWeekStart, shiftDate(nextWeekStart, 7)]}
          onPick={schedule}
          onClose={close}
        >
          <Text tone="softInk">{t('firstDayDetail')}</Text>
        </DateSheet>
      )}
    </Screen>
  );
}

export function ProgramScreen(): ReactNode {
  const { id, isNew } = useLocalSearchParams<{ id: string; isNew?: string }>();
  const user = useUser();
  const program =
    useRecord('program', id) ??
    (isNew && idField.safeParse(id).success
      ? { id, ownerId: user.id, title: t('untitledProgram'), days: [] }
      : undefined);
  return program ? <ProgramEditor program={program} /> : <NotFound text={t('programGone')} />;
}
