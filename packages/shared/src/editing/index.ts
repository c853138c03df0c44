export * from './edits';
export * from './finish';
export * from './new-steps';
export * from './starting-blocks';
export * from './step-options';
export * from './step-edits';
