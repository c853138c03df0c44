import { expect, test } from 'vitest';
import { sessionOn, setOf } from '../fixtures';
import { historyItems, historyRows, historySearch } from '.';

const sessions = [
  sessionOn('2025-01-05', 'run', { distanceM: 10_000, title: 'Long run', notes: 'Café stop, knee sore' }),
  sessionOn('2025-01-06', 'run', {
    distanceM: 3000,
    title: 'Утренний бег',
    startAt: '2025-01-06T08:00:00+02:00',
  }),
  sessionOn('2025-01-04', 'run', { distanceM: 5000, title: 'Parkrun (PB?)' }),
  sessionOn('2025-01-06', 'gym', {
    title: 'Legs',
    startAt: '2025-01-06T07:00:00Z',
    setsLogged: [setOf('back-squat', 5, 100)],
  }),
];
const search = historySearch((session) => session.sport, []);
const titles = (filter) =>
  historyItems(historyRows(sessions, {}), filter).flatMap((item) => item.session?.title ?? []);

test('History is newest first', () => {
  expect(titles({})).toEqual(['Legs', 'Утренний бег', 'Long run', 'Parkrun (PB?)']);
});

test.each([
  [1, [3000, 15_000]],
  [0, [13_000, 5000]],
])('case 15: weeks that start on day %i total %j m', (weekStartsOn, distances) => {
  const weeks = historyItems(historyRows(sessions, { weekStartsOn }), { sport: 'run' }).filter(
    (item) => item.kind === 'week',
  );
  expect(weeks.map((week) => week.distanceM)).toEqual(distances);
});

test.each([
  [' KNEE  cafe ', ['Long run']],
  ['squ', ['Legs']],
  ['gym', ['Legs']],
  ['утрен', ['Утренний бег']],
  ['(pb?', ['Parkrun (PB?)']],
  ['run 2025-01-05', ['Long run']],
  ['knee squat', []],
])('“%s” finds %j', (query, found) => {
  expect(titles({ matches: search(query) })).toEqual(found);
});
