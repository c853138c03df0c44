import type { Block, Step, Target } from '../../records';
import { formatDistance, formatDuration } from '../../units';
import { clamp } from '../numbers';
import { byLevel, once, secondsOf, type Draft, type Recipe, type Setting } from './recipe';

interface HardSet {
  name: string;
  zone: number;
  /** Longest first. The longest that gives `fewestRepeats` is used. */
  repeatSec: number[];
  fewestRepeats: number;
  recoverySec: (repeatSec: number) => number;
  /** Minutes of work to start from, by level. A plan builds to 160% of it. */
  workMin: readonly [number, number, number];
  pctFtp: [number, number];
  note: string;
}

const HARD_SETS = {
  tempo: {
    name: 'Tempo',
    zone: 3,
    repeatSec: [1200, 900, 720, 600, 480, 360, 300, 180, 120],
    fewestRepeats: 2,
    recoverySec: (sec) => (sec > 300 ? 120 : 60),
    workMin: [10, 20, 30],
    pctFtp: [86, 92],
    note: 'Comfortably hard: you can speak in short phrases.',
  },
  threshold: {
    name: 'Threshold',
    zone: 4,
    repeatSec: [600, 480, 360, 300, 240, 180, 120, 60],
    fewestRepeats: 3,
    recoverySec: (sec) => (sec > 300 ? 120 : sec > 120 ? 90 : 60),
    workMin: [9, 16, 22],
    pctFtp: [95, 102],
    note: 'Hard but even. The last repeat should be as fast as the first.',
  },
  intervals: {
    name: 'Intervals',
    zone: 5,
    repeatSec: [180, 120, 90, 60, 30],
    fewestRepeats: 5,
    recoverySec: (sec) => clamp(sec, 60, 150),
    workMin: [6, 11, 15],
    pctFtp: [108, 118],
    note: 'Fast and controlled, not a sprint. Stop with one repeat left in you.',
  },
  hills: {
    name: 'Hills',
    zone: 4,
    repeatSec: [90, 60, 45, 30],
    fewestRepeats: 6,
    recoverySec: (sec) => 2 * sec,
    workMin: [3, 6, 9],
    pctFtp: [98, 105],
    note: 'Strong up a moderate hill, very easy on the way down.',
  },
} satisfies Record<string, HardSet>;

/** Legs take more time at an effort on a bike than on foot. */
const BIKE_WORK_FACTOR = 1.5;
const MOST_WORK_SHARE = 0.45;
const MOST_REPEATS = 12;

/** Seconds of running, then of walking. Past the last rung the run is unbroken. */
const RUN_WALK_LADDER = [
  [60, 120],
  [90, 90],
  [120, 90],
  [180, 90],
  [300, 120],
  [480, 120],
  [720, 120],
  [1200, 120],
  [1500, 120],
  [1800, 120],
] as const;
export const RUN_WALK_RUNGS = RUN_WALK_LADDER.length;

const timed = (durationSec: number, zone: number, fields: Partial<Step> = {}): Step => ({
  kind: 'interval',
  durationSec,
  zone,
  ...fields,
});
const nounOf = ({ sport }: Recipe): string => (sport === 'run' ? 'run' : 'ride');

function edgesSec(minutes: number): [warmUp: number, coolDown: number] {
  return [60 * clamp(Math.round(minutes * 0.25), 3, 12), 60 * clamp(Math.round(minutes * 0.12), 1, 10)];
}

/** A warm-up, the main set, and easy time to make up the length. */
function around(main: Block[], recipe: Recipe, setting: Setting): Block[] {
  const [warmSec, coolSec] = edgesSec(recipe.minutes);
  const spareSec = Math.max(
    0,
    recipe.minutes * 60 - warmSec - coolSec - secondsOf(main, recipe.sport, setting),
  );
  const easySec = spareSec >= 300 ? 60 * Math.floor(spareSec / 60) : 0;
  return [
    once('Warm-up', timed(warmSec, 2, { role: 'warmup' })),
    ...main,
    ...(easySec ? [once('Easy', timed(easySec, 2))] : []),
    once('Cool-down', timed(coolSec + 30 * Math.round((spareSec - easySec) / 30), 1, { role: 'cooldown' })),
  ];
}

