export * from './as-planned';
export * from './compare';
export { driftPercent } from './fade';
export * from './plan-review';
export * from './session-totals';
export * from './verdict';
