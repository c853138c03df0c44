import {
  reviewDays,
  suggestionsFor,
  withAllSuggestions,
  withSuggestion,
  type Suggestion,
} from '@multisport/shared/coaching';
import { visitsByExercise } from '@multisport/shared/progression';
import { formatLoad, shiftDate } from '@multisport/shared/units';
import { useState, type ReactNode } from 'react';
import { Button, Card, Item, Row, Section } from '@/components/ui';
import { exerciseName, joinParts, workoutTitle } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import type { DraftEditor } from './use-draft';

const FIRST_SHOWN = 3;

function reasonText({ reason, workout }: Suggestion): string {
  const exercise = 'exerciseId' in reason ? exerciseName(reason.exerciseId, workout.exercises) : undefined;
  const load = reason.kind === 'addLoad' ? formatLoad(reason.byKg, reason.unit) : undefined;
  return t(`why.${reason.kind}`, { ...reason, exercise, load });
}

export function SuggestionList({ editor: { draft, log, edit } }: { editor: DraftEditor }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const entries = reviewDays(shiftDate(draft.weekStart, -7), 7, log).flatMap((day) => day.entries);
  const visits = visitsByExercise(log.sessions);
  const facts = { athlete: log.athlete, today: log.today, entries, visits };
  const suggestions = suggestionsFor(draft, facts);
  const shown = showsAll ? suggestions : suggestions.slice(0, FIRST_SHOWN);
  if (shown.length === 0) return null;

  const more = (
    <Row gap="none">
      {shown.length < suggestions.length && (
        <Button
          kind="link"
          label={t('showAll', { count: suggestions.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {suggestions.length > 1 && (
        <Button kind="link" label={t('applyAll')} onPress={() => edit(withAllSuggestions(draft, facts))} />
      )}
    </Row>
  );
  return (
    <Section title={t('suggestions')} action={more}>
      <Card flush>
        {shown.map((suggestion, index) => {
          const { item } = suggestion;
          const text = reasonText(suggestion);
          return (
            <Item
              key={index}
              icon="lightbulb-on-outline"
              title={text}
              detail={joinParts(dateText(item.date, 'EEE'), workoutTitle(item.workout))}
              trailing={
                <Button
                  label={t('apply')}
                  aria-label={t('applyNamed', { text })}
                  onPress={() => edit(withSuggestion(draft, suggestion))}
                />
              }
            />
          );
        })}
      </Card>
    </Section>
  );
}