function hardWorkout(set: HardSet, recipe: Recipe, setting: Setting): Draft {
  const { sport, minutes, stage, isLight, racePaceSecPerKm, repeats } = recipe;
  const [warmSec, coolSec] = edgesSec(minutes);
  const growth = Math.min(1.6, 1 + 0.08 * stage) * (isLight ? 0.6 : 1) * (1 + 0.2 * setting.effort);
  const wantedSec =
    60 * byLevel(setting.level, set.workMin) * growth * (sport === 'bike' ? BIKE_WORK_FACTOR : 1);
  const workSec = Math.min(wantedSec, minutes * 60 * MOST_WORK_SHARE);
  const countOf = (sec: number): number =>
    Math.min(
      MOST_REPEATS,
      Math.floor(workSec / sec + 0.25),
      Math.floor((minutes * 60 - warmSec - coolSec) / (sec + set.recoverySec(sec))),
    );
  const fitting = set.repeatSec.filter((sec) => countOf(sec) >= set.fewestRepeats);
  const repeatSec =
    repeats?.durationSec ??
    fitting[setting.variant % Math.min(2, fitting.length)] ??
    Math.min(...set.repeatSec);
  const count = repeats?.count ?? Math.max(1, countOf(repeatSec));

  const targets: Target[] = [];
  if (sport === 'bike') targets.push({ metric: 'pctFtp', low: set.pctFtp[0], high: set.pctFtp[1] });
  if (racePaceSecPerKm)
    targets.push({ metric: 'paceSecPerKm', low: racePaceSecPerKm - 3, high: racePaceSecPerKm + 3 });
  const amount = repeats?.distanceM ? { distanceM: repeats.distanceM } : { durationSec: repeatSec };
  const work: Step = { kind: 'interval', ...amount, zone: set.zone, ...(targets.length > 0 && { targets }) };
  const recoverySec = set.recoverySec(30 * Math.round(secondsOf([once('', work)], sport, setting) / 30));
  const main: Block = {
    name: set.name,
    repeats: count,
    steps: [work, timed(repeats?.recoverySec ?? Math.max(30, recoverySec), 1, { role: 'recovery' })],
  };

  // Named repeats set the length themselves, unless a time was named as well.
  const ownMin = Math.max(Math.ceil(secondsOf([main], sport, setting) / 60) + 20, 48);
  const sized = repeats && !setting.brief.minutes ? { ...recipe, minutes: ownMin } : recipe;
  const each = repeats?.distanceM ? formatDistance(repeats.distanceM) : formatDuration(repeatSec);
  const name = racePaceSecPerKm ? 'Race pace' : sport === 'bike' && set.zone === 3 ? 'Sweet spot' : set.name;
  return { title: `${name} ${count} × ${each}`, blocks: around([main], sized, setting), note: set.note };
}

function runWalk(recipe: Recipe, rung: number): Draft {
  const totalSec = recipe.minutes * 60;
  const warmSec = recipe.minutes >= 20 ? 300 : 120;
  const roomSec = Math.min(totalSec - warmSec - 60, 1200 + 180 * rung + (recipe.style === 'long' ? 480 : 0));
  const [runSec, walkSec] =
    RUN_WALK_LADDER.slice(0, rung + 1).findLast(
      ([run, walk]) => (run > 720 ? run : 2 * run + walk) <= roomSec - walk + 60,
    ) ?? RUN_WALK_LADDER[0];
  const repeats = Math.max(1, Math.floor((roomSec + 60) / (runSec + walkSec)));
  const leftSec = totalSec - warmSec - repeats * (runSec + walkSec);
  // Once the runs are long, what is left over holds a shorter one.
  const extraSec =
    runSec >= 720 && leftSec >= 480 ? 60 * Math.floor(Math.min(runSec / 2, leftSec - 180) / 60) : 0;
  const lastWalkSec = leftSec - extraSec;
  return {
    title:
      repeats > 1
        ? `Run-walk ${repeats} × ${formatDuration(runSec)}`
        : `Run ${formatDuration(runSec)} without stopping`,
    note: 'Run slowly enough to talk. If it feels too much, repeat the week before moving on.',
    blocks: [
      once('Warm-up', timed(warmSec, 1, { role: 'warmup', note: 'Brisk walk' })),
      {
        name: 'Run and walk',
        repeats,
        steps: [
          timed(runSec, 2, { note: 'Easy run' }),
          timed(walkSec, 1, { role: 'recovery', note: 'Walk' }),
        ],
      },
      ...(extraSec ? [once('Last run', timed(extraSec, 2, { note: 'Easy run' }))] : []),
      ...(lastWalkSec > 0
        ? [once('Cool-down', timed(lastWalkSec, 1, { role: 'cooldown', note: 'Walk' }))]
        : []),
    ],
  };
}

