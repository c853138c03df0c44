import { capEndSec } from '@multisport/shared/player';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Figure, Text, type FigureProps } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { MAX_WIDTHS, space, type Tone } from '@/theme';
import { useLive, type Live } from '../engine/store';
import { countdownText, stopwatchText } from '../wording';

// These are the only parts that a tick redraws.

type Reader = (live: Live) => string;

export const readElapsed: Reader = ({ state: { progress }, clockSec }) => {
  const hasBegun = progress.phase !== 'ready' || progress.slots.some(({ outcome }) => outcome);
  return stopwatchText(hasBegun ? clockSec - progress.originSec : 0);
};

/** Down to the phase's end where it has one, else up from its start. */
export const readPhaseClock: Reader = ({ state: { progress }, clockSec }) =>
  progress.phaseEndSec < Infinity
    ? countdownText(progress.phaseEndSec - clockSec)
    : stopwatchText(clockSec - progress.phaseStartSec);

export const readCapLeft: Reader = ({ state, clockSec }) =>
  countdownText(capEndSec(state.progress) - clockSec);

export const readBlockClock =
  (clockId: string): Reader =>
  ({ state, clockSec }) =>
    stopwatchText(clockSec - (state.progress.clocks[clockId]?.startSec ?? clockSec));

export function LiveFigure({ read, ...props }: Omit<FigureProps, 'value'> & { read: Reader }): ReactNode {
  return <Figure {...props} value={useLive(read)} />;
}

export function ElapsedFigure({ tone }: { tone?: Tone }): ReactNode {
  return <LiveFigure label={t('elapsed')} tone={tone} read={readElapsed} />;
}

/** The width of one of Figtree's heavy tabular digits, in font sizes. A colon takes about half. */
const DIGIT_WIDTH = 0.66;
const UNIT_WIDTH = 72;

interface BigClockProps {
  label: string;
  read: Reader;
  unit?: string;
  tone?: Tone;
  /** The font size where it fits. */
  size?: number;
}

/** Read from across a room, and as large as the window lets it be. */
export function BigClock({ label, read, unit, tone, size = 120 }: BigClockProps): ReactNode {
  const text = useLive(read);
  const room =
    Math.min(useWindowDimensions().width - 2 * space.lg, MAX_WIDTHS.form) - (unit ? UNIT_WIDTH : 0);
  const digits = text.length - (text.match(/[:.,]/g)?.length ?? 0) / 2;
  const fontSize = Math.min(size, Math.floor(room / (digits * DIGIT_WIDTH)));
  return (
    <Text
      kind="clock"
      role="timer"
      aria-label={label}
      tone={tone}
      centred
      style={{ fontSize, lineHeight: Math.round(size * 1.05) }}
    >
      {text}
      {unit ? <Text kind="lead" tone="softInk">{` ${unit}`}</Text> : null}
    </Text>
  );
}
