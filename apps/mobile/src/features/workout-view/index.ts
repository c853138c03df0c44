export * from './date-sheet';
export * from './plan-status';
export * from './schedule';
export * from './sport';
export * from './step-list';
export * from './wording';
export * from './workout-figures';
export * from './zone-profile';
