import { BUILT_IN_EXERCISES, findExercise, searchExercises } from '@multisport/shared/exercises';
import { parseWorkout } from '@multisport/shared/notation';
import { briefSchema, trainingReply, type Reply, type Trainee } from '@multisport/shared/planner';
import {
  chatCardSchema,
  dateField,
  describeFault,
  LIMITS,
  nameField,
  sportField,
  type ChatCard,
} from '@multisport/shared/records';
import { daysBetween } from '@multisport/shared/units';
import { workoutTotals } from '@multisport/shared/workout';
import type { Tool, ToolSet } from 'ai';
import { z } from 'zod';

export type Proposal = Pick<Reply, 'cards' | 'plan' | 'brief'>;

const SEARCH_RESULTS = 12;
const FURTHEST_DAYS = 400;

const NOTATION = `One block a line, as "Name: steps". For example:
Warm-up: 10min z2
Main: 5x(400m z4, 90s rest)
Back squat 3x5 @100kg rest 3min
AMRAP 12min: 10 burpees, 15 air squats
Cool-down: 5min z1`;

const workoutInput = z.object({
  sport: sportField,
  title: nameField.min(1),
  date: dateField.optional(),
  text: z.string().max(5000).describe(NOTATION),
});
const searchInput = z.object({
  query: z.string().max(100).describe('Part of a name, a muscle or a piece of equipment.'),
});

/** The schemas, the limits and the catalog: what every card meets before it is shown. */
function faultOf(card: ChatCard, { athlete, today }: Trainee): string | undefined {
  const invalid = describeFault(chatCardSchema, card);
  if (invalid) return invalid;
  const steps = card.blocks.flatMap((block) => block.steps);
  const unknown = steps.find(({ exerciseId, kind }) =>
    exerciseId ? !findExercise(exerciseId) : kind === 'exercise',
  );
  if (steps.length === 0) return 'The workout has no steps.';
  if (unknown) return `"${unknown.exerciseId}" is not in the catalog.`;
  if (card.date && (card.date < today || daysBetween(today, card.date) > FURTHEST_DAYS))
    return `The date must lie in the year from ${today}.`;
  const isRace = card.title.startsWith('Race day');
  return !isRace && workoutTotals(card, athlete).durationSec > LIMITS.durationSec
    ? 'The workout lasts over 12 hours.'
    : undefined;
}

/** A proposing tool hands back its cards, or throws the reason that the model is given for one repair. */
function proposingTool<Input>(
  description: string,
  inputSchema: z.ZodType<Input>,
  trainee: Trainee,
  propose: (input: Input) => Proposal & { text: string },
): Tool<Input, Proposal & { text: string }> {
  return {
    description,
    inputSchema,
    execute: (input: Input) => {
      const proposal = propose(input);
      const fault = proposal.cards.map((card) => faultOf(card, trainee)).find(Boolean);
      if (fault) throw new Error(fault);
      return proposal;
    },
    toModelOutput: ({ output }) => ({ type: 'text', value: output.text }),
  };
}

/** None of these writes anything. */
export function toolsFor(trainee: Trainee): ToolSet {
  const search: Tool<z.infer<typeof searchInput>, string[]> = {
    description: 'Finds exercises in the catalog.',
    inputSchema: searchInput,
    execute: ({ query }) =>
      searchExercises(BUILT_IN_EXERCISES, query)
        .slice(0, SEARCH_RESULTS)
        .map(({ id, name, equipment }) => `${name} (id ${id}; ${equipment.join(', ')})`),
  };
  return {
    search_exercises: search,
    propose_training: proposingTool(
      'Has the planner write a workout, a week or a plan. Give only what the athlete asked for.',
      briefSchema,
      trainee,
      (brief) => trainingReply(brief, trainee),
    ),
    propose_workout: proposingTool(
      'Proposes one workout written out in the app’s notation.',
      workoutInput,
      trainee,
      ({ sport, title, date = trainee.today, text }) => {
        const { template, problems } = parseWorkout(text, { sport, athlete: trainee.athlete });
        if (problems.length > 0)
          throw new Error(
            problems
              .map(({ line, message, suggestion }) => `Line ${line}: ${message} ${suggestion ?? ''}`)
              .join('\n'),
          );
        return { cards: [{ ...template, title, date }], text: 'The athlete now sees this card.' };
      },
    ),
  };
}
