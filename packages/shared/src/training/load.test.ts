import { expect, test } from 'vitest';
import { knownWorkout, sessionOn } from '../fixtures';
import { sessionDate, sessionLoad } from '.';

const hour = (fields) => sessionOn('2026-03-10', 'run', fields);

test('load is minutes × RPE, whatever the heart rate', () => {
  expect(sessionLoad(hour({ durationSec: 2700, rpe: 7, avgHr: 100 }), {})).toEqual({ loadScore: 315 });
});

test.each([
  [110, 66],
  [120, 144],
  [140, 252],
  [160, 384],
  [180, 540],
  [215, 600],
])('with no RPE an hour at %i of 200 bpm is TRIMP %i', (avgHr, loadScore) => {
  expect(sessionLoad(hour({ avgHr, maxHr: 220 }), { maxHr: 200 })).toEqual({ loadScore });
});

test.each([
  ['that day’s', { thresholds: { maxHr: 200 } }, { maxHr: 160 }, 270],
  ['220 − age', {}, { birthYear: 1986 }, 400],
  ['190', {}, {}, 284],
])('the max heart rate is %s', (_, fields, athlete, loadScore) => {
  expect(sessionLoad(hour({ avgHr: 150, ...fields }), athlete).loadScore).toBe(loadScore);
});

test('with neither, load is estimated from the plan, else from RPE 5', () => {
  expect(sessionLoad(hour({ performed: knownWorkout('R1') }), {})).toEqual({
    loadScore: 420,
    loadEstimated: true,
  });
  expect(sessionLoad(hour({}), {})).toEqual({ loadScore: 300, loadEstimated: true });
});

test('a Session belongs to its local start date, and keeps it when the athlete moves', () => {
  const startAt = '2026-03-10T03:30:00Z';
  expect(sessionDate({ startAt }, 'America/New_York')).toBe('2026-03-09');
  expect(sessionDate({ startAt, localDate: '2026-03-09' }, 'Asia/Tokyo')).toBe('2026-03-09');
});
