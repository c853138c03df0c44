export * from './adjust-reply';
export * from './advice';
export * from './review-reply';
export * from './suggestions';
export * from './training-reply';
export { said, type Reply } from './wording';
