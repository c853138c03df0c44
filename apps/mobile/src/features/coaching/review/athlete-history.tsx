import { agendaDays, shiftMonth, spanAround } from '@multisport/shared/calendar';
import { reviewDays, type ReviewEntry, type RosterRow } from '@multisport/shared/coaching';
import { planCompletedBy, sessionDate } from '@multisport/shared/training';
import type { LocalDate } from '@multisport/shared/units';
import { Fragment, useState, type ReactNode } from 'react';
import { Pager, Section, Text } from '@/components/ui';
import { MonthTable } from '@/features/calendar';
import { AthleteProgress } from '@/features/progress';
import { dateText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import { useAthleteLog, type AthleteLog } from '../data/queries';
import { FetchState } from '../fetch-state';
import { EntryCard } from './entry-card';
import { EntryFocus } from './entry-focus';
import { EntrySheet } from './entry-sheet';

const entriesOn = (date: LocalDate, log: AthleteLog): ReviewEntry[] =>
  reviewDays(date, 1, log).flatMap((day) => day.entries);

function AthleteCalendar({ log }: { log: AthleteLog }): ReactNode {
  const { athlete, today } = log;
  const [chosen, setChosen] = useState(today);
  const [openId, setOpenId] = useState<string>();
  const { first, dayCount } = spanAround(chosen, 'month', athlete.weekStartsOn);
  const entries = entriesOn(chosen, log);
  return (
    <>
      <Pager
        title={dateText(chosen, 'MMMM yyyy')}
        previousLabel={t('previousMonth')}
        nextLabel={t('nextMonth')}
        onStep={(direction) => setChosen(shiftMonth(chosen, direction))}
      />
      <MonthTable
        days={agendaDays(first, dayCount, log)}
        chosen={chosen}
        today={today}
        athlete={athlete}
        onChoose={setChosen}
      />
      <Section title={dateText(chosen, 'EEEE d MMMM')}>
        {entries.length === 0 && <Text tone="softInk">{t('nothingThisDay')}</Text>}
        {entries.map((entry) => (
          <Fragment key={entry.id}>
            <EntryCard
              entry={entry}
              athlete={athlete}
              isOpen={entry.id === openId}
              onPress={() => setOpenId(entry.id === openId ? undefined : entry.id)}
            />
            {entry.id === openId && <EntryFocus entry={entry} log={log} />}
          </Fragment>
        ))}
      </Section>
    </>
  );
}

function Trends({ log, weekStart }: { log: AthleteLog; weekStart: LocalDate }): ReactNode {
  const [date, setDate] = useState(weekStart);
  const [entry, setEntry] = useState<ReviewEntry>();
  const open = (id: string, on: LocalDate): void => setEntry(entriesOn(on, log).find((one) => one.id === id));
  return (
    <>
      <AthleteProgress
        records={log}
        today={log.today}
        date={date}
        onDateChange={setDate}
        onOpenPlan={(plan) => open(plan.id, plan.date)}
        onOpenSession={(session) => {
          const plan = planCompletedBy(session.id, log.plans);
          open(plan?.id ?? session.id, plan?.date ?? sessionDate(session, log.athlete.timeZone));
        }}
      />
      {entry && <EntrySheet entry={entry} log={log} onClose={() => setEntry(undefined)} />}
    </>
  );
}

/** The views that read an athlete's whole history, which is fetched only for them. */
export function AthleteHistory({ view, row }: { view: 'calendar' | 'progress'; row: RosterRow }): ReactNode {
  const fetched = useAthleteLog(row, 'whole');
  const log = fetched.data;
  return (
    <>
      <FetchState of={fetched} />
      {log &&
        (view === 'calendar' ? (
          <AthleteCalendar log={log} />
        ) : (
          <Trends log={log} weekStart={row.weekStart} />
        ))}
    </>
  );
}
