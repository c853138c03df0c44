export { plannedWithin } from './frame';
export { currentHabit, peakLongMin } from './volume';
export * from './write-plan';
export * from './write-single';
