import type { StepOptions } from '@multisport/shared/editing';
import type { Step, Workout } from '@multisport/shared/records';
import { memo } from 'react';
import type { LiveForm } from '@/components/live-form';
import { DurationField, NumberField } from '@/components/ui';

/** With `bindNumber`, these draw again only when their own value changes. */
export const BoundNumber = memo(NumberField);
export const BoundDuration = memo(DurationField);

type NumberKey<Value> = {
  [Key in keyof Value]-?: NonNullable<Value[Key]> extends number ? Key : never;
}[keyof Value] &
  string;

interface NumberBinding {
  grow: true;
  value: number | undefined;
  error: string | undefined;
  onChange: (value: number | undefined) => void;
}

/** The props that tie a number field to one field of a form. */
export function bindNumber<Value>(form: LiveForm<Value>, name: NumberKey<Value>): NumberBinding {
  return {
    grow: true,
    value: form.value[name] as number | undefined,
    error: form.errorAt(name),
    onChange: form.setterOf(name),
  };
}

/** What each group of a step's fields is given. */
export interface StepFieldsProps {
  form: LiveForm<Step>;
  options: StepOptions;
  setting: Pick<Workout, 'sport' | 'pool' | 'exercises'>;
}
