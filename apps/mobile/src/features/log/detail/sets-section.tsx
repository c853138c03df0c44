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
        const marks = setMarks(sets);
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
              rows={sets}
              columns={[
                { heading: t('set'), cell: (_, index) => marks[index], share: 0.5, isLeft: true },
                { heading: t('done'), cell: textOf, share: 2.2, isLeft: true, isStrong: true },
                { heading: t('rirShort'), cell: ({ rir }) => rir?.toString(), share: 0.5 },
                { heading: t('estimatedMax'), cell: maxText, share: 1.3 },
              ]}
            />
          </Card>
        );
      })}
    </Section>
  );
}
