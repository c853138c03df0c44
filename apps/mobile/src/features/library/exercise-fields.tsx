import { EQUIPMENT } from '@multisport/shared/exercises';
import { MEASURES, MUSCLES, PATTERNS, SPORTS } from '@multisport/shared/records';
import type { ReactNode } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { Chip, ChipGroup, Section, SwitchRow, Text, TextField } from '@/components/ui';
import { sportName } from '@/features/workout-view';
import { libraryText as t, termText } from '@/i18n/en/library';
import type { Draft } from './exercise-draft';
import { TagChips } from './tag-chips';
import { tagName } from './wording';

interface FieldProps<Name> {
  control: Control<Draft>;
  name: Name;
}

function WrittenField({ control, name }: FieldProps<'name' | 'instructions' | 'cues'>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...field}
          label={t(name)}
          hint={name === 'cues' ? t('cuesHint') : undefined}
          multiline={name !== 'name'}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}

function OneOfField({ control, name }: FieldProps<'measure' | 'pattern'>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Section title={t(name)}>
      <ChipGroup label={t(name)}>
        {(name === 'measure' ? MEASURES : PATTERNS).map((term) => (
          <Chip
            key={term}
            label={termText(term)}
            selected={term === field.value}
            onPress={() => field.onChange(term)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

function SwitchField({ control, name }: FieldProps<'perSide' | 'isPair'>): ReactNode {
  const { field } = useController({ control, name });
  const key = name === 'isPair' ? 'pair' : name;
  return <SwitchRow label={t(key)} hint={t(`${key}Hint`)} value={field.value} onChange={field.onChange} />;
}

export function ExerciseFields({
  control,
  isLogged,
}: {
  control: Control<Draft>;
  isLogged: boolean;
}): ReactNode {
  const muscles = useController({ control, name: 'muscleGroups' }).field;
  const equipment = useController({ control, name: 'equipment' }).field;
  const sports = useController({ control, name: 'sports' }).field;
  return (
    <>
      <WrittenField control={control} name="name" />
      <OneOfField control={control} name="measure" />
      <Section title={t('muscles')}>
        <TagChips
          label={t('muscles')}
          tags={MUSCLES}
          nameOf={tagName}
          value={muscles.value}
          onChange={muscles.onChange}
        />
      </Section>
      <Section title={t('equipment')}>
        <TagChips
          label={t('equipment')}
          tags={EQUIPMENT}
          nameOf={tagName}
          value={equipment.value}
          onChange={equipment.onChange}
        />
      </Section>
      <Section title={t('sports')}>
        <TagChips
          label={t('sports')}
          tags={SPORTS}
          nameOf={sportName}
          value={sports.value}
          onChange={sports.onChange}
        />
      </Section>
      <OneOfField control={control} name="pattern" />
      {isLogged ? (
        <Text kind="caption">{t('countingFixed')}</Text>
      ) : (
        <>
          <SwitchField control={control} name="perSide" />
          <SwitchField control={control} name="isPair" />
        </>
      )}
      <WrittenField control={control} name="instructions" />
      <WrittenField control={control} name="cues" />
    </>
  );
}
