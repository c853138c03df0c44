import type { ReactNode } from 'react';
import { commonText } from '@/i18n';
import { radii, space, TARGET_SIZE, themedStyles } from '@/theme';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Box, Tappable } from '@/platform/elements';
import { Text } from './text';

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', backgroundColor: palette.field, borderRadius: radii.sm },
  segment: {
    flex: 1,
    minHeight: TARGET_SIZE,
    paddingHorizontal: space.xs,
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: palette.card, borderColor: palette.field },
  count: { minWidth: 32, fontVariant: ['tabular-nums'] },
  switchRow: { minHeight: TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.md },
  switchTrack: {
    width: 48,
    height: 28,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: palette.faintInk,
  },
  switchOn: { backgroundColor: palette.accent, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: palette.card },
}));

interface SegmentsProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | undefined;
  onChange: (value: T) => void;
}

/** One of two to four. */
export function Segments<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<T>): ReactNode {
  const styles = useStyles();
  return (
    <Box role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text kind={isChosen ? 'strong' : 'body'} tone={isChosen ? 'ink' : 'softInk'} centred>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Box>
  );
}

interface StepperProps {
  label: string;
  value: number;
  /** How the value reads, such as "6 ×". */
  text?: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, text, min, max, step = 1, onChange }: StepperProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="none" role="group" aria-label={label}>
      <IconButton
        icon="minus"
        size={20}
        label={commonText('fewer', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text kind="strong" centred aria-live="polite" style={styles.count}>
        {text ?? value}
      </Text>
      <IconButton
        icon="plus"
        size={20}
        label={commonText('more', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.switchRow}
    >
      <Column gap="none" grow>
        <Text kind="strong">{label}</Text>
        {hint ? <Text kind="caption">{hint}</Text> : null}
      </Column>
      <Box style={[styles.switchTrack, value && styles.switchOn]}>
        <Box style={styles.thumb} />
      </Box>
    </Tappable>
  );
}
