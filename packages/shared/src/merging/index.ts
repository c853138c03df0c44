export * from './merge';
export * from './overlap';
