import { distanceAfterLaps } from '@multisport/shared/logbook';
import type { Lap } from '@multisport/shared/records';
import { formatClock, lengthUnitFor, roadUnitOf, type LengthUnit } from '@multisport/shared/units';
import { useState, type ReactNode } from 'react';
import { Box, Button, Card, IconButton, Row, Section, Segments, Text } from '@/components/ui';
import { SportIcon } from '@/features/workout-view';
import { logText as t } from '@/i18n/en/log';
import { useUser } from '@/store';
import { Cell, CellHeadings, cellStyles } from './cells';
import { withItem, withoutItem, type EntryForm } from './entry-form';

const MOST_LAPS_SHOWN = 16;

/** A blank time is no time of 0: the lap was done and not timed. */
export const lapTime = (seconds: number | undefined): Partial<Lap> => ({
  durationSec: seconds ?? 0,
  estimated: seconds === undefined || undefined,
});

export function LapsEditor({ form: { entry, change, errorAt } }: { form: EntryForm }): ReactNode {
  const { units } = useUser();
  const { laps, sport, pool } = entry;
  const [isOpen, setOpen] = useState(laps.length <= MOST_LAPS_SHOWN);
  const [isShort, setShort] = useState(
    sport !== 'bike' && laps.every(({ distanceM = 0 }) => distanceM <= 3000),
  );
  const roadUnit = roadUnitOf(units);
  const lengthUnit: LengthUnit =
    sport === 'swim' ? lengthUnitFor(1, { sport, units, pool: pool ?? undefined }) : isShort ? 'm' : roadUnit;

  const write = (next: Lap[]): void => change({ laps: next, distanceM: distanceAfterLaps(entry, next) });
  const addLap = (): void =>
    write([
      ...laps,
      { distanceM: laps.at(-1)?.distanceM, sport: laps.at(-1)?.sport, durationSec: 0, estimated: true },
    ]);

  if (laps.length === 0) return <Button icon="plus" label={t('addLap')} onPress={addLap} />;
  if (!isOpen) return <Button label={t('editLaps', { count: laps.length })} onPress={() => setOpen(true)} />;
  return (
    <Section title={t('laps')}>
      <Card gap="sm">
        {sport !== 'swim' && (
          <Segments
            label={t('lapUnit')}
            options={['m', roadUnit].map((unit) => ({ value: unit, label: unit }))}
            value={lengthUnit}
            onChange={(unit) => setShort(unit === 'm')}
          />
        )}
        <CellHeadings first={t('lap')} headings={[lengthUnit, t('time')]} removable />
        {laps.map((lap, index) => (
          <Row key={index} top>
            <Box style={[cellStyles.narrow, { alignItems: 'center' }]}>
              {lap.sport && sport === 'triathlon' ? (
                <SportIcon sport={lap.sport} />
              ) : (
                <Text kind="strong" tone={lap.role ? 'faintInk' : 'ink'}>
                  {index + 1}
                </Text>
              )}
            </Box>
            <Cell
              key={lengthUnit}
              reads={{ kind: 'distance', lengthUnit }}
              label={t('lapCell', { number: index + 1, field: t('distance') })}
              value={lap.distanceM}
              error={errorAt(`laps.${index}.distanceM`)}
              onChange={(distanceM) => write(withItem(laps, index, { distanceM }))}
            />
            <Cell
              reads={{ kind: 'time', bareUnit: lengthUnit === roadUnit ? 'min' : 's' }}
              label={t('lapCell', { number: index + 1, field: t('time') })}
              value={lap.estimated ? undefined : lap.durationSec}
              placeholder={lap.durationSec > 0 ? formatClock(lap.durationSec) : undefined}
              error={errorAt(`laps.${index}.durationSec`)}
              onChange={(seconds) => write(withItem(laps, index, lapTime(seconds)))}
            />
            <IconButton
              icon="close"
              size={18}
              tone="softInk"
              label={t('removeLap', { number: index + 1 })}
              onPress={() => write(withoutItem(laps, index))}
            />
          </Row>
        ))}
        <Button icon="plus" label={t('addLap')} onPress={addLap} />
      </Card>
    </Section>
  );
}
