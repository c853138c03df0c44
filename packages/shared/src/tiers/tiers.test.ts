import { describe, expect, it } from 'vitest';
import { productsAt, termAt, tierAllows, tierAt } from '.';

const expiresAt = '2026-03-10T12:00:00.000Z';
const endMs = Date.parse(expiresAt);
const DAY_MS = 86_400_000;

describe('tiers', () => {
  it('keeps devices, recovery, adaptation and insights for Pro, and nothing else', () => {
    for (const feature of ['deviceSync', 'recovery', 'adaptation', 'insights'] as const) {
      expect([tierAllows('free', feature), tierAllows('pro', feature)]).toEqual([false, true]);
    }
    for (const feature of ['building', 'training', 'sportViews', 'coaching', 'importExport'] as const) {
      expect(tierAllows('free', feature)).toBe(true);
    }
  });

  it('ends a trial at its instant, with no grace', () => {
    expect(tierAt({ state: 'trial', expiresAt }, endMs - 1)).toBe('pro');
    expect(tierAt({ state: 'trial', expiresAt }, endMs)).toBe('free');
    expect(tierAt(undefined, endMs)).toBe('free');
  });

  it('gives a paid period three days of grace', () => {
    const paid = { state: 'active', expiresAt } as const;
    expect(termAt(paid, endMs)).toEqual({ state: 'grace', expiresAt: '2026-03-13T12:00:00.000Z' });
    expect(tierAt(paid, endMs + 3 * DAY_MS - 1)).toBe('pro');
    expect(tierAt(paid, endMs + 3 * DAY_MS)).toBe('free');
  });

  it('prices a year at ten months, which saves 17%', () => {
    const products = productsAt({ athlete: 9.99, coach: 24.99 }, 'USD');
    expect(products.map(({ id, price, savingPct }) => [id, price, savingPct])).toEqual([
      ['athlete_monthly', 9.99, 0],
      ['athlete_yearly', 99.9, 17],
      ['coach_monthly', 24.99, 0],
      ['coach_yearly', 249.9, 17],
    ]);
  });
});
