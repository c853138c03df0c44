import type { Athlete, ChatCard, Step } from '@multisport/shared/records';
import { workoutTimeline } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { Column, Icon, Row, Text } from '@/components/ui';
import { ExercisePicture } from '@/features/library';
import {
  blockName,
  describeBlock,
  describeStep,
  joinParts,
  StepLine,
  WorkoutFigures,
  ZoneProfile,
} from '@/features/workout-view';
import { assistantText as t } from '@/i18n/en/assistant';

/** Ramp sets, stretches and rests are left to the player, so that the work stands out. */
const isShown = ({ kind, role }: Step): boolean =>
  kind === 'interval' || (kind === 'exercise' && role === undefined);

function CardStep({ step, card, athlete }: { step: Step; card: ChatCard; athlete: Athlete }): ReactNode {
  if (step.kind !== 'exercise' || !step.exerciseId)
    return <StepLine step={step} workout={card} athlete={athlete} />;
  const { title, detail } = describeStep(step, card, athlete);
  return (
    <Row gap="md">
      <ExercisePicture exerciseId={step.exerciseId} size={52} />
      <Column gap="none" grow>
        <Text kind="strong">{title}</Text>
        <Text kind="caption">{detail}</Text>
      </Column>
    </Row>
  );
}

/** A proposed workout: its figures, zone profile, pictured steps and overload notes. */
export function CardDetails({ card, athlete }: { card: ChatCard; athlete: Athlete }): ReactNode {
  const steps = workoutTimeline(card, athlete);
  return (
    <>
      <WorkoutFigures workout={card} steps={steps} athlete={athlete} />
      <ZoneProfile steps={steps} athlete={athlete} height={44} />
      {card.blocks.map((block, blockIndex) => {
        const shown = block.steps.filter(isShown);
        const scheme = describeBlock(block);
        return (
          shown.length > 0 && (
            <Column key={blockIndex} gap="sm">
              {scheme ? (
                <Text kind="label">
                  {joinParts(!/\d/.test(block.name) && blockName(block, blockIndex), scheme)}
                </Text>
              ) : null}
              {shown.map((step, stepIndex) => (
                <CardStep key={stepIndex} step={step} card={card} athlete={athlete} />
              ))}
            </Column>
          )
        );
      })}
      {card.overloadNotes?.length ? (
        <Column gap="xs">
          <Text kind="label" tone="accent">
            {t('overload')}
          </Text>
          {card.overloadNotes.map((note) => (
            <Row key={note} top>
              <Icon name="trending-up" size={18} tone="accent" />
              <Text kind="caption" tone="ink" grow>
                {note}
              </Text>
            </Row>
          ))}
        </Column>
      ) : null}
    </>
  );
}
