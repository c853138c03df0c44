import { create } from 'zustand';

export type Overlay =
  | { name: 'menu' | 'steps' | 'settings' | 'addExercise' | 'swimDifferences' }
  | { name: 'finish'; atMs: number }
  | { name: 'swap'; cardId: string }
  | { name: 'set'; slotId: string; title: string };

/** Kept apart from the faces, so that a sheet stays open while the workout moves on beneath it. */
export const useOverlay = create<{
  overlay?: Overlay;
  /** The workout has ended, and its last face stays up while the screen slides away. */
  isLeaving?: boolean;
}>(() => ({}));

export const openOverlay = (overlay: Overlay): void => useOverlay.setState({ overlay });
export const closeOverlay = (): void => useOverlay.setState({ overlay: undefined });
export const askToFinish = (atMs = Date.now()): void => openOverlay({ name: 'finish', atMs });
