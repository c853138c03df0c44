export * from './nights';
export * from './requests';
