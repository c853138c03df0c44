import { ALLOWANCES, type Feature } from '@multisport/shared/tiers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Row, Text } from '@/components/ui';
import { billingText as t } from '@/i18n/en/billing';

const TIERS = ['free', 'pro'] as const;

const styles = StyleSheet.create({ name: { flex: 1 }, cell: { width: 60, alignItems: 'center' } });

function Allowance({ value }: { value: boolean | number }): ReactNode {
  if (typeof value === 'number') {
    return (
      <Text kind="captionStrong" centred>
        {value === Infinity ? t('unlimited') : t('perDay', { count: value })}
      </Text>
    );
  }
  return (
    <View accessible role="img" aria-label={t(value ? 'included' : 'notIncluded')}>
      <Icon name={value ? 'check' : 'minus'} tone={value ? 'good' : 'faintInk'} />
    </View>
  );
}

export function TierTable(): ReactNode {
  return (
    <Card role="table" aria-label={t('comparison')}>
      <Row role="row" gap="xs">
        <Text role="columnheader" kind="label" grow>
          {t('comparison')}
        </Text>
        {TIERS.map((tier) => (
          <View key={tier} role="columnheader" style={styles.cell}>
            <Text kind="label" tone={tier === 'pro' ? 'accent' : undefined}>
              {t(tier)}
            </Text>
          </View>
        ))}
      </Row>
      {(Object.keys(ALLOWANCES) as Feature[]).map((feature) => (
        <Row key={feature} role="row" gap="xs">
          <Text role="rowheader" style={styles.name}>
            {t(feature)}
          </Text>
          {TIERS.map((tier) => (
            <View key={tier} role="cell" style={styles.cell}>
              <Allowance value={ALLOWANCES[feature][tier]} />
            </View>
          ))}
        </Row>
      ))}
    </Card>
  );
}
