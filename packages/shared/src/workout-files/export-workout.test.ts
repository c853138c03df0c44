import FitParser from 'fit-file-parser';
import { describe, expect, it } from 'vitest';
import { KNOWN_WORKOUTS } from '../fixtures';
import type { Athlete, Sport, Step, Workout } from '../records';
import { workoutTotals } from '../workout';
import { exportWorkout } from '.';

const NOW_MS = Date.UTC(2026, 2, 1);
const ATHLETE: Athlete = { maxHr: 190, ftpW: 250, thresholdPaceSecPerKm: 300, cssSecPer100m: 100 };

const workoutOf = (sport: Sport, steps: Partial<Step>[], more: Partial<Workout> = {}): Workout => ({
  sport,
  title: 'Täst <1> & "more"',
  blocks: [{ name: '', repeats: 1, steps: steps.map((step) => ({ kind: 'interval', ...step })) }],
  ...more,
});

async function fitOf(workout: Workout, athlete = ATHLETE) {
  const { bytes, ...file } = exportWorkout(workout, 'fit', athlete, NOW_MS);
  const { messages } = await new FitParser({ force: false, strict: true }).parseAsync(Buffer.from(bytes));
  return { ...file, messages, steps: messages?.workout_step ?? [] };
}

function zwoOf(workout: Workout, athlete = ATHLETE) {
  const { bytes, losses } = exportWorkout(workout, 'zwo', athlete, NOW_MS);
  return { text: Buffer.from(bytes).toString(), losses };
}

describe('a FIT workout', () => {
  it("holds a run's repeats at this athlete's pace", async () => {
    const run = workoutOf('run', [
      { role: 'warmup', durationSec: 600, targets: [{ metric: 'pctMaxHr', low: 60, high: 70 }] },
      { sets: 5, distanceM: 400, zone: 4, restSec: 90 },
      { role: 'cooldown', open: true },
    ]);
    const { name, losses, messages, steps } = await fitOf(run);
    expect({ name, losses }).toEqual({ name: 'tast-1-more.fit', losses: [] });
    expect(messages?.file_id).toMatchObject([{ type: 'workout' }]);
    expect(messages?.workout).toMatchObject([{ sport: 'running', wkt_name: run.title, num_valid_steps: 5 }]);
    expect(steps).toMatchObject([
      {
        intensity: 'warmup',
        duration_value: 600_000,
        custom_target_value_low: 214,
        custom_target_value_high: 233,
      },
      {
        duration_type: 'distance',
        duration_value: 40_000,
        target_type: 'speed',
        custom_target_value_low: 3145,
        custom_target_value_high: 3367,
      },
      { intensity: 'rest', duration_type: 'time', duration_value: 90_000 },
      { duration_type: 'repeat_until_steps_cmplt', duration_value: 1, target_value: 5 },
      { intensity: 'cooldown', duration_type: 'open' },
    ]);
  });

  it('gives power in watts, or as a share of FTP when that is unknown, with cadence beside it', async () => {
    const targets = [
      { metric: 'pctFtp', low: 88, high: 94 },
      { metric: 'cadence', low: 90 },
    ] as const;
    const ride = workoutOf('bike', [{ durationSec: 1200, targets: [...targets] }]);
    expect((await fitOf(ride)).steps).toMatchObject([
      {
        target_type: 'power',
        custom_target_value_low: 1220,
        custom_target_value_high: 1235,
        secondary_target_type: 'cadence',
        secondary_custom_target_value_low: 90,
      },
    ]);
    expect((await fitOf(ride, {})).steps).toMatchObject([
      { custom_target_value_low: 88, custom_target_value_high: 94 },
    ]);
  });

  it('holds a yard pool, the stroke and the send-off', async () => {
    const set = { sets: 10, distanceM: 91.44, everySec: 100, exerciseId: 'backstroke' };
    const { messages, steps } = await fitOf(workoutOf('swim', [set], { pool: { length: 25, unit: 'yd' } }));
    expect(messages?.workout).toMatchObject([{ pool_length: 22.86, pool_length_unit: 'statute' }]);
    expect(steps).toMatchObject([
      { duration_value: 9144, target_type: 'swim_stroke', target_value: 1 },
      { duration_type: 'repetition_time', duration_value: 100_000 },
      { target_value: 10 },
    ]);
  });

  it('says what it cannot carry, and cuts a long note between characters', async () => {
    const steps: Partial<Step>[] = [
      { distanceM: 400, everySec: 120, zone: 4, note: '🏃'.repeat(300) },
      { kind: 'exercise', exerciseId: 'burpee', reps: 10 },
    ];
    const file = await fitOf(workoutOf('run', steps), {});
    expect(file.losses.sort()).toEqual(['deviceZones', 'exercises', 'sendOffs']);
    expect(file.steps[0]?.notes).toBe('🏃'.repeat(63));
  });

  const endurance = KNOWN_WORKOUTS.filter(({ template }) => /run|bike|swim/.test(template.sport));
  it.each(endurance)('plays the whole distance of $id', async ({ template }) => {
    const metres: number[] = [];
    for (const step of (await fitOf(template)).steps) {
      const { duration_type: type, duration_value: value = 0, target_value: count = 1 } = step;
      const repeatedM = metres.slice(value).reduce((sum, each) => sum + each, 0) * (count - 1);
      metres.push(type === 'distance' ? value / 100 : type === 'repeat_until_steps_cmplt' ? repeatedM : 0);
    }
    const plannedM = Object.values(workoutTotals(template, ATHLETE).distanceM ?? {}).reduce(
      (sum, each) => sum + each,
      0,
    );
    expect(metres.reduce((sum, each) => sum + each, 0)).toBeCloseTo(plannedM, 0);
  });
});

