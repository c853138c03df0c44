// One chunk for all of the player, so that a workout that has started can be finished with no network.
export { PlayerRuntime } from './engine/runtime';
export { DockBar } from './parts/dock-bar';
export { PlayerScreen } from './player-screen';
export { ConflictSheet } from './sheets/conflict-sheet';
export { CueSettingsScreen } from './sheets/cue-settings';
export { SummaryScreen } from './summary/summary-screen';
