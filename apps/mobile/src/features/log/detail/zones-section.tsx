import type { Session } from '@multisport/shared/records';
import { formatClock, quantityText } from '@multisport/shared/units';
import { zoneEffort } from '@multisport/shared/workout';
import { useState, type ReactNode } from 'react';
import { Meter } from '@/components/charts';
import { Card, Section, Segments } from '@/components/ui';
import { effortQuantity } from '@/features/workout-view';
import { logText as t } from '@/i18n/en/log';
import { zoneTone } from '@/theme';
import { Table } from './table';

export function ZonesSection({
  session: { metrics = {}, thresholds = {} },
}: {
  session: Session;
}): ReactNode {
  const secondsBy = { power: metrics.powerZoneSec, heartRate: metrics.hrZoneSec };
  const bases = (['power', 'heartRate'] as const).filter((name) => secondsBy[name]);
  const [chosen, setChosen] = useState<(typeof bases)[number]>();
  const basis = chosen ?? bases[0];
  const seconds = basis && secondsBy[basis];
  if (!basis || !seconds) return null;
  const totalSec = seconds.reduce((sum, sec) => sum + sec, 0) || 1;
  const rangeText = (zone: number): string | undefined => {
    const effort = zoneEffort(
      zone,
      'bike',
      basis === 'power' ? { ftpW: thresholds.ftpW } : { maxHr: thresholds.maxHr },
    );
    if (effort.kind === 'rpe') return undefined;
    if (zone === 1) return `< ${effort.high}`;
    return zone === 5 ? `${effort.low}+` : quantityText({ ...effortQuantity(effort, {}), unit: '' });
  };
  return (
    <Section title={t('zones')}>
      <Card gap="sm">
        {bases.length > 1 && (
          <Segments
            label={t('zones')}
            options={bases.map((value) => ({ value, label: t(value) }))}
            value={basis}
            onChange={setChosen}
          />
        )}
        <Table
          label={t('zones')}
          rows={seconds}
          columns={[
            {
              heading: t('zone'),
              cell: (_, index) => t('zoneShort', { zone: index + 1 }),
              share: 0.8,
              isLeft: true,
              isStrong: true,
            },
            {
              heading: t(basis === 'power' ? 'wattsShort' : 'bpm'),
              cell: (_, index) => rangeText(index + 1),
              share: 1.5,
              isLeft: true,
            },
            {
              heading: '',
              cell: (sec, index) => (
                <Meter value={sec} max={Math.max(...seconds)} tone={zoneTone(index + 1)} />
              ),
              share: 2,
            },
            { heading: t('time'), cell: (sec) => formatClock(sec), share: 1.3, isStrong: true },
            { heading: '%', cell: (sec) => String(Math.round((100 * sec) / totalSec)), share: 0.6 },
          ]}
        />
      </Card>
    </Section>
  );
}
