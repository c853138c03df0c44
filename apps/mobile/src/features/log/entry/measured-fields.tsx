import { impliedDurationSec, type Entry, type EntryPart } from '@multisport/shared/logbook';
import {
  formatClock,
  formatDuration,
  lengthUnitFor,
  M_PER_FOOT,
  paceQuantity,
  quantityText,
  roundTo,
} from '@multisport/shared/units';
import { isEnduranceSport } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  DateField,
  DistanceField,
  DurationField,
  IconButton,
  NumberField,
  Row,
} from '@/components/ui';
import { commonText } from '@/i18n';
import { logText as t } from '@/i18n/en/log';
import { useUser } from '@/store';
import type { EntryForm } from './entry-form';
import { PoolFields } from './pool-fields';

/** Level with the field beside it, under that field's label. */
const styles = StyleSheet.create({
  besideField: { marginTop: 20, marginLeft: -8 },
  moment: { flexGrow: 1, flexBasis: 152 },
  withClear: { flexBasis: 192 },
});

interface FieldsProps {
  form: EntryForm;
  parts: ReadonlySet<EntryPart>;
}

const SHORTEST_LIKELY_SEC = 6 * 60;

/** `1:15` is minutes and seconds, which for a whole Session is seldom what was meant. */
function hoursHint({ durationSec, distanceM, results }: Entry): string | undefined {
  if (!durationSec || distanceM || results.length > 0) return undefined;
  const mayBeHours = durationSec > 60 && durationSec < SHORTEST_LIKELY_SEC && durationSec % 60 !== 0;
  return mayBeHours
    ? t('hoursHint', { time: formatDuration(durationSec), clock: formatClock(durationSec) })
    : undefined;
}

/** When, how long and how far: all that a quick entry needs. */
export function MainFields({ form, parts }: FieldsProps): ReactNode {
  const { entry, change, errorAt, numberAt } = form;
  const { units } = useUser();
  const { sport, distanceM } = entry;
  const context = { sport, units, pool: entry.pool ?? undefined };
  const impliedSec = impliedDurationSec(entry);
  const durationSec = entry.durationSec ?? impliedSec;
  const pace =
    isEnduranceSport(sport) && durationSec && distanceM
      ? quantityText(paceQuantity(durationSec / distanceM, context))
      : undefined;
  return (
    <>
      <Row top wrap gap="md">
        <Row top style={styles.moment}>
          <DateField
            grow
            label={commonText('date')}
            value={entry.date}
            error={errorAt('date')}
            onChange={(date) => change({ date })}
          />
        </Row>
        <Row top style={[styles.moment, entry.startTime !== null && styles.withClear]}>
          <DateField
            grow
            mode="time"
            label={t('startTime')}
            value={entry.startTime ?? ''}
            error={errorAt('startTime')}
            onChange={(time) => change({ startTime: time || null })}
          />
          {entry.startTime !== null && (
            <IconButton
              icon="close"
              size={18}
              tone="softInk"
              label={t('clearStartTime')}
              style={styles.besideField}
              onPress={() => change({ startTime: null })}
            />
          )}
        </Row>
      </Row>
      {parts.has('pool') && <PoolFields form={form} />}
      <Row top gap="md">
        <DurationField
          grow
          label={t('duration')}
          placeholder={impliedSec ? formatClock(impliedSec) : t('durationExample')}
          hint={hoursHint(entry)}
          {...numberAt('durationSec')}
        />
        {parts.has('distance') && (
          <DistanceField
            grow
            label={t('distance')}
            lengthUnit={lengthUnitFor(0, context)}
            hint={pace}
            {...numberAt('distanceM')}
          />
        )}
      </Row>
    </>
  );
}

/** What a watch or a machine showed. */
export function SensorFields({ form: { entry, numberAt }, parts }: FieldsProps): ReactNode {
  const isImperial = useUser().units === 'imperial';
  const metresPerUnit = isImperial ? M_PER_FOOT : 1;
  const climb = numberAt('elevationGainM');
  return (
    <>
      <Row top gap="md">
        <NumberField grow label={t('avgHrField')} unit="bpm" {...numberAt('avgHr')} />
        <NumberField grow label={t('maxHr')} unit="bpm" {...numberAt('maxHr')} />
      </Row>
      {parts.has('power') && (
        <Row top gap="md">
          <NumberField grow label={t('avgWattsField')} unit="W" {...numberAt('avgWatts')} />
          <NumberField grow label={t('weightedWatts')} unit="W" {...numberAt('weightedWatts')} />
        </Row>
      )}
      {(parts.has('climb') || parts.has('elapsed')) && (
        <Row top gap="md">
          {parts.has('elapsed') ? (
            <DurationField grow label={t('elapsedField')} {...numberAt('elapsedSec')} />
          ) : null}
          {parts.has('climb') ? (
            <NumberField
              grow
              label={t('climb')}
              unit={isImperial ? 'ft' : 'm'}
              error={climb.error}
              value={
                entry.elevationGainM === null ? undefined : roundTo(entry.elevationGainM / metresPerUnit, 2)
              }
              onChange={(amount) => climb.onChange(amount === undefined ? undefined : amount * metresPerUnit)}
            />
          ) : (
            <Column grow />
          )}
        </Row>
      )}
    </>
  );
}
