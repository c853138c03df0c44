import type { ExerciseFacts } from '@multisport/shared/exercises';
import {
  addExercises,
  addStartingBlock,
  changeSport,
  patched,
  type StartingBlock,
  type StepPlace,
} from '@multisport/shared/editing';
import {
  formatBlocks,
  NotationMemory,
  parseWorkout,
  type NotationProblem,
} from '@multisport/shared/notation';
import type { Athlete, Exercise, Workout } from '@multisport/shared/records';
import { passedLimit, withExerciseCopies } from '@multisport/shared/workout';
import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { showToast, showUndo } from '@/components/ui';
import { translateMessage } from '@/i18n';
import { onLeave } from '@/platform/leaving';
import { currentUser, listOf, useReplicaState, useUser } from '@/store';
import { keepDraft, type Draft, type DraftKey } from './drafts';

const MAX_UNDO_STEPS = 100;
/** Long enough for a keystroke to be painted before its draft is written. */
const KEEP_TYPING_AFTER_MS = 120;

/** Read when they are needed, since a picker may have added one a moment ago. */
export const ownExercises = (): readonly Exercise[] => listOf(useReplicaState.getState().records.exercise);

type OpenSheet =
  | { kind: 'step'; place: StepPlace }
  | { kind: 'block' | 'blockMenu' | 'pickSteps'; index: number }
  | { kind: 'pickForBlock'; name: StartingBlock }
  | { kind: 'startingBlocks' | 'details' | 'schedule' };

interface Version extends Draft {
  problems: NotationProblem[];
}

interface EditorState extends Version {
  past: Version[];
  sheet?: OpenSheet;
  /** The blocks as they were when a form opened over the list, which is not laid out again at every key. */
  covered?: Workout['blocks'];
}

/** One workout being edited: its form, its text, their undo, and the draft that outlasts the app. */
export class Editor {
  readonly store: StoreApi<EditorState>;
  /** The athlete whom a coach writes for, in the coach's units. */
  readonly coached: Athlete | undefined;
  private readonly memory = new NotationMemory();
  private cancelKeep: (() => void) | undefined;
  private lastGroup: string | undefined;
  private nameable: { own: readonly Exercise[]; all: readonly Exercise[] } | undefined;

  constructor(
    readonly key: DraftKey,
    readonly original: Workout,
    draft: Draft = { workout: original },
    coached?: Athlete,
  ) {
    this.coached = coached && { ...coached, units: currentUser().units };
    this.store = createStore<EditorState>(() => ({
      problems: [],
      past: [],
      ...draft,
      ...(draft.text !== undefined && this.read(draft.text, draft.workout)),
    }));
  }

  /** Whose thresholds, maxes and division the workout is read with. */
  get athlete(): Athlete {
    return this.coached ?? currentUser();
  }

  get workout(): Workout {
    return this.store.getState().workout;
  }

  /** A change to the blocks. Changes of one `group` in a row are undone as one. */
  edit(change: (workout: Workout) => Workout, group?: string): boolean {
    const workout = withExerciseCopies(change(this.workout), ownExercises());
    const limit = passedLimit(workout.blocks);
    if (limit) showToast(translateMessage(limit));
    else this.commit({ workout, text: undefined, problems: [] }, group);
    return !limit;
  }

  addBlock(name: StartingBlock, exercises: readonly ExerciseFacts[] = []): void {
    this.addContent((workout) => addStartingBlock(workout, name, exercises));
  }

  /** An empty draft takes the sport that the exercise is for. */
  addExercise(exercise: ExerciseFacts): void {
    const [usual = this.workout.sport] = exercise.sports;
    const sport = currentUser().sports.find((own) => exercise.sports.includes(own)) ?? usual;
    const fits = this.workout.blocks.length > 0 || exercise.sports.includes(this.workout.sport);
    this.addContent((workout) =>
      addExercises(fits ? workout : changeSport(workout, sport, currentUser().units), [exercise]),
    );
  }

  /** Text that is not yet read whole is added to, never written over. */
  private addContent(add: (workout: Workout) => Workout): void {
    const { text = '', problems, workout } = this.store.getState();
    if (problems.length === 0) return void this.edit(add);
    const added = withExerciseCopies(add({ ...workout, blocks: [] }), ownExercises());
    this.type(`${text.trimEnd()}\n\n${formatBlocks(added, this.athlete)}`);
  }

