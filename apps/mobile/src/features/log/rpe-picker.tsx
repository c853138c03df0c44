import type { ReactNode } from 'react';
import { Column, Row, Tappable, Text } from '@/components/ui';
import { logText as t } from '@/i18n/en/log';
import { sessionText } from '@/i18n/en/session';
import { radii, TARGET_SIZE, themedStyles } from '@/theme';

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
    backgroundColor: palette.field,
  },
  chosen: { backgroundColor: palette.ink },
}));

/** A second tap on the choice clears it. */
export function RpePicker({
  value,
  onChange,
}: {
  value?: number;
  onChange: (rpe: number | undefined) => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" role="radiogroup" aria-label={t('rpeField')}>
      {ROWS.map((row) => (
        <Row key={row[0]}>
          {row.map((rpe) => (
            <Tappable
              key={rpe}
              role="radio"
              aria-label={sessionText('rpe', { rpe })}
              aria-checked={rpe === value}
              onPress={() => onChange(rpe === value ? undefined : rpe)}
              style={[styles.choice, rpe === value && styles.chosen]}
            >
              <Text kind="lead" tone={rpe === value ? 'canvas' : 'ink'} centred>
                {rpe}
              </Text>
            </Tappable>
          ))}
        </Row>
      ))}
    </Column>
  );
}
