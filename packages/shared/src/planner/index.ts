export * from './answer';
export { briefSchema, type Brief } from './brief';
export { isHealthTopic, type Request, type Topic } from './reading';
export { suggestedPrompts, trainingReply, type Reply } from './replies';
export { HISTORY_DAYS, type Trainee } from './trainee';
export { replacedBy } from './replaced';
