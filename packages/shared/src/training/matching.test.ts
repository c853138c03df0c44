import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { knownWorkout, sessionOn } from '../fixtures';
import { compareToPlan } from '../review';
import { complianceOf, joinLegSessions, linkChoices, linkedTo, nearMissOf, settlePlans, unlinked } from '.';

const DAY = '2026-03-10';
const NEXT_DAY = '2026-03-11';

const planOf = (id, sport, minutes, fields = {}) => ({
  id,
  athleteId: 'a',
  date: DAY,
  status: 'planned',
  templateSnapshot: { sport, title: id, blocks: [], estDurationSec: minutes * 60 },
  ...fields,
});
const done = (id, sport, minutes, fields = {}) =>
  sessionOn(DAY, sport, { id, durationSec: minutes * 60, ...fields });
const settle = (plans, sessions, today = DAY) => settlePlans(plans, sessions, today, {});
const linksOf = (plans, sessions) =>
  settle(plans, sessions).map((plan) => plan.legSessionIds ?? plan.sessionId);

describe('automatic links', () => {
  test.each([
    [1799, undefined],
    [1800, 's'],
    [5400, 's'],
    [5401, undefined],
  ])('an hour’s plan and %i s: ±50% is inclusive', (durationSec, linked) => {
    expect(linksOf([planOf('p', 'run', 60)], [done('s', 'run', 0, { durationSec })])).toEqual([linked]);
  });

  test('need the same sport and the athlete’s own date', () => {
    const plans = [planOf('p', 'run', 60)];
    expect(linksOf(plans, [done('s', 'bike', 60), done('t', 'run', 60, { localDate: NEXT_DAY })])).toEqual([
      undefined,
    ]);
    const late = done('s', 'run', 60, { localDate: undefined, startAt: `${NEXT_DAY}T02:00:00Z` });
    expect(settlePlans(plans, [late], DAY, { timeZone: 'America/Denver' })[0].sessionId).toBe('s');
  });

  test('pair a two-a-day one to one, closest first', () => {
    const plans = [planOf('short', 'run', 40), planOf('long', 'run', 60)];
    expect(linksOf(plans, [done('a', 'run', 55)])).toEqual([undefined, 'a']);
    expect(linksOf(plans, [done('a', 'run', 55), done('b', 'run', 61)])).toEqual(['a', 'b']);
  });

  test.each([
    ['gym', 'strength_training', 'device', 's'],
    ['functional', 'HighIntensityIntervalTraining', 'device', 's'],
    ['functional', 'cross_country_skiing', 'device', undefined],
    ['functional', 'hiking', 'device', undefined],
    ['gym', undefined, 'manual', undefined],
  ])('a HYROX plan and %s (%s, %s) give %s', (sport, activityType, source, linked) => {
    expect(linksOf([planOf('p', 'hyrox', 60)], [done('s', sport, 60, { activityType, source })])).toEqual([
      linked,
    ]);
  });

  test('never take a skipped plan', () => {
    expect(
      settle([planOf('p', 'run', 60, { status: 'skipped' })], [done('s', 'run', 60)], NEXT_DAY)[0].status,
    ).toBe('skipped');
  });

  test('are the same whatever the order of arrival', () => {
    const sport = fc.constantFrom('run', 'bike', 'gym', 'hyrox', 'triathlon');
    const minutes = fc.constantFrom(20, 30, 40, 45, 50, 60, 90);
    const entry = fc.tuple(
      sport,
      minutes,
      fc.constantFrom('manual', 'device'),
      fc.integer({ min: 10, max: 13 }),
      fc.nat(),
    );
    fc.assert(
      fc.property(
        fc.array(fc.tuple(sport, minutes), { maxLength: 5 }),
        fc.array(entry, { maxLength: 7 }),
        (planned, entries) => {
          const plans = planned.map((args, at) => planOf(`p${at}`, ...args));
          const sessions = entries.map(([kind, length, source, hour], at) =>
            done(`s${at}`, kind, length, { source, startAt: `${DAY}T${hour}:00:00Z` }),
          );
          const arrivals = sessions
            .map((session, at) => [session, entries[at][4]])
            .sort((a, b) => a[1] - b[1])
            .map(([session]) => session);
          const oneByOne = arrivals.reduce(
            (sofar, _, at) => settle(sofar, arrivals.slice(0, at + 1)),
            plans.toReversed(),
          );
          expect(oneByOne.toReversed()).toEqual(settle(plans, sessions));
          const linked = linksOf(plans, sessions).flat().filter(Boolean);
          expect(new Set(linked).size).toBe(linked.length);
        },
      ),
      { seed: 6, numRuns: 300 },
    );
  });
});

