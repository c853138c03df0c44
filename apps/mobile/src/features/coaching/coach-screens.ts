// One bundle, so that the screens share one cache of the athletes.
export { sendToDraft } from './data/send-to-draft';
export { AthleteReplayScreen } from './review/athlete-replay';
export { AthleteScreen } from './review/athlete-screen';
export { AssignSheet } from './roster/assign-sheet';
export { RosterScreen } from './roster/roster-screen';
