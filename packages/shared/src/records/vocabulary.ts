// The lists that records are made from. They stand apart from the schemas, so that using one does not load zod.

export const SPORTS = ['gym', 'run', 'bike', 'swim', 'crossfit', 'hyrox', 'functional', 'triathlon'] as const;
export type Sport = (typeof SPORTS)[number];

export const DIVISIONS = ['women', 'men', 'womenPro', 'menPro'] as const;
export type Division = (typeof DIVISIONS)[number];

export const MUSCLES = [
  'chest',
  'back',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'core',
  'glutes',
  'quads',
  'hamstrings',
  'calves',
  'hips',
] as const;
export type Muscle = (typeof MUSCLES)[number];

export const PATTERNS = [
  'squat',
  'hinge',
  'push',
  'pull',
  'lunge',
  'carry',
  'trunk',
  'jump',
  'engine',
  'isolation',
  'mobility',
] as const;
export type Pattern = (typeof PATTERNS)[number];

/** What one set of the exercise is usually counted in. */
export const MEASURES = ['loadReps', 'reps', 'time', 'distance', 'loadDistance'] as const;
export type Measure = (typeof MEASURES)[number];

export const SESSION_DETAIL_FIELDS = ['setsLogged', 'laps', 'performed'] as const;

export const PRODUCTS = ['athlete_monthly', 'athlete_yearly', 'coach_monthly', 'coach_yearly'] as const;

export const EXPERIENCE_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Experience = (typeof EXPERIENCE_LEVELS)[number];

export const AIMS = ['strength', 'muscle', 'endurance', 'race', 'weightLoss', 'health'] as const;
export type Aim = (typeof AIMS)[number];

export const STEP_ROLES = ['warmup', 'recovery', 'cooldown', 'transition', 'drop'] as const;
export type StepRole = (typeof STEP_ROLES)[number];

export const SCORE_KINDS = ['time', 'roundsReps', 'reps', 'lowestReps', 'load'] as const;
export type ScoreKind = (typeof SCORE_KINDS)[number];

/** Raised, with a migration, whenever a stored record's shape changes in a way that older data does not meet. */
export const RECORD_FORMAT = 1;

export const COLLECTION_NAMES = [
  'user',
  'exercise',
  'workoutTemplate',
  'program',
  'plannedWorkout',
  'session',
  'comment',
  'goal',
  'measurement',
  'dailyMetric',
  'chatMessage',
  'coachLink',
  'planUpdate',
  'deviceConnection',
  'subscription',
] as const;
export type Collection = (typeof COLLECTION_NAMES)[number];

const collectionNames = new Set<string>(COLLECTION_NAMES);
export const isCollection = (name: string): name is Collection => collectionNames.has(name);
