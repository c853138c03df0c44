import { bestsOf, markKey } from '@multisport/shared/bests';
import type { ExerciseEntry, ExerciseFacts } from '@multisport/shared/exercises';
import type { Lap, Session, SetLog, User } from '@multisport/shared/records';
import { sessionDate } from '@multisport/shared/training';
import { formatDecimal, loadFromKg, loadQuantity, loadUnitOf } from '@multisport/shared/units';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, Card, Figure, Item, Row, Text, type FigureProps } from '@/components/ui';
import { amountText, joinParts, loadText } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { libraryText as t } from '@/i18n/en/library';
import { useRecords, useUser } from '@/store';

const PAGE_SIZE = 5;

type Entry = ExerciseEntry<Session>;

/** `3 × 5 reps at 100 kg, 8 reps at 80 kg`: equal sets in a row are said once, and warm-ups are only counted. */
function entryText({ session, sets, laps }: Entry, user: User, exercise: ExerciseFacts): string {
  const context = { units: user.units, sport: session.sport, pool: session.performed?.pool };
  const textOf = (done: Partial<SetLog> | Lap): string => {
    const { reps, distanceM, durationSec, calories, loadKg, loadUnit }: Partial<SetLog> = done;
    const amount = amountText(
      {
        kind: 'exercise',
        reps,
        distanceM,
        calories,
        durationSec: reps || distanceM || calories ? undefined : durationSec,
      },
      context,
    );
    const load = loadText({ loadKg, loadUnit }, user, exercise);
    return amount && load ? t('loaded', { amount, load }) : (amount ?? load ?? '–');
  };
  const working = sets.filter(({ role }) => role !== 'warmup');
  const listed = working.length > 0 ? working : sets;
  const warmUpCount = sets.length - listed.length;
  const runs: { set: string; times: number }[] = [];
  for (const set of [...listed, ...laps].map(textOf)) {
    const last = runs.at(-1);
    if (last?.set === set) last.times += 1;
    else runs.push({ set, times: 1 });
  }
  const parts = runs.map((run) => (run.times > 1 ? t('repeated', run) : run.set));
  // A line breaks between two sets, and never between a load and its unit.
  const work = parts.map((part) => part.replaceAll(' ', '\u00A0')).join(', ');
  return joinParts(work, warmUpCount && t('warmUps', { count: warmUpCount }));
}

function useBestFigures(exerciseId: string, entries: readonly Entry[]): FigureProps[] {
  const { units, timeZone } = useUser();
  const measurements = useRecords('measurement');
  const bests = bestsOf(
    entries.map(({ session }) => session),
    { measurements, timeZone },
  );
  const [max, heaviest, reps] = (['estimatedMax', 'heaviest', 'mostReps'] as const).map((kind) =>
    bests.get(markKey(kind, exerciseId)),
  );
  const unit = loadUnitOf(units);
  return [
    max && { label: t('estimatedMax'), value: formatDecimal(loadFromKg(max.value, unit), 1), unit },
    heaviest && {
      label: t(heaviest.value < 0 ? 'leastHelp' : 'heaviest'),
      ...loadQuantity(Math.abs(heaviest.value), heaviest.set?.loadUnit ?? unit),
    },
    reps && { label: t('mostReps'), value: String(reps.value) },
    { label: t('sessions'), value: formatDecimal(entries.length) },
  ]
    .filter((figure) => figure !== undefined)
    .slice(0, 3);
}

export function ExerciseHistory({
  exercise,
  entries,
}: {
  exercise: ExerciseFacts;
  entries: readonly Entry[];
}): ReactNode {
  const user = useUser();
  const figures = useBestFigures(exercise.id, entries);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (entries.length === 0) return <Text tone="softInk">{t('noHistory')}</Text>;
  return (
    <>
      <Row top>
        {figures.map((figure) => (
          <Figure key={figure.label} {...figure} />
        ))}
      </Row>
      <Card flush>
        {entries.slice(0, shownCount).map((entry) => (
          <Item
            key={entry.session.id}
            title={dateText(sessionDate(entry.session, user.timeZone), 'EEE d MMM yyyy')}
            detail={entryText(entry, user, exercise)}
            onPress={() => router.push(`/session/${entry.session.id}`)}
          />
        ))}
        {entries.length > shownCount && (
          <Button
            kind="link"
            label={t('showMore')}
            onPress={() => setShownCount(shownCount + 4 * PAGE_SIZE)}
          />
        )}
      </Card>
    </>
  );
}
