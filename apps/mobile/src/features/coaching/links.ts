import type { CoachLink } from '@multisport/shared/records';
import { useRecords, useUser } from '@/store';

/** Someone who goes back to the athlete role keeps the roster for as long as they have athletes. */
export function useIsCoach(): boolean {
  const { id, role } = useUser();
  const hasAthletes = useRecords('coachLink').some((link) => link.coachId === id && link.status === 'active');
  return role === 'coach' || hasAthletes;
}

export function useOwnCoach(): CoachLink | undefined {
  const { id } = useUser();
  return useRecords('coachLink').find((link) => link.athleteId === id && link.status === 'active');
}
