import type { User } from '@multisport/shared/records';
import { loadUnitOf } from '@multisport/shared/units';
import { useState, type ReactNode } from 'react';
import type { LiveForm } from '@/components/live-form';
import { Button, Card, Column, IconButton, LoadField, Row, Text } from '@/components/ui';
import { ExercisePicker } from '@/features/library';
import { exerciseName } from '@/features/workout-view';
import { thresholdsText as t } from '@/i18n/en/thresholds';
import { useRecords, useUser } from '@/store';

type Maxes = NonNullable<User['liftMaxes']>;

interface LiftMaxesProps {
  form: Pick<LiveForm<Pick<User, 'liftMaxes'>>, 'value' | 'change' | 'errorAt'>;
  /** Listed even while they have no max. */
  wanted: readonly string[];
}

export function LiftMaxes({ form, wanted }: LiftMaxesProps): ReactNode {
  const loadUnit = loadUnitOf(useUser().units);
  const custom = useRecords('exercise');
  const maxes = form.value.liftMaxes ?? {};
  const [listed, setListed] = useState(() => [...new Set([...wanted, ...Object.keys(maxes)])]);
  const [isPicking, setPicking] = useState(false);

  const put = (id: string, max: Maxes[string]): void => {
    const others = Object.fromEntries(Object.entries(maxes).filter(([other]) => other !== id));
    const isSet = (max.oneRepMaxKg ?? max.trainingMaxKg) !== undefined;
    form.change({ liftMaxes: isSet ? { ...others, [id]: max } : others });
  };
  const remove = (id: string): void => {
    put(id, {});
    setListed(listed.filter((other) => other !== id));
  };

  return (
    <Card>
      {listed.map((id) => {
        const name = exerciseName(id, custom);
        const field = (key: keyof Maxes[string], label: string): ReactNode => (
          <LoadField
            grow
            label={label}
            loadUnit={loadUnit}
            value={maxes[id]?.[key]}
            error={form.errorAt(`liftMaxes.${id}.${key}`)}
            onChange={(loadKg) => put(id, { ...maxes[id], [key]: loadKg })}
          />
        );
        return (
          <Column key={id} gap="none" role="group" aria-label={name}>
            <Row>
              <Text kind="strong" grow>
                {name}
              </Text>
              <IconButton
                icon="close"
                size={18}
                tone="softInk"
                label={t('removeLift', { name })}
                onPress={() => remove(id)}
              />
            </Row>
            <Row top>
              {field('oneRepMaxKg', t('oneRepMax'))}
              {field('trainingMaxKg', t('trainingMax'))}
            </Row>
          </Column>
        );
      })}
      <Text kind="caption">{t('liftsHint')}</Text>
      <Button icon="plus" label={t('addLift')} onPress={() => setPicking(true)} />
      {isPicking && (
        <ExercisePicker
          multiple
          sport="gym"
          onPick={(picked) => setListed([...new Set([...listed, ...picked.map(({ id }) => id)])])}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
