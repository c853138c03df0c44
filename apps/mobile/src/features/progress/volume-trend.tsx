import { datesFrom, shiftDate } from '@multisport/shared/units';
import {
  entriesOn,
  poolUnitOf,
  VIEWS,
  volumeTrend,
  type Range,
  type View,
  type VolumeTrend,
} from '@multisport/shared/weeks';
import { SPORTS, type Pool } from '@multisport/shared/records';
import { useState, type ReactNode } from 'react';
import { BarChart, dateOfX, Legend, LineChart, xOfDate } from '@/components/charts';
import { Chip, ChipGroup } from '@/components/ui';
import { sportName } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { progressText as t } from '@/i18n/en/progress';
import { figureName, scaleOf } from './figure-wording';
import { Gap, Panel } from './panels';
import { useViewer } from './viewer';

const PATTERNS: Record<VolumeTrend['step'], { label: string; name: string }> = {
  week: { label: 'd MMM', name: 'd MMM' },
  month: { label: 'MMM', name: 'MMMM yyyy' },
  year: { label: 'yyyy', name: 'yyyy' },
};
const RECENT_DAYS = 84;

/** That of the pools which the athlete has swum in of late. */
export function useUsualPoolUnit(): Pool['unit'] {
  const { log, today } = useViewer();
  return poolUnitOf(
    entriesOn(datesFrom(shiftDate(today, 1 - RECENT_DAYS), RECENT_DAYS), log, VIEWS.swim.belongs),
    log,
  );
}

export function VolumeTrendPanel({ view, range }: { view: View; range: Range }): ReactNode {
  const { log, today } = useViewer();
  const poolUnit = useUsualPoolUnit();
  const [chosenId, setChosenId] = useState<string>();
  const { trends } = VIEWS[view];
  const gauge = trends.find(({ id }) => id === chosenId) ?? trends[0];
  const { id, step, periods } = volumeTrend(view, gauge, range, log, today);
  const scale = scaleOf(id, log.athlete.units, poolUnit);
  const tone = view === 'all' ? 'accent' : view;
  const title = t(`by${step}`, { figure: figureName(id, view) }) + (scale.unit ? ` (${scale.unit})` : '');
  const nameOf = (start: string): string =>
    step === 'week'
      ? t('weekOf', { date: dateText(start, PATTERNS.week.name) })
      : dateText(start, PATTERNS[step].name);
  const shared = { label: title, unit: scale.unit, ticks: scale.ticks };
  const sports = SPORTS.filter((sport) =>
    periods.some(({ bySport }) => bySport?.some((part) => part.sport === sport)),
  );

  if (log.dates.length === 0)
    return (
      <Panel title={title}>
        <Gap text={t('noLog')} />
      </Panel>
    );
  return (
    <Panel title={title}>
      <ChipGroup label={t('figure')}>
        {trends.map((trend) => (
          <Chip
            key={trend.id}
            label={figureName(trend.id, view)}
            tone={tone}
            selected={trend === gauge}
            onPress={() => setChosenId(trend.id)}
          />
        ))}
      </ChipGroup>
      {!periods.some(({ value }) => value) ? (
        <Gap text={t('noVolume')} />
      ) : scale.isRate ? (
        <LineChart
          {...shared}
          series={[
            {
              tone,
              points: periods.flatMap(({ start, value }) =>
                value === undefined ? [] : { x: xOfDate(start), y: scale.convert(value) },
              ),
            },
          ]}
          formatX={(x) => dateText(dateOfX(x), step === 'month' ? 'MMM yyyy' : PATTERNS[step].label)}
          formatY={scale.format}
          isInverted={id === 'mainSetPace'}
        />
      ) : (
        <BarChart
          {...shared}
          format={scale.format}
          bars={periods.map(({ start, value, bySport }) => ({
            label: dateText(start, PATTERNS[step].label),
            name: nameOf(start),
            parts:
              value === undefined
                ? undefined
                : (bySport?.map((part) => ({ value: scale.convert(part.value), tone: part.sport })) ?? [
                    { value: scale.convert(value), tone },
                  ]),
          }))}
        />
      )}
      {sports.length > 0 && (
        <Legend entries={sports.map((sport) => ({ label: sportName(sport), tone: sport }))} />
      )}
    </Panel>
  );
}
