export * from './export-workout';
