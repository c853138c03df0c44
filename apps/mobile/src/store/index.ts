export {
  claimThisDevice,
  completeSignIn,
  deleteAccount,
  launchAccount,
  launchInThisTab,
  onAccountClose,
  retryLaunch,
  signOut,
  useAccountPhase,
  useReplicaState,
} from './account';
export { api, authorization, serverUrlOf, useConnection, type Refusal } from './api';
export * from './api-error';
export * from './event-stream';
export * from './history';
export * from './hooks';
export { heldAccountIds } from './lapsed-accounts';
export { onOwnerChange } from './sync-triggers';
export * from './today';
export * from './writes';
export * from './use-call';
