export * from './catalog';
export * from './facts';
export * from './lookup';
