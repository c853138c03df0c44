import type { ChatCard, Sport } from '../../records';
import {
  datesFrom,
  formatClock,
  paceQuantity,
  quantityText,
  shiftDate,
  weekdayOf,
  type LocalDate,
} from '../../units';
import { isEnduranceSport, type EnduranceSport } from '../../workout';
import { PLAN_WEEKS_MAX } from '../brief';
import { sumOf } from '../numbers';
import {
  currentHabit,
  peakLongMin,
  plannedWithin,
  predictedRunSec,
  writePlan,
  type Plan,
  type PlanDay,
} from '../schedule';
import type { Trainee } from '../trainee';
import type { Setting } from '../workouts';
import {
  assumed,
  avoidedWords,
  capitalized,
  counted,
  dayWords,
  equipmentWords,
  listed,
  restDayWords,
  said,
  SPORT_WORDS,
  timeWords,
  type Reply,
} from './wording';
import { missingThreshold } from './workout-reply';

/** Short of this share of the usual longest workout, a race plan comes with a warning. */
const READY_SHARE = 0.8;
const UNREADY_SHARE = 0.45;

const minutesOf = (days: readonly PlanDay[]): number =>
  sumOf(days.map(({ workout }) => workout.estDurationSec)) / 60;
const trainingOf = (plan: Plan): PlanDay[] =>
  plan.weeks.flatMap(({ days }) => days).filter(({ kind }) => kind !== 'race');
const enduranceOf = ({ slots }: Plan): EnduranceSport[] =>
  [...new Set(slots.map(({ sport }) => sport))].filter(isEnduranceSport);

const isOnlyTaper = ({ weeks }: Plan): boolean =>
  weeks.every(({ phase }) => phase === 'taper' || phase === 'race');

function longestMin(days: readonly PlanDay[], sport: Sport): number {
  const own = days.filter(
    ({ workout }) => workout.sport === sport || (sport === 'bike' && workout.sport === 'triathlon'),
  );
  return Math.max(0, ...own.map((day) => minutesOf([day])));
}

function mixOf({ slots }: Plan): string {
  const names = slots.map(({ sport, kind }) =>
    kind === 'mobility' ? 'mobility day' : SPORT_WORDS[sport].workout,
  );
  return listed(
    [...new Set(names)].map((name) => counted(names.filter((other) => other === name).length, name)),
  );
}

function startingPoint(plan: Plan, setting: Setting): string | false {
  const known = enduranceOf(plan).flatMap((sport) => {
    const habit = currentHabit(sport, plan.slots, setting, plan.habits);
    return habit ? `${timeWords(habit.weeklyMin)} of ${SPORT_WORDS[sport].activity}` : [];
  });
  if (known.length > 0)
    return `It starts from what you do now, about ${listed(known)} a week${setting.brief.minutes ? ', even where that is less than the time you have' : ''}.`;
  return plan.habits.isReturning && 'You have had a break, so it starts gently.';
}

function shapeOf(plan: Plan): string {
  const { weeks, slots } = plan;
  const training = trainingOf(plan);
  const weekly = weeks.map(({ days }) => minutesOf(days.filter(({ kind }) => kind !== 'race')));
  const [first = 0] = weekly;
  const taperWeeks = weeks.filter(({ phase }) => phase === 'taper' || phase === 'race').length;
  const lead = slots.find(({ kind }) => kind === 'long')?.sport;
  const sentences = [
    weeks.length > 1 &&
      Math.max(...weekly) > first * 1.08 &&
      `The week grows from ${timeWords(first)} to ${timeWords(Math.max(...weekly))}${lead ? `, and the longest ${SPORT_WORDS[lead].workout} to ${timeWords(longestMin(training, lead))}` : ''}.`,
    weeks.length > 1 &&
      slots.some(({ kind }) => kind === 'strength') &&
      'Lifts gain reps from week to week, then load.',
    weeks.some(({ phase }) => phase === 'lighter') && 'Every fourth week is lighter.',
    taperWeeks > 0 && (taperWeeks === 1 ? 'Race week is a taper.' : `The last ${taperWeeks} weeks taper.`),
    enduranceOf(plan).length > 0 && 'Most of the endurance work is easy enough to talk through.',
    training.some(({ kind }) => kind === 'hard') && 'Hard days are kept apart.',
  ];
  return sentences.filter(Boolean).join(' ');
}

