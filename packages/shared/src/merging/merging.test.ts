import { describe, expect, it } from 'vitest';
import type { Session } from '../records';
import {
  areDeviceCopies,
  keepApart,
  mergeDeviceCopies,
  mergeQuestions,
  mergeSessions,
  overlapShare,
} from '.';

const session = (id: string, time: string, durationSec: number, more: Partial<Session> = {}): Session => ({
  id,
  athleteId: 'athlete',
  sport: 'bike',
  startAt: `2026-03-01T${time}Z`,
  durationSec,
  loadScore: 0,
  setsLogged: [],
  source: 'device',
  ...more,
});
const squat = { exerciseId: 'back-squat', setNo: 1, reps: 5, loadKg: 100, restTakenSec: 0 };
const ride = session('ride', '07:00:00', 3600);

describe('device copies', () => {
  it('case 19: one ride from two sources is a copy, and the run after it is not', () => {
    expect(areDeviceCopies(ride, session('again', '07:00:04', 3590))).toBe(true);
    expect(areDeviceCopies(ride, session('run', '08:02:00', 1800, { sport: 'run' }))).toBe(false);
  });

  it('does not let a gym log that was left running swallow later workouts', () => {
    const log = session('log', '06:00:00', 36_000, { sport: 'gym', provider: 'strong' });
    expect(areDeviceCopies(log, ride)).toBe(false);
    expect(areDeviceCopies(log, { ...log, startAt: ride.startAt, durationSec: 600 })).toBe(false);
  });

  it("takes the fuller copy's measurements and keeps what the athlete added", () => {
    const stored = { ...ride, provider: 'a', distanceM: 30_000, rpe: 7, notes: 'Windy', avgHr: 140 };
    const copy = session('copy', '07:00:04', 3590, { provider: 'b', distanceM: 30_100, routeId: 'route' });
    expect(mergeDeviceCopies(stored, copy, {})).toEqual({
      ...stored,
      startAt: copy.startAt,
      durationSec: 3590,
      distanceM: 30_100,
      routeId: 'route',
      loadScore: 419,
    });
  });

  it("joins a lifting log's sets to a watch's heart rate, whichever came first", () => {
    const watch = { ...ride, sport: 'gym' as const, avgHr: 110, setsLogged: [{ ...squat, loadKg: 0 }] };
    const log = session('log', '07:01:00', 3300, { sport: 'gym', provider: 'hevy', setsLogged: [squat] });
    for (const merged of [mergeDeviceCopies(watch, log, {}), mergeDeviceCopies(log, watch, {})])
      expect(merged).toMatchObject({ avgHr: 110, durationSec: 3600, setsLogged: [squat] });
  });
});

describe('the merge question', () => {
  const manual = (time: string, more: Partial<Session> = {}): Session =>
    session('manual', time, 600, { source: 'manual', ...more });

  it('is asked above 80% of the shorter Session, and not at it', () => {
    expect(overlapShare(ride, manual('07:52:00'))).toBe(0.8);
    expect(mergeQuestions([ride, manual('07:52:00')])).toEqual([]);
    expect(mergeQuestions([manual('07:51:59'), ride])).toEqual([{ device: ride, own: manual('07:51:59') }]);
  });

  it('is not asked without a start time, or after "Keep both"', () => {
    expect(mergeQuestions([ride, manual('07:10:00', { startTimeUnknown: true })])).toEqual([]);
    expect(mergeQuestions([ride, keepApart(manual('07:10:00'), ride.id)])).toEqual([]);
  });

  it("keeps the phone's GPS route when the device recorded none", () => {
    const own = manual('07:10:00', { source: 'guided', routeId: 'phone', metrics: { hasPositions: true } });
    expect(mergeSessions({ ...ride, routeId: 'strap' }, own, {}).routeId).toBe('phone');
  });

  it("keeps the device's measurements and the athlete's RPE, sets, notes and plan", () => {
    const device = { ...ride, sport: 'functional' as const, distanceM: 8200, avgHr: 160 };
    const written = {
      sport: 'hyrox' as const,
      rpe: 8,
      notes: 'Hard',
      setsLogged: [squat],
      plannedWorkoutId: 'plan',
    };
    const own = manual('07:10:00', { ...written, distanceM: 8000 });
    expect(mergeSessions(device, own, {})).toEqual({ ...device, ...written, loadScore: 480 });
  });
});
