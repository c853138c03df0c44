import { findExercise } from '../../exercises';
import type { Sport } from '../../records';
import { sessionDate } from '../../training';
import { shiftDate } from '../../units';
import { isEnduranceSport } from '../../workout';
import { MINUTES_RANGE, type Focus, type Style } from '../brief';
import { clamp, nearestFive } from '../numbers';
import { habitsOf, sessionsBetween, type Habits, type Trainee } from '../trainee';
import { writeWorkout, type Recipe, type Setting, type Written } from '../workouts';
import { easyMinutesFor, usualMinutes } from './volume';
import { firstRunWalkRung } from './write-plan';

const SPORT_OF_STYLE: Partial<Record<Style, Sport>> = {
  amrap: 'crossfit',
  emom: 'crossfit',
  forTime: 'crossfit',
  tabata: 'functional',
  stations: 'hyrox',
  simulation: 'hyrox',
};
const MIXED_SPORTS: readonly Sport[] = ['hyrox', 'crossfit', 'triathlon', 'functional'];
const HARD_STYLES: readonly (Style | undefined)[] = ['tempo', 'threshold', 'intervals', 'hills', 'test'];

function sportFor({ brief, athlete }: Setting, { sessions }: Trainee): Sport {
  const allowed = (sports: readonly Sport[] = []): Sport[] =>
    sports.filter((sport) => !brief.avoidSports?.includes(sport));
  const named = allowed(brief.sports);
  const cardio =
    allowed([...(athlete.sports ?? []), 'run', 'bike', 'swim']).find(isEnduranceSport) ?? 'functional';
  if (brief.focus?.join() === 'mobility') return 'functional';
  if (named.includes('bike') && named.includes('run')) return 'triathlon';
  const discipline = named.find(isEnduranceSport);
  if (named.includes('triathlon') && discipline && brief.style !== 'brick') return discipline;
  const first =
    named.find((sport) => MIXED_SPORTS.includes(sport)) ??
    (named.includes('gym') && !brief.distanceM ? 'gym' : named[0]);
  if (first)
    return first === 'triathlon' && brief.avoidSports?.some((sport) => sport === 'run' || sport === 'bike')
      ? cardio
      : first;

  const ofStyle = brief.style && SPORT_OF_STYLE[brief.style];
  if (ofStyle) return ofStyle;
  if (brief.equipment?.join() === 'erg') return 'crossfit';
  if (
    brief.focus ??
    brief.avoidFocus ??
    brief.include ??
    (brief.style ? undefined : brief.avoid) ??
    (brief.aim === 'muscle' || brief.aim === 'strength')
  )
    return 'gym';
  if (brief.equipment) return brief.aim || brief.style === 'intervals' ? 'functional' : 'gym';
  if (
    brief.distanceM ??
    brief.repeats ??
    (brief.aim === 'endurance' || HARD_STYLES.includes(brief.style) || brief.style === 'long')
  )
    return cardio;

  // Nothing points to a sport, so the one that has waited longest gets its turn.
  const lastDone = (sport: Sport): string =>
    sessions.reduce(
      (last, session) =>
        session.sport === sport && sessionDate(session, athlete.timeZone) > last
          ? sessionDate(session, athlete.timeZone)
          : last,
      '',
    );
  const own = allowed(athlete.sports).filter((sport) => sport !== 'triathlon' || !brief.avoidSports);
  return (
    own.sort((a, b) => lastDone(a).localeCompare(lastDone(b)))[0] ??
    allowed(['functional', 'gym'])[0] ??
    cardio
  );
}

/** The half of the body that was not trained in the last two days, when only one was. */
function restedFocus(trainee: Trainee, { brief }: Setting): Focus {
  if (brief.avoidFocus?.includes('lower')) return 'upper';
  if (brief.avoidFocus?.includes('upper')) return 'lower';
  const day = brief.date ?? trainee.today;
  const patterns = sessionsBetween(trainee, shiftDate(day, -1), day).flatMap(({ setsLogged }) =>
    setsLogged.map(({ exerciseId }) => findExercise(exerciseId)?.pattern),
  );
  const legs = patterns.some((pattern) => pattern === 'squat' || pattern === 'hinge' || pattern === 'lunge');
  const arms = patterns.some((pattern) => pattern === 'push' || pattern === 'pull');
  return legs === arms || brief.include ? 'full' : legs ? 'upper' : 'lower';
}

function styleFor(sport: Sport, { brief, effort }: Setting): Style | undefined {
  if (!isEnduranceSport(sport)) return effort < 0 && !brief.style && sport !== 'gym' ? 'easy' : brief.style;
  if (brief.repeats) {
    const isShort =
      (brief.repeats.distanceM ?? 0) * (sport === 'swim' ? 10 : 1) <= 800 &&
      (brief.repeats.durationSec ?? 0) <= 240;
    return HARD_STYLES.includes(brief.style) && brief.style !== 'intervals'
      ? brief.style
      : isShort
        ? 'intervals'
        : 'threshold';
  }
  if (HARD_STYLES.includes(brief.style)) return effort <= -2 ? 'easy' : brief.style;
  if (effort > 0 && brief.style !== 'long') return effort > 1 ? 'threshold' : 'tempo';
  return effort < 0 && brief.style !== 'long' ? 'recovery' : brief.style;
}

function minutesFor(sport: Sport, style: Style | undefined, setting: Setting, habits: Habits): number {
  const { minutes, distanceM, focus } = setting.brief;
  if (minutes) return minutes;
  if (distanceM && isEnduranceSport(sport))
    return clamp(Math.round(easyMinutesFor(distanceM, sport, setting)), MINUTES_RANGE.min, MINUTES_RANGE.max);
  if (focus?.join() === 'mobility' || focus?.join() === 'core' || style === 'tabata') return 20;
  if (sport === 'hyrox' && style === 'simulation') return setting.level === 'beginner' ? 75 : 105;
  if (style === 'test') return 55;
  if (style === 'amrap' || style === 'emom' || style === 'forTime') return 30;
  const kind = style === 'long' ? 'long' : HARD_STYLES.includes(style) ? 'hard' : 'easy';
  const usual = usualMinutes({ sport, kind }, setting, habits);
  const habit = isEnduranceSport(sport) ? habits.bySport[sport] : undefined;
  const own =
    habit &&
    (kind === 'long' ? habit.longestMin * 1.1 : Math.min(habit.weeklyMin / habit.timesPerWeek, usual * 1.3));
  return clamp(
    nearestFive((own ?? usual) * (style === 'recovery' ? 0.75 : 1)),
    kind === 'hard' ? 30 : 20,
    MINUTES_RANGE.max,
  );
}

export function writeSingle(
  setting: Setting,
  trainee: Trainee,
): Written & { recipe: Recipe; habits: Habits } {
  const { brief } = setting;
  const habits = habitsOf(trainee);
  const sport = sportFor(setting, trainee);
  const style = styleFor(sport, setting);
  const recipe: Recipe = {
    sport,
    style,
    minutes: minutesFor(sport, style, setting, habits),
    focus: brief.focus ?? (sport === 'gym' ? [restedFocus(trainee, setting)] : undefined),
    distanceM: isEnduranceSport(sport) ? brief.distanceM : undefined,
    repeats: sport === 'swim' && !brief.repeats?.distanceM ? undefined : brief.repeats,
    stage: 0,
    turn: 0,
    runWalkRung: firstRunWalkRung(setting, habits),
  };
  return { ...writeWorkout(recipe, setting), recipe, habits };
}
