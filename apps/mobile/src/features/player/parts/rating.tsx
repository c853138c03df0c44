import type { ReactNode } from 'react';
import { Column, Row, Text } from '@/components/ui';
import { RpePicker } from '@/features/log';
import { playerText as t } from '@/i18n/en/player';

export function Rating({
  onRate,
  disabled,
}: {
  onRate: (rpe: number | undefined) => void;
  disabled?: boolean;
}): ReactNode {
  return (
    <Column gap="sm">
      <RpePicker asButtons disabled={disabled} onChange={onRate} />
      <Row spread>
        <Text kind="caption">{t('easiest')}</Text>
        <Text kind="caption">{t('hardest')}</Text>
      </Row>
    </Column>
  );
}
