import { canDoWith, EQUIPMENT, findExercise } from '../../exercises';
import { visitsByExercise, type VisitsByExercise } from '../../progression';
import type { Aim, Athlete, Block, Experience, Pool, Sport } from '../../records';
import type { LocalDate } from '../../units';
import { workoutTotals } from '../../workout';
import type { Brief, Focus, Style } from '../brief';
import type { Trainee } from '../trainee';

/** One workout to be written. */
export interface Recipe {
  sport: Sport;
  minutes: number;
  style?: Style;
  focus?: Focus[];
  distanceM?: number;
  repeats?: Brief['repeats'];
  /** How many building weeks of the plan came before. */
  stage: number;
  /** In a lighter week or a taper. */
  isLight?: boolean;
  /** Tells apart the workouts of one kind in a week. */
  turn: number;
  hasSiblings?: boolean;
  /** The rung of the run-walk ladder, for someone who cannot run throughout yet. */
  runWalkRung?: number;
  racePaceSecPerKm?: number;
}

/** What holds for every workout of one request. */
export interface Setting {
  athlete: Athlete;
  today: LocalDate;
  brief: Brief;
  level: Experience;
  aim: Aim | undefined;
  effort: number;
  variant: number;
  pool: Pool;
  visits: VisitsByExercise;
  /** What `secondsOf` has found, since every week of a plan tries the same parts for size. */
  measuredSec: Map<string, number>;
  canRun: boolean;
  canUse: (exerciseId: string) => boolean;
}

export interface Draft {
  title: string;
  blocks: Block[];
  note?: string;
  overloadNotes?: string[];
}

export function settingFor(brief: Brief, { athlete, sessions, today }: Trainee): Setting {
  const named = brief.equipment?.length ? brief.equipment : EQUIPMENT;
  const atHand = named.filter((item) => !brief.missingEquipment?.includes(item));
  const aims = athlete.aims ?? [];
  return {
    athlete,
    today,
    brief,
    level: brief.experience ?? athlete.experience ?? 'beginner',
    aim: brief.aim ?? aims.find((aim) => aim === 'strength' || aim === 'muscle') ?? aims[0],
    effort: brief.effort ?? 0,
    variant: brief.variant ?? 0,
    pool: brief.pool ??
      sessions.findLast(({ pool }) => pool)?.pool ?? {
        length: 25,
        unit: athlete.units === 'imperial' ? 'yd' : 'm',
      },
    visits: visitsByExercise(sessions),
    measuredSec: new Map(),
    canRun: !brief.avoidSports?.includes('run'),
    canUse: (id) => {
      const exercise = findExercise(id);
      return (
        exercise !== undefined &&
        canDoWith(exercise, atHand) &&
        !brief.avoid?.some((word) => id.includes(word))
      );
    },
  };
}

export const byLevel = <T>(level: Experience, [beginner, intermediate, advanced]: readonly [T, T, T]): T =>
  ({ beginner, intermediate, advanced })[level];

export const once = (name: string, ...steps: Block['steps']): Block => ({ name, repeats: 1, steps });

/** By the same estimate that the card, the calendar and the player show. */
export function secondsOf(blocks: Block[], sport: Sport, { athlete, pool, measuredSec }: Setting): number {
  const key = sport + JSON.stringify(blocks);
  const seconds =
    measuredSec.get(key) ?? workoutTotals({ sport, title: '', blocks, pool }, athlete).durationSec;
  measuredSec.set(key, seconds);
  return seconds;
}
