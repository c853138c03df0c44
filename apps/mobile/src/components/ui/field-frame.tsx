import type { ReactNode } from 'react';
import { translateMessage } from '@/i18n';
import { Box } from '@/platform/elements';
import { FACES, radii, space, TARGET_SIZE, themedStyles } from '@/theme';
import { Column } from './layout';
import { Text } from './text';

export const useFieldStyles = themedStyles((palette) => ({
  box: {
    minHeight: TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: palette.field,
    backgroundColor: palette.field,
  },
  focused: { borderColor: palette.accent },
  faulty: { borderColor: palette.bad },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE - 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontFamily: FACES.semibold,
    fontSize: 17,
    color: palette.ink,
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, fontFamily: FACES.regular, textAlignVertical: 'top' },
  cell: { paddingHorizontal: 2, textAlign: 'center', fontVariant: ['tabular-nums'] },
  unit: { paddingRight: space.md },
  leading: { paddingLeft: space.md },
}));

export interface FieldProps {
  label: string;
  /** The label is only spoken, as in a table cell or a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** The box only turns red, since the row around it has the room to say why. */
  hideError?: boolean;
  /** Shares a `Row top` with other fields. */
  grow?: boolean;
}

export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  hideError,
  grow,
  isFocused,
  children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  return (
    <Column gap="xs" grow={grow}>
      {!hideLabel && (
        <Text kind="label" aria-hidden>
          {label}
        </Text>
      )}
      <Box style={[styles.box, isFocused && styles.focused, error ? styles.faulty : undefined]}>
        {children}
      </Box>
      {error && !hideError ? (
        <Text kind="caption" tone="bad" role="alert">
          {translateMessage(error)}
        </Text>
      ) : hint ? (
        <Text kind="caption">{hint}</Text>
      ) : null}
    </Column>
  );
}
