export { mentionsIn } from './mentions';
export * from './read-request';
export type { Earlier } from './revise';
export { isHealthTopic, type Topic } from './topic';
