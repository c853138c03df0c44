export * from './measures';
export * from './palettes';
export * from './theme';
export * from './theme-provider';
