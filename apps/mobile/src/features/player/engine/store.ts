import {
  clockSecAt,
  finishPlayer,
  playerAt,
  reducePlayer,
  restorePlayer,
  type Finish,
  type PlayerAction,
  type PlayerEvent,
  type PlayerState,
  type Progress,
  type StartEvent,
} from '@multisport/shared/player';
import { create } from 'zustand';
import { onAccountClose, saveRecord, saveRoute } from '@/store';
import { playerJournal, storePlay, type JournalEntries } from '../entry';

export interface Live {
  /** With all that has ended by itself since the last event. */
  state: PlayerState;
  nowMs: number;
  /** The workout's clock. */
  clockSec: number;
}

interface PlayerStore {
  /** Exactly what the journal holds. */
  stored?: PlayerState;
  live?: Live;
  isUnreadable?: boolean;
  isLocationDenied?: boolean;
}

export const usePlayerStore = create<PlayerStore>(() => ({}));
const forget = (): void => usePlayerStore.setState({}, true);
onAccountClose(forget);

/** A screen's last draw can come after the workout has ended, and then shows what it showed before. */
let lastLive: Live | undefined;

function liveAt(state: PlayerState, nowMs: number): Live {
  lastLive = {
    state: playerAt(state, nowMs),
    nowMs,
    clockSec: clockSecAt(state, Math.max(nowMs, state.lastEventMs)),
  };
  return lastLive;
}

/** Runs on every tick, and redraws only when its result changes: select a string or a number, never a new object. */
export function useLive<T>(select: (live: Live) => T): T {
  return usePlayerStore(({ live = lastLive }) => select(live as Live));
}

export const useProgress = (): Progress => useLive(({ state }) => state.progress);
export const useStart = (): StartEvent => useLive(({ state }) => state.start);

/** Reads the workout in progress from its journal. Returns the way to call that off. */
export function loadPlay(): () => void {
  let isWanted = true;
  playerJournal
    .read()
    .then((entries) => {
      const [start, ...events] = entries as JournalEntries;
      const stored = restorePlayer(start, events);
      if (isWanted) usePlayerStore.setState({ stored, live: liveAt(stored, Date.now()) }, true);
    })
    .catch(() => isWanted && usePlayerStore.setState({ isUnreadable: true }, true));
  return () => void (isWanted = false);
}

export function tick(): void {
  const { live } = usePlayerStore.getState();
  if (live) usePlayerStore.setState({ live: liveAt(live.state, Date.now()) });
}

export function recordEvents(events: PlayerEvent[]): void {
  const before = usePlayerStore.getState().stored;
  if (!before) return;
  const stored = events.reduce(reducePlayer, before);
  playerJournal.append(...events);
  usePlayerStore.setState({ stored, live: liveAt(stored, Date.now()) });
}

export const act = (action: PlayerAction): void => recordEvents([{ ...action, atMs: Date.now() }]);

/** The Session, its route and the end of the journal are one write. Gives the Session's id, once. */
export function savePlay(finish: Finish): string | undefined {
  const { stored } = usePlayerStore.getState();
  if (!stored) return undefined;
  const { session, route } = finishPlayer(stored, finish);
  saveRecord('session', session);
  if (route) saveRoute(route);
  storePlay(undefined);
  forget();
  return session.id;
}

/** Gives what was thrown away, so that it can be put back. */
export async function discardPlay(): Promise<JournalEntries> {
  const entries = await playerJournal.read().catch(() => []);
  storePlay(undefined);
  forget();
  return entries as JournalEntries;
}
