import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect, useRef, useState } from 'react';
import { get, useController, useForm, type FieldError } from 'react-hook-form';
import { z } from 'zod';

export interface LiveForm<Value> {
  /** What the fields show, which may be unreadable or past a limit. */
  value: Value;
  update: (edit: (value: Value) => Value) => void;
  setterOf: (name: keyof Value) => (field: unknown) => void;
  /** `undefined` takes a field out. */
  change: (fields: Partial<Value>) => void;
  /** By path, such as `targets.0.low`. */
  errorAt: (path: string) => string | undefined;
  /** Gives a handler that goes on only if every field is valid. */
  whenValid: (proceed: () => void) => () => void;
}

const withoutUnset = <Value extends object>(value: Value): Value =>
  Object.fromEntries(Object.entries(value).filter(([, field]) => field !== undefined)) as Value;

/**
 * A form with no Save: each change goes to `onValid` at once. A refused field is passed on as it was when the form
 * opened, so that typing 51 never leaves the 5 behind.
 */
export function useLiveForm<Value extends object>(
  initial: Value,
  schema: z.ZodType<Value, Value>,
  onValid: (value: Value) => void,
): LiveForm<Value> {
  const [opened] = useState(initial);
  // One field holds the whole value, since a field of its own falls back to its default when it is cleared.
  const { control, handleSubmit } = useForm<{ whole: object }>({
    defaultValues: { whole: opened },
    resolver: zodResolver(z.object({ whole: schema as z.ZodType<object, object> })),
    mode: 'onChange',
  });
  const { field, fieldState } = useController({ control, name: 'whole' });
  const value = field.value as Value;
  const latest = useRef({ value, field, schema, onValid, handleSubmit });
  useLayoutEffect(() => {
    latest.current = { value, field, schema, onValid, handleSubmit };
  });

  // These never change, so that a keystroke draws only its own field again.
  const [actions] = useState((): Omit<LiveForm<Value>, 'value' | 'errorAt'> => {
    const update = (edit: (value: Value) => Value): void => {
      const form = latest.current;
      const next = (form.value = withoutUnset(edit(form.value)));
      form.field.onChange(next);
      const refused =
        form.schema.safeParse(next).error?.issues.map(({ path }) => path[0] as keyof Value) ?? [];
      const kept = withoutUnset({
        ...next,
        ...Object.fromEntries(refused.map((name) => [name, opened[name]])),
      });
      if (refused.length === 0 || form.schema.safeParse(kept).success) form.onValid(kept);
    };
    const setters = new Map<keyof Value, (field: unknown) => void>();
    return {
      update,
      change: (fields) => update((before) => ({ ...before, ...fields })),
      setterOf: (name) => {
        const setter = setters.get(name) ?? ((typed) => update((before) => ({ ...before, [name]: typed })));
        setters.set(name, setter);
        return setter;
      },
      whenValid: (proceed) => () => void latest.current.handleSubmit(proceed)(),
    };
  });
  return {
    ...actions,
    value,
    errorAt: (path) => (get(fieldState.error, path) as FieldError | undefined)?.message,
  };
}
