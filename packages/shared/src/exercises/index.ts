export * from './catalog';
export * from './facts';
export * from './filter';
export * from './lookup';
export * from './match-name';
export * from './search';
export { prepareSearch } from './search-index';
export { nameWords, plainWords } from './words';
export * from './usage';
