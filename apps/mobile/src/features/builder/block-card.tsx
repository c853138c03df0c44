import {
  editBlock,
  insertSteps,
  invitesRepeats,
  newSetRest,
  SET_REST,
  STEP_ADDITIONS,
  stepToAdd,
  withRepeats,
  type StepAddition,
} from '@multisport/shared/editing';
import { LIMITS, type Block, type Step, type Workout } from '@multisport/shared/records';
import { isEnduranceSport } from '@multisport/shared/workout';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Draggable, DropZone } from '@/components/drag';
import { Box, Card, Chip, Column, Icon, IconButton, Row, Stepper, Text } from '@/components/ui';
import { blockName, describeBlock, joinParts, sportName, StepLine } from '@/features/workout-view';
import { builderText as t } from '@/i18n/en/builder';
import { workoutText } from '@/i18n/en/workout-view';
import { space, TARGET_SIZE } from '@/theme';
import { useAthlete, useEditor } from './editor';

type Setting = Pick<Workout, 'sport' | 'pool' | 'exercises'>;

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  grow: { flex: 1, minWidth: 0 },
  handle: {
    minHeight: TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.sm,
  },
  step: {
    minHeight: TARGET_SIZE + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  note: { paddingHorizontal: space.lg },
  additions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, paddingHorizontal: space.md },
});

interface StepRowProps {
  step: Step;
  block: number;
  index: number;
  setting: Setting;
}

const StepRow = memo(function StepRow({ step, block, index, setting }: StepRowProps): ReactNode {
  const editor = useEditor();
  const athlete = useAthlete();
  const id = `${block}.${index}`;
  const row = (
    <Draggable
      itemId={id}
      isFixed={index === SET_REST}
      style={styles.step}
      onPress={() => editor.open({ kind: 'step', place: { block, step: index } })}
    >
      <Box style={styles.grow}>
        <StepLine
          step={step}
          workout={setting}
          athlete={athlete}
          lead={index === SET_REST ? t('betweenSets') : undefined}
        />
      </Box>
      <Icon name="chevron-right" tone="faintInk" />
    </Draggable>
  );
  return index === SET_REST ? row : <DropZone zoneId={id}>{row}</DropZone>;
});

const additionName = (addition: StepAddition): string =>
  isEnduranceSport(addition) ? sportName(addition) : t(addition);

interface BlockCardProps {
  block: Block;
  index: number;
  setting: Setting;
}

function Additions({ block, index, setting }: BlockCardProps): ReactNode {
  const editor = useEditor();
  const add = (step: number, added: Step): void => {
    const place = { block: index, step };
    const isAdded = editor.edit((workout) => insertSteps(workout, place, [added]));
    if (isAdded && added.role !== 'transition') editor.open({ kind: 'step', place });
  };
  const choose = (addition: StepAddition): void =>
    addition === 'exercise'
      ? editor.open({ kind: 'pickSteps', index })
      : add(block.steps.length, stepToAdd(addition, setting, block));
  return (
    <DropZone
      zoneId={`${index}.${block.steps.length}`}
      role="group"
      aria-label={t('addStep')}
      style={styles.additions}
    >
      {STEP_ADDITIONS[setting.sport].map((addition) => (
        <Chip
          key={addition}
          icon="plus"
          tone="softInk"
          label={additionName(addition)}
          onPress={() => choose(addition)}
        />
      ))}
      {(block.sets ?? 1) > 1 && !block.setRest && (
        <Chip
          icon="plus"
          tone="softInk"
          label={t('betweenSets')}
          onPress={() => add(SET_REST, newSetRest(setting))}
        />
      )}
    </DropZone>
  );
}

export const BlockCard = memo(function BlockCard({ block, index, setting }: BlockCardProps): ReactNode {
  const editor = useEditor();
  const name = blockName(block, index);
  const hasStepper = !block.repScheme && (block.repeats > 1 || invitesRepeats(block, setting));
  const sets = block.sets ?? 1;
  const format = joinParts(
    hasStepper && sets > 1 && workoutText('setCount', { count: sets }),
    describeBlock(hasStepper ? { ...block, repeats: 1, sets: 1 } : block),
  );
  return (
    <Card flush role="group" aria-label={name}>
      <DropZone zoneId={String(index)} style={styles.header}>
        <Box style={styles.grow}>
          <Draggable
            itemId={String(index)}
            style={styles.handle}
            onPress={() => editor.open({ kind: 'block', index })}
          >
            <Icon name="drag-vertical" tone="faintInk" />
            <Column gap="none" grow>
              <Text kind="label">{name}</Text>
              {format ? <Text kind="captionStrong">{format}</Text> : null}
            </Column>
          </Draggable>
        </Box>
        <Row gap="none">
          {hasStepper && (
            <Stepper
              label={t('repeats')}
              value={block.repeats}
              text={workoutText('repeats', { repeats: block.repeats })}
              min={1}
              max={LIMITS.repeats}
              onChange={(repeats) =>
                editor.edit(
                  (workout) => editBlock(workout, index, (each) => withRepeats(each, repeats)),
                  `repeats ${index}`,
                )
              }
            />
          )}
          <IconButton
            icon="dots-horizontal"
            tone="softInk"
            label={t('blockActions', { name })}
            onPress={() => editor.open({ kind: 'blockMenu', index })}
          />
        </Row>
      </DropZone>
      {block.steps.map((step, stepIndex) => (
        <StepRow key={stepIndex} step={step} block={index} index={stepIndex} setting={setting} />
      ))}
      {block.setRest && <StepRow step={block.setRest} block={index} index={SET_REST} setting={setting} />}
      {block.note ? (
        <Text kind="caption" style={styles.note}>
          {block.note}
        </Text>
      ) : null}
      <Additions block={block} index={index} setting={setting} />
    </Card>
  );
});
