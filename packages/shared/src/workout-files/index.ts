export * from './export-workout';
export type { ExportLoss } from './file-steps';
