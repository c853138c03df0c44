export * from './geo';
export * from './replay';
export * from './series';
export * from './splits';
export * from './summary';
