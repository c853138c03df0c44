import { nameOf, type ReviewEntry } from '@multisport/shared/coaching';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, MenuSheet, Notice, Row, Text } from '@/components/ui';
import { RepeatBars, sessionLine } from '@/features/log';
import { StepList } from '@/features/workout-view';
import { coachingText as t } from '@/i18n/en/coaching';
import { space } from '@/theme';
import { CommentThread } from '../comment-thread';
import { changeAthlete } from '../data/cache';
import type { AthleteLog } from '../data/queries';
import { openReplay } from './athlete-replay';
import { entryTitle, entryVerdict } from './entry-card';
import { EntrySheet } from './entry-sheet';
import { linkEntries } from './link-entries';
import { StepStrips } from './step-strips';

const styles = StyleSheet.create({
  card: { padding: space.md },
  links: { marginLeft: -space.sm },
});

function Work({ entry, log }: { entry: ReviewEntry; log: AthleteLog }): ReactNode {
  const { review, plan, session, sport } = entry;
  const { athlete } = log;
  if (!session) return plan && <StepList workout={plan.templateSnapshot} athlete={athlete} />;
  if (!review || review.basis === 'totals') return <Text kind="lead">{entryVerdict(entry, athlete)}</Text>;
  return review.repeats.length > review.workPlanned / 2 ? (
    <RepeatBars
      listsReadings
      repeats={review.repeats}
      context={{ sport, pool: review.workout.pool, units: athlete.units }}
    />
  ) : (
    <>
      {review.workPlanned <= 1 && <Text kind="heading">{sessionLine(session, athlete)}</Text>}
      <StepStrips review={review} log={log} />
    </>
  );
}

interface EntryFocusProps {
  entry: ReviewEntry;
  log: AthleteLog;
  /** Another workout of its day stands between it and its own card. */
  showsTitle?: boolean;
}

/** One workout opened: each repeat or set against its target, beside what the two of them said of it. */
export function EntryFocus({ entry, log, showsTitle }: EntryFocusProps): ReactNode {
  const [sheet, setSheet] = useState<'details' | 'link'>();
  const close = (): void => setSheet(undefined);
  const { plan, session, review, thread } = entry;
  const { athlete } = log;
  const title = entryTitle(entry);
  const note = session ? session.notes : plan?.skipReason;
  const [actual, planned] = [session?.rpe, review?.plannedRpe];
  const links = linkEntries(entry, log);
  const linkLabel = t(plan && session ? 'fixLink' : session ? 'linkToPlan' : 'linkSession');

  return (
    <Card gap="xs" role="region" aria-label={title} style={styles.card}>
      {showsTitle && <Text kind="strong">{title}</Text>}
      {entry.crossedEdit && <Notice tone="caution" text={t('crossedEdit', { title })} />}
      <Work entry={entry} log={log} />
      <Row wrap gap="none" style={styles.links}>
        {session && <Button kind="link" label={t('details')} onPress={() => setSheet('details')} />}
        {session?.metrics?.hasPositions && (
          <Button kind="link" label={t('replay')} onPress={() => openReplay(session, athlete)} />
        )}
        {links.length > 0 && <Button kind="link" label={linkLabel} onPress={() => setSheet('link')} />}
      </Row>
      <Column gap="sm">
        <Text kind="label">
          {actual ? t(planned ? 'rpeAgainst' : 'rpe', { actual, planned }) : t('comments')}
        </Text>
        {note ? <Text selectable>{t('need.note', { text: note })}</Text> : null}
        <CommentThread
          subjectId={plan?.id ?? session?.id}
          thread={thread}
          hasNote={Boolean(note)}
          nameOf={() => nameOf(athlete)}
          onSend={(comment) =>
            changeAthlete('POST', athlete.id, '/comments', {
              ...comment,
              plannedWorkoutId: plan?.id,
              sessionId: session?.id,
            })
          }
        />
      </Column>
      {sheet === 'details' && <EntrySheet entry={entry} log={log} onClose={close} />}
      {sheet === 'link' && <MenuSheet title={linkLabel} entries={links} onClose={close} />}
    </Card>
  );
}
