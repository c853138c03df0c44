export * from './efforts';
export * from './history';
export * from './lifts';
export * from './mark';
export * from './scores';
