import type { Block, Sport, Step, Workout } from '../../records';
import { workoutTotals } from '../../workout';
import type { Style } from '../brief';
import type { Race } from '../races';
import { writeMobility } from './bookends';
import { writeRow, writeWalk } from './cardio';
import { writeCircuit } from './circuit';
import { writeCrossfit } from './crossfit';
import { hyroxRace, writeHyrox } from './hyrox';
import { once, type Draft, type Recipe, type Setting } from './recipe';
import { writeBrick, writeRunOrRide } from './run-and-ride';
import { writeStrength } from './strength';
import { writeSwim } from './swim';

export interface Written {
  workout: Workout & { estDurationSec: number };
  overloadNotes: string[];
}

type Writer = (recipe: Recipe, setting: Setting) => Draft;

const FUNCTIONAL_WRITERS: Partial<Record<Style, Writer>> = {
  amrap: writeCrossfit,
  emom: writeCrossfit,
  forTime: writeCrossfit,
  walk: writeWalk,
  row: writeRow,
};

const WRITERS: Record<Sport, Writer> = {
  gym: writeStrength,
  run: writeRunOrRide,
  bike: writeRunOrRide,
  swim: writeSwim,
  crossfit: writeCrossfit,
  hyrox: writeHyrox,
  functional: (recipe, setting) =>
    (FUNCTIONAL_WRITERS[recipe.style ?? 'easy'] ?? writeCircuit)(recipe, setting),
  triathlon: writeBrick,
};

function finished(
  { overloadNotes = [], ...draft }: Draft,
  sport: Sport,
  setting: Setting,
  pool = false,
): Written {
  const workout: Workout = { sport, ...draft, source: 'ai', ...(pool && { pool: setting.pool }) };
  return {
    workout: { ...workout, estDurationSec: workoutTotals(workout, setting.athlete).durationSec },
    overloadNotes,
  };
}

const STAND_INS: Partial<Record<Style, Style[]>> = {
  hills: ['intervals', 'tempo'],
  intervals: ['tempo'],
  threshold: ['tempo'],
};

function allowedStyle(style: Style | undefined, { brief }: Setting): Style | undefined {
  if (!style) return undefined;
  return (
    [style, ...(STAND_INS[style] ?? [])].find((option) => !brief.avoidStyles?.includes(option)) ?? 'easy'
  );
}

export function writeWorkout(planned: Recipe, setting: Setting): Written {
  const recipe = { ...planned, style: allowedStyle(planned.style, setting) };
  const isMobility = recipe.focus?.length === 1 && recipe.focus[0] === 'mobility';
  const draft = (isMobility ? writeMobility : WRITERS[recipe.sport])(recipe, setting);
  return finished(draft, recipe.sport, setting, recipe.sport === 'swim');
}

export function writeRaceDay(race: Race, paceSecPerKm: number | undefined, setting: Setting): Written {
  const legs = (['swim', 'bike', 'run'] as const).filter((sport) => race.legsM[sport]);
  const blocks = legs.flatMap((sport, index): Block[] => {
    const leg: Step = {
      kind: 'interval',
      sport,
      distanceM: race.legsM[sport],
      zone: setting.level === 'beginner' ? Math.max(2, race.zone - 1) : race.zone,
    };
    if (paceSecPerKm) leg.targets = [{ metric: 'paceSecPerKm', low: paceSecPerKm }];
    const transition = once(`T${index}`, { kind: 'interval', role: 'transition', open: true });
    return [
      ...(index > 0 ? [transition] : []),
      once(legs.length > 1 ? { swim: 'Swim', bike: 'Bike', run: 'Run' }[sport] : 'Race', leg),
    ];
  });
  const draft: Draft = {
    title: `Race day: ${race.name}`,
    blocks: race.sport === 'hyrox' ? [hyroxRace()] : blocks,
    note: 'Start slower than feels right, and try nothing new today.',
  };
  return finished(draft, race.sport, setting);
}
