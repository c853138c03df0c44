import { SPORTS, type Sport } from '@multisport/shared/records';
import { formatDecimal } from '@multisport/shared/units';
import type { OverviewWeek } from '@multisport/shared/weeks';
import { useState, type ReactNode } from 'react';
import { dateOfX, LineChart, xOfDate, type ChartPoint } from '@/components/charts';
import { Chip, ChipGroup, Figure, Row } from '@/components/ui';
import { sportName } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { figureText } from '@/i18n/en/progress-figures';
import { weekText as t } from '@/i18n/en/progress-weeks';
import { scaleOf } from '../figure-wording';
import { Gap, LaterPanels, Panel, PanelPanes } from '../panels';
import { useViewer } from '../viewer';
import { DaysPanel, type KindLook } from '../week-charts';
import { WeekSessions } from '../week-sessions';

const MEASURES = ['time', 'load'] as const;
/** Within this of 1, the week is like the month. */
const LEVEL_RATIO = 0.1;

export const sportLook: KindLook<Sport> = (sport) => ({ label: sportName(sport), tone: sport });

function Balance({ balance }: Pick<OverviewWeek, 'balance'>): ReactNode {
  const { over7Days, over28Days } = balance.at(-1) ?? {};
  const ratio = over7Days !== undefined && over28Days ? over7Days / over28Days : undefined;
  const trend =
    ratio !== undefined &&
    t(ratio > 1 + LEVEL_RATIO ? 'ratioAbove' : ratio < 1 - LEVEL_RATIO ? 'ratioBelow' : 'ratioLevel');
  const pointsOf = (mean: 'over7Days' | 'over28Days'): ChartPoint[] =>
    balance.flatMap((day) => (day[mean] === undefined ? [] : { x: xOfDate(day.date), y: day[mean] }));
  const text = (load: number | undefined): string => (load === undefined ? '–' : formatDecimal(load));
  return (
    <Panel title={t('balance')}>
      {over7Days !== undefined && (
        <Row top>
          <Figure label={t('over7Days')} value={text(over7Days)} note={t('perDay')} />
          <Figure label={t('over28Days')} value={text(over28Days)} note={t('perDay')} />
          <Figure label={t('ratio')} value={ratio?.toFixed(2) ?? '–'} note={trend || undefined} />
        </Row>
      )}
      <LineChart
        label={t('balance')}
        series={[
          { name: t('over7Days'), tone: 'accent', points: pointsOf('over7Days'), hasDots: false },
          { name: t('over28Days'), tone: 'softInk', points: pointsOf('over28Days'), hasDots: false },
        ]}
        formatX={(x) => dateText(dateOfX(x), 'd MMM')}
        formatY={formatDecimal}
        ticks="whole"
        height={110}
        isFromZero
      />
      {over28Days === undefined && <Gap text={t(over7Days === undefined ? 'needs7Days' : 'needs28Days')} />}
    </Panel>
  );
}

export function OverviewBody({ week }: { week: OverviewWeek }): ReactNode {
  const { log } = useViewer();
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>('time');
  const scale = scaleOf(measure, log.athlete.units, 'm');
  const choice = (
    <ChipGroup label={t('measure')}>
      {MEASURES.map((id) => (
        <Chip key={id} label={figureText(id)} selected={id === measure} onPress={() => setMeasure(id)} />
      ))}
    </ChipGroup>
  );
  return (
    <PanelPanes>
      <>
        {week.time.sports.length > 0 && (
          <DaysPanel
            title={t(`${measure}ByDay`)}
            days={week[measure].days}
            kinds={SPORTS}
            lookOf={sportLook}
            scale={scale}
            action={choice}
            tallies={week[measure].sports}
          >
            {week.estimatedLoads > 0 && <Gap text={t('estimatedLoads', { count: week.estimatedLoads })} />}
          </DaysPanel>
        )}
        <LaterPanels>{!log.isPartial && <Balance balance={week.balance} />}</LaterPanels>
      </>
      <WeekSessions week={week} />
    </PanelPanes>
  );
}
