import type { Block, Step } from '../../records';
import { HYROX_STATIONS, type HyroxStation } from '../../workout';
import { inTurn, nearestFive } from '../numbers';
import { mainPartSec, withBookends } from './bookends';
import { byLevel, once, secondsOf, type Draft, type Recipe, type Setting } from './recipe';

/** What trains a station without its equipment, with the reps that stand for the whole of it. */
const STAND_INS: Record<string, readonly (readonly [exerciseId: string, reps: number])[]> = {
  'ski-erg': [
    ['ball-slam', 60],
    ['kettlebell-swing', 60],
    ['dumbbell-snatch', 50],
    ['mountain-climber', 100],
  ],
  'sled-push': [
    ['dumbbell-step-up', 24],
    ['goblet-squat', 40],
    ['dumbbell-squat', 40],
    ['air-squat', 60],
    ['glute-bridge', 60],
  ],
  'sled-pull': [
    ['bent-over-dumbbell-row', 50],
    ['kettlebell-row', 24],
    ['ring-row', 40],
    ['superman', 40],
  ],
  'burpee-broad-jump': [['inchworm', 24]],
  'row-erg': [
    ['kettlebell-swing', 60],
    ['dumbbell-romanian-deadlift', 50],
    ['burpee', 40],
    ['mountain-climber', 100],
  ],
  'farmers-carry': [
    ['dumbbell-shrug', 50],
    ['dead-bug', 40],
  ],
  'sandbag-lunge': [
    ['dumbbell-lunge', 80],
    ['lunge', 100],
    ['glute-bridge', 60],
  ],
  'wall-ball': [
    ['dumbbell-thruster', 60],
    ['goblet-squat', 60],
    ['jump-squat', 60],
    ['air-squat', 80],
    ['sit-up', 60],
  ],
};
const LEARNING_LOAD_SHARE = 0.7;

function stationStep(
  { exerciseId, distanceM, reps, loadKgBy }: HyroxStation,
  share: number,
  loadShare: number,
): Step {
  const amount = distanceM
    ? {
        distanceM: Math.max(
          12.5,
          distanceM === 50 ? 12.5 * Math.round(4 * share) : nearestFive(distanceM * share),
        ),
      }
    : { reps: nearestFive((reps ?? 0) * share) };
  if (!loadKgBy) return { kind: 'exercise', exerciseId, ...amount };
  const loads = Object.entries(loadKgBy).map(([division, kg]) => [
    division,
    loadShare === 1 ? kg : kg > 50 ? nearestFive(kg * loadShare) : Math.round(kg * loadShare),
  ]);
  return { kind: 'exercise', exerciseId, ...amount, loadKgBy: Object.fromEntries(loads) };
}

function trainingStation(station: HyroxStation, share: number, loadShare: number, setting: Setting): Step {
  if (setting.canUse(station.exerciseId)) return stationStep(station, share, loadShare);
  const [exerciseId = 'dead-bug', reps = 40] =
    STAND_INS[station.exerciseId]?.find(([id]) => setting.canUse(id)) ?? [];
  return { kind: 'exercise', exerciseId, reps: Math.max(4, 2 * Math.round((reps * share) / 2)) };
}

const run = (distanceM: number, zone: number): Step => ({ kind: 'interval', sport: 'run', distanceM, zone });

export const hyroxRace = (): Block => ({
  ...once('Race', ...HYROX_STATIONS.flatMap((station) => [run(1000, 4), stationStep(station, 1, 1)])),
  score: 'time',
});

export function writeHyrox(recipe: Recipe, setting: Setting): Draft {
  const { minutes, stage, isLight, style } = recipe;
  const isEasy = style === 'easy' || style === 'recovery';
  const hasRuns = setting.canRun && style !== 'stations' && !isEasy;
  const loadShare = isEasy || (setting.level === 'beginner' && stage < 4) ? LEARNING_LOAD_SHARE : 1;
  const fits = (blocks: Block[]): boolean => secondsOf(blocks, 'hyrox', setting) <= mainPartSec(minutes);
  const loadNote = setting.athlete.division ? '' : ' Set your division in Settings to see its loads.';

  if (style === 'simulation' && hasRuns) {
    for (const [share, name] of [
      [1, 'Full'],
      [0.75, 'Three-quarter'],
      [0.5, 'Half'],
      [0.25, 'Quarter'],
    ] as const) {
      const steps = HYROX_STATIONS.flatMap((station) => [
        run(1000 * share, 4),
        trainingStation(station, share, loadShare, setting),
      ]);
      const blocks: Block[] = [{ ...once('Simulation', ...steps), score: 'time' }];
      if (fits(blocks)) {
        return {
          title: `${name} HYROX simulation`,
          blocks: withBookends(blocks, recipe, setting),
          note: `Race order, no rest. Run the first two slower than you want to.${loadNote}`,
        };
      }
    }
  }

  const rank = byLevel(setting.level, [0, 1, 2]) + Math.floor(stage / 3) + setting.effort - (isLight ? 2 : 0);
  const share = minutes <= 25 || rank < 1 || isEasy ? 0.25 : rank < 4 ? 0.5 : 0.75;
  const runM = minutes <= 15 ? 200 : minutes <= 25 || rank < 1 ? 400 : rank < 2 ? 600 : rank < 3 ? 800 : 1000;
  // Each week starts further along the race order, so that a short workout still meets every station in time.
  const first = 3 * (stage + recipe.turn + setting.variant);
  const blocks: Block[] = [];
  for (let index = 0; index < HYROX_STATIONS.length; index++) {
    const station = trainingStation(inTurn(HYROX_STATIONS, first + index), share, loadShare, setting);
    const restSec = minutes <= 15 ? 30 : byLevel(setting.level, [90, 60, 45]);
    const next = hasRuns
      ? once(`Round ${blocks.length + 1}`, run(runM, rank >= 3 ? 4 : 3), { ...station, restSec })
      : once(`Station ${blocks.length + 1}`, {
          ...station,
          sets: minutes >= 35 ? 2 : 1,
          restSec,
          targets: [{ metric: 'rpe', low: isEasy ? 5 : 7 }],
        });
    if (fits([...blocks, next])) blocks.push(next);
  }
  return {
    title: hasRuns
      ? `Run and stations × ${blocks.length}`
      : isEasy
        ? 'Station technique'
        : 'Station intervals',
    blocks: withBookends(blocks, recipe, setting),
    note: `${hasRuns ? 'Keep every run at the same pace, however the station felt.' : 'Find a rhythm that you could keep in the race.'}${loadNote}`,
  };
}
