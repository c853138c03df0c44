import { findExercise } from '@multisport/shared/exercises';
import type { Division, LoadUnit } from '@multisport/shared/records';
import { loadFromKg, loadToKg, loadUnitOf } from '@multisport/shared/units';
import { withRxIn } from '@multisport/shared/workout';
import { useState, type ReactNode } from 'react';
import { LoadField, Row, SwitchRow } from '@/components/ui';
import { builderText as t } from '@/i18n/en/builder';
import { thresholdsText } from '@/i18n/en/thresholds';
import { useUser } from '@/store';
import type { StepFieldsProps } from './form-fields';
import { UnitToggle } from './unit-toggle';

const LOAD_UNITS: readonly LoadUnit[] = ['kg', 'lb'];

export function LoadFields({ form, options, setting }: StepFieldsProps): ReactNode {
  const { value: written, change, errorAt } = form;
  const { units } = useUser();
  const ownUnit = loadUnitOf(units);
  // The customary Rx that the step's line shows, and not its exact conversion.
  const value = written.loadUnit ? written : withRxIn(written, units);
  const unit = value.loadUnit ?? ownUnit;
  const exercise = findExercise(value.exerciseId, setting.exercises);
  const [isByDivision, setByDivision] = useState(value.loadKgBy !== undefined);
  const [isTyped, setTyped] = useState(false);
  // Kilograms typed by someone who uses them need no unit of their own.
  const kept = (chosen: LoadUnit): LoadUnit | undefined =>
    chosen === 'kg' && ownUnit === 'kg' ? undefined : chosen;

  const changeUnit = (next: LoadUnit): void => {
    // The number stays while it was typed by hand, since the unit is then being corrected.
    const moved = (loadKg: number): number => (isTyped ? loadToKg(loadFromKg(loadKg, unit), next) : loadKg);
    const byDivision =
      written.loadKgBy && Object.entries(written.loadKgBy).map(([division, kg]) => [division, moved(kg)]);
    change({
      loadUnit: kept(next),
      loadKg: written.loadKg && moved(written.loadKg),
      loadKgBy: byDivision && Object.fromEntries(byDivision),
    });
  };
  const enter = (fields: Pick<typeof value, 'loadKg' | 'loadKgBy'>): void => {
    setTyped(true);
    change({ ...fields, loadUnit: value.loadUnit ?? kept(unit) });
  };
  const enterFor = (division: Division, loadKg: number | undefined): void => {
    const loads = Object.entries({ ...value.loadKgBy, [division]: loadKg }).filter(
      ([, kg]) => kg !== undefined,
    );
    const loadKgBy = loads.length > 0 ? Object.fromEntries(loads) : undefined;
    enter({ loadKgBy, loadKg: loadKgBy?.men ?? loads[0]?.[1] });
  };
  const shared = {
    grow: true,
    loadUnit: unit,
    unit: undefined,
    trailing: <UnitToggle units={LOAD_UNITS} value={unit} onChange={changeUnit} />,
  };
  const pair = (divisions: readonly Division[]): ReactNode => (
    <Row top>
      {divisions.map((division) => (
        <LoadField
          key={division}
          {...shared}
          label={thresholdsText(division)}
          value={value.loadKgBy?.[division]}
          error={errorAt(`loadKgBy.${division}`)}
          onChange={(loadKg) => enterFor(division, loadKg)}
        />
      ))}
    </Row>
  );
  const isBodyweight = exercise?.measure === 'reps';

  return (
    <>
      {isByDivision ? (
        <>
          {pair(['men', 'women'])}
          {setting.sport === 'hyrox' || value.loadKgBy?.menPro || value.loadKgBy?.womenPro
            ? pair(['menPro', 'womenPro'])
            : null}
        </>
      ) : (
        <Row top>
          <LoadField
            {...shared}
            signed={isBodyweight}
            label={t(exercise?.implements === 2 ? 'loadEach' : 'load')}
            placeholder={t('none')}
            hint={isBodyweight ? t('assistanceHint') : undefined}
            value={value.loadKg}
            error={errorAt('loadKg')}
            onChange={(loadKg) => enter({ loadKg })}
          />
        </Row>
      )}
      {options.hasDivisionLoads && (
        <SwitchRow
          label={t('byDivision')}
          value={isByDivision}
          onChange={(isOn) => {
            setByDivision(isOn);
            change({ loadKgBy: isOn && value.loadKg !== undefined ? { men: value.loadKg } : undefined });
          }}
        />
      )}
    </>
  );
}
