import type { PlayerState } from './state';

type Timing = Pick<PlayerState, 'pauses'> & { start: { atMs: number } };

export function isPaused({ pauses }: Pick<PlayerState, 'pauses'>): boolean {
  const last = pauses.at(-1);
  return last !== undefined && last.toMs === undefined;
}

/** The workout's clock at an instant: seconds since the start, without pauses. */
export function clockSecAt({ start, pauses }: Timing, atMs: number): number {
  let activeMs = atMs - start.atMs;
  for (const { fromMs, toMs = atMs } of pauses) activeMs -= Math.max(0, Math.min(toMs, atMs) - fromMs);
  return Math.max(0, activeMs) / 1000;
}

/** The first instant at which the workout's clock reads this. Infinity if it is paused short of it. */
export function instantOfClockMs({ start, pauses }: Timing, clockSec: number): number {
  let atMs = start.atMs + Math.round(clockSec * 1000);
  for (const { fromMs, toMs = Infinity } of pauses) if (fromMs < atMs) atMs += toMs - fromMs;
  return atMs;
}

export const wasPausedBetween = ({ pauses }: Timing, fromMs: number, toMs: number): boolean =>
  pauses.some((pause) => pause.fromMs < toMs && (pause.toMs ?? Infinity) > fromMs);
