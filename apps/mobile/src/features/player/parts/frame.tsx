import { idleSinceMs, isOver, isPaused } from '@multisport/shared/player';
import { wallClockAt } from '@multisport/shared/units';
import type { ReactNode, Ref } from 'react';
import type { ScrollView } from 'react-native';
import { Button, Card, IconButton, Notice, Row, Screen, Text } from '@/components/ui';
import { workoutTitle } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { playerText as t } from '@/i18n/en/player';
import { act, useLive, useStart } from '../engine/store';
import { askToFinish, openOverlay } from '../overlay';
import { UnconfirmedScores } from './score-card';

const MINUTE_MS = 60_000;

function IdleOffer(): ReactNode {
  const { timeZone } = useStart().athlete;
  // The whole list of steps is only walked once a minute has passed without a tap.
  const sinceMs = useLive(({ state, nowMs }) =>
    nowMs - state.lastActivityMs > MINUTE_MS && !isOver(state.progress)
      ? idleSinceMs(state, nowMs)
      : undefined,
  );
  if (sinceMs === undefined) return null;
  const wallClock = wallClockAt(sinceMs, timeZone);
  return (
    <Card role="status">
      <Text kind="strong">
        {t('idle', { time: `${dateText(wallClock.slice(0, 10), 'EEEE')} ${wallClock.slice(11, 16)}` })}
      </Text>
      <Row>
        <Button grow kind="good" label={t('idleEnd')} onPress={() => askToFinish(sinceMs)} />
        <Button grow label={t('idleGoOn')} onPress={() => act({ type: 'stillHere' })} />
      </Row>
    </Card>
  );
}

function PausedNotice(): ReactNode {
  return (
    useLive(({ state }) => isPaused(state)) && <Notice tone="caution" icon="pause" text={t('pausedDetail')} />
  );
}

function HeaderActions(): ReactNode {
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        tone="softInk"
        label={t('more')}
        onPress={() => openOverlay({ name: 'menu' })}
      />
      <Button pill kind="good" label={t('finish')} onPress={() => askToFinish()} />
    </>
  );
}

interface PlayerFrameProps {
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** What every face stands in. Leaving it only docks the workout. */
export function PlayerFrame({ footer, scrollRef, children }: PlayerFrameProps): ReactNode {
  const { workout } = useStart();
  return (
    <Screen
      width="form"
      title={workoutTitle(workout)}
      back={{ icon: 'chevron-down', label: t('minimize') }}
      actions={<HeaderActions />}
      footer={footer}
      scrollRef={scrollRef}
    >
      <IdleOffer />
      <PausedNotice />
      <UnconfirmedScores />
      {children}
    </Screen>
  );
}
