import type { CoachLink, Comment, PlanUpdate } from '@multisport/shared/records';
import { shiftDate } from '@multisport/shared/units';
import { useRecords, useToday } from '@/store';

const NEWS_DAYS = 14;

export type News = PlanUpdate | Comment;

/** What this coach has lately published or written, oldest first. */
export function useNews({ coachId }: CoachLink): News[] {
  const since = shiftDate(useToday(), -NEWS_DAYS);
  const updates = useRecords('planUpdate').filter((update) => update.coachId === coachId);
  // A granted move is told by its update.
  const comments = useRecords('comment').filter(
    ({ authorId, answer }) => authorId === coachId && !answer?.isAccepted,
  );
  return [...updates, ...comments]
    .filter(({ createdAt }) => createdAt >= since)
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}
