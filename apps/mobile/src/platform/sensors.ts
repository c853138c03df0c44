import { SENSOR_PROFILES } from '@multisport/shared/player';
import { toByteArray } from 'base64-js';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State, type Device } from 'react-native-ble-plx';
import { keepConnecting, type Sensors } from './sensors-contract';

const SCAN_MS = 5000;
const CONNECT_MS = 15_000;
const FIRST_ANDROID_WITH_BLUETOOTH_PERMISSIONS = 31;

let manager: BleManager | undefined;

/** Made on first use, since making it shows iOS's permission dialog. */
async function poweredManager(): Promise<BleManager> {
  const bluetooth = (manager ??= new BleManager());
  const state = await new Promise<State>((resolve) => {
    const changes = bluetooth.onStateChange((current) => {
      if (current === State.Unknown || current === State.Resetting) return;
      changes.remove();
      resolve(current);
    }, true);
  });
  if (state !== State.PoweredOn) throw new Error(`Bluetooth is ${state}.`);
  return bluetooth;
}

async function askAndroid(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const isRecent = Platform.Version >= FIRST_ANDROID_WITH_BLUETOOTH_PERMISSIONS;
  await PermissionsAndroid.requestMultiple(
    isRecent ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  );
}

export const sensors: Sensors = {
  isSupported: true,

  async find(sensor) {
    await askAndroid();
    const bluetooth = await poweredManager();
    let nearest: Device | undefined;
    await new Promise<void>((resolve, reject) => {
      setTimeout(resolve, SCAN_MS);
      bluetooth
        .startDeviceScan([SENSOR_PROFILES[sensor].serviceUuid], null, (error, device) => {
          if (error) reject(error);
          // In a gym other straps are in range too. The athlete's own is the loudest.
          else if (device && (!nearest || (device.rssi ?? -Infinity) > (nearest.rssi ?? -Infinity)))
            nearest = device;
        })
        .catch(reject);
    }).finally(() => bluetooth.stopDeviceScan());
    return nearest && { id: nearest.id, name: nearest.name ?? nearest.localName ?? '' };
  },

  listen(sensor, deviceId, onValue) {
    const { serviceUuid, characteristicUuid, read } = SENSOR_PROFILES[sensor];
    return keepConnecting(async (stopped) => {
      const bluetooth = await poweredManager();
      const device = await bluetooth.connectToDevice(deviceId, { timeout: CONNECT_MS });
      try {
        await device.discoverAllServicesAndCharacteristics();
        if (stopped.aborted) return;
        await new Promise((lost) => {
          stopped.addEventListener('abort', lost);
          // A lost link ends the monitor with an error.
          device.monitorCharacteristicForService(serviceUuid, characteristicUuid, (error, characteristic) => {
            if (error) return lost(error);
            const value = read(new DataView(toByteArray(characteristic?.value ?? '').buffer));
            if (value !== undefined && !stopped.aborted) onValue(value);
          });
        });
      } finally {
        await device.cancelConnection();
      }
    });
  },
};
