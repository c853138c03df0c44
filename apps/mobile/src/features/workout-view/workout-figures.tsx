import type { Athlete, Workout } from '@multisport/shared/records';
import {
  distanceQuantity,
  durationQuantity,
  formatDecimal,
  loadFromKg,
  loadUnitOf,
  quantityText,
} from '@multisport/shared/units';
import {
  expectedDistanceM,
  plannedLoad,
  totalsOfTimeline,
  workoutTimeline,
  type TimedStep,
  type WorkoutTotals,
} from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { Figure, Row, type FigureProps } from '@/components/ui';
import { workoutText as t } from '@/i18n/en/workout-view';
import { joinParts } from './wording';

type Setting = Pick<Workout, 'sport' | 'pool'>;

/** The one amount that says most of a workout's size. */
function sizeFigure(
  steps: readonly TimedStep[],
  totals: WorkoutTotals,
  { sport, pool }: Setting,
  athlete: Athlete,
): Required<Pick<FigureProps, 'label' | 'value' | 'unit'>> | undefined {
  const { run = 0, bike = 0, swim = 0 } = totals.distanceM;
  // A workout that is written wholly in time stays in time.
  const distanceM = run + bike + swim > 0 ? expectedDistanceM(steps, athlete) : 0;
  const unit = loadUnitOf(athlete.units);
  if (totals.tonnageKg && (sport === 'gym' || !distanceM))
    return { label: t('volume'), value: formatDecimal(loadFromKg(totals.tonnageKg, unit)), unit };
  if (distanceM)
    return { label: t('distance'), ...distanceQuantity(distanceM, { sport, pool, units: athlete.units }) };
  return totals.sets ? { label: t('sets'), value: String(totals.sets), unit: '' } : undefined;
}

/** `54 min · 9.6 km`, for a list row. */
export function workoutSizeText(workout: Workout, athlete: Athlete): string {
  const steps = workoutTimeline(workout, athlete);
  const totals = totalsOfTimeline(steps, workout);
  const size = sizeFigure(steps, totals, workout, athlete);
  return joinParts(
    quantityText(durationQuantity(totals.durationSec)),
    size && (size.unit ? quantityText(size) : t('setCount', { count: totals.sets })),
  );
}

/** Duration, size and load. `steps` is the workout's timeline. */
export function WorkoutFigures({
  workout,
  steps,
  totals: knownTotals,
  athlete,
}: {
  workout: Setting;
  steps: readonly TimedStep[];
  totals?: WorkoutTotals;
  athlete: Athlete;
}): ReactNode {
  const totals = knownTotals ?? totalsOfTimeline(steps, workout);
  const size = sizeFigure(steps, totals, workout, athlete);
  return (
    <Row top>
      <Figure
        label={t(totals.fixedSec === totals.durationSec ? 'duration' : 'about')}
        {...durationQuantity(totals.durationSec)}
      />
      {size && <Figure {...size} />}
      <Figure label={t('load')} value={formatDecimal(plannedLoad(steps, athlete))} />
    </Row>
  );
}
