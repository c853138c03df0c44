import { describe, expect, it } from 'vitest';
import { knownWorkout } from '../fixtures';
import type { Block, Sport } from '../records';
import { workoutTotals } from '../workout';
import {
  formatBlocks,
  NOTATION_EXAMPLES,
  NotationMemory,
  parseWorkout,
  type NotationOptions,
  type NotationProblem,
} from '.';
import spellings from './spellings.json';

function blocksOf(text: string, sport: Sport, options: Partial<NotationOptions> = {}): Block[] {
  const { template, problems } = parseWorkout(text, { sport, ...options });
  expect(problems).toEqual([]);
  return template.blocks;
}
const problemsOf = (text: string, sport: Sport = 'run'): NotationProblem[] =>
  parseWorkout(text, { sport }).problems;

describe('the notation', () => {
  it.each([
    ['R1', 0, '5x(400m z4, 90s rest)'],
    ['R3', 1, '3x(4x(400m z5, 200m jog), 400m jog)'],
    ['B2', 1, '2x20min @88-94% ftp, 5min easy between'],
    ['S2', 1, '10x100yd @css on 1:40'],
    ['C2', 0, 'Cindy: AMRAP 20: 5 pull-ups, 10 push-ups, 15 air squats'],
    ['F3', 0, 'EMOM 20: 15 kettlebell swings 24kg / 10 burpees'],
    ['F1', 0, 'Tabata air squats'],
    ['F4', 0, 'Ladder: death by burpees'],
    ['T1', 0, 'Brick: bike 90min z2, T2, run 20min z3'],
  ])('reads block %s.%i from “%s”', (id, index, text) => {
    const { sport, blocks } = knownWorkout(id);
    for (const spelling of [text, text.replaceAll('x', '×'), text.replace(/[(),@]/g, ' $& ')])
      expect(blocksOf(spelling, sport)).toEqual([blocks[index]]);
    expect(blocksOf(text.toUpperCase(), sport)).toEqual([{ ...blocks[index], name: expect.any(String) }]);
  });

  it('reads lifts', () => {
    expect(
      blocksOf('Back squat 5x5 @102,5kg rest 3min\nBench press 3x8-12 @70% rir 2', 'gym')[0]?.steps,
    ).toEqual([
      { kind: 'exercise', exerciseId: 'back-squat', sets: 5, reps: 5, loadKg: 102.5, restSec: 180 },
      {
        kind: 'exercise',
        exerciseId: 'bench-press',
        sets: 3,
        reps: 8,
        repsMax: 12,
        targets: [
          { metric: 'pct1rm', low: 70 },
          { metric: 'rir', low: 2 },
        ],
      },
    ]);
  });

  it('reads Fran with both Rx loads in pounds', () => {
    const blocks = blocksOf('Fran: 21-15-9 for time, cap 10min: thrusters 95/65lb, pull-ups', 'crossfit');
    expect(blocks).toMatchObject(knownWorkout('C1').blocks);
    expect(blocks[0]?.steps[0]?.loadUnit).toBe('lb');
  });

  it('takes a yard pool from a set in yards', () => {
    const { template } = parseWorkout('10x100yd @css on 1:40', { sport: 'swim' });
    expect(workoutTotals(template)).toMatchObject({
      distanceM: { swim: 914.4 },
      lengths: 40,
      durationSec: 1000,
    });
  });

  it('reads a load, pace or pulse in the writer’s own terms', () => {
    const athlete = { units: 'imperial', maxHr: 200 } as const;
    expect(blocksOf('Squat 5x5 @135', 'gym', { athlete })[0]?.steps[0]?.loadKg).toBe(61.235);
    expect(blocksOf('Squat 5x5 20kg', 'gym', { athlete })[0]?.steps[0]?.loadUnit).toBe('kg');
    expect(
      blocksOf('5mi @8:00, 10min 140-150bpm', 'run', { athlete })[0]?.steps.map(({ targets }) => targets),
    ).toEqual([[{ metric: 'paceSecPerKm', low: 298.26 }], [{ metric: 'pctMaxHr', low: 70, high: 75 }]]);
  });

  it.each([
    ['bike', '2x20 SST', '2x20min @88-94% ftp'],
    ['bike', '3x15 sweet spot, 5 easy between', '3x15min @88-94% ftp, 5min easy between'],
    ['bike', '2x20 @ 95%, 20 easy', '2x20min @95%, 20min easy'],
    ['bike', '10 warm up, 5x3 vo2, 3 recovery', '10min warm up, 5x(3min z5, 3min recovery)'],
    ['bike', '10min of 30/30 @120%', '10x(30s @120%, 30s recovery)'],
    ['triathlon', 'Bike: 90 endurance', 'Bike: 90min z2'],
    ['triathlon', 'run 5x1k @ I', 'run 5x1km interval pace'],
    ['run', '5x1k @ I w/ 3min jog', '5x(1km interval pace, 3min jog)'],
    ['run', '8mi at M pace', '8mi marathon pace'],
    ['run', '6x3min z4 (1:1)', '6x(3min z4, 3min rest)'],
    ['gym', 'Bench 135x5', 'Bench 5 @135kg'],
    ['gym', 'Bench 135lb x 5 x 3', 'Bench 3x5 @135lb'],
    ['gym', 'Bench 225 x 5, 245 x 3 @8', 'Bench 5 @225kg, Bench 3 @245kg rpe 8'],
    ['gym', 'Squat\n20x10\n62.5x5 80x3', 'Squat 10 @20kg, Squat 5 @62.5kg, Squat 3 @80kg'],
    ['gym', 'Bench 135lb x 5, 5, 95x8', 'Bench 5 @135lb, Bench 5 @135lb, Bench 8 @95lb'],
    ['gym', 'Bench 100x5, 3x8', 'Bench 5 @100kg, Bench 3x8'],
    ['gym', 'Pull-up +25x5, 10 bw, Dip 3x8', 'Pull-up 5 @25kg, Pull-up 10, Dip 3x8'],
    ['gym', 'Squat 60x5, 102,5x5', 'Squat 5 @60kg, Squat 5 @102.5kg'],
    ['gym', 'Squat 100x5,5,110x3,112,5x1', 'Squat 5 @100kg, 5 @100kg, 3 @110kg, 1 @112.5kg'],
    ['gym', 'Squat 100kg x 5,80kg x 8', 'Squat 5 @100kg, Squat 8 @80kg'],
    ['gym', 'Bench bar x 10, 60x5, 80xAMRAP', 'Bench 10 @20kg, Bench 5 @60kg, Bench max @80kg'],
    ['gym', 'Bench 100x5, rest 2min, 90x8', 'Bench 5 @100kg, rest 2min, Bench 8 @90kg'],
    ['gym', 'Dips +7,5x8, BWx12', 'Dips 8 @7.5kg, Dips 12'],
    ['gym', 'Bench 80 3x5, Dips +10 3x8', 'Bench 3x5 @80kg, Dips 3x8 @10kg'],
    ['crossfit', 'Row 500x4, Ski 250x6, Row 95x10', 'Row 4x500m, Ski 6x250m, Barbell row 10 @95kg'],
    ['run', '400x8 z5', '8x400m z5'],
    ['swim', '100x4 free, 200,5x50 kick', '4x100m free, 200m, 5x50m kick'],
    ['bike', 'Warm-up: 15', 'Warm-up: 15min'],
  ] as const)('reads a %s “%s” as “%s”', (sport, typed, plain) => {
    expect(blocksOf(typed, sport)).toEqual(blocksOf(plain, sport));
  });

  it('writes many sets so that they are not taken for a load', () => {
    const text = 'Main: Dumbbell curl 12 sets of 8';
    expect(formatBlocks(parseWorkout(text, { sport: 'gym' }).template)).toBe(text);
  });

  it('case 8: 1,500m is 1,500 m', () => {
    expect(blocksOf('1,500m z3', 'run')[0]?.steps[0]?.distanceM).toBe(1500);
  });

  it('case 14: 5 x (400 m at 4:00 /km, 90 s rest) lasts 930 s', () => {
    const blocks = blocksOf('5 x (400 m at 4:00 /km, 90 s rest)', 'run');
    expect(workoutTotals({ sport: 'run', title: '', blocks }).durationSec).toBe(930);
  });

  it.each(spellings)('reads $written', ({ sport, written, plain }) => {
    expect(formatBlocks({ ...parseWorkout(written, { sport: sport as Sport }).template })).toBe(plain);
    expect(problemsOf(written, sport as Sport)).toEqual([]);
  });
});

