import type { Slot } from '@multisport/shared/player';
import { barLoading, overloadFor, withRaisedMax, type Overload } from '@multisport/shared/progression';
import type { LoadUnit } from '@multisport/shared/records';
import { formatLoad } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { Chip, Tag } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { currentUser, updateUser } from '@/store';
import type { LiftingPast } from '../engine/history';
import { act, useLive, useStart } from '../engine/store';

function overloadText(overload: Overload): string {
  if (overload.kind === 'reps') return t('overloadReps', { reps: overload.reps });
  if (overload.kind === 'max') return t(overload.name, { load: formatLoad(overload.maxKg, overload.unit) });
  if (overload.loadKg === 0) return t('overloadUnassisted');
  return t(overload.loadKg < 0 ? 'overloadHelp' : 'overloadLoad', {
    load: formatLoad(Math.abs(overload.loadKg), overload.unit),
  });
}

function takeOverload({ id: slotId, step }: Slot, overload: Overload): void {
  if (overload.kind === 'load')
    return act({ type: 'overload', slotId, values: { loadKg: overload.loadKg, loadUnit: overload.unit } });
  if (overload.kind === 'reps') return act({ type: 'overload', slotId, values: { reps: overload.reps } });
  const liftMaxes = withRaisedMax(currentUser().liftMaxes, step.exerciseId ?? '', overload);
  updateUser({ liftMaxes });
  act({ type: 'overload', slotId, liftMaxes });
}

/** For the first work set that is still to be done. */
export function OverloadChip({ slot, past }: { slot: Slot; past: LiftingPast }): ReactNode {
  const { athlete } = useStart();
  const isTaken = useLive(({ state }) => state.progress.overloaded.includes(slot.cardId));
  const overload =
    isTaken || slot.scored
      ? undefined
      : overloadFor(slot.step, past.visits.get(slot.step.exerciseId ?? '') ?? [], athlete);
  return (
    overload && (
      <Chip
        selected
        role="button"
        icon="trending-up"
        label={overloadText(overload)}
        onPress={() => takeOverload(slot, overload)}
      />
    )
  );
}

export function PlatesTag({ loadKg, unit }: { loadKg: number; unit: LoadUnit }): ReactNode {
  const loading = barLoading(loadKg, unit);
  if (!loading) return null;
  const plates = loading.sidePlates.join(' + ');
  const label = !plates
    ? t('bareBar')
    : loading.shortBy
      ? t('platesShort', { plates, short: `${loading.shortBy} ${unit}` })
      : t('plates', { plates });
  return <Tag icon="weight" label={label} />;
}
