export * from './entry';
export * from './measurements';
export * from './metric';
export * from './progress';
