import type { ExerciseFacts } from '@multisport/shared/exercises';
import type { Sport } from '@multisport/shared/records';
import { useState, type ReactNode } from 'react';
import { Button, Sheet } from '@/components/ui';
import { libraryText as t } from '@/i18n/en/library';
import { ExerciseList } from './exercise-list';

interface ExercisePickerProps {
  title?: string;
  multiple?: boolean;
  /** Its exercises come first. */
  sport?: Sport;
  /** In the order of choosing, and never empty. `onClose` follows. */
  onPick: (exercises: [ExerciseFacts, ...ExerciseFacts[]]) => void;
  onClose: () => void;
}

/** A sheet, open while it is rendered. */
export function ExercisePicker({ title, multiple, sport, onPick, onClose }: ExercisePickerProps): ReactNode {
  const [chosen, setChosen] = useState<ExerciseFacts[]>([]);

  const finish = ([first, ...others]: ExerciseFacts[]): void => {
    if (first) onPick([first, ...others]);
    onClose();
  };
  const toggle = (exercise: ExerciseFacts): void =>
    setChosen((before) => {
      const others = before.filter(({ id }) => id !== exercise.id);
      return others.length < before.length ? others : [...before, exercise];
    });

  const footer = multiple && (
    <Button
      kind="main"
      label={t('add', { count: chosen.length })}
      disabled={chosen.length === 0}
      onPress={() => finish(chosen)}
    />
  );
  return (
    <Sheet tall title={title ?? t(multiple ? 'chooseMany' : 'chooseOne')} onClose={onClose} footer={footer}>
      <ExerciseList
        sport={sport}
        chosen={multiple ? chosen : undefined}
        onPress={multiple ? toggle : (exercise) => finish([exercise])}
      />
    </Sheet>
  );
}
