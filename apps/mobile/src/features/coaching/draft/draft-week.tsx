import {
  hasUnpublished,
  PRESETS,
  reviewDays,
  standingPlans,
  suggestionsFor,
  withAllSuggestions,
  withItem,
  withPlaced,
  withSuggestion,
  type DraftSlot,
} from '@multisport/shared/coaching';
import { blankWorkout } from '@multisport/shared/editing';
import { visitsByExercise } from '@multisport/shared/progression';
import type { Workout } from '@multisport/shared/records';
import { datesFrom, shiftDate, type LocalDate } from '@multisport/shared/units';
import { router } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { DragArea } from '@/components/drag';
import { Button, Chip, ChipGroup, Column, IconButton, Row, Text } from '@/components/ui';
import { lendToBuilder, useGivenBack } from '@/features/builder';
import { TemplatePicker } from '@/features/workouts';
import { dateRangeText, dateText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import { HAS_MOUSE } from '@/platform/pointer';
import { RestDay, WeekList } from '../week-list';
import { useWeekOffset } from '../week-offset';
import { DraftCard, StandingCard } from './draft-card';
import { ItemEditor } from './item-editor';
import { SuggestionLine } from './suggestion-line';
import type { DraftEditor } from './use-draft';

export function DraftWeek({ editor }: { editor: DraftEditor }): ReactNode {
  const { draft, log, context, edit } = editor;
  const { athlete, today } = log;
  const [openId, setOpenId] = useState<string>();
  const [slot, setSlot] = useState<DraftSlot>();
  const week = useWeekOffset();
  const dates = datesFrom(draft.weekStart, 7);
  const standing = standingPlans(log.plans, draft.weekStart);
  const open = draft.items.find(({ id }) => id === openId);
  const replacedSport = slot?.replaced?.workout.sport;
  const isLive = draft.items.length > 0 && !hasUnpublished(draft);
  const title = t(isLive ? 'liveTitle' : 'draftTitle', {
    dates: dateRangeText(draft.weekStart, shiftDate(draft.weekStart, 6)),
  });
  const entries = reviewDays(shiftDate(draft.weekStart, -7), 7, log).flatMap((day) => day.entries);
  const facts = { athlete, today, entries, visits: visitsByExercise(log.sessions) };
  const suggestions = suggestionsFor(draft, facts);

  const put = (workout: Workout, target: DraftSlot): void =>
    edit(withPlaced(draft, target, workout, context.newId));
  const lender = `${athlete.id}:${draft.weekStart}`;
  useGivenBack(lender, put);
  const build = (target: DraftSlot, workout: Workout): void => {
    setSlot(undefined);
    lendToBuilder({
      lender,
      lenderHref: { pathname: '/athlete/[id]', params: { id: athlete.id, week } },
      name: `${target.date}:${workout.title}`,
      place: target,
      workout,
      coached: athlete,
    });
  };

  const renderDay = (date: LocalDate): ReactNode => {
    const cards = [
      ...standing
        .filter((plan) => plan.date === date)
        .map((plan) => <StandingCard key={plan.id} plan={plan} athlete={athlete} />),
      ...draft.items
        .filter((item) => item.date === date)
        .map((item) => (
          <Fragment key={item.id}>
            <DraftCard
              item={item}
              athlete={athlete}
              isSkipped={log.plans.some(({ id, status }) => id === item.id && status === 'skipped')}
              isOpen={item === open}
              onPress={() => setOpenId(item === open ? undefined : item.id)}
            />
            {suggestions
              .filter((suggestion) => suggestion.item.id === item.id)
              .slice(0, item === open ? undefined : 1)
              .map((suggestion, index) => (
                <SuggestionLine
                  key={index}
                  suggestion={suggestion}
                  onApply={() => edit(withSuggestion(draft, suggestion))}
                />
              ))}
          </Fragment>
        )),
    ];
    const add = date >= today && (
      <IconButton
        icon="plus"
        size={18}
        tone="faintInk"
        label={t('addOn', { day: dateText(date, 'EEEE') })}
        onPress={() => setSlot({ date })}
      />
    );
    return (
      <Row top gap="none">
        <Column gap="xs" grow>
          {cards.length > 0 ? cards : <RestDay />}
        </Column>
        {add}
      </Row>
    );
  };

  return (
    <Column gap="sm">
      <Column gap="xs">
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
              onPress={() => editor.togglePreset(preset)}
            />
          ))}
        </ChipGroup>
        {draft.preset && standing.length > 0 && (
          <Text kind="caption" role="status">
            {t('standingStays')}
          </Text>
        )}
      </Column>
      <DragArea onDrop={(itemId, date) => date >= today && edit(withItem(draft, itemId, { date }))}>
        <WeekList
          label={t('draftWeek')}
          dates={dates}
          today={today}
          renderDay={renderDay}
          detail={
            open && {
              id: open.id,
              date: open.date,
              content: (
                <ItemEditor
                  item={open}
                  editor={editor}
                  dates={dates.filter((date) => date >= today)}
                  onSwap={() => setSlot({ date: open.date, replaced: open })}
                  onBuild={() => build({ date: open.date, replaced: open }, open.workout)}
                />
              ),
            }
          }
        />
      </DragArea>
      <Row wrap>
        {suggestions.length > 1 && (
          <Button
            icon="lightbulb-on-outline"
            label={t('applyAll', { count: suggestions.length })}
            onPress={() => edit(withAllSuggestions(draft, facts))}
          />
        )}
        <Button
          icon="creation"
          label={t('askAi')}
          onPress={() => router.push(`/assistant?athleteId=${athlete.id}`)}
        />
      </Row>
      {HAS_MOUSE && (
        <Text kind="caption" tone="faintInk">
          {t('keys')}
        </Text>
      )}
      {slot && (
        <TemplatePicker
          sport={replacedSport ?? (athlete.sports.length === 1 ? athlete.sports[0] : undefined)}
          onPick={(workout) => put(workout, slot)}
          onClose={() => setSlot(undefined)}
        >
          <Button
            icon="pencil-outline"
            label={t('buildNew')}
            onPress={() =>
              build(slot, blankWorkout(replacedSport ?? athlete.sports[0] ?? 'run', athlete.units))
            }
          />
        </TemplatePicker>
      )}
    </Column>
  );
}