it('reads the same with a memory as without, at every keystroke', () => {
  const memory = new NotationMemory();
  const exercises: [] = [];
  for (const { sport, written } of spellings) {
    for (let end = 1; end <= written.length; end += 4) {
      const [text, options] = [written.slice(0, end), { sport: sport as Sport, exercises }];
      expect(parseWorkout(text, { ...options, memory })).toEqual(parseWorkout(text, options));
    }
  }
});

it.each(Object.entries(NOTATION_EXAMPLES))('reads the examples for %s', (sport, examples) => {
  expect(problemsOf(examples.join('\n'), sport as Sport)).toEqual([]);
});

describe('what cannot be read', () => {
  it('is marked at its line with a repair, and the rest is kept', () => {
    const { template, problems } = parseWorkout('Bench 3x8\n\nBakc squat 5x5\nDips 3x10', { sport: 'gym' });
    expect(problems).toEqual([
      {
        line: 3,
        message: 'No exercise is called “Bakc squat”.',
        suggestion: 'Did you mean Back squat?',
        fixedLine: 'Back squat 5x5',
      },
    ]);
    expect(template.blocks.flatMap(({ steps }) => steps.map((step) => step.exerciseId))).toEqual([
      'bench-press',
      'dip',
    ]);
  });

  it.each([
    ['bike', '- 8m 105%', '8min 105%'],
    ['run', '6 x 800m @ 3:10', '6 x 800m in 3:10'],
    ['run', '1:30 long run', '1h30 long run'],
    ['gym', 'Dips 3x25, Curl 25x12', 'Dips 3x25, Curl 25kg x12'],
    ['triathlon', 'bike 60 z2, run 60 z3', 'bike 60 z2, run 60min z3'],
    ['run', '1060m z4, 60m easy', '1060m z4, 60min easy'],
    ['run', '5km @4:30, 800m @3:10', '5km @4:30, 800m in 3:10'],
  ] as const)('offers the likely reading of a %s “%s”', (sport, text, fixed) => {
    expect(problemsOf(text, sport)[0]?.fixedLine?.trim()).toBe(fixed);
    expect(problemsOf(fixed, sport)).toEqual([]);
  });

  it.each([
    ['bike', '10x30 vo2', /minutes, seconds/],
    ['bike', '6x8 sprints', /minutes, seconds/],
    ['bike', '8x(20 hard, 10 easy)', /minutes, seconds/],
    ['bike', '8x30s hard, 30 easy', /minutes, seconds/],
    ['bike', '200 endurance', /or a distance/],
    ['bike', '3 endurance', /hours or minutes/],
    ['run', '60 easy', /minutes or metres/],
    ['triathlon', 'bike 90 z2, run 120 z3', /minutes or metres/],
    ['gym', 'Curl 20x12', /sets or a load/],
    ['gym', 'DB bench 60s x 10', /a load, or reps/],
    ['bike', '2x20', /no unit/],
    ['bike', '2x20 SST rest 10', /rest of “10” has no unit/],
    ['bike', '2x(20 SST, 10 rest)', /rest of “10” has no unit/],
    ['gym', '100kg x 5', /names no exercise/],
    ['gym', 'Push-ups 100x5', /a load, or reps/],
    ['gym', 'Bench 5x135 rest 2min', /a load, or reps/],
    ['gym', 'Curl 10x12, 12.5x10', /sets or a load/],
    ['crossfit', 'Burpees 30/15 x 8', /reps or seconds/],
  ] as const)('does not guess at a %s “%s”', (sport, text, message) => {
    expect(problemsOf(text, sport)[0]?.message).toMatch(message);
  });

  it.each([
    ['51x(400m z4)', /1 to 50 repeats/],
    ['51x400m', /1 to 50 repeats/],
    ['13h z2', /1 s to 12 h/],
    ['0s z2', /1 s to 12 h/],
    ['400m z7', /zone from 1 to 5/],
    ['10 easy', /no unit/],
    ['20min @80%', /percentage/],
    ['4x400m rest 2m', /metres/],
    ['6 x 3m hard, 2m easy', /“m” is metres/],
    ['45m easy', /“m” is metres/],
    ['6 x 800m @ 3:10', /pace or the time of each repeat/],
    ['1:30 long run', /hours or minutes/],
    ['20min @ 250', /what 250 is/],
    ['2h endurance with 3x10min tempo', /not clear where/],
    ['8mi w/ 4mi @ LT', /not clear where/],
    ['6x3min z4, rest 2:1', /work or the rest first/],
    ['rest 1:1', /follows no work/],
    ['Curl 45x10', /sets or a load/],
    ['30/15', /how many times/],
    ['Bench 3x8 90s', /both reps and a time/],
    ['6x(800m z4', /never closed/],
    ['20min tempo but chat away', /Could not read/],
    ['EMOM 10: 5 burpees / 5 dips / 5 lunges', /whole number/],
    ['50x(50x(1min z4, 1min z3, 1min z2))', /5,000 steps/],
    ['A: 1min z2\n'.repeat(51), /50 blocks/],
    ['1min z2\n'.repeat(201), /200 steps/],
    ['2x('.repeat(1000) + '400m' + ')'.repeat(1000), /at most 4 deep/],
    [`2x${' '.repeat(99_000)}what`, /Could not read/],
    [`2x{1${','.repeat(99_000)}`, /6,000 characters/],
    ['400m z4, '.repeat(120_000), /100,000 characters/],
  ])('names the cause (%#)', (text, message) => {
    expect(problemsOf(text)[0]?.message).toMatch(message);
  });
});
