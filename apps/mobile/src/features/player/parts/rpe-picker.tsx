import type { ReactNode } from 'react';
import { Column, Row, Tappable, Text } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { radii, themedStyles, usePalette, zoneTone } from '@/theme';

const ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

const useStyles = themedStyles((palette) => ({
  choice: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderBottomWidth: 3,
    backgroundColor: palette.field,
  },
}));

export function RpePicker({ onPick }: { onPick: (rpe: number) => void }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Column gap="sm" role="group" aria-label={t('howHard')}>
      {ROWS.map((row) => (
        <Row key={row[0]}>
          {row.map((rpe) => (
            <Tappable
              key={rpe}
              aria-label={t('rpe', { rpe })}
              style={[styles.choice, { borderBottomColor: palette[zoneTone(rpe / 2)] }]}
              onPress={() => onPick(rpe)}
            >
              <Text kind="figure">{rpe}</Text>
            </Tappable>
          ))}
        </Row>
      ))}
      <Row spread>
        <Text kind="caption">{t('easiest')}</Text>
        <Text kind="caption">{t('hardest')}</Text>
      </Row>
    </Column>
  );
}
