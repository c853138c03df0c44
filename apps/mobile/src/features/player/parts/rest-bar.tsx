import type { ReactNode } from 'react';
import { Box, Button, Column, Row, Text } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { radii, space, themedStyles } from '@/theme';
import { act, useLive } from '../engine/store';
import { readPhaseClock } from './live-text';

const REST_STEP_SEC = 15;
const REST_LABELS = { plan: 'rest', usual: 'restUsual', sendOff: 'restSendOff' } as const;

const useStyles = themedStyles((palette) => ({
  bar: { borderRadius: radii.md, backgroundColor: palette.floating, overflow: 'hidden' },
  left: { height: 3, backgroundColor: palette.accent, transformOrigin: 'left' },
  content: { paddingHorizontal: space.md, paddingVertical: space.sm },
  digits: { fontVariant: ['tabular-nums'] },
  nudge: { paddingHorizontal: space.md },
}));

function Countdown({ label }: { label: string }): ReactNode {
  return (
    <Text kind="title" role="timer" aria-label={label} style={useStyles().digits}>
      {useLive(readPhaseClock)}
    </Text>
  );
}

function ShareLeft(): ReactNode {
  const share = useLive(
    ({ state: { progress }, clockSec }) =>
      Math.ceil(progress.phaseEndSec - clockSec) / (progress.phaseEndSec - progress.phaseStartSec) || 0,
  );
  return <Box style={[useStyles().left, { transform: [{ scaleX: Math.min(1, share) }] }]} />;
}

/** The phase's clock, docked under a face. `children` are its buttons. */
export function TimerBar({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Box role="group" aria-label={label} style={styles.bar}>
      <ShareLeft />
      <Row style={styles.content}>
        <Column gap="none" grow>
          <Text kind="label">{label}</Text>
          <Countdown label={label} />
        </Column>
        {children}
      </Row>
    </Box>
  );
}

export const useRestLabel = (): string =>
  t(REST_LABELS[useLive(({ state }) => state.progress.restBasis ?? 'plan')]);

export function RestBar(): ReactNode {
  const styles = useStyles();
  const hasEnd = useLive(({ state }) => state.progress.phaseEndSec < Infinity);
  return (
    <TimerBar label={useRestLabel()}>
      {hasEnd && (
        <Button
          label={t('minus15')}
          aria-label={t('shorten')}
          style={styles.nudge}
          onPress={() => act({ type: 'adjustRest', bySec: -REST_STEP_SEC })}
        />
      )}
      {hasEnd && (
        <Button
          label={t('plus15')}
          aria-label={t('lengthen')}
          style={styles.nudge}
          onPress={() => act({ type: 'adjustRest', bySec: REST_STEP_SEC })}
        />
      )}
      <Button
        label={t('skip')}
        aria-label={t('skipRest')}
        style={styles.nudge}
        onPress={() => act({ type: 'skip' })}
      />
    </TimerBar>
  );
}
