export * from './catalog';
export * from './facts';
export * from './filter';
export * from './lookup';
export * from './match-name';
export * from './search';
export { plainWords } from './words';
export * from './usage';
