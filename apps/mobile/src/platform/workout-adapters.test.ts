import { beforeEach, expect, test, vi } from 'vitest';
import { deliverLocations, phone } from '@/testing/phone-libraries';
import { playSound } from './cues';
import { watchLocation } from './location';
import { notifier } from './notifier';
import { sensors } from './sensors';

const standIns = vi.hoisted(() => () => import('@/testing/phone-libraries'));
vi.mock('expo-notifications', async () => ({
  ...(await standIns()).notifications,
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
}));
vi.mock('expo-location', async () => ({
  ...(await standIns()).location,
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
}));
vi.mock('expo-task-manager', async () => (await standIns()).taskManager);
vi.mock('expo-audio', async () => (await standIns()).audio);
vi.mock('expo-haptics', () => ({}));
vi.mock('expo-speech', () => ({}));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('react-native-ble-plx', async () => {
  const { bleManager } = await standIns();
  const State = { Unknown: 'Unknown', Resetting: 'Resetting', PoweredOn: 'PoweredOn' };
  return {
    State,
    BleManager: vi.fn(function () {
      return bleManager;
    }),
  };
});

const NOTICE = { title: 'Recording', body: '' };

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  phone.grants = true;
});

test('a notification is set for its instant, replaced by its id and cancelled', async () => {
  await notifier.schedule({ id: 'rest', title: 'Rest is over', atMs: 120_000 });
  await notifier.schedule({ id: 'rest', title: 'Rest is over', atMs: 150_000 });
  expect([...phone.notifications.values()]).toMatchObject([{ trigger: { type: 'date', date: 150_000 } }]);
  await notifier.cancel('rest');
  expect(phone.notifications.size).toBe(0);
  await notifier.schedule({ id: 'step', title: 'Next step', atMs: 150_000 });
  await notifier.cancelAll();
  expect(phone.notifications.size).toBe(0);
  phone.grants = false;
  expect(await notifier.requestPermission()).toBe(false);
});

test.each([true, false])(
  'with onlyWhenAway %s, an alert is kept off the open app or not',
  async (onlyWhenAway) => {
    await notifier.schedule({ id: 'item', title: 'Title', onlyWhenAway });
    const behaviour = await phone.notificationHandler.handleNotification({
      request: phone.notifications.get('item'),
    });
    expect(behaviour.shouldShowBanner).toBe(!onlyWhenAway);
  },
);

test('location records in the background until it is stopped, with each fix at its own time', async () => {
  const onFixes = vi.fn();
  const stop = watchLocation({ onFixes, onDenied: vi.fn() }, NOTICE);
  await vi.runAllTimersAsync();
  expect(phone.locationOptions).toMatchObject({
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Recording' },
  });
  await deliverLocations({
    timestamp: 1000.4,
    coords: { latitude: 48, longitude: 11, altitude: null, accuracy: 4 },
  });
  expect(onFixes).toHaveBeenCalledWith([{ atMs: 1000, lat: 48, lng: 11, accuracyM: 4 }]);
  stop();
  await vi.runAllTimersAsync();
  expect(phone.locationOptions).toBeUndefined();
});

test('refused location starts nothing and says so', async () => {
  phone.grants = false;
  const onDenied = vi.fn();
  watchLocation({ onFixes: vi.fn(), onDenied }, NOTICE);
  await vi.runAllTimersAsync();
  expect([onDenied.mock.calls.length, phone.locationOptions]).toEqual([1, undefined]);
});

test('a beep mixes with the music', async () => {
  await playSound('go');
  expect(phone.audioMode.interruptionMode).toBe('mixWithOthers');
  expect(phone.played).toEqual([expect.stringContaining('go.wav')]);
});

test('pairing takes the nearest strap, and fails without Bluetooth', async () => {
  phone.nearbyDevices = [
    { id: 'other', name: 'Far', rssi: -85 },
    { id: 'mine', name: 'Near', rssi: -48 },
  ];
  const found = sensors.find('hr');
  await vi.runAllTimersAsync();
  expect(await found).toEqual({ id: 'mine', name: 'Near' });
  phone.grants = false;
  await expect(sensors.find('hr')).rejects.toThrow('Unauthorized');
});

test('a strap gives its heart rate, is found again after a loss and is let go at the end', async () => {
  const values = [];
  const stop = sensors.listen('hr', 'mine', (value) => values.push(value));
  await vi.advanceTimersByTimeAsync(0);
  phone.onPacket(null, { value: Buffer.from('163C0004', 'hex').toString('base64') });
  phone.onPacket(new Error('Device was disconnected'), null);
  await vi.advanceTimersByTimeAsync(0);
  expect(phone.connectedId).toBeUndefined();
  await vi.advanceTimersByTimeAsync(5000);
  expect([values, phone.connectedId]).toEqual([[60], 'mine']);
  stop();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(phone.connectedId).toBeUndefined();
});
