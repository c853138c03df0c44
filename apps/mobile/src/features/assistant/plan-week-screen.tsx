import { HISTORY_DAYS, trainingReply, type Brief } from '@multisport/shared/planner';
import { shiftDate } from '@multisport/shared/units';
import { isEnduranceSport } from '@multisport/shared/workout';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Card,
  Chip,
  ChipGroup,
  Column,
  Notice,
  openTab,
  Row,
  Screen,
  Section,
  Stepper,
  Text,
} from '@/components/ui';
import { dateRangeText } from '@/i18n';
import { assistantText as t } from '@/i18n/en/assistant';
import { usePlans, useRecords, useSessionsBetween, useToday, useUser } from '@/store';
import { AHEAD_DAYS, saveToCalendar } from './card-actions';
import { CardRows } from './card-rows';
import { Prose } from './prose';

const MINUTES = [undefined, 30, 45, 60, 90];
const EQUIPMENT = [undefined, 'dumbbell', 'kettlebell', 'bodyweight'] as const;

/** The planner runs on the device here, so it needs no network and costs no AI message. */
export function PlanWeekScreen(): ReactNode {
  const athlete = useUser();
  const today = useToday();
  const sessions = useSessionsBetween(shiftDate(today, -HISTORY_DAYS), today);
  const calendar = usePlans(today, shiftDate(today, AHEAD_DAYS));
  const goals = useRecords('goal');
  const [wishes, setWishes] = useState<Pick<Brief, 'daysPerWeek' | 'minutes' | 'equipment'>>({});
  if (!sessions || !calendar)
    return <Screen width="form" title={t('planWeek')} subtitle={t('planWeekDetail')} />;

  const { cards, text, plan } = trainingReply(
    { scope: 'week', ...wishes },
    { athlete, today, sessions, planned: calendar, goals },
  );
  const firstDay = plan?.weeks[0]?.start ?? today;
  const needsEquipment =
    wishes.equipment ?? cards.some(({ sport }) => !isEnduranceSport(sport) && sport !== 'triathlon');
  const accept = (): void => {
    openTab(firstDay === today ? '/' : `/calendar?date=${firstDay}`);
    saveToCalendar(cards, today);
  };

  return (
    <Screen
      width="form"
      title={t('planWeek')}
      subtitle={t('planWeekDetail')}
      footer={
        cards.length > 0 && <Button kind="main" icon="calendar-plus" label={t('accept')} onPress={accept} />
      }
    >
      {cards.length > 0 && (
        <>
          {firstDay > today && (
            <Notice
              icon="calendar-star"
              text={t('weekIsFull', { dates: dateRangeText(firstDay, shiftDate(firstDay, 6)) })}
            />
          )}
          <Card flush role="group" aria-label={t('workouts')}>
            <CardRows cards={cards} athlete={athlete} />
          </Card>
          <Section title={t('adjust')}>
            <Card gap="sm">
              <Row>
                <Text kind="strong" grow>
                  {t('days')}
                </Text>
                <Stepper
                  label={t('days')}
                  value={cards.length}
                  min={1}
                  max={7}
                  onChange={(daysPerWeek) => setWishes({ ...wishes, daysPerWeek })}
                />
              </Row>
              <Column gap="none">
                <Text kind="strong">{t('timeEach')}</Text>
                <ChipGroup scroll label={t('timeEach')}>
                  {MINUTES.map((minutes) => (
                    <Chip
                      key={minutes ?? 0}
                      label={minutes ? t('minutes', { count: minutes }) : t('suggested')}
                      selected={minutes === wishes.minutes}
                      onPress={() => setWishes({ ...wishes, minutes })}
                    />
                  ))}
                </ChipGroup>
              </Column>
              {needsEquipment ? (
                <Column gap="none">
                  <Text kind="strong">{t('equipment')}</Text>
                  <ChipGroup scroll label={t('equipment')}>
                    {EQUIPMENT.map((item) => (
                      <Chip
                        key={item ?? ''}
                        label={t(item ?? 'fullGym')}
                        selected={item === wishes.equipment?.[0]}
                        onPress={() => setWishes({ ...wishes, equipment: item && [item] })}
                      />
                    ))}
                  </ChipGroup>
                </Column>
              ) : null}
            </Card>
          </Section>
        </>
      )}
      <Section title={t('why')}>
        <Prose text={text} />
      </Section>
    </Screen>
  );
}
