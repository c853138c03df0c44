export * from './attempts';
export * from './entry';
export * from './entry-parts';
export * from './entry-schema';
export * from './figures';
export * from './history';
export * from './recording';
