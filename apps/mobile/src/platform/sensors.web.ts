/// <reference types="web-bluetooth" />
import { SENSOR_PROFILES } from '@multisport/shared/player';
import { keepConnecting, type Sensors } from './sensors-contract';

/** A browser forgets its devices with the page, so they are paired again after a reload. */
const chosen = new Map<string, BluetoothDevice>();

export const sensors: Sensors = {
  isSupported: 'bluetooth' in navigator,

  async find(sensor) {
    try {
      const device = await navigator.bluetooth.requestDevice({
        filters: [{ services: [SENSOR_PROFILES[sensor].serviceUuid] }],
      });
      chosen.set(device.id, device);
      return { id: device.id, name: device.name ?? '' };
    } catch (error) {
      // The dialog was closed with nothing chosen.
      if (error instanceof DOMException && error.name === 'NotFoundError') return undefined;
      throw error;
    }
  },

  listen(sensor, deviceId, onValue) {
    const { serviceUuid, characteristicUuid, read } = SENSOR_PROFILES[sensor];
    return keepConnecting(async (stopped) => {
      const device = chosen.get(deviceId);
      const server = await device?.gatt?.connect();
      if (!device || !server) return;
      try {
        const characteristic = await (
          await server.getPrimaryService(serviceUuid)
        ).getCharacteristic(characteristicUuid);
        characteristic.oncharacteristicvaluechanged = () => {
          const value = characteristic.value && read(characteristic.value);
          if (value !== undefined && !stopped.aborted) onValue(value);
        };
        await characteristic.startNotifications();
        if (stopped.aborted) return;
        await new Promise((lost) => {
          stopped.addEventListener('abort', lost);
          device.ongattserverdisconnected = lost;
        });
      } finally {
        server.disconnect();
      }
    });
  },
};
