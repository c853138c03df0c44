import type { LocalDate } from '@multisport/shared/units';
import { totalOf, type Day, type Tally } from '@multisport/shared/weeks';
import type { ReactNode } from 'react';
import { BarChart, Legend, type Bar, type LegendEntry } from '@/components/charts';
import { dateText } from '@/i18n';
import { weekText } from '@/i18n/en/progress-weeks';
import { zoneTone, type Tone } from '@/theme';
import { scaledText, type Scale } from './figure-wording';
import { MeterRows, Panel } from './panels';
import { useViewer } from './viewer';

/** How each kind of amount in a chart is named and coloured. */
export type KindLook<K> = (kind: K) => LegendEntry;

export const zoneLook: KindLook<number> = (zone) =>
  zone === 0
    ? { label: weekText('noZone'), tone: 'softInk' }
    : { label: weekText('zone', { zone }), tone: zoneTone(zone) };

export const oneLook =
  (tone: Tone): KindLook<string> =>
  () => ({ label: '', tone });

interface DaysPanelProps<K extends string | number> {
  title: string;
  days: readonly Day<K>[];
  /** From the bottom of a bar up. */
  kinds: readonly K[];
  lookOf: KindLook<K>;
  scale: Scale;
  /** The week's totals by kind, whose rows are then the key to the colours. */
  tallies?: readonly Tally<K>[];
  badgeOn?: (date: LocalDate) => Bar['badge'];
  action?: ReactNode;
  height?: number;
  children?: ReactNode;
}

/** The seven days, with the plan as an outline and what was done as a fill. */
export function DaysPanel<K extends string | number>(props: DaysPanelProps<K>): ReactNode {
  const { title, days, kinds, lookOf, scale, tallies, badgeOn, action, height, children } = props;
  const { today } = useViewer();
  const used = kinds.filter((kind) => days.some(({ done }) => done[kind]));
  const bars = days.map(({ date, done, planned, isUnmeasured }): Bar => {
    const parts = used
      .filter((kind) => done[kind])
      .map((kind) => ({
        value: scale.convert(done[kind] ?? 0),
        tone: lookOf(kind).tone,
        name: lookOf(kind).label,
      }));
    return {
      label: dateText(date, 'EEE'),
      name: dateText(date, 'EEEE'),
      parts: isUnmeasured ? undefined : parts,
      planned: scale.convert(totalOf(planned)),
      isCurrent: date === today,
      badge: badgeOn?.(date),
    };
  });
  const hasPlan = bars.some((bar) => bar.planned);
  const entries = used.map(lookOf).filter(({ label }) => label);
  const isBare = !hasPlan && used.length === 0;
  return (
    <Panel title={title} action={action}>
      {!isBare && (
        <BarChart
          label={title}
          bars={bars}
          format={scale.format}
          unit={scale.unit}
          unknownText="?"
          height={height}
        />
      )}
      {!tallies && (hasPlan || entries.length > 0) && <Legend entries={entries} hasPlan={hasPlan} />}
      {tallies && <TallyRows tallies={tallies} lookOf={lookOf} scale={scale} />}
      {children}
    </Panel>
  );
}

/** One bar for each kind: done as a fill inside the plan's outline. */
export function TallyRows<K extends string | number>({
  tallies,
  lookOf,
  scale,
}: {
  tallies: readonly Tally<K>[];
  lookOf: KindLook<K>;
  scale: Scale;
}): ReactNode {
  const max = Math.max(...tallies.map(({ done, planned }) => Math.max(done, planned)));
  const rows = tallies.map(({ kind, done, planned }) => {
    const { label, tone } = lookOf(kind);
    const amount =
      planned > 0
        ? weekText('doneOfPlanned', { done: scaledText(scale, done), planned: scaledText(scale, planned) })
        : `${scaledText(scale, done)} ${scale.unit}`.trim();
    return { name: label, amount, value: done, planned, max, tone };
  });
  return <MeterRows rows={rows} />;
}
