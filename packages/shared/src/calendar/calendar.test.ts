import { expect, test } from 'vitest';
import { knownWorkout, sessionOn } from '../fixtures';
import { settlePlans } from '../training';
import {
  agendaDays,
  agendaTotals,
  isChangeable,
  movedTo,
  programFrom,
  programWeekCount,
  shiftMonth,
  spanAround,
  weeklyCopies,
  withWeekCopies,
} from '.';

const planOn = (date, workoutId, fields = {}) => ({
  id: `${date}-${workoutId}`,
  athleteId: 'a',
  date,
  status: 'planned',
  templateSnapshot: knownWorkout(workoutId),
  ...fields,
});

test('case 16: a Monday copied a week forward over a clock change is a Monday', () => {
  expect(weeklyCopies([planOn('2026-10-26', 'R1')], 2).map(({ date }) => date)).toEqual([
    '2026-11-02',
    '2026-11-09',
  ]);
});

test('case 15: weekly distance follows the day that the week starts on', () => {
  const sessions = [
    ['2025-01-04', 5000],
    ['2025-01-05', 10_000],
    ['2025-01-06', 3000],
  ].map(([date, distanceM]) => sessionOn(date, 'run', { distanceM }));
  const weekM = (date, weekStartsOn) =>
    agendaTotals(
      agendaDays(spanAround(date, 'week', weekStartsOn).first, 7, { plans: [], sessions, athlete: {} }),
      {},
    ).done.distanceM;
  expect([weekM('2025-01-04', 1), weekM('2025-01-06', 1)]).toEqual([15_000, 3000]);
  expect([weekM('2025-01-04', 0), weekM('2025-01-06', 0)]).toEqual([5000, 13_000]);
});

test('a Session stands with its plan on the same day, and alone on another', () => {
  const plans = [
    planOn('2027-01-04', 'R4'),
    planOn('2027-01-05', 'B2'),
    planOn('2027-01-06', 'G2', { status: 'skipped' }),
  ];
  const sessions = [
    sessionOn('2027-01-04', 'run', { durationSec: 2500 }),
    sessionOn('2027-01-06', 'bike', { durationSec: 4000, plannedWorkoutId: plans[1].id }),
  ];
  const input = { plans: settlePlans(plans, sessions, '2027-01-07', {}), sessions, athlete: {} };
  const days = agendaDays('2027-01-04', 3, input);
  expect(days.map((day) => day.entries.map((entry) => [entry.plan?.status, entry.sessions.length]))).toEqual([
    [['completed', 1]],
    [['completed', 0]],
    [
      ['skipped', 0],
      [undefined, 1],
    ],
  ]);
  expect(agendaTotals(days, {})).toMatchObject({
    done: { durationSec: 6500 },
    planned: { durationSec: 6600 },
  });
  expect(agendaDays('2027-01-04', 3, { ...input, sport: 'gym' }).map((day) => day.entries.length)).toEqual([
    0, 0, 1,
  ]);
});

test('a month is shown in whole weeks', () => {
  expect(spanAround('2027-01-31', 'month', 1)).toEqual({
    first: '2026-12-28',
    last: '2027-01-31',
    dayCount: 35,
  });
  expect(spanAround('2027-01-31', 'month', 0)).toEqual({
    first: '2026-12-27',
    last: '2027-02-06',
    dayCount: 42,
  });
  expect([shiftMonth('2027-01-31', 1), shiftMonth('2027-01-31', -1)]).toEqual(['2027-02-01', '2026-12-01']);
});

test('moving an adapted workout takes the original along', () => {
  const adapted = planOn('2027-01-06', 'R1', {
    status: 'adapted',
    adaptedReason: 'Low HRV',
    originalSnapshot: knownWorkout('R2'),
  });
  expect(movedTo(adapted, '2027-01-08')).toEqual({ ...planOn('2027-01-08', 'R2'), id: adapted.id });
});

test("only the athlete's own open workouts can be changed", () => {
  expect(
    [{}, { status: 'missed' }, { status: 'completed' }, { assignedBy: 'c' }].map((fields) =>
      isChangeable(planOn('2027-01-06', 'R1', fields)),
    ),
  ).toEqual([true, true, false, false]);
});

test("a program's weeks can be doubled and removed, and land from a start date", () => {
  const days = [0, 9, 16].map((dayOffset) => ({ dayOffset, workout: knownWorkout('R1') }));
  expect(withWeekCopies(days, 1, 2).map((day) => day.dayOffset)).toEqual([0, 9, 16, 23]);
  expect(withWeekCopies(days, 0, 0).map((day) => day.dayOffset)).toEqual([2, 9]);
  expect(programWeekCount({ days })).toBe(3);
  expect(programFrom({ days }, '2027-02-22').map(({ date }) => date)).toEqual([
    '2027-02-22',
    '2027-03-03',
    '2027-03-10',
  ]);
});
