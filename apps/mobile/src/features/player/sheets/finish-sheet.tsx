import { hasTrained } from '@multisport/shared/player';
import type { ReactNode } from 'react';
import { Button, Notice, Row, Sheet, Text } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { act, useLive, useProgress } from '../engine/store';
import { discardAndLeave, finishAndReview } from '../leave';
import { closeOverlay, openOverlay } from '../overlay';
import { Rating } from '../parts/rating';

/** The workout ends at `atMs`, however long the rating takes. */
export function FinishSheet({ atMs }: { atMs: number }): ReactNode {
  const { slots, phase, cursor } = useProgress();
  const isEmpty = useLive(({ state }) => !hasTrained(state, atMs));
  const open = slots.filter(
    ({ outcome, planned, face }, index) =>
      !outcome && planned && !(index === cursor && phase === 'work' && face === 'interval'),
  );

  if (open.some(({ face }) => face === 'swim')) {
    return (
      <Sheet title={t('finish')} onClose={closeOverlay}>
        <Text>{t('swimOpen')}</Text>
        <Button kind="main" label={t('asWritten')} onPress={() => act({ type: 'swimDone' })} />
        <Button label={t('differed')} onPress={() => openOverlay({ name: 'swimDifferences' })} />
        <Button kind="danger" label={t('discard')} onPress={() => void discardAndLeave()} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('howHard')} onClose={closeOverlay}>
      {isEmpty ? (
        <Notice text={t('nothingDone')} />
      ) : (
        open.length > 0 && <Text kind="caption">{t('stepsLeft', { count: open.length })}</Text>
      )}
      <Rating onRate={(rpe) => finishAndReview({ atMs, rpe })} />
      <Row>
        <Button grow kind="danger" label={t('discard')} onPress={() => void discardAndLeave()} />
        <Button grow label={t('withoutRpe')} onPress={() => finishAndReview({ atMs })} />
      </Row>
    </Sheet>
  );
}
