import { findExercise } from '../../exercises';
import { isEnduranceSport } from '../../workout';
import { writeSingle } from '../schedule';
import type { Trainee } from '../trainee';
import type { Setting } from '../workouts';
import {
  assumed,
  avoidedWords,
  dayWords,
  equipmentWords,
  listed,
  said,
  SPORT_WORDS,
  timeWords,
  type Reply,
} from './wording';

const THRESHOLD_NAMES = {
  run: ['thresholdPaceSecPerKm', 'threshold pace'],
  bike: ['ftpW', 'FTP'],
  swim: ['cssSecPer100m', 'CSS pace'],
} as const;
const BIG_JUMP = 1.4;

export function missingThreshold(sport: string, { athlete }: Setting): string | false {
  if (!isEnduranceSport(sport)) return false;
  const [field, name] = THRESHOLD_NAMES[sport];
  return (
    !athlete[field] &&
    `you go by ${athlete.maxHr ? 'heart rate' : 'feel'} for ${SPORT_WORDS[sport].activity}, since no ${name} is set`
  );
}

export function workoutReply(setting: Setting, trainee: Trainee, notes: string[]): Reply {
  const { brief, today, level } = setting;
  const { workout, overloadNotes, recipe, habits } = writeSingle(setting, trainee);
  const { sport } = workout;
  const minutes = workout.estDurationSec / 60;
  const date = brief.date ?? today;
  const usesGear = workout.blocks.some(({ steps }) =>
    steps.some(
      ({ kind, exerciseId }) =>
        kind === 'exercise' && findExercise(exerciseId)?.equipment.join() !== 'bodyweight',
    ),
  );
  const longestMin = sport === 'run' ? habits.bySport.run?.longestMin : undefined;
  const leftOut = (brief.sports ?? []).filter(
    (other) => other !== sport && isEnduranceSport(other) && isEnduranceSport(sport),
  );
  const missing = (brief.include ?? []).filter(
    (id) => !workout.blocks.some(({ steps }) => steps.some(({ exerciseId }) => exerciseId === id)),
  );
  const namesOf = (ids: string[]): string[] => ids.map((id) => findExercise(id)?.name.toLowerCase() ?? id);
  const unmet = namesOf(missing.filter((id) => !setting.canUse(id)));
  const unplaced = namesOf(missing.filter((id) => setting.canUse(id)));

  const reply = said(
    [
      `${workout.title} for ${dayWords(date, today)}, about ${timeWords(minutes)}${brief.equipment?.length && !isEnduranceSport(sport) ? `, with ${equipmentWords(brief.equipment)}` : ''}. ${workout.note ?? ''}`.trim(),
      longestMin !== undefined &&
        minutes > Math.max(45, longestMin * BIG_JUMP) &&
        `That is well past your longest run of the last four weeks, ${timeWords(longestMin)}. Take walk breaks, or ask me to make it shorter.`,
      brief.minutes !== undefined &&
        Math.abs(minutes / brief.minutes - 1) > 0.15 &&
        `What you asked for does not come to ${timeWords(brief.minutes)} at your pace, so I kept the work and let the time follow.`,
      leftOut.length > 0 &&
        `One workout holds one sport here, so ask again for the ${listed(leftOut.map((other) => SPORT_WORDS[other].workout))}.`,
      isEnduranceSport(sport) &&
        brief.focus &&
        `This is the ${SPORT_WORDS[sport].workout} alone, so ask again for the strength part.`,
      unmet.length > 0 &&
        `I left out the ${listed(unmet)}, which your equipment or your other wishes rule out.`,
      unplaced.length > 0 && `I found no place for the ${listed(unplaced)}. Edit adds any exercise.`,
      brief.distanceM !== undefined &&
        !recipe.distanceM &&
        'I write this kind of workout by time, so it does not follow your distance.',
      sport === 'gym' &&
        brief.sports?.some(isEnduranceSport) &&
        'This is the strength part alone, so ask again for the rest.',
      avoidedWords(brief),
      assumed([
        ...notes,
        !brief.sports && !brief.focus && `you want a ${SPORT_WORDS[sport].workout}`,
        !brief.minutes &&
          !recipe.distanceM &&
          !recipe.repeats &&
          `you have about ${timeWords(recipe.minutes)}${habits.bySport[sport] ? ', going by your log' : ''}`,
        !brief.equipment && usesGear && 'you have a fully equipped gym',
        sport === 'swim' && !brief.pool && `the pool is ${setting.pool.length} ${setting.pool.unit}`,
        !brief.experience && `your level is ${level}, as in your profile`,
        missingThreshold(sport, setting),
      ]),
    ],
    [
      'Make it shorter',
      setting.effort < 0 ? 'Make it harder' : 'Make it easier',
      isEnduranceSport(sport)
        ? workout.blocks.some(({ repeats }) => repeats > 1)
          ? 'Make it longer'
          : 'Make it intervals'
        : 'Another version',
      ...(usesGear ? ['No equipment'] : []),
    ],
  );
  return {
    ...reply,
    cards: [{ ...workout, date, ...(overloadNotes.length > 0 && { overloadNotes }) }],
    brief: { ...brief, sports: [sport], focus: recipe.focus },
  };
}
