export * from './drag-area';
