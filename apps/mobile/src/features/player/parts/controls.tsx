import { hasJustBegun, isPaused } from '@multisport/shared/player';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, Row, Tappable, Text } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { playerText as t } from '@/i18n/en/player';
import { radii, space, themedStyles } from '@/theme';
import { act, tick, useLive, usePlayerStore } from '../engine/store';

const THUMB_HEIGHT = 80;

const useStyles = themedStyles((palette) => ({
  main: {
    minHeight: THUMB_HEIGHT,
    padding: space.sm,
    borderRadius: radii.md,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accent,
  },
  inRow: { flex: 1 },
  huge: { borderRadius: radii.lg },
  side: { width: THUMB_HEIGHT, height: THUMB_HEIGHT, borderRadius: radii.md },
}));

const useIsPaused = (): boolean => useLive(({ state }) => isPaused(state));

export function PauseButton(): ReactNode {
  const paused = useIsPaused();
  return (
    <Button
      grow
      tall
      icon={paused ? 'play' : 'pause'}
      label={t(paused ? 'resume' : 'pause')}
      onPress={() => act({ type: paused ? 'resume' : 'pause' })}
    />
  );
}

export function UndoButton(): ReactNode {
  const canUndo = useLive(({ state }) => state.undoable.length > 0);
  return (
    <Button
      grow
      tall
      icon="undo"
      label={t('undo')}
      disabled={!canUndo}
      onPress={() => act({ type: 'undo' })}
    />
  );
}

function moveOn(): void {
  tick();
  const { live } = usePlayerStore.getState();
  if (live && (isPaused(live.state) || !hasJustBegun(live.state.progress, live.clockSec)))
    act({ type: 'next' });
}

/** Pause, the main tap and skip, each large enough to hit at a run. */
export function Transport({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  const paused = useIsPaused();
  return (
    <Row>
      <IconButton
        icon={paused ? 'play' : 'pause'}
        size={28}
        fill="field"
        label={t(paused ? 'resume' : 'pause')}
        style={styles.side}
        onPress={() => act({ type: paused ? 'resume' : 'pause' })}
      />
      <Tappable style={[styles.main, styles.inRow]} onPress={moveOn}>
        <Text kind="figure" tone="onAccent" centred>
          {label}
        </Text>
      </Tappable>
      <IconButton
        icon="skip-next"
        size={28}
        fill="field"
        label={t('skipStep')}
        style={styles.side}
        onPress={() => act({ type: 'skip' })}
      />
    </Row>
  );
}

/** The header, the clock, a round of three movements, the figures and the small buttons. */
const ABOVE_AND_BELOW = 580;
const HUGE_HEIGHT = { min: 96, forClockDigits: 160, max: 320 };

/** For a footer. Takes the height that a face leaves, so that it can be slapped without looking. */
export function HugeButton({
  label,
  figure,
  caption,
}: {
  label: string;
  figure?: string;
  caption?: string;
}): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const spare = useWindowDimensions().height - top - bottom - ABOVE_AND_BELOW;
  const minHeight = Math.min(HUGE_HEIGHT.max, Math.max(HUGE_HEIGHT.min, spare));
  const figureKind = minHeight < HUGE_HEIGHT.forClockDigits ? 'display' : 'clock';
  return (
    <Tappable
      aria-label={joinParts(label, figure, caption)}
      style={[styles.main, styles.huge, { minHeight }]}
      onPress={moveOn}
    >
      <Text kind={figure ? figureKind : 'title'} tone="onAccent" centred>
        {figure ?? label}
      </Text>
      {caption ? (
        <Text kind="strong" tone="onAccent" centred>
          {caption}
        </Text>
      ) : null}
    </Tappable>
  );
}
