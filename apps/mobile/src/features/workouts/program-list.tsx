import { isChangeable, programWeekCount } from '@multisport/shared/calendar';
import type { PlannedWorkout, Program } from '@multisport/shared/records';
import { shiftDate } from '@multisport/shared/units';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button, Card, Column, EmptyState, Item, Section } from '@/components/ui';
import { removeScheduledProgram } from '@/features/calendar';
import { joinParts } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { workoutsText as t } from '@/i18n/en/workouts';
import { newId } from '@/platform/ids';
import { usePlans, useRecords, useToday } from '@/store';

const AHEAD_DAYS = 5 * 365;

/** The program is stored at its first edit, so backing out leaves no empty one. */
export const openNewProgram = (): void => router.push(`/program/${newId()}?isNew=1`);

export const programSizeText = (program: Program): string =>
  joinParts(
    t('weekCount', { count: programWeekCount(program) }),
    t('workoutCount', { count: program.days.length }),
  );

function ScheduledPrograms(): ReactNode {
  const today = useToday();
  const runs = new Map<string, PlannedWorkout[]>();
  for (const plan of usePlans(today, shiftDate(today, AHEAD_DAYS)) ?? []) {
    if (plan.programId && isChangeable(plan))
      runs.set(plan.programId, [...(runs.get(plan.programId) ?? []), plan]);
  }
  if (runs.size === 0) return null;
  return (
    <Section title={t('onCalendar')}>
      <Card flush>
        {[...runs].map(([programId, plans]) => {
          const title = plans[0]?.programTitle ?? t('program');
          const remove = (
            <Button
              kind="danger"
              label={t('remove')}
              aria-label={t('removeNamed', { title })}
              onPress={() => removeScheduledProgram(programId)}
            />
          );
          return (
            <Item
              key={programId}
              icon="calendar-check-outline"
              title={title}
              detail={t('left', { count: plans.length, last: dateText(plans.at(-1)?.date ?? today) })}
              trailing={remove}
            />
          );
        })}
      </Card>
    </Section>
  );
}

export function ProgramList(): ReactNode {
  const programs = [...useRecords('program')].sort((a, b) => (a.id < b.id ? 1 : -1));
  return (
    <ScrollView>
      <Column gap="lg">
        <ScheduledPrograms />
        {programs.length === 0 ? (
          <EmptyState icon="calendar-range" title={t('noPrograms')} detail={t('noProgramsDetail')} />
        ) : (
          <Section title={t('programs')}>
            <Card flush>
              {programs.map((program) => (
                <Item
                  key={program.id}
                  icon="calendar-range"
                  title={program.title}
                  detail={programSizeText(program)}
                  onPress={() => router.push(`/program/${program.id}`)}
                />
              ))}
            </Card>
          </Section>
        )}
      </Column>
    </ScrollView>
  );
}
