export * from './dates';
export * from './define-text';
export * from './en/common';
