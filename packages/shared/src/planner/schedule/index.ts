export { plannedWithin, sportsOf } from './frame';
export {
  currentHabit,
  easyMinutesFor,
  LEAST_GROWTH_MIN,
  LONG_STEP_MIN,
  peakLongMin,
  usualMinutes,
  WEEKLY_GROWTH,
} from './volume';
export * from './write-plan';
export * from './write-single';
