import type { Comment, PlannedWorkout } from '../records';
import type { LocalDate } from '../units';

export const isFromAthlete = ({ authorId, athleteId }: Comment): boolean => authorId === athleteId;

/** The comments on one workout, oldest first, whether they name its plan or its Session. */
export function threadOf(
  comments: readonly Comment[],
  { plannedWorkoutId, sessionId }: Pick<Comment, 'plannedWorkoutId' | 'sessionId'>,
): Comment[] {
  return comments
    .filter(
      (comment) =>
        (plannedWorkoutId && comment.plannedWorkoutId === plannedWorkoutId) ||
        (sessionId && comment.sessionId === sessionId),
    )
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

export interface MoveRequest {
  comment: Comment;
  plan: PlannedWorkout;
  moveTo: LocalDate;
}

/** A plan's latest request, until it is answered, its day has passed or the workout is done. */
export function openMoveRequests(
  comments: readonly Comment[],
  plans: readonly PlannedWorkout[],
  today: LocalDate,
): MoveRequest[] {
  const asks = comments.filter((comment) => comment.moveTo && isFromAthlete(comment));
  const answered = new Set(
    comments.flatMap((comment) => (isFromAthlete(comment) ? [] : comment.answer?.commentId)),
  );
  return plans.flatMap((plan) => {
    const comment = threadOf(asks, { plannedWorkoutId: plan.id }).at(-1);
    const moveTo = comment?.moveTo;
    if (!moveTo || answered.has(comment.id) || !plan.assignedBy) return [];
    return plan.status === 'completed' || moveTo === plan.date || moveTo < today
      ? []
      : { comment, plan, moveTo };
  });
}
