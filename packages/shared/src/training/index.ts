export * from './load';
export * from './matching';
export * from './session-date';
