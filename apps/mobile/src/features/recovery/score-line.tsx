import { readinessBand, type ReadinessBand } from '@multisport/shared/recovery';
import type { ReactNode } from 'react';
import { Meter } from '@/components/charts/meter';
import { Column, Row, Text } from '@/components/ui';
import { recoveryText as t } from '@/i18n/en/recovery';
import type { Tone } from '@/theme';

const TONES: Record<ReadinessBand, Tone> = { low: 'bad', steady: 'caution', high: 'good' };

export function ScoreLine({ score }: { score: number | null }): ReactNode {
  if (score === null) {
    return (
      <Column gap="xs">
        <Text kind="lead">{t('noScore')}</Text>
        <Text kind="caption">{t('noScoreDetail')}</Text>
      </Column>
    );
  }
  const band = readinessBand(score);
  return (
    <Row gap="lg">
      <Text kind="display" tone={TONES[band]}>
        {score}
      </Text>
      <Column gap="xs" grow>
        <Text kind="lead">{t(band)}</Text>
        <Meter hasTrack value={score} max={100} tone={TONES[band]} />
      </Column>
    </Row>
  );
}