describe('a ZWO workout', () => {
  it('ramps the warm-up, pairs the intervals and keeps text as text', () => {
    const { text, losses } = zwoOf(
      workoutOf('bike', [
        { role: 'warmup', durationSec: 600, zone: 2 },
        { sets: 4, durationSec: 300, targets: [{ metric: 'watts', low: 275 }], restSec: 120 },
        { durationSec: 60, note: '<b>' },
      ]),
    );
    expect(losses).toEqual([]);
    expect(text).toContain('<name>Täst &#60;1&#62; &#38; &#34;more&#34;</name>');
    expect(text).toContain('<Warmup Duration="600" PowerLow="0.55" PowerHigh="0.75"/>');
    expect(text).toContain(
      '<IntervalsT Repeat="4" OnDuration="300" OffDuration="120" OnPower="1.1" OffPower="0.5"/>',
    );
    expect(text).toContain(
      '<FreeRide Duration="60"><textevent timeoffset="0" message="&#60;b&#62;"/></FreeRide>',
    );
  });

  it('says what it cannot carry', () => {
    const ride = workoutOf('bike', [
      { distanceM: 10_000, targets: [{ metric: 'pctMaxHr', low: 75 }] },
      { durationSec: 60, targets: [{ metric: 'watts', low: 300 }] },
      { durationSec: 60, targets: [{ metric: 'pctFtp', low: 88, high: 94 }] },
    ]);
    expect(zwoOf(ride, {}).losses.sort()).toEqual(['estimatedTime', 'notPower', 'ranges', 'wattsWithoutFtp']);
  });

  it.each(KNOWN_WORKOUTS.filter(({ template }) => template.sport === 'bike'))(
    'lasts as long as $id',
    ({ template }) => {
      const seconds = zwoOf(template)
        .text.split('\n')
        .map((line) => {
          const durations = [...line.matchAll(/Duration="(\d+)"/g)].map(([, value]) => Number(value));
          return (
            durations.reduce((sum, each) => sum + each, 0) * Number(/Repeat="(\d+)"/.exec(line)?.[1] ?? 1)
          );
        });
      expect(seconds.reduce((sum, each) => sum + each)).toBe(workoutTotals(template, ATHLETE).durationSec);
    },
  );
});
