import type { Insight } from '@multisport/shared/recovery';
import type { ReactNode } from 'react';
import { Icon, Item, ListSection } from '@/components/ui';
import { recoveryText as t } from '@/i18n/en/recovery';
import { amountText, MEASURE_ICONS } from './wording';

const TREND_ICONS = { up: 'trending-up', level: 'trending-neutral', down: 'trending-down' } as const;

export function InsightList({ insights }: { insights: readonly Insight[] }): ReactNode {
  return (
    <ListSection title={t('insights')}>
      {insights.map(({ about, trend, recent, usual }) => (
        <Item
          key={about}
          icon={MEASURE_ICONS[about]}
          title={t(`${about}_${trend}`)}
          detail={t(about === 'load' ? 'againstMonth' : 'againstUsual', {
            recent: amountText(about, recent),
            usual: amountText(about, usual),
          })}
          trailing={<Icon name={TREND_ICONS[trend]} tone="softInk" />}
        />
      ))}
    </ListSection>
  );
}
