import { entriesOfExercise, findExercise, type ExerciseFacts } from '@multisport/shared/exercises';
import type { Exercise } from '@multisport/shared/records';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Icon,
  IconButton,
  NotFound,
  Notice,
  Row,
  Screen,
  Section,
  showUndo,
  Text,
} from '@/components/ui';
import { sportName } from '@/features/workout-view';
import { commonText } from '@/i18n';
import { libraryText as t, termText } from '@/i18n/en/library';
import { saveRecord, useRecord, useWholeHistory } from '@/store';
import { ExerciseForm } from './exercise-form';
import { ExerciseHistory } from './exercise-history';
import { Demonstration } from './demonstration';
import { useExerciseGuide } from './use-guides';
import { exerciseCaption, tagList } from './wording';

const styles = StyleSheet.create({ factName: { width: '32%' } });

const restore = (exercise: Exercise): void => saveRecord('exercise', { ...exercise, archived: false });

function archive(exercise: Exercise): void {
  saveRecord('exercise', { ...exercise, archived: true });
  showUndo(t('archivedToast', { name: exercise.name }), () => restore(exercise));
}

function Guide({ exerciseId }: { exerciseId: string }): ReactNode {
  const { instructions, formCues = [] } = useExerciseGuide(exerciseId) ?? {};
  return (
    <>
      {instructions ? (
        <Section title={t('instructions')}>
          <Text>{instructions}</Text>
        </Section>
      ) : null}
      {formCues.length > 0 && (
        <Section title={t('cues')}>
          {formCues.map((cue, index) => (
            <Row key={index} top>
              <Icon name="check" tone="accent" />
              <Text kind="strong" grow>
                {cue}
              </Text>
            </Row>
          ))}
        </Section>
      )}
    </>
  );
}

function Facts({ exercise }: { exercise: ExerciseFacts }): ReactNode {
  const { measure, pattern, perSide } = exercise;
  const facts = [
    [t('muscles'), tagList(exercise.muscleGroups)],
    [t('alsoWorks'), tagList(exercise.secondaryMuscles)],
    [t('equipment'), tagList(exercise.equipment)],
    [t('sports'), exercise.sports.map(sportName).join(', ')],
    [t('pattern'), pattern && termText(pattern)],
    [t('measure'), [measure && termText(measure), perSide && t('eachSide')].filter(Boolean).join(', ')],
    [t('aliases'), exercise.aliases?.join(', ')],
  ].filter(([, value]) => value);
  if (facts.length === 0) return null;
  return (
    <Section title={t('about')}>
      <Card gap="sm">
        {facts.map(([name, value]) => (
          <Row key={name} top>
            <Text tone="softInk" style={styles.factName}>
              {name}
            </Text>
            <Text grow>{value}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

export function ExerciseScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const own = useRecord('exercise', id);
  const history = useWholeHistory();
  const [isEditing, setEditing] = useState(false);
  const exercise = own ?? findExercise(id);
  const entries = history && entriesOfExercise(id, history);

  if (!exercise) return history && <NotFound text={t('notFound')} detail={t('notFoundDetail')} />;
  const actions = own && (
    <>
      <IconButton icon="pencil-outline" label={commonText('edit')} onPress={() => setEditing(true)} />
      {!own.archived && (
        <IconButton icon="archive-outline" label={t('archive')} onPress={() => archive(own)} />
      )}
    </>
  );
  const footer = !exercise.archived && (
    <Button
      kind="main"
      icon="plus"
      label={t('addToWorkout')}
      onPress={() => router.push({ pathname: '/builder', params: { exerciseId: id } })}
    />
  );
  return (
    <Screen
      width="form"
      title={exercise.name}
      subtitle={exerciseCaption(exercise)}
      actions={actions}
      footer={footer}
    >
      {own?.archived && (
        <Notice
          icon="archive-outline"
          text={t('archivedNotice')}
          action={{ label: t('restore'), onPress: () => restore(own) }}
        />
      )}
      {!own && <Demonstration key={id} exercise={exercise} />}
      <Guide exerciseId={id} />
      <Section title={t('history')}>
        {entries && <ExerciseHistory exercise={exercise} entries={entries} />}
      </Section>
      <Facts exercise={exercise} />
      {isEditing && (
        <ExerciseForm exercise={own} isLogged={entries?.length !== 0} onClose={() => setEditing(false)} />
      )}
    </Screen>
  );
}
