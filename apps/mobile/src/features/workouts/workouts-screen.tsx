import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, Screen, Segments } from '@/components/ui';
import { ExerciseLibrary } from '@/features/library';
import { workoutsText as t } from '@/i18n/en/workouts';
import { openNewProgram, ProgramList } from './program-list';
import { TemplateList } from './template-list';

const SECTIONS = ['templates', 'programs', 'exercises'] as const;

export function WorkoutsScreen(): ReactNode {
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('templates');
  const add =
    section === 'programs' ? (
      <Button
        kind="main"
        pill
        icon="plus"
        label={t('new')}
        aria-label={t('newProgram')}
        onPress={openNewProgram}
      />
    ) : (
      <Button
        kind="main"
        pill
        icon="plus"
        label={t('new')}
        aria-label={t('newWorkout')}
        onPress={() => router.push('/builder')}
      />
    );
  return (
    <Screen place="tab" scroll={false} title={t('title')} actions={section !== 'exercises' && add}>
      <Segments
        label={t('section')}
        options={SECTIONS.map((value) => ({ value, label: t(value) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'templates' && (
        <TemplateList onPick={({ id }) => router.push({ pathname: '/template/[id]', params: { id } })} />
      )}
      {section === 'programs' && <ProgramList />}
      {section === 'exercises' && <ExerciseLibrary />}
    </Screen>
  );
}
