import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findExercise } from '../exercises';
import { COLLECTIONS, describeFault, routeSchema, SPORTS, type Collection } from '../records';
import { hasPosition, metresBetween } from '../streams';
import { shiftDate, weekStartOf } from '../units';
import { indexTraining, sumOf, totalOf, VIEWS, weekOf, type View } from '../weeks';
import { demoAthlete, demoChanges, demoHistory, demoRoute, demoSquad } from '.';

const TODAY = '2025-03-13';

describe('demo athletes', () => {
  const squad = demoSquad(TODAY).map(demoAthlete);

  it('are 30, plainly labelled, across the eight sports', () => {
    expect(new Set(squad.map(({ user }) => user.email)).size).toBe(30);
    expect(squad.every(({ user }) => user.displayName.startsWith('Demo '))).toBe(true);
    expect(new Set(squad.map(({ user }) => user.sports[0]))).toEqual(new Set(SPORTS));
  });

  it('can be given a route, which is a loop as long as the Session’s laps', () => {
    for (const session of [squad[1], squad[2]].flatMap(({ sessions }) => sessions.slice(-4))) {
      const points = routeSchema.parse(demoRoute(session, session.id)).points.filter(hasPosition);
      const lengthM = sumOf(
        points.slice(1).map((point, at) => metresBetween(points[at], point)),
        (metres) => metres,
      );
      expect(lengthM / sumOf(session.laps ?? [], (lap) => lap.distanceM)).toBeCloseTo(1, 1);
      expect(metresBetween(points[0], points[points.length - 1])).toBeLessThan(5);
    }
  });

  it('have only records that the server takes, naming real exercises', () => {
    const faults = squad
      .flatMap((athlete) => demoChanges(athlete, 0))
      .map(({ collection, data }) => describeFault(COLLECTIONS[collection as Collection].schema, data));
    expect(faults.filter(Boolean)).toEqual([]);
    const ids = new Set(
      squad.flatMap(({ sessions }) =>
        sessions.flatMap(({ setsLogged }) => setsLogged.map((set) => set.exerciseId)),
      ),
    );
    expect([...ids].filter((id) => !findExercise(id))).toEqual([]);
  });

  it('miss some workouts, fade in some, and have next week planned', () => {
    const statuses = new Set(squad.flatMap(({ plans }) => plans.map((plan) => plan.status)));
    expect(statuses).toEqual(new Set(['completed', 'missed', 'planned']));
    expect(squad.some(({ sessions }) => sessions.some(({ notes }) => notes?.startsWith('Faded')))).toBe(true);
    expect(squad.every(({ plans }) => plans.some(({ date }) => date >= '2025-03-17'))).toBe(true);
  });

  it('come out the same for the same seed', () => {
    const options = { seed: 5, today: TODAY, sports: ['hyrox'], weeks: 2 } as const;
    expect(demoAthlete(options)).toEqual(demoAthlete(options));
  });

  it('give a benchmark its Sessions, with about 20 sets each', () => {
    const { sessions } = demoHistory(400, { seed: 3, today: TODAY });
    expect(sessions).toHaveLength(400);
    expect(sumOf(sessions, (session) => session.setsLogged.length) / 400).toBeGreaterThan(17);
  });
});

it('every week of any athlete has finite figures, and days that add up to them', () => {
  fc.assert(
    fc.property(fc.nat(10_000), fc.nat(2), (seed, weeksAgo) => {
      const { user, ...records } = demoAthlete({ seed, today: TODAY, sports: SPORTS, weeks: 2 });
      const log = indexTraining({ athlete: user, ...records });
      const dates = { weekStart: shiftDate(weekStartOf(TODAY), -7 * weeksAgo), today: TODAY };
      for (const view of Object.keys(VIEWS) as View[]) {
        const week = weekOf(view, log, dates);
        const numbers = week.headlines
          .flat()
          .flatMap(({ value = 0, planned = 0, usual = 0 }) => [value, planned, usual]);
        expect(numbers.every((value) => Number.isFinite(value) && value >= 0)).toBe(true);
        if (week.view === 'run' || week.view === 'swim' || week.view === 'bike' || week.view === 'hyrox') {
          const days: readonly { done: Partial<Record<string, number>> }[] = week.days;
          expect(sumOf(days, ({ done }) => totalOf(done))).toBeCloseTo(week.headlines[0]?.[0]?.value ?? 0, 0);
        }
      }
    }),
    { seed: 7, numRuns: 12 },
  );
});
