import { estimatedMaxKg } from '@multisport/shared/bests';
import { findExercise, type ExerciseFacts } from '@multisport/shared/exercises';
import { setsByExercise, topSetOf } from '@multisport/shared/logbook';
import type { Athlete, SetLog } from '@multisport/shared/records';
import { quantityText } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { Card, Column, Row, Section, Text } from '@/components/ui';
import { ExercisePicture } from '@/features/library';
import { markQuantity } from '@/features/progress';
import { exerciseName } from '@/features/workout-view';
import { logText as t } from '@/i18n/en/log';
import { loggedSetText, setMarks } from '../set-wording';
import { Table } from './table';

/** The like rounds of a scored block take one row, such as `1–14`. */
function foldedRows(
  sets: readonly SetLog[],
  textOf: (set: SetLog) => string,
): { set: SetLog; mark: string }[] {
  const marks = setMarks(sets);
  const rows: { set: SetLog; mark: string; first: string }[] = [];
  sets.forEach((set, index) => {
    const mark = marks[index] ?? '';
    const last = rows.at(-1);
    if (set.scored && last?.set.scored && textOf(last.set) === textOf(set))
      last.mark = `${last.first}–${mark}`;
    else rows.push({ set, mark, first: mark });
  });
  return rows;
}

interface SetsSectionProps {
  sets: readonly SetLog[];
  athlete: Athlete;
  exercises: readonly ExerciseFacts[];
  bodyweightKg: number | undefined;
}

export function SetsSection({
  sets: allSets,
  athlete,
  exercises,
  bodyweightKg,
}: SetsSectionProps): ReactNode {
  if (allSets.length === 0) return null;
  const maxText = (set: SetLog): string | undefined => {
    const value = estimatedMaxKg(set, bodyweightKg);
    return value
      ? quantityText(markQuantity({ kind: 'estimatedMax', subject: set.exerciseId, value }, athlete))
      : undefined;
  };
  return (
    <Section title={t('sets')}>
      {setsByExercise(allSets).map(([exerciseId, rows]) => {
        const sets = rows.map(({ set }) => set);
        const name = exerciseName(exerciseId, exercises);
        const textOf = (set: SetLog): string =>
          loggedSetText(set, athlete, findExercise(exerciseId, exercises)) || t('done');

        const topSet = topSetOf(sets);
        return (
          <Card key={exerciseId} gap="xs">
            <Row gap="md">
              <ExercisePicture exerciseId={exerciseId} size={44} />
              <Column gap="none" grow>
                <Text kind="lead">{name}</Text>
                {topSet && <Text kind="caption">{t('topSet', { set: textOf(topSet) })}</Text>}
              </Column>
            </Row>
            <Table
              label={name}
              rows={foldedRows(sets, textOf)}
              columns={[
                { heading: t('set'), cell: ({ mark }) => mark, share: 0, isLeft: true },
                {
                  heading: t('done'),
                  cell: ({ set }) => textOf(set),
                  share: 2.2,
                  isLeft: true,
                  isStrong: true,
                },
                { heading: t('rirShort'), cell: ({ set }) => set.rir?.toString(), share: 0.5 },
                { heading: t('estimatedMax'), cell: ({ set }) => maxText(set), share: 1.3 },
              ]}
            />
          </Card>
        );
      })}
    </Section>
  );
}
