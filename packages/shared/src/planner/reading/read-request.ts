import type { Athlete } from '../../records';
import { daysBetween, type LocalDate } from '../../units';
import { briefSchema, MINUTES_RANGE, PLAN_WEEKS_MAX, type Brief } from '../brief';
import { readBrief, type Stated } from './read-brief';
import { asksForChange, effortIn, isFollowUp, pointsBack, revise, type Earlier } from './revise';
import { tidy } from './tidy';
import { isHealthTopic, topicOf, type Topic } from './topic';
import { OTHER_SPORT } from './vocabulary';

export type Request =
  | { kind: 'training'; brief: Brief; notes: string[]; unused: string[] }
  | { kind: 'topic'; topic: Topic; text: string }
  | { kind: 'problem'; problem: string }
  | { kind: 'unknown' };

const ASKS_FOR_TRAINING =
  /\b(?:workouts?|session|routine|exercises?|train|training|sweat|surprise me|what should i do|something (?:quick|short|easy|hard|to do))\b/;
const IS_QUESTION =
  /^(?:why|who|when|where|which|is|are|does|do you|did|was|will|should i|whats?(?! (?:should|about|can i|(?:is )?a good))|how(?! (?:about|do i (?:train|get|prepare|start|improve|build)|(?:should|can) i (?:train|get|prepare|start|improve|build))))\b/;
const REPORTS_A_WORKOUT =
  /^(?:log\b|(?:i )?(?:just )?(?:ran|did|swam|rode|cycled|finished|lifted)\b)(?!.*\b(?:give|plan|what|need|want|suggest|today|tomorrow|now)\b)/;
const OTHER_SPORTS = new RegExp(`\\b(${OTHER_SPORT})\\b`);

const OUT_OF_RANGE: Partial<Record<keyof Brief, string>> = {
  minutes: `I write workouts of ${MINUTES_RANGE.min} minutes to ${MINUTES_RANGE.max / 60} hours. How long do you have?`,
  weeks: `I plan 1 to ${PLAN_WEEKS_MAX} weeks ahead. How many weeks should it be?`,
  daysPerWeek: 'I plan 1 to 7 training days a week, with one workout on each. How many days do you have?',
  distanceM: 'I write workouts of 100 m to 300 km. How far do you want to go?',
  weeklyMinutes: 'I plan weeks of 20 minutes to 30 hours. How much time do you have?',
  repeats: 'I write up to 50 repeats, each of 25 m to 20 km or 10 seconds to an hour. Which do you want?',
};

function checked(brief: Brief, { notes, unused }: Stated, today: LocalDate): Request {
  const field = briefSchema.safeParse(brief).error?.issues[0]?.path[0] as keyof Brief | undefined;
  const isTooFar = brief.raceDate !== undefined && daysBetween(today, brief.raceDate) > 7 * PLAN_WEEKS_MAX;
  if (isTooFar)
    return {
      kind: 'problem',
      problem: `That race is more than ${PLAN_WEEKS_MAX} weeks away. Ask for a general plan now, and for the race plan nearer the day.`,
    };
  if (field)
    return {
      kind: 'problem',
      problem:
        OUT_OF_RANGE[field] ?? 'One of those numbers is beyond what I can plan for. Could you check it?',
    };
  return { kind: 'training', brief, notes, unused };
}

/** Understands one message, in the light of the last thing that was written. */
export function readRequest(message: string, athlete: Athlete, today: LocalDate, earlier?: Earlier): Request {
  const text = tidy(message);
  const topic = topicOf(text);
  const stated = readBrief(text, athlete, today);
  const { brief, problem } = stated;
  const outranksTopic =
    !isHealthTopic(topic) &&
    (brief.race !== undefined ||
      (topic === 'adjustToday' && brief.sports !== undefined && !/\btodays\b/.test(text)));
  if (topic && !outranksTopic) return { kind: 'topic', topic, text };
  if (problem) return { kind: 'problem', problem };
  if (REPORTS_A_WORKOUT.test(text) && !brief.race) {
    return {
      kind: 'problem',
      problem:
        'I cannot log for you. Use "Log a session" on Today, and what I plan next will take it into account.',
    };
  }
  const otherSport = OTHER_SPORTS.exec(text)?.[1];
  if (otherSport && !brief.sports && !brief.focus && !brief.restDays) {
    return {
      kind: 'problem',
      problem: `I do not coach ${otherSport}. I plan gym, running, cycling, swimming, CrossFit, HYROX, functional training and triathlon.`,
    };
  }
  if (IS_QUESTION.test(text) && !brief.race) return { kind: 'unknown' };

  // A day or a weekday alone asks for nothing: "see you tomorrow".
  const saysSomething = Object.keys(brief).some(
    (key) => key !== 'date' && !(key === 'scope' && brief.scope === 'workout'),
  );
  const changes =
    asksForChange(text) || stated.minutesChange !== undefined || /\bhalf (?:as|the)\b/.test(text);
  const movesDay = brief.date !== undefined && /\b(?:move|start|make|instead|do it|put)\b/.test(text);
  if (earlier && (saysSomething || changes || movesDay) && isFollowUp(text, stated, earlier)) {
    return checked(revise(text, stated, earlier), stated, today);
  }
  if (earlier && !saysSomething && !changes && pointsBack(text)) {
    return {
      kind: 'problem',
      problem:
        'I did not understand that change. I can change the time, the effort, the days, the equipment or an exercise that you name. For anything else, and to save or start it, use the buttons on the card.',
    };
  }
  if (saysSomething || ASKS_FOR_TRAINING.test(text)) {
    const minutes =
      brief.minutes ?? (/\b(?:quick|short)\b/.test(text) && !brief.distanceM && !brief.race ? 20 : undefined);
    return checked(
      { ...brief, ...(minutes && { minutes }), ...(effortIn(text) && { effort: effortIn(text) }) },
      stated,
      today,
    );
  }
  return changes ? { kind: 'topic', topic: 'adjustToday', text } : { kind: 'unknown' };
}

/** The change that a message asks of a workout that was not written in this chat. */
export function reviseOutsideChat(text: string, athlete: Athlete, today: LocalDate, earlier: Earlier): Brief {
  return revise(text, readBrief(text, athlete, today), earlier);
}