describe('legs recorded apart', () => {
  const leg = (id, sport, time, minutes) =>
    done(id, sport, minutes, { source: 'device', startAt: `${DAY}T${time}:00Z` });
  const race = [planOf('p', 'triathlon', 90)];

  test('may be logged by hand, with their start times', () => {
    const legs = [leg('b', 'bike', '07:00', 60), leg('r', 'run', '08:03', 25)].map((one) => ({
      ...one,
      source: 'manual',
    }));
    expect(linksOf(race, legs)).toEqual([['b', 'r']]);
  });

  const untimed = (id, sport, minutes) => ({ ...leg(id, sport, '12:00', minutes), startTimeUnknown: true });

  test('need no start times, and then take the plan’s order and leave no transitions', () => {
    const legs = [untimed('c', 'swim', 15), untimed('b', 'bike', 45), untimed('a', 'run', 25)];
    expect(linksOf(race, legs)).toEqual([['c', 'b', 'a']]);
    expect(joinLegSessions(legs).legs.map(({ sport }) => sport)).toEqual(['swim', 'bike', 'run']);
    expect(linksOf(race, [leg('b', 'bike', '17:00', 60), untimed('a', 'run', 25)])).toEqual([['b', 'a']]);
    expect(linksOf(race, [untimed('b', 'bike', 20), untimed('a', 'run', 10)])).toEqual([undefined]);
    const backwards = [leg('s', 'swim', '18:00', 15), untimed('b', 'bike', 45), leg('r', 'run', '07:00', 25)];
    expect(linksOf(race, backwards)).toEqual([['s', 'b']]);
  });

  test('without start times leave another run of that day to its own plan', () => {
    const brick = { ...race[0], templateSnapshot: knownWorkout('T1') };
    const day = [untimed('a', 'run', 45), untimed('b', 'bike', 88), untimed('c', 'run', 21)];
    expect(linksOf([brick, planOf('q', 'run', 40)], day)).toEqual([['b', 'c'], 'a']);
    const { steps } = compareToPlan(brick.templateSnapshot, joinLegSessions([day[1], day[2]]));
    expect(steps.map(({ outcome }) => outcome)).toEqual(['met', 'met']);
  });

  test('complete one triathlon when in order and under 30 min apart', () => {
    const [swim, bike] = [leg('s', 'swim', '07:00', 15), leg('b', 'bike', '07:20', 45)];
    expect(linksOf(race, [leg('r', 'run', '08:34', 25), swim, bike])).toEqual([['s', 'b', 'r']]);
    expect(linksOf(race, [leg('r', 'run', '08:35', 25), swim, bike])).toEqual([['s', 'b']]);
    expect(linksOf(race, [leg('r', 'run', '06:50', 25), bike])).toEqual([undefined]);
  });

  test('follow the plan’s own order', () => {
    const steps = ['run', 'bike', 'run'].map((sport) => ({ kind: 'interval', sport, durationSec: 1800 }));
    const templateSnapshot = { ...knownWorkout('T1'), blocks: [{ name: '', repeats: 1, steps }] };
    const legs = [leg('a', 'run', '07:00', 30), leg('b', 'bike', '07:32', 30), leg('c', 'run', '08:03', 30)];
    expect(linksOf([{ ...race[0], templateSnapshot }], legs)).toEqual([['a', 'b', 'c']]);
    expect(joinLegSessions(legs).legs.map((one) => one.durationSec)).toEqual([1800, 120, 1800, 60, 1800]);
  });
});

