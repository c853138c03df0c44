import { zodResolver } from '@hookform/resolvers/zod';
import {
  measurementEntrySchema,
  measurementUnitOf,
  type MeasurementEntry,
  type MeasurementType,
} from '@multisport/shared/goals';
import type { Measurement } from '@multisport/shared/records';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button, DateField, NumberField, Row, Sheet, showUndo } from '@/components/ui';
import { commonText } from '@/i18n';
import { goalText as t } from '@/i18n/en/goals';
import { newId } from '@/platform/ids';
import { removeRecords, saveRecord, useToday, useUser } from '@/store';

interface MeasurementSheetProps {
  type: MeasurementType;
  /** The one to edit, which keeps the unit that it was entered in. */
  measurement?: Measurement;
  onClose: () => void;
}

export function MeasurementSheet({ type, measurement, onClose }: MeasurementSheetProps): ReactNode {
  const user = useUser();
  const today = useToday();
  const unit = measurement?.unit ?? measurementUnitOf(type, user.units);
  const { control, handleSubmit } = useForm<MeasurementEntry>({
    resolver: zodResolver(measurementEntrySchema(type, unit, today)),
    defaultValues: { value: measurement?.value ?? null, date: measurement?.date ?? today },
  });
  const save = handleSubmit(({ value, date }) => {
    saveRecord('measurement', {
      id: newId(),
      userId: user.id,
      ...measurement,
      type,
      unit,
      date,
      value: value ?? 0,
    });
    onClose();
  });
  const remove = (removed: Measurement): void => {
    removeRecords('measurement', [removed.id]);
    showUndo(t('measurementDeleted'), () => saveRecord('measurement', removed));
    onClose();
  };
  const footer = (
    <Row>
      {measurement && (
        <Button kind="danger" tall label={commonText('delete')} onPress={() => remove(measurement)} />
      )}
      <Button kind="main" grow label={commonText('save')} onPress={save} />
    </Row>
  );
  return (
    <Sheet title={t(measurement ? 'editMeasurement' : 'addMeasurement')} onClose={onClose} footer={footer}>
      <Controller
        control={control}
        name="value"
        render={({ field, fieldState }) => (
          <NumberField
            {...field}
            label={t(type)}
            unit={unit}
            value={field.value ?? undefined}
            onChange={(value) => field.onChange(value ?? null)}
            onSubmitEditing={() => save()}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="date"
        render={({ field: { value, onChange }, fieldState }) => (
          <DateField
            label={commonText('date')}
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </Sheet>
  );
}