function steadyWorkout(recipe: Recipe, setting: Setting): Draft {
  const { sport, style, minutes, distanceM } = recipe;
  const name = style === 'recovery' ? 'Recovery' : style === 'long' ? 'Long' : 'Easy';
  const zone = style === 'recovery' ? 1 : 2;
  const fuel = minutes > 75 ? ' Take water, and eat 30 to 60 g of carbohydrate an hour.' : '';
  const note = `Easy enough to talk in full sentences${sport === 'run' && style === 'long' ? '; walk breaks are fine' : ''}.${fuel}`;
  if (distanceM) {
    const title = `${name} ${formatDistance(distanceM, setting.athlete)} ${nounOf(recipe)}`;
    return { title, note, blocks: [once(name, { kind: 'interval', distanceM, zone })] };
  }
  const hasStrides = sport === 'run' && style === 'technique' && minutes >= 20;
  const strides: Block = {
    name: 'Strides',
    repeats: 4,
    steps: [timed(20, 4, { note: 'Quick and relaxed, not a sprint' }), timed(70, 1, { role: 'recovery' })],
  };
  const edgeSec = minutes >= 25 && zone === 2 ? 300 : 0;
  return {
    title: hasStrides ? 'Easy run with strides' : `${name} ${nounOf(recipe)}`,
    note,
    blocks: [
      ...(edgeSec ? [once('Warm-up', timed(edgeSec, 1, { role: 'warmup' }))] : []),
      once(name, timed(minutes * 60 - edgeSec - (hasStrides ? 360 : 0), zone)),
      ...(hasStrides ? [strides] : []),
    ],
  };
}

function thresholdTest(recipe: Recipe, setting: Setting): Draft {
  const isRun = recipe.sport === 'run';
  return {
    title: isRun ? '30-minute threshold test' : '20-minute FTP test',
    note: `The hardest even effort that you can hold. ${isRun ? 'Your average pace over the last 20 minutes is your threshold pace' : 'Your FTP is 95% of your average power'}; enter it in Settings.`,
    blocks: around([once('Test', timed(isRun ? 1800 : 1200, 4))], recipe, setting),
  };
}

export function writeRunOrRide(recipe: Recipe, setting: Setting): Draft {
  const { style, runWalkRung, sport, distanceM, minutes } = recipe;
  if (style === 'test' && minutes >= 45) return thresholdTest(recipe, setting);
  if (style === 'tempo' || style === 'threshold' || style === 'intervals' || style === 'hills') {
    return hardWorkout(HARD_SETS[style], recipe, setting);
  }
  const walks = sport === 'run' && runWalkRung !== undefined && runWalkRung < RUN_WALK_RUNGS && !distanceM;
  return walks ? runWalk(recipe, runWalkRung) : steadyWorkout(recipe, setting);
}

export function writeBrick({ minutes, style }: Recipe): Draft {
  const transitionMin = minutes >= 30 ? 3 : 1;
  const runMin = clamp(Math.round(minutes / 25) * 5, 3, 30);
  const rideMin = minutes - transitionMin - runMin;
  const pushMin = style === 'tempo' && rideMin >= 30 ? Math.round(rideMin / 20) * 5 : 0;
  const ride = (min: number, zone: number): Step => timed(min * 60, zone, { sport: 'bike' });
  return {
    title: 'Brick: ride, then run',
    note: 'Change shoes and go. Heavy legs are normal at first, so take short, quick steps.',
    blocks: [
      once('Ride', ride(rideMin - pushMin, 2), ...(pushMin ? [ride(pushMin, 3)] : [])),
      once('Transition', {
        kind: 'interval',
        role: 'transition',
        durationSec: transitionMin * 60,
        note: 'T2',
      }),
      once('Run', timed(runMin * 60, 2, { sport: 'run' })),
    ],
  };
}
