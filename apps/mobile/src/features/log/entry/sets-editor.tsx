import { findExercise, type ExerciseFacts } from '@multisport/shared/exercises';
import { setsByExercise } from '@multisport/shared/logbook';
import type { LoadUnit, SetLog } from '@multisport/shared/records';
import { loadUnitOf } from '@multisport/shared/units';
import { useState, type ReactNode } from 'react';
import { Button, Card, IconButton, Row, Section, Tappable, Text } from '@/components/ui';
import { ExercisePicker } from '@/features/library';
import { exerciseName } from '@/features/workout-view';
import { logText as t } from '@/i18n/en/log';
import { useUser } from '@/store';
import { setMarks } from '../set-wording';
import { Cell, CellHeadings, cellStyles, type CellKind } from './cells';
import { withItem, withoutItem, type EntryForm } from './entry-form';

/** A longer table, such as the 20 rounds of a plan, starts folded. */
const MOST_SETS_SHOWN = 12;

interface SetColumn {
  name: 'loadKg' | 'reps' | 'distanceM' | 'durationSec' | 'calories' | 'rir';
  label: string;
  heading?: string;
  reads: CellKind;
}

/** What the exercise is counted in, and whatever else these sets hold. */
function columnsOf(sets: readonly SetLog[], exercise: ExerciseFacts | undefined): SetColumn[] {
  const measure = exercise?.measure ?? 'loadReps';
  const isByReps = measure === 'loadReps' || measure === 'reps';
  const isByDistance = measure === 'distance' || measure === 'loadDistance';
  const columns: [SetColumn, boolean][] = [
    [
      {
        name: 'loadKg',
        label: t('loadField'),
        reads: { kind: 'load', loadUnit: 'kg', signed: measure === 'reps' },
      },
      isByReps || measure === 'loadDistance',
    ],
    [{ name: 'reps', label: t('reps'), reads: { kind: 'count' } }, isByReps],
    [
      { name: 'distanceM', label: t('distance'), heading: 'm', reads: { kind: 'distance', lengthUnit: 'm' } },
      isByDistance,
    ],
    [{ name: 'calories', label: t('caloriesField'), reads: { kind: 'count' } }, false],
    [{ name: 'durationSec', label: t('time'), reads: { kind: 'time', bareUnit: 's' } }, !isByReps],
    [{ name: 'rir', label: t('rir'), reads: { kind: 'count' } }, false],
  ];
  return columns
    .filter(([{ name }, isUsual]) => isUsual || sets.some((set) => set[name]))
    .map(([column]) => column);
}

interface ExerciseSetsProps {
  form: EntryForm;
  exerciseId: string;
  rows: readonly { set: SetLog; index: number }[];
  exercises: readonly ExerciseFacts[];
}

