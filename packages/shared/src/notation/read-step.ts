import {
  BUILT_IN_EXERCISES,
  findExercise,
  matchExerciseName,
  searchExercises,
  type ExerciseFacts,
} from '../exercises';
import { isEnduranceSport } from '../workout';
import { AMOUNT_PHRASES, NEXT_STEP, PAUSE_PHRASES } from './amount-phrases';
import { withBareMinutes } from './bare-minutes';
import {
  emptyDraft,
  hasAmount,
  hasLength,
  isRecovery,
  state,
  type StepDraft,
  type StepReading,
} from './draft';
import {
  phrase,
  QUOTE,
  quoteAt,
  readPhrase,
  secondsOf,
  TIME,
  type Phrase,
  type ReadingContext,
} from './lexicon';
import { LOAD_PHRASES } from './load-phrases';
import { Unreadable } from './problems';
import { isWayToMove } from './settle-step';
import { TARGET_PHRASES } from './target-phrases';
import { FILLER, NAMED_EFFORT_PHRASES, WORD_PHRASES } from './word-phrases';

const MAX_CLAUSE_CHARS = 400;
const LETTER = String.raw`[a-z\u00c0-\u1fff\u3040-\ud7ff]`;
const WORD = new RegExp(`${LETTER}(?:${LETTER}|['&]|[-2](?=${LETTER}))*`, 'iy');
const WORD_RUN = new RegExp(`${WORD.source}(?: (?:& )?${WORD.source}){0,6}(?: ?\\([a-z ]+\\))?`, 'iy');

function stateExercise({ draft }: StepReading, exercise: ExerciseFacts): void {
  state(draft, 'exerciseId', exercise.id);
  draft.exercise = exercise;
}

function exerciseInBraces(reading: StepReading, mark: string): void {
  const { exercises } = reading.context;
  const name = quoteAt(mark, reading.context);
  const id = /^id:(.+)/.exec(name)?.[1];
  const exercise = id ? findExercise(id, exercises) : matchExerciseName(name, exercises);
  if (exercise) stateExercise(reading, exercise);
  else if (id) state(reading.draft, 'exerciseId', id);
  else reading.draft.words.push(name);
}

/** Brackets after a step hold more of it, or else a remark. */
function remarkInBrackets({ draft, context }: StepReading, inside: string): boolean {
  try {
    const drafts = readSteps(inside, context);
    // `12min (2min 95%, 1min 105%)` is made of those parts, and not followed by them.
    const parts = drafts.filter((part) => hasAmount(part) && !part.flags.between && !isRecovery(part));
    const isMakeUp = hasAmount(draft) && (parts.length > 1 || /^\d+ (?:each|per) /i.test(inside));
    if (!isMakeUp && drafts.every(({ exercise }) => !exercise || !(draft.exercise ?? draft.words[0])))
      return false;
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
  }
  draft.notes.push(inside.trim());
  return true;
}

/** Runners write the recovery of `4x1200m (90s)` in brackets. */
function restInBrackets({ draft }: StepReading, time: string): unknown {
  return draft.step.sets !== undefined && hasAmount(draft) && state(draft, 'restSec', secondsOf(time));
}

const PHRASES: readonly Phrase<StepReading>[] = [
  phrase(`\\{(${QUOTE})\\}`, exerciseInBraces),
  phrase(String.raw`\( ?(${TIME}) ?\)`, restInBrackets),
  phrase(String.raw`\(([^()]+)\)`, remarkInBrackets),
  ...NAMED_EFFORT_PHRASES,
  ...PAUSE_PHRASES,
  ...TARGET_PHRASES,
  ...LOAD_PHRASES,
  ...AMOUNT_PHRASES,
  ...WORD_PHRASES,
];

