import { findExercise, type ExerciseFacts } from '@multisport/shared/exercises';
import type { Athlete } from '@multisport/shared/records';
import type { Actual, PlanReview, StepReview } from '@multisport/shared/review';
import {
  formatClock,
  formatDistance,
  paceQuantity,
  quantityText,
  type DistanceContext,
} from '@multisport/shared/units';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Button, Column, Icon, Row, Text } from '@/components/ui';
import { describeStep, effortQuantity, exerciseName, joinParts, sportName } from '@/features/workout-view';
import { logText as t } from '@/i18n/en/log';
import { loggedSetText } from '../set-wording';
import { outcomeMark, type OutcomeMark } from './outcome';

const STEPS_AT_FIRST = 8;
const STEPS_A_PAGE = 200;

const styles = StyleSheet.create({ actual: { maxWidth: '48%' }, end: { textAlign: 'right' } });

interface Line {
  mark: OutcomeMark;
  title: string;
  detail?: string;
  actual: string;
  note?: string;
}

function StepRow({ mark, title, detail, actual, note }: Line): ReactNode {
  return (
    <Row top role="listitem">
      <Box role="img" aria-label={mark.name}>
        <Icon name={mark.icon} tone={mark.tone} />
      </Box>
      <Column gap="none" grow>
        <Text kind="strong">{title}</Text>
        {detail ? <Text kind="caption">{detail}</Text> : null}
      </Column>
      <Column gap="none" style={styles.actual}>
        <Text kind="strong" tone={mark.tone === 'bad' ? 'bad' : 'ink'} style={styles.end}>
          {actual}
        </Text>
        {note ? (
          <Text kind="caption" tone={mark.tone === 'caution' ? 'caution' : 'softInk'} style={styles.end}>
            {note}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

export interface ReviewProps {
  review: PlanReview;
  athlete: Athlete;
  exercises?: readonly ExerciseFacts[];
}

/** The amount that the plan left open comes first: the time of a distance, the distance of a time. */
function lapText(
  { durationSec, distanceM, estimated }: Actual,
  context: DistanceContext,
  statedM?: number,
): string {
  const isAsStated = statedM !== undefined && Math.abs((distanceM ?? 0) - statedM) < 0.03 * statedM;
  return joinParts(
    distanceM && !isAsStated && formatDistance(distanceM, context),
    !estimated && durationSec && formatClock(durationSec),
  );
}

function heldText(
  { planned, target, held, actual = {} }: StepReview,
  context: DistanceContext,
): string | undefined {
  if (planned.step.role === 'transition') return undefined;
  if (target && held !== undefined)
    return quantityText(effortQuantity({ ...target, low: held, high: held }, context));
  const { durationSec, distanceM, estimated, setNo } = actual;
  return durationSec && distanceM && !estimated && setNo === undefined
    ? quantityText(paceQuantity(durationSec / distanceM, context))
    : undefined;
}

function lineOf(
  step: StepReview,
  number: number | undefined,
  { review, athlete: { units }, exercises }: ReviewProps,
): Line {
  const { planned, actual, swappedFor, outcome } = step;
  const { workout, thresholds } = review;
  const context = { sport: planned.sport, pool: workout.pool, units };
  // The step already has that day's loads, so the athlete's maxes stay out of it.
  const { title, detail } = describeStep(planned.step, workout, { units, ...thresholds }, { oneSet: true });
  const mark = outcomeMark(step);
  const done =
    actual &&
    (actual.setNo === undefined
      ? lapText(actual, context, planned.step.distanceM)
      : loggedSetText(actual, { units }, findExercise(actual.exerciseId, exercises)));
  return {
    mark,
    title: number ? t('numbered', { name: title, number }) : title,
    detail,
    actual: actual ? done || t('done') : mark.name,
    note: joinParts(
      swappedFor && t('swappedFor', { name: exerciseName(swappedFor, exercises) }),
      heldText(step, context),
      actual && outcome !== 'met' && step.isWork && mark.name,
    ),
  };
}

function addedLine(actual: Actual, { review: { workout }, athlete, exercises }: ReviewProps): Line {
  const mark = { icon: 'plus-circle-outline', tone: 'softInk', name: t('added') } as const;
  if (actual.setNo === undefined) {
    const { sport = workout.sport } = actual;
    const title = sport === workout.sport ? t('extraLap') : sportName(sport);
    return { mark, title, actual: lapText(actual, { sport, pool: workout.pool, units: athlete.units }) };
  }
  const actualText = loggedSetText(actual, athlete, findExercise(actual.exerciseId, exercises));
  return { mark, title: exerciseName(actual.exerciseId, exercises), detail: t('added'), actual: actualText };
}

/** Each step's place among those of its exercise, or of its repeats. Nothing for one that stands alone. */
function numbersOf(steps: readonly StepReview[]): (number | undefined)[] {
  const counts = new Map<string, number>();
  const places = steps.map(({ planned: { step, blockIndex, stepIndex }, isWork }) => {
    const kind = (step.kind === 'exercise' && step.exerciseId) || `${blockIndex}.${stepIndex}`;
    if (isWork) counts.set(kind, (counts.get(kind) ?? 0) + 1);
    return { kind, number: isWork ? counts.get(kind) : undefined };
  });
  return places.map(({ kind, number }) => ((counts.get(kind) ?? 0) > 1 ? number : undefined));
}

/** A long workout opens on what departed from the plan. */
export function StepRows(props: ReviewProps): ReactNode {
  const { steps, added, repeats } = props.review;
  const total = steps.length + added.length;
  const [limit, setLimit] = useState(total <= STEPS_AT_FIRST ? STEPS_A_PAGE : 0);
  const numbers = numbersOf(steps);
  const charted = new Set(repeats);
  const standsOut = (step: StepReview): boolean =>
    step.isWork && !charted.has(step) && (step.outcome !== 'met' || step.swappedFor !== undefined);
  const lines = [
    ...steps.flatMap((step, at) =>
      limit > 0 || standsOut(step) ? () => lineOf(step, numbers[at], props) : [],
    ),
    ...added.map((actual) => () => addedLine(actual, props)),
  ].slice(0, limit || STEPS_AT_FIRST);
  return (
    <>
      {lines.length > 0 && (
        <Column role="list">
          {lines.map((line, at) => (
            <StepRow key={at} {...line()} />
          ))}
        </Column>
      )}
      {lines.length < total && (
        <Button label={t('showSteps', { count: total })} onPress={() => setLimit(limit + STEPS_A_PAGE)} />
      )}
    </>
  );
}
