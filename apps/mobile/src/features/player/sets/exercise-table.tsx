import { isDone, type SetValues, type Slot } from '@multisport/shared/player';
import { learnedRestSec } from '@multisport/shared/progression';
import type { LoadUnit, Units } from '@multisport/shared/records';
import { loadUnitOf, quantityText } from '@multisport/shared/units';
import { memo, useCallback, useDeferredValue, useMemo, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Box, Button, Column, IconButton, Row, showToast, Text } from '@/components/ui';
import { markKindName, markName, markQuantity } from '@/features/progress';
import { exerciseName } from '@/features/workout-view';
import { playerText as t } from '@/i18n/en/player';
import { afterPaint } from '@/platform/after-paint';
import { TARGET_SIZE } from '@/theme';
import { playCue } from '../engine/cues';
import type { LiftingPast } from '../engine/history';
import { act, usePlayerStore } from '../engine/store';
import { openOverlay } from '../overlay';
import { ExerciseHeader, useSetting } from '../parts/slot-views';
import { describeSlot } from '../wording';
import { OverloadChip, PlatesTag } from './hints';
import { SetLine, useTableStyles } from './set-line';
import { amountOf, prefilled, recordOfSlot, rowsOfCard, takesLoad, type Amount } from './set-facts';

const AMOUNT_HEADINGS = {
  reps: 'repsColumn',
  durationSec: 'timeColumn',
  distanceM: 'metresColumn',
  calories: 'caloriesColumn',
} as const;

// The hints come and go, and the rows must not move under a thumb.
const styles = StyleSheet.create({ hints: { minHeight: TARGET_SIZE, rowGap: 0, alignContent: 'center' } });

function logSet(slotId: string, values: SetValues, past: LiftingPast | undefined): void {
  const state = usePlayerStore.getState().live?.state;
  const slot = state?.progress.slots.find(({ id }) => id === slotId);
  if (!state || !slot) return;
  Keyboard.dismiss();
  act({
    type: 'log',
    slotId,
    values,
    usualRestSec: learnedRestSec(past?.visits.get(slot.step.exerciseId ?? '') ?? []),
  });
  const mark = recordOfSlot(
    { ...slot, step: { ...slot.step, ...values }, outcome: undefined },
    state.progress.slots,
    past,
  )?.mark;
  if (!mark) return;
  const what = {
    name: markName(mark, state.progress.customExercises),
    kind: markKindName(mark).toLowerCase(),
    value: quantityText(markQuantity(mark, state.start.athlete)),
  };
  afterPaint(() => {
    showToast(t('newRecord', what));
    playCue({ sound: 'record', touch: 'record' });
  });
}

function Headings({ columnUnit, amount }: { columnUnit: LoadUnit | undefined; amount: Amount }): ReactNode {
  const table = useTableStyles();
  return (
    <Row aria-hidden style={table.row}>
      <Text kind="label" centred style={table.number}>
        {t('setColumn')}
      </Text>
      <Text kind="label" grow>
        {t('lastTime')}
      </Text>
      {columnUnit && (
        <Text kind="label" centred style={table.load}>
          {columnUnit}
        </Text>
      )}
      <Text kind="label" centred style={table.amount}>
        {t(AMOUNT_HEADINGS[amount])}
      </Text>
      <Box style={table.tick} />
    </Row>
  );
}

interface TableHeaderProps {
  cardId: string;
  exerciseId: string;
  title: string;
  detail: string;
  canSwap: boolean;
}

/** Takes only plain values, so that a tick within one exercise leaves it alone. */
function TableHeader({ cardId, exerciseId, title, detail, canSwap }: TableHeaderProps): ReactNode {
  const swap = canSwap && (
    <IconButton
      icon="swap-horizontal"
      tone="softInk"
      label={t('swapExercise')}
      onPress={() => openOverlay({ name: 'swap', cardId })}
    />
  );
  return <ExerciseHeader exerciseId={exerciseId} title={title} detail={detail} trailing={swap} />;
}

function AddSetButton({ cardId }: { cardId: string }): ReactNode {
  return <Button icon="plus" label={t('addSet')} onPress={() => act({ type: 'addSet', cardId })} />;
}

interface ExerciseTableProps {
  card: Slot[];
  currentId: string | undefined;
  past: LiftingPast | undefined;
}

const columnUnitOf = (card: Slot[], units: Units | undefined): LoadUnit | undefined =>
  card.some(takesLoad) ? (card[0]?.step.loadUnit ?? loadUnitOf(units)) : undefined;

const TableTop = memo(function TableTop({
  card,
  past,
  setting,
}: Omit<ExerciseTableProps, 'currentId'> & { setting: ReturnType<typeof useSetting> }): ReactNode {
  const first = card[0] as Slot;
  const { cardId, exercise } = first;
  const exerciseId = first.step.exerciseId ?? '';
  const open = rowsOfCard(card, past).find(({ slot }) => !slot.outcome);
  const nextSet = open && { ...open.slot.step, ...prefilled(open.slot, open.last) };
  const nextWork = card.find(({ outcome, step }) => !outcome && step.role === undefined);
  const columnUnit = columnUnitOf(card, setting.start.athlete.units);
  const isBarbell = exercise?.equipment[0] === 'barbell';

  return (
    <>
      <TableHeader
        cardId={cardId}
        exerciseId={exerciseId}
        title={exerciseName(exerciseId, setting.progress.customExercises)}
        detail={describeSlot(open?.slot ?? (card.at(-1) as Slot), setting).detail}
        canSwap={open !== undefined}
      />
      <Row wrap style={isBarbell && styles.hints}>
        {nextWork && past && <OverloadChip slot={nextWork} past={past} />}
        {isBarbell && columnUnit && nextSet?.loadKg ? (
          <PlatesTag loadKg={nextSet.loadKg} unit={nextSet.loadUnit ?? columnUnit} />
        ) : null}
      </Row>
    </>
  );
});

export function ExerciseTable({ card, currentId, past }: ExerciseTableProps): ReactNode {
  const setting = useSetting();
  const onLog = useCallback((slotId: string, values: SetValues) => logSet(slotId, values, past), [past]);
  const first = card[0] as Slot;
  const columnUnit = columnUnitOf(card, setting.start.athlete.units);
  // Within one exercise a tick paints its own row first, and the hints and the next row's mark a frame later.
  const now = useMemo(() => ({ card, currentId, setting }), [card, currentId, setting]);
  const later = useDeferredValue(now);
  const around = later.card[0]?.cardId === first.cardId ? later : now;

  return (
    <Column gap="xs">
      <TableTop card={around.card} past={past} setting={around.setting} />
      <Headings columnUnit={columnUnit} amount={amountOf(first)} />
      {/* By position, so that the next exercise reuses these rows instead of building its own. */}
      {rowsOfCard(card, past).map((row, position) => (
        <SetLine
          key={position}
          {...row}
          columnUnit={columnUnit}
          isCurrent={row.slot.id === around.currentId}
          isRecord={isDone(row.slot) && recordOfSlot(row.slot, card, past) !== undefined}
          onLog={onLog}
        />
      ))}
      <AddSetButton cardId={first.cardId} />
    </Column>
  );
}
