import { localDateAt } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { Item } from '@/components/ui';
import { dateText } from '@/i18n';
import { billingText as t } from '@/i18n/en/billing';
import { useRecord, useUser } from '@/store';
import { openPaywall } from './access';

/** Nothing for an account that never had Pro. */
export function useSubscriptionText(): string | undefined {
  const { id, timeZone } = useUser();
  const subscription = useRecord('subscription', id);
  if (!subscription) return undefined;
  return t(subscription.state, {
    date: dateText(localDateAt(Date.parse(subscription.expiresAt), timeZone), 'd MMM yyyy'),
  });
}

export function SubscriptionItem(): ReactNode {
  return (
    <Item
      icon="star-outline"
      title={t('subscription')}
      detail={useSubscriptionText() ?? t('free')}
      onPress={() => openPaywall()}
    />
  );
}
