export * from './allowances';
export * from './products';
