import { patched } from '@multisport/shared/editing';
import { LIMITS, workoutSchema } from '@multisport/shared/records';
import { STARTER_WORKOUTS } from '@multisport/shared/starters';
import type { ReactNode } from 'react';
import { useLiveForm } from '@/components/live-form';
import { Button, Chip, ChipGroup, Section, Sheet, Text, TextField } from '@/components/ui';
import { commonText } from '@/i18n';
import { builderText as t } from '@/i18n/en/builder';
import { useEditor } from './editor';

const schema = workoutSchema.pick({ note: true, benchmarkId: true });

export function DetailsSheet(): ReactNode {
  const editor = useEditor();
  const { sport, note, benchmarkId } = editor.workout;
  const form = useLiveForm({ note, benchmarkId }, schema, (details) =>
    editor.editSetting(
      (workout) => patched(workout, { note: details.note, benchmarkId: details.benchmarkId }),
      'details',
    ),
  );
  const benchmarks = STARTER_WORKOUTS.filter((starter) => starter.sport === sport && starter.benchmarkId);
  const close = (): void => editor.open(undefined);

  return (
    <Sheet
      title={t('details')}
      onClose={close}
      footer={<Button kind="main" label={commonText('done')} onPress={form.whenValid(close)} />}
    >
      <TextField
        multiline
        label={t('note')}
        maxLength={LIMITS.noteChars}
        value={form.value.note}
        error={form.errorAt('note')}
        onChange={(typed) => form.change({ note: typed || undefined })}
      />
      <Section title={t('benchmark')}>
        <ChipGroup label={t('benchmark')}>
          {[{ title: t('none'), benchmarkId: undefined }, ...benchmarks].map((choice) => (
            <Chip
              key={choice.title}
              label={choice.title}
              selected={choice.benchmarkId === form.value.benchmarkId}
              onPress={() => form.change({ benchmarkId: choice.benchmarkId })}
            />
          ))}
        </ChipGroup>
        <Text kind="caption">{t('benchmarkHint')}</Text>
      </Section>
    </Sheet>
  );
}
