import { amountsOf, measuredBy, type AmountField } from '@multisport/shared/editing';
import { lengthUnitFor, METRES_PER, poolLengthM, roundTo, type LengthUnit } from '@multisport/shared/units';
import { resolveStep } from '@multisport/shared/workout';
import { memo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { DistanceField, Row, Segments } from '@/components/ui';
import { builderText as t } from '@/i18n/en/builder';
import { useUser } from '@/store';
import { bindNumber, BoundDuration, BoundNumber, type StepFieldsProps } from './form-fields';
import { UnitToggle } from './unit-toggle';

const MIN_SEGMENT_WIDTH = 90;
const ROAD_UNITS: readonly LengthUnit[] = ['m', 'km', 'mi'];
const WATER_UNITS: readonly LengthUnit[] = ['m', 'yd'];

function StepDistance({ form, options: { sport }, setting }: StepFieldsProps): ReactNode {
  const { units } = useUser();
  const { distanceM } = form.value;
  const pool = sport === 'swim' ? setting.pool : undefined;
  const isTrack = distanceM !== undefined && distanceM <= 2000 && distanceM % 100 === 0 && sport !== 'swim';
  const [chosenUnit, setUnit] = useState(
    isTrack ? 'm' : lengthUnitFor(distanceM ?? 0, { units, sport, pool }),
  );
  const unit = pool?.unit ?? chosenUnit;
  const [typedM, setTypedM] = useState<number>();

  // Yards and miles are kept as whole metres, and a pool snaps those back to its lengths.
  const stored = (metres: number | undefined, from = unit): number | undefined =>
    metres && (from === 'yd' || from === 'mi') ? Math.round(metres) : metres;
  const swumM = resolveStep(form.value, setting, {}).distanceM;
  const shownM = Object.is(stored(typedM), distanceM)
    ? typedM
    : stored(swumM) === distanceM
      ? swumM
      : distanceM;
  const enter = (metres: number | undefined, from = unit): void => {
    setTypedM(metres);
    form.change({ distanceM: stored(metres, from) });
  };
  const changeUnit = (next: LengthUnit): void => {
    setUnit(next);
    // The number stays while it was typed by hand, since the unit is then being corrected.
    if (typedM) enter(roundTo((typedM / METRES_PER[unit]) * METRES_PER[next], 3), next);
  };

  return (
    <DistanceField
      grow
      label={t('distanceM')}
      lengthUnit={unit}
      value={shownM}
      error={form.errorAt('distanceM')}
      hint={pool && swumM ? t('lengths', { count: Math.round(swumM / poolLengthM(pool)) }) : undefined}
      onChange={enter}
      {...(!pool && {
        unit: undefined,
        trailing: (
          <UnitToggle
            units={sport === 'swim' ? WATER_UNITS : ROAD_UNITS}
            value={unit}
            onChange={changeUnit}
          />
        ),
      })}
    />
  );
}

interface MeasureChoiceProps {
  amounts: readonly AmountField[];
  value: AmountField | undefined;
  setting: StepFieldsProps['setting'];
  update: StepFieldsProps['form']['update'];
  onShow: (fields: AmountField[]) => void;
}

const MeasureChoice = memo(function MeasureChoice({
  amounts,
  value,
  setting,
  update,
  onShow,
}: MeasureChoiceProps): ReactNode {
  const isCramped = useWindowDimensions().width / amounts.length < MIN_SEGMENT_WIDTH;
  const options = amounts.map((field) => ({
    value: field,
    label: t(isCramped && field === 'distanceM' ? 'shortDistance' : field),
  }));
  const measure = (field: AmountField): void => {
    onShow([field]);
    update((step) => measuredBy(step, field, setting));
  };
  return <Segments label={t('measure')} options={options} value={value} onChange={measure} />;
});

export function AmountFields({
  hasScheme,
  hasSets,
  ...props
}: StepFieldsProps & { hasScheme: boolean; hasSets: boolean }): ReactNode {
  const { form, options, setting } = props;
  const { value, update } = form;
  // A field stays while it is empty, as it is for a moment between two numbers.
  const [shown, setShown] = useState(() =>
    [...amountsOf(value), ...options.amounts].slice(0, amountsOf(value).length || 1),
  );
  const isExercise = value.kind === 'exercise';

  return (
    <>
      {options.amounts.length > 1 && (
        <MeasureChoice
          amounts={options.amounts}
          value={shown[0]}
          setting={setting}
          update={update}
          onShow={setShown}
        />
      )}
      <Row top>
        {hasSets && (
          <BoundNumber
            label={t(isExercise ? 'sets' : 'stepRepeats')}
            placeholder="1"
            {...bindNumber(form, 'sets')}
          />
        )}
        {shown.includes('reps') && (
          <>
            <BoundNumber
              label={t('reps')}
              placeholder={hasScheme ? t('byScheme') : undefined}
              {...bindNumber(form, 'reps')}
            />
            <BoundNumber label={t('repsMax')} {...bindNumber(form, 'repsMax')} />
          </>
        )}
        {shown.includes('distanceM') && <StepDistance {...props} />}
        {shown.includes('durationSec') && (
          <BoundDuration
            label={t('durationSec')}
            bareUnit={value.kind === 'interval' ? 'min' : 's'}
            hint={t(value.kind === 'interval' ? 'minutesHint' : 'secondsHint')}
            {...bindNumber(form, 'durationSec')}
          />
        )}
        {shown.includes('calories') && (
          <BoundNumber label={t('calories')} {...bindNumber(form, 'calories')} />
        )}
      </Row>
    </>
  );
}
