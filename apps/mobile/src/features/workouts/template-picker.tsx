import type { Sport, Workout } from '@multisport/shared/records';
import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui';
import { workoutsText as t } from '@/i18n/en/workouts';
import { TemplateList } from './template-list';

/** Closes on a choice. */
export function TemplatePicker({
  sport,
  onPick,
  onClose,
}: {
  sport?: Sport;
  onPick: (workout: Workout) => void;
  onClose: () => void;
}): ReactNode {
  const pick = (workout: Workout): void => {
    onClose();
    onPick(workout);
  };
  return (
    <Sheet tall title={t('choose')} onClose={onClose}>
      <TemplateList initialSport={sport} onPick={pick} />
    </Sheet>
  );
}
