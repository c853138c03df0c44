import { useState, type ReactNode } from 'react';
import { Chip, ChipGroup, Item } from '@/components/ui';
import { ExercisePicker, ExercisePicture } from '@/features/library';
import { exerciseName, SPORT_ICONS, sportName } from '@/features/workout-view';
import { builderText as t } from '@/i18n/en/builder';
import type { StepFieldsProps } from './form-fields';

const STROKES = ['freestyle', 'backstroke', 'breaststroke', 'butterfly', 'swim-kick', 'swim-pull'];

/** What is done in a step: its exercise, or its sport and stroke. */
export function SubjectFields({ form: { value, change }, options, setting }: StepFieldsProps): ReactNode {
  const [isPicking, setPicking] = useState(false);
  const { exerciseId } = value;
  const isSwim = value.kind === 'interval' && options.sport === 'swim' && value.role !== 'transition';
  const named = [...new Set([...(isSwim ? STROKES : []), ...(exerciseId ? [exerciseId] : [])])];

  return (
    <>
      {value.kind === 'exercise' && (
        <Item
          bare
          leading={exerciseId && <ExercisePicture exerciseId={exerciseId} size={44} />}
          title={t('changeExercise')}
          onPress={() => setPicking(true)}
        />
      )}
      {options.legs.length > 1 && (
        <ChipGroup label={t('leg')}>
          {options.legs.map((sport) => (
            <Chip
              key={sport}
              label={sportName(sport)}
              icon={SPORT_ICONS[sport]}
              tone={sport}
              selected={sport === options.sport}
              onPress={() =>
                sport !== options.sport && change({ sport, exerciseId: undefined, targets: undefined })
              }
            />
          ))}
        </ChipGroup>
      )}
      {value.kind !== 'exercise' && named.length > 0 && (
        <ChipGroup label={t('stroke')}>
          {named.map((id) => (
            <Chip
              key={id}
              tone={options.sport}
              label={exerciseName(id, setting.exercises)}
              selected={id === exerciseId}
              onPress={() => change({ exerciseId: id === exerciseId ? undefined : id })}
            />
          ))}
          {isSwim && <Chip tone="swim" icon="magnify" label={t('drill')} onPress={() => setPicking(true)} />}
        </ChipGroup>
      )}
      {isPicking && (
        <ExercisePicker
          sport={options.sport}
          onPick={([{ id }]) => change({ exerciseId: id })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
