import { clockSecAt, isPaused } from './clock';
import { coverDistance, isLikelyOutdoors } from './distance';
import { applyEdit } from './edits';
import type { Edit, Move, PlayerEvent, StartEvent } from './events';
import { catchUp, draftOf, enter, setPhase, type Moment } from './flow';
import { applyMove } from './moves';
import { planSlots } from './slots';
import type { PlayerState, Progress } from './state';
import { EMPTY_TRACK, withFix, withReading } from './track';

const UNDO_DEPTH = 30;

const MOVES: Record<Move['type'], true> = {
  begin: true,
  next: true,
  log: true,
  skip: true,
  back: true,
  goTo: true,
  endBlock: true,
  completeBlock: true,
  adjustRest: true,
  swimDone: true,
};
const isMove = (action: Move | Edit): action is Move => action.type in MOVES;

export function startPlayer(start: StartEvent): PlayerState {
  const { slots, clocks, openingRestSec } = planSlots(start.workout, start.athlete);
  const progress: Progress = {
    slots,
    clocks,
    cursor: 0,
    phase: 'ready',
    phaseStartSec: 0,
    phaseEndSec: Infinity,
    phaseStartM: 0,
    originSec: 0,
    autoEnds: 0,
    added: 0,
    customExercises: start.workout.exercises ?? [],
    overloaded: [],
    intensityPercent: 100,
  };
  const at = { sec: 0, distanceM: 0 };
  if (openingRestSec > 0) setPhase(progress, 'rest', at, openingRestSec);
  else enter(progress, at);
  return {
    start,
    progress,
    undoable: [],
    pauses: [],
    usesGps: isLikelyOutdoors(start.workout),
    track: EMPTY_TRACK,
    lastEventMs: start.atMs,
    lastActivityMs: start.atMs,
  };
}

export const momentAt = (state: PlayerState, atMs: number): Moment => ({
  sec: clockSecAt(state, Math.max(atMs, state.lastEventMs)),
  distanceM: state.track.distanceM,
});

/** Undo would wipe out steps that ended by themselves since, so it does not reach behind them. */
function withProgress(state: PlayerState, progress: Progress): PlayerState {
  if (progress === state.progress) return state;
  return { ...state, progress, undoable: progress.autoEnds > state.progress.autoEnds ? [] : state.undoable };
}

/** The state at a later instant, with no event in between. This is all that a ticking clock does. */
export const playerAt = (state: PlayerState, nowMs: number): PlayerState =>
  withProgress(state, catchUp(state.progress, momentAt(state, nowMs)));

const resumed = (state: PlayerState, toMs: number): PlayerState => ({
  ...state,
  pauses: state.pauses.map((pause) => ({ ...pause, toMs: pause.toMs ?? toMs })),
});

/** Typing in one field is one step to undo. */
function subjectOf(action: Move | Edit): string | undefined {
  if (action.type === 'edit') return `${action.slotId}:${Object.keys(action.values).join()}`;
  return action.type === 'score' ? action.clockId : undefined;
}

function withAction(state: PlayerState, action: Move | Edit, at: Moment): PlayerState {
  const draft = draftOf(state.progress);
  if (isMove(action)) applyMove(draft, action, at);
  else applyEdit(draft, action, state.start, at);
  const subject = subjectOf(action);
  const undoable =
    subject && state.undoable.at(-1)?.subject === subject
      ? state.undoable
      : [...state.undoable.slice(1 - UNDO_DEPTH), { progress: state.progress, subject }];
  return { ...state, progress: draft, undoable };
}

/** Pure, and blind to when it is called: only the events' own timestamps count. */
export function reducePlayer(before: PlayerState, event: PlayerEvent): PlayerState {
  // A fix can be older than the last tap, and a phone's clock can be set back. The workout's clock never is.
  const atMs = Math.max(event.atMs, before.lastEventMs);
  const state = { ...playerAt(before, atMs), lastEventMs: atMs };
  const at = momentAt(state, atMs);
  const active = { ...state, lastActivityMs: atMs };

  switch (event.type) {
    case 'reading':
      return { ...state, track: withReading(state, event.sensor, event.value, atMs) };
    case 'fix': {
      const track = state.usesGps ? withFix(state, event) : state.track;
      const hasMoved = track.distanceM > state.track.distanceM;
      return hasMoved
        ? withProgress({ ...active, track }, coverDistance(state, track, at))
        : { ...state, track };
    }
    case 'gps':
      return { ...active, usesGps: event.on, track: { ...state.track, anchor: undefined, recent: [] } };
    case 'stillHere':
      return active;
    case 'pause':
      return isPaused(state) ? state : { ...active, pauses: [...state.pauses, { fromMs: atMs }] };
    case 'resume':
      return resumed(active, atMs);
    case 'undo': {
      const { progress } = state.undoable.at(-1) ?? state;
      return playerAt({ ...active, progress, undoable: state.undoable.slice(0, -1) }, atMs);
    }
    default: {
      const goesOn =
        isPaused(state) && (event.type === 'log' || event.type === 'next' || event.type === 'begin');
      return playerAt(withAction(goesOn ? resumed(active, atMs) : active, event, at), atMs);
    }
  }
}

/** The workout in progress, from its stored events. */
export const restorePlayer = (start: StartEvent, events: readonly PlayerEvent[]): PlayerState =>
  events.reduce(reducePlayer, startPlayer(start));