/** A name of several words wins over the phrases in it: `hill sprint`, `bodyweight squat`, `wall walk`. */
function readLongName(reading: StepReading, text: string, position: number): number | undefined {
  WORD_RUN.lastIndex = position;
  let name = reading.draft.exercise ? '' : (WORD_RUN.exec(text)?.[0] ?? '');
  for (; /[ -]/.test(name); name = name.replace(/(?: ?\(.*| [^ ]*|^[^ ]*)$/, '')) {
    const exercise = matchExerciseName(name, reading.context.exercises);
    if (!exercise) continue;
    stateExercise(reading, exercise);
    return position + name.length;
  }
  return undefined;
}

function readOtherWord({ draft }: StepReading, text: string, position: number): number {
  WORD.lastIndex = position;
  const word = WORD.exec(text)?.[0];
  if (word && !FILLER.has(word.toLowerCase())) draft.words.push(word);
  if (word || /[-@~()=,.:!&+*]/.test(text.charAt(position))) return position + (word?.length ?? 1);
  const wrong = text.slice(position).split(' ')[0] ?? '';
  throw new Unreadable(`Could not read “${wrong}”.`, 'Put it in quotes to keep it as a note.', {
    wrong,
    right: `"${wrong}"`,
  });
}

/** A bare word means another exercise on a whiteboard than in a weights room. */
function usualMeaning(name: string, { draft, context }: StepReading): string {
  const isLoaded =
    (draft.step.loadKg ?? draft.step.loadKgBy ?? draft.percent ?? draft.step.targets) !== undefined;
  const isCounted = !hasLength(draft) && !draft.flags.calories && (draft.count?.low ?? 0) < 100;
  if (/^rows?$/i.test(name) && isCounted && (isLoaded || context.sport === 'gym')) return 'barbell row';
  if (/^squats?$/i.test(name) && !isLoaded && context.sport !== 'gym' && !draft.step.sets) return 'air squat';
  return name;
}

function unknownWords({ draft, context }: StepReading): Unreadable {
  const wrong = hasAmount(draft) || draft.exercise ? draft.words.join(' ') : draft.text;
  const name = draft.words.join(' ');
  const found = [context.exercises, BUILT_IN_EXERCISES].flatMap((list) =>
    searchExercises<ExerciseFacts>(list, name),
  );
  const nearest = found.find(
    (exercise) =>
      !draft.exercise && name.length > 1 && (!isEnduranceSport(context.sport) || isWayToMove(exercise)),
  );
  if (nearest)
    return new Unreadable(`No exercise is called “${name}”.`, `Did you mean ${nearest.name}?`, {
      wrong: name,
      right: nearest.name,
    });
  const suggestion =
    hasAmount(draft) || draft.exercise
      ? 'Put it in quotes to keep it as a note, or add it to your exercises.'
      : 'Put it in quotes to keep it as a note, or end it with a colon to name a block.';
  return new Unreadable(`Could not read “${wrong}”.`, suggestion, { wrong, right: `"${wrong}"` });
}

function nameExercise(reading: StepReading): StepDraft {
  const { draft, context } = reading;
  if (draft.sportWord === 'bike' && (draft.step.calories ?? draft.flags.calories) && !draft.exercise) {
    if (draft.words.length === 0) draft.words.push('air');
    draft.words.push('bike');
    delete draft.sportWord;
  }
  const { durationSec, ...others } = draft.step;
  const saysOnlyTime =
    Object.keys({ ...others, ...draft.implied }).length === 0 && !draft.flags.easy && !draft.sportWord;
  // `3min between sets` is a rest.
  if (draft.flags.between && durationSec && saysOnlyTime && !draft.percent && draft.words.length === 0)
    draft.step = { restSec: durationSec };
  if (draft.words.length === 0) return withBareMinutes(draft, draft.sportWord ?? context.sport);
  const exercise = matchExerciseName(usualMeaning(draft.words.join(' '), reading), context.exercises);
  if (!exercise) throw unknownWords(reading);
  // The second of two names describes the first: `100 free kick`, `4x50 back pull`.
  if (draft.step.exerciseId && exercise.equipment.includes('pool')) draft.notes.push(draft.words.join(' '));
  else stateExercise(reading, exercise);
  return draft;
}

/** Reads a clause as a step, or as several where it runs on without commas. */
export function readSteps(text: string, context: ReadingContext): readonly StepDraft[] {
  return context.memory.recall('steps', text, () => scanSteps(text, context));
}

function scanSteps(text: string, context: ReadingContext): StepDraft[] {
  if (text.length > MAX_CLAUSE_CHARS)
    throw new Unreadable(`A step is at most ${MAX_CLAUSE_CHARS} characters.`, 'Put a long remark in quotes.');
  const reading = { draft: emptyDraft(text), context };
  let position = 0;
  try {
    while (position < text.length) {
      position =
        text[position] === ' '
          ? position + 1
          : (readLongName(reading, text, position) ??
            readPhrase(PHRASES, text, position, reading) ??
            readOtherWord(reading, text, position));
    }
  } catch (error) {
    if (error !== NEXT_STEP) throw error;
    reading.draft.text = text.slice(0, position);
    return [nameExercise(reading), ...readSteps(text.slice(position), context)];
  }
  return [nameExercise(reading)];
}
