export * from './as-planned';
export * from './compare';
export * from './plan-review';
export * from './session-totals';
export * from './verdict';
