import { dateField } from '@multisport/shared/records';
import { datesFrom, daysBetween, type LocalDate } from '@multisport/shared/units';
import { useState, type ReactNode } from 'react';
import { Button, Chip, ChipGroup, DateField, Sheet } from '@/components/ui';
import { commonText, dateText } from '@/i18n';
import { useToday } from '@/store';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** `Today`, `Tomorrow` or `Fri 8 Jan`, with the year when it is another one. */
export function dayName(date: LocalDate, today: LocalDate): string {
  const near = NEAR_DAYS[daysBetween(today, date) + 1];
  return near
    ? commonText(near)
    : dateText(date, date.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

interface DateSheetProps {
  title: string;
  /** The button that takes the date in the field. */
  confirmLabel: string;
  initial?: LocalDate;
  /** The days offered as chips: the coming week by default. */
  days?: readonly LocalDate[];
  onPick: (date: LocalDate) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** One tap for a day close by, and a date field for any other. It closes on a choice. */
export function DateSheet({
  title,
  confirmLabel,
  initial,
  days,
  onPick,
  onClose,
  children,
}: DateSheetProps): ReactNode {
  const today = useToday();
  const [date, setDate] = useState(initial ?? today);
  const pick = (picked: LocalDate): void => {
    onClose();
    onPick(picked);
  };
  const confirm = (
    <Button
      kind="main"
      label={confirmLabel}
      disabled={!dateField.safeParse(date).success}
      onPress={() => pick(date)}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={confirm}>
      {children}
      <ChipGroup label={commonText('chooseDate')}>
        {(days ?? datesFrom(today, 7)).map((day) => (
          <Chip key={day} label={dayName(day, today)} onPress={() => pick(day)} />
        ))}
      </ChipGroup>
      <DateField label={commonText('date')} value={date} onChange={setDate} />
    </Sheet>
  );
}
