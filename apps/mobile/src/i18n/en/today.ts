import { defineText } from '../define-text';

export const todayText = defineText('today', {
  title: 'Today',
  settings: 'Settings',
  empty: 'Nothing planned — build a workout or ask the AI.',
  build: 'Build a workout',
  log: 'Log a session',
  history: 'History',
});
