import type { LoadUnit } from '@multisport/shared/records';
import {
  formatClock,
  loadFromKg,
  loadToKg,
  METRES_PER,
  parseDecimal,
  parseDuration,
  roundTo,
  type LengthUnit,
} from '@multisport/shared/units';
import { useState, type ReactNode } from 'react';
import { commonText } from '@/i18n';
import { PUNCTUATED_KEYPAD } from '@/platform/keypads';
import { TextField, type TextFieldProps } from './text-field';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | undefined;
  /** `undefined` when empty, and NaN when unreadable, so that no form saves a value other than the one shown. */
  onChange: (value: number | undefined) => void;
}

interface Reading {
  read: (text: string) => number | undefined;
  write: (value: number) => string;
  unreadable: string;
}

/** Shows what was typed for as long as it stands for the value, so `72,` is not rewritten under the thumb. */
function ReadField({
  value,
  onChange,
  read,
  write,
  unreadable,
  error,
  onBlur,
  ...props
}: NumberFieldProps & Reading): ReactNode {
  const [typed, setTyped] = useState<{
    text: string;
    value: number | undefined;
    unit?: string;
    isLeft?: boolean;
  }>();
  const current =
    typed && Object.is(typed.value, value) && (typed.unit === props.unit || Number.isNaN(value))
      ? typed
      : undefined;
  const isUnreadable = Number.isNaN(value);
  // A half-typed time is unreadable for a moment, which is no fault until the field is left.
  const fault = isUnreadable && (current?.isLeft || error) ? unreadable : error;

  return (
    <TextField
      autoCorrect={false}
      autoCapitalize="none"
      selectTextOnFocus
      maxLength={24}
      {...props}
      value={current?.text ?? (value === undefined || isUnreadable ? '' : write(value))}
      error={fault}
      onChange={(text) => {
        const next = text.trim() === '' ? undefined : (read(text) ?? NaN);
        setTyped({ text, value: next, unit: props.unit });
        onChange(next);
      }}
      onBlur={(event) => {
        setTyped(isUnreadable && current ? { ...current, isLeft: true } : undefined);
        onBlur?.(event);
      }}
    />
  );
}

const converted = (value: number | undefined, convert: (value: number) => number): number | undefined =>
  value === undefined ? undefined : convert(value);

/** People type the unit that they see beside the field. */
const withoutUnit = (text: string, unit = ''): string =>
  unit && text.trim().toLowerCase().endsWith(unit.toLowerCase()) ? text.trim().slice(0, -unit.length) : text;

export function NumberField({ signed, ...props }: NumberFieldProps & { signed?: boolean }): ReactNode {
  return (
    <ReadField
      {...(signed ? PUNCTUATED_KEYPAD : { inputMode: 'decimal' })}
      read={(text) => parseDecimal(withoutUnit(text, props.unit))}
      write={(value) => String(roundTo(value, 2))}
      unreadable={commonText('notANumber')}
      {...props}
    />
  );
}

/** Holds kilograms and shows `loadUnit`. `signed` allows assistance. */
export function LoadField({
  loadUnit,
  signed,
  ...props
}: NumberFieldProps & { loadUnit: LoadUnit; signed?: boolean }): ReactNode {
  const read = (text: string): number | undefined =>
    converted(parseDecimal(withoutUnit(text, loadUnit)), (load) => loadToKg(load, loadUnit));
  return (
    <ReadField
      {...(signed ? PUNCTUATED_KEYPAD : { inputMode: 'decimal' })}
      unit={props.cell ? undefined : loadUnit}
      read={read}
      write={(loadKg) => String(loadFromKg(loadKg, loadUnit))}
      unreadable={commonText('notANumber')}
      {...props}
    />
  );
}

/** Holds metres and shows `lengthUnit`. */
export function DistanceField({
  lengthUnit,
  ...props
}: NumberFieldProps & { lengthUnit: LengthUnit }): ReactNode {
  const metresPerUnit = METRES_PER[lengthUnit];
  // 42,195 is a marathon in kilometres and in metres alike.
  const commaIsDecimal = metresPerUnit > 1;
  const read = (text: string): number | undefined =>
    converted(parseDecimal(withoutUnit(text, lengthUnit), { commaIsDecimal }), (amount) =>
      roundTo(amount * metresPerUnit, 3),
    );
  return (
    <ReadField
      inputMode="decimal"
      unit={props.cell ? undefined : lengthUnit}
      read={read}
      write={(metres) => String(roundTo(metres / metresPerUnit, commaIsDecimal ? 3 : 1))}
      unreadable={commonText('notANumber')}
      {...props}
    />
  );
}

/** Holds seconds. A bare number is minutes, or with `bareUnit="s"` seconds. */
export function DurationField({
  bareUnit,
  ...props
}: NumberFieldProps & { bareUnit?: 'min' | 's' }): ReactNode {
  return (
    <ReadField
      {...PUNCTUATED_KEYPAD}
      read={(text) => parseDuration(text, bareUnit)}
      write={formatClock}
      unreadable={commonText('notADuration')}
      {...props}
    />
  );
}

/** Holds seconds per `storedPerM` metres and shows the time for `shownPerM`, such as per km against per mile. */
export function PaceField({
  storedPerM,
  shownPerM,
  ...props
}: NumberFieldProps & { storedPerM: number; shownPerM: number }): ReactNode {
  // 4.30 is how 4:30 is typed on a pad without a colon.
  const read = (text: string): number | undefined =>
    converted(
      parseDuration(
        withoutUnit(text, props.unit).replace(/^\s*(\d+)[.,]([0-5]\d)\s*$/, '$1:$2'),
        shownPerM < 500 ? 's' : 'min',
      ),
      (sec) => roundTo((sec * storedPerM) / shownPerM, 2),
    );
  return (
    <ReadField
      {...PUNCTUATED_KEYPAD}
      read={read}
      write={(sec) => formatClock((sec * shownPerM) / storedPerM)}
      unreadable={commonText('notAPace')}
      {...props}
    />
  );
}
