import type { NotificationAccessReader } from './notification-access';

const ACCESS = { granted: 'granted', default: 'unasked', denied: 'blocked' } as const;

export const notificationAccess: NotificationAccessReader = {
  read: async () => ('Notification' in globalThis ? ACCESS[Notification.permission] : 'unsupported'),
};
