import { blankWorkout } from '@multisport/shared/editing';
import { dateField, sportField, type PlannedWorkout } from '@multisport/shared/records';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, EmptyState, NotFound, Screen } from '@/components/ui';
import { builderText as t } from '@/i18n/en/builder';
import { useHasCaughtUp, usePlan, useRecord, useUser } from '@/store';
import { Builder } from './builder';
import { readDraft, type DraftKey } from './drafts';
import { endLoan, readLoan } from './loans';
import { openBuilderOn } from './open-builder';

type BuilderParams = Partial<
  Record<'templateId' | 'planId' | 'programId' | 'day' | 'sport' | 'date' | 'exerciseId' | 'draft', string>
>;

function Unavailable({ plan }: { plan?: PlannedWorkout }): ReactNode {
  if (!plan) return <NotFound text={t('gone')} />;
  return (
    <Screen title={t('newWorkout')}>
      <EmptyState icon="lock-outline" title={t('coachOwns')}>
        <Button kind="main" label={t('copyIt')} onPress={() => openBuilderOn(plan.templateSnapshot)} />
      </EmptyState>
    </Screen>
  );
}

function PlanBuilder({ id }: { id: string }): ReactNode {
  const plan = usePlan(id);
  const hasCaughtUp = useHasCaughtUp();
  if (!plan) return plan === null && hasCaughtUp && <Unavailable />;
  if (plan.assignedBy) return <Unavailable plan={plan} />;
  return <Builder draftKey={`plan:${id}`} original={plan.templateSnapshot} purpose={{ plan }} />;
}

function TemplateBuilder({ id }: { id: string }): ReactNode {
  const template = useRecord('workoutTemplate', id);
  const hasCaughtUp = useHasCaughtUp();
  if (!template) return hasCaughtUp && <Unavailable />;
  return <Builder draftKey={`template:${id}`} original={template} purpose={{ templateId: id }} />;
}

function ProgramBuilder({ id, index }: { id: string; index: number }): ReactNode {
  const program = useRecord('program', id);
  const hasCaughtUp = useHasCaughtUp();
  const day = program?.days[index];
  if (!program || !day) return hasCaughtUp && <Unavailable />;
  // Not by index, which shifts as other workouts leave the program.
  const draftKey = `program:${id}:${day.dayOffset}:${day.workout.title}` as const;
  return <Builder draftKey={draftKey} original={day.workout} purpose={{ inProgram: { program, index } }} />;
}

function LentBuilder(): ReactNode {
  const [loan] = useState(readLoan);
  useEffect(() => loan && (() => endLoan(loan)), [loan]);
  if (!loan) return <Unavailable />;
  return <Builder draftKey={`lent:${loan.lender}:${loan.name}`} original={loan.workout} purpose={{ loan }} />;
}

/** A copy that was left unsaved has no other way back, so a new workout opens on it. */
function keyOfNew(draft: string | undefined): DraftKey {
  if (draft === 'copy') return draft;
  return !readDraft('new') && readDraft('copy') ? 'copy' : 'new';
}

function NewBuilder({ draft, sport, date, exerciseId }: BuilderParams): ReactNode {
  const { sports, units } = useUser();
  const [{ key, original }] = useState(() => {
    const blank = blankWorkout(sportField.safeParse(sport).data ?? sports[0] ?? 'gym', units);
    const ownKey = keyOfNew(draft);
    return {
      key: ownKey,
      original: (draft && readDraft(ownKey)?.workout) || blank,
    };
  });
  return (
    <Builder
      draftKey={key}
      original={original}
      purpose={{ date: dateField.safeParse(date).data }}
      exerciseId={exerciseId}
    />
  );
}

export function BuilderScreen(): ReactNode {
  const params = useLocalSearchParams<BuilderParams>();
  if (params.planId) return <PlanBuilder key={params.planId} id={params.planId} />;
  if (params.programId)
    return (
      <ProgramBuilder
        key={`${params.programId}${params.day}`}
        id={params.programId}
        index={Number(params.day)}
      />
    );
  if (params.templateId) return <TemplateBuilder key={params.templateId} id={params.templateId} />;
  if (params.draft === 'lent') return <LentBuilder />;
  return <NewBuilder {...params} />;
}
