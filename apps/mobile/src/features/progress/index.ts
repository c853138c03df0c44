export * from './mark-wording';
