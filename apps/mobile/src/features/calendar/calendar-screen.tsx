import { agendaDays, shiftMonth, spanAround, type DayEntry } from '@multisport/shared/calendar';
import { dateField, type Sport } from '@multisport/shared/records';
import { shiftDate, weekStartOf, type LocalDate } from '@multisport/shared/units';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DragArea } from '@/components/drag';
import { Button, Column, Later, Pager, Screen, Segments } from '@/components/ui';
import { SportChips } from '@/features/workout-view';
import { commonText, dateRangeText, dateText } from '@/i18n';
import { calendarText as t } from '@/i18n/en/calendar';
import { usePlans, useSessionsBetween, useToday, useUser } from '@/store';
import { space, useSurroundings } from '@/theme';
import { AddToDay } from './add-to-day';
import { AgendaFigures } from './agenda-figures';
import { MonthTable } from './month-table';
import { movePlan } from './plan-actions';
import { RepeatSheet } from './repeat-sheet';
import { WeekAgenda } from './week-agenda';

const styles = StyleSheet.create({
  view: { width: 150 },
  stacked: { gap: space.lg },
  panes: { flexDirection: 'row', gap: space.xl },
  sidePane: { width: 360 },
  copy: { alignSelf: 'center' },
});

function openEntry({ plan, sessions }: DayEntry): void {
  router.push(plan ? `/plan/${plan.id}` : `/session/${sessions[0]?.id}`);
}

/** The day in view: the one that a link names, until the user steps away from it. */
function useChosenDate(link: unknown, today: LocalDate): [LocalDate, (date: LocalDate) => void] {
  const linked = link === undefined ? undefined : dateField.safeParse(link).data;
  const [stepped, setStepped] = useState<{ date: LocalDate; from: LocalDate | undefined }>();
  return [
    stepped && stepped.from === linked ? stepped.date : (linked ?? today),
    (date) => setStepped({ date, from: linked }),
  ];
}

/** Apart from the calendar, since the route's parameters are new at every change of tab. */
export function CalendarScreen(): ReactNode {
  return <Calendar link={useLocalSearchParams().date} />;
}

function Calendar({ link }: { link: unknown }): ReactNode {
  const user = useUser();
  const today = useToday();
  const { hasTwoPanes } = useSurroundings();
  const [chosen, setChosen] = useChosenDate(link, today);
  const [span, setSpan] = useState<'week' | 'month'>('week');
  const [sport, setSport] = useState<Sport>();
  const [addingTo, setAddingTo] = useState<LocalDate>();
  const [isCopying, setCopying] = useState(false);

  const { first, last, dayCount } = spanAround(chosen, span, user.weekStartsOn);
  const plans = usePlans(first, last);
  const sessions = useSessionsBetween(first, last);
  const days = agendaDays(first, dayCount, {
    plans: plans ?? [],
    sessions: sessions ?? [],
    athlete: user,
    sport,
  });
  const isWeek = span === 'week';
  const weekStart = weekStartOf(chosen, user.weekStartsOn);
  const weekDays = days.filter(({ date }) => date >= weekStart).slice(0, 7);
  const weekPlans = weekDays.flatMap((day) => day.entries.flatMap((entry) => entry.plan ?? []));
  const showsToday = isWeek ? today >= first && today <= last : today.slice(0, 7) === chosen.slice(0, 7);
  const agenda = { today, athlete: user, onOpen: openEntry, onAdd: setAddingTo };

  const drop = (planId: string, date: LocalDate): void => {
    const plan = plans?.find(({ id }) => id === planId);
    if (plan) movePlan(plan, date);
  };
  const view = (
    <Column style={styles.view}>
      <Segments
        label={t('view')}
        options={[
          { value: 'week', label: t('week') },
          { value: 'month', label: t('month') },
        ]}
        value={span}
        onChange={setSpan}
      />
    </Column>
  );
  const year =
    first.slice(0, 4) === today.slice(0, 4) || last.slice(0, 4) === today.slice(0, 4)
      ? ''
      : ` ${last.slice(0, 4)}`;

  return (
    <Screen place="tab" width={hasTwoPanes ? 'full' : 'list'} title={t('title')} actions={view}>
      <Column gap="xs">
        <SportChips value={sport} onChange={setSport} onAll={() => setSport(undefined)} />
        <Pager
          title={isWeek ? dateRangeText(first, last) + year : dateText(chosen, 'MMMM yyyy')}
          previousLabel={t(isWeek ? 'previousWeek' : 'previousMonth')}
          nextLabel={t(isWeek ? 'nextWeek' : 'nextMonth')}
          onStep={(direction) =>
            setChosen(isWeek ? shiftDate(chosen, 7 * direction) : shiftMonth(chosen, direction))
          }
          home={showsToday ? undefined : { label: commonText('today'), onPress: () => setChosen(today) }}
        />
        {isWeek && <AgendaFigures days={days} athlete={user} sport={sport} />}
      </Column>
      <DragArea onDrop={drop} style={!isWeek && (hasTwoPanes ? styles.panes : styles.stacked)}>
        {isWeek ? (
          <WeekAgenda days={days} asColumns={hasTwoPanes} {...agenda} />
        ) : (
          <>
            <Column grow={hasTwoPanes}>
              <MonthTable days={days} chosen={chosen} today={today} athlete={user} onChoose={setChosen} />
            </Column>
            <Column style={hasTwoPanes && styles.sidePane}>
              <Later>
                {hasTwoPanes && <AgendaFigures days={weekDays} athlete={user} sport={sport} />}
                <WeekAgenda
                  days={hasTwoPanes ? weekDays : days.filter(({ date }) => date === chosen)}
                  {...agenda}
                />
              </Later>
            </Column>
          </>
        )}
      </DragArea>
      {weekPlans.length > 0 && (
        <Button
          icon="content-copy"
          label={t('copyWeek')}
          style={styles.copy}
          onPress={() => setCopying(true)}
        />
      )}
      {addingTo && <AddToDay date={addingTo} sport={sport} onClose={() => setAddingTo(undefined)} />}
      {isCopying && (
        <RepeatSheet
          title={t('copyWeek')}
          plans={weekPlans}
          initialWeeks={1}
          onClose={() => setCopying(false)}
        />
      )}
    </Screen>
  );
}
