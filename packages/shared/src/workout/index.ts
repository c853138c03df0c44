export * from './estimate';
export * from './hyrox';
export * from './resolve-load';
export * from './sports';
export * from './timeline';
export * from './totals';
export * from './unroll';
export * from './zones';
