import * as Notifications from 'expo-notifications';
import { playerText } from '@/i18n/en/player';
import type { Notifier } from './notifier-contract';

const CHANNEL_ID = 'training';

// Asked only while the app is on screen.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => {
    const shows = request.content.data?.onlyWhenAway !== true;
    return { shouldShowBanner: shows, shouldShowList: shows, shouldPlaySound: shows, shouldSetBadge: false };
  },
});

export const notifier: Notifier = {
  async requestPermission() {
    // Android shows its permission dialog only once a channel exists. Elsewhere this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: playerText('notificationChannel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  async schedule({ id, title, body, atMs, onlyWhenAway = false }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { onlyWhenAway } },
      trigger:
        atMs === undefined || atMs <= Date.now()
          ? { channelId: CHANNEL_ID }
          : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: atMs, channelId: CHANNEL_ID },
    });
  },
  async cancel(id) {
    await Promise.all([
      Notifications.cancelScheduledNotificationAsync(id),
      Notifications.dismissNotificationAsync(id),
    ]);
  },
  async cancelAll() {
    await Promise.all([
      Notifications.cancelAllScheduledNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
    ]);
  },
};
