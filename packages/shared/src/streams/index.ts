export * from './geo';
export * from './series';
export * from './splits';
export * from './summary';
