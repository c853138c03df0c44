import type { PlayerEvent, StartEvent } from '@multisport/shared/player';
import type { PlannedWorkout, Sport, Workout } from '@multisport/shared/records';
import { tierAllows } from '@multisport/shared/tiers';
import { localDateAt } from '@multisport/shared/units';
import { isEnduranceSport } from '@multisport/shared/workout';
import { router } from 'expo-router';
import { create } from 'zustand';
import { hideToast } from '@/components/ui';
import { newId } from '@/platform/ids';
import {
  currentUser,
  journalNamed,
  onAccountClose,
  readDeviceValue,
  saveRecord,
  setDeviceValue,
  useDeviceValue,
} from '@/store';

/** A plan, which finishing then completes; a workout on its own; or an empty workout of a sport. */
export type WorkoutSource = { plan: PlannedWorkout } | { workout: Workout } | { sport: Sport };

export type JournalEntries = [StartEvent, ...PlayerEvent[]];

interface Playing {
  sessionId: string;
  plannedWorkoutId?: string;
}

const PLAYING = 'player.playing';

export const playerJournal = journalNamed<StartEvent | PlayerEvent>('player');

/** Known at launch, without the player's code or its journal. */
export const usePlaying = (): Playing | undefined => useDeviceValue<Playing>(PLAYING);

export const isPlaying = (): boolean => readDeviceValue(PLAYING) !== undefined;

/** The workout that was asked for while another is in progress. */
export const useConflict = create<{ wanted?: WorkoutSource }>(() => ({}));
onAccountClose(() => useConflict.setState({ wanted: undefined }));

/** `undefined` leaves no workout in progress. The journal and its marker are one write. */
export function storePlay(entries: JournalEntries | undefined): void {
  playerJournal.clear();
  if (entries) playerJournal.append(...entries);
  const [start] = entries ?? [];
  setDeviceValue(PLAYING, start && { sessionId: start.sessionId, plannedWorkoutId: start.plannedWorkoutId });
}

function workoutOf(source: WorkoutSource): Workout {
  if ('plan' in source) return source.plan.templateSnapshot;
  return 'workout' in source ? source.workout : { sport: source.sport, title: '', blocks: [] };
}

/** Tells the server, also from offline, that this workout must no longer adapt. */
function holdStill(plan: PlannedWorkout): void {
  const { tier, timeZone } = currentUser();
  const today = localDateAt(Date.now(), timeZone);
  if (tierAllows(tier, 'adaptation') && plan.date === today)
    saveRecord('plannedWorkout', { ...plan, startedOn: today });
}

/** Opens the player on a new workout, or on the plan's own if that is in progress. With another in progress, it asks. */
export function beginWorkout(source: WorkoutSource): void {
  const playing = readDeviceValue<Playing>(PLAYING);
  const plannedWorkoutId = 'plan' in source ? source.plan.id : undefined;
  if (playing && (!plannedWorkoutId || playing.plannedWorkoutId !== plannedWorkoutId)) {
    return useConflict.setState({ wanted: source });
  }
  if (!playing) {
    const workout = workoutOf(source);
    const atMs = Date.now();
    const entries: JournalEntries = [
      {
        type: 'start',
        format: 1,
        atMs,
        sessionId: newId(),
        routeId: newId(),
        workout,
        athlete: currentUser(),
        plannedWorkoutId,
      },
    ];
    if (workout.blocks.length === 0 && isEnduranceSport(workout.sport)) {
      entries.push({ type: 'addStep', atMs, step: { kind: 'interval', open: true } });
    }
    storePlay(entries);
    // It would cover the main button, and a discarded workout's Undo no longer applies.
    hideToast();
    if ('plan' in source) holdStill(source.plan);
  }
  router.navigate('/player');
}
