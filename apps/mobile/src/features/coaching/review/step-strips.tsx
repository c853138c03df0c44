import type { Athlete } from '@multisport/shared/records';
import type { PlanReview, StepReview } from '@multisport/shared/review';
import { formatClock } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { Column, Row, Tag, Text } from '@/components/ui';
import { outcomeMark } from '@/features/log';
import { amountText, describeStep, exerciseName, joinParts, loadText } from '@/features/workout-view';
import { coachingText as t } from '@/i18n/en/coaching';
import type { AthleteLog } from '../data/queries';

const STRIPS_SHOWN = 5;
const SETS_SHOWN = 10;

function readingOf(step: StepReview, { workout }: PlanReview, athlete: Athlete): string {
  const { reps, distanceM, durationSec, estimated } = step.actual ?? {};
  const load = step.actual && loadText(step.actual, athlete);
  if (reps) return load ? t('repeatsOf', { count: reps, amount: load }) : t('reps', { count: reps });
  const context = { sport: step.planned.sport, pool: workout.pool, units: athlete.units };
  const isUsualLoad = step.actual?.loadKg === step.planned.step.loadKg;
  const isOtherLength = distanceM && distanceM !== step.planned.step.distanceM;
  return (
    joinParts(
      isOtherLength && amountText({ kind: 'interval', distanceM }, context),
      !estimated && durationSec && formatClock(durationSec),
      !isUsualLoad && load,
    ) || outcomeMark(step).name
  );
}

/** Each exercise or station with its sets at a glance. Where they do not all fit, those off target stay. */
export function StepStrips({
  review,
  log: { athlete, exercises },
}: {
  review: PlanReview;
  log: AthleteLog;
}): ReactNode {
  const byStep = new Map<string, StepReview[]>();
  for (const step of review.steps.filter(({ isWork }) => isWork)) {
    const { blockIndex, stepIndex } = step.planned;
    // Steps that ask the same share a strip, such as the eight runs of a HYROX.
    const key = JSON.stringify(review.workout.blocks[blockIndex]?.steps[stepIndex] ?? step.planned.step);
    byStep.set(key, [...(byStep.get(key) ?? []), step]);
  }
  const isOff = (sets: StepReview[]): number =>
    Number(sets.some(({ outcome, swappedFor }) => outcome !== 'met' || swappedFor));
  const all = [...byStep.values()];
  const shown = new Set([...all].sort((a, b) => isOff(b) - isOff(a)).slice(0, STRIPS_SHOWN));

  return (
    <Column gap="sm">
      {all
        .filter((sets) => shown.has(sets))
        .map((sets) => {
          const { planned } = sets[0] as StepReview;
          const { title, detail } = describeStep(
            planned.step,
            review.workout,
            { ...athlete, ...review.thresholds },
            { oneSet: true },
          );
          const swappedFor = sets.find((set) => set.swappedFor)?.swappedFor;
          return (
            <Column key={planned.key} gap="xs">
              <Text kind="caption">
                <Text kind="captionStrong">{title}</Text>
                {`  ${detail}`}
              </Text>
              {swappedFor && (
                <Text kind="caption" tone="caution">
                  {t('swappedFor', { name: exerciseName(swappedFor, exercises) })}
                </Text>
              )}
              <Row wrap gap="xs">
                {sets.slice(0, SETS_SHOWN).map((set) => {
                  const { icon, tone } = outcomeMark(set);
                  return (
                    <Tag
                      key={set.planned.key}
                      icon={set.outcome === 'met' ? undefined : icon}
                      tone={tone}
                      label={readingOf(set, review, athlete)}
                    />
                  );
                })}
                {sets.length > SETS_SHOWN && (
                  <Text kind="caption">{t('moreNeeds', { count: sets.length - SETS_SHOWN })}</Text>
                )}
              </Row>
            </Column>
          );
        })}
      {all.length > shown.size && (
        <Text kind="caption" tone="faintInk">
          {t('moreSteps', { count: all.length - shown.size })}
        </Text>
      )}
    </Column>
  );
}
