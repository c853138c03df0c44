import type { Quantity } from '@multisport/shared/units';
import type { Figure as WeekFigure, Week } from '@multisport/shared/weeks';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Figure, Item, Row, Section, Sheet, Tappable, Text } from '@/components/ui';
import { SportIcon, workoutTitle } from '@/features/workout-view';
import { dateRangeText, dateText } from '@/i18n';
import { progressText as t } from '@/i18n/en/progress';
import { figureText } from '@/i18n/en/progress-figures';
import { TARGET_SIZE } from '@/theme';
import { figureMethod, figureName, scaledText, scaleOf, type Scale } from './figure-wording';
import { useViewer } from './viewer';

const UNKNOWN = '–';
const styles = StyleSheet.create({
  headline: { flexGrow: 1, flexBasis: 'auto', minWidth: 88, minHeight: TARGET_SIZE },
});

/** The figures of one headline side by side, as `18/52/30`. Nothing when none is known. */
function amountOf(
  figures: readonly WeekFigure[],
  scale: Scale,
  pick: (figure: WeekFigure) => number | undefined,
): string | undefined {
  const values = figures.map(pick);
  return values.every((value) => value === undefined)
    ? undefined
    : values.map((value) => scaledText(scale, value ?? 0)).join('/');
}

interface Headline extends Quantity {
  figures: readonly WeekFigure[];
  id: WeekFigure['id'];
  name: string;
  scale: Scale;
  planned?: string;
  usual?: string;
  notes: string[];
}

function raceWording(week: Week): Pick<Headline, 'value' | 'unit' | 'notes'> {
  const race = 'race' in week ? week.race : undefined;
  if (!race) return { value: UNKNOWN, unit: '', notes: [figureText('noRace')] };
  const count = race.weeksLeft || race.daysLeft;
  const unit = figureText(race.weeksLeft > 0 ? 'weeksUnit' : 'daysUnit', { count });
  return { value: String(count), unit, notes: [dateText(race.goal.dueDate)] };
}

function useHeadlines(week: Week): Headline[] {
  const { units } = useViewer().log.athlete;
  return week.headlines.map((figures) => {
    const id = figures[0]?.id ?? 'time';
    const scale = scaleOf(id, units, week.view === 'swim' ? week.unit : 'm');
    const value = amountOf(figures, scale, (figure) => figure.value);
    const planned = amountOf(figures, scale, (figure) => figure.planned);
    const usual = amountOf(figures, scale, (figure) => figure.usual);
    const isTotal = !scale.isRate && id !== 'longRun';
    const notes = [
      planned && t(isTotal ? 'ofPlanned' : 'plan', { amount: planned }),
      usual && t('usual', { amount: usual }),
    ];
    return {
      ...{ figures, id, scale, planned, usual, name: figureName(id, week.view) },
      value: value ?? UNKNOWN,
      unit: value === undefined ? '' : scale.unit,
      notes: notes.filter((note) => note !== undefined),
      ...(id === 'weeksToRace' && raceWording(week)),
    };
  });
}

function HeadlineSheet({
  headline,
  week,
  onClose,
}: {
  headline: Headline;
  week: Week;
  onClose: () => void;
}): ReactNode {
  const { isOwn, onOpenSession } = useViewer();
  const { id, name, figures, scale, value, unit, planned, usual } = headline;
  const parts = figures[0]?.parts ?? [];
  const addRace = (): void => {
    onClose();
    router.push('/goals?add=race:hyrox-full');
  };
  return (
    <Sheet title={name} onClose={onClose}>
      <Row top>
        <Figure
          label={dateRangeText(week.dates[0] ?? week.today, week.dates[6] ?? week.today)}
          value={value}
          unit={unit}
        />
        {planned ? <Figure label={t('planned')} value={planned} /> : null}
        {usual ? <Figure label={t('meanOfFourWeeks')} value={usual} /> : null}
      </Row>
      <Section title={t('howComputed')}>
        <Text tone="softInk">{figureMethod(id)}</Text>
      </Section>
      {id === 'weeksToRace' && isOwn && (
        <Button label={figureText('addRace')} icon="flag-checkered" onPress={addRace} />
      )}
      {parts.length > 0 && (
        <Section title={t('sessionsBehind')}>
          <Column gap="none">
            {parts.map(({ session, date }, index) => {
              const amount = amountOf(figures, scale, (figure) => figure.parts[index]?.value);
              return (
                <Item
                  key={session.id}
                  bare
                  leading={<SportIcon sport={session.sport} />}
                  title={workoutTitle(session)}
                  detail={dateText(date)}
                  trailing={
                    <Text kind={amount ? 'strong' : 'caption'}>
                      {amount ? `${amount} ${scale.unit}`.trim() : t('notRecorded')}
                    </Text>
                  }
                  onPress={() => {
                    onClose();
                    onOpenSession(session);
                  }}
                />
              );
            })}
          </Column>
        </Section>
      )}
    </Sheet>
  );
}

/** Three figures against the plan and the weeks before. Each opens what lies behind it. */
export function Headlines({ week }: { week: Week }): ReactNode {
  const headlines = useHeadlines(week);
  const [openId, setOpenId] = useState<Headline['id']>();
  const open = headlines.find(({ id }) => id === openId);
  return (
    <Row top wrap>
      {headlines.map(({ id, name, value, unit, notes }) => (
        <Tappable key={id} onPress={() => setOpenId(id)} style={styles.headline}>
          <Text kind="label">{name}</Text>
          <Text kind="figure">
            {value}
            {unit ? <Text kind="caption">{` ${unit}`}</Text> : null}
          </Text>
          {notes.map((note) => (
            <Text key={note} kind="caption">
              {note}
            </Text>
          ))}
        </Tappable>
      ))}
      {open && <HeadlineSheet headline={open} week={week} onClose={() => setOpenId(undefined)} />}
    </Row>
  );
}
