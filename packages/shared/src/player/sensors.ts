import type { Sensor } from './events';

interface SensorProfile {
  serviceUuid: string;
  characteristicUuid: string;
  /** Nothing for a packet that is cut short, or that says the sensor has no reading. */
  read: (packet: DataView) => number | undefined;
}

const gattUuid = (short: string): string => `0000${short}-0000-1000-8000-00805f9b34fb`;

const HEART_FLAGS = { isWide: 0x01, hasContact: 0x02, sensesContact: 0x04 };

function readHeartRate(packet: DataView): number | undefined {
  const flags = packet.byteLength > 0 ? packet.getUint8(0) : 0;
  const isWide = (flags & HEART_FLAGS.isWide) !== 0;
  const isOffSkin = (flags & HEART_FLAGS.sensesContact) !== 0 && (flags & HEART_FLAGS.hasContact) === 0;
  if (packet.byteLength < (isWide ? 3 : 2) || isOffSkin) return undefined;
  const bpm = isWide ? packet.getUint16(1, true) : packet.getUint8(1);
  return bpm >= 20 && bpm <= 255 ? bpm : undefined;
}

/** Two bytes of flags, then the power, which a trainer may report below zero while coasting. */
const readPower = (packet: DataView): number | undefined =>
  packet.byteLength < 4 ? undefined : Math.max(0, packet.getInt16(2, true));

/** Bluetooth's Heart Rate and Cycling Power services. */
export const SENSOR_PROFILES: Record<Sensor, SensorProfile> = {
  hr: { serviceUuid: gattUuid('180d'), characteristicUuid: gattUuid('2a37'), read: readHeartRate },
  watts: { serviceUuid: gattUuid('1818'), characteristicUuid: gattUuid('2a63'), read: readPower },
};