function raceWarning(plan: Plan, setting: Setting): { text: string; choice?: string } | undefined {
  const { race } = plan.aiming;
  const { minutes, longMinutes } = setting.brief;
  if (race && isOnlyTaper(plan))
    return { text: 'The race is too close to gain fitness, so this only gets you there fresh.' };
  for (const sport of ['run', 'bike', 'swim'] as const) {
    const wantedMin = peakLongMin(race, sport, setting);
    const reachedMin = Math.max(
      longestMin(trainingOf(plan), sport),
      plan.habits.bySport[sport]?.longestMin ?? 0,
    );
    if (!race || !wantedMin || reachedMin >= wantedMin * READY_SHARE || race.sport === 'hyrox') continue;
    const shortfall = `your longest ${SPORT_WORDS[sport].workout} reaches ${timeWords(reachedMin)}, where about ${timeWords(wantedMin)} is usual for a ${race.name}`;
    if ((longMinutes ?? minutes ?? Infinity) < wantedMin * READY_SHARE) {
      return {
        text: `Within the time you gave me, ${shortfall}. One longer day a week would prepare you much better.`,
        choice: 'I can go longer on weekends',
      };
    }
    return {
      text:
        reachedMin < wantedMin * UNREADY_SHARE
          ? `I advise against this race: building safely, ${shortfall}. Choose a later or a shorter one.`
          : `This is tight: building safely, ${shortfall}. Aim only to finish, with breaks, or choose a later race.`,
      choice: `Make it ${Math.min(52, Math.max(race.usualWeeks, plan.weeks.length + 6))} weeks`,
    };
  }
  return undefined;
}

function goalComment({ aiming }: Plan, { brief, athlete }: Setting): string | false {
  const raceM = aiming.race?.sport === 'run' ? aiming.race.legsM.run : undefined;
  if (!brief.goalSec) return false;
  if (!raceM)
    return `The workouts follow your zones rather than the ${formatClock(brief.goalSec)} goal, which depends too much on the course.`;
  const goal = `${formatClock(brief.goalSec)} is ${quantityText(paceQuantity(brief.goalSec / raceM, athlete))}`;
  if (aiming.racePaceSecPerKm || !athlete.thresholdPaceSecPerKm)
    return `${goal}, the pace of the race-pace workouts.`;
  return `${goal}. Your threshold points to about ${formatClock(predictedRunSec(raceM, athlete.thresholdPaceSecPerKm))} today, so the workouts use your present zones.`;
}

function calendarComment(plan: Plan, setting: Setting, trainee: Trainee): string | false {
  const existing = plannedWithin(trainee, plan.span).filter(({ status }) => status !== 'completed');
  const unwanted = existing.filter(({ templateSnapshot }) =>
    setting.brief.avoidSports?.includes(templateSnapshot.sport),
  );
  if (unwanted.length > 0)
    return `Your calendar still holds ${counted(unwanted.length, 'workout')} that you want to avoid. You can remove your own as you save this.`;
  if (existing.length === 0) return false;
  return `Your calendar already holds ${counted(existing.length, 'workout')} in this time${setting.brief.scope === 'week' && !setting.brief.weekdays ? ', and I planned around that' : '. This plan does not allow for that'}.`;
}

function daysAssumption({ slots, habits, span }: Plan, { brief }: Setting, trainee: Trainee): string {
  if (brief.scope === 'week' && plannedWithin(trainee, span).length > 0)
    return `you have room for ${counted(slots.length, 'more day')} of training`;
  const isAsLogged = Math.round(habits.daysPerWeek ?? 0) === slots.length;
  return `you can train on ${counted(slots.length, 'day')} a week${isAsLogged ? ', as in your log' : ''}`;
}

function assumptionsOf(plan: Plan, setting: Setting, trainee: Trainee): (string | false | undefined)[] {
  const { brief, level, today } = setting;
  const { slots, habits, span, aiming } = plan;
  if (isOnlyTaper(plan) && brief.raceDate) return [];
  const unlogged = enduranceOf(plan).filter(
    (sport) =>
      !currentHabit(sport, slots, setting, habits) && !(sport === 'run' && aiming.runWalkRung !== undefined),
  );
  const firstWeek =
    plan.weeks.find(({ days }) => days.length > 0)?.days.filter(({ kind }) => kind !== 'race') ?? [];
  const abilities = unlogged
    .filter((sport) => longestMin(firstWeek, sport) > 0)
    .map((sport) => `${SPORT_WORDS[sport].workout} easily for ${timeWords(longestMin(firstWeek, sport))}`);
  const needsGear = slots.some(({ sport, kind }) => !isEnduranceSport(sport) && kind !== 'mobility');
  return [
    span.raceDay && !brief.raceDate && `the race is on ${dayWords(span.raceDay, today)}`,
    !span.raceDay && brief.scope === 'plan' && !brief.weeks && `${span.weeks} weeks is the length you want`,
    !(brief.daysPerWeek ?? brief.weekdays ?? brief.daysBySport) && daysAssumption(plan, setting, trainee),
    !brief.experience && `your level is ${level}, as in your profile`,
    abilities.length > 0 && `you can already ${listed(abilities)}; your log does not say`,
    aiming.runWalkRung !== undefined &&
      !brief.fromScratch &&
      slots.some(({ sport }) => sport === 'run') &&
      'you are new to running, so runs start with walk breaks',
    needsGear && !brief.equipment && 'you have a fully equipped gym',
    enduranceOf(plan).length === 1 && missingThreshold(enduranceOf(plan)[0] ?? '', setting),
  ];
}