  remove(message: string, change: (workout: Workout) => Workout): void {
    this.edit(change);
    const removed = this.workout;
    this.open(undefined);
    showUndo(message, () => this.workout === removed && this.undo());
  }

  /** A change to the name, sport or pool, in whose light any typed text is read again. */
  editSetting(change: (workout: Workout) => Workout, group?: string): void {
    const { text, problems, workout: before } = this.store.getState();
    const workout = change(before);
    const readsTheSame = workout.sport === before.sport && workout.pool === before.pool;
    this.commit(
      text === undefined || readsTheSame ? { workout, text, problems } : this.read(text, workout),
      group,
    );
  }

  type(text: string, group?: string): void {
    this.commit(this.read(text, this.workout), group);
  }

  /** Reads the text once ahead of typing, so that the first keystroke has only its own line to read. */
  prepareToType(): void {
    this.read(this.textOf(this.store.getState()), this.workout);
  }

  /** The text as typed, or else the form's workout written out. */
  textOf({ text, workout }: Draft): string {
    return text ?? formatBlocks(workout, this.athlete);
  }

  showText(isTextShown: boolean): void {
    this.lastGroup = undefined;
    this.store.setState({ isTextShown });
    if (this.store.getState().past.length > 0) this.keep();
  }

  open(sheet: OpenSheet | undefined): void {
    this.lastGroup = undefined;
    const isForm = sheet?.kind === 'step' || sheet?.kind === 'block';
    this.store.setState({ sheet, covered: isForm ? this.workout.blocks : undefined });
  }

  undo(): void {
    const { past } = this.store.getState();
    this.lastGroup = undefined;
    this.store.setState({ ...past.at(-1), past: past.slice(0, -1), sheet: undefined, covered: undefined });
    this.keep();
  }

  discard(): void {
    this.commit({ workout: this.original, text: undefined, problems: [] });
  }

  /** Once the workout is saved, or was only looked at. */
  forget(): void {
    this.write(undefined);
  }

  private read(text: string, workout: Workout): Version {
    // The name index is kept by the list's identity.
    const own = ownExercises();
    if (this.nameable?.own !== own) this.nameable = { own, all: [...own, ...(workout.exercises ?? [])] };
    const { sport, pool } = workout;
    const { template, problems } = parseWorkout(text, {
      sport,
      pool,
      athlete: this.athlete,
      memory: this.memory,
      exercises: this.nameable.all,
    });
    const read = patched(workout, {
      ...template,
      title: template.title || workout.title,
      exercises: template.exercises,
    });
    return { workout: read, text, problems };
  }

  private commit(version: Version, group?: string): void {
    const { workout, text, problems, past } = this.store.getState();
    const isSameGroup = group !== undefined && group === this.lastGroup;
    this.lastGroup = group;
    this.store.setState({
      ...version,
      past: isSameGroup ? past : [...past.slice(1 - MAX_UNDO_STEPS), { workout, text, problems }],
    });
    if (!isSameGroup) this.keep();
    else this.cancelKeep ??= this.keepSoon();
  }

  private keepSoon(): () => void {
    const timer = setTimeout(() => this.keep(), KEEP_TYPING_AFTER_MS);
    const stopListening = onLeave(() => this.keep());
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }

  private write(draft: Draft | undefined): void {
    this.cancelKeep?.();
    this.cancelKeep = undefined;
    keepDraft(this.key, draft);
  }

  private keep(): void {
    const { workout, text, isTextShown } = this.store.getState();
    const isBlank = workout.blocks.length === 0 && !workout.title && !workout.note;
    const isUnchanged = workout === this.original && this.key !== 'copy';
    this.write(!text && (isBlank || isUnchanged) ? undefined : { workout, text, isTextShown });
  }
}

export const EditorContext = createContext<Editor | undefined>(undefined);

/** Only inside the builder. */
export const useEditor = (): Editor => use(EditorContext) as Editor;

/** `Editor.athlete`, for a component, which follows a change of the user's own thresholds. */
export function useAthlete(): Athlete {
  const user = useUser();
  return useEditor().coached ?? user;
}

export const useEditorState = <Part>(select: (state: EditorState) => Part): Part =>
  useStore(useEditor().store, select);
