import { isDone, type SetValues } from '@multisport/shared/player';
import {
  distanceField,
  durationField,
  loadField,
  repsField,
  type LoadUnit,
  type SetLog,
} from '@multisport/shared/records';
import { formatClock, formatDecimal, loadFromKg } from '@multisport/shared/units';
import { memo, useState, type ReactNode } from 'react';
import {
  Box,
  Column,
  DistanceField,
  DurationField,
  Icon,
  IconButton,
  LoadField,
  NumberField,
  Row,
  Tappable,
  Text,
  type NumberFieldProps,
} from '@/components/ui';
import { translateMessage } from '@/i18n';
import { playerText as t } from '@/i18n/en/player';
import { radii, space, TARGET_SIZE, themedStyles, tint } from '@/theme';
import { act } from '../engine/store';
import { openOverlay } from '../overlay';
import { useCheckedNumber } from '../parts/use-checked-number';
import { NO_VALUE } from '../wording';
import { amountOf, prefilled, type Amount, type SetFacts } from './set-facts';

export const useTableStyles = themedStyles((palette) => ({
  row: {
    marginHorizontal: -space.sm,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.sm,
  },
  done: { backgroundColor: tint(palette.accent) },
  number: { width: TARGET_SIZE, marginRight: -space.sm },
  numberTarget: { minHeight: TARGET_SIZE, justifyContent: 'center' },
  load: { width: 72 },
  amount: { width: 60 },
  record: { paddingLeft: 2 },
  tick: { width: TARGET_SIZE },
  current: { borderWidth: 1.5, borderColor: palette.accent },
  fault: { paddingLeft: space.sm, textAlign: 'right' },
}));

const AMOUNT_FIELDS = {
  reps: { schema: repsField, label: 'repsOf' },
  calories: { schema: repsField, label: 'caloriesOf' },
  durationSec: { schema: durationField, label: 'timeOf' },
  distanceM: { schema: distanceField, label: 'distanceOf' },
} as const;

function AmountField({ amount, ...props }: NumberFieldProps & { amount: Amount }): ReactNode {
  if (amount === 'durationSec') return <DurationField cell bareUnit="s" {...props} />;
  return amount === 'distanceM' ? (
    <DistanceField cell lengthUnit="m" {...props} />
  ) : (
    <NumberField cell inputMode="numeric" {...props} />
  );
}

function lastTimeText(last: SetLog | undefined, amount: Amount, columnUnit: LoadUnit): string {
  // Last time may have been counted in something else, such as calories for metres.
  if (!last?.[amount]) return NO_VALUE;
  const unit = last.loadUnit ?? columnUnit;
  const load =
    last.loadKg !== 0 &&
    formatDecimal(loadFromKg(last.loadKg, unit), 2) + (unit === columnUnit ? '' : ` ${unit}`);
  const value = last[amount];
  const count = amount === 'durationSec' ? formatClock(value) : formatDecimal(value, 1);
  return load ? `${load} × ${count}` : count;
}

interface SetLineProps extends SetFacts {
  /** Nothing for a table without loads. */
  columnUnit: LoadUnit | undefined;
  isCurrent: boolean;
  isRecord: boolean;
  onLog: (slotId: string, values: SetValues) => void;
}

export const SetLine = memo(function SetLine({
  slot,
  mark,
  name,
  last,
  columnUnit,
  isCurrent,
  isRecord,
  onLog,
}: SetLineProps): ReactNode {
  const styles = useTableStyles();
  const slotId = slot.id;
  const [{ shownId, wasRefused }, setAttempt] = useState({ shownId: slotId, wasRefused: false });
  const filledIn = prefilled(slot, last);
  const shown = { ...slot.step, ...filledIn };
  const loadUnit = shown.loadUnit ?? columnUnit;
  const amount = amountOf(slot);
  const { schema, label } = AMOUNT_FIELDS[amount];
  const load = useCheckedNumber(
    shown.loadKg,
    loadField,
    (loadKg) => act({ type: 'edit', slotId, values: { loadKg, loadUnit } }),
    0,
  );
  const count = useCheckedNumber(shown[amount], schema, (value) =>
    act({ type: 'edit', slotId, values: { [amount]: value } }),
  );
  if (shownId !== slotId) {
    setAttempt({ shownId: slotId, wasRefused: false });
    load.reset();
    count.reset();
  }
  const done = isDone(slot);
  const isMissing = count.field.value === undefined;
  const fault =
    load.fault ??
    (isMissing ? wasRefused && t(amount === 'reps' ? 'needsReps' : 'needsAmount') : count.fault);

  const toggle = (): void => {
    if (done) act({ type: 'unlog', slotId });
    else if (fault || isMissing) setAttempt({ shownId, wasRefused: true });
    else onLog(slotId, { ...filledIn, ...(shown.loadKg ? { loadUnit } : undefined) });
  };

  return (
    <Column
      gap="xs"
      role="group"
      aria-label={name}
      aria-current={isCurrent}
      style={[styles.row, done && styles.done]}
    >
      <Row>
        <Tappable
          aria-label={t('setOptions', { set: name })}
          style={[styles.number, styles.numberTarget]}
          onPress={() => openOverlay({ name: 'set', slotId, title: name })}
        >
          <Text kind="strong" centred tone={slot.step.role ? 'caution' : 'ink'}>
            {mark}
          </Text>
        </Tappable>
        {isRecord ? (
          <Row grow wrap gap="none">
            <Icon name="trophy" size={16} tone="hyrox" />
            <Text kind="captionStrong" tone="hyrox" style={styles.record}>
              {t('record')}
            </Text>
          </Row>
        ) : (
          <Text tone="faintInk" grow>
            {slot.outcome && !done ? t('skipped') : lastTimeText(last, amount, columnUnit ?? 'kg')}
          </Text>
        )}
        {loadUnit !== columnUnit && columnUnit && <Text kind="caption">{loadUnit}</Text>}
        {columnUnit && loadUnit && (
          <Box style={styles.load}>
            <LoadField
              cell
              label={t('loadOf', { set: name })}
              placeholder={NO_VALUE}
              loadUnit={loadUnit}
              signed={slot.exercise?.measure === 'reps' || (shown.loadKg ?? 0) < 0}
              hideError
              error={load.fault}
              {...load.field}
            />
          </Box>
        )}
        <Box style={styles.amount}>
          <AmountField
            amount={amount}
            label={t(label, { set: name })}
            hideError
            error={fault && !load.fault ? fault : undefined}
            {...count.field}
          />
        </Box>
        <IconButton
          role="checkbox"
          aria-checked={done}
          icon="check"
          label={t('logSet', { set: name })}
          fill={done ? 'good' : 'field'}
          tone={done ? 'onAccent' : isCurrent ? 'accent' : 'faintInk'}
          style={isCurrent && styles.current}
          onPress={toggle}
        />
      </Row>
      {fault ? (
        <Text kind="caption" tone="bad" role="alert" style={styles.fault}>
          {translateMessage(fault)}
        </Text>
      ) : null}
    </Column>
  );
});
