import { recordsOfSession, type BestsContext } from '@multisport/shared/bests';
import type { ExerciseFacts } from '@multisport/shared/exercises';
import { lastAttemptBefore } from '@multisport/shared/logbook';
import type { Athlete, Session } from '@multisport/shared/records';
import { sessionDate } from '@multisport/shared/training';
import { formatClock, quantityText } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { Card, Item, Row, Section, Tag, Text } from '@/components/ui';
import { markKindName, markName, markQuantity, scoreQuantity } from '@/features/progress';
import { joinParts, scoreName } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { logText as t } from '@/i18n/en/log';
import { scoreText } from '../wording';

interface ScoreCardsProps {
  session: Session;
  athlete: Athlete;
  history: readonly Session[] | undefined;
}

export function ScoreCards({ session, athlete, history }: ScoreCardsProps): ReactNode {
  const last = history && lastAttemptBefore(session, history);
  return session.results?.map((result, index) => {
    const { value, unit } = scoreQuantity(result, athlete);
    const splits = result.repsByRound?.map(String) ?? result.roundSplitsSec?.map(formatClock) ?? [];
    return (
      <Card key={index} gap="xs" role="group" aria-label={t('score')}>
        <Text kind="label">
          {joinParts(session.performed?.blocks[result.blockIndex]?.name, scoreName(result.score))}
        </Text>
        <Row spread wrap>
          <Text kind="display">
            {value}
            {unit ? <Text tone="softInk">{` ${unit}`}</Text> : null}
          </Text>
          {result.rx !== undefined && (
            <Tag label={t(result.rx ? 'rx' : 'scaled')} tone={result.rx ? 'good' : 'softInk'} />
          )}
        </Row>
        {result.note ? <Text>{result.note}</Text> : null}
        {splits.length > 1 && <Text kind="caption">{t('roundSplits', { splits: splits.join(' · ') })}</Text>}
        {index === 0 && last?.results?.[0] && (
          <Text kind="caption">
            {t('lastAttempt', {
              score: scoreText(last.results[0], athlete),
              day: dateText(sessionDate(last, athlete.timeZone), 'd MMM yyyy'),
            })}
          </Text>
        )}
      </Card>
    );
  });
}

interface RecordsSectionProps extends ScoreCardsProps {
  exercises: readonly ExerciseFacts[];
  measurements: BestsContext['measurements'];
}

export function RecordsSection({
  session,
  athlete,
  history,
  exercises,
  measurements,
}: RecordsSectionProps): ReactNode {
  const { timeZone, division } = athlete;
  const records = history ? recordsOfSession(session, history, { measurements, timeZone, division }) : [];
  if (records.length === 0) return null;
  return (
    <Section title={t('records')}>
      <Card flush>
        {records.map(({ mark, previous }) => (
          <Item
            key={mark.key}
            icon="trophy"
            iconTone="accent"
            title={markName(mark, exercises)}
            detail={joinParts(
              markKindName(mark),
              t('wasBefore', { value: quantityText(markQuantity(previous, athlete)) }),
            )}
            trailing={<Text kind="lead">{quantityText(markQuantity(mark, athlete))}</Text>}
          />
        ))}
      </Card>
    </Section>
  );
}
