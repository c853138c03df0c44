export * from './export-workout';
export { escapeXml } from './zwo-workout';
