import type { Pool } from '@multisport/shared/records';
import { poolLengthM, roundTo } from '@multisport/shared/units';
import { useState, type ReactNode } from 'react';
import { Chip, ChipGroup, Column, NumberField, Row, Segments, Text } from '@/components/ui';
import { logText as t } from '@/i18n/en/log';
import type { EntryForm } from './entry-form';

const USUAL_POOLS: readonly Pool[] = [
  { length: 25, unit: 'm' },
  { length: 50, unit: 'm' },
  { length: 25, unit: 'yd' },
];
const POOL_UNITS = (['m', 'yd'] as const).map((unit) => ({ value: unit, label: unit }));

export function PoolFields({ form: { entry, change, errorAt } }: { form: EntryForm }): ReactNode {
  const { pool, distanceM } = entry;
  const usual = USUAL_POOLS.find(({ length, unit }) => length === pool?.length && unit === pool.unit);
  const [wantsOther, setWantsOther] = useState(false);
  const [typedLengths, setTypedLengths] = useState<number>();
  const isOther = pool !== null && (wantsOther || !usual);
  const lengthM = pool && poolLengthM(pool);
  const metresOf = (lengths: number, of: Pool): number => roundTo(lengths * poolLengthM(of), 3);
  const isByLengths =
    pool && typedLengths !== undefined && Object.is(distanceM, metresOf(typedLengths, pool));

  // Someone who counted lengths and then corrects the pool still swam that many.
  const putPool = (next: Pool | null): void =>
    change({ pool: next, ...(isByLengths && next && { distanceM: metresOf(typedLengths, next) }) });
  const choose = (next: Pool | null, other = false): void => {
    setWantsOther(other);
    putPool(next);
  };

  return (
    <Column gap="sm">
      <Column gap="none">
        <Text kind="label" aria-hidden>
          {t('pool')}
        </Text>
        <ChipGroup label={t('pool')}>
          {USUAL_POOLS.map((choice) => (
            <Chip
              key={choice.length + choice.unit}
              label={`${choice.length} ${choice.unit}`}
              selected={choice === usual && !isOther}
              onPress={() => choose(choice)}
            />
          ))}
          <Chip
            label={t('otherPool')}
            selected={isOther}
            onPress={() => choose(pool ?? { length: 20, unit: 'm' }, true)}
          />
          <Chip label={t('openWater')} selected={!pool} onPress={() => choose(null)} />
        </ChipGroup>
      </Column>
      {pool && isOther && (
        <Segments
          label={t('poolUnit')}
          options={POOL_UNITS}
          value={pool.unit}
          onChange={(unit) => putPool({ ...pool, unit })}
        />
      )}
      {pool && (
        <Row top gap="md">
          {isOther && (
            <NumberField
              grow
              label={t('poolLength')}
              unit={pool.unit}
              value={pool.length || undefined}
              error={errorAt('pool.length')}
              onChange={(length = 0) => putPool({ ...pool, length })}
            />
          )}
          <NumberField
            grow
            label={t('lengths')}
            value={
              isByLengths ? typedLengths : distanceM && lengthM ? roundTo(distanceM / lengthM, 1) : undefined
            }
            onChange={(lengths) => {
              setTypedLengths(lengths);
              change({ distanceM: lengths === undefined ? null : metresOf(lengths, pool) });
            }}
          />
        </Row>
      )}
    </Column>
  );
}
