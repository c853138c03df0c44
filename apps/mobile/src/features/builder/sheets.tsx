import {
  duplicateBlock,
  insertSteps,
  moveBlock,
  newExerciseStep,
  removeBlock,
} from '@multisport/shared/editing';
import { useState, type ReactNode } from 'react';
import { MenuSheet, onDemand, Sheet, SwitchRow } from '@/components/ui';
import { ExercisePicker } from '@/features/library';
import { blockName, DateSheet } from '@/features/workout-view';
import { commonText } from '@/i18n';
import { builderText as t } from '@/i18n/en/builder';
import { useToday } from '@/store';
import { BlockSheet } from './block-sheet';
import { useEditor, useEditorState } from './editor';
import { schedule, type Purpose } from './saving';
import { StartingBlocks } from './starting-blocks';
import { StepSheet } from './step-sheet';

// It lists the benchmarks among the starter workouts, which the builder does not otherwise load.
const DetailsSheet = onDemand(async () => (await import('./details-sheet')).DetailsSheet);

function BlockMenu({ index }: { index: number }): ReactNode {
  const editor = useEditor();
  const blocks = useEditorState((state) => state.workout.blocks);
  const block = blocks[index];
  if (!block) return null;
  const move = (to: number) => () => editor.edit((workout) => moveBlock(workout, index, to));
  return (
    <MenuSheet
      title={blockName(block, index)}
      onClose={() => editor.open(undefined)}
      entries={[
        {
          icon: 'tune-variant',
          title: t('blockSettings'),
          onPress: () => editor.open({ kind: 'block', index }),
        },
        {
          icon: 'content-copy',
          title: t('duplicate'),
          onPress: () => editor.edit((workout) => duplicateBlock(workout, index)),
        },
        index > 0 && { icon: 'arrow-up', title: t('moveUp'), onPress: move(index - 1) },
        index < blocks.length - 1 && { icon: 'arrow-down', title: t('moveDown'), onPress: move(index + 1) },
        {
          icon: 'trash-can-outline',
          tone: 'bad',
          title: commonText('delete'),
          onPress: () => editor.remove(t('blockDeleted'), (workout) => removeBlock(workout, index)),
        },
      ]}
    />
  );
}

function ScheduleSheet({ purpose }: { purpose: Purpose }): ReactNode {
  const editor = useEditor();
  const today = useToday();
  const [alsoSave, setAlsoSave] = useState(purpose.templateId !== undefined);
  return (
    <DateSheet
      title={t('schedule')}
      confirmLabel={t('schedule')}
      initial={purpose.date}
      onPick={(date) => schedule(editor, purpose, { date, today, alsoSave })}
      onClose={() => editor.open(undefined)}
    >
      <SwitchRow
        label={t(purpose.templateId ? 'alsoUpdate' : 'alsoSave')}
        value={alsoSave}
        onChange={setAlsoSave}
      />
    </DateSheet>
  );
}

export function Sheets({ purpose }: { purpose: Purpose }): ReactNode {
  const editor = useEditor();
  const sheet = useEditorState((state) => state.sheet);
  const sport = useEditorState((state) => state.workout.sport);
  const close = (): void => editor.open(undefined);

  switch (sheet?.kind) {
    case undefined:
      return null;
    case 'step':
      return <StepSheet key={`${sheet.place.block}.${sheet.place.step}`} place={sheet.place} />;
    case 'block':
      return <BlockSheet index={sheet.index} />;
    case 'blockMenu':
      return <BlockMenu index={sheet.index} />;
    case 'details':
      return <DetailsSheet />;
    case 'schedule':
      return <ScheduleSheet purpose={purpose} />;
    case 'startingBlocks':
      return (
        <Sheet title={t('addMore')} onClose={close}>
          <StartingBlocks />
        </Sheet>
      );
    case 'pickForBlock':
      return (
        <ExercisePicker
          multiple
          sport={sport}
          onPick={(picked) => editor.addBlock(sheet.name, picked)}
          onClose={close}
        />
      );
    case 'pickSteps':
      return (
        <ExercisePicker
          multiple
          sport={sport}
          onClose={close}
          onPick={(picked) =>
            editor.edit((workout) => {
              const block = workout.blocks[sheet.index];
              const steps = picked.map((exercise) => newExerciseStep(exercise, workout, block));
              return insertSteps(workout, { block: sheet.index, step: block?.steps.length ?? 0 }, steps);
            })
          }
        />
      );
  }
}
