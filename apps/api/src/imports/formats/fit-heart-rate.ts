import type { FitMessage } from './fit-messages';
import type { RawPoint } from './points';

interface Beat {
  atMs: number;
  bpm: number;
}

const TICKS_PER_SEC = 1024;
const STALE_MS = 5000;

/** Twelve bits each, low bits first. The parser reports a byte of 255 as null. */
function unpackTicks(packed: readonly (number | null)[]): number[] {
  const byteAt = (index: number): number => packed[index] ?? 0xff;
  return Array.from({ length: Math.floor(packed.length / 1.5) }, (_, index) => {
    const at = Math.floor(index * 1.5);
    return ((byteAt(at) | (byteAt(at + 1) << 8)) >> (index % 2 === 0 ? 0 : 4)) & 0xfff;
  });
}

/** A message with a timestamp ties the strap's own clock to real time; the rest count on from it. */
function beatsOf(messages: readonly FitMessage<'hr'>[]): Beat[] {
  const beats: Beat[] = [];
  let clockZeroMs: number | undefined;
  let ticks = 0;
  for (const message of messages) {
    const stamps = message.event_timestamp?.map((seconds) => Math.round((seconds ?? 0) * TICKS_PER_SEC));
    if (message.timestamp && stamps?.[0] !== undefined) {
      const fractionSec = message.fractional_timestamp ?? 0;
      clockZeroMs = message.timestamp.getTime() + 1000 * (fractionSec - stamps[0] / TICKS_PER_SEC);
    }
    for (const [index, stamp] of (stamps ?? unpackTicks(message.event_timestamp12 ?? [])).entries()) {
      ticks = stamps ? stamp : ticks + ((stamp - ticks) & 0xfff);
      const bpm = message.filtered_bpm?.[index];
      if (bpm && clockZeroMs !== undefined)
        beats.push({ atMs: clockZeroMs + (1000 * ticks) / TICKS_PER_SEC, bpm });
    }
  }
  return beats.sort((a, b) => a.atMs - b.atMs);
}

/** Gives each point the strap's last reading, which is truer than the wrist's. `points` are in time order. */
export function addStrapHeartRate(points: RawPoint[], messages: readonly FitMessage<'hr'>[]): void {
  const beats = beatsOf(messages);
  let next = 0;
  for (const point of points) {
    while ((beats[next]?.atMs ?? Infinity) <= point.atMs) next++;
    const beat = beats[next - 1];
    if (beat && point.atMs - beat.atMs <= STALE_MS) point.hr = beat.bpm;
  }
}