describe('status', () => {
  test('is missed from the next day, completed by a late Session and open again when that is deleted', () => {
    const missed = settle([planOf('p', 'run', 60)], [], NEXT_DAY);
    const completed = settle(missed, [done('s', 'run', 60)], NEXT_DAY);
    expect([missed[0].status, completed[0].status]).toEqual(['missed', 'completed']);
    expect(settle(completed, [])[0]).toMatchObject({ status: 'planned', sessionId: undefined });
  });

  test('adapted behaves as planned', () => {
    const plans = [planOf('p', 'run', 60, { status: 'adapted', originalSnapshot: knownWorkout('R1') })];
    expect(settle(plans, [])[0]).toBe(plans[0]);
    expect(settle(plans, [], NEXT_DAY)[0].status).toBe('missed');
    expect(settle(settle(plans, [done('s', 'run', 60)]), [])[0].status).toBe('adapted');
  });
});

describe('links by hand', () => {
  const plans = [planOf('p', 'run', 60)];

  test('hold against a closer Session, whatever the length, sport or day', () => {
    const chosen = linkedTo(done('z', 'bike', 5, { localDate: NEXT_DAY }), 'p');
    expect(linksOf(plans, [done('a', 'run', 60), chosen])).toEqual(['z']);
  });

  test('end with their plan: the Session is matched afresh, unless that plan is only on another day', () => {
    const session = linkedTo(done('s', 'run', 60), 'other');
    expect(linksOf(plans, [session])).toEqual(['s']);
    expect(settlePlans(plans, [session], DAY, {}, new Set(['other']))[0].sessionId).toBeUndefined();
  });

  test('an unlinked Session is neither matched nor offered again', () => {
    const session = unlinked(linkedTo(done('s', 'run', 60), 'p'));
    expect(linksOf(plans, [session])).toEqual([undefined]);
    expect(nearMissOf(session, plans, {})).toBeUndefined();
  });

  test.each([
    ['too short', done('s', 'run', 20), 'p'],
    ['a day late', done('s', 'run', 60, { localDate: NEXT_DAY }), 'p'],
    ['two days late', done('s', 'run', 60, { localDate: '2026-03-12' }), undefined],
    ['another sport', done('s', 'swim', 60), undefined],
    ['matched already', done('s', 'run', 60), undefined],
  ])('near miss: %s', (_, session, offered) => {
    expect(nearMissOf(session, settle(plans, [session]), {})?.id).toBe(offered);
  });

  test('are chosen among the open plans of a week either side, likeliest first', () => {
    const all = [
      planOf('swim', 'swim', 60),
      planOf('later', 'run', 60, { date: '2026-03-13' }),
      planOf('far', 'run', 60, { date: '2026-03-18' }),
      planOf('taken', 'run', 60, { status: 'completed' }),
      planOf('long', 'run', 180),
    ];
    expect(linkChoices(done('s', 'run', 60), all, {}).map((plan) => plan.id)).toEqual([
      'long',
      'later',
      'swim',
    ]);
  });
});

test('compliance is completed ÷ due so far, with skipped due and nothing due as null', () => {
  const past = ['completed', 'completed', 'missed', 'skipped'].map((status) => ({
    date: '2026-03-09',
    status,
  }));
  const ahead = [
    { date: DAY, status: 'planned' },
    { date: NEXT_DAY, status: 'skipped' },
  ];
  expect(complianceOf([...past, ...ahead], DAY)).toEqual({ completed: 2, due: 4, percent: 50 });
  expect(complianceOf(ahead, DAY).percent).toBeNull();
  expect(complianceOf([{ date: NEXT_DAY, status: 'completed' }], DAY).percent).toBe(100);
});
