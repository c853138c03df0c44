import { verdictParts } from '@multisport/shared/review';
import { quantityText } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { Card, Column, Divider, Figure, Notice, Row, Tag, Text } from '@/components/ui';
import { logText as t } from '@/i18n/en/log';
import { ADHERENCE_MARKS, adherenceName, measureQuantity, verdictText } from '../wording';
import { RepeatBars } from './repeat-bars';
import { StepRows, type ReviewProps } from './step-rows';

/** Actual against plan: the verdict, the totals, the repeats, and every step. `review` is from `compareToPlan`. */
export function PlanComparison(props: ReviewProps): ReactNode {
  const { review, athlete } = props;
  const { workout, measure, adherence, workDone, workPlanned, sendOffs, rpe, plannedRpe } = review;
  const context = { sport: workout.sport, pool: workout.pool, units: athlete.units };
  const actual = measureQuantity(measure.kind, measure.actual, context);
  const planned = measureQuantity(measure.kind, measure.planned, context);
  const hasIntervals = review.steps.some(
    ({ isWork, planned: { step } }) => isWork && step.kind === 'interval',
  );
  const outOf = (total: string | number): string => t('ofPlanned', { planned: total });

  return (
    <Card gap="lg" role="group" aria-label={t('againstPlan')}>
      <Column gap="sm">
        <Row>
          <Tag label={adherenceName(adherence)} {...ADHERENCE_MARKS[adherence]} />
        </Row>
        <Text kind="lead">{verdictText(verdictParts(review), context)}</Text>
      </Column>
      <Row top>
        <Figure
          label={t(measure.kind === 'sets' && hasIntervals ? 'workSteps' : measure.kind)}
          {...actual}
          note={outOf(quantityText(planned))}
        />
        {measure.kind !== 'sets' && workPlanned > 1 && !sendOffs && (
          <Figure label={t('workSteps')} value={String(workDone)} note={outOf(workPlanned)} />
        )}
        {sendOffs && (
          <Figure label={t('sendOffs')} value={String(sendOffs.made)} note={outOf(sendOffs.timed)} />
        )}
        {rpe && plannedRpe ? (
          <Figure label={t('rpe')} value={String(rpe)} note={t('plannedValue', { planned: plannedRpe })} />
        ) : null}
      </Row>
      {review.basis === 'totals' ? (
        <Notice text={t('totalsOnly')} />
      ) : (
        <>
          <Divider />
          <RepeatBars repeats={review.repeats} context={context} />
          <StepRows {...props} />
        </>
      )}
    </Card>
  );
}
