import { patched } from '@multisport/shared/editing';
import { findExercise } from '@multisport/shared/exercises';
import type { Workout } from '@multisport/shared/records';
import { router } from 'expo-router';
import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Column, IconButton, Notice, Row, Screen, Scroller, Segments } from '@/components/ui';
import { ThresholdPrompt } from '@/features/thresholds';
import { dayName } from '@/features/workout-view';
import { commonText } from '@/i18n';
import { builderText as t } from '@/i18n/en/builder';
import { useToday } from '@/store';
import { space, useSurroundings } from '@/theme';
import { BlockList } from './block-list';
import { BottomBar } from './bottom-bar';
import { readDraft, type DraftKey } from './drafts';
import { Editor, EditorContext, ownExercises, useAthlete, useEditor, useEditorState } from './editor';
import { save, titleFor, type Purpose } from './saving';
import { Setting } from './setting';
import { Sheets } from './sheets';
import { Summary } from './summary';
import { TextView } from './text-view';

/** On a shorter screen the keyboard would leave no room under a summary that stays in view. */
const PINS_SUMMARY_FROM_HEIGHT = 700;

const styles = StyleSheet.create({
  panes: { flex: 1, alignItems: 'stretch' },
  side: { flexGrow: 0, width: 440 },
  main: { flex: 1 },
  edgeToEdge: { marginHorizontal: -space.lg },
  content: { gap: space.md, paddingBottom: space.xl },
  inset: { paddingHorizontal: space.lg },
});

interface BuilderProps {
  draftKey: DraftKey;
  original: Workout;
  purpose: Purpose;
  /** Added to the draft on opening. */
  exerciseId?: string;
}

function Reminders(): ReactNode {
  const editor = useEditor();
  const workout = useDeferredValue(useEditorState((state) => state.workout));
  const unmark = (): void => editor.editSetting((marked) => patched(marked, { benchmarkId: undefined }));
  return (
    <>
      <ThresholdPrompt workout={workout} coached={editor.coached} />
      {workout.benchmarkId ? (
        <Notice
          icon="trophy-outline"
          text={t('isBenchmark')}
          action={{ label: t('unmark'), onPress: unmark }}
        />
      ) : null}
    </>
  );
}

function Views(): ReactNode {
  const editor = useEditor();
  const isTextShown = useEditorState((state) => state.isTextShown);
  const options = (['steps', 'text'] as const).map((value) => ({ value, label: t(value) }));
  return (
    <>
      <Segments
        label={t('view')}
        options={options}
        value={isTextShown ? 'text' : 'steps'}
        onChange={(view) => editor.showText(view === 'text')}
      />
      {isTextShown ? <TextView /> : <BlockList />}
    </>
  );
}

function Panes({ purpose, isRestored }: { purpose: Purpose; isRestored: boolean }): ReactNode {
  const editor = useEditor();
  const isUntouched = useEditorState((state) => state.past.length === 0);
  const { hasTwoPanes } = useSurroundings();
  const isPinned = useWindowDimensions().height >= PINS_SUMMARY_FROM_HEIGHT;
  const restored = isRestored && isUntouched && (
    <Notice
      icon="history"
      text={t('restored')}
      action={{ label: t('discard'), onPress: () => editor.discard() }}
    />
  );

  if (hasTwoPanes) {
    return (
      <Row gap="xxl" style={styles.panes}>
        <Scroller style={styles.side} contentContainerStyle={styles.content}>
          {restored}
          <Setting />
          <Summary />
          <Reminders />
          <BottomBar purpose={purpose} />
        </Scroller>
        <Scroller style={styles.main} contentContainerStyle={styles.content}>
          <Views />
        </Scroller>
      </Row>
    );
  }
  return (
    <Column grow>
      {isPinned && <Summary />}
      <Scroller style={styles.edgeToEdge} contentContainerStyle={[styles.content, styles.inset]}>
        {!isPinned && <Summary />}
        {restored}
        <Setting />
        <Views />
        <Reminders />
      </Scroller>
    </Column>
  );
}

function Frame({ purpose, children }: { purpose: Purpose; children: ReactNode }): ReactNode {
  const editor = useEditor();
  const athlete = useAthlete();
  const today = useToday();
  const { hasTwoPanes } = useSurroundings();
  const title = useEditorState(({ workout }) =>
    workout.title || workout.blocks.length > 0 ? titleFor(workout, athlete) : t('newWorkout'),
  );
  const canUndo = useEditorState((state) => state.past.length > 0);
  const date = purpose.date ?? purpose.plan?.date;
  return (
    <Screen
      title={title}
      subtitle={
        editor.coached ? t('forAthlete', { name: athlete.displayName }) : date && dayName(date, today)
      }
      width={hasTwoPanes ? 'full' : 'list'}
      scroll={false}
      actions={
        <>
          <IconButton
            icon="undo"
            label={commonText('undo')}
            disabled={!canUndo}
            onPress={() => editor.undo()}
          />
          <Button
            kind="main"
            pill
            label={commonText(purpose.loan ? 'done' : 'save')}
            onPress={() => save(editor, purpose, today)}
          />
        </>
      }
      footer={!hasTwoPanes && <BottomBar purpose={purpose} />}
    >
      {children}
    </Screen>
  );
}

export function Builder({ draftKey, original, purpose, exerciseId }: BuilderProps): ReactNode {
  const [{ editor, isRestored }] = useState(() => {
    const draft = readDraft(draftKey);
    return {
      editor: new Editor(draftKey, original, draft, purpose.loan?.coached),
      isRestored: draft !== undefined && draft.workout !== original,
    };
  });

  useEffect(
    () => () => {
      if (!isRestored && editor.store.getState().past.length === 0) editor.forget();
    },
    [editor, isRestored],
  );
  useEffect(() => {
    const exercise = findExercise(exerciseId, ownExercises());
    if (!exercise) return;
    editor.addExercise(exercise);
    // A reload must not add it again.
    router.setParams({ exerciseId: undefined });
  }, [editor, exerciseId]);

  return (
    <EditorContext value={editor}>
      <Frame purpose={purpose}>
        <Panes purpose={purpose} isRestored={isRestored} />
      </Frame>
      <Sheets purpose={purpose} />
    </EditorContext>
  );
}
