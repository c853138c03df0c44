import type { Session } from '../../records';
import { sessionTotals } from '../../review';
import { complianceOf } from '../../training';
import { daysBetween, formatDistance, shiftDate, weekStartOf, type LocalDate } from '../../units';
import { isEnduranceSport } from '../../workout';
import { sumOf } from '../numbers';
import { sessionsBetween, type Trainee } from '../trainee';
import { bullets, capitalized, counted, dayWords, said, SPORT_WORDS, timeWords, type Reply } from './wording';

const BIG_RISE = 1.3;
const BIG_DROP = 0.7;
const HARD_RPE = 7;

const minutesOf = (sessions: readonly Session[]): number =>
  sumOf(sessions.map(({ durationSec }) => durationSec)) / 60;
const loadOf = (sessions: readonly Session[]): number => sumOf(sessions.map(({ loadScore }) => loadScore));

function periodOf(
  text: string,
  { today, athlete }: Trainee,
): { name: string; from: LocalDate; to: LocalDate } {
  const weekStart = weekStartOf(today, athlete.weekStartsOn);
  if (/\bmonth\b/.test(text)) return { name: 'the last four weeks', from: shiftDate(today, -27), to: today };
  if (/\blast week\b/.test(text))
    return { name: 'last week', from: shiftDate(weekStart, -7), to: shiftDate(weekStart, -1) };
  if (/\bthis week\b/.test(text)) return { name: 'this week so far', from: weekStart, to: today };
  return { name: 'the last seven days', from: shiftDate(today, -6), to: today };
}

function sportLines(sessions: readonly Session[], { athlete }: Trainee): string[] {
  return [...new Set(sessions.map(({ sport }) => sport))].map((sport) => {
    const own = sessions.filter((session) => session.sport === sport);
    const totals = own.map((session) => sessionTotals(session));
    const metres = isEnduranceSport(sport) ? sumOf(totals.map(({ distanceM }) => distanceM[sport] ?? 0)) : 0;
    const sets = sumOf(totals.map(({ hardSets }) => hardSets));
    const figures = [
      counted(own.length, 'session'),
      timeWords(minutesOf(own)),
      metres > 0 && formatDistance(metres, { units: athlete.units, sport }),
      sets > 0 && counted(sets, 'hard set'),
    ];
    return `${capitalized(SPORT_WORDS[sport].activity)}: ${figures.filter(Boolean).join(', ')}`;
  });
}

/** Daily load in a period against the four weeks before it, once there is enough of a log to compare with. */
function loadRatio(trainee: Trainee, from: LocalDate, to: LocalDate): number | undefined {
  const hasOlderLog = sessionsBetween(trainee, '1900-01-01', shiftDate(from, -21)).length > 0;
  const usual = loadOf(sessionsBetween(trainee, shiftDate(from, -28), shiftDate(from, -1))) / 28;
  const days = daysBetween(from, to) + 1;
  return hasOlderLog && usual > 0 && days >= 7
    ? loadOf(sessionsBetween(trainee, from, to)) / days / usual
    : undefined;
}

function loadComment(ratio: number | undefined): string | false {
  if (ratio === undefined) return false;
  const percent = Math.round(Math.abs(ratio - 1) * 100);
  if (ratio > BIG_RISE)
    return `Your load was ${percent}% above the four weeks before. That is a big step, so hold it there or ease off before adding more.`;
  if (ratio < BIG_DROP)
    return `Your load was ${percent}% below the four weeks before. If that was a planned rest, good; otherwise come back to your usual level without making up for it.`;
  return `Your load was in line with the four weeks before${percent >= 5 ? ` (${ratio > 1 ? 'up' : 'down'} ${percent}%)` : ''}. Steady is what works.`;
}

export function reviewReply(text: string, trainee: Trainee): Reply {
  const { name, from, to } = periodOf(text, trainee);
  const sessions = sessionsBetween(trainee, from, to);
  const { completed, due } = complianceOf(
    trainee.planned.filter(({ date }) => date >= from && date <= to),
    trainee.today,
  );
  const planComment =
    due > 0 &&
    `You completed ${completed} of the ${counted(due, 'planned workout')} that ${due === 1 ? 'was' : 'were'} due.`;
  if (sessions.length === 0) {
    return said(
      [
        `Nothing is logged for ${name}. If you trained, add it with "Log a session" on Today. If not, start again with something easy.`,
        planComment,
      ],
      ['Plan my week', 'Easy 30 min workout'],
    );
  }
  const rated = sessions.filter(({ sport, rpe }) => isEnduranceSport(sport) && rpe);
  const hard = rated.filter(({ rpe = 0 }) => rpe >= HARD_RPE);
  return said(
    [
      `${capitalized(name)}: ${counted(sessions.length, 'session')}, ${timeWords(minutesOf(sessions))} in all.`,
      bullets(sportLines(sessions, trainee)),
      planComment,
      loadComment(loadRatio(trainee, from, to)),
      rated.length >= 3 &&
        hard.length * 2 > rated.length &&
        `You rated ${hard.length} of ${rated.length} endurance sessions 7 or higher. Most should feel easy, so slow the easy ones down.`,
    ],
    ['Plan next week'],
  );
}

export function readinessReply(trainee: Trainee): Reply {
  const { today } = trainee;
  const lastDays = sessionsBetween(trainee, shiftDate(today, -1), today);
  const ratio = loadRatio(trainee, shiftDate(today, -6), today);
  const needsEasyDay = lastDays.some(({ rpe = 0 }) => rpe >= HARD_RPE) || (ratio ?? 1) > BIG_RISE;
  return said(
    [
      `I can only go by your log here, not by sleep or heart data. It shows ${counted(lastDays.length, 'session')} since yesterday.`,
      loadComment(ratio),
      needsEasyDay
        ? 'I would keep today easy, or rest.'
        : 'Nothing in it speaks against training as planned. If you feel unusually tired, trust that and go easy.',
    ],
    ['Make today’s workout easier', '20 min mobility'],
  );
}

export function agendaReply({ planned, today }: Trainee): Reply {
  const ahead = planned.filter(
    ({ date, status }) =>
      date >= today && daysBetween(today, date) < 7 && (status === 'planned' || status === 'adapted'),
  );
  if (ahead.length === 0)
    return said(['Nothing is planned for the next seven days.'], ['Plan my week', 'A workout for today']);
  const lines = ahead
    .sort((a, b) => a.date.localeCompare(b.date))
    .map(({ date, templateSnapshot }) => `${capitalized(dayWords(date, today))}: ${templateSnapshot.title}`);
  return said(
    [ahead[0]?.date === today ? 'Coming up:' : 'Nothing is planned for today. Coming up:', bullets(lines)],
    ['How was my week?'],
  );
}
