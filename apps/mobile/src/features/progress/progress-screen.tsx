import { shiftDate, weekStartOf, type LocalDate } from '@multisport/shared/units';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, Screen } from '@/components/ui';
import { progressText as t } from '@/i18n/en/progress';
import { usePlans, useToday, useUser } from '@/store';
import { AthleteProgress } from './athlete-progress';
import { useOwnRecords } from './use-own-records';

/** The four weeks that a figure is compared with, and a day to show that the log had begun by then. */
const COMPARED_DAYS = 29;

export function ProgressScreen(): ReactNode {
  const today = useToday();
  const { weekStartsOn } = useUser();
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const weekStart = weekStartOf(chosenDate ?? today, weekStartsOn);
  const weekEnd = shiftDate(weekStart, 6);
  const records = useOwnRecords(shiftDate(weekStart, -COMPARED_DAYS), weekEnd);
  const plans = usePlans(weekStart, weekEnd);
  const links = (
    <>
      <Button kind="link" label={t('goals')} onPress={() => router.push('/goals')} />
      <Button kind="link" label={t('history')} onPress={() => router.push('/history')} />
    </>
  );
  return (
    <Screen place="tab" width="full" title={t('title')} actions={links}>
      <AthleteProgress
        isOwn
        records={{ ...records, plans }}
        today={today}
        date={weekStart}
        onDateChange={setChosenDate}
        onOpenSession={({ id }) => router.push(`/session/${id}`)}
        onOpenPlan={({ id }) => router.push(`/plan/${id}`)}
      />
    </Screen>
  );
}
