export * from './compliance';
export * from './linking';
export * from './load';
export * from './matching';
export * from './pace';
export * from './power-stress';
export * from './session-date';
