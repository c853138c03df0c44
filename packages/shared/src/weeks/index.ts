export { type BikeWeek, type PowerBest } from './bike';
export { type BoardLine, type CrossfitWeek } from './crossfit';
export * from './figure';
export { type FunctionalWeek } from './functional';
export { type GymWeek, type TopSet } from './gym';
export { type HyroxWeek, type StationTile } from './hyrox';
export { STATIONS_NEEDED, type HyroxProjection } from './hyrox-projection';
export { type OverviewWeek } from './overview';
export { impliedSession } from './planned';
export * from './races';
export { type RunWeek, type RunZone } from './run';
export {
  entriesOn,
  isStillPlanned,
  type Day,
  type Entry,
  type PlannedEntry,
  type Tally,
  type WeekDates,
} from './span';
export * from './sums';
export { STROKES, poolUnitOf, type Stroke, type SwimPace, type SwimWeek } from './swim';
export * from './training-log';
export * from './trends';
export { DISCIPLINES, type Brick, type Lane, type TriathlonWeek } from './triathlon';
export * from './views';
