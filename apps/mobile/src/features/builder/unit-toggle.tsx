import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { builderText as t } from '@/i18n/en/builder';

interface UnitToggleProps<Unit> {
  units: readonly Unit[];
  value: Unit;
  onChange: (unit: Unit) => void;
}

/** A field's unit, which a tap changes to the next. */
export function UnitToggle<Unit extends string>({
  units,
  value,
  onChange,
}: UnitToggleProps<Unit>): ReactNode {
  const next = units[(units.indexOf(value) + 1) % units.length] ?? value;
  return (
    <Button
      kind="link"
      label={value}
      aria-label={t('changeUnit', { unit: value })}
      onPress={() => onChange(next)}
    />
  );
}
