import { describe, expect, it } from 'vitest';
import { sessionOn, setOf } from '../fixtures';
import type { Goal, Measurement, Session } from '../records';
import { indexTraining, nextRace } from '../weeks';
import { goalProgress, measurementReadings } from '.';

const goalOf = (metric: string, target: number, fields: Partial<Goal> = {}): Goal => ({
  id: 'g',
  userId: 'u',
  metric,
  target,
  startDate: '2025-01-06',
  dueDate: '2025-03-01',
  status: 'active',
  ...fields,
});
const weight = (date: string, value: number, unit = 'kg'): Measurement => ({
  id: date,
  userId: 'u',
  type: 'weight',
  date,
  value,
  unit,
});
const progress = (goal: Goal, sessions: Session[], today = '2025-02-01', measurements: Measurement[] = []) =>
  goalProgress(goal, indexTraining({ athlete: {}, sessions, measurements }), today);
const squat = (date: string, loadKg: number) =>
  sessionOn(date, 'gym', { setsLogged: [setOf('back-squat', 1, loadKg)] });

describe('goals', () => {
  it('is met by a lift in time, and by none from before it was set or after it was due', () => {
    const goal = goalOf('estimatedMax:back-squat', 120);
    expect(progress(goal, [squat('2025-01-10', 90)])).toMatchObject({
      status: 'active',
      current: 90,
      share: 0.75,
    });
    expect(progress(goal, [squat('2025-01-20', 120)])).toMatchObject({ status: 'met', metOn: '2025-01-20' });
    expect(progress(goal, [squat('2024-01-20', 130), squat('2025-01-10', 90)]).status).toBe('active');
    expect(progress(goal, [squat('2025-03-02', 130)], '2025-03-02').status).toBe('expired');
  });

  it('opens again when the Session that met it is gone, and is active through its last day', () => {
    expect(progress(goalOf('estimatedMax:back-squat', 120, { status: 'met' }), [], '2025-03-01').status).toBe(
      'active',
    );
  });

  it('takes a lower time as better', () => {
    const run = (durationSec: number) => [sessionOn('2025-01-10', 'run', { distanceM: 5000, durationSec })];
    expect(progress(goalOf('runEffort:5000', 1200), run(1500))).toMatchObject({
      status: 'active',
      share: 0.8,
    });
    expect(progress(goalOf('runEffort:5000', 1200), run(1199)).status).toBe('met');
  });

  it('knows from the start whether weight should fall or rise', () => {
    const weights = [weight('2025-01-01', 80), weight('2025-01-20', 78)];
    expect(progress(goalOf('weight', 76), [], '2025-02-01', weights)).toMatchObject({
      status: 'active',
      share: 0.5,
    });
    expect(progress(goalOf('weight', 78), [], '2025-02-01', weights).status).toBe('met');
    expect(progress(goalOf('weight', 84), [], '2025-02-01', weights)).toMatchObject({
      status: 'active',
      share: 0,
    });
  });

  it('meets a weekly distance within one week, not across two', () => {
    const runs = (second: string) =>
      ['2025-01-12', second].map((date) => sessionOn(date, 'run', { distanceM: 15_000 }));
    expect(progress(goalOf('weekly:runDistance', 30_000), runs('2025-01-13'))).toMatchObject({
      status: 'active',
      current: 15_000,
    });
    expect(progress(goalOf('weekly:runDistance', 30_000), runs('2025-01-08')).status).toBe('met');
  });

  it('counts down to a race, which is met by finishing it that day', () => {
    const race = goalOf('race:run-10k', 3000);
    expect(nextRace([race], '2025-01-06', 'run')).toMatchObject({ daysLeft: 54, weeksLeft: 7 });
    expect(nextRace([race], '2025-01-06', 'hyrox')).toBeUndefined();
    const raced = (distanceM: number, durationSec: number) => [
      sessionOn('2025-03-01', 'run', { distanceM, durationSec }),
    ];
    expect(progress(race, raced(10_050, 2950), '2025-03-02').status).toBe('met');
    expect(progress(race, raced(3000, 1000), '2025-03-02').status).toBe('expired');
  });

  it('leaves a goal in the user’s own words to the user', () => {
    expect(progress(goalOf('Hold a handstand', 30, { status: 'met' }), []).status).toBe('met');
  });
});

it('acceptance 12: three weights come in date order, in one unit', () => {
  const entered = [weight('2025-01-20', 78), weight('2025-01-01', 176.37, 'lb'), weight('2025-01-05', 79)];
  expect(measurementReadings(entered, 'weight').map(({ date, value }) => [date, Math.round(value)])).toEqual([
    ['2025-01-01', 80],
    ['2025-01-05', 79],
    ['2025-01-20', 78],
  ]);
});