function titleOf({ aiming, weeks, sports }: Plan, { brief }: Setting): string {
  if (brief.scope === 'week') return 'Your week';
  const subject =
    aiming.race?.name ??
    (sports.length > 2 ? 'multi-sport' : listed(sports.map((sport) => SPORT_WORDS[sport].activity)));
  return `${weeks.length}-week ${subject} plan`;
}

/** A week without a free day gives way to the seven days from the next one. */
function laterWeekReply({ span }: Plan, setting: Setting, trainee: Trainee, notes: string[]): Reply {
  const { brief } = setting;
  const taken = new Set(trainee.planned.flatMap(({ date, status }) => (status === 'skipped' ? [] : date)));
  const isFree = (date: LocalDate): boolean => !taken.has(date) && !brief.restDays?.includes(weekdayOf(date));
  const isBlocked = brief.scope === 'week' && datesFrom(span.firstDay, 7).some((date) => taken.has(date));
  const date = isBlocked && datesFrom(shiftDate(span.firstDay, 7), 7 * PLAN_WEEKS_MAX).find(isFree);
  const isFull = 'Every day that you asked for is already planned or set aside for rest';
  if (!date)
    return said([`${isFull}. Free a day in the Calendar, or ask for another week.`], ['Plan next week']);
  const reply = planReply({ ...setting, brief: { ...brief, date } }, trainee, notes);
  return { ...reply, text: `${isFull}, so this starts on your next free day.\n\n${reply.text}` };
}

export function planReply(setting: Setting, trainee: Trainee, notes: string[]): Reply {
  const { brief, today } = setting;
  const plan = writePlan(setting, trainee);
  const { slots, span, sports } = plan;
  const days = plan.weeks.flatMap((week) => week.days);
  if (days.length === 0) return laterWeekReply(plan, setting, trainee, notes);
  const title = titleOf(plan, setting);
  const warning = raceWarning(plan, setting);
  const leftOut = sports.filter(
    (sport) =>
      !days.some(({ workout }) => workout.sport === sport) &&
      !slots.some((slot) => slot.sport === sport) &&
      sport !== 'triathlon' &&
      brief.focus?.join() !== 'mobility',
  );
  const wantedDays = brief.daysPerWeek ?? 0;
  const gear = brief.equipment?.length ? `, with ${equipmentWords(brief.equipment)}` : '';
  const without = brief.avoidSports?.length
    ? `, and no ${listed(brief.avoidSports.map((sport) => SPORT_WORDS[sport].activity)).replace(' and ', ' or ')}`
    : '';
  const from = dayWords(span.firstDay, today);

  const reply = said(
    [
      brief.scope === 'week'
        ? `Seven days from ${from}: ${mixOf(plan)}, ${timeWords(minutesOf(days))} in all${gear}${without}.`
        : `${capitalized(title)} from ${from}${slots.length > 0 && !isOnlyTaper(plan) ? `: ${mixOf(plan)} a week` : ''}${gear}${without}.`,
      [startingPoint(plan, setting), shapeOf(plan)].filter(Boolean).join(' '),
      goalComment(plan, setting),
      warning?.text,
      slots.length < wantedDays &&
        `Only ${counted(slots.length, 'day')} of the ${wantedDays} you asked for ${slots.length === 1 ? 'is' : 'are'} free.`,
      leftOut.length > 0 &&
        `There are not enough days for ${listed(leftOut.map((sport) => SPORT_WORDS[sport].activity))} as well.`,
      avoidedWords(brief),
      restDayWords(brief),
      calendarComment(plan, setting, trainee),
      assumed([...notes, ...assumptionsOf(plan, setting, trainee)]),
    ],
    [
      ...(warning?.choice ? [warning.choice] : []),
      setting.effort < 0 ? 'Make it harder' : 'Make it easier',
      slots.length > 3 ? 'Fewer days' : 'Add a day',
      ...(slots.some(({ kind }) => kind === 'strength') || sports.includes('crossfit')
        ? []
        : ['Add strength']),
    ],
  );
  // A lift's note is news only the first time that it appears.
  const told = new Set<string>();
  const cards = days.map(({ workout, date, overloadNotes: all }): ChatCard => {
    const overloadNotes = all.filter((note) => !told.has(note) && told.add(note));
    return { ...workout, date, ...(overloadNotes.length > 0 && { overloadNotes }) };
  });
  return {
    ...reply,
    cards,
    plan: { title, weeks: plan.weeks.map(({ start, phase }) => ({ start, phase })) },
    brief: { ...brief, sports },
  };
}
