import { isPaused } from '@multisport/shared/player';
import type { ReactNode } from 'react';
import { Button, IconButton, Row, Tappable, Text } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { radii, space, themedStyles } from '@/theme';
import { act, useLive } from '../engine/store';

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
  huge: { flexGrow: 1, minHeight: 140, borderRadius: radii.lg },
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

const moveOn = (): void => act({ type: 'next' });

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

/** Takes all the height that is left, so that it can be slapped without looking. */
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
  return (
    <Tappable aria-label={label} style={[styles.main, styles.huge]} onPress={moveOn}>
      <Text kind={figure ? 'clock' : 'title'} tone="onAccent" centred>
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
