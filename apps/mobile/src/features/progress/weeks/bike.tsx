import { formatDecimal, formatDuration } from '@multisport/shared/units';
import type { BikeWeek, PowerBest } from '@multisport/shared/weeks';
import { ZONES } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { Meter } from '@/components/charts';
import { Column, Figure, Row, Text } from '@/components/ui';
import { progressText } from '@/i18n/en/progress';
import { weekText as t } from '@/i18n/en/progress-weeks';
import { hoursScale } from '../figure-wording';
import { Gap, Panel, PanelPanes } from '../panels';
import { useViewer } from '../viewer';
import { DaysPanel, TallyRows, zoneLook, type KindLook } from '../week-charts';
import { WeekSessions } from '../week-sessions';

function BestTile({ best: { windowSec, watts, wattsPerKg, earlierWatts } }: { best: PowerBest }): ReactNode {
  const isRecord = watts !== undefined && earlierWatts !== undefined && watts > earlierWatts;
  const comparison =
    earlierWatts &&
    (watts
      ? t('shareOfBest', {
          percent: Math.round((100 * watts) / earlierWatts),
          watts: formatDecimal(earlierWatts),
        })
      : t('bestBefore', { watts: formatDecimal(earlierWatts) }));
  return (
    <Column grow gap="xs">
      <Row>
        <Figure
          label={formatDuration(windowSec)}
          value={watts ? formatDecimal(watts) : '–'}
          unit={watts ? t('wattsUnit') : undefined}
          note={wattsPerKg ? t('wattsPerKg', { amount: wattsPerKg.toFixed(1) }) : undefined}
        />
      </Row>
      {watts && earlierWatts ? (
        <Meter value={watts} max={Math.max(watts, earlierWatts)} tone="bike" hasTrack />
      ) : null}
      {comparison ? (
        <Text kind="caption" tone={isRecord ? 'hyrox' : undefined}>
          {isRecord ? `${progressText('record')} · ${comparison}` : comparison}
        </Text>
      ) : null}
    </Column>
  );
}

function PowerBests({ bests }: { bests: readonly PowerBest[] }): ReactNode {
  const hasPower = bests.some(({ watts }) => watts);
  return (
    <Panel title={t('bestPower')}>
      {bests.some(({ watts, earlierWatts }) => watts ?? earlierWatts) &&
        [bests.slice(0, 2), bests.slice(2)].map((pair, row) => (
          <Row key={row} top gap="xl">
            {pair.map((best) => (
              <BestTile key={best.windowSec} best={best} />
            ))}
          </Row>
        ))}
      {!hasPower && <Gap text={t('noPowerBests')} />}
      {hasPower && !bests.some(({ wattsPerKg }) => wattsPerKg) && <Gap text={t('needsWeight')} />}
    </Panel>
  );
}

export function BikeBody({ week }: { week: BikeWeek }): ReactNode {
  const { log } = useViewer();
  const scale = hoursScale();
  const lookOf: KindLook<number> = (zone) =>
    zone === 0 && !week.zoneBasis ? { label: '', tone: 'bike' } : zoneLook(zone);
  const hasZones =
    week.zoneBasis !== undefined || (week.done.length === 0 && week.zones.some(({ planned }) => planned > 0));
  return (
    <PanelPanes>
      <>
        {(hasZones || week.done.length > 0) && (
          <Panel title={t(week.zoneBasis === 'heartRate' ? 'heartZones' : 'powerZones')}>
            {hasZones ? (
              <TallyRows tallies={week.zones} lookOf={zoneLook} scale={scale} />
            ) : (
              !week.lacksFtp && <Gap text={t('noRideZones')} />
            )}
            {week.lacksFtp && <Gap text={t('lacksFtp')} offersZones />}
            {week.ridesWithoutPower > 0 && (
              <Gap text={t('withoutPower', { count: week.ridesWithoutPower })} />
            )}
          </Panel>
        )}
        {!log.isPartial && week.done.length > 0 && <PowerBests bests={week.powerBests} />}
      </>
      <>
        <DaysPanel
          title={t('hoursByDay')}
          days={week.days}
          kinds={[0, ...ZONES]}
          lookOf={lookOf}
          scale={scale}
          height={96}
        />
        <WeekSessions week={week} />
      </>
    </PanelPanes>
  );
}
