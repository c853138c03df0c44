import { isEnduranceSport } from '../../workout';
import type { Style } from '../brief';
import { inTurn, nearestFive } from '../numbers';
import type { Race } from '../races';
import type { Recipe, Setting } from '../workouts';
import { isBuilding, type PlanWeek } from './phases';
import type { Slot } from './slots';

const RACE_STYLE: Record<number, Style> = { 2: 'tempo', 3: 'tempo', 4: 'threshold', 5: 'intervals' };

export interface Aiming {
  race: Race | undefined;
  /** Only a goal that the athlete's threshold makes believable. */
  racePaceSecPerKm: number | undefined;
  runWalkRung: number | undefined;
  /** Over 1 where the ladder has to be climbed by race day. */
  rungsPerStage: number;
}

/** General work first, then threshold, then the race's own effort. */
function hardStyle(
  { sport, turn }: Slot,
  { phase, stage }: PlanWeek,
  { race }: Aiming,
  { level, brief }: Setting,
): Style {
  if (
    turn === 0 &&
    (brief.style === 'hills' ||
      brief.style === 'intervals' ||
      brief.style === 'tempo' ||
      brief.style === 'threshold')
  )
    return brief.style;
  const isGentle = level === 'beginner' || brief.firstTime === true;
  if (phase === 'lighter' || (isGentle && (phase === 'base' || stage === 0)))
    return sport === 'bike' ? 'tempo' : 'technique';
  const isSpecific = race !== undefined && (phase === 'peak' || phase === 'taper' || phase === 'race');
  if (isSpecific && turn === 0) return sport === 'swim' ? 'threshold' : (RACE_STYLE[race.zone] ?? 'tempo');
  if (sport === 'swim')
    return inTurn<Style>(
      isGentle ? ['tempo', 'threshold'] : ['threshold', 'intervals', 'threshold', 'tempo'],
      stage + turn,
    );
  if (phase === 'base')
    return inTurn<Style>(
      sport === 'run' ? ['hills', 'tempo'] : ['tempo', 'threshold'],
      stage * Number(sport === 'run') + turn,
    );
  if (isGentle) return inTurn<Style>(['tempo', 'threshold'], stage + turn);
  return inTurn<Style>(
    (race?.zone ?? 5) >= 4 ? ['threshold', 'intervals'] : ['threshold', 'tempo', 'intervals'],
    stage + turn,
  );
}

export function recipeFor(
  slot: Slot,
  fullMinutes: number,
  week: PlanWeek,
  aiming: Aiming,
  setting: Setting,
): Recipe {
  const { sport, kind, turn } = slot;
  const isLight = !isBuilding(week);
  // Strength is lightened by its sets and loads instead, and keeps its exercises.
  const minutes =
    !isLight || kind === 'strength'
      ? fullMinutes
      : Math.min(fullMinutes, Math.max(fullMinutes > 25 ? 20 : 15, nearestFive(fullMinutes * week.share)));
  const recipe: Recipe = {
    sport,
    minutes,
    stage: week.stage,
    isLight,
    turn,
    focus: slot.focus && [slot.focus],
    style: slot.style,
  };

  if (sport === 'run' && aiming.runWalkRung !== undefined)
    recipe.runWalkRung = aiming.runWalkRung + Math.round(week.stage * aiming.rungsPerStage);
  if (kind === 'long') recipe.style = week.phase === 'race' ? 'easy' : 'long';
  if (kind === 'easy' && (sport === 'crossfit' || sport === 'hyrox')) recipe.style = 'easy';
  if (slot.isBrick && week.phase !== 'base' && week.phase !== 'lighter' && minutes >= 40) {
    return { ...recipe, sport: 'triathlon', style: week.phase === 'peak' ? 'tempo' : 'brick' };
  }
  if (kind !== 'hard') return recipe;
  if (sport === 'hyrox' && week.phase === 'peak' && week.stage % 2 === 0) recipe.style = 'simulation';
  if (isEnduranceSport(sport)) {
    recipe.style = hardStyle(slot, week, aiming, setting);
    const isRaceEffort =
      sport === 'run' && week.phase !== 'base' && recipe.style === RACE_STYLE[aiming.race?.zone ?? 0];
    if (isRaceEffort) recipe.racePaceSecPerKm = aiming.racePaceSecPerKm;
  }
  return recipe;
}
