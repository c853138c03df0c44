import { zodResolver } from '@hookform/resolvers/zod';
import { entryOf, entrySchema, type Entry } from '@multisport/shared/logbook';
import type { Session } from '@multisport/shared/records';
import { useState } from 'react';
import { get, useForm, useFormState, useWatch, type FieldError } from 'react-hook-form';
import { readDeviceValue, setDeviceValue, useToday, useUser } from '@/store';

type NumberName = { [Name in keyof Entry]: Entry[Name] extends number | null ? Name : never }[keyof Entry];

/** What each part of the form is handed. */
export interface EntryForm {
  entry: Entry;
  change: (fields: Partial<Entry>) => void;
  /** `path` is dotted, as in `sets.2.reps`. */
  errorAt: (path: string) => string | undefined;
  /** The props of a number field. */
  numberAt: (name: NumberName) => {
    value: number | undefined;
    onChange: (value: number | undefined) => void;
    error?: string;
  };
}

interface WholeForm extends EntryForm {
  hasErrors: boolean;
  /** It opened with what was typed, and left unsaved, the last time. */
  isRestored: boolean;
  startOver: () => void;
  submit: (onValid: (entry: Entry) => void) => void;
}

/** Whatever is typed is kept on the device under `draftKey` until it is saved, so leaving loses nothing. */
export function useEntryForm(base: Session, draftKey: string): WholeForm {
  const user = useUser();
  const today = useToday();
  const [draft, setDraft] = useState(() => readDeviceValue<Partial<Entry>>(draftKey));
  const { control, setValue, getValues, trigger, reset, handleSubmit } = useForm<Entry>({
    defaultValues: { ...entryOf(base, user), ...draft },
    resolver: zodResolver(entrySchema(today, { isRecorded: base.source !== 'manual' }), undefined, {
      raw: true,
    }),
  });
  const entry = useWatch({ control }) as Entry;
  const { errors, isSubmitted } = useFormState({ control });

  const change = (fields: Partial<Entry>): void => {
    for (const [name, value] of Object.entries(fields)) setValue(name as keyof Entry, value);
    const typed = { ...readDeviceValue<Partial<Entry>>(draftKey), ...fields };
    // Only what was touched, so that a change from elsewhere survives. A sport alone is nothing to keep.
    if (Object.keys(typed).some((name) => name !== 'sport'))
      setDeviceValue(draftKey, { date: getValues('date'), sport: getValues('sport'), ...typed });
    if (isSubmitted) void trigger();
  };
  const errorAt = (path: string): string | undefined =>
    (get(errors, path) as FieldError | undefined)?.message;

  return {
    entry,
    change,
    errorAt,
    numberAt: (name) => ({
      value: entry[name] ?? undefined,
      onChange: (value) => change({ [name]: value ?? null }),
      error: errorAt(name),
    }),
    hasErrors: Object.keys(errors).length > 0,
    isRestored: draft !== undefined,
    startOver: () => {
      setDeviceValue(draftKey, undefined);
      setDraft(undefined);
      reset(entryOf(base, user));
    },
    submit: (onValid) =>
      void handleSubmit((valid) => {
        setDeviceValue(draftKey, undefined);
        onValid(valid);
      })(),
  };
}

export const withItem = <T>(list: readonly T[], index: number, fields: Partial<T>): T[] =>
  list.map((item, at) => (at === index ? { ...item, ...fields } : item));

export const withoutItem = <T>(list: readonly T[], index: number): T[] =>
  list.filter((_, at) => at !== index);
