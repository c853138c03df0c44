import {
  daysBetween,
  formatClock,
  formatDecimal,
  formatLoad,
  loadUnitOf,
  paceQuantity,
} from '@multisport/shared/units';
import {
  STATIONS_NEEDED,
  type HyroxProjection,
  type HyroxWeek,
  type StationTile,
} from '@multisport/shared/weeks';
import type { HyroxStation } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Meter } from '@/components/charts';
import { Card, Column, Figure, Row, Text } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { weekText as t } from '@/i18n/en/progress-weeks';
import { space } from '@/theme';
import { roadScale } from '../figure-wording';
import { Gap, LaterPanels, MeterRows, Panel, PanelPanes } from '../panels';
import { useViewer } from '../viewer';
import { DaysPanel } from '../week-charts';
import { WeekSessions } from '../week-sessions';

const STALE_DAYS = 14;
/** Plates and sleds do not come in every weight. */
const RACE_LOAD_TOLERANCE = 0.03;
const RUN_TONES = { offStation: 'hyrox', fresh: 'run' } as const;

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '45%', padding: space.md },
});

const stationName = ({ exerciseId }: HyroxStation): string => t(exerciseId as 'ski-erg');
const signedClock = (seconds: number): string => (seconds < 0 ? '−' : '+') + formatClock(Math.abs(seconds));

function Tile({ tile, max }: { tile: StationTile; max: number }): ReactNode {
  const { log, today } = useViewer();
  const { station, done, planned, loadKg, raceLoadShare, daysSinceTrained = 0, lastTrainedOn } = tile;
  const shareText =
    raceLoadShare &&
    (Math.abs(raceLoadShare - 1) <= RACE_LOAD_TOLERANCE
      ? t('atRaceLoad')
      : t('ofRaceLoad', { percent: Math.round(100 * raceLoadShare) }));
  const isStale = daysSinceTrained >= STALE_DAYS;
  // In an earlier week, "ago" still counts from today.
  const days = lastTrainedOn === undefined ? undefined : daysBetween(lastTrainedOn, today);
  const lastTrained =
    days === undefined
      ? !log.isPartial && t('notTrained')
      : days === 0
        ? t('trainedToday')
        : t('trainedDaysAgo', { count: days });
  return (
    <Card accessible role="group" aria-label={stationName(station)} gap="sm" style={styles.tile}>
      <Row>
        <Text kind="strong" grow>
          {stationName(station)}
        </Text>
        <Text kind="heading">{t('times', { amount: formatDecimal(done, 1) })}</Text>
      </Row>
      <Meter value={done} planned={planned} max={max} mark={1} tone="hyrox" hasTrack />

      <Text kind="caption" tone={isStale ? 'caution' : undefined}>
        {joinParts(shareText || (loadKg && formatLoad(loadKg, loadUnitOf(log.athlete.units))), lastTrained)}
      </Text>
    </Card>
  );
}

function Projection({ projection }: { projection: HyroxProjection }): ReactNode {
  const { units } = useViewer().log.athlete;
  const { finishSec, runSecPerKm, roxzoneSec, stations, weakest } = projection;
  const timedCount = stations.filter(({ ownSec }) => ownSec).length;
  const max = Math.max(...stations.map(({ ownSec = 0, medianSec }) => Math.max(ownSec, medianSec)));
  const rows = stations.map(({ station, ownSec, medianSec }) => ({
    name: stationName(station),
    amount: ownSec ? `${formatClock(ownSec)}  ${signedClock(ownSec - medianSec)}` : t('notTimed'),
    value: ownSec ?? 0,
    mark: medianSec,
    max,
    tone: station === weakest?.station ? ('bad' as const) : ('hyrox' as const),
  }));
  return (
    <Panel title={t('projection')}>
      {(timedCount > 0 || runSecPerKm) && (
        <Row top>
          <Figure
            label={t('finish')}
            value={finishSec ? formatClock(finishSec) : '–'}
            tone={finishSec ? 'hyrox' : undefined}
            note={t('timedStations', { count: timedCount })}
          />
          <Figure
            label={t('runPace')}
            {...(runSecPerKm ? paceQuantity(runSecPerKm / 1000, { units, sport: 'run' }) : { value: '–' })}
            note={t('offStationPace')}
          />
        </Row>
      )}
      {weakest && (
        <Row>
          <Figure
            label={t('weakest')}
            value={stationName(weakest.station)}
            note={t('againstMedian', { difference: signedClock((weakest.ownSec ?? 0) - weakest.medianSec) })}
          />
        </Row>
      )}
      {timedCount > 0 && <MeterRows rows={rows} />}
      {finishSec ? (
        <Text kind="caption">{t('projectionKey', { roxzone: formatClock(roxzoneSec) })}</Text>
      ) : (
        <Gap text={t('needsStations', { count: STATIONS_NEEDED })} />
      )}
    </Panel>
  );
}

export function HyroxBody({ week }: { week: HyroxWeek }): ReactNode {
  const { log } = useViewer();
  const scale = roadScale(log.athlete.units);
  const max = Math.max(2, ...week.tiles.map(({ done, planned }) => Math.max(done, planned)));
  const isUnknown =
    week.sessionsWithoutSplits > 0 && week.tiles.every(({ done, planned }) => done + planned === 0);
  const hasRunning = week.headlines[0]?.some(({ value, planned }) => value || planned);
  return (
    <PanelPanes>
      <>
        <Column gap="sm" role="region" aria-label={t('stations')}>
          {!isUnknown && (
            <>
              <Row wrap style={styles.grid}>
                {week.tiles.map((tile) => (
                  <Tile key={tile.station.exerciseId} tile={tile} max={max} />
                ))}
              </Row>
              <Text kind="caption">{t('stationKey')}</Text>
            </>
          )}
          {week.sessionsWithoutSplits > 0 && (
            <Gap text={t('withoutSplits', { count: week.sessionsWithoutSplits })} />
          )}
          {!log.athlete.division && week.tiles.some(({ loadKg }) => loadKg) && (
            <Gap text={t('lacksDivision')} offersZones />
          )}
        </Column>
        <LaterPanels>{!log.isPartial && <Projection projection={week.projection} />}</LaterPanels>
      </>
      <>
        {hasRunning && (
          <DaysPanel
            title={t('runningByDay', { unit: scale.unit })}
            days={week.days}
            kinds={['offStation', 'fresh']}
            lookOf={(kind) => ({ label: t(kind), tone: RUN_TONES[kind] })}
            scale={scale}
            height={96}
          />
        )}
        <WeekSessions week={week} />
      </>
    </PanelPanes>
  );
}
