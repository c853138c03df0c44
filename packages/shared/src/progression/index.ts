export * from './history';
export * from './learned-rest';
export * from './overload';
export * from './plates';
