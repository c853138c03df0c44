import { findExercise, matchExerciseName } from '../../exercises';
import { workSetsOf } from '../../progression';
import { formatClock, formatLoad, loadUnitOf, paceQuantity } from '../../units';
import {
  isEnduranceSport,
  maxHrOf,
  zoneEffort,
  ZONES,
  type Effort,
  type EnduranceSport,
} from '../../workout';
import { mentionsIn } from '../reading';
import type { Trainee } from '../trainee';
import { fromTheLog, settingFor } from '../workouts';
import { suggestedPrompts } from './suggestions';
import { bullets, capitalized, said, SPORT_WORDS, type Reply } from './wording';

export const HEALTH_ADVICE = {
  emergency: [
    'Stop training. Chest pain, fainting, an irregular heartbeat, trouble breathing or a blow to the head needs a medical professional now: call your local emergency number if it is happening or severe, and otherwise see a doctor today.',
    'I cannot diagnose it. Please rest, and do not train again until a doctor has cleared you.',
  ],
  pain: [
    'Sorry to hear that. Rest from anything that brings it on, and do not train through it.',
    'I cannot diagnose it, so please see a doctor or a physiotherapist, and soon if it is sharp, swollen, getting worse or still there after a few days. Once they are happy for you to train, tell me what to leave out, such as "no running this week".',
  ],
  illness: [
    'Sorry to hear that. Rest until you feel well again, and never train with a fever or symptoms in your chest. Missed workouts do not need making up.',
    'I cannot diagnose it, so please see a doctor if it is severe, gets worse or lingers. When you are better, ask me for an easier week.',
  ],
  medical: [
    'That calls for a medical professional rather than for me. Ask your doctor what training is right for you, and rest if you are unsure in the meantime.',
    'Once you know your limits, give them to me as a request, such as "easy 30 min ride" or "no jumping".',
  ],
};

export const MISSED_ADVICE =
  'One missed workout changes nothing. Let it go and carry on with the plan; do not squeeze it in beside a hard day. If you missed a week or more, ask me for a new plan, which will start from your log.';

export const DAY_OFF_ADVICE = [
  'Then take the day off. Rest is part of training, and one day costs you no fitness. If something is planned, skip it or move it on the calendar.',
  'If it is only the start that is hard, ten easy minutes count too. And if you have felt this way for a week or more, ask me for an easier week.',
];

export const METHOD = [
  'Fitness is built while you recover. So most endurance work is easy, which lets you do enough of it and arrive fresh at the one to three hard days, and those are kept apart.',
  'Volume rises by about a tenth a week, every fourth week is lighter, and a taper sheds fatigue before a race. Three or four days a week suit most people, and nearly everyone does best with at least one day off.',
];

const ZONE_USES = ['recovery', 'easy', 'tempo', 'threshold', 'short intervals'];
const THRESHOLD_TESTS = { run: 'Running threshold test', bike: 'FTP test', swim: 'CSS test' };

function effortWords({ kind, low, high }: Effort, sport: EnduranceSport, { athlete }: Trainee): string {
  if (kind !== 'secPerM') return `${low}–${high} ${kind === 'watts' ? 'W' : 'bpm'}`;
  const [fast, slow] = [low, high].map((secPerM) => paceQuantity(secPerM, { units: athlete.units, sport }));
  return `${fast?.value}–${slow?.value} ${slow?.unit}`;
}

export function zonesReply(text: string, trainee: Trainee): Reply {
  const { athlete, today } = trainee;
  const sport =
    [...mentionsIn(text).map((mention) => mention.sport ?? ''), ...(athlete.sports ?? [])].find(
      isEnduranceSport,
    ) ?? 'run';
  const maxHr = maxHrOf(athlete, Number(today.slice(0, 4)));
  const efforts = ZONES.map((zone) =>
    zoneEffort(zone, sport, /\b(?:heart|hr)\b/.test(text) ? { maxHr } : { ...athlete, maxHr }),
  );
  const byHeart = efforts[0]?.kind === 'bpm';
  return said(
    [
      `Your ${SPORT_WORDS[sport].activity} zones:`,
      bullets(
        efforts.map(
          (effort, index) => `Zone ${index + 1}, ${ZONE_USES[index]}: ${effortWords(effort, sport, trainee)}`,
        ),
      ),
      byHeart &&
        `These come from ${athlete.maxHr ? 'your' : 'an estimated'} max heart rate of ${maxHr}. A test gives you zones by pace or power, which you can enter in Settings.`,
    ],
    byHeart ? [THRESHOLD_TESTS[sport]] : [],
  );
}

/** The longest run of words that names an exercise. */
export function exerciseNamedIn(text: string): string | undefined {
  const words = text.split(/[^a-z]+/);
  for (let length = 4; length > 0; length--) {
    for (let start = 0; start + length <= words.length; start++) {
      const exercise = matchExerciseName(words.slice(start, start + length).join(' '));
      if (exercise) return exercise.id;
    }
  }
  return mentionsIn(text).find(({ exerciseId }) => exerciseId)?.exerciseId;
}

export function liftReply(exerciseId: string, trainee: Trainee): Reply {
  const setting = settingFor({}, trainee);
  const name = findExercise(exerciseId)?.name.toLowerCase() ?? '';
  const visits = (setting.visits.get(exerciseId) ?? []).map(workSetsOf).filter((sets) => sets.length > 0);
  const { note } = fromTheLog(
    { kind: 'exercise', exerciseId, sets: visits[0]?.length ?? 3, reps: 8 },
    setting,
  );
  const lines = visits.slice(0, 3).map((sets, index) => {
    const written = sets.map(({ reps, loadKg, loadUnit, durationSec }) =>
      reps === 0 && durationSec
        ? formatClock(durationSec)
        : loadKg
          ? `${reps} × ${formatLoad(loadKg, loadUnit ?? loadUnitOf(trainee.athlete.units))}`
          : `${reps} reps`,
    );
    return `${['Last time', 'The time before', 'Before that'][index]}: ${written.join(', ')}`;
  });
  return said(
    lines.length > 0
      ? [`${capitalized(name)}, from your log:`, bullets(lines), note]
      : [
          note ??
            `Your recent log has no ${name}. Start light, and add weight set by set until 8 reps leave about 3 in reserve. Log it, and I will take it from there.`,
        ],
    [`Workout with ${name}`],
  );
}

export function helpReply({ athlete }: Trainee, opening: string): Reply {
  return said(
    [
      opening,
      'I write a workout, a week or a plan toward a race, and I can review your training. Tell me the sport, the time you have and any equipment, or pick one of these.',
    ],
    suggestedPrompts(athlete),
  );
}
