import { getPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

export type NotificationAccess = 'granted' | 'unasked' | 'blocked' | 'unsupported';

export interface NotificationAccessReader {
  read: () => Promise<NotificationAccess>;
  /** Absent where the app cannot open them. */
  openSettings?: () => void;
}

export const notificationAccess: NotificationAccessReader = {
  async read() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    return granted ? 'granted' : canAskAgain ? 'unasked' : 'blocked';
  },
  openSettings: () => void Linking.openSettings(),
};
