import type { Step } from '../../records';
import { once, type Draft, type Recipe, type Setting } from './recipe';

export const writeWalk = ({ minutes }: Recipe): Draft => ({
  title: 'Brisk walk',
  note: 'Fast enough to warm up, slow enough to talk.',
  blocks: [once('Walk', { kind: 'interval', durationSec: minutes * 60, zone: 1, note: 'Walk' })],
});

export function writeRow({ minutes }: Recipe, { effort }: Setting): Draft {
  const row = (min: number, zone: number, role?: Step['role']): Step => ({
    kind: 'interval',
    exerciseId: 'row-erg',
    durationSec: min * 60,
    zone,
    role,
  });
  const repeats = Math.max(1, Math.floor((minutes - 6) / 5));
  const edgeMin = (minutes - 5 * repeats) / 2;
  return {
    title: `Row ${repeats} × 4 min`,
    note: 'Legs, then body, then arms, at 20 to 24 strokes a minute.',
    blocks: [
      once('Warm-up', row(edgeMin, 1, 'warmup')),
      { name: 'Row', repeats, steps: [row(4, effort > 0 ? 3 : 2), row(1, 1, 'recovery')] },
      once('Cool-down', row(edgeMin, 1, 'cooldown')),
    ],
  };
}
