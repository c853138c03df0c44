import { useEffect, useState, type ReactNode } from 'react';
import { Button, Icon, Row, Section, Text } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { act, useProgress } from '../engine/store';
import { finishAndReview } from '../leave';
import { openOverlay } from '../overlay';
import { UndoButton } from '../parts/controls';
import { PlayerFrame } from '../parts/frame';
import { Rating } from '../parts/rating';
import { ScoreCard, useEndedScores } from '../parts/score-card';

/** A slap that was meant for the round button, which stood here a moment ago, must not end the workout. */
const SETTLE_MS = 1200;

const finishNow = (rpe: number | undefined): void => finishAndReview({ atMs: Date.now(), rpe });

/** Every step is over: the scores to complete, and one tap to save. */
export function DoneFace(): ReactNode {
  const clockIds = useEndedScores();
  const last = useProgress().slots.at(-1);
  const [hasSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  const footer = (
    <Row>
      <UndoButton />
      {last?.face === 'interval' ? (
        <Button
          grow
          tall
          label={t('keepGoing')}
          onPress={() => act({ type: 'addStep', step: { kind: 'interval', open: true, sport: last.sport } })}
        />
      ) : (
        <Button
          grow
          tall
          icon="plus"
          label={t('addExercise')}
          onPress={() => openOverlay({ name: 'addExercise' })}
        />
      )}
    </Row>
  );
  return (
    <PlayerFrame footer={footer}>
      <Row>
        <Icon name="check-circle" size={32} tone="good" />
        <Text kind="figure" role="heading" aria-level={2} grow>
          {t('complete')}
        </Text>
      </Row>
      {clockIds.map((clockId) => (
        <ScoreCard key={clockId} clockId={clockId} />
      ))}
      <Section title={t('howHard')}>
        <Rating disabled={!hasSettled} onRate={finishNow} />
      </Section>
    </PlayerFrame>
  );
}
