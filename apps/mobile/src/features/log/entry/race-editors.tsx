import { totalsAfterLegs, UNTIMED_LEGS } from '@multisport/shared/logbook';
import type { Leg } from '@multisport/shared/records';
import { lengthUnitFor, loadUnitOf } from '@multisport/shared/units';
import { HYROX_STATIONS } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { Box, Button, Card, Column, DurationField, Row, Section, Text } from '@/components/ui';
import { exerciseName } from '@/features/workout-view';
import { logText as t } from '@/i18n/en/log';
import { useUser } from '@/store';
import { legNames } from '../set-wording';
import { Cell, CellHeadings, cellStyles } from './cells';
import { withItem, type EntryForm } from './entry-form';
import { lapTime } from './laps-editor';

const TIME = { kind: 'time' } as const;

/** Phones are barred from a HYROX, so its splits are copied from the results page afterwards. */
export function HyroxSplitsEditor({
  form: { entry, change, errorAt, numberAt },
}: {
  form: EntryForm;
}): ReactNode {
  const loadUnit = loadUnitOf(useUser().units);
  const { laps, sets } = entry;
  const remove = (
    <Button
      kind="link"
      label={t('removeRace')}
      onPress={() => change({ laps: [], sets: [], roxzoneSec: null })}
    />
  );
  return (
    <Section title={t('raceSplits')} action={remove}>
      <Card gap="sm">
        <CellHeadings first="" firstWidth="name" headings={[t('runDistance'), t('station'), loadUnit]} />
        {sets.map((set, index) => {
          const name = exerciseName(set.exerciseId);
          const lap = laps[index];
          return (
            <Row key={set.exerciseId} top>
              <Box style={cellStyles.name}>
                <Text kind="captionStrong">{name}</Text>
              </Box>
              <Cell
                reads={TIME}
                label={t('runCell', { number: index + 1 })}
                value={lap?.estimated ? undefined : lap?.durationSec}
                error={errorAt(`laps.${index}.durationSec`)}
                onChange={(seconds) => change({ laps: withItem(laps, index, lapTime(seconds)) })}
              />
              <Cell
                reads={TIME}
                label={t('namedCell', { name, field: t('time') })}
                value={set.durationSec}
                error={errorAt(`sets.${index}.durationSec`)}
                onChange={(durationSec) => change({ sets: withItem(sets, index, { durationSec }) })}
              />
              {HYROX_STATIONS[index]?.loadKgBy ? (
                <Cell
                  reads={{ kind: 'load', loadUnit }}
                  label={t('namedCell', { name, field: t('loadField') })}
                  value={set.loadKg}
                  error={errorAt(`sets.${index}.loadKg`)}
                  onChange={(loadKg = 0) => change({ sets: withItem(sets, index, { loadKg, loadUnit }) })}
                />
              ) : (
                <Column grow />
              )}
            </Row>
          );
        })}
        <DurationField label={t('roxzone')} {...numberAt('roxzoneSec')} />
      </Card>
    </Section>
  );
}

export function LegsEditor({ form: { entry, change, errorAt } }: { form: EntryForm }): ReactNode {
  const { units } = useUser();
  const legs = entry.legs.length > 0 ? entry.legs : UNTIMED_LEGS;
  const names = legNames(legs);
  const edit = (index: number, fields: Partial<Leg>): void => {
    const next = withItem(legs, index, fields);
    change({ legs: next, ...totalsAfterLegs(entry, next) });
  };
  return (
    <Section title={t('legs')}>
      <Card gap="sm">
        <CellHeadings first={t('leg')} headings={[t('distance'), t('time')]} />
        {legs.map(({ sport, distanceM, durationSec }, index) => {
          const name = names[index];
          const lengthUnit =
            sport !== 'transition' && lengthUnitFor(0, { sport, units, pool: entry.pool ?? undefined });
          return (
            <Row key={index} top>
              <Box style={cellStyles.narrow}>
                <Text kind="strong" centred>
                  {name}
                </Text>
              </Box>
              {lengthUnit ? (
                <Cell
                  reads={{ kind: 'distance', lengthUnit }}
                  unit={lengthUnit}
                  label={t('namedCell', { name, field: t('distance') })}
                  value={distanceM}
                  error={errorAt(`legs.${index}.distanceM`)}
                  onChange={(metres) => edit(index, { distanceM: metres })}
                />
              ) : (
                <Column grow />
              )}
              <Cell
                reads={TIME}
                label={t('namedCell', { name, field: t('time') })}
                value={durationSec}
                error={errorAt(`legs.${index}.durationSec`)}
                onChange={(seconds = 0) => edit(index, { durationSec: seconds })}
              />
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}
