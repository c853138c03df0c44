import { instantOfClockMs, isPaused } from './clock';
import { currentSlot, deadlineSec, draftOf, passDeadline } from './flow';
import type { PlayerState, Slot } from './state';

/** A rest or a timed step will end at this instant. */
export interface StepAlert {
  atMs: number;
  ends: 'rest' | 'step';
  /** Nothing when the workout is then over. */
  next: Slot | undefined;
  startsRest: boolean;
}

/** All that will end without a tap. A sleeping app cannot set the next alert when one fires, so they are set ahead. */
export function upcomingAlerts(state: PlayerState, most = Infinity): StepAlert[] {
  if (isPaused(state)) return [];
  const draft = draftOf(state.progress);
  const alerts: StepAlert[] = [];
  while (alerts.length < most && deadlineSec(draft) < Infinity) {
    const atMs = instantOfClockMs(state, deadlineSec(draft));
    const ends = draft.phase === 'work' ? 'step' : 'rest';
    passDeadline(draft, 0);
    if (alerts.at(-1)?.atMs === atMs) alerts.pop();
    alerts.push({ atMs, ends, next: currentSlot(draft), startsRest: draft.phase === 'rest' });
  }
  return alerts;
}

const IDLE_SEC = 2 * 3600;

/**
 * When a workout that has been left open for hours last moved: its last tap, its last metre or the end of its last
 * timed step. A long leg is not idle until it has run to twice its estimate.
 */
export function idleSinceMs(state: PlayerState, nowMs: number): number | undefined {
  const { progress } = state;
  const isUnderWay = !isPaused(state) && progress.phase === 'work';
  if (!isPaused(state) && deadlineSec(progress) < Infinity) return undefined;
  const lastEndSec = progress.slots.reduce((sec, { outcome }) => Math.max(sec, outcome?.endSec ?? 0), 0);
  const sinceMs = Math.max(state.lastActivityMs, instantOfClockMs(state, lastEndSec));
  const allowedSec = Math.max(IDLE_SEC, isUnderWay ? 2 * (currentSlot(progress)?.estimateSec ?? 0) : 0);
  return nowMs - sinceMs > allowedSec * 1000 ? sinceMs : undefined;
}
