import { lacksTestPower, thresholdFinding, type ThresholdFinding } from '@multisport/shared/player';
import { wholeField, type Session, type Units } from '@multisport/shared/records';
import { paceQuantity, quantityText, type Quantity } from '@multisport/shared/units';
import { useState, type ReactNode } from 'react';
import { Button, Card, Figure, NumberField, Row, Tag } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { updateUser, useUser } from '@/store';
import { useCheckedNumber } from '../parts/use-checked-number';

const testWattsField = wholeField(40, 730);

function quantityOf({ name, value }: ThresholdFinding, { pool }: Session, units: Units): Quantity {
  if (name === 'ftpW') return { value: String(value), unit: t('watts') };
  return name === 'cssSecPer100m'
    ? paceQuantity(value / 100, { sport: 'swim', pool, units })
    : paceQuantity(value / 1000, { sport: 'run', units });
}

/** What a threshold test measured, and one tap to train by it. */
export function ThresholdOffer({ session }: { session: Session }): ReactNode {
  const user = useUser();
  const [typedWatts, setTypedWatts] = useState<number>();
  const watts = useCheckedNumber(typedWatts, testWattsField, setTypedWatts);
  const asksForPower = lacksTestPower(session);
  const finding = watts.fault ? undefined : thresholdFinding(session, typedWatts);
  if (!finding && !asksForPower) return null;
  const before = finding && session.thresholds?.[finding.name];
  const was =
    finding && before
      ? t('was', { value: quantityText(quantityOf({ ...finding, value: before }, session, user.units)) })
      : undefined;

  return (
    <Card role="group" aria-label={t('testResult')}>
      {asksForPower && (
        <NumberField
          label={t('testWatts')}
          hint={t('testWattsHint')}
          unit={t('watts')}
          error={watts.fault}
          {...watts.field}
        />
      )}
      {finding && (
        <Row wrap>
          <Figure
            label={t(finding.name)}
            tone="accent"
            note={was}
            {...quantityOf(finding, session, user.units)}
          />
          {user[finding.name] === finding.value ? (
            <Tag tone="good" icon="check" label={t('thresholdInUse')} />
          ) : (
            <Button
              label={t('useThreshold', { name: t(finding.name) })}
              onPress={() => updateUser({ [finding.name]: finding.value })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
