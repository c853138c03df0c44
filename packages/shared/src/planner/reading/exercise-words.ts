import { BUILT_IN_EXERCISES, plainWords, type ExerciseFacts } from '../../exercises';

const isLiftOrSkill = ({ pattern, sports }: ExerciseFacts): boolean =>
  pattern !== 'mobility' &&
  sports.some((sport) => ['gym', 'crossfit', 'hyrox', 'functional'].includes(sport));

/** The catalog's names of several words, longest first. Alone, a word such as "press" or "free" is too often something else. */
export const EXERCISE_NAMES = BUILT_IN_EXERCISES.filter(isLiftOrSkill)
  .flatMap(({ id, name, aliases = [] }) =>
    [name, ...aliases].map((spelling) => ({ exerciseId: id, words: plainWords(spelling) })),
  )
  .filter(({ words }) => words.length > 1)
  .sort((a, b) => b.words.length - a.words.length)
  .map(({ exerciseId, words }) => ({
    exerciseId,
    name: words.join(' '),
    pattern: `${words
      .join(' ?')
      .replace(/y$/, '(?:y|ie)')
      .replace(/(?<!s)s$/, '')}(?:e?s)?`,
    // "No leg curls" means the seated one too.
    stem: exerciseId.includes(words.join('-')) ? words.join('-') : exerciseId,
  }));
