import type { Block, Step } from '../../records';
import { METRES_PER, roundTo } from '../../units';
import { clamp, inTurn } from '../numbers';
import { byLevel, once, secondsOf, type Draft, type Recipe, type Setting } from './recipe';

const DRILLS = ['catch-up-drill', 'side-kick-drill', 'fingertip-drag-drill', 'sculling'];
const MOST_REPEATS = 30;

interface MainSet {
  name: string;
  zone: number;
  /** In the pool's own unit, by level. */
  repeat: readonly [number, number, number];
  restSec: number;
  /** The most of the workout that it may take. */
  share: number;
}

const AEROBIC: MainSet = { name: 'Aerobic', zone: 2, repeat: [100, 200, 300], restSec: 20, share: 1 };
const MAIN_SETS: Partial<Record<NonNullable<Recipe['style']>, MainSet>> = {
  long: { name: 'Endurance', zone: 2, repeat: [200, 400, 600], restSec: 30, share: 1 },
  technique: { name: 'Technique', zone: 2, repeat: [50, 100, 100], restSec: 20, share: 1 },
  recovery: { name: 'Recovery', zone: 1, repeat: [50, 100, 200], restSec: 30, share: 1 },
  tempo: { name: 'Steady', zone: 3, repeat: [50, 200, 300], restSec: 20, share: 0.4 },
  threshold: { name: 'CSS', zone: 4, repeat: [50, 100, 200], restSec: 15, share: 0.4 },
  intervals: { name: 'Speed', zone: 5, repeat: [25, 50, 50], restSec: 30, share: 0.25 },
};

export function writeSwim(recipe: Recipe, setting: Setting): Draft {
  const { pool, level } = setting;
  const { style, repeats, distanceM, isLight } = recipe;
  const unitM = METRES_PER[pool.unit];
  const swim = (length: number, zone: number, fields: Partial<Step> = {}): Step => ({
    kind: 'interval',
    exerciseId: 'freestyle',
    distanceM: roundTo(length * unitM, 3),
    zone,
    ...fields,
  });
  if (style === 'test') {
    return {
      title: 'CSS test',
      note: 'Two best efforts. Enter both times in Settings to set your swim zones.',
      blocks: [
        once(
          'Warm-up',
          swim(400, 1, { role: 'warmup' }),
          swim(50, 3, { role: 'warmup', sets: 4, restSec: 20 }),
        ),
        { ...once('400', swim(400, 5, { restSec: 300 })), score: 'time' },
        { ...once('200', swim(200, 5)), score: 'time' },
        once('Cool-down', swim(200, 1, { role: 'cooldown' })),
      ],
    };
  }

  // A distance is filled by the metre and a time by the second, with the same sets.
  const sizeOf = (steps: Step[]): number =>
    distanceM
      ? steps.reduce((sum, step) => sum + (step.distanceM ?? 0) * (step.sets ?? 1), 0)
      : secondsOf([once('', ...steps)], 'swim', setting);
  const total = distanceM ?? recipe.minutes * 60;
  const lapLength = Math.max(50, pool.length);
  const lapsIn = (size: number): number => Math.round(size / sizeOf([swim(lapLength, 1)]));

  const blocks: Block[] = [];
  const left = (): number => total - sizeOf(blocks.flatMap(({ steps }) => steps));
  const addSet = (name: string, step: Step, room: number): number => {
    const sets = Math.min(MOST_REPEATS, Math.floor(room / sizeOf([step])));
    if (sets > 0) blocks.push(once(name, { ...step, sets }));
    return sets;
  };

  const warmLaps = clamp(lapsIn(total * 0.13), 1, 8);
  blocks.push(
    once(
      'Warm-up',
      swim(lapLength, 1, {
        role: 'warmup',
        ...(level === 'beginner'
          ? { sets: warmLaps, restSec: 15 }
          : { distanceM: roundTo(warmLaps * lapLength * unitM, 3) }),
      }),
    ),
  );
  const drillCount = style === 'technique' ? 3 : 1;
  for (let index = 0; index < drillCount; index++) {
    const drill = swim(lapLength, 1, {
      exerciseId: inTurn(DRILLS, recipe.turn + recipe.stage + setting.variant + index),
      restSec: 20,
    });
    addSet('Drill', drill, Math.min(total * 0.16, 4 * sizeOf([drill])));
  }

  const main = (style && MAIN_SETS[style]) ?? AEROBIC;
  const coolSize = total * 0.07;
  const restSec = main.restSec + (level === 'beginner' ? 10 : 0);
  const room = Math.min(
    left() - coolSize,
    total * main.share * (isLight && main.share < 1 ? 0.6 : 1) * Math.min(1.1, 1 + 0.15 * setting.effort),
  );
  const usual = byLevel(level, main.repeat) * (main.zone === 2 && recipe.stage >= 6 ? 2 : 1);
  const length = repeats?.distanceM
    ? repeats.distanceM
    : ([usual, 200, 100, 50].find(
        (option) => option <= usual && 2 * sizeOf([swim(option, main.zone, { restSec })]) <= room,
      ) ?? Math.min(usual, 50));
  const repeat = swim(length, main.zone, { restSec });
  const sets = repeats ? repeats.count : addSet(main.name, repeat, room);
  if (repeats)
    blocks.push(
      once(main.name, {
        ...repeat,
        sets,
        ...(repeats.recoverySec && { restSec: repeats.recoverySec, everySec: undefined }),
      }),
    );

  if (!repeats || setting.brief.minutes) {
    for (const filler of [byLevel(level, AEROBIC.repeat), 100]) {
      addSet('Easy', swim(filler, 2, { restSec: 20 }), left() - coolSize);
    }
  }
  const coolLaps = repeats && !setting.brief.minutes ? 4 : lapsIn(left());
  if (coolLaps > 0) blocks.push(once('Cool-down', swim(coolLaps * lapLength, 1, { role: 'cooldown' })));
  return {
    title: `${main.name} swim${sets > 1 && style !== 'technique' ? ` ${sets} × ${length}` : ''}`,
    note:
      main.zone > 2
        ? 'Hold the same pace on every repeat.'
        : 'Long, relaxed strokes. Rest longer if your form fades.',
    blocks,
  };
}
