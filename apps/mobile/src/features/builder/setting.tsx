import { changePool, changeSport } from '@multisport/shared/editing';
import { isStorableText, LIMITS, poolSchema, type Pool } from '@multisport/shared/records';
import { useState, type ReactNode } from 'react';
import { useLiveForm } from '@/components/live-form';
import { Chip, ChipGroup, Column, IconButton, NumberField, Row, TextField } from '@/components/ui';
import { SportChips, useSportsInOrder } from '@/features/workout-view';
import { builderText as t } from '@/i18n/en/builder';
import { useUser } from '@/store';
import { useEditor, useEditorState } from './editor';
import { UnitToggle } from './unit-toggle';

const USUAL_POOLS: readonly Pool[] = [
  { length: 25, unit: 'm' },
  { length: 50, unit: 'm' },
  { length: 25, unit: 'yd' },
];

function OtherPool({ pool, onChange }: { pool: Pool; onChange: (pool: Pool) => void }): ReactNode {
  const { value, change, errorAt } = useLiveForm(pool, poolSchema, onChange);
  return (
    <NumberField
      label={t('poolLength')}
      value={value.length}
      error={errorAt('length')}
      onChange={(length) => change({ length })}
      trailing={<UnitToggle units={['m', 'yd']} value={value.unit} onChange={(unit) => change({ unit })} />}
    />
  );
}

function PoolChoice(): ReactNode {
  const editor = useEditor();
  const pool = useEditorState((state) => state.workout.pool);
  const [wantsOther, setWantsOther] = useState(false);
  const usual = USUAL_POOLS.find(({ length, unit }) => length === pool?.length && unit === pool.unit);
  const isOther = wantsOther || (pool !== undefined && !usual);
  const choose = (chosen: Pool | undefined, isTyped = false): void => {
    setWantsOther(isTyped);
    editor.editSetting((workout) => changePool(workout, chosen), 'pool');
  };
  return (
    <>
      <ChipGroup label={t('pool')} scroll>
        {USUAL_POOLS.map((each) => (
          <Chip
            key={each.length + each.unit}
            tone="swim"
            label={t('poolOf', { ...each })}
            selected={!isOther && each === usual}
            onPress={() => choose(each)}
          />
        ))}
        <Chip
          tone="swim"
          label={t('otherPool')}
          selected={isOther}
          onPress={() => choose(pool ?? USUAL_POOLS[0], true)}
        />
        <Chip tone="swim" label={t('openWater')} selected={!pool} onPress={() => choose(undefined)} />
      </ChipGroup>
      {isOther && pool && <OtherPool pool={pool} onChange={(typed) => choose(typed, true)} />}
    </>
  );
}

/** What the whole workout is: its sport, pool and name. */
export function Setting(): ReactNode {
  const editor = useEditor();
  const { units } = useUser();
  const sport = useEditorState((state) => state.workout.sport);
  const inOrder = useSportsInOrder();
  // The sport that it opened with comes first, where a phone shows it.
  const [sports] = useState(() => [...new Set([sport, ...inOrder])]);
  const title = useEditorState((state) => state.workout.title);
  return (
    <Column gap="xs">
      <SportChips
        sports={sports}
        value={sport}
        onChange={(chosen) => editor.editSetting((workout) => changeSport(workout, chosen, units))}
      />
      {sport === 'swim' && <PoolChoice />}
      <Row>
        <TextField
          grow
          hideLabel
          label={t('name')}
          placeholder={t('name')}
          maxLength={LIMITS.nameChars}
          value={title}
          onChange={(typed) =>
            isStorableText(typed) && editor.editSetting((workout) => ({ ...workout, title: typed }), 'title')
          }
        />
        <IconButton
          icon="note-text-outline"
          size={20}
          fill="field"
          label={t('details')}
          onPress={() => editor.open({ kind: 'details' })}
        />
      </Row>
    </Column>
  );
}
