import { currentSlot, isPaused } from '@multisport/shared/player';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { Column, IconButton, Row, Tappable, Text } from '@/components/ui';
import { SportIcon, workoutTitle } from '@/features/workout-view';
import { playerText as t } from '@/i18n/en/player';
import { space, themedStyles } from '@/theme';
import { act, useLive, usePlayerStore, useStart, type Live } from '../engine/store';
import { describeSlot } from '../wording';
import { readElapsed, readPhaseClock } from './live-text';

const useStyles = themedStyles((palette) => ({
  dock: {
    paddingRight: space.sm,
    backgroundColor: palette.floating,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  opener: {
    flex: 1,
    minHeight: 56,
    paddingLeft: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
}));

function readStatus({ state }: Live): string {
  const slot = currentSlot(state.progress);
  if (isPaused(state)) return t('paused');
  if (state.progress.phase === 'rest') return t('rest');
  return slot ? describeSlot(slot, state).title : t('complete');
}

const readDockClock = (live: Live): string =>
  (live.state.progress.phaseEndSec < Infinity ? readPhaseClock : readElapsed)(live);

function DockClock(): ReactNode {
  return (
    <Text kind="figure" tone="accent">
      {useLive(readDockClock)}
    </Text>
  );
}

function DockStatus(): ReactNode {
  return (
    <Text kind="caption" numberOfLines={1}>
      {useLive(readStatus)}
    </Text>
  );
}

function Docked(): ReactNode {
  const styles = useStyles();
  const { workout } = useStart();
  const paused = useLive(({ state }) => isPaused(state));
  return (
    <Row gap="xs" style={styles.dock}>
      <Tappable aria-label={t('reopen')} style={styles.opener} onPress={() => router.navigate('/player')}>
        <SportIcon sport={workout.sport} size={24} />
        <Column gap="none" grow>
          <Text kind="strong" numberOfLines={1}>
            {workoutTitle(workout)}
          </Text>
          <DockStatus />
        </Column>
        <DockClock />
      </Tappable>
      <IconButton
        icon={paused ? 'play' : 'pause'}
        label={t(paused ? 'resume' : 'pause')}
        onPress={() => act({ type: paused ? 'resume' : 'pause' })}
      />
    </Row>
  );
}

/** The workout in progress, above the tabs. Under the player itself it would only redraw unseen. */
export function DockBar(): ReactNode {
  const isLoaded = usePlayerStore(({ live }) => live !== undefined);
  const isCovered = usePathname() === '/player';
  return isLoaded && !isCovered && <Docked />;
}
