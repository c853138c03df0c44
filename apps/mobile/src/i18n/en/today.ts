import { defineText } from '../define-text';

export const todayText = defineText('today', {
  title: 'Today',
  settings: 'Settings',
  empty: 'Nothing planned — build a workout or ask the AI.',
  build: 'Build a workout',
  planWeek: 'Plan my week',
  askAi: 'Ask AI',
  start: 'Start workout',
  resume: 'Resume workout',
  startEmpty: 'Start an empty workout',
  viewSession: 'View session',
  log: 'Log a session',
  history: 'History',
  thisWeek: 'This week',
  restDay: 'nothing planned',
  alsoDone: 'Done today',
  next: 'Coming up',
});
