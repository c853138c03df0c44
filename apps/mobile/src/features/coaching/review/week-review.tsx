import { agendaDays, agendaTotals } from '@multisport/shared/calendar';
import { mostTelling, reviewDays, type RosterRow } from '@multisport/shared/coaching';
import {
  distanceQuantity,
  durationQuantity,
  formatDecimal,
  quantityText,
  shiftDate,
  type Quantity,
} from '@multisport/shared/units';
import { useState, type ReactNode } from 'react';
import { Column, Figure, Row, Section, Text, type FigureProps } from '@/components/ui';
import { dateRangeText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import type { AthleteLog } from '../data/queries';
import { needsText, needsTone } from '../roster/roster-row';
import { RestDay, WeekList } from '../week-list';
import { EntryCard } from './entry-card';
import { EntryFocus } from './entry-focus';

const countOf = (value: number): Quantity => ({ value: formatDecimal(value), unit: '' });

function againstPlan(
  label: string,
  done: number,
  planned: number,
  quantityOf: (amount: number) => Quantity,
): FigureProps {
  const [actual, wanted] = [quantityOf(done), quantityOf(planned)];
  if (planned === 0) return { label, ...actual };
  const of = t('of', { planned: quantityText(wanted) });
  return {
    label,
    value: actual.value,
    unit: actual.unit === wanted.unit || done === 0 ? of : `${actual.unit} ${of}`,
  };
}

function WeekFigures({ row, log }: { row: RosterRow; log: AthleteLog }): ReactNode {
  const { athlete } = log;
  const { done, planned } = agendaTotals(agendaDays(row.weekStart, 7, log), athlete);
  const figures = [
    againstPlan(t('completed'), row.compliance.completed, row.compliance.due, countOf),
    againstPlan(t('time'), row.doneSec, row.plannedSec, durationQuantity),
    againstPlan(t('load'), done.load, planned.load, countOf),
    ...(done.distanceM + planned.distanceM > 0
      ? [
          againstPlan(t('distance'), done.distanceM, planned.distanceM, (metres) =>
            distanceQuantity(Math.round(metres / 100) * 100, athlete),
          ),
        ]
      : []),
  ];
  return (
    <Column gap="sm">
      {[figures.slice(0, 2), figures.slice(2)].map((line, index) => (
        <Row key={index} top>
          {line.map((figure) => (
            <Figure key={figure.label} {...figure} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

export function WeekReview({ row, log }: { row: RosterRow; log: AthleteLog }): ReactNode {
  const { weekStart } = row;
  const fortnight = reviewDays(weekStart, 14, log);
  const days = fortnight.slice(0, 7);
  const entries = days.flatMap((day) => day.entries);
  // A note on the days since the reviewed week must not wait a week to be read.
  const later = fortnight
    .slice(7)
    .flatMap((day) =>
      day.entries.filter(({ session, thread, openNote }) => session ?? thread[0] ?? openNote),
    );
  const [openId, setOpenId] = useState(() => mostTelling([...entries, ...later])?.id);
  const title = t('reviewTitle', { dates: dateRangeText(weekStart, shiftDate(weekStart, 6)) });

  const list = (label: string, shown: typeof entries, dates: string[]): ReactNode => {
    const opened = shown.find(({ id }) => id === openId);
    return (
      <Section title={label}>
        <WeekList
          label={label}
          dates={dates}
          today={log.today}
          detail={
            opened && {
              id: opened.id,
              date: opened.date,
              content: (
                <EntryFocus
                  key={opened.id}
                  entry={opened}
                  log={log}
                  showsTitle={opened !== shown.findLast(({ date }) => date === opened.date)}
                />
              ),
            }
          }
          renderDay={(date) => {
            const own = shown.filter((entry) => entry.date === date);
            if (own.length === 0) return shown === entries && <RestDay />;
            return own.map((entry) => (
              <EntryCard
                key={entry.id}
                entry={entry}
                athlete={log.athlete}
                isOpen={entry === opened}
                onPress={() => setOpenId(entry === opened ? undefined : entry.id)}
              />
            ));
          }}
        />
      </Section>
    );
  };

  return (
    <>
      {row.needs.length > 0 && (
        <Text kind="caption" tone={needsTone(row)}>
          {needsText(row)}
        </Text>
      )}
      <WeekFigures row={row} log={log} />
      {list(
        title,
        entries,
        days.map(({ date }) => date),
      )}
      {later.length > 0 && list(t('since'), later, [...new Set(later.map(({ date }) => date))])}
    </>
  );
}
