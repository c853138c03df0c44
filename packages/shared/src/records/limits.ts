export const LIMITS = {
  blocks: 50,
  /** Steps as written, before repeats are unrolled. */
  authoredSteps: 200,
  unrolledSteps: 5000,
  repeats: 50,
  /** For one step and for a manual Session. A recorded Session may be longer. */
  durationSec: 12 * 3600,
  reps: 10_000,
  loadKg: 2000,
  distanceM: 1_000_000,
  nameChars: 120,
  noteChars: 5000,
  programWeeks: 104,
  programWorkouts: 1000,
  rosterAthletes: 100,
  inviteDays: 14,
  /** 24 hours at 1 Hz, with room to spare. */
  routePoints: 200_000,
  /** Signed-out accounts that one sign-in can ask after. */
  heldAccounts: 100,
  pushChanges: 500,
  pullChanges: 5000,
} as const;
