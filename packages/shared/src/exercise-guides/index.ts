export * from './media';
export * from './texts';
