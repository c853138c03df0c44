import { moveBlock, moveStep } from '@multisport/shared/editing';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { DragArea } from '@/components/drag';
import { Box, Notice, Section } from '@/components/ui';
import { StepList } from '@/features/workout-view';
import { builderText as t } from '@/i18n/en/builder';
import { OUT_OF_VIEW } from '@/platform/out-of-view';
import { space } from '@/theme';
import { BlockCard } from './block-card';
import { useAthlete, useEditor, useEditorState } from './editor';
import { StartingBlocks } from './starting-blocks';

const styles = StyleSheet.create({ cards: { gap: space.md } });

/** While some text is unread the steps are only shown, since an edit to them would write that text away. */
function UnreadSteps({ count }: { count: number }): ReactNode {
  const editor = useEditor();
  const leaveOut = { label: t('leaveOut'), onPress: () => editor.edit((workout) => workout) };
  return (
    <>
      <Notice tone="caution" text={t('unread', { count })} action={leaveOut} />
      <StepList workout={useEditorState((state) => state.workout)} athlete={useAthlete()} />
    </>
  );
}

export function BlockList(): ReactNode {
  const editor = useEditor();
  const blocks = useEditorState((state) => state.covered ?? state.workout.blocks);
  const isCovered = useEditorState((state) => state.covered !== undefined);
  const problemCount = useEditorState((state) => state.problems.length);
  const sport = useEditorState((state) => state.workout.sport);
  const pool = useEditorState((state) => state.workout.pool);
  const exercises = useEditorState(useShallow((state) => state.workout.exercises));
  const setting = { sport, pool, exercises };

  // A block's id is its index, and a step's `block.step`.
  const drop = (itemId: string, zoneId: string): void => {
    const [fromBlock = 0, fromStep] = itemId.split('.').map(Number);
    const [block = 0, step = 0] = zoneId.split('.').map(Number);
    if (itemId === zoneId || (fromStep === undefined && fromBlock === block)) return;
    editor.edit((workout) =>
      fromStep === undefined
        ? moveBlock(workout, fromBlock, block)
        : moveStep(workout, { block: fromBlock, step: fromStep }, { block, step }),
    );
  };

  if (problemCount > 0) return <UnreadSteps count={problemCount} />;
  if (blocks.length === 0)
    return (
      <Section title={t('startWith')}>
        <StartingBlocks />
      </Section>
    );
  return (
    <DragArea onDrop={drop} style={styles.cards}>
      {blocks.map((block, index) => (
        <Box key={index} style={isCovered ? OUT_OF_VIEW.skipped : OUT_OF_VIEW.drawn}>
          <BlockCard block={block} index={index} setting={setting} />
        </Box>
      ))}
    </DragArea>
  );
}
