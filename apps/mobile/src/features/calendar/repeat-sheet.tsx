import { MOST_REPEAT_WEEKS, weeklyCopies } from '@multisport/shared/calendar';
import type { PlannedWorkout } from '@multisport/shared/records';
import { useState, type ReactNode } from 'react';
import { Button, Row, Sheet, Stepper, Text } from '@/components/ui';
import { calendarText as t } from '@/i18n/en/calendar';
import { addToCalendar } from './plan-actions';

interface RepeatSheetProps {
  title: string;
  plans: readonly PlannedWorkout[];
  initialWeeks: number;
  onClose: () => void;
}

/** Copies one workout, or a week of them, into the weeks that follow. */
export function RepeatSheet({ title, plans, initialWeeks, onClose }: RepeatSheetProps): ReactNode {
  const [weeks, setWeeks] = useState(initialWeeks);
  const add = (): void => {
    onClose();
    addToCalendar(weeklyCopies(plans, weeks));
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button kind="main" label={t('addCopies', { count: plans.length * weeks })} onPress={add} />}
    >
      <Text tone="softInk">{t('copyWeekDetail', { count: plans.length })}</Text>
      <Row>
        <Text kind="strong" grow>
          {t('weeksAhead', { count: weeks })}
        </Text>
        <Stepper label={t('weeks')} value={weeks} min={1} max={MOST_REPEAT_WEEKS} onChange={setWeeks} />
      </Row>
    </Sheet>
  );
}
