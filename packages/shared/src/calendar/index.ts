export * from './days';
export * from './planning';
export * from './totals';
