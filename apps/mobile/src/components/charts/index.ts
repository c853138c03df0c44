export * from './bar-chart';
export { AxisText } from './frame';
export * from './legend';
export * from './line-chart';
export * from './meter';
export * from './date-axis';
export type { Ticks } from './scale';
