import type { Athlete, Step, Workout } from '@multisport/shared/records';
import { sportOfStep, zoneOfStep } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Card, Column, Row, Text } from '@/components/ui';
import { workoutText } from '@/i18n/en/workout-view';
import { radii, usePalette, zoneTone } from '@/theme';
import { blockName, describeBlock, describeStep, joinParts } from './wording';

const styles = StyleSheet.create({
  stripe: { width: 4, alignSelf: 'stretch', borderRadius: radii.pill },
  scheme: { flexShrink: 1 },
});

interface StepLineProps {
  step: Step;
  workout: Pick<Workout, 'sport' | 'pool' | 'exercises'>;
  athlete: Athlete;
  /** Goes before the detail, such as "Between sets". */
  lead?: string;
}

export function StepLine({ step, workout, athlete, lead }: StepLineProps): ReactNode {
  const palette = usePalette();
  const { title, detail } = describeStep(step, workout, athlete);
  const zone = zoneOfStep(step, athlete);
  const tone = zone
    ? zoneTone(zone)
    : step.kind === 'rest' || step.role === 'transition'
      ? 'zone1'
      : sportOfStep(step, workout.sport);
  return (
    <Row gap="md">
      <Box style={[styles.stripe, { backgroundColor: palette[tone] }]} />
      <Column gap="none" grow>
        <Text kind="strong">{title}</Text>
        {lead || detail ? <Text kind="caption">{joinParts(lead, detail)}</Text> : null}
      </Column>
    </Row>
  );
}

/** A workout to read: a card for each block. */
export function StepList({ workout, athlete }: { workout: Workout; athlete: Athlete }): ReactNode {
  return (
    <Column>
      {workout.blocks.map((block, blockIndex) => (
        <Card key={blockIndex}>
          <Row spread wrap>
            <Text kind="label" role="heading" aria-level={2}>
              {blockName(block, blockIndex)}
            </Text>
            <Text kind="captionStrong" style={styles.scheme}>
              {describeBlock(block)}
            </Text>
          </Row>
          {block.steps.map((step, stepIndex) => (
            <StepLine key={stepIndex} step={step} workout={workout} athlete={athlete} />
          ))}
          {block.setRest && (
            <StepLine
              step={block.setRest}
              workout={workout}
              athlete={athlete}
              lead={workoutText('betweenSets')}
            />
          )}
          {block.note ? <Text kind="caption">{block.note}</Text> : null}
        </Card>
      ))}
    </Column>
  );
}
