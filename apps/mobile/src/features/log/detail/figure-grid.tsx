import type { SessionFigure } from '@multisport/shared/logbook';
import type { Session } from '@multisport/shared/records';
import { isEnduranceSport } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Box, Card, Figure, Row, Text } from '@/components/ui';
import { logText as t } from '@/i18n/en/log';
import { space } from '@/theme';

const HEADLINE_COUNT = 3;
const THREE_COLUMNS_PX = 352;

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', flexGrow: 1, flexBasis: 104 },
  grid: { rowGap: space.md },
  cell: { width: '33.3%', paddingRight: space.xs },
  half: { width: '50%' },
});

export function HeadlineFigures({
  figures,
  session,
}: {
  figures: readonly SessionFigure[];
  session: Session;
}): ReactNode {
  return (
    <Row top wrap>
      {figures.slice(0, HEADLINE_COUNT).map(({ name, ...quantity }) => (
        <Box key={name} style={styles.headline}>
          <Figure label={labelOf(name, figures, session)} {...quantity} />
        </Box>
      ))}
    </Row>
  );
}

function labelOf(name: SessionFigure['name'], figures: readonly SessionFigure[], session: Session): string {
  const hasStops = isEnduranceSport(session.sport) && figures.some((figure) => figure.name === 'elapsed');
  if (name === 'time' && hasStops) return t('movingTime');
  return t(name === 'load' && session.loadEstimated ? 'estimatedLoad' : name);
}

export function OtherFigures({
  figures,
  session,
}: {
  figures: readonly SessionFigure[];
  session: Session;
}): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < THREE_COLUMNS_PX;
  if (figures.length <= HEADLINE_COUNT) return null;
  return (
    <Card>
      <Row top wrap gap="none" style={styles.grid}>
        {figures.slice(HEADLINE_COUNT).map(({ name, value, unit }) => {
          const label = labelOf(name, figures, session);
          return (
            <Box key={name} role="group" aria-label={label} style={[styles.cell, isNarrow && styles.half]}>
              <Text kind="caption">{label}</Text>
              <Text kind="lead">
                {value}
                {unit ? <Text kind="caption">{` ${unit}`}</Text> : null}
              </Text>
            </Box>
          );
        })}
      </Row>
    </Card>
  );
}
