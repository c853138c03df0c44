import type { ReviewEntry } from '@multisport/shared/coaching';
import { sessionIdsOf } from '@multisport/shared/training';
import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui';
import { SessionBody } from '@/features/log';
import { joinParts, WorkoutOverview } from '@/features/workout-view';
import { dateText } from '@/i18n';
import type { AthleteLog } from '../data/queries';
import { openReplay } from './athlete-replay';
import { entryTitle } from './entry-card';

/** Every repeat, set and split of what was done, or the steps of what is planned. */
export function EntrySheet({
  entry,
  log,
  onClose,
}: {
  entry: ReviewEntry;
  log: AthleteLog;
  onClose: () => void;
}): ReactNode {
  const { plan, session } = entry;
  const { athlete, exercises, measurements } = log;
  const legs = (plan ? sessionIdsOf(plan) : []).flatMap(
    (id) => log.sessions.find((one) => one.id === id) ?? [],
  );
  return (
    <Sheet title={joinParts(entryTitle(entry), dateText(entry.date))} onClose={onClose}>
      {session ? (
        <SessionBody
          session={session}
          athlete={athlete}
          plan={plan}
          legSessions={legs}
          exercises={exercises}
          measurements={measurements}
          onReplay={() => {
            onClose();
            openReplay(session, athlete);
          }}
        />
      ) : (
        plan && <WorkoutOverview workout={plan.templateSnapshot} athlete={athlete} />
      )}
    </Sheet>
  );
}
