import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  daysBetween,
  durationQuantity,
  formatClock,
  formatDecimal,
  formatDistance,
  formatDuration,
  formatLoad,
  instantMsAt,
  loadFromKg,
  loadToKg,
  localDateAt,
  M_PER_MILE,
  paceQuantity,
  parseDecimal,
  parseDuration,
  poolLengthM,
  quantityText,
  roundToPlatesKg,
  shiftDate,
  wallClockAt,
  weekStartOf,
} from '.';

const check = (...args) => fc.assert(fc.property(...args), { seed: 8 });
const pace = (...args) => quantityText(paceQuantity(...args));

describe('case 8: numbers and durations as people type them', () => {
  test.each([
    ['72,5', 72.5],
    ['72.5', 72.5],
    ['72,', 72],
    [' 72 ', 72],
    [',5', 0.5],
    ['1,500', 1500],
    ['1 500', 1500],
    ['1\u202f500,5', 1500.5],
    ['1.500,5', 1500.5],
    ['1,500.5', 1500.5],
    ["1'500", 1500],
    ['1’500', 1500],
    ['0,500', 0.5],
    ['−25', -25],
    ['-0', 0],
    ['７２．５', 72.5],
    ['٧٢٫٥', 72.5],
    ['+5', 5],
  ])('“%s” is %d', (text, value) => expect(parseDecimal(text)).toBe(value));

  test.each([
    '7,2,5',
    '',
    '-',
    '.',
    '1e3',
    '0x10',
    'Infinity',
    '5 kg',
    '1..5',
    '1 5',
    '-+5',
    '9'.repeat(400),
  ])('“%s” is no number', (text) => expect(parseDecimal(text)).toBeUndefined());

  test('a comma is a decimal point where no value reaches a thousand', () => {
    expect(parseDecimal('21,097', { commaIsDecimal: true })).toBe(21.097);
  });

  test.each([
    ['45', 2700],
    ['45:00', 2700],
    ['1:05:30', 3930],
    ['1h 5m', 3900],
    ['1H05', 3900],
    ['1,5 h', 5400],
    ['90 s', 90],
    ['90:00', 5400],
    ['2min30', 150],
    [':45', 45],
    ['4’30”', 270],
    ["4'30''", 270],
    ['4′30″', 270],
    ['1 hour, 5 minutes', 3900],
    ['1 hr and 5 mins', 3900],
    ['45 min.', 2700],
    ['1 : 05 : 30', 3930],
    ['22,5', 1350],
  ])('“%s” is %i s', (text, seconds) => expect(parseDuration(text)).toBe(seconds));

  test.each(['', '1:75', '1:75:00', '-5', '5s 3', 'h', 'soon', '1:2:3:4'])('“%s” is no duration', (text) =>
    expect(parseDuration(text)).toBeUndefined(),
  );

  test('whatever is shown reads back as the same value', () => {
    check(fc.integer({ min: 1, max: 43_200 }), (seconds) => {
      expect([formatClock(seconds), formatDuration(seconds)].map((text) => parseDuration(text))).toEqual([
        seconds,
        seconds,
      ]);
    });
    check(fc.integer({ min: -1e9, max: 1e9 }), (hundredths) => {
      expect(parseDecimal(formatDecimal(hundredths / 100, 2))).toBe(hundredths / 100);
    });
  });
});

