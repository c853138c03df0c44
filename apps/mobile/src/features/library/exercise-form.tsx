import { zodResolver } from '@hookform/resolvers/zod';
import { findNamesake } from '@multisport/shared/exercises';
import type { Exercise, Sport } from '@multisport/shared/records';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Notice, Sheet } from '@/components/ui';
import { commonText } from '@/i18n';
import { libraryText as t } from '@/i18n/en/library';
import { newId } from '@/platform/ids';
import { saveRecord, setDeviceValue, useDeviceValue, useRecords, useUser } from '@/store';
import { space } from '@/theme';
import { blankExercise, draftOf, draftSchema, withDraft, type Draft } from './exercise-draft';
import { ExerciseFields } from './exercise-fields';

const styles = StyleSheet.create({ fields: { gap: space.lg, paddingBottom: space.lg } });

interface ExerciseFormProps {
  /** The one to edit. Without it a new one starts from `name` and `sport`. */
  exercise?: Exercise;
  name?: string;
  sport?: Sport;
  /** Sessions count their totals by it, so how it counts may not change. */
  isLogged?: boolean;
  onSaved?: (exercise: Exercise) => void;
  onClose: () => void;
}

/** A sheet is easily swiped away, so unsaved changes are kept for its next opening. */
export function ExerciseForm({
  exercise,
  name = '',
  sport,
  isLogged = false,
  onSaved,
  onClose,
}: ExerciseFormProps): ReactNode {
  const user = useUser();
  const custom = useRecords('exercise');
  const [base] = useState(() => exercise ?? blankExercise(newId(), user.id, name, sport));
  const draftKey = `exerciseDraft:${exercise?.id ?? `new:${name}`}`;
  const unsaved = useDeviceValue<Draft>(draftKey);
  const form = useForm<Draft>({
    resolver: zodResolver(draftSchema),
    defaultValues: unsaved ?? draftOf(base),
  });
  const [scroller, setScroller] = useState<ScrollView | null>(null);

  const save = form.handleSubmit((draft) => {
    const namesake = draft.name === exercise?.name ? undefined : findNamesake(draft.name, custom);
    if (namesake && namesake.id !== base.id) {
      const message = t(namesake.archived ? 'nameArchived' : 'nameTaken', { name: namesake.name });
      scroller?.scrollTo({ y: 0 });
      return form.setError('name', { message }, { shouldFocus: true });
    }
    const { perSide, isPair } = isLogged ? draftOf(base) : draft;
    const saved = withDraft(exercise ?? base, { ...draft, perSide, isPair });
    saveRecord('exercise', saved);
    setDeviceValue(draftKey, undefined);
    onClose();
    onSaved?.(saved);
  });
  const close = (): void => {
    const [draft, original] = [form.getValues(), draftOf(base)];
    const isChanged = (Object.keys(original) as (keyof Draft)[]).some(
      (field) => String(draft[field]) !== String(original[field]),
    );
    setDeviceValue(draftKey, isChanged ? draft : undefined);
    onClose();
  };
  const discard = (): void => {
    setDeviceValue(draftKey, undefined);
    form.reset(draftOf(base));
  };

  return (
    <Sheet
      tall
      title={t(exercise ? 'editTitle' : 'create')}
      onClose={close}
      footer={<Button kind="main" label={commonText('save')} onPress={() => void save()} />}
    >
      <ScrollView ref={setScroller} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        {unsaved && <Notice text={t('draftRestored')} action={{ label: t('discard'), onPress: discard }} />}
        <ExerciseFields control={form.control} isLogged={isLogged} />
      </ScrollView>
    </Sheet>
  );
}
