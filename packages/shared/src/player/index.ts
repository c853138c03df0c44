export * from './alerts';
export { clockSecAt, instantOfClockMs, isPaused } from './clock';
export { isRoxzone } from './edits';
export * from './events';
export { isTimed } from './faces';
export { capEndSec, currentSlot, deadlineSec, groupFrom, isOver } from './flow';
export * from './missing-distance';
export * from './readouts';
export { endsByGps, travels, wantsLocation } from './distance';
export { playerAt, reducePlayer, restorePlayer, startPlayer } from './reducer';
export {
  extraRepsLimit,
  isDone,
  lapDistanceM,
  resultOfClock,
  roundsOnClock,
  roundSplitsSec,
  slotsOnClock,
  spanSec,
} from './results';
export * from './sensors';
export * from './session';
export type * from './state';
export * from './threshold-tests';
export { hasLiveFix, liveReading, liveSecPerM } from './track';
export * from './legs';
