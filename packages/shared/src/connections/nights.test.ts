import { expect, it } from 'vitest';
import { healthDaysOf, type SleepSpan, type SpotReading } from '.';

const at = (time: string): number => Date.parse(`2030-03-${time}:00+01:00`);
const span = (origin: string, from: string, to: string): SleepSpan => ({
  origin,
  startMs: at(from),
  endMs: at(to),
});
const spot = (time: string, value: number): SpotReading => ({ origin: 'watch', atMs: at(time), value });

it('files one night under the date of waking, counting overlaps, other apps and naps once or not at all', () => {
  const asleep = [
    span('watch', '03T23:00', '04T03:00'),
    span('watch', '04T02:00', '04T04:00'),
    span('watch', '04T04:30', '04T07:00'),
    span('phone', '03T23:30', '04T06:00'),
    span('watch', '04T14:00', '04T15:00'),
  ];
  const hrv = [spot('03T23:30', 50), spot('04T05:00', 70), spot('04T12:00', 20)];
  const days = healthDaysOf(
    { asleep, hrv, hrvMethod: 'sdnn', restingHr: [spot('04T00:10', 51)] },
    'Europe/Oslo',
  );
  expect(days.at(-1)).toEqual({
    date: '2030-03-04',
    sleepMin: 450,
    hrvMs: 60,
    hrvMethod: 'sdnn',
    restingHr: 51,
  });
});

it('gives no days for an empty store', () => {
  expect(healthDaysOf({ asleep: [], hrv: [], hrvMethod: 'rmssd', restingHr: [] })).toEqual([]);
});
