import type { Sport } from '@multisport/shared/records';
import type { LocalDate } from '@multisport/shared/units';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Column, Item, Sheet } from '@/components/ui';
import { TemplatePicker } from '@/features/workouts';
import { dateText } from '@/i18n';
import { calendarText as t } from '@/i18n/en/calendar';
import { useToday } from '@/store';
import { addToCalendar } from './plan-actions';

export function AddToDay({
  date,
  sport,
  onClose,
}: {
  date: LocalDate;
  sport?: Sport;
  onClose: () => void;
}): ReactNode {
  const today = useToday();
  const [isPicking, setPicking] = useState(false);
  const open = (pathname: '/builder' | '/log'): void => {
    onClose();
    router.push({ pathname, params: { date, ...(sport && { sport }) } });
  };

  if (isPicking)
    return (
      <TemplatePicker
        sport={sport}
        onClose={onClose}
        onPick={(workout) => addToCalendar([{ workout, date }])}
      />
    );
  return (
    <Sheet title={dateText(date, 'EEEE d MMMM')} onClose={onClose}>
      <Column gap="none">
        <Item bare icon="view-agenda-outline" title={t('fromTemplate')} onPress={() => setPicking(true)} />
        <Item bare icon="plus" title={t('build')} onPress={() => open('/builder')} />
        {date <= today && <Item bare icon="pencil-outline" title={t('log')} onPress={() => open('/log')} />}
      </Column>
    </Sheet>
  );
}
