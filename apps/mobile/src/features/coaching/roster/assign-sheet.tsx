import type { Assignment, AssignmentReply } from '@multisport/shared/coaching';
import { dateField, type Program, type Workout } from '@multisport/shared/records';
import { datesFrom, shiftDate, weekStartOf } from '@multisport/shared/units';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import {
  Button,
  Chip,
  ChipGroup,
  Column,
  DateField,
  Item,
  Notice,
  Section,
  Sheet,
  showUndo,
  Text,
} from '@/components/ui';
import { dayName, joinParts, workoutTitle } from '@/features/workout-view';
import { TemplatePicker } from '@/features/workouts';
import { commonText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import { newId } from '@/platform/ids';
import { api, syncNow, useRecords, useToday, useUser, useCall } from '@/store';
import { refresh } from '../data/cache';
import { undoPublication } from '../data/publications';
import { useRoster } from '../data/queries';
import { FetchState } from '../fetch-state';
import { toggled } from './toggled';

export type Subject =
  | { workout: Workout; program?: undefined }
  | { program: Pick<Program, 'title' | 'days'>; workout?: undefined };

interface AssignProps {
  /** Chosen from the start. */
  athleteIds?: readonly string[];
  /** Called as the sheet closes, if the assignment stands. */
  onAssigned?: () => void;
  onClose: () => void;
}

export function AssignSheet({
  workout,
  program,
  athleteIds = [],
  onAssigned,
  onClose,
}: Subject & AssignProps): ReactNode {
  const today = useToday();
  const nextWeek = shiftDate(weekStartOf(today, useUser().weekStartsOn), 7);
  const roster = useRoster();
  const { isBusy, failure, run } = useCall();
  const [id] = useState(newId);
  const [picked, setPicked] = useState(athleteIds);
  const [date, setDate] = useState(program ? nextWeek : today);
  const [reply, setReply] = useState<AssignmentReply>();
  const rows = [...(roster.data ?? [])].sort((a, b) => a.name.localeCompare(b.name));
  const everyone = rows.map(({ athleteId }) => athleteId);
  const chosen = everyone.filter((athleteId) => picked.includes(athleteId));
  const isEveryone = chosen.length === everyone.length;
  const assignedText = t('assigned', { count: chosen.length });

  const finish = (): void => {
    onClose();
    onAssigned?.();
    showUndo(assignedText, () => void undoPublication(id));
  };
  const assign = async (): Promise<void> => {
    // The server takes the coach's own exercises from their synced library.
    await syncNow();
    const assignment: Assignment = { id, athleteIds: chosen, date, template: workout, program };
    const { data } = await api.post<AssignmentReply>('/assignments', assignment, { timeout: 120_000 });
    void refresh();
    if (data.athletes.some(({ missing }) => missing.length > 0)) setReply(data);
    else finish();
  };

  if (reply) {
    return (
      <Sheet
        title={assignedText}
        onClose={finish}
        footer={<Button kind="main" label={commonText('done')} onPress={finish} />}
      >
        <Notice tone="caution" text={t('lackingDetail')} />
        <Column gap="none">
          {reply.athletes
            .filter(({ missing }) => missing.length > 0)
            .sort((a, b) => a.name.localeCompare(b.name))
            .map(({ athleteId, name, missing }) => (
              <Item
                key={athleteId}
                bare
                title={name}
                detail={joinParts(...missing.map((setting) => t(`lacks.${setting}`)))}
              />
            ))}
        </Column>
      </Sheet>
    );
  }

  const footer = (
    <Column gap="sm">
      {failure && <Notice tone="bad" text={failure} />}
      <Button
        kind="main"
        label={t('assignTo', { count: chosen.length })}
        disabled={chosen.length === 0 || !dateField.safeParse(date).success}
        busy={isBusy}
        onPress={() => run(assign)}
      />
    </Column>
  );
  return (
    <Sheet
      tall
      title={t('assignTitle', { title: program ? program.title : workoutTitle(workout) })}
      onClose={onClose}
      footer={footer}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column>
          <DateField label={t(program ? 'firstDay' : 'day')} value={date} onChange={setDate} />
          <ChipGroup label={commonText('chooseDate')}>
            {(program ? [today, nextWeek, shiftDate(nextWeek, 7)] : datesFrom(today, 7)).map((day) => (
              <Chip
                key={day}
                label={dayName(day, today)}
                selected={day === date}
                onPress={() => setDate(day)}
              />
            ))}
          </ChipGroup>
          <Section title={t('athletes')}>
            <FetchState of={roster} />
            {roster.data?.length === 0 && <Text tone="softInk">{t('noAthletes')}</Text>}
            <ChipGroup label={t('athletes')}>
              {rows.length > 1 && (
                <Chip
                  role="checkbox"
                  icon="account-group-outline"
                  label={t('everyone')}
                  selected={isEveryone}
                  onPress={() => setPicked(isEveryone ? [] : everyone)}
                />
              )}
              {rows.map(({ athleteId, name }) => (
                <Chip
                  key={athleteId}
                  role="checkbox"
                  label={name}
                  icon={chosen.includes(athleteId) ? 'check' : undefined}
                  selected={chosen.includes(athleteId)}
                  onPress={() => setPicked(toggled(chosen, athleteId))}
                />
              ))}
            </ChipGroup>
          </Section>
        </Column>
      </ScrollView>
    </Sheet>
  );
}

/** Picks a template or a Program, and then assigns it. */
export function AssignFlow(props: AssignProps): ReactNode {
  const programs = useRecords('program').filter(({ days }) => days.length > 0);
  const [subject, setSubject] = useState<Subject>();
  if (subject) return <AssignSheet {...subject} {...props} />;
  return (
    <TemplatePicker staysOpen onPick={(workout) => setSubject({ workout })} onClose={props.onClose}>
      {programs.length > 0 && (
        <Section title={t('programs')}>
          <ChipGroup scroll label={t('programs')}>
            {programs.map((program) => (
              <Chip
                key={program.id}
                icon="calendar-range"
                label={program.title}
                onPress={() => setSubject({ program })}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
    </TemplatePicker>
  );
}
