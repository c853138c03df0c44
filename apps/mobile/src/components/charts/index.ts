export * from './bar-chart';
export { AxisText } from './frame';
export * from './legend';
export * from './line-chart';
export * from './meter';
export { dateOfX, xOfDate, type Ticks } from './scale';
