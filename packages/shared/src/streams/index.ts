export * from './geo';
export * from './outline';
export * from './replay';
export * from './series';
export * from './splits';
export * from './summary';
