import { describe, expect, it } from 'vitest';
import { KNOWN_WORKOUTS } from '../fixtures';
import { SPORTS, workoutSchema } from '../records';
import { workoutTotals } from '../workout';
import { STARTER_WORKOUTS, startersFor } from '.';
import { readStarter, readStarters, STARTER_TEXTS } from './read-starters';

describe('starter workouts', () => {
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

  it('ships what the texts say (vitest’s `--update` writes the file again)', async () => {
    const lines = readStarters().map((workout) => JSON.stringify(workout));
    await expect(`[\n${lines.join(',\n')}\n]\n`).toMatchFileSnapshot('starters.generated.json');
  });

  it('gives each its own id', () => {
    expect(new Set(STARTER_WORKOUTS.map(({ id }) => id)).size).toBe(STARTER_WORKOUTS.length);
  });

  it.each(KNOWN_WORKOUTS.filter(({ template }) => template.benchmarkId))(
    'states $template.benchmarkId with its known totals',
    ({ template, totals }) => {
      const starter = STARTER_WORKOUTS.find(({ benchmarkId }) => benchmarkId === template.benchmarkId);
      expect(starter && workoutTotals(starter)).toMatchObject(totals);
    },
  );
});
