export * from './measurements';
export * from './metric';
export * from './progress';
