import type { Sport, Workout } from '@multisport/shared/records';
import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui';
import { workoutsText as t } from '@/i18n/en/workouts';
import { TemplateList } from './template-list';

/** Closes on a choice, unless it `staysOpen`. `children` are other choices, above the list. */
export function TemplatePicker({
  sport,
  staysOpen,
  children,
  onPick,
  onClose,
}: {
  sport?: Sport;
  staysOpen?: boolean;
  children?: ReactNode;
  onPick: (workout: Workout) => void;
  onClose: () => void;
}): ReactNode {
  const pick = (workout: Workout): void => {
    if (!staysOpen) onClose();
    onPick(workout);
  };
  return (
    <Sheet tall title={t('choose')} onClose={onClose}>
      {children}
      <TemplateList initialSport={sport} onPick={pick} />
    </Sheet>
  );
}
