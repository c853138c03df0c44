import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sessionOn, setOf } from '../fixtures';
import type { BlockResult, Measurement } from '../records';
import { loadToKg } from '../units';
import {
  bestsOf,
  bodyweightKgOn,
  compareScores,
  estimatedMaxKg,
  markKey,
  recordOfScore,
  recordOfSet,
  recordsOfSession,
} from '.';
import { marksOfSet } from './lifts';

const gym = (date: string, ...setsLogged: ReturnType<typeof setOf>[]) =>
  sessionOn(date, 'gym', { setsLogged });
const timed = (timeSec: number, fields: Partial<BlockResult> = {}): BlockResult => ({
  blockIndex: 0,
  score: 'time',
  timeSec,
  rx: true,
  ...fields,
});

describe('estimated max', () => {
  it('follows Epley, and one rep is the load itself', () => {
    expect(estimatedMaxKg(setOf('back-squat', 5, 100))).toBeCloseTo(116.67, 2);
    expect(estimatedMaxKg(setOf('back-squat', 1, 100))).toBe(100);
  });

  it('ignores long sets, warm-ups, scored blocks and what a watch could not identify', () => {
    expect(estimatedMaxKg(setOf('back-squat', 11, 100))).toBeUndefined();
    expect(estimatedMaxKg(setOf('back-squat', 5, 100, { role: 'warmup' }))).toBeUndefined();
    expect(estimatedMaxKg(setOf('back-squat', 5, 100, { scored: true }))).toBeUndefined();
    expect(marksOfSet(setOf('back-squat', 5, 100, { unidentified: true }))).toEqual([]);
  });

  it('adds the bodyweight of that day to a chin-up, and guesses none', () => {
    const weight = (date: string, value: number, unit: string) =>
      ({ type: 'weight', date, value, unit }) as Measurement;
    const weights = [weight('2025-03-01', 80, 'kg'), weight('2025-01-01', 200, 'lb')];
    expect(bodyweightKgOn('2025-02-28', weights)).toBeCloseTo(90.72, 2);
    expect(estimatedMaxKg(setOf('chin-up', 6, 10), bodyweightKgOn('2025-03-01', weights))).toBeCloseTo(108);
    expect(estimatedMaxKg(setOf('chin-up', 6, 10))).toBeUndefined();
  });
});

describe('records', () => {
  const bests = bestsOf([gym('2025-01-06', setOf('back-squat', 5, 100), setOf('dip', 8, -25))]);

  it('case 10: 22.5 kg of help beats 25, and 27.5 does not', () => {
    expect(recordOfSet(setOf('dip', 8, -22.5), bests)?.mark).toMatchObject({
      kind: 'heaviest',
      value: -22.5,
    });
    expect(recordOfSet(setOf('dip', 8, -27.5), bests)).toBeUndefined();
  });

  it('cheers neither a first attempt, a tie, nor the same new best twice', () => {
    const set = setOf('back-squat', 6, 100);
    expect(recordOfSet(set, bests)?.mark.kind).toBe('estimatedMax');
    expect(recordOfSet(set, bests, { earlierSets: [set] })).toBeUndefined();
    expect(recordOfSet(setOf('back-squat', 5, 100), bests)).toBeUndefined();
    expect(recordOfSet(setOf('deadlift', 5, 200), bests)).toBeUndefined();
  });

  it('does not take the rounding of pounds for a gain', () => {
    const inPounds = bestsOf([gym('2025-01-06', setOf('bench-press', 5, 61.23))]);
    expect(recordOfSet(setOf('bench-press', 5, loadToKg(135, 'lb')), inPounds)).toBeUndefined();
  });

  it('judges a Session against what came before it, whatever the order of the history', () => {
    const runs = [1500, 1440, 1380].map((durationSec, day) =>
      sessionOn(`2025-01-0${day + 1}`, 'run', { distanceM: 5000, durationSec }),
    );
    fc.assert(
      fc.property(fc.shuffledSubarray(runs, { minLength: 3 }), (history) => {
        expect(
          runs.map((run) => recordsOfSession(run, history).map(({ previous }) => previous.value)),
        ).toEqual([[], [1500], [1440]]);
      }),
      { seed: 7, numRuns: 10 },
    );
  });

  it('counts a station only at race volume and race load', () => {
    const push = (distanceM: number, loadKg: number, durationSec: number) =>
      setOf('sled-push', 0, loadKg, { distanceM, durationSec });
    const session = sessionOn('2025-01-06', 'hyrox', {
      setsLogged: [push(50, 152, 190), push(25, 152, 70), push(50, 102, 120)],
    });
    expect(bestsOf([session], { division: 'men' }).get(markKey('station', 'sled-push'))?.value).toBe(190);
  });
});

describe('benchmark scores', () => {
  it('puts Rx above scaled, and any finisher above a capped score', () => {
    const board = [timed(300), timed(599), timed(600, { capped: true, reps: 80 }), timed(200, { rx: false })];
    expect([...board].reverse().sort(compareScores)).toEqual(board);
  });

  it('compares only within one scaling', () => {
    const bests = bestsOf([
      sessionOn('2025-01-06', 'crossfit', { benchmarkId: 'fran', results: [timed(300)] }),
    ]);
    expect(recordOfScore('fran', timed(290), bests)?.previous.result?.timeSec).toBe(300);
    expect(recordOfScore('fran', timed(200, { rx: false }), bests)).toBeUndefined();
  });
});
