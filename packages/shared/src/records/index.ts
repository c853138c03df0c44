// Values are named one by one: `export *` would build every schema as soon as the app used any of them.
export type * from './auth';
export {
  emailField,
  signInCodeField,
  signInReplySchema,
  signInOptionsSchema,
  errorReplySchema,
  ACCOUNT_DELETED,
} from './auth';
export type * from './body';
export { goalSchema } from './body';
export type * from './chat';
export { CHAT_MESSAGE_CHARS, chatCardSchema, chatRequestSchema, assistantStatusSchema } from './chat';
export type * from './coaching';
export { coachLinkSchema, datedWorkoutSchema } from './coaching';
export type * from './collections';
export { COLLECTIONS, describeFault } from './collections';
export type * from './exercise';
export { exerciseSchema } from './exercise';
export type * from './fields';
export {
  sportField,
  isStorableText,
  textField,
  numberField,
  wholeField,
  idField,
  nameField,
  noteField,
  dateField,
  instantField,
  durationField,
  distanceField,
  loadField,
  repsField,
  heartRateField,
  rpeField,
} from './fields';
export type * from './imports';
export {
  IMPORT_LIMITS,
  DATE_ORDERS,
  importQuerySchema,
  IMPORT_QUESTIONS,
  exportFileName,
  RESTORED_COLLECTIONS,
  importReplySchema,
} from './imports';
export { LIMITS } from './limits';
export type * from './plan';
export { programSchema, commentSchema } from './plan';
export type * from './recovery';
export { dailyMetricSchema, deviceConnectionSchema } from './recovery';
export type * from './route';
export { routeSchema, mapSettingsSchema } from './route';
export type * from './session';
export { setLogSchema, lapSchema, metricsSchema, legSchema, resultSchema, sessionSchema } from './session';
export type * from './subscription';
export { subscriptionSchema } from './subscription';
export type * from './sync';
export { changeSchema, pushRequestSchema, pushReplySchema, pullReplySchema } from './sync';
export { dropsClosingRecovery, countUnrolledSteps } from './unrolled-count';
export type * from './user';
export { thresholdsSchema, userSchema } from './user';
export type * from './vocabulary';
export {
  SPORTS,
  DIVISIONS,
  MUSCLES,
  PATTERNS,
  MEASURES,
  SESSION_DETAIL_FIELDS,
  PRODUCTS,
  EXPERIENCE_LEVELS,
  AIMS,
  STEP_ROLES,
  SCORE_KINDS,
  RECORD_FORMAT,
  COLLECTION_NAMES,
  isCollection,
} from './vocabulary';
export type * from './workout';
export { stepSchema, blockSchema, poolSchema, workoutSchema, workoutTemplateSchema } from './workout';
