import type { StepOptions } from '@multisport/shared/editing';
import type { Step, Workout } from '@multisport/shared/records';
import type { LiveForm } from '@/components/live-form';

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
    onChange: (value) => form.change({ [name]: value } as Partial<Value>),
  };
}

/** What each group of a step's fields is given. */
export interface StepFieldsProps {
  form: LiveForm<Step>;
  options: StepOptions;
  setting: Pick<Workout, 'sport' | 'pool' | 'exercises'>;
}
