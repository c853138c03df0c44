import type { ReactNode } from 'react';
import { Column, Row, Tappable, Text } from '@/components/ui';
import { logText as t } from '@/i18n/en/log';
import { sessionText } from '@/i18n/en/session';
import { radii, TARGET_SIZE, themedStyles, usePalette, zoneTone } from '@/theme';

/** Two rows, since ten thumb-sized targets do not fit across a phone. */
const ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

const useStyles = themedStyles((palette) => ({
  choice: {
    flex: 1,
    minHeight: TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderBottomWidth: 3,
    backgroundColor: palette.field,
  },
  large: { minHeight: 60 },
  chosen: { backgroundColor: palette.ink },
}));

interface RpePickerProps {
  value?: number;
  onChange: (rpe: number | undefined) => void;
  /** Large buttons whose tap ends a workout, instead of a field's choices. */
  asButtons?: boolean;
  disabled?: boolean;
}

/** A second tap on the choice clears it. */
export function RpePicker({ value, onChange, asButtons, disabled }: RpePickerProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Column gap="sm" role={asButtons ? 'group' : 'radiogroup'} aria-label={t('rpeField')}>
      {ROWS.map((row) => (
        <Row key={row[0]}>
          {row.map((rpe) => (
            <Tappable
              key={rpe}
              role={asButtons ? 'button' : 'radio'}
              aria-label={sessionText('rpe', { rpe })}
              aria-checked={asButtons ? undefined : rpe === value}
              disabled={disabled}
              onPress={() => onChange(rpe === value ? undefined : rpe)}
              style={[
                styles.choice,
                { borderBottomColor: palette[zoneTone(rpe / 2)] },
                asButtons && styles.large,
                rpe === value && styles.chosen,
              ]}
            >
              <Text kind={asButtons ? 'figure' : 'lead'} tone={rpe === value ? 'canvas' : 'ink'} centred>
                {rpe}
              </Text>
            </Tappable>
          ))}
        </Row>
      ))}
    </Column>
  );
}