describe('pace and distance', () => {
  test('case 11: a pace never reads 5:60, and a treadmill’s mph is a pace', () => {
    expect(pace(1798 / 5000, { sport: 'run' })).toBe('6:00 /km');
    expect(pace(3600 / (7.5 * M_PER_MILE), { sport: 'run', units: 'imperial' })).toBe('8:00 /mi');
    check(fc.double({ min: 0, max: 90_000, noNaN: true }), (seconds) =>
      /^\d+(:[0-5]\d){1,2}$/.test(formatClock(seconds)),
    );
  });

  test('case 12: a yard pool is read in yards by a metric user too', () => {
    const context = { sport: 'swim', units: 'metric', pool: { length: 25, unit: 'yd' } };
    const distanceM = 40 * poolLengthM(context.pool);
    expect(distanceM).toBeCloseTo(914.4);
    expect([formatDistance(distanceM, context), pace(1000 / distanceM, context)]).toEqual([
      '1,000 yd',
      '1:40 /100 yd',
    ]);
  });

  test.each([
    [400, 'imperial', '400 m'],
    [12.5, 'metric', '12.5 m'],
    [999.7, 'metric', '1 km'],
    [5000, 'metric', '5 km'],
    [21_097, 'metric', '21.1 km'],
    [5000, 'imperial', '3.11 mi'],
    [1609, 'imperial', '1 mi'],
  ])('%d m reads in %s as %s', (metres, units, text) => expect(formatDistance(metres, { units })).toBe(text));

  test.each([
    [0, '0 min'],
    [45, '45 s'],
    [59.6, '1 min'],
    [5940, '99 min'],
    [7170, '2:00 h'],
  ])('a total of %d s is %s', (seconds, text) => expect(quantityText(durationQuantity(seconds))).toBe(text));

  test('a half rounds up even where floating point lands below it', () => {
    expect([formatDecimal(1.005, 2), formatDecimal(-0.2)]).toEqual(['1.01', '0']);
  });
});

describe('loads', () => {
  test('any pound value comes back as typed', () => {
    check(
      fc.integer({ min: -800, max: 8000 }),
      (quarters) => loadFromKg(loadToKg(quarters / 4, 'lb'), 'lb') === quarters / 4,
    );
  });

  test('a load from the other unit is shown to a tenth, and a quarter stays', () => {
    expect([formatLoad(103, 'lb'), formatLoad(43.091, 'kg'), formatLoad(61.25, 'kg')]).toEqual([
      '227.1 lb',
      '43.1 kg',
      '61.25 kg',
    ]);
  });

  test('percent loads round to 2.5 kg or 5 lb', () => {
    expect([
      formatLoad(roundToPlatesKg(78, 'kg'), 'kg'),
      formatLoad(roundToPlatesKg(78, 'lb'), 'lb'),
    ]).toEqual(['77.5 kg', '170 lb']);
  });
});

describe('dates', () => {
  test('calendar days ignore clock changes and leap days', () => {
    expect([shiftDate('2026-10-26', 7), shiftDate('2028-02-28', 2)]).toEqual(['2026-11-02', '2028-03-01']);
    expect(daysBetween('2026-03-01', '2026-04-01')).toBe(31);
  });

  test('a week starts on the athlete’s day', () => {
    expect([weekStartOf('2025-01-05'), weekStartOf('2025-01-05', 0), weekStartOf('2025-01-03', 6)]).toEqual([
      '2024-12-30',
      '2025-01-05',
      '2024-12-28',
    ]);
  });

  test('a wall clock gives back its instant’s reading in any zone', () => {
    const zone = fc.constantFrom(
      'UTC',
      'America/New_York',
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
      'Pacific/Kiritimati',
    );
    check(zone, fc.integer({ min: 1.6e9, max: 1.9e9 }), (timeZone, seconds) => {
      const reading = wallClockAt(seconds * 1000, timeZone);
      return wallClockAt(instantMsAt(...reading.split('T'), timeZone), timeZone) === reading;
    });
  });

  test.each([
    ['America/New_York', '2026-03-08', '02:30', '03:30'],
    ['Europe/Oslo', '2026-03-29', '02:30', '03:30'],
    ['America/Santiago', '2026-09-06', '00:00', '01:00'],
  ])('a time that %s skips moves forward and stays on its day', (timeZone, date, time, reading) => {
    const instantMs = instantMsAt(date, time, timeZone);
    expect([localDateAt(instantMs, timeZone), wallClockAt(instantMs, timeZone).slice(11, 16)]).toEqual([
      date,
      reading,
    ]);
  });
});
