import {
  hasUnpublished,
  PRESETS,
  standingPlans,
  withAdded,
  withItem,
  withoutPreset,
  withPreset,
  type Preset,
} from '@multisport/shared/coaching';
import type { Workout } from '@multisport/shared/records';
import { datesFrom, shiftDate, type LocalDate } from '@multisport/shared/units';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DragArea } from '@/components/drag';
import { Button, Chip, ChipGroup, Column, IconButton, Row, Text } from '@/components/ui';
import { editWorkout } from '@/features/builder';
import { TemplatePicker } from '@/features/workouts';
import { dateRangeText, dateText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import { useSurroundings } from '@/theme';
import { RestDay, WeekGrid } from '../week-grid';
import { DraftCard, StandingCard } from './draft-card';
import { ItemEditor } from './item-editor';
import { SuggestionList } from './suggestion-list';
import type { DraftEditor } from './use-draft';

const own = StyleSheet.create({
  wideHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  wideAdd: { width: '100%', marginTop: 'auto' },
});

/** Where a picked workout goes: on a day, or in another's place. */
type Slot = { date: LocalDate; itemId?: string };

export function DraftWeek({ editor }: { editor: DraftEditor }): ReactNode {
  const { isWide } = useSurroundings();
  const { draft, log, context, edit } = editor;
  const { athlete, today } = log;
  const [openId, setOpenId] = useState<string>();
  const [slot, setSlot] = useState<Slot>();
  const dates = datesFrom(draft.weekStart, 7);
  const standing = standingPlans(log.plans, draft.weekStart);
  const open = draft.items.find(({ id }) => id === openId);
  const isLive = draft.items.length > 0 && !hasUnpublished(draft);
  const title = t(isLive ? 'liveTitle' : 'draftTitle', {
    dates: dateRangeText(draft.weekStart, shiftDate(draft.weekStart, 6)),
  });

  const toggle = (preset: Preset): void =>
    edit(draft.preset === preset ? withoutPreset(draft) : withPreset(draft, preset, { ...context, athlete }));
  const put = ({ date, itemId }: Slot, workout: Workout): void =>
    edit(
      itemId
        ? withItem(draft, itemId, { workout, isByHand: true })
        : withAdded(draft, [{ date, workout }], context.newId),
    );
  const build = async (target: Slot): Promise<void> => {
    setSlot(undefined);
    const built = await editWorkout({ sport: athlete.sports[0] ?? 'run', title: '', blocks: [] });
    if (built) put(target, built);
  };

  const renderDay = (date: LocalDate): ReactNode => {
    const cards = [
      ...standing
        .filter((plan) => plan.date === date)
        .map((plan) => <StandingCard key={plan.id} plan={plan} athlete={athlete} />),
      ...draft.items
        .filter((item) => item.date === date)
        .map((item) => (
          <DraftCard
            key={item.id}
            item={item}
            athlete={athlete}
            isSkipped={log.plans.some(({ id, status }) => id === item.id && status === 'skipped')}
            isOpen={item === open}
            onPress={() => setOpenId(item === open ? undefined : item.id)}
          />
        )),
    ];
    const add = date >= today && (
      <IconButton
        icon="plus"
        size={18}
        tone="faintInk"
        label={t('addOn', { day: dateText(date, 'EEEE') })}
        onPress={() => setSlot({ date })}
        style={isWide && own.wideAdd}
      />
    );
    const content = cards.length > 0 ? cards : <RestDay />;
    return isWide ? (
      <>
        {content}
        {add}
      </>
    ) : (
      <Row gap="none">
        <Column gap="xs" grow>
          {content}
        </Column>
        {add}
      </Row>
    );
  };

  return (
    <Column gap="sm">
      <Column gap="none" style={isWide && own.wideHeader}>
        <Text kind="label" role="heading" aria-level={2}>
          {title}
        </Text>
        <ChipGroup scroll label={t('presets')}>
          {PRESETS.map((preset) => (
            <Chip
              key={preset}
              role="checkbox"
              label={t(`preset.${preset}`)}
              selected={draft.preset === preset}
              onPress={() => toggle(preset)}
            />
          ))}
          <Chip label={t('askAi')} onPress={() => router.push(`/assistant?athleteId=${athlete.id}`)} />
        </ChipGroup>
      </Column>
      <DragArea onDrop={(itemId, date) => date >= today && edit(withItem(draft, itemId, { date }))}>
        <WeekGrid
          label={t('draftWeek')}
          dates={dates}
          today={today}
          renderDay={renderDay}
          detail={
            open && {
              date: open.date,
              content: (
                <ItemEditor
                  item={open}
                  editor={editor}
                  dates={dates.filter((date) => date >= today)}
                  onSwap={() => setSlot({ date: open.date, itemId: open.id })}
                />
              ),
            }
          }
        />
      </DragArea>
      <SuggestionList editor={editor} />
      {slot && (
        <TemplatePicker onPick={(workout) => put(slot, workout)} onClose={() => setSlot(undefined)}>
          <Button icon="pencil-outline" label={t('buildNew')} onPress={() => build(slot)} />
        </TemplatePicker>
      )}
    </Column>
  );
}
