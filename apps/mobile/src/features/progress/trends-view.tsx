import { beats, type MarkKind } from '@multisport/shared/bests';
import type { Sport } from '@multisport/shared/records';
import {
  formatDecimal,
  METRES_PER,
  quantityText,
  roadUnitOf,
  type LocalDate,
} from '@multisport/shared/units';
import {
  latestRecords,
  markSeriesOf,
  rangeStartOf,
  thresholdTrend,
  THRESHOLDS_OF_VIEW,
  type MarkSeries,
  type Range,
  type ThresholdName,
  type View,
} from '@multisport/shared/weeks';
import { useState, type ReactNode } from 'react';
import { dateAxisFor, LineChart, xOfDate } from '@/components/charts';
import { Card, Icon, Item, ListSection, Row, Section, Text, useFirstFew } from '@/components/ui';
import { joinParts, SportIcon } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { markText } from '@/i18n/en/marks';
import { progressText as t } from '@/i18n/en/progress';
import { paceScale, swimPaceScale, type Scale } from './figure-wording';
import { MarkChart, MarkSheet, markTitle } from './mark-sheet';
import { markKindName, markName, markQuantity } from './mark-wording';
import { Gap, LaterPanels, Panel, PanelPanes } from './panels';
import { useViewer } from './viewer';
import { useUsualPoolUnit, VolumeTrendPanel } from './volume-trend';

const ROWS_SHOWN = 8;

function ThresholdPanel({
  name,
  since,
  tone,
}: {
  name: ThresholdName;
  since: LocalDate;
  tone: Sport;
}): ReactNode {
  const { log, today } = useViewer();
  const roadUnit = roadUnitOf(log.athlete.units);
  const looks: Record<ThresholdName, [scale: Scale, storedPerM: number]> = {
    ftpW: [
      { unit: markText('wattsUnit'), convert: (watts) => watts, format: formatDecimal, ticks: 'whole' },
      1,
    ],
    thresholdPaceSecPerKm: [paceScale(`/${roadUnit}`, METRES_PER[roadUnit]), 1000],
    cssSecPer100m: [swimPaceScale(useUsualPoolUnit()), 100],
  };
  const [scale, storedPerM] = looks[name];
  const points = thresholdTrend(name, since, log, today).map(({ date, value }) => ({
    x: xOfDate(date),
    y: scale.convert(value / storedPerM),
  }));
  return (
    <Panel title={t(name)}>
      <LineChart
        label={t(name)}
        series={[{ tone, points }]}
        formatX={dateAxisFor(points)}
        formatY={scale.format}
        unit={scale.unit}
        ticks={scale.ticks}
        isInverted={name !== 'ftpW'}
        height={96}
      />
      {points.length === 0 && <Gap text={t('noThreshold', { name: t(name) })} offersZones />}
    </Panel>
  );
}

function SeriesGroup({
  kind,
  series,
  onOpen,
}: {
  kind: MarkKind;
  series: readonly MarkSeries[];
  onOpen: (key: string) => void;
}): ReactNode {
  const { athlete, exercises } = useViewer().log;
  const [shown, showAllButton] = useFirstFew(series, (_, index) => index < ROWS_SHOWN);
  return (
    <ListSection title={t(`group${kind}`)}>
      {shown.map(({ key, best, bestInRange }) => {
        const mark = bestInRange ?? best;
        const ever =
          beats(best, mark) && t('bestEver', { amount: quantityText(markQuantity(best, athlete)) });
        return (
          <Item
            key={key}
            title={joinParts(markName(best, exercises), best.result?.rx !== undefined && markKindName(best))}
            detail={joinParts(dateText(mark.date, 'd MMM yyyy'), bestInRange ? ever : t('notInRange'))}
            trailing={
              <Row gap="xs">
                <Text kind="lead" tone={bestInRange ? 'ink' : 'softInk'}>
                  {quantityText(markQuantity(mark, athlete))}
                </Text>
                <Icon name="chevron-right" tone="faintInk" />
              </Row>
            }
            onPress={() => onOpen(key)}
          />
        );
      })}
      {showAllButton}
    </ListSection>
  );
}

function SportTrends({ sport, range }: { sport: Sport; range: Range }): ReactNode {
  const { log, today } = useViewer();
  const [openKey, setOpenKey] = useState<string>();
  const since = rangeStartOf(range, log, today);
  const series = markSeriesOf(sport, since, log);
  const kinds = [...new Set(series.map(({ best }) => best.kind))];
  const open = series.find(({ key }) => key === openKey);
  // A sport without a threshold leads with its first record that has a line to show.
  const lead = !THRESHOLDS_OF_VIEW[sport] && series.find(({ marks }) => marks.length > 1);
  return (
    <PanelPanes>
      <>
        <VolumeTrendPanel view={sport} range={range} />
        <LaterPanels>
          {THRESHOLDS_OF_VIEW[sport]?.map((name) => (
            <ThresholdPanel key={name} name={name} since={since} tone={sport} />
          ))}
          {lead && (
            <Panel title={markTitle(lead.best, log.exercises)}>
              <MarkChart series={lead} tone={sport} />
            </Panel>
          )}
        </LaterPanels>
      </>
      <>
        {kinds.map((kind) => (
          <SeriesGroup
            key={sport + kind}
            kind={kind}
            series={series.filter(({ best }) => best.kind === kind)}
            onOpen={setOpenKey}
          />
        ))}
        {kinds.every((kind) => kind === 'longest') && (
          <Panel title={t('records')}>
            <Gap text={t(`noMarks${sport}`)} />
          </Panel>
        )}
        {open && <MarkSheet series={open} tone={sport} onClose={() => setOpenKey(undefined)} />}
      </>
    </PanelPanes>
  );
}

function OverallTrends({ range }: { range: Range }): ReactNode {
  const { log, today, onOpenSession } = useViewer();
  const records = latestRecords(rangeStartOf(range, log, today), log);
  return (
    <PanelPanes>
      <VolumeTrendPanel view="all" range={range} />
      <Section title={t('recentRecords')}>
        <Card flush={records.length > 0}>
          {records.map(({ session, date, mark, previous }) => (
            <Item
              key={session.id + mark.key}
              leading={<SportIcon sport={session.sport} />}
              title={markName(mark, log.exercises)}
              detail={joinParts(
                dateText(date, 'd MMM'),
                markKindName(mark),
                t('was', { amount: quantityText(markQuantity(previous, log.athlete)) }),
              )}
              trailing={<Text kind="lead">{quantityText(markQuantity(mark, log.athlete))}</Text>}
              onPress={() => onOpenSession(session)}
            />
          ))}
          {records.length === 0 && <Gap text={t('noRecentRecords')} />}
        </Card>
      </Section>
    </PanelPanes>
  );
}

export function TrendsView({ view, range }: { view: View; range: Range }): ReactNode {
  if (useViewer().log.isPartial) return <Gap text={t('readingHistory')} />;
  return view === 'all' ? <OverallTrends range={range} /> : <SportTrends sport={view} range={range} />;
}
