// Stand-ins for the native libraries behind the player's adapters. The type check holds each to its library's own types.
import type * as Audio from 'expo-audio';
import type * as Location from 'expo-location';
import type * as Notifications from 'expo-notifications';
import type * as TaskManager from 'expo-task-manager';
import type * as Ble from 'react-native-ble-plx';

const answer = (granted: boolean): Location.LocationPermissionResponse => ({
  granted,
  status: (granted ? 'granted' : 'denied') as Location.PermissionStatus,
  canAskAgain: true,
  expires: 'never',
});

export const phone = {
  grants: true,
  notifications: new Map<string | undefined, Notifications.NotificationRequestInput>(),
  notificationHandler: null as Notifications.NotificationHandler | null,
  locationOptions: undefined as Location.LocationTaskOptions | undefined,
  locationTask: undefined as TaskManager.TaskManagerTaskExecutor | undefined,
  audioMode: undefined as Partial<Audio.AudioMode> | undefined,
  played: [] as Audio.AudioSource[],
  nearbyDevices: [] as Pick<Ble.Device, 'id' | 'name' | 'rssi'>[],
  connectedId: undefined as string | undefined,
  onPacket: undefined as Parameters<Ble.Device['monitorCharacteristicForService']>[2] | undefined,
};

async function notificationAnswer(): Promise<Notifications.NotificationPermissionsStatus> {
  const { ios, android, ...common } = answer(phone.grants);
  return common;
}

export const notifications = {
  setNotificationHandler: (handler) => void (phone.notificationHandler = handler),
  setNotificationChannelAsync: async () => null,
  requestPermissionsAsync: notificationAnswer,
  getPermissionsAsync: notificationAnswer,
  scheduleNotificationAsync: async (request) => {
    phone.notifications.set(request.identifier, request);
    return request.identifier ?? '';
  },
  cancelScheduledNotificationAsync: async (id) => void phone.notifications.delete(id),
  cancelAllScheduledNotificationsAsync: async () => phone.notifications.clear(),
  dismissAllNotificationsAsync: async () => undefined,
  dismissNotificationAsync: async () => undefined,
} satisfies Partial<typeof Notifications>;

export const location = {
  requestForegroundPermissionsAsync: async () => answer(phone.grants),
  startLocationUpdatesAsync: async (_, options) => void (phone.locationOptions = options),
  hasStartedLocationUpdatesAsync: async () => phone.locationOptions !== undefined,
  stopLocationUpdatesAsync: async () => void (phone.locationOptions = undefined),
} satisfies Partial<typeof Location>;

export const taskManager = {
  defineTask: (_, executor) => void (phone.locationTask = executor),
} satisfies Partial<typeof TaskManager>;

export async function deliverLocations(...locations: Location.LocationObject[]): Promise<void> {
  await phone.locationTask?.({
    data: { locations },
    error: null,
    executionInfo: { eventId: '1', taskName: '' },
  });
}

export const audio = {
  setAudioModeAsync: async (mode) => void (phone.audioMode = mode),
  createAudioPlayer: (source = null) => {
    const player: Pick<Audio.AudioPlayer, 'seekTo' | 'play'> = {
      seekTo: async () => undefined,
      play: () => void phone.played.push(source),
    };
    return player as Audio.AudioPlayer;
  },
} satisfies Partial<typeof Audio>;

const subscription: Ble.Subscription = { remove: () => undefined };

const connectedDevice: Pick<
  Ble.Device,
  'discoverAllServicesAndCharacteristics' | 'monitorCharacteristicForService' | 'cancelConnection'
> = {
  discoverAllServicesAndCharacteristics: async () => connectedDevice as Ble.Device,
  monitorCharacteristicForService: (_service, _characteristic, listener) => {
    phone.onPacket = listener;
    return subscription;
  },
  cancelConnection: async () => {
    phone.connectedId = undefined;
    return connectedDevice as Ble.Device;
  },
};

export const bleManager: Pick<
  Ble.BleManager,
  'onStateChange' | 'startDeviceScan' | 'stopDeviceScan' | 'connectToDevice'
> = {
  onStateChange: (listener) => {
    void Promise.resolve().then(() => listener((phone.grants ? 'PoweredOn' : 'Unauthorized') as Ble.State));
    return subscription;
  },
  startDeviceScan: async (_services, _options, listener) =>
    phone.nearbyDevices.forEach((device) => listener(null, device as Ble.Device)),
  stopDeviceScan: async () => undefined,
  connectToDevice: async (id) => {
    phone.connectedId = id;
    return connectedDevice as Ble.Device;
  },
};
