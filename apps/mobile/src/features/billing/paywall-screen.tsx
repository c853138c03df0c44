import { ALLOWANCES, TRIAL_DAYS, type Feature, type Product } from '@multisport/shared/tiers';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, Column, goBack, Notice, Screen, Segments, showToast, Text } from '@/components/ui';
import { commonText } from '@/i18n';
import { billingText as t } from '@/i18n/en/billing';
import { localBilling } from '@/platform/billing';
import { api, describeApiError, syncNow, useUser } from '@/store';
import { ProductChoice } from './product-choice';
import { useSubscriptionText } from './subscription-item';
import { TierTable } from './tier-table';

const billing = localBilling(api);

function pitchFor(feature: string | undefined): [headline: string, detail: string] {
  if (feature === 'aiMessagesPerDay')
    return [t('capReached', { count: ALLOWANCES.aiMessagesPerDay.free }), t('capDetail')];
  const isKnown = feature !== undefined && Object.keys(ALLOWANCES).includes(feature);
  return [isKnown ? t('partOfPro', { feature: t(feature as Feature) }) : t('pitch'), t('pitchDetail')];
}

function useProducts(): { products?: Product[]; failure?: string; retry: () => void } {
  const [loaded, setLoaded] = useState<{ products?: Product[]; failure?: string }>({});
  const isWanted = !loaded.products && !loaded.failure;
  useEffect(() => {
    if (!isWanted) return;
    billing.getProducts().then(
      (products) => setLoaded({ products }),
      (error: unknown) => setLoaded({ failure: describeApiError(error).message }),
    );
  }, [isWanted]);
  return { ...loaded, retry: () => setLoaded({}) };
}

export function PaywallScreen(): ReactNode {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  const user = useUser();
  const standing = useSubscriptionText();
  const { products, failure, retry } = useProducts();
  const [role, setRole] = useState(user.role);
  const [period, setPeriod] = useState<Product['period']>('yearly');
  const [running, setRunning] = useState<'purchase' | 'restore'>();
  const [refusal, setRefusal] = useState<string>();
  const isPro = user.tier === 'pro';
  const [headline, detail] = pitchFor(isPro ? undefined : feature);

  const run = (name: 'purchase' | 'restore', work: () => Promise<void>): void => {
    setRunning(name);
    setRefusal(undefined);
    work()
      .catch((error: unknown) => setRefusal(describeApiError(error).message))
      .finally(() => setRunning(undefined));
  };
  const purchase = async (): Promise<void> => {
    await billing.purchase(`${role}_${period}`);
    await syncNow();
    showToast(t('trialStarted'));
    if (feature) goBack();
  };
  const restore = async (): Promise<void> => {
    const subscription = await billing.restore();
    await syncNow();
    showToast(t(subscription && subscription.state !== 'expired' ? 'restored' : 'nothingToRestore'));
  };

  const footer = (!isPro || refusal) && (
    <>
      {refusal && <Notice tone="bad" text={refusal} />}
      {!isPro && (
        <>
          <Button
            kind="main"
            label={user.trialEndsAt ? t('continuePro') : t('startTrial', { days: TRIAL_DAYS })}
            busy={running === 'purchase'}
            disabled={!products}
            onPress={() => run('purchase', purchase)}
          />
          <Text kind="caption" centred>
            {t(user.trialEndsAt ? 'trialUsed' : 'noPayment')}
          </Text>
        </>
      )}
    </>
  );
  return (
    <Screen
      width="form"
      title={t('title')}
      back={{ icon: 'close', label: commonText('close') }}
      actions={
        <Button
          kind="link"
          label={t('restore')}
          busy={running === 'restore'}
          onPress={() => run('restore', restore)}
        />
      }
      footer={footer}
    >
      <Column gap="xs">
        <Text kind="figure" role="heading" aria-level={2}>
          {headline}
        </Text>
        <Text tone="softInk">{detail}</Text>
      </Column>
      {standing && <Notice icon="star-outline" tone={isPro ? 'good' : 'softInk'} text={standing} />}
      {failure && (
        <Notice tone="bad" text={failure} action={{ label: commonText('retry'), onPress: retry }} />
      )}
      <Column gap="sm">
        <Segments
          label={t('planFor')}
          options={(['athlete', 'coach'] as const).map((value) => ({ value, label: t(value) }))}
          value={role}
          onChange={setRole}
        />
        <ProductChoice
          products={products?.filter((product) => product.role === role) ?? []}
          chosen={period}
          onChoose={setPeriod}
        />
      </Column>
      <TierTable />
    </Screen>
  );
}
