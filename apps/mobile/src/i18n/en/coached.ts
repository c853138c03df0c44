import { defineText } from '../define-text';

/** What an athlete reads of their coach. */
export const coachedText = defineText('coached', {
  assign: 'Assign',
  yourCoach: 'Your coach',
  enterCode: 'Enter an invite code',
  whereCode: 'Your coach makes one in their roster. Their workouts then arrive on your calendar.',
  code: 'Invite code',
  optionalCode: 'Invite code from your coach (optional)',
  shared:
    'Your coach will see your plans, sessions, daily metrics and goals. Body measurements only if you turn that on, and never your AI chat.',
  sharedNow: 'Sees your plans, sessions, daily metrics and goals, and never your AI chat.',
  join: 'Join',
  joined: 'You now train with {{name}}',
  changeCoach: 'Change coach',
  changeDetail:
    'You can have one coach. Joining ends your link with {{name}}, and the workouts they assigned become your own.',
  shareMeasurements: 'Share body measurements',
  leave: 'Leave this coach',
  leaveDetail:
    '{{name}} will see nothing more of yours. You keep your history, and the workouts they assigned become your own.',
  left: 'You have left {{name}}',

  updated: '{{name}} updated your plan',
  commented: '{{name}} commented',
  changeCount_one: '1 workout',
  changeCount_other: '{{count}} workouts',
  added: 'New',
  removed: 'Removed',
  movedFrom: 'Moved from {{day}}',
  whatChanged: 'Your coach changed this: {{change}}',
  more: 'See {{count}} more on the calendar',
  gotIt: 'Got it',

  comments: 'Comments',
  you: 'You',
  earlierCoach: 'Earlier coach',
  reply: 'Reply',
  comment: 'Comment',
  send: 'Send',
  askToMove: 'Ask to move',
  ask: 'Ask',
  why: 'Why (optional)',
  moveAsk: 'Can I move this?',
  moveWanted: 'Move to {{day}}',
  moveWaiting: 'You asked to move this to {{day}}. It stays here until your coach answers.',
  chooseAnotherDay: 'Choose another day, from today on.',
});
