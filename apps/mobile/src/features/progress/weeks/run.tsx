import type { RunWeek, RunZone } from '@multisport/shared/weeks';
import { ZONES } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { BarChart, type Bar } from '@/components/charts';
import { Text } from '@/components/ui';
import { dateText } from '@/i18n';
import { progressText } from '@/i18n/en/progress';
import { weekText as t } from '@/i18n/en/progress-weeks';
import { roadScale } from '../figure-wording';
import { Gap, Panel, PanelPanes } from '../panels';
import { useViewer } from '../viewer';
import { DaysPanel, zoneLook } from '../week-charts';
import { WeekSessions } from '../week-sessions';

const RUN_ZONES: readonly RunZone[] = [0, ...ZONES];

export function RunBody({ week }: { week: RunWeek }): ReactNode {
  const { log } = useViewer();
  const scale = roadScale(log.athlete.units);
  const { unit } = scale;
  const hasZones = week.zones.some(({ kind, done }) => kind !== 0 && done > 0);
  const hardDates = week.days.filter(({ isHard }) => isHard).map(({ date }) => date);
  const longRuns = week.longRuns.map(({ weekStart, distanceM }, index): Bar => {
    const isThisWeek = index === week.longRuns.length - 1;
    return {
      label: dateText(weekStart, 'd/M'),
      name: progressText('weekOf', { date: dateText(weekStart, 'd MMM') }),
      parts:
        distanceM === undefined
          ? undefined
          : [{ value: scale.convert(distanceM), tone: isThisWeek ? 'run' : 'faintInk' }],
      planned: isThisWeek ? scale.convert(week.headlines[1]?.[0]?.planned ?? 0) : 0,
    };
  });
  return (
    <PanelPanes>
      <>
        <DaysPanel
          title={t('distanceByZone', { unit })}
          days={week.days}
          kinds={RUN_ZONES}
          tallies={week.zones}
          lookOf={(zone) => ({ ...zoneLook(zone), ...(!hasZones && zone === 0 && { tone: 'run' }) })}
          scale={scale}
          badgeOn={(date) =>
            hardDates.includes(date) ? { icon: 'fire', tone: 'zone5', name: t('hardDay') } : undefined
          }
        >
          {hardDates.length > 0 && <Text kind="caption">{t('hardDayKey')}</Text>}
          {week.runsWithoutDistance > 0 && (
            <Gap text={t('withoutDistance', { count: week.runsWithoutDistance })} />
          )}
          {week.zones.some(({ kind, done }) => kind === 0 && done > 0) ? (
            <Gap text={t('withoutZones')} offersZones />
          ) : (
            week.runsZonedByMean > 0 && <Gap text={t('zonedByMean', { count: week.runsZonedByMean })} />
          )}
        </DaysPanel>
      </>
      <>
        {!log.isPartial && longRuns.slice(0, -1).some((bar) => bar.parts) && (
          <Panel title={t('longRuns', { unit })}>
            <BarChart
              label={t('longRuns', { unit })}
              bars={longRuns}
              format={scale.format}
              unit={unit}
              height={72}
            />
          </Panel>
        )}
        <WeekSessions week={week} />
      </>
    </PanelPanes>
  );
}
