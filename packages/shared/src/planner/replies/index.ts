export * from './adjust-reply';
export * from './advice';
export * from './review-reply';
export * from './suggestions';
export * from './training-reply';
export { admitting, said, type Reply } from './wording';
