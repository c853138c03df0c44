import { findExercise } from '../exercises';
import type { ChatMessage } from '../records';
import { briefSchema } from './brief';
import { readRequest, type Earlier, type Request, type Topic } from './reading';
import {
  adjustReply,
  admitting,
  agendaReply,
  exerciseNamedIn,
  HEALTH_ADVICE,
  DAY_OFF_ADVICE,
  helpReply,
  liftReply,
  METHOD,
  MISSED_ADVICE,
  readinessReply,
  reviewReply,
  said,
  trainingReply,
  zonesReply,
  type Reply,
} from './replies';
import type { Trainee } from './trainee';

type EarlierMessage = Pick<ChatMessage, 'cards' | 'brief' | 'plan'>;

function earlierOf(conversation: readonly EarlierMessage[]): Earlier | undefined {
  const message = conversation.findLast(({ brief, cards }) => brief && cards.length > 0);
  const brief = briefSchema.safeParse(message?.brief).data;
  if (!message || !brief) return undefined;
  const lengthsMin = message.cards.map(({ estDurationSec = 0 }) => estDurationSec / 60).sort((a, b) => a - b);
  const cardsByWeek = (message.plan?.weeks ?? []).map(({ start }, index, weeks) =>
    message.cards.filter(({ date = '' }) => date >= start && date < (weeks[index + 1]?.start ?? '9999')),
  );
  const [fullest = []] = cardsByWeek.sort((a, b) => b.length - a.length);
  return {
    brief,
    minutes: Math.min(brief.minutes ?? Infinity, lengthsMin[Math.floor(lengthsMin.length / 2)] ?? 0),
    daysPerWeek: fullest.length || 1,
    sports: fullest.map(({ sport }) => sport),
  };
}

/** `conversation` is what came before, oldest first. */
export function understand(
  message: string,
  { athlete, today }: Trainee,
  conversation: readonly EarlierMessage[] = [],
): Request {
  return readRequest(message, athlete, today, earlierOf(conversation));
}

function techniqueReply(text: string, trainee: Trainee): Reply {
  const name = findExercise(exerciseNamedIn(text))?.name;
  if (!name)
    return helpReply(
      trainee,
      'I do not know that exercise. The library, under Workouts, lists the ones I do.',
    );
  return said(
    [`Open ${name} in the exercise library, under Workouts, for pictures, instructions and form cues.`],
    [`Workout with ${name.toLowerCase()}`],
  );
}

const TOPIC_REPLIES: Record<Topic, (text: string, trainee: Trainee) => Reply> = {
  emergency: () => said(HEALTH_ADVICE.emergency),
  pain: () => said(HEALTH_ADVICE.pain),
  illness: () => said(HEALTH_ADVICE.illness),
  medical: () => said(HEALTH_ADVICE.medical),
  review: reviewReply,
  agenda: (_, trainee) => agendaReply(trainee),
  readiness: (_, trainee) => readinessReply(trainee),
  adjustToday: adjustReply,
  zones: zonesReply,
  liftProgress: (text, trainee) => {
    const exerciseId = exerciseNamedIn(text);
    return exerciseId && findExercise(exerciseId)?.pattern !== 'engine'
      ? liftReply(exerciseId, trainee)
      : reviewReply('month', trainee);
  },
  technique: techniqueReply,
  missed: () => said([MISSED_ADVICE], ['What’s on today?', 'Plan my week']),
  dayOff: () => said(DAY_OFF_ADVICE, ['10 min easy mobility', 'Plan an easier week']),
  method: () => said(METHOD, ['Plan my week']),
  nutrition: (_, trainee) =>
    helpReply(trainee, 'I do not give advice on food or supplements; a registered dietitian can.'),
  thanks: () => said(['You are welcome. Enjoy the training.']),
  help: (_, trainee) =>
    helpReply(trainee, 'Hello. I am the built-in coach, and I work from rules and your training log.'),
};

/** The built-in coach's reply. */
export function answer(request: Request, trainee: Trainee): Reply {
  switch (request.kind) {
    case 'training':
      return admitting(request.unused, trainingReply(request.brief, trainee, request.notes));
    case 'topic':
      return TOPIC_REPLIES[request.topic](request.text, trainee);
    case 'problem':
      return said([request.problem]);
    case 'unknown':
      return helpReply(trainee, 'I did not understand that.');
  }
}