function ExerciseSets({
  form: { entry, change, errorAt },
  exerciseId,
  rows,
  exercises,
}: ExerciseSetsProps): ReactNode {
  const { units } = useUser();
  const sets = rows.map(({ set }) => set);
  const [isOpen, setOpen] = useState(rows.length <= MOST_SETS_SHOWN);
  const loadUnit = sets[0]?.loadUnit ?? loadUnitOf(units);
  const otherUnit = loadUnit === 'kg' ? 'lb' : 'kg';
  const unitOf = (set: SetLog | undefined): LoadUnit => set?.loadUnit ?? loadUnitOf(units);
  // Fixed at the start, so that a column does not vanish while its only value is retyped.
  const [columns] = useState(() => columnsOf(sets, findExercise(exerciseId, exercises)));
  const name = exerciseName(exerciseId, exercises);
  const marks = setMarks(sets);

  const edit = (index: number, fields: Partial<SetLog>): void =>
    change({ sets: withItem(entry.sets, index, fields) });
  const write = (index: number, field: SetColumn['name'], value: number | undefined): void => {
    if (field === 'loadKg') edit(index, { loadKg: value ?? 0, loadUnit: unitOf(entry.sets[index]) });
    else edit(index, { [field]: field === 'reps' ? (value ?? 0) : value });
  };
  const switchUnit = (): void =>
    change({
      sets: entry.sets.map((set) => (set.exerciseId === exerciseId ? { ...set, loadUnit: otherUnit } : set)),
    });
  const addSet = (): void => {
    const last = sets.at(-1);
    if (last)
      change({ sets: [...entry.sets, { ...last, stepKey: undefined, role: undefined, restTakenSec: 0 }] });
  };

  return (
    <Card gap="sm" role="group" aria-label={name}>
      <Row>
        <Text kind="lead" grow>
          {name}
        </Text>
        {isOpen && columns[0]?.name === 'loadKg' && (
          <Button
            kind="link"
            label={t('useUnit', { unit: otherUnit })}
            aria-label={t('useUnitFor', { unit: otherUnit, name })}
            onPress={switchUnit}
          />
        )}
      </Row>
      {isOpen && (
        <CellHeadings
          first={t('set')}
          headings={columns.map((column) =>
            column.name === 'loadKg' ? loadUnit : (column.heading ?? column.label),
          )}
          removable
        />
      )}
      {isOpen &&
        rows.map(({ set, index }, at) => (
          <Row key={index} top>
            <Tappable
              role="checkbox"
              aria-label={t('setCell', { name, number: at + 1, field: t('warmupToggle') })}
              aria-checked={set.role === 'warmup'}
              onPress={() => edit(index, { role: set.role === 'warmup' ? undefined : 'warmup' })}
              style={cellStyles.narrow}
            >
              <Text kind="strong" tone={set.role ? 'caution' : 'ink'} centred>
                {marks[at]}
              </Text>
            </Tappable>
            {columns.map((column) => (
              <Cell
                key={column.name}
                reads={
                  column.reads.kind === 'load' ? { ...column.reads, loadUnit: unitOf(set) } : column.reads
                }
                unit={column.name === 'loadKg' && unitOf(set) !== loadUnit ? unitOf(set) : undefined}
                label={t('setCell', { name, number: at + 1, field: column.label })}
                value={set[column.name]}
                error={errorAt(`sets.${index}.${column.name}`)}
                onChange={(value) => write(index, column.name, value)}
              />
            ))}
            <IconButton
              icon="close"
              size={18}
              tone="softInk"
              label={t('removeSet', { name, number: at + 1 })}
              onPress={() => change({ sets: withoutItem(entry.sets, index) })}
            />
          </Row>
        ))}
      {isOpen ? (
        <Button icon="plus" label={t('addSet')} aria-label={t('addSetTo', { name })} onPress={addSet} />
      ) : (
        <Button label={t('editSets', { count: rows.length })} onPress={() => setOpen(true)} />
      )}
    </Card>
  );
}

export function SetsEditor({
  form,
  exercises,
}: {
  form: EntryForm;
  exercises: readonly ExerciseFacts[];
}): ReactNode {
  const [isPicking, setPicking] = useState(false);
  const { sets, sport } = form.entry;
  const add = (picked: readonly ExerciseFacts[]): void => {
    const scored = form.entry.results.some(({ score }) => score !== 'load') || undefined;
    form.change({
      sets: [
        ...sets,
        ...picked.map(({ id }) => ({
          exerciseId: id,
          setNo: 1,
          reps: 0,
          loadKg: 0,
          restTakenSec: 0,
          scored,
        })),
      ],
    });
  };
  return (
    <Section title={t('sets')}>
      {setsByExercise(sets).map(([exerciseId, rows]) => (
        <ExerciseSets
          key={exerciseId}
          form={form}
          exerciseId={exerciseId}
          rows={rows}
          exercises={exercises}
        />
      ))}
      <Button icon="plus" label={t('addExercise')} onPress={() => setPicking(true)} />
      {isPicking && <ExercisePicker multiple sport={sport} onPick={add} onClose={() => setPicking(false)} />}
    </Section>
  );
}
