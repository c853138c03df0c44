import { replacedBy } from '@multisport/shared/planner';
import type { ChatMessage, PlanOutline } from '@multisport/shared/records';
import { shiftDate } from '@multisport/shared/units';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, Column, openTab, Pager, Row, SwitchRow, Text } from '@/components/ui';
import { AssignButton } from '@/features/coaching';
import { dateRangeText } from '@/i18n';
import { assistantText as t } from '@/i18n/en/assistant';
import { useToday, useUser } from '@/store';
import { space, themedStyles } from '@/theme';
import { programOf, readerOf, saveAsProgram, savedAs, saveToCalendar, useCalendar } from './card-actions';
import { CardRows } from './card-rows';
import { DraftButton } from './draft-button';
import { CardButtons } from './proposal-card';

const BARS_HEIGHT = 56;

const useStyles = themedStyles((palette) => ({
  padded: { paddingHorizontal: space.lg, paddingVertical: space.md },
  bars: { height: BARS_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, borderRadius: 3, borderWidth: 1, borderColor: palette.faintInk },
  shownBar: { borderColor: palette.accent, backgroundColor: palette.accent },
}));

/** The plan's shape at a glance: the build, the lighter weeks and the taper. */
function WeekBars({ minutes, shown }: { minutes: number[]; shown: number }): ReactNode {
  const styles = useStyles();
  const most = Math.max(1, ...minutes);
  return (
    <View
      accessible
      role="img"
      aria-label={t('weeklyTime', { minutes: minutes.join(', ') })}
      style={styles.bars}
    >
      {minutes.map((value, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index === shown && styles.shownBar,
            { height: Math.max(4, (BARS_HEIGHT * value) / most) },
          ]}
        />
      ))}
    </View>
  );
}

interface PlanCardProps {
  message: ChatMessage;
  plan: PlanOutline;
}

function PlanButtons({ message, plan }: PlanCardProps): ReactNode {
  const today = useToday();
  const calendar = useCalendar();
  const [replaces, setReplaces] = useState(true);
  const ahead = message.cards.filter(({ date = today }) => date >= today);
  const unsaved = ahead.filter((card) => !savedAs(card, calendar));
  const replaced = replacedBy(message, calendar, today);
  const program = { programId: message.id, programTitle: plan.title };
  return (
    <>
      {unsaved.length > 0 && replaced.length > 0 && (
        <SwitchRow label={t('replace', { count: replaced.length })} value={replaces} onChange={setReplaces} />
      )}
      {unsaved.length > 0 && (
        <Button
          kind="main"
          tall={false}
          icon="calendar-plus"
          label={t('savePlan', { count: unsaved.length })}
          onPress={() => saveToCalendar(unsaved, today, { program, replaced: replaces ? replaced : [] })}
        />
      )}
      {unsaved.length === 0 && ahead.length > 0 && (
        <Button
          icon="check"
          label={t('onCalendar')}
          onPress={() => openTab(`/calendar?date=${ahead[0]?.date ?? today}`)}
        />
      )}
      <Row>
        <Button
          grow
          icon="bookmark-outline"
          label={t('saveProgram')}
          onPress={() => saveAsProgram(programOf(plan, message.cards))}
        />
        <AssignButton subject={() => ({ program: programOf(plan, message.cards) })} />
      </Row>
    </>
  );
}

export function PlanCard({ message, plan }: PlanCardProps): ReactNode {
  const styles = useStyles();
  const user = useUser();
  const [shown, setShown] = useState(0);
  const weeks = plan.weeks.map(({ start, phase }) => {
    const end = shiftDate(start, 6);
    return {
      phase,
      start,
      end,
      cards: message.cards.filter(({ date = start }) => date >= start && date <= end),
    };
  });
  const [first, week, last] = [weeks[0], weeks[shown], weeks.at(-1)];
  if (!first || !week || !last) return null;
  // The race itself would hide the taper.
  const minutes = weeks.map(({ cards, phase }) =>
    Math.round(
      cards
        .slice(0, phase === 'race' ? -1 : undefined)
        .reduce((sum, card) => sum + (card.estDurationSec ?? 0), 0) / 60,
    ),
  );

  return (
    <Card flush role="article" aria-label={plan.title}>
      <Column style={styles.padded}>
        <Column gap="xs">
          <Text kind="label">
            {dateRangeText(first.cards[0]?.date ?? first.start, last.cards.at(-1)?.date ?? last.end)}
          </Text>
          <Text kind="heading" role="heading" aria-level={2}>
            {plan.title}
          </Text>
        </Column>
        {weeks.length > 1 && <WeekBars minutes={minutes} shown={shown} />}
      </Column>
      {weeks.length > 1 && (
        <Pager
          title={t('week', { number: shown + 1, phase: t(week.phase) })}
          previousLabel={t('previousWeek')}
          nextLabel={t('nextWeek')}
          onStep={(direction) => setShown((shown + direction + weeks.length) % weeks.length)}
        />
      )}
      <CardRows
        cards={week.cards}
        athlete={readerOf(message, user)}
        renderButtons={
          message.athleteId
            ? undefined
            : (card, close) => <CardButtons card={card} message={message} onAct={close} />
        }
      />
      <Column gap="sm" style={styles.padded}>
        {message.athleteId ? (
          <DraftButton message={message} athleteId={message.athleteId} />
        ) : (
          <PlanButtons message={message} plan={plan} />
        )}
      </Column>
    </Card>
  );
}
