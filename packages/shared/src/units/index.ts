export * from './dates';
export * from './format';
export * from './measures';
export * from './parse';
