import { describe, expect, it } from 'vitest';
import { KNOWN_WORKOUTS } from '../fixtures';
import { SPORTS, workoutSchema } from '../records';
import { formatLoad, loadUnitOf } from '../units';
import { unrollWorkout, workoutTotals } from '../workout';
import { STARTER_WORKOUTS, startersFor } from '.';
import { readStarter, readStarters, STARTER_TEXTS } from './read-starters';

describe('starter workouts', () => {
  const asWritten = readStarters();

  it.each(SPORTS)('has at least eight for %s, all read whole, with a benchmark among them', (sport) => {
    const own = STARTER_WORKOUTS.filter((workout) => workout.sport === sport);
    expect(own.length).toBeGreaterThanOrEqual(8);
    expect(own.some(({ benchmarkId }) => benchmarkId)).toBe(true);
    expect(STARTER_TEXTS[sport].flatMap((text) => readStarter(text, sport).problems)).toEqual([]);
    for (const workout of own) expect(workoutSchema.safeParse(workout).error).toBeUndefined();
  });

  it('swims the same lengths in a yard pool for someone in imperial units', () => {
    const swims = (units: 'metric' | 'imperial') =>
      startersFor(units).filter(({ sport }) => sport === 'swim');
    expect(swims('imperial').map((swim) => [swim.pool?.unit, workoutTotals(swim).lengths])).toEqual(
      swims('metric').map((swim) => ['yd', workoutTotals(swim).lengths]),
    );
  });

  it.each([
    ['Fran', '43 kg/29 kg', '95 lb/65 lb'],
    ['Helen', '24 kg/16 kg', '53 lb/35 lb'],
    ['Grace', '61 kg/43 kg', '135 lb/95 lb'],
    ['Diane', '102 kg/70 kg', '225 lb/155 lb'],
    ['Jackie', '20 kg/15 kg', '45 lb/35 lb'],
    ['DT', '70 kg/48 kg', '155 lb/105 lb'],
  ])('loads %s with %s or %s, whoever scheduled it', (title, metric, imperial) => {
    const UNITS = ['metric', 'imperial'] as const;
    for (const starter of UNITS.flatMap(startersFor).filter((one) => one.title === title)) {
      const shown = UNITS.map((units) =>
        (['men', 'women'] as const).map((division) => {
          const { step } = unrollWorkout(starter, { units, division }).find((one) => one.step.loadKg);
          return formatLoad(step.loadKg, step.loadUnit ?? loadUnitOf(units));
        }),
      );
      expect(shown.map((pair) => pair.join('/').replace(/\s/g, ' '))).toEqual([metric, imperial]);
    }
  });

  it('writes every Rx in the athlete’s own unit, HYROX race loads aside', () => {
    const unitsOf = (units: 'metric' | 'imperial') =>
      startersFor(units)
        .flatMap(({ blocks }) => blocks.flatMap(({ steps }) => steps))
        .filter(({ loadKgBy }) => loadKgBy && !loadKgBy.menPro)
        .map(({ loadUnit = 'kg' }) => loadUnit);
    expect(new Set(unitsOf('metric'))).toEqual(new Set(['kg']));
    expect(new Set(unitsOf('imperial'))).toEqual(new Set(['lb']));
  });

  it('ships what the texts say (vitest’s `--update` writes the file again)', async () => {
    const lines = asWritten.map((workout) => JSON.stringify(workout));
    await expect(`[\n${lines.join(',\n')}\n]\n`).toMatchFileSnapshot('starters.generated.json');
  });

  it('gives each its own id', () => {
    expect(new Set(STARTER_WORKOUTS.map(({ id }) => id)).size).toBe(STARTER_WORKOUTS.length);
  });

  it.each(KNOWN_WORKOUTS.filter(({ template }) => template.benchmarkId))(
    'states $template.benchmarkId with its known totals',
    ({ template, totals }) => {
      const starter = asWritten.find(({ benchmarkId }) => benchmarkId === template.benchmarkId);
      expect(starter && workoutTotals(starter)).toMatchObject(totals);
    },
  );
});
