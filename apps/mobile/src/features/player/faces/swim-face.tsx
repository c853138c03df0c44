import { cardsOf, currentSlot, repeatOf, type Slot } from '@multisport/shared/player';
import { Fragment, type ReactNode } from 'react';
import { Button, Card, Column, Icon, Row, Tappable, Text } from '@/components/ui';
import { blockName, joinParts } from '@/features/workout-view';
import { playerText as t } from '@/i18n/en/player';
import { space, themedStyles, tint } from '@/theme';
import { act, useProgress } from '../engine/store';
import { openOverlay } from '../overlay';
import { Transport } from '../parts/controls';
import { PlayerFrame } from '../parts/frame';
import { BigClock, readElapsed, readPhaseClock } from '../parts/live-text';
import { useRestLabel } from '../parts/rest-bar';
import { useSetting } from '../parts/slot-views';
import { ZoneStrip } from '../parts/zone-strip';
import { describeSlot } from '../wording';

const useStyles = themedStyles((palette) => ({
  block: { paddingHorizontal: space.lg, paddingTop: space.sm },
  line: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  current: { backgroundColor: tint(palette.swim) },
}));

/** A tap on a line starts the clock on it, for a swimmer who went ahead without tapping. */
function Line({ line, isCurrent }: { line: Slot[]; isCurrent: boolean }): ReactNode {
  const styles = useStyles();
  const { title, detail } = describeSlot(line[0] as Slot, useSetting(), line.length);
  const open = line.find(({ outcome }) => !outcome);
  const answered = line.filter(({ outcome }) => outcome).length;
  const content = (
    <>
      <Column gap="none" grow>
        <Text kind="figure" tone={isCurrent ? 'swim' : open ? 'ink' : 'faintInk'}>
          {title}
        </Text>
        {detail ? <Text tone="softInk">{detail}</Text> : null}
      </Column>
      {open ? (
        answered > 0 && <Text kind="strong">{t('progress', { done: answered, total: line.length })}</Text>
      ) : (
        <Icon name="check" tone="good" />
      )}
    </>
  );
  if (!open || isCurrent)
    return (
      <Row aria-current={isCurrent} style={[styles.line, isCurrent && styles.current]}>
        {content}
      </Row>
    );
  return (
    <Tappable style={styles.line} onPress={() => act({ type: 'goTo', slotId: open.id })}>
      {content}
    </Tappable>
  );
}

/** The whole set as a whiteboard under a send-off clock. No tap is needed until the end. */
export function SwimFace(): ReactNode {
  const styles = useStyles();
  const progress = useProgress();
  const { blocks } = useSetting().start.workout;
  const restLabel = useRestLabel();
  const slot = currentSlot(progress);
  const { phase } = progress;
  const lines = cardsOf(progress).filter(([first]) => first?.face === 'swim');
  const isRunning = phase === 'work' || phase === 'rest';
  const place = slot && repeatOf(progress, slot);
  const clockName =
    phase === 'rest' ? restLabel : t(!isRunning ? 'elapsed' : slot?.step.everySec ? 'sendOff' : 'stepTime');

  const footer = (
    <>
      {isRunning && <Transport label={phase === 'rest' ? t('skipRest') : t('nextSwim')} />}
      {phase === 'ready' && (
        <Button kind="main" icon="play" label={t('startClock')} onPress={() => act({ type: 'begin' })} />
      )}
      <Row>
        <Button
          grow
          kind={phase === 'done' ? 'main' : 'plain'}
          label={t('asWritten')}
          onPress={() => act({ type: 'swimDone' })}
        />
        <Button
          grow
          tall={phase === 'done'}
          label={t('differed')}
          onPress={() => openOverlay({ name: 'swimDifferences' })}
        />
      </Row>
    </>
  );
  return (
    <PlayerFrame footer={footer}>
      <Column gap="none">
        <Text kind="label" tone="swim" centred>
          {joinParts(clockName, isRunning && place && place.count > 1 && t('repeat', place))}
        </Text>
        <BigClock
          label={clockName}
          size={128}
          tone={isRunning ? 'ink' : 'faintInk'}
          read={isRunning ? readPhaseClock : readElapsed}
        />
      </Column>
      <Card flush role="group" aria-label={t('whiteboard')}>
        {lines.map((line, index) => {
          const { cardId, blockIndex } = line[0] as Slot;
          const block = lines[index - 1]?.[0]?.blockIndex === blockIndex ? undefined : blocks[blockIndex];
          const takesTurns =
            block &&
            block.steps.filter(({ kind }) => kind !== 'rest').length > 1 &&
            (block.repeats > 1 || block.alternate);
          return (
            <Fragment key={cardId}>
              {block && (
                <Text kind="label" style={styles.block}>
                  {joinParts(blockName(block, blockIndex), takesTurns && t('inTurn'))}
                </Text>
              )}
              <Line line={line} isCurrent={cardId === slot?.cardId} />
            </Fragment>
          );
        })}
      </Card>
      {slot && <ZoneStrip slot={slot} />}
    </PlayerFrame>
  );
}
