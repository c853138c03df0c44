import { patched, withTargets, withTargetToggled } from '@multisport/shared/editing';
import type { Target, TargetMetric } from '@multisport/shared/records';
import { lengthUnitFor, METRES_PER, quantityText, roadUnitOf, roundTo } from '@multisport/shared/units';
import { stepEffort, ZONES } from '@multisport/shared/workout';
import { memo, type ReactNode } from 'react';
import { Chip, ChipGroup, DurationField, NumberField, PaceField, Row, Section, Text } from '@/components/ui';
import { effortQuantity } from '@/features/workout-view';
import { builderText as t } from '@/i18n/en/builder';
import { zoneTone } from '@/theme';
import { useAthlete } from './editor';
import type { StepFieldsProps } from './form-fields';

const ERG_SPLIT_M = 500;
const NO_TARGETS: Target[] = [];

interface TargetChipsProps {
  metrics: readonly TargetMetric[];
  targets: readonly Target[];
  setting: StepFieldsProps['setting'];
  update: StepFieldsProps['form']['update'];
}

const TargetChips = memo(function TargetChips({
  metrics,
  targets,
  setting,
  update,
}: TargetChipsProps): ReactNode {
  const athlete = useAthlete();
  return (
    <ChipGroup label={t('targets')}>
      {metrics.map((metric) => (
        <Chip
          key={metric}
          role="checkbox"
          label={t(metric)}
          selected={targets.some((target) => target.metric === metric)}
          onPress={() => update((step) => withTargetToggled(step, metric, setting, athlete))}
        />
      ))}
    </ChipGroup>
  );
});

export function TargetFields({
  form,
  options,
  setting,
  offersTargets,
}: StepFieldsProps & { offersTargets: boolean }): ReactNode {
  const athlete = useAthlete();
  const { value, change, update } = form;
  const { zone: chosenZone, targets = NO_TARGETS } = value;
  const { sport } = options;
  const context = { sport, pool: setting.pool, units: athlete.units };
  const effort = form.errorAt('targets.0.low') ? undefined : stepEffort(value, sport, athlete);
  const put = (next: Target[]): void => update((step) => withTargets(step, next, athlete));

  const poolUnit = lengthUnitFor(100, context);
  const [paceUnit, paceM] =
    sport === 'swim'
      ? [`100 ${poolUnit}`, 100 * METRES_PER[poolUnit]]
      : value.kind === 'exercise'
        ? [`${ERG_SPLIT_M} m`, ERG_SPLIT_M]
        : [roadUnitOf(athlete.units), METRES_PER[roadUnitOf(athlete.units)]];

  const field = (target: Target, index: number, end: 'low' | 'high'): ReactNode => {
    const name = t(target.metric);
    const props = {
      grow: true,
      label: end === 'low' ? name : t('repsMax'),
      'aria-label': end === 'low' ? name : t('targetHigh', { target: name }),
      value: target[end],
      error: form.errorAt(`targets.${index}.${end}`),
      onChange: (typed: number | undefined) =>
        put(targets.map((each) => (each === target ? patched(each, { [end]: typed }) : each))),
    };
    if (target.metric === 'paceSecPerKm')
      return (
        <PaceField
          {...props}
          label={end === 'low' ? t('pacePer', { unit: paceUnit }) : props.label}
          storedPerM={METRES_PER.km}
          shownPerM={paceM}
        />
      );
    return (
      <NumberField
        {...props}
        {...(target.metric === 'cssOffsetSec' && { signed: true, unit: t('secPer100') })}
      />
    );
  };

  const finishField = (pace: Target): ReactNode => {
    const distanceKm = (value.distanceM ?? 0) / METRES_PER.km;
    const enter = (finishSec: number | undefined): void =>
      put(
        targets.map((each) =>
          each === pace ? patched(each, { low: finishSec && roundTo(finishSec / distanceKm, 2) }) : each,
        ),
      );
    const finishSec = pace.low && Math.round(pace.low * distanceKm);
    return (
      distanceKm > 0 && (
        <DurationField grow bareUnit="s" label={t('finishIn')} value={finishSec} onChange={enter} />
      )
    );
  };

  return (
    <>
      {options.hasZone && (
        <Section
          title={t('zone')}
          action={
            effort &&
            Number.isFinite(effort.low + effort.high) && (
              <Text kind="captionStrong">{quantityText(effortQuantity(effort, context))}</Text>
            )
          }
        >
          <ChipGroup label={t('zone')}>
            {ZONES.map((zone) => (
              <Chip
                key={zone}
                label={t('shortZone', { zone })}
                icon="circle-medium"
                tone={zoneTone(zone)}
                selected={zone === chosenZone}
                onPress={() => change({ zone: zone === chosenZone ? undefined : zone })}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
      {offersTargets && options.targets.length > 0 && (
        <Section title={t('targets')}>
          <TargetChips metrics={options.targets} targets={targets} setting={setting} update={update} />
          {targets.map((target, index) => (
            <Row key={`${target.metric}${index}`} top>
              {field(target, index, 'low')}
              {field(target, index, 'high')}
              {target.metric === 'paceSecPerKm' && target.high === undefined && finishField(target)}
            </Row>
          ))}
        </Section>
      )}
    </>
  );
}
